import { useAppSelector } from "../../Redux/hooks";
import { selectLatestDay } from "../../Redux/selectors/clock";
import { selectAreTasksDone, selectTodaysTasks } from "../../Redux/selectors/tasks";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";

const TodaysProgress = () => {
  const { t, date } = useWording();
  const today = useAppSelector(selectLatestDay);
  const isAllDone = useAppSelector(selectAreTasksDone);
  const tasks = useAppSelector(selectTodaysTasks);
  const [done, total] = [[...tasks.values()].filter((task) => task.done).length, tasks.size];
  const progress = isAllDone ? t("tasks.allDone") : t("tasks.progress", { done, total });
  return <Hint centered>{total ? progress : date(today, "weekdayDayMonth")}</Hint>;
};

export default TodaysProgress;

/*
How many of today's tasks are done, or its date while it has none.
*/
