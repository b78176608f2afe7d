import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "../../Redux/hooks";
import { selectDaysWithTasks } from "../../Redux/selectors/tasks";
import { TARGET } from "../../Theme";
import { aDayOn, weekFrom, type Day } from "../../Timekeeping/days";
import { weeksOf, type Month } from "../../Timekeeping/months";
import { useToday, useWording } from "../Components/hooks";
import Label from "../Components/Label";
import DayCell from "./DayCell";
import MonthKey from "./MonthKey";

interface MonthGridProps {
  month: Month;
  isHijri: boolean;
  chosen: Day;
  onChoose: (date: Day) => void;
}

const MonthGrid = ({ month, isHijri, chosen, onChoose }: MonthGridProps) => {
  const { t, date } = useWording();
  const today = useToday();
  const firstWeekday = useAppSelector(({ clock }) => clock.firstWeekday);
  const dates = month.days.map((day) => day.date);
  const withTasks = useAppSelector((state) => selectDaysWithTasks(state, dates), shallowEqual);

  return (
    <>
      <View role="radiogroup" aria-label={t("calendar.title")} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weekFrom(firstWeekday).map((weekday) => (
            <Label key={weekday} kind="small" tone="soft" centered maxFontSizeMultiplier={2} style={styles.place}>
              {date(aDayOn(weekday), "weekdayLetter")}
            </Label>
          ))}
        </View>
        {/* Keyed by place, so that turning the month changes the cells' text and mounts few new ones. */}
        {weeksOf(month, firstWeekday).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  {...day}
                  isHijri={isHijri}
                  isToday={day.date === today}
                  isChosen={day.date === chosen}
                  hasTasks={withTasks.includes(day.date)}
                  onPress={onChoose}
                />
              ) : (
                <View key={column} style={styles.place} />
              ),
            )}
          </View>
        ))}
      </View>
      <MonthKey month={month} hasTasks={withTasks.length > 0} />
    </>
  );
};

const styles = StyleSheet.create({
  // Seven targets of 44 points fit a 320-point phone only by reaching into the sheet's padding.
  grid: { alignSelf: "center", gap: 2, width: "100%", minWidth: 7 * TARGET },
  week: { flexDirection: "row", justifyContent: "space-around" },
  place: { width: TARGET },
});

export default memo(MonthGrid);

/*
A month in weeks that start as the phone's region does.
*/
