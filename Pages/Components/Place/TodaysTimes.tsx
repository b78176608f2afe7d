import { useAppSelector } from "../../../Redux/hooks";
import { selectNextPrayer, selectShownDay, selectTimetable } from "../../../Redux/selectors/timetable";
import { useWording } from "../hooks/appContext";
import { useToday } from "../hooks/useToday";
import PrayerStrip from "./PrayerStrip";

const TodaysTimes = () => {
  const { t } = useWording();
  const today = useToday();
  const shown = useAppSelector(selectShownDay);
  const timetable = useAppSelector(selectTimetable);
  const marked = useAppSelector((state) => selectNextPrayer(state)?.prayer);
  return (
    timetable && (
      <PrayerStrip
        date={shown}
        times={timetable(shown)}
        marked={marked}
        note={shown > today && t("prayerTimes.tomorrows")}
      />
    )
  );
};

export default TodaysTimes;

/*
The times of the day that the next prayer belongs to, with that prayer marked.
*/
