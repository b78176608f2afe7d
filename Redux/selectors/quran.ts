import { createSelector } from "@reduxjs/toolkit";

import { FIRMNESS } from "../../Blocking/firmness";
import { measureOf, type QuranRule } from "../../Blocking/kinds/quran";
import { windowIdOf } from "../../Blocking/occurrence";
import type { BlockWindow } from "../../Blocking/windows";
import { pagesOfSurah } from "../../Content/Quran/divisions";
import { addDays, MINUTE, type Day } from "../../Timekeeping/days";
import { dayAt, instantOf, startOfDay } from "../../Timekeeping/zone";
import { pagesAskedBy, progressOf } from "../../Worship/khatmaSittings";
import type { RootState } from "../state";
import { selectLastFinish, selectLoggedOn } from "./khatma";
import { knownWindowsOn } from "./memoize";
import { selectPageRules, selectSittingsOf } from "./quranPortion";
import { selectRuleContext, selectRulesById, selectWorkingRules } from "./rules";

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
  const sitting = own.find(({ id }) => id === windowIdOf(window.id)) ?? {
    startsAt,
    expiresAt,
    pages: rule.pageTarget ?? 1,
  };
  // What was read before the date was chosen goes first to the part of the day that the sittings have no room for.
  const beyond = (own[0]?.dayTotal ?? 0) - pagesAskedBy(own);
  const loggedAt = [...selectLoggedOn(state, date).values()].filter(
    (at, index) => index >= beyond || at > state.khatma.finishChosenAt,
  );
  const { target, done } = progressOf(sitting, [...own, ...others], loggedAt);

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

/** The surahs that running blocks ask for. */
export const selectWaitingSurahs = (state: RootState): number[] =>
  selectRunning(state).flatMap(({ rule }) => rule.surah ?? []);

/** A reading is the night's from Isha or this hour, whichever is earlier. With no place, dawn is by the clock too. */
const NIGHT = { from: "18:00", until: "04:00" };

/** Between midnight and Fajr, the Quran windows that began that night, whether or not they still run. */
const selectLastNight = (state: RootState, at: number) => {
  const context = selectRuleContext(state);
  const { zone, timetable } = context;
  const day = dayAt(zone, at);
  if (at >= (timetable?.(day).fajr ?? instantOf(zone, day, NIGHT.until))) return [];
  const eve = addDays(day, -1);
  const nightfall = Math.min(timetable?.(eve).isha ?? Infinity, instantOf(zone, eve, NIGHT.from));
  return selectWorkingRules(state)
    .filter((rule) => rule.type === "quran")
    .flatMap((rule) => knownWindowsOn(rule, eve, context, state.rules.pause).map((window) => ({ ...window, rule })))
    .filter(({ startsAt }) => startsAt >= nightfall);
};

/**
 * The day that the khatma's pages count for if read now: yesterday, while its block or its night's reading still waits
 * for these. A plan's does not wait, because what it missed is already in the days to come.
 */
export const selectReadingDay = (state: RootState, pages: number[]): Day => {
  const isOwed = ({ rule, ...window }: BlockWindow & { rule: QuranRule }) =>
    !rule.isPlan && rule.createdAt < window.expiresAt && !selectIsQuranRead(state, window, rule);
  const takesPages = ({ rule }: { rule: QuranRule }) =>
    rule.surah ? pagesOfSurah(rule.surah).some((page) => pages.includes(page)) : measureOf(rule) !== "time";
  const waiting = [...selectRunning(state), ...selectLastNight(state, state.clock.now).filter(isOwed)];
  return waiting.find(takesPages)?.date ?? state.clock.today;
};

/** A surah that is read at night belongs to the same day until Fajr. */
export const selectSurahDayAt = (state: RootState, surah: number, at: number): Day =>
  selectLastNight(state, at).find(({ rule }) => rule.surah === surah)?.date ?? dayAt(state.clock.zone, at);

/** The day that a rule's surah counts for if read now. */
export const selectSurahDay = (state: RootState, surah: number): Day =>
  selectRunning(state).find(({ rule }) => rule.surah === surah)?.date ??
  selectSurahDayAt(state, surah, state.clock.now);

/** What is left in this reading of a rule's surah. */
export const selectUnreadOfSurah = (state: RootState, surah: number): number[] =>
  selectSurahPagesLeft(state, surah, selectSurahDay(state, surah));

/** The furthest page that has been marked in this reading of a rule's surah. */
export const selectLastSurahPage = (state: RootState, surah: number): number | undefined => {
  const day = selectSurahDay(state, surah);
  return pagesOfSurah(surah).findLast((page) => state.reading.surahPages[surah]?.[page] === day);
};

/** A Firm block is waiting for pages. */
export const selectArePagesFirm = (state: RootState): boolean =>
  selectRunning(state).some(({ isTimed, rule }) => !isTimed && rule.firmness === "firm");

/** The wait before pages read outside the app are taken, so that they are no quicker way out than a skip. */
export const selectLoggingWait = (state: RootState): number => (selectArePagesFirm(state) ? FIRMNESS.firm.skipWait : 0);

/*
How far each Quran block has been read, and which day a reading counts for.
*/
