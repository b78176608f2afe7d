import { ScrollView, StyleSheet } from "react-native";

import { RADIUS, SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import Label from "../Ui/Label";
import Line from "../Ui/Line";
import Tap from "../Ui/Tap";

export interface Option<Value> {
  value: Value;
  label: string;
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
}

const Chips = <Value extends string | number | boolean>({
  label,
  options,
  chosen,
  onPress,
  columns,
  scrolls,
}: ChipsProps<Value>) => {
  const { accent, base, sheet } = usePalette();
  const isMany = Array.isArray(chosen);
  const chips = (
    <Line role={isMany ? "group" : "radiogroup"} aria-label={label}>
      {options.map((option) => {
        const isChosen = isMany ? chosen.includes(option.value) : chosen === option.value;
        return (
          <Tap
            key={String(option.value)}
            role={isMany ? "checkbox" : "radio"}
            aria-checked={isChosen}
            onPress={() => onPress(option.value)}
            style={[
              styles.chip,
              !!columns && { minWidth: `${90 / columns}%` },
              { backgroundColor: isChosen ? accent : scrolls ? sheet : base },
            ]}
          >
            <Label kind="strong" tone={isChosen ? "deep" : "text"} centered style={styles.label}>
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
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  centered: { flexGrow: 1, justifyContent: "center" },
  label: { fontSize: 14 },
});

export default Chips;

/*
A few choices, all in view.
*/
