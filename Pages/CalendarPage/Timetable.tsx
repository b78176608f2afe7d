import { useDeferredValue, useRef } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectTimetable } from "../../Redux/selectors/timetable";
import { SPACE } from "../../Theme";
import { RAMADAN } from "../../Timekeeping/hijri";
import type { Month } from "../../Timekeeping/months";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import PlaceNotice from "../Components/Notices/PlaceNotice";
import Hint from "../Components/Ui/Hint";
import { sheetContent } from "../Components/Ui/Sheet";
import MonthHeading from "./MonthHeading";
import TimetableDay from "./TimetableDay";
import TimetableHead from "./TimetableHead";
import type { Calendar } from "./useCalendar";

/** Rows left in view above today's. */
const LEAD_IN = 3;
/** As many rows as the tallest phone shows. Those below come straight after the first frame. */
const SCREENFUL = 15;

const Timetable = ({ month, isHijri, turnTo }: Calendar) => {
  const { t, joined } = useWording();
  const today = useToday();
  const timetable = useAppSelector(selectTimetable);
  const cityName = useAppSelector(({ settings }) => settings.place?.cityName);
  const list = useRef<ScrollView>(null);
  const isWhole = useDeferredValue<Month | null>(month, null) === month;
  if (!timetable) {
    return (
      <ScrollView contentContainerStyle={sheetContent}>
        <PlaceNotice />
      </ScrollView>
    );
  }

  const hasRamadan = month.days.some(({ hijri }) => hijri.month === RAMADAN);
  const hasEstimates = month.days.some(({ date }) => timetable(date).estimated.length > 0);
  const top = Math.max(0, month.days.findIndex(({ date }) => date === today) - LEAD_IN);
  const days = isWhole ? month.days : month.days.slice(0, top + SCREENFUL);
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    list.current?.scrollTo({ y: Math.max(0, layout.y - LEAD_IN * layout.height), animated: false });

  return (
    <>
      <View style={styles.heading}>
        <MonthHeading month={month} isHijri={isHijri} onTurn={turnTo} />
      </View>
      <View style={styles.table}>
        <TimetableHead hasRamadan={hasRamadan} />
      </View>
      <ScrollView key={month.first.date} ref={list} tabIndex={0} contentContainerStyle={styles.table}>
        {days.map((day) => (
          <TimetableDay
            key={day.date}
            {...day}
            times={timetable(day.date)}
            isHijri={isHijri}
            isToday={day.date === today}
            onLayout={day.date === today ? bringIntoView : undefined}
          />
        ))}
        <Hint centered style={styles.note}>
          {joined(cityName, hasEstimates && t("calendar.estimates"))}
        </Hint>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  heading: { padding: SPACE.xl, paddingBottom: SPACE.s },
  table: { paddingHorizontal: SPACE.s },
  note: { padding: SPACE.m },
});

export default Timetable;

/*
Every day's times for one month, under column names that stay in view. It opens near today.
*/
