import { StyleSheet, View } from "react-native";

import { addDays, type Day } from "../../Timekeeping/days";
import type { CalendarDay, Month } from "../../Timekeeping/months";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import IconButton from "../Components/Ui/IconButton";
import Label from "../Components/Ui/Label";

interface MonthHeadingProps {
  month: Month;
  isHijri: boolean;
  /** Takes some day of the month to show. */
  onTurn: (date: Day) => void;
}

const MonthHeading = ({ month, isHijri, onTurn }: MonthHeadingProps) => {
  const { t, n, date, hijriMonth } = useWording();
  const nameOf = (day: CalendarDay, inHijri: boolean) =>
    inHijri ? `${hijriMonth(day.hijri.month)} ${n(day.hijri.year)}` : date(day.date, "monthYear");
  const [first, last] = [nameOf(month.first, !isHijri), nameOf(month.last, !isHijri)];
  const year = last.slice(last.lastIndexOf(" "));
  const span = first === last ? last : t("calendar.span", { first: first.replace(year, ""), last });

  return (
    <View style={styles.heading}>
      <IconButton
        filled
        icon="chevron-left"
        label={t("calendar.previous")}
        onPress={() => onTurn(addDays(month.first.date, -1))}
      />
      <View style={styles.names}>
        <Label role="heading" aria-level={2} kind="heading" centered style={styles.name}>
          {nameOf(month.first, isHijri)}
        </Label>
        <Hint centered>{span}</Hint>
      </View>
      <IconButton
        filled
        icon="chevron-right"
        label={t("calendar.next")}
        onPress={() => onTurn(addDays(month.last.date, 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // The arrows stay under the finger when a longer name takes another line.
  heading: { flexDirection: "row", alignItems: "flex-start" },
  names: { flex: 1, marginTop: -6 },
  name: { fontSize: 20 },
});

export default MonthHeading;

/*
The month's name in the primary calendar, the months that it spans in the other, and the arrows that turn it.
*/
