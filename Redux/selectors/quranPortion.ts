import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { LIMITS } from "../../Blocking/kinds/kind";
import { measureOf, type QuranRule } from "../../Blocking/kinds/quran";
import { isPausedOn } from "../../Blocking/pause";
import { addDays, daysFrom, type Day } from "../../Timekeeping/days";
import { endOfRamadan, monthAround } from "../../Timekeeping/months";
import { unreadFrom } from "../../Worship/khatma";
import { daysToRead, pagesADay } from "../../Worship/khatmaPace";
import { pagesAskedBy, shareOf, type Sitting } from "../../Worship/khatmaSittings";
import { ramadanYearOn } from "../../Worship/ramadan";
import type { RootState } from "../state";
import { selectKhatmaPage, selectLoggedOn, selectLoggings, selectPagesLeft, selectTurnedPages } from "./khatma";
import { knownWindowsOn } from "./memoize";
import { selectRuleContext, selectRules, selectWorkingRules } from "./rules";

/** The one rule that follows the finish date. */
export const selectPlanRule = createSelector([selectRules], (rules) =>
  rules.find((rule): rule is QuranRule => rule.type === "quran" && rule.isPlan),
);

const knownStartOfRamadan = weakMapMemoize(
  (day: Day, offset: number) => monthAround(endOfRamadan(day, offset), true, offset).first.date,
);

/** How many of these days the plan's rule reads on. One that is for Ramadan waits for it. */
const selectReadingDays = ({ settings: { hijriOffset } }: RootState, first: Day, last: Day, plan?: QuranRule) => {
  if (!plan?.enabled) return daysToRead(first, last);
  const waits = plan.ramadanOf !== null && ramadanYearOn(first, hijriOffset) === null;
  return daysToRead(waits ? knownStartOfRamadan(first, hijriOffset) : first, last, plan.days);
};

/** The pages that were left when a day began, or at a later moment of it. */
const selectLeftOn = (state: RootState, day: Day, at = -Infinity) => {
  const since = selectLoggings(state).filter((each) => each.isFirst && each.day >= day && each.at > at);
  return selectPagesLeft(state) + new Set(since.map(({ page }) => page)).size;
};

/** What the finish date asks of a whole day, with the pages already read in it. Null without a date ahead. */
const selectPagesDue = (state: RootState, day: Day, plan = selectPlanRule(state)): number | null => {
  const { finishBy } = state.khatma;
  if (!finishBy || finishBy < day) return null;
  if (!selectReadingDays(state, day, day, plan) || isPausedOn(state.rules.pause, "quran", day)) return 0;
  return pagesADay(selectLeftOn(state, day), selectReadingDays(state, day, finishBy, plan));
};

/**
 * The pages a day that finishing by this date asks for: today's, or tomorrow's if more than today's had been read when it
 * was chosen. So for the date already chosen it holds still as today's are read.
 */
export const selectPaceFor = (state: RootState, finishBy: Day, plan = selectPlanRule(state)): number => {
  const { today } = state.clock;
  const chosenAt = finishBy === state.khatma.finishBy ? state.khatma.finishChosenAt : Infinity;
  return Math.min(
    pagesADay(selectLeftOn(state, today), selectReadingDays(state, today, finishBy, plan)),
    pagesADay(selectLeftOn(state, today, chosenAt), selectReadingDays(state, addDays(today, 1), finishBy, plan)),
  );
};

/** A plan with no date ahead asks for its rule's own pages. */
export const selectSittingsOf = (state: RootState, rule: QuranRule, day: Day): (Sitting & { id: string })[] => {
  const dayTotal = (rule.isPlan ? selectPagesDue(state, day, rule) : null) ?? undefined;
  return knownWindowsOn(rule, day, selectRuleContext(state), state.rules.pause).map(
    ({ id, startsAt, expiresAt }, index, all) => {
      const pages = dayTotal === undefined ? (rule.pageTarget ?? 1) : shareOf(dayTotal, index, all.length);
      return { id, startsAt, expiresAt, dayTotal, pages: Math.min(pages, LIMITS.pageTarget) };
    },
  );
};

/** The working rules that count pages. */
export const selectPageRules = createSelector([selectWorkingRules], (rules) =>
  rules.filter((rule): rule is QuranRule => rule.type === "quran" && ["pages", "plan"].includes(measureOf(rule))),
);

/** The rule that a finish date would take for its plan: the plan's own, or else one for so many pages every day. */
export const selectRuleForPlan = (state: RootState): QuranRule | undefined =>
  selectPlanRule(state) ?? selectPageRules(state).find(({ days, ramadanOf }) => days.length === 7 && !ramadanOf);

const selectTargetOn = (state: RootState, day: Day) => {
  const sittings = selectPageRules(state).flatMap((rule) => selectSittingsOf(state, rule, day));
  return Math.max(selectPagesDue(state, day) ?? 0, pagesAskedBy(sittings));
};

/** The pages read on a day, and those that the finish date or the rules still ask for. `isSet` is false if they ask for none. */
export const selectPortionOn = createSelector(
  [selectTargetOn, selectLoggedOn, ({ khatma }: RootState) => khatma.pages, selectKhatmaPage, selectTurnedPages],
  (target, logged, pages, page, [first = page]) => ({
    isSet: target > 0,
    read: [...logged.keys()],
    left: unreadFrom(pages, first, target - logged.size),
  }),
);

export const selectPortion = (state: RootState) => selectPortionOn(state, state.clock.today);

const DAYS_AHEAD = 31;

/** If today has no portion, the next day that has one. */
export const selectNextPortionDay = (state: RootState): Day | undefined => {
  const day = daysFrom(state.clock.today, DAYS_AHEAD).find((each) => selectTargetOn(state, each) > 0);
  return day === state.clock.today ? undefined : day;
};

/*
Today's portion, and the pages that each sitting asks for.
*/
