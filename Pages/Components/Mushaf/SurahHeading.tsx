import { StyleSheet, View } from "react-native";

import { basmala } from "../../../Content/Quran/pages";
import { SPACE } from "../../../Theme";
import Scripture from "./Scripture";
import SurahBand from "./SurahBand";

interface SurahHeadingProps {
  surah: number;
}

// The basmala is al-Fatiha's first ayah, and at-Tawba has none.
const UNHEADED = [1, 9];

const SurahHeading = ({ surah }: SurahHeadingProps) => (
  <View style={styles.heading}>
    <SurahBand surah={surah} fontSize={21} />
    {!UNHEADED.includes(surah) && <Scripture>{basmala(surah)}</Scripture>}
  </View>
);

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.s } });

export default SurahHeading;

/*
Opens a surah with its name and the basmala, in the views that scroll.
*/
