import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";

import type { Palette } from "../../../Theme";
import { usePalette, useServices } from "../hooks/appContext";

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
  // The set's own component asks, for each icon, whether the font has loaded. App has already waited for it.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: size }, isTurned && styles.turned]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
};

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: "none" },
  turned: { transform: [{ scaleX: -1 }] },
});

export default memo(Icon);

/*
An icon from our one set. It is decoration: VoiceOver reads the label beside it.
*/
