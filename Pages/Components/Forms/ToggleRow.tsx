import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import Label from "../Ui/Label";
import Toggle, { type ToggleProps } from "./Toggle";

const ToggleRow = (props: ToggleProps) => (
  <View style={styles.row}>
    <Label aria-hidden style={styles.label}>
      {props.label}
    </Label>
    <Toggle {...props} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  label: { flex: 1 },
});

export default ToggleRow;

/*
A switch at the end of its label.
*/
