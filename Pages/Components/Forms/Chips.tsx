import { ScrollView, StyleSheet } from "react-native";

import { RADIUS, SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import { useChosenLook } from "../hooks/useChosenLook";
import Label from "../Ui/Label";
import Line from "../Ui/Line";
import Tap from "../Ui/Tap";

export interface Option<Value> {
  value: Value;
  label: string;
  /** What VoiceOver says, where the label is cut short. */
  spoken?: string;
}

interface ChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  /** With a list, any number can be chosen. */
  chosen: Value | Value[];
  onPress: (value: Value) => void;
  /** At most this many to a line, equally wide. */
  columns?: number;
  /** One line that scrolls sideways, for a header. */
  scrolls?: boolean;
  /** Close together, so that five prayers or seven days fit one line. */
  tight?: boolean;
}

const Chips = <Value extends string | number | boolean>({
  label,
  options,
  chosen,
  onPress,
  columns,
  scrolls,
  tight,
}: ChipsProps<Value>) => {
  const { base, sheet } = usePalette();
  const look = useChosenLook();
  const isMany = Array.isArray(chosen);
  const chips = (
    <Line role={isMany ? "group" : "radiogroup"} aria-label={label} style={tight && styles.tightLine}>
      {options.map((option) => {
        const isChosen = isMany ? chosen.includes(option.value) : chosen === option.value;
        return (
          <Tap
            key={String(option.value)}
            role={isMany ? "checkbox" : "radio"}
            aria-label={option.spoken}
            aria-checked={isChosen}
            onPress={() => onPress(option.value)}
            style={[
              styles.chip,
              tight && styles.tight,
              !!columns && { minWidth: `${90 / columns}%` },
              look(isChosen, scrolls ? sheet : base),
            ]}
          >
            <Label kind="strong" tone={isChosen ? "text" : "soft"} centered style={styles.label}>
              {option.label}
            </Label>
          </Tap>
        );
      })}
    </Line>
  );
  return scrolls ? (
    <ScrollView horizontal contentContainerStyle={styles.centered}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACE.m - 1,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  tight: { paddingHorizontal: SPACE.xs },
  tightLine: { gap: 2 },
  centered: { flexGrow: 1, justifyContent: "center" },
  label: { fontSize: 14 },
});

export default Chips;

/*
A few choices, all in view.
*/
