import { StyleSheet } from "react-native";

import { SPACE } from "../../../Theme";
import Hint from "./Hint";
import Label from "./Label";
import Line from "./Line";

interface ListHeadingProps {
  title: string;
  /** At the far end. */
  note?: string;
}

const ListHeading = ({ title, note }: ListHeadingProps) => (
  <Line spread style={styles.heading}>
    <Label role="heading" aria-level={2} kind="heading">
      {title}
    </Label>
    {!!note && <Hint>{note}</Hint>}
  </Line>
);

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.s } });

export default ListHeading;

/*
The heading of a group of rows.
*/
