import { memo } from "react";
import { FlatList } from "react-native";

import { AJZA, startOfJuz } from "../../../Content/Quran/divisions";
import { useWording } from "../hooks/appContext";
import Row from "../Ui/Row";
import { sheetList } from "../Ui/Sheet";
import { useAyahName } from "./useAyahName";
import { useJuzProgress } from "./useJuzProgress";
import type { Open } from "./useLeafing";

interface JuzListProps {
  onOpen: Open;
}

const JuzRow = memo(function JuzRow({ juz, onOpen }: JuzListProps & { juz: number }) {
  const { t, joined } = useWording();
  const { isRead, words } = useJuzProgress(juz);
  const { surah, ayah } = startOfJuz(juz);
  return (
    <Row
      star={juz}
      filled={isRead}
      title={t("quran.juz", { juz })}
      detail={joined(useAyahName()({ surah, ayah }), words)}
      onPress={() => onOpen({ at: { surah, ayah }, isSought: ayah > 1 })}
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
