import { weakMapMemoize } from "@reduxjs/toolkit";
import { memo } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import { FONTS } from "../../../Fonts";
import type { Palette } from "../../../Theme";
import { usePalette, useWording } from "../hooks/appContext";
import { useOwnMirroring } from "../hooks/useOwnMirroring";

export interface LabelProps extends TextProps {
  kind?: keyof typeof styles;
  tone?: keyof Palette;
  centered?: boolean;
  /** The user's own text, which runs in its own direction. */
  typed?: boolean;
}

// Text follows the phone's size up to 200%. What is large already grows less, to leave room for the rest.
const LARGEST_SCALE: Record<string, number> = { display: 1, title: 1, heading: 1.3 };

// A registered style is resolved once, and an inline one at every render of every label.
const inkOf = weakMapMemoize(
  (color: string, textAlign: TextStyle["textAlign"], writingDirection: TextStyle["writingDirection"]) =>
    StyleSheet.create({ ink: { color, textAlign, writingDirection } }).ink,
);

const Label = ({ kind = "body", tone = "text", centered, typed, style, ...rest }: LabelProps) => {
  const start = useOwnMirroring() ? "right" : "left";
  const direction = useWording().isRtl ? "rtl" : "ltr";
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SCALE[kind] ?? 2}
      style={[styles[kind], inkOf(color, centered ? "center" : start, typed ? undefined : direction), style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  // With less than 1.76 of line height, iOS cuts the top off Amiri's letters.
  display: { fontFamily: FONTS.title, fontSize: 52, lineHeight: 92, marginVertical: -6 },
  title: { fontFamily: FONTS.title, fontSize: 30, lineHeight: 53 },
  heading: { fontFamily: FONTS.title, fontSize: 21, lineHeight: 37 },
  strong: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: FONTS.body, fontSize: 16, lineHeight: 25 },
  small: { fontFamily: FONTS.body, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: FONTS.body, fontSize: 12, lineHeight: 19 },
});

export default memo(Label);

/*
All text in the app, in one of its few styles.
*/
