import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";

const Sheet = ({ style, ...rest }: ViewProps) => (
  <View style={[styles.sheet, { backgroundColor: usePalette().sheet }, style]} {...rest} />
);

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, overflow: "hidden" },
  list: { flexGrow: 1, padding: SPACE.xl },
  stack: { gap: SPACE.m },
});

/** The padding of what sits on a sheet, the spacing between its parts, and both together. */
export const { list: sheetList, stack: sheetStack } = styles;
export const sheetContent = [sheetList, sheetStack];

export default Sheet;

/*
The darker surface, with rounded top corners, that a page's content sits on.
*/
