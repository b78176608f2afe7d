import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "../../../Theme";
import type { Option } from "../Forms/Chips";
import { usePalette } from "../hooks/appContext";
import Label from "./Label";
import Tap from "./Tap";

interface PillTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const PillTabs = <Value extends string>({ options, value, onChange }: PillTabsProps<Value>) => {
  const { sheet, raised } = usePalette();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => (
        <Tap
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, { backgroundColor: option.value === value ? sheet : raised }]}
        >
          <Label kind="strong" centered maxFontSizeMultiplier={1.3}>
            {option.label}
          </Label>
        </Tap>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", justifyContent: "center", gap: 6, paddingHorizontal: SPACE.xxl },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 128,
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});

export default PillTabs;

/*
A page's sub-views, rising from its sheet.
*/
