import { memo, useMemo } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { LINES_ON_PAGE, linesOnPage } from "../../../Content/Quran/lines";
import { basmala } from "../../../Content/Quran/pages";
import { SPACE } from "../../../Theme";
import { usePaper } from "../hooks/usePaper";
import type { LeafProps } from "./leaf";
import PrintedLine, { printedText } from "./PrintedLine";
import SurahBand from "./SurahBand";

interface PrintedPageProps extends LeafProps {
  width: number;
  height: number;
}

/** In ems: the width of a usual line, and the least and most room that a line's height should have. */
const LINE = { width: 17.4, lowest: 1.8, tallest: 2.5 };
/** The print sets its first two pages in a narrower column. */
const OPENING = { pages: 2, share: 0.86 };

const PrintedPage = ({ page, width, height, ...touch }: PrintedPageProps) => {
  const { ink } = usePaper();
  const lines = useMemo(() => linesOnPage(page), [page]);
  const room = width - 2 * SPACE.m;
  const fontSize = Math.floor(2 * Math.min(room / LINE.width, height / LINES_ON_PAGE / LINE.lowest)) / 2;
  const lineHeight = Math.min(height / (lines.length + 0.25), fontSize * LINE.tallest);
  const column = Math.min(room, fontSize * LINE.width * 1.2) * (page > OPENING.pages ? 1 : OPENING.share);

  return (
    <Pressable
      testID="printedPage"
      accessible={false}
      tabIndex={-1}
      onPress={touch.onTap}
      style={[styles.page, { paddingTop: lineHeight / 4 }]}
    >
      {lines.map((line, index) => (
        <View key={index} style={[styles.line, { width: column, height: lineHeight }]}>
          {line.kind === "ayat" && <PrintedLine line={line} width={column} fontSize={fontSize} {...touch} />}
          {line.kind === "surah" && (
            <SurahBand surah={line.surah} fontSize={Math.floor(Math.min(fontSize, lineHeight * 0.45))} />
          )}
          {line.kind === "basmala" && (
            <Text
              allowFontScaling={false}
              accessibilityLanguage="ar"
              style={[styles.basmala, printedText(fontSize), { color: ink }]}
            >
              {basmala(line.surah)}
            </Text>
          )}
        </View>
      ))}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", justifyContent: "center" },
  line: { justifyContent: "center" },
  basmala: { textAlign: "center", writingDirection: "rtl", pointerEvents: "none" },
});

export default memo(PrintedPage);

/*
The Madinah mushaf's fifteen lines, sized to fit the room that they are given.
*/
