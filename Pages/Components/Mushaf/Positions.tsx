import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

import { pageOf, surahName } from "../../../Content/Quran/divisions";
import type { Reference } from "../../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectUnreadOfSurah } from "../../../Redux/selectors/quran";
import { selectRuleSurahs, selectSurahPosition } from "../../../Redux/selectors/quranPositions";
import { toggleBookmark } from "../../../Redux/thunks/quran";
import { useWording } from "../hooks/appContext";
import { toastOnceStored } from "../Notices/toastOnceStored";
import IconButton from "../Ui/IconButton";
import Row from "../Ui/Row";
import { sheetList } from "../Ui/Sheet";
import { useAyahName } from "./useAyahName";
import type { Open } from "./useLeafing";

interface PositionsProps {
  /** Above the list, and scrolling with it. */
  lead: ReactElement;
  onOpen: Open;
}

const SurahRow = ({ surah, onOpen }: { surah: number; onOpen: Open }) => {
  const { t, language } = useWording();
  const isRead = useAppSelector((state) => !selectUnreadOfSurah(state, surah).length);
  const ayah = useAppSelector((state) => selectSurahPosition(state, surah).ayah);
  const at = { surah, ayah };
  return (
    <Row
      star={surah}
      filled={isRead}
      title={t("quran.surah", { name: surahName(surah, language) })}
      detail={isRead ? t("quran.readToday") : t("quran.page", { page: pageOf(at) })}
      onPress={() => onOpen({ at, track: surah })}
    />
  );
};

const BookmarkRow = ({ at, onOpen }: { at: Reference; onOpen: Open }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const name = useAyahName()(at);
  const remove = () => {
    dispatch(toggleBookmark(at));
    const action = { label: t("common.undo"), onPress: () => dispatch(toggleBookmark(at)) };
    void dispatch(toastOnceStored({ title: t("quran.unbookmarked"), text: name, action }));
  };
  return (
    <Row
      star="bookmark"
      title={name}
      detail={t("quran.page", { page: pageOf(at) })}
      onPress={() => onOpen({ at, isSought: true })}
      control={<IconButton icon="close" label={`${t("quran.unbookmark")}: ${name}`} onPress={remove} />}
    />
  );
};

const Positions = ({ lead, onOpen }: PositionsProps) => {
  const { t, joined } = useWording();
  const nameOf = useAyahName();
  const surahs = useAppSelector(selectRuleSurahs);
  const lastRead = useAppSelector(({ reading }) => reading.lastRead);
  const bookmarks = useAppSelector(({ reading }) => reading.bookmarks);

  const header = (
    <View>
      {lead}
      {surahs.map((surah) => (
        <SurahRow key={surah} surah={surah} onOpen={onOpen} />
      ))}
      {lastRead && (
        <Row
          star="history"
          title={nameOf(lastRead)}
          detail={joined(t("quran.page", { page: pageOf(lastRead) }), t("quran.lastRead"))}
          onPress={() => onOpen({ at: lastRead, track: "other" })}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={bookmarks}
      keyExtractor={({ surah, ayah }) => `${surah}:${ayah}`}
      initialNumToRender={5}
      contentContainerStyle={sheetList}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Row star="bookmark-outline" title={t("quran.noBookmarks")} detail={t("quran.bookmarkHint")} />
      }
      renderItem={({ item }) => <BookmarkRow at={item} onOpen={onOpen} />}
    />
  );
};

export default Positions;

/*
The user's places apart from the khatma: each rule's surah, the last other reading, and the bookmarks.
*/
