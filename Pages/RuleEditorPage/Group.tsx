import { StyleSheet, type ViewProps } from "react-native";

import { SPACE } from "../../Theme";
import Card from "../Components/Ui/Card";

const Group = (props: ViewProps) => <Card style={styles.group} {...props} />;

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACE.m + 2, overflow: "hidden" },
  chips: { gap: SPACE.s, paddingVertical: SPACE.s, marginHorizontal: -SPACE.s },
});

/** For chips that stand among a group's rows. */
export const groupChips = styles.chips;

export default Group;

/*
A card of the editor's rows.
*/
