import { StyleSheet, View } from "react-native";

import type { DhikrPhrase } from "../../Content/Adhkar/phrases";
import { usePalette } from "../Components/hooks/appContext";
import Scripture from "../Components/Mushaf/Scripture";
import Hint from "../Components/Ui/Hint";

interface MeaningProps {
  phrase: DhikrPhrase;
}

const Meaning = ({ phrase }: MeaningProps) => (
  <View>
    <Scripture style={[styles.arabic, { color: usePalette().text }]}>{phrase.textAr}</Scripture>
    <Hint centered>{phrase.translationEn}</Hint>
  </View>
);

const styles = StyleSheet.create({ arabic: { fontSize: 21, lineHeight: 52 } });

export default Meaning;

/*
For the English app: a built-in phrase in Arabic, and what it means.
*/
