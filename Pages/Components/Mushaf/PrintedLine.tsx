import { Pressable, StyleSheet, Text, View, type GestureResponderEvent } from "react-native";
import { useRef } from "react";

import { fitLine, type AyatLine } from "../../../Content/Quran/lines";
import { isSameAyah, type Reference } from "../../../Content/Quran/pages";
import { drawn } from "../../../Content/Quran/script";
import { FONTS } from "../../../Fonts";
import { useWording } from "../hooks/appContext";
import { usePaper } from "../hooks/usePaper";
import type { LeafProps } from "./leaf";
import { withLowPauses, withSigns } from "./signs";
import { useHighlight } from "./useHighlight";
import { useRowFromRight } from "./useRowFromRight";

interface PrintedLineProps extends Omit<LeafProps, "page"> {
  line: AyatLine;
  width: number;
  fontSize: number;
}

const OVERHANG = 0.3;

/** iOS draws nothing outside a text's box, so the box reaches past the line and past its words. */
export const printedText = (fontSize: number) => ({
  fontFamily: FONTS.scripture,
  fontSize,
  lineHeight: fontSize * 3,
  height: fontSize * 3 + 1,
  marginTop: fontSize * -0.5,
  paddingHorizontal: fontSize * OVERHANG,
});

const PrintedLine = ({ line, width, fontSize, picked, onTap, onPick }: PrintedLineProps) => {
  const { t } = useWording();
  const { ink, ornament } = usePaper();
  const highlight = useHighlight();
  const { scale, space, spaceWidth } = fitLine(line, width / fontSize);
  const type = { ...printedText(fontSize), marginHorizontal: fontSize * (spaceWidth / 2 - OVERHANG) };

  // In a browser, letting go would tap the dialog that has opened under the finger.
  const isHeld = useRef(false);
  const hold = (ayah: Reference) => {
    isHeld.current = true;
    onPick(ayah);
  };
  const letGo = (event: GestureResponderEvent) => {
    if (isHeld.current && event.cancelable) event.preventDefault();
    isHeld.current = false;
  };

  // The row is wider than its words, so that they cannot wrap where iOS measures them a little wider than we did.
  return (
    <View style={[styles.line, { width: width / scale + fontSize, transform: [{ scaleX: scale }] }, useRowFromRight()]}>
      {line.pieces.map((piece, index) => (
        <Pressable
          key={index}
          tabIndex={-1}
          accessibilityLanguage="ar"
          accessibilityActions={[{ name: "activate", label: t("quran.meaning") }]}
          onAccessibilityAction={() => onPick(piece)}
          onPress={piece.isOrnament ? () => onPick(piece) : onTap}
          onLongPress={() => hold(piece)}
          onTouchEnd={letGo}
          style={[styles.piece, isSameAyah(piece, picked) && highlight]}
        >
          <Text allowFontScaling={false} style={[styles.text, type, { color: piece.isOrnament ? ornament : ink }]}>
            {withSigns(withLowPauses(drawn(piece.text).replaceAll(" ", space)), ornament, fontSize)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flex: 1, alignSelf: "center", justifyContent: "center" },
  piece: { justifyContent: "center" },
  text: { writingDirection: "rtl", pointerEvents: "none", userSelect: "none" },
});

export default PrintedLine;

/*
One line of the printed page, scaled sideways to fill it. Holding an ayah, or tapping its number, picks it.
*/
