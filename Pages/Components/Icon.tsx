import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet } from "react-native";

import type { Palette } from "../../Theme";
import { usePalette, useServices } from "./hooks";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}

// Named for a left-to-right layout, and turned round in Arabic.
const POINTING: IconName[] = ["chevron-left", "chevron-right", "undo", "format-list-checks"];

const Icon = ({ name, size = 22, tone = "text" }: IconProps) => {
  const isTurned = useServices().layout.isRtl && POINTING.includes(name);
  const color = usePalette()[tone];
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={isTurned && styles.turned} />;
};

const styles = StyleSheet.create({ turned: { transform: [{ scaleX: -1 }] } });

export default Icon;

/*
An icon from our one set. It is decoration: VoiceOver reads the label beside it.
*/
