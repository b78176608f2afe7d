import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import Label from "./Label";
import Line from "./Line";

interface LegendProps {
  entries: { sign: ReactNode; name: string }[];
}

const Legend = ({ entries }: LegendProps) => (
  <Line aria-hidden style={styles.legend}>
    {entries.map(({ sign, name }) => (
      <View key={name} style={styles.entry}>
        {sign}
        <Label kind="caption" tone="soft" style={styles.name}>
          {name}
        </Label>
      </View>
    ))}
  </Line>
);

const styles = StyleSheet.create({
  legend: { justifyContent: "center", columnGap: SPACE.l, rowGap: SPACE.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  name: { flexShrink: 1 },
});

export default Legend;

/*
The key to a chart or a grid. VoiceOver skips it, since each cell says in words what it shows.
*/
