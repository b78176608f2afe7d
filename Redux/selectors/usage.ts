import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { blocksOf, type Block } from "../../Blocking/blocks";
import type { Occurrence } from "../../Blocking/occurrence";
import { isOnRecord } from "../../Blocking/usage";
import { addDays, daysFrom, monthsOf, type Day } from "../../Timekeeping/days";
import { monthIn } from "../slices/history";
import type { RootState } from "../state";
import { selectRulesById } from "./rules";

export const CHART_DAYS = 7;
export const GRID_DAYS = 30;

const selectNow = ({ clock }: RootState) => clock.now;

const lastDays = (count: number) =>
  createSelector([({ clock }: RootState) => clock.today], (today) => daysFrom(addDays(today, 1 - count), count));

/** Where the occurrences of these days are kept. The live ones come last, to win over their copies in history. */
const selectSources = ({ history, occurrences }: RootState, days: Day[]) => [
  ...monthsOf(days).map((month) => monthIn(history, "occurrences", month)),
  occurrences.live,
];

const merge = (days: Day[], ...sources: (Occurrence[] | undefined)[]) => {
  const [wanted, found] = [new Set(days), new Map<string, Occurrence>()];
  for (const source of sources) for (const each of source ?? []) if (wanted.has(each.date)) found.set(each.id, each);
  return [...found.values()];
};

export const selectOccurrencesOn = (state: RootState, day: Day) => merge([day], ...selectSources(state, [day]));

const occurrencesOver = (selectDays: (state: RootState) => Day[]) => {
  const mergeOnce = lruMemoize(merge);
  return (state: RootState) => mergeOnce(selectDays(state), ...selectSources(state, selectDays(state)));
};

export const selectChartDays = lastDays(CHART_DAYS);

/** With the day before, whose last blocks can run past midnight. */
export const selectChartSourceDays = lastDays(CHART_DAYS + 1);

export const selectChartOccurrences = occurrencesOver(selectChartSourceDays);

/** The blocks of one of the chart's days, earliest first. */
export const selectBlocksOn = createSelector(
  [selectChartOccurrences, selectRulesById, selectNow, (_: RootState, day: Day) => day],
  (occurrences, rules, now, day) => {
    const own = occurrences.filter((each) => each.date === day && isOnRecord(each, now));
    return blocksOf(own, rules).sort((a, b) => a.dueAt - b.dueAt);
  },
);

export const selectGridDays = lastDays(GRID_DAYS);

/** The grid's days, the latest first, each with the prayers that have a record. */
export const selectPrayerDays = createSelector(
  [selectGridDays, occurrencesOver(selectGridDays), selectRulesById, selectNow],
  (days, occurrences, rules, now): { date: Day; blocks: Block[] }[] => {
    const prayers = occurrences.filter((each) => each.type === "prayer" && isOnRecord(each, now));
    const blocks = blocksOf(prayers, rules);
    return days.map((date) => ({ date, blocks: blocks.filter((block) => block.date === date) })).reverse();
  },
);

/*
The recent occurrences, from history and the live slice together, as Usage shows them.
*/
