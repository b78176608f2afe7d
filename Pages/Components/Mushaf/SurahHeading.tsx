import { StyleSheet, View } from "react-native";

import { surahName } from "../../../Content/Quran/divisions";
import { basmala } from "../../../Content/Quran/pages";
import { RADIUS, SPACE } from "../../../Theme";
import { usePaper } from "../hooks/usePaper";
import Label from "../Ui/Label";
import Scripture from "./Scripture";

interface SurahHeadingProps {
  surah: number;
}

// The basmala is al-Fatiha's first ayah, and at-Tawba has none.
const UNHEADED = [1, 9];

const SurahHeading = ({ surah }: SurahHeadingProps) => {
  const { ornament: color } = usePaper();
  return (
    <>
      <View style={[styles.band, { borderColor: color }]}>
        <Label
          role="heading"
          aria-level={2}
          accessibilityLanguage="ar"
          kind="heading"
          centered
          maxFontSizeMultiplier={1.3}
          style={{ color }}
        >
          {`سورة ${surahName(surah, "ar")}`}
        </Label>
      </View>
      {!UNHEADED.includes(surah) && <Scripture style={{ color }}>{basmala()}</Scripture>}
    </>
  );
};

const styles = StyleSheet.create({ band: { marginVertical: SPACE.s, borderWidth: 1, borderRadius: RADIUS.field } });

export default SurahHeading;

/*
Opens a surah with its name and the basmala. It is part of the mushaf, so it is Arabic in either language.
*/
