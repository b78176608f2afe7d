import { StyleSheet } from "react-native";

import { SPACE, TARGET } from "../../../Theme";
import Line from "../Ui/Line";
import Tap from "../Ui/Tap";
import TightLabel from "../Ui/TightLabel";

interface StripProps {
  text: string;
  action?: { label: string; onPress: () => void };
}

const Strip = ({ text, action }: StripProps) => (
  <Line style={styles.strip}>
    <TightLabel tone="soft" centered={!action} style={styles.text}>
      {text}
    </TightLabel>
    {action && (
      <Tap onPress={action.onPress} style={styles.action}>
        <TightLabel kind="strong">{action.label}</TightLabel>
      </Tap>
    )}
  </Line>
);

const styles = StyleSheet.create({
  strip: { flexWrap: "nowrap", minHeight: TARGET, paddingHorizontal: SPACE.m },
  text: { flex: 1 },
  action: { justifyContent: "center" },
});

export default Strip;

/*
One line under the page. It is as high with an action as without, so the page keeps its size.
*/
