import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { LIMITS } from "../../Blocking/kinds/kind";
import { measureOf, type QuranRule } from "../../Blocking/kinds/quran";
import { isPausedOn } from "../../Blocking/pause";
import type { Day } from "../../Timekeeping/days";
import { endOfRamadan, monthAround } from "../../Timekeeping/months";
import { unreadFrom } from "../../Worship/khatma";
import { daysToRead, pagesADay } from "../../Worship/khatmaPace";
import { pagesAskedBy, shareOf, type Sitting } from "../../Worship/khatmaSittings";
import { ramadanYearOn } from "../../Worship/ramadan";
import type { RootState } from "../state";
import { selectKhatmaPage, selectLoggedOn, selectLoggings, selectPagesLeft } from "./khatma";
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

/** What the finish date asks of a day, from the pages left when the day began or the date was chosen. Null without one ahead. */
const selectPagesDue = (state: RootState, day: Day, plan = selectPlanRule(state)): number | null => {
  const { finishBy, finishChosenAt } = state.khatma;
  if (!finishBy || finishBy < day) return null;
  if (!selectReadingDays(state, day, day, plan) || isPausedOn(state.rules.pause, "quran", day)) return 0;
  const since = selectLoggings(state).filter((each) => each.isFirst && each.day >= day && each.at > finishChosenAt);
  const left = selectPagesLeft(state) + new Set(since.map(({ page }) => page)).size;
  return pagesADay(left, selectReadingDays(state, day, finishBy, plan));
};

/** The pages a day that finishing by this date asks for. For the date already chosen it holds still as today's are read. */
export const selectPaceFor = (state: RootState, finishBy: Day, plan = selectPlanRule(state)): number =>
  (finishBy === state.khatma.finishBy && selectPagesDue(state, state.clock.today, plan)) ||
  pagesADay(selectPagesLeft(state), selectReadingDays(state, state.clock.today, finishBy, plan));

/** A plan with no date ahead asks for its rule's own pages. */
export const selectSittingsOf = (state: RootState, rule: QuranRule, day: Day): (Sitting & { id: string })[] => {
  const dayTotal = (rule.isPlan ? selectPagesDue(state, day, rule) : null) ?? undefined;
  return knownWindowsOn(rule, day, selectRuleContext(state), state.rules.pause).map(({ id, startsAt }, index, all) => {
    const pages = dayTotal === undefined ? (rule.pageTarget ?? 1) : shareOf(dayTotal, index, all.length);
    return { id, startsAt, dayTotal, pages: Math.min(pages, LIMITS.pageTarget) };
  });
};

/** The working rules that count pages. */
export const selectPageRules = createSelector([selectWorkingRules], (rules) =>
  rules.filter((rule): rule is QuranRule => rule.type === "quran" && ["pages", "plan"].includes(measureOf(rule))),
);

const selectTargetOn = (state: RootState, day: Day) => {
  const sittings = selectPageRules(state).flatMap((rule) => selectSittingsOf(state, rule, day));
  return Math.max(selectPagesDue(state, day) ?? 0, pagesAskedBy(sittings));
};

/** The pages read on a day, and those that the finish date or the rules still ask for. `isSet` is false if they ask for none. */
export const selectPortionOn = createSelector(
  [selectTargetOn, selectLoggedOn, ({ khatma }: RootState) => khatma.pages, selectKhatmaPage],
  (target, logged, pages, page) => ({
    isSet: target > 0,
    read: [...logged.keys()],
    left: unreadFrom(pages, page, target - logged.size),
  }),
);

export const selectPortion = (state: RootState) => selectPortionOn(state, state.clock.today);

/*
Today's portion, and the pages that each sitting asks for.
*/
