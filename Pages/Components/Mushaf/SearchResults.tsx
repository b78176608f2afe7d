import { memo, useEffect, useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { pageOf, surahName } from "../../../Content/Quran/divisions";
import { lookUp, type Destination } from "../../../Content/Quran/lookUp";
import { drawn } from "../../../Content/Quran/script";
import { loadWordSearch, type Match } from "../../../Content/Quran/search";
import { SPACE } from "../../../Theme";
import { usePalette, useWording } from "../hooks/appContext";
import { useLoaded } from "../hooks/useLoaded";
import Button from "../Ui/Button";
import Hint from "../Ui/Hint";
import Label from "../Ui/Label";
import Line from "../Ui/Line";
import Notice from "../Ui/Notice";
import Row from "../Ui/Row";
import { sheetList } from "../Ui/Sheet";
import Tap from "../Ui/Tap";
import Scripture from "./Scripture";
import { useAyahName } from "./useAyahName";
import { useEdition } from "./useEdition";
import type { Open } from "./useLeafing";

interface SearchResultsProps {
  typed: string;
  onOpen: Open;
}

/** A keystroke finds and draws one screen of matches. The rest come when the user scrolls. */
const FIRST = 9;
const MOST = 100;
const ICONS = { page: "file-outline", juz: "book-outline", ayah: "format-quote-close" } as const;

const DestinationRow = memo(function DestinationRow({
  kind,
  number,
  surah,
  ayah,
  onOpen,
}: Destination & { onOpen: Open }) {
  const { t, language } = useWording();
  const at = { surah, ayah };
  const titles = {
    surah: t("quran.surah", { name: surahName(surah, language) }),
    page: t("quran.page", { page: pageOf(at) }),
    juz: t("quran.juz", { juz: number }),
    ayah: useAyahName()(at),
  };
  return (
    <Row
      star={kind === "surah" ? surah : ICONS[kind]}
      title={titles[kind]}
      detail={kind === "page" || kind === "juz" ? titles.ayah : titles.page}
      onPress={() => onOpen({ at, isSought: kind === "ayah" || kind === "juz" })}
    />
  );
});

const MatchRow = memo(function MatchRow({ surah, ayah, language, excerpt, onOpen }: Match & { onOpen: Open }) {
  const { t } = useWording();
  const { line, text } = usePalette();
  const at = { surah, ayah };
  return (
    <Tap
      onPress={() => onOpen({ at, isSought: true, needsMeaning: language === "en" })}
      style={[styles.match, { borderBottomColor: line }]}
    >
      <Line spread>
        <Label kind="strong">{useAyahName()(at)}</Label>
        <Hint>{t("quran.page", { page: pageOf(at) })}</Hint>
      </Line>
      {language === "ar" ? (
        <Scripture style={[styles.ar, { color: text }]}>{drawn(excerpt)}</Scripture>
      ) : (
        <Hint style={styles.en}>{excerpt}</Hint>
      )}
    </Tap>
  );
});

const SearchResults = ({ typed, onOpen }: SearchResultsProps) => {
  const { t, language } = useWording();
  const edition = useEdition();
  const { value: search, hasFailed, retry } = useLoaded(loadWordSearch);
  const { destinations, missing, isByNumber } = useMemo(() => lookUp(typed), [typed]);
  const list = useRef<FlatList>(null);
  const [scrolledFor, setScrolledFor] = useState<string>();
  const limit = scrolledFor === typed ? MOST : FIRST;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);
  const matches = useMemo(
    () => (isByNumber ? [] : search?.(typed, limit, edition)),
    [edition, isByNumber, limit, search, typed],
  );

  const nothing = missing
    ? t(`quran.${missing.kind}Missing`, { last: missing.count, name: surahName(missing.surah ?? 0, language) })
    : t(matches ? "quran.noMatch" : hasFailed ? "quran.searchFailed" : "common.loading");

  return (
    <FlatList
      data={[...destinations, ...(matches ?? [])]}
      ref={list}
      onEndReached={() => setScrolledFor(typed)}
      onEndReachedThreshold={0.05}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={sheetList}
      renderItem={({ item }) =>
        "kind" in item ? <DestinationRow {...item} onOpen={onOpen} /> : <MatchRow {...item} onOpen={onOpen} />
      }
      ListEmptyComponent={
        <Notice icon="magnify" text={nothing}>
          {!matches && hasFailed && <Button compact label={t("common.retry")} onPress={retry} />}
        </Notice>
      }
      ListFooterComponent={
        matches?.length === MOST ? (
          <Hint centered style={styles.more}>
            {t("quran.firstMatches", { limit: MOST })}
          </Hint>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  match: { paddingVertical: SPACE.m, borderBottomWidth: 1 },
  more: { paddingTop: SPACE.m },
  ar: { fontSize: 19, lineHeight: 47, textAlign: "auto" },
  en: { textAlign: "auto", writingDirection: "ltr" },
});

export default SearchResults;

/*
The surahs, pages and ayat that match what was typed, or why there are none.
*/
