import { StyleSheet, Text, type TextProps } from "react-native";

import { FONTS } from "../../../Fonts";
import { useAppSelector } from "../../../Redux/hooks";
import { usePaper } from "../hooks/usePaper";

export const LINE_HEIGHT = 2.5;
/** iOS draws nothing outside a text's box, and some marks hang this far below the last line. */
const LOW_MARKS = 0.25;

const Scripture = ({ style, ...rest }: TextProps) => {
  const fontSize = useAppSelector(({ settings }) => settings.readingSize);
  const { ink } = usePaper();
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={1.3}
      style={[
        styles.scripture,
        { color: ink, fontSize, lineHeight: fontSize * LINE_HEIGHT, paddingBottom: fontSize * LOW_MARKS },
        style,
      ]}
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
