import { memo } from "react";
import { usePrayerMark } from "./usePrayerMark";
import { StyleSheet } from "react-native";

import { useAppSelector } from "../../../Redux/hooks";
import { selectOwedPrayer } from "../../../Redux/selectors/prayers";
import { selectShownDay, selectTimetable } from "../../../Redux/selectors/timetable";
import type { Day } from "../../../Timekeeping/days";
import type { Prayer } from "../../../Timekeeping/methods";
import { nameOnDay } from "../../../Timekeeping/timetable";
import type { DuePrayer } from "../../../Worship/prayers";
import { useWording } from "../hooks/appContext";
import PrayerStrip from "../Place/PrayerStrip";
import type { IconName } from "../Ui/Icon";
import StarBadge from "../Ui/StarBadge";
import Tap from "../Ui/Tap";

const ICONS: Record<Prayer, IconName> = {
  fajr: "weather-sunset-up",
  dhuhr: "white-balance-sunny",
  asr: "weather-sunny",
  maghrib: "weather-sunset-down",
  isha: "weather-night",
};

const PrayerStar = memo(function PrayerStar({ date, prayer, isOwed }: Omit<DuePrayer, "dueAt"> & { isOwed: boolean }) {
  const { t, joined } = useWording();
  const { standing, toggle } = usePrayerMark(date, prayer);
  const isPrayed = standing === "prayed";
  return (
    <Tap
      role="checkbox"
      aria-label={joined(t(`worship.${nameOnDay(prayer, date)}`), t(`usage.${standing}`))}
      aria-checked={isPrayed}
      disabled={standing === "coming"}
      onPress={toggle}
      style={styles.star}
    >
      <StarBadge
        holds={isPrayed ? "check" : standing === "putOff" ? "link-variant" : ICONS[prayer]}
        filled={isPrayed}
        lit={isOwed}
      />
    </Tap>
  );
});

const PrayerStars = ({ date }: { date: Day }) => {
  const timetable = useAppSelector(selectTimetable);
  const owed = useAppSelector((state) => selectOwedPrayer(state)?.prayer);
  const nextDay = useAppSelector(selectShownDay);
  if (!timetable) return null;
  // Once Isha has begun, the Fajr that matters is the next one.
  const times = { ...timetable(date), fajr: timetable(nextDay).fajr };
  return (
    <PrayerStrip
      date={date}
      times={times}
      above={(prayer) => <PrayerStar date={date} prayer={prayer} isOwed={prayer === owed} />}
    />
  );
};

const styles = StyleSheet.create({ star: { alignSelf: "center" } });

export default PrayerStars;

/*
A day's five prayers as stars to tap, over their times.
*/
