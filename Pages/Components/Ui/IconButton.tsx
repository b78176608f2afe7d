import { StyleSheet } from "react-native";

import { RADIUS } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import Icon, { type IconName } from "./Icon";
import RapidTap from "./RapidTap";
import Tap, { type TapProps } from "./Tap";

interface IconButtonProps extends TapProps {
  icon: IconName;
  /** What VoiceOver says. */
  label: string;
  filled?: boolean;
  /** Every tap counts, however fast. So it is for arrows, plus, minus and undo, unless this says otherwise. */
  steps?: boolean;
}

const STEPPING = /^(chevron|arrow|plus|minus|undo)/;

const IconButton = ({ icon, label, filled, steps = STEPPING.test(icon), style, ...rest }: IconButtonProps) => {
  const { base } = usePalette();
  const props = {
    "aria-label": label,
    style: [styles.circle, filled && { backgroundColor: base }, style],
    children: <Icon name={icon} size={filled ? 22 : 26} />,
    ...rest,
  };
  return steps ? <RapidTap subject={icon} {...props} /> : <Tap {...props} />;
};

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});

export default IconButton;

/*
A round button that shows only an icon.
*/
