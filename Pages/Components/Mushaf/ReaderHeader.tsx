import { StyleSheet, View } from "react-native";

import { surahName } from "../../../Content/Quran/divisions";
import { SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import NightSwitch from "../Shell/NightSwitch";
import IconButton from "../Ui/IconButton";
import TightLabel from "../Ui/TightLabel";

interface ReaderHeaderProps {
  surah: number;
  onBack: () => void;
  onChooseView: () => void;
  onGoTo: () => void;
}

const ReaderHeader = ({ surah, onBack, onChooseView, onGoTo }: ReaderHeaderProps) => {
  const { t, language } = useWording();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t("common.back")} onPress={() => onBack()} />
      <TightLabel role="heading" kind="heading" style={styles.title}>
        {t("quran.surah", { name: surahName(surah, language) })}
      </TightLabel>
      <NightSwitch />
      <IconButton icon="format-size" label={t("quran.view")} onPress={onChooseView} />
      <IconButton icon="magnify" label={t("quran.index")} onPress={onGoTo} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACE.s },
  title: { flex: 1 },
});

export default ReaderHeader;

/*
One low line over the page: Back, the surah, and the ways to change what shows.
*/
