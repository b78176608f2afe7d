import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { aDayOn, weekFrom } from "../../Timekeeping/days";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";

interface WeekdaysProps {
  /** 0 is Sunday. */
  first: number;
}

const Weekdays = ({ first }: WeekdaysProps) => {
  const { date } = useWording();
  return (
    <View aria-hidden style={styles.week}>
      {weekFrom(first).map((weekday) => (
        <Hint key={weekday} centered style={styles.letter}>
          {date(aDayOn(weekday), "weekdayLetter")}
        </Hint>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ week: { flexDirection: "row", width: "100%" }, letter: { flex: 1 } });

export default memo(Weekdays);

/*
The letters over the month's columns.
*/
