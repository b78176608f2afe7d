import { StyleSheet, Text, type TextProps } from "react-native";

import { FONTS } from "../../Fonts";
import { useAppSelector } from "../../Redux/hooks";
import { usePaper } from "./hooks";

const LINE_HEIGHT = 2.5;

const Scripture = ({ style, ...rest }: TextProps) => {
  const fontSize = useAppSelector(({ settings }) => settings.readingSize);
  const { ink } = usePaper();
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={1.3}
      style={[styles.scripture, { color: ink, fontSize, lineHeight: fontSize * LINE_HEIGHT }, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  scripture: { fontFamily: FONTS.scripture, textAlign: "center", writingDirection: "rtl" },
});

export default Scripture;

/*
Arabic to be recited, in ink for paper and at the user's reading size.
*/
