import { useAppSelector } from "../../Redux/hooks";
import { selectTodaysTasks } from "../../Redux/selectors/tasks";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import Hint from "../Components/Ui/Hint";

const TodaysProgress = () => {
  const { t, date } = useWording();
  const today = useToday();
  const tasks = useAppSelector(selectTodaysTasks);
  const [done, total] = [[...tasks.values()].filter((task) => task.done).length, tasks.size];
  return <Hint centered>{total ? t("tasks.progress", { done, total }) : date(today, "weekdayDayMonth")}</Hint>;
};

export default TodaysProgress;

/*
How many of today's tasks are done, or its date while it has none.
*/
