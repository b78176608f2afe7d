import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS } from "../../Theme";
import { RAMADAN } from "../../Timekeeping/hijri";
import { TIME_NAMES } from "../../Timekeeping/methods";
import type { CalendarDay } from "../../Timekeeping/months";
import type { PrayerTimes } from "../../Timekeeping/prayerTimes";
import { nameOnDay } from "../../Timekeeping/timetable";
import { usePalette, useWording } from "../Components/hooks/appContext";
import { useChosenLook } from "../Components/hooks/useChosenLook";
import TightLabel from "../Components/Ui/TightLabel";
import { columns, FAST, useIsDateAbove } from "./timetableColumns";
import { useSpokenDay } from "./useSpokenDay";

interface TimetableDayProps extends CalendarDay, Pick<ViewProps, "onLayout"> {
  times: PrayerTimes;
  isHijri: boolean;
  isToday: boolean;
}

const TimetableDay = ({ times, onLayout, ...day }: TimetableDayProps) => {
  const { date, hijri, isHijri, isToday } = day;
  const wording = useWording();
  const { t, n, joined, time, shortTime } = wording;
  const { base } = usePalette();
  const look = useChosenLook();
  const isDateAbove = useIsDateAbove();
  const spokenDay = useSpokenDay(day);
  const isFriday = nameOnDay("dhuhr", date) === "jumuah";

  const cells = TIME_NAMES.map((name) => {
    const [fast, isEstimate] = [hijri.month === RAMADAN && FAST[name], times.estimated.includes(name)];
    const said = `${t(`worship.${nameOnDay(name, date)}`)} ${time(times[name])}`;
    return {
      name,
      fast,
      isEstimate,
      spoken: joined(fast && t(`calendar.${fast}`), said, isEstimate && t("calendar.estimate")),
    };
  });
  const [number, weekday] = [Number(date.slice(8)), wording.date(date, "weekdayShort")];

  return (
    <View
      accessible
      role="group"
      aria-label={joined(spokenDay, ...cells.map(({ spoken }) => spoken))}
      onLayout={onLayout}
      style={[columns.row, styles.day, look(isToday, isFriday ? base : undefined)]}
    >
      <View style={isDateAbove ? columns.dateAbove : columns.date}>
        <TightLabel kind="strong" style={styles.number}>
          {n(isHijri ? hijri.day : number)}
        </TightLabel>
        <TightLabel tone="soft" style={styles.other}>
          {isHijri ? `${weekday} ${n(number)}` : weekday}
        </TightLabel>
      </View>
      {cells.map(({ name, fast, isEstimate }) => (
        <TightLabel
          key={name}
          centered
          kind={fast ? "strong" : "body"}
          tone={fast ? "accent" : name === "sunrise" ? "soft" : "text"}
          style={[columns.time, isEstimate && styles.estimate]}
        >
          {shortTime(times[name])}
        </TightLabel>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  day: { borderRadius: RADIUS.field },
  number: { fontSize: 15, lineHeight: 20 },
  other: { fontSize: 11.5, lineHeight: 17 },
  estimate: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});

export default TimetableDay;

/*
One line of the timetable. Fridays part the weeks, and in Ramadan the two times of the fast stand out.
*/
