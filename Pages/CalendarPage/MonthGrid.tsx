import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "../../Redux/hooks";
import { selectDaysWithTasks } from "../../Redux/selectors/tasks";
import { TARGET } from "../../Theme";
import { weekdayOf, type Day } from "../../Timekeeping/days";
import { RAMADAN } from "../../Timekeeping/hijri";
import type { Month } from "../../Timekeeping/months";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import DayCell, { COLUMN } from "./DayCell";
import MonthKey from "./MonthKey";
import Weekdays from "./Weekdays";

interface MonthGridProps {
  month: Month;
  isHijri: boolean;
  chosen: Day;
  onChoose: (date: Day) => void;
}

const MonthGrid = ({ month, isHijri, chosen, onChoose }: MonthGridProps) => {
  const { t } = useWording();
  const today = useToday();
  const firstWeekday = useAppSelector(({ clock }) => clock.firstWeekday);
  const placesBefore = (weekdayOf(month.first.date) - firstWeekday + 7) % 7;
  const dates = month.days.map((day) => day.date);
  const withTasks = useAppSelector((state) => selectDaysWithTasks(state, dates), shallowEqual);
  const isInRamadan = (index: number) => month.days[index]?.hijri.month === RAMADAN;
  const breaksBefore = (index: number) =>
    (placesBefore + index) % 7 === 0 || isInRamadan(index - 1) !== isInRamadan(index);

  return (
    <>
      <View role="radiogroup" aria-label={t("calendar.title")} style={styles.grid}>
        <Weekdays first={firstWeekday} />
        <View style={{ width: `${placesBefore * COLUMN}%` }} />
        {/* Keyed by number, so that turning the month keeps every cell and its primary date. */}
        {month.days.map((day, index) => (
          <DayCell
            key={index}
            {...day}
            isHijri={isHijri}
            isToday={day.date === today}
            isChosen={day.date === chosen}
            hasTasks={withTasks.includes(day.date)}
            opensBand={isInRamadan(index) && breaksBefore(index)}
            closesBand={isInRamadan(index) && breaksBefore(index + 1)}
            onPress={onChoose}
          />
        ))}
      </View>
      <MonthKey month={month} hasTasks={withTasks.length > 0} />
    </>
  );
};

const styles = StyleSheet.create({
  // Seven targets of 44 points fit a 320-point phone only by reaching into the sheet's padding.
  grid: { flexDirection: "row", flexWrap: "wrap", alignSelf: "center", width: "100%", minWidth: 7 * TARGET + 1 },
});

export default memo(MonthGrid);

/*
A month in weeks that start as the phone's region does.
*/
