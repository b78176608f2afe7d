import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectLatestDay } from "../../Redux/selectors/clock";
import { SPACE } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import { useWording } from "../Components/hooks/appContext";
import Card from "../Components/Ui/Card";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import { usePhraseName } from "./usePhraseName";

interface HistoryDayProps {
  day: Day;
  counts: Record<string, number>;
  total: number;
}

const HistoryDay = ({ day, counts, total }: HistoryDayProps) => {
  const { t, n, date } = useWording();
  const nameOf = usePhraseName();
  const today = useAppSelector(selectLatestDay);
  return (
    <Card>
      <Line spread>
        <Label role="heading" aria-level={2} kind="strong">
          {day === today ? t("dhikr.today") : date(day, "weekdayDayMonth")}
        </Label>
        <Label kind="strong">{t("dhikr.total", { total })}</Label>
      </Line>
      {Object.entries(counts).map(([id, count]) => (
        <View key={id} accessible style={styles.count}>
          <Label tone="soft" typed style={styles.name}>
            {nameOf(id)}
          </Label>
          <Label tone="soft">{n(count)}</Label>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ count: { flexDirection: "row", gap: SPACE.m }, name: { flex: 1 } });

export default memo(HistoryDay);

/*
One day's counts, phrase by phrase.
*/
