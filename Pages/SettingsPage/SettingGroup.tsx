import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../Theme";
import Card from "../Components/Ui/Card";

interface SettingGroupProps {
  children: ReactNode;
}

const SettingGroup = ({ children }: SettingGroupProps) => (
  <Card style={styles.card}>
    <View style={styles.rows}>{children}</View>
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.m, paddingVertical: 0, overflow: "hidden" },
  // Hides the line under the last row.
  rows: { marginBottom: -1 },
});

export default SettingGroup;

/*
Rows that belong together, on one card.
*/
