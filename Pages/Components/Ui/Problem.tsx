import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import Icon from "./Icon";
import Label from "./Label";

interface ProblemProps {
  /** Nothing shows without one. */
  text: string | false | null | undefined;
}

const Problem = ({ text }: ProblemProps) => {
  useAnnouncement(text);
  return text ? (
    <View style={styles.problem}>
      <Icon name="alert-circle-outline" size={20} tone="warning" />
      <Label role="alert" kind="small" tone="warning" style={styles.text}>
        {text}
      </Label>
    </View>
  ) : null;
};

const styles = StyleSheet.create({ problem: { flexDirection: "row", gap: SPACE.s }, text: { flex: 1 } });

export default Problem;

/*
Why something was refused, shown beside it and spoken.
*/
