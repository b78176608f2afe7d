import { memo } from "react";
import { FlatList } from "react-native";

import { AJZA, startOfJuz, surahName } from "../../../Content/Quran/divisions";
import { useWording } from "../hooks/appContext";
import Row from "../Ui/Row";
import { sheetList } from "../Ui/Sheet";
import { useJuzProgress } from "./useJuzProgress";
import type { OpenPage } from "./useLeafing";

interface JuzListProps {
  onOpen: OpenPage;
}

const JuzRow = memo(function JuzRow({ juz, onOpen }: JuzListProps & { juz: number }) {
  const { t, joined, language } = useWording();
  const { isRead, words } = useJuzProgress(juz);
  const { page, surah, ayah } = startOfJuz(juz);
  return (
    <Row
      star={juz}
      filled={isRead}
      title={t("quran.juz", { juz })}
      detail={joined(t("quran.reference", { name: surahName(surah, language), ayah }), words)}
      onPress={() => onOpen(page, ayah === 1 ? surah : undefined)}
    />
  );
});

const JuzList = ({ onOpen }: JuzListProps) => (
  <FlatList
    data={AJZA}
    keyExtractor={String}
    contentContainerStyle={sheetList}
    renderItem={({ item }) => <JuzRow juz={item} onOpen={onOpen} />}
  />
);

export default JuzList;

/*
The 30 ajza, each with the ayah that begins it.
*/
