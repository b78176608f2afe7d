import { StyleSheet, View } from "react-native";

import { surahName } from "../../../Content/Quran/divisions";
import { RADIUS } from "../../../Theme";
import { usePaper } from "../hooks/usePaper";
import Label from "../Ui/Label";

interface SurahBandProps {
  surah: number;
  fontSize: number;
}

const SurahBand = ({ surah, fontSize }: SurahBandProps) => (
  <View style={[styles.band, { borderColor: usePaper().ornament }]}>
    <Label
      role="heading"
      aria-level={2}
      accessibilityLanguage="ar"
      kind="heading"
      tone="ornament"
      centered
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.76) }}
    >
      {`سورة ${surahName(surah, "ar")}`}
    </Label>
  </View>
);

const styles = StyleSheet.create({ band: { borderWidth: 1, borderRadius: RADIUS.field } });

export default SurahBand;

/*
A surah's name in its frame. It is part of the mushaf, so it is Arabic in either language.
*/
