import { StyleSheet, View } from "react-native";

import type { DayUsage } from "../../Blocking/usage";
import { SPACE } from "../../Theme";
import { useWording } from "../Components/hooks/appContext";
import Card from "../Components/Ui/Card";
import Label from "../Components/Ui/Label";

interface WeekTotalsProps {
  week: DayUsage[];
}

const WeekTotals = ({ week }: WeekTotalsProps) => {
  const { t, n } = useWording();
  return (
    <Card style={styles.totals}>
      {(["triggered", "completed", "minutes"] as const).map((name) => (
        <View accessible key={name} style={styles.total}>
          <Label kind="strong" tone={name === "completed" ? "accent" : "text"} centered style={styles.figure}>
            {n(week.reduce((total, day) => total + day[name], 0))}
          </Label>
          <Label kind="caption" tone="soft" centered>
            {t(`usage.${name}`)}
          </Label>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", padding: SPACE.s },
  total: { flexGrow: 1, maxWidth: "100%", paddingBottom: SPACE.xs },
  figure: { fontSize: 22, lineHeight: 34 },
});

export default WeekTotals;

/*
The week in three figures.
*/
