import type { ReactNode } from "react";
import { useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Dropdown as ElementDropdown, type IDropdownRef } from "react-native-element-dropdown";

import { RADIUS, SPACE, TARGET } from "../../../Theme";
import TapCover from "../Gestures/TapCover";
import { usePalette, useWording } from "../hooks/appContext";
import { useChosenLook } from "../hooks/useChosenLook";
import Icon from "../Ui/Icon";
import Label, { type LabelProps } from "../Ui/Label";
import Tap from "../Ui/Tap";
import type { Option } from "./Chips";

interface DropdownProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The style of the options' text. With one, the label is only spoken. */
  kind?: LabelProps["kind"];
  /** Shows the chosen option, in place of its label. */
  children?: ReactNode;
}

const Dropdown = <Value extends string>({ label, options, value, onChange, kind, children }: DropdownProps<Value>) => {
  const { t } = useWording();
  const { base, sheet, edge, backdrop } = usePalette();
  const look = useChosenLook();
  const list = useRef<IDropdownRef>(null);
  const choose = (option: Option<Value>) => {
    list.current?.close();
    onChange(option.value);
  };

  // VoiceOver cannot enter the library's list, so it gets the options as actions on the closed field.
  const field = (
    <Tap
      onPress={() => list.current?.open()}
      onAccessibilityTap={() => AccessibilityInfo.announceForAccessibility(t("common.howToChoose"))}
      accessibilityActions={options.map((option) => ({ name: option.label, label: option.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(options.find((option) => option.label === nativeEvent.actionName)?.value ?? value)
      }
      style={[styles.line, styles.words, styles.field, { backgroundColor: base }]}
    >
      <View style={styles.words}>
        {!kind && (
          <Label kind="caption" tone="soft">
            {label}
          </Label>
        )}
        {children ?? <Label kind={kind ?? "strong"}>{options.find((option) => option.value === value)?.label}</Label>}
      </View>
      <Icon name="chevron-down" />
    </Tap>
  );

  // The library reverses its own rows in Arabic, undoing iOS's mirroring, so each of its rows holds one view of ours.
  return (
    <ElementDropdown
      ref={list}
      mode="auto"
      data={options.map((option) => ({ ...option, unspoken: undefined }))}
      labelField="label"
      valueField="value"
      itemAccessibilityLabelField="unspoken"
      value={value}
      onChange={choose}
      placeholder=""
      inverted={false}
      autoScroll={false}
      activeColor={sheet}
      backgroundColor={backdrop}
      selectedTextStyle={styles.hidden}
      placeholderStyle={styles.hidden}
      containerStyle={[styles.list, { backgroundColor: sheet, borderColor: edge }]}
      flatListProps={{ accessibilityLabel: label, role: "radiogroup", initialNumToRender: options.length }}
      // The list is a window of its own, and this is the library's one slot in it that does not scroll.
      search
      renderInputSearch={() => <TapCover />}
      renderLeftIcon={() => field}
      renderRightIcon={() => null}
      renderItem={(option: Option<Value>) => (
        <Tap
          onPress={() => choose(option)}
          role="radio"
          aria-checked={option.value === value}
          style={[styles.line, styles.option, look(option.value === value)]}
        >
          <Label kind={kind} style={styles.words}>
            {option.label}
          </Label>
          {option.value === value && <Icon name="check" />}
        </Tap>
      )}
    />
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    minHeight: TARGET + SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  field: { borderRadius: RADIUS.card },
  option: { borderRadius: RADIUS.field },
  words: { flex: 1 },
  // Under its field, a long list would have little room.
  list: {
    position: "absolute",
    top: "15%",
    left: SPACE.xl,
    right: SPACE.xl,
    width: "auto",
    maxHeight: "75%",
    padding: 6,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  hidden: { display: "none" },
});

export default Dropdown;

/*
One choice from a long list.
*/
