import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "../../../Theme";

interface LineProps extends ViewProps {
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

const Line = ({ spread, style, ...rest }: LineProps) => (
  <View style={[styles.line, spread && styles.spread, style]} {...rest} />
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.s },
  spread: { justifyContent: "space-between" },
});

export default Line;

/*
Children side by side, wrapping when large text leaves no room.
*/
