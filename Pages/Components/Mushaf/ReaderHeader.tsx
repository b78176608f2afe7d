import { StyleSheet, View } from "react-native";
import ReadingProgress from "./ReadingProgress";

import type { Block } from "../../../Blocking/blocks";
import { surahName } from "../../../Content/Quran/divisions";
import { SPACE, TARGET } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import NightSwitch from "../Shell/NightSwitch";
import IconButton from "../Ui/IconButton";
import Label from "../Ui/Label";

interface ReaderHeaderProps {
  surah: number;
  /** The surah is being read for a rule of its own. */
  isOwnSurah: boolean;
  block?: Block;
  onBack: () => void;
  onChooseView: () => void;
  onGoTo: () => void;
}

const ReaderHeader = ({ surah, isOwnSurah, block, onBack, onChooseView, onGoTo }: ReaderHeaderProps) => {
  const { t, language } = useWording();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t("common.back")} onPress={() => onBack()} />
      <View style={styles.words}>
        <Label role="heading" kind="heading" maxFontSizeMultiplier={1} style={styles.title}>
          {t("quran.surah", { name: surahName(surah, language) })}
        </Label>
        {block && <ReadingProgress block={block} shownSurah={isOwnSurah ? surah : null} />}
      </View>
      <NightSwitch />
      <IconButton icon="format-size" label={t("quran.view")} onPress={onChooseView} />
      <IconButton icon="magnify" label={t("quran.index")} onPress={onGoTo} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: TARGET + SPACE.xs, paddingHorizontal: SPACE.xs },
  words: { flex: 1 },
  title: { fontSize: 18, lineHeight: 32, marginBottom: -SPACE.xs },
});

export default ReaderHeader;

/*
One low line over the page: Back, the surah with a block's progress, and the ways to change what shows.
*/
