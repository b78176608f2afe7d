import { StyleSheet } from "react-native";

import { RADIUS } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import Icon, { type IconName } from "./Icon";
import Tap, { type TapProps } from "./Tap";

interface IconButtonProps extends TapProps {
  icon: IconName;
  /** What VoiceOver says. */
  label: string;
  filled?: boolean;
}

const IconButton = ({ icon, label, filled, style, ...rest }: IconButtonProps) => {
  const { base } = usePalette();
  return (
    <Tap aria-label={label} style={[styles.circle, filled && { backgroundColor: base }, style]} {...rest}>
      <Icon name={icon} size={filled ? 22 : 26} />
    </Tap>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});

export default IconButton;

/*
A round button that shows only an icon.
*/
