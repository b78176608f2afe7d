import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { TARGET } from "../../../Theme";

export interface TapProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

const Tap = ({ style, disabled, ...rest }: TapProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

export default Tap;

/*
Anything that can be tapped: large enough for a thumb, and dimmed while pressed.
*/
