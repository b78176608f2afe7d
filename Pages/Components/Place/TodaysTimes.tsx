import { useAppSelector } from "../../../Redux/hooks";
import { selectNextPrayer, selectTimetable } from "../../../Redux/selectors/timetable";
import { useToday } from "../hooks/useToday";
import PrayerStrip from "./PrayerStrip";

const TodaysTimes = () => {
  const today = useToday();
  const timetable = useAppSelector(selectTimetable);
  const marked = useAppSelector((state) => {
    const next = selectNextPrayer(state);
    return next?.date === today ? next.prayer : undefined;
  });
  return timetable && <PrayerStrip date={today} times={timetable(today)} marked={marked} />;
};

export default TodaysTimes;

/*
Today's prayer times, with the next one marked.
*/
