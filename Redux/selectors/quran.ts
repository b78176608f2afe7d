import { createSelector } from "@reduxjs/toolkit";

import { FIRMNESS } from "../../Blocking/firmness";
import { measureOf, type QuranRule } from "../../Blocking/kinds/quran";
import { windowIdOf } from "../../Blocking/occurrence";
import type { BlockWindow } from "../../Blocking/windows";
import { pagesOfSurah } from "../../Content/Quran/divisions";
import { MINUTE, type Day } from "../../Timekeeping/days";
import { startOfDay } from "../../Timekeeping/zone";
import { progressOf } from "../../Worship/khatmaSittings";
import type { RootState } from "../state";
import { selectLastFinish, selectLoggedOn } from "./khatma";
import { selectPageRules, selectSittingsOf } from "./quranPortion";
import { selectRulesById } from "./rules";

/** A page logged for the khatma that day counts for the surah too. */
export const selectSurahPagesLeft = (state: RootState, surah: number, day: Day): number[] => {
  const [own, logged] = [state.reading.surahPages[surah], selectLoggedOn(state, day)];
  return pagesOfSurah(surah).filter((page) => own?.[page] !== day && !logged.has(page));
};

const selectPageProgress = (state: RootState, window: BlockWindow, rule: QuranRule) => {
  const { date, startsAt, expiresAt } = window;
  const own = selectSittingsOf(state, rule, date);
  const others = selectPageRules(state).flatMap((each) =>
    each.id === rule.id ? [] : selectSittingsOf(state, each, date),
  );
  // A Firm block can outlast its window.
  const sitting = own.find(({ id }) => id === windowIdOf(window.id)) ?? { startsAt, pages: rule.pageTarget ?? 1 };
  const { target, done } = progressOf(sitting, [...own, ...others], [...selectLoggedOn(state, date).values()]);

  const finishedAt = selectLastFinish(state) ?? Infinity;
  const endsKhatma = finishedAt < expiresAt && finishedAt >= startOfDay(state.clock.zone, date);
  return { target, done: endsKhatma ? target : done };
};

/** What a window asks for and how much of it is done, in milliseconds if it is timed and otherwise in pages. */
export const selectProgress = (
  state: RootState,
  window: BlockWindow,
  rule = selectRulesById(state).get(window.ruleId),
) => {
  if (rule?.type !== "quran") return { isTimed: false, target: 1, done: 0 };
  if (measureOf(rule) === "time") {
    const done = state.reading.timers[windowIdOf(window.id)] ?? 0;
    return { isTimed: true, target: (rule.durationMinutes ?? 1) * MINUTE, done };
  }
  if (!rule.surah) return { isTimed: false, ...selectPageProgress(state, window, rule) };
  const target = pagesOfSurah(rule.surah).length;
  return { isTimed: false, target, done: target - selectSurahPagesLeft(state, rule.surah, window.date).length };
};

export const selectIsQuranRead = (state: RootState, window: BlockWindow, rule: QuranRule): boolean => {
  const { done, target } = selectProgress(state, window, rule);
  return done >= target;
};

const selectRunning = createSelector(
  [({ occurrences }: RootState) => occurrences.live, selectRulesById],
  (live, rules) =>
    live.flatMap(({ id, ruleId, date, state }) => {
      const rule = rules.get(ruleId);
      return state === "active" && rule?.type === "quran"
        ? { id, date, rule, isTimed: measureOf(rule) === "time" }
        : [];
    }),
);

/** The windows whose timers are waiting. */
export const selectTimedIds = (state: RootState): string[] =>
  selectRunning(state).flatMap(({ id, isTimed }) => (isTimed ? windowIdOf(id) : []));

/** The day that pages read now count for: yesterday, while a block of yesterday's still waits for these. */
export const selectReadingDay = (state: RootState, pages: number[]): Day =>
  selectRunning(state).find(
    ({ isTimed, rule: { surah } }) => !isTimed && (!surah || pagesOfSurah(surah).some((page) => pages.includes(page))),
  )?.date ?? state.clock.today;

/** The furthest page that has been marked in this reading of a rule's surah. */
export const selectLastSurahPage = (state: RootState, surah: number): number | undefined => {
  const pages = pagesOfSurah(surah);
  const day = selectReadingDay(state, pages);
  return pages.findLast((page) => state.reading.surahPages[surah]?.[page] === day);
};

/** A Firm block is waiting for pages. */
export const selectArePagesFirm = (state: RootState): boolean =>
  selectRunning(state).some(({ isTimed, rule }) => !isTimed && rule.firmness === "firm");

/** The wait before pages read outside the app are taken, so that they are no quicker way out than a skip. */
export const selectLoggingWait = (state: RootState): number => (selectArePagesFirm(state) ? FIRMNESS.firm.skipWait : 0);

/*
How far each Quran block has been read.
*/
