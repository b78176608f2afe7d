import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import type { OfType } from "../../Blocking/kinds/kinds";
import type { BlockWindow } from "../../Blocking/windows";
import { pageOf, pagesOfSurah, span } from "../../Content/Quran/divisions";
import type { Reference } from "../../Content/Quran/pages";
import { READING_SIZE } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import type { ReaderView } from "../slices/reading";
import type { RootState } from "../state";
import { selectKhatmaPage, selectLoggedOn, selectTurnedPages } from "./khatma";
import {
  selectReadingDay,
  selectSurahDayAt,
  selectSurahPagesLeft,
  selectUnreadOfSurah,
  selectWaitingSurahs,
} from "./quran";
import { selectPortion } from "./quranPortion";
import { selectRules } from "./rules";

/** Whose position the reader moves: the khatma's, that of a rule's surah, or that of any other reading. */
export type Track = "khatma" | "other" | number;

/** Where the reader opens. Without `at`, that is the khatma's position. */
export interface Opening {
  at?: Reference;
  track?: Track;
  /** The ayah itself was asked for, so it is picked out on the page. */
  isSought?: boolean;
  /** It was found by its English, so its meaning opens with it. */
  needsMeaning?: boolean;
}

/** The surahs that a rule which is on asks for, in the mushaf's order. */
export const selectRuleSurahs = createSelector(
  [selectRules],
  (rules) =>
    [...new Set(rules.flatMap((rule) => (rule.type === "quran" && rule.enabled && rule.surah) || []))].sort(
      (a, b) => a - b,
    ),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Any page of a surah is read for its rule while its block waits, or while it is the `current` reading. */
export const selectTrackOf = (state: RootState, { at, track }: Opening, current?: Track): Track => {
  if (!at || (track && track !== "other")) return track ?? "khatma";
  const holdsPage = (each?: Track) => typeof each === "number" && pagesOfSurah(each).includes(pageOf(at));
  const known = [current, ...selectWaitingSurahs(state)].find(holdsPage) ?? track;
  if (known) return known;
  if (pageOf(at) === selectKhatmaPage(state)) return "khatma";
  return at.ayah === 1 && selectRuleSurahs(state).includes(at.surah) ? at.surah : "other";
};

/** A surah goes on from where it was left, unless it was finished that day or that was before `since`. */
export const selectSurahPosition = (state: RootState, surah: number, since: Day = ""): Reference => {
  const position = state.reading.surahPositions[surah];
  const day = position && selectSurahDayAt(state, surah, position.at);
  return day && day >= since && selectSurahPagesLeft(state, surah, day).length ? position : { surah, ayah: 1 };
};

/** A block opens at its surah or at the khatma, unless the user has already turned elsewhere during it. */
export const selectOpeningFor = (
  state: RootState,
  { surah, date, startsAt }: OfType<BlockWindow, "quran">,
): Opening => {
  if (surah) return { at: selectSurahPosition(state, surah, date), track: surah };
  const { lastRead } = state.reading;
  return lastRead && lastRead.at >= startsAt && lastRead.at > state.khatma.position.at
    ? { at: lastRead, track: "other" }
    : {};
};

/** The unmarked pages turned past since `since`, and the open one unless it lies beyond what was asked for. */
export const selectPagesToMark = (state: RootState, track: Track, page: number, since = page): number[] => {
  if (track === "khatma") {
    const [turned, { left }] = [selectTurnedPages(state).filter((each) => each < page), selectPortion(state)];
    return left.length && left.every((each) => turned.includes(each)) ? turned : [...turned, page];
  }
  const shown = span(Math.min(since, page), page);
  const [own, unread]: [number[], number[]] =
    track === "other" ? [[], []] : [pagesOfSurah(track), selectUnreadOfSurah(state, track)];
  const ofSurah = shown.filter((each) => unread.includes(each));
  const logged = selectLoggedOn(state, selectReadingDay(state, shown));
  return ofSurah.length ? ofSurah : shown.filter((each) => each === page || !(own.includes(each) || logged.has(each)));
};

/** The printed page has one size, so someone who made the text larger starts with flowing text. */
export const selectReaderView = ({ reading, settings }: RootState): ReaderView =>
  reading.view ?? (settings.readingSize > READING_SIZE.initial ? "flowing" : "printed");

/*
Where the reader opens, and which of the user's positions it then moves.
*/
