import { memo, useMemo } from "react";
import { FlatList } from "react-native";

import { ayahCount, firstPageOfSurah, pagesOfSurah, surahName, SURAHS } from "../../../Content/Quran/divisions";
import { useAppSelector } from "../../../Redux/hooks";
import { selectReadAmong } from "../../../Redux/selectors/khatma";
import { useWording } from "../hooks/appContext";
import Row from "../Ui/Row";
import { sheetList } from "../Ui/Sheet";
import TightLabel from "../Ui/TightLabel";
import type { Open } from "./useLeafing";

interface SurahListProps {
  onOpen: Open;
}

const SurahRow = memo(function SurahRow({ surah, onOpen }: SurahListProps & { surah: number }) {
  const { t, joined, language } = useWording();
  const pages = useMemo(() => pagesOfSurah(surah), [surah]);
  const isRead = useAppSelector((state) => selectReadAmong(state, pages) === pages.length);
  const page = firstPageOfSurah(surah);
  return (
    <Row
      star={surah}
      filled={isRead}
      title={surahName(surah, language)}
      detail={joined(
        t("quran.page", { page }),
        isRead ? t("quran.complete") : t("quran.ayat", { count: ayahCount(surah) }),
      )}
      onPress={() => onOpen({ at: { surah, ayah: 1 } })}
      end={
        language !== "ar" && (
          <TightLabel aria-hidden kind="heading">
            {surahName(surah, "ar")}
          </TightLabel>
        )
      }
    />
  );
});

const SurahList = ({ onOpen }: SurahListProps) => (
  <FlatList
    data={SURAHS}
    keyExtractor={String}
    windowSize={7}
    contentContainerStyle={sheetList}
    renderItem={({ item }) => <SurahRow surah={item} onOpen={onOpen} />}
  />
);

export default SurahList;

/*
The 114 surahs. A star is filled once the khatma holds all of its surah's pages.
*/
