import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { TARGET } from "../../../Theme";
import { acceptTap, type Counted } from "../Gestures/lastTap";

export interface TapProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

const Tap = ({ style, disabled, counted, onPress, ...rest }: TapProps & { counted?: Counted }) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={(event) => acceptTap(event, counted) && onPress?.(event)}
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
Anything that can be tapped: large enough for a thumb, dimmed while pressed, and acting once on a double tap.
*/
