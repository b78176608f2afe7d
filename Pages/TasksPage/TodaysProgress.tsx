import { useAppSelector } from "../../Redux/hooks";
import { selectTodaysTasks } from "../../Redux/selectors/tasks";
import Hint from "../Components/Hint";
import { useToday, useWording } from "../Components/hooks";

const TodaysProgress = () => {
  const { t, date, joined } = useWording();
  const today = useToday();
  const tasks = useAppSelector(selectTodaysTasks);
  const [done, total] = [[...tasks.values()].filter((task) => task.done).length, tasks.size];
  return (
    <Hint centered>{joined(date(today, "weekdayDayMonth"), total > 0 && t("tasks.progress", { done, total }))}</Hint>
  );
};

export default TodaysProgress;

/*
Today's date, and how many of its tasks are done.
*/
