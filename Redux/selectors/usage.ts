import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { blocksOf } from "../../Blocking/blocks";
import type { Occurrence } from "../../Blocking/occurrence";
import { isOnRecord } from "../../Blocking/usage";
import { addDays, daysFrom, monthsOf, type Day } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import { endOfPrayer } from "../../Worship/prayers";
import { monthIn } from "../slices/history";
import type { RootState } from "../state";
import { selectNow, selectToday } from "./clock";
import { selectRulesById } from "./rules";
import { selectTimetable } from "./timetable";

export const CHART_DAYS = 7;
export const GRID_DAYS = 30;

const lastDays = (count: number) =>
  createSelector([selectToday], (today) => daysFrom(addDays(today, 1 - count), count));

/** Where the occurrences of these days are kept. The live ones come last, to win over their copies in history. */
const selectSources = ({ history, occurrences }: RootState, days: Day[]) => [
  ...monthsOf(days).map((month) => monthIn(history, "occurrences", month)),
  occurrences.live,
];

const merge = lruMemoize((days: Day[], ...sources: (Occurrence[] | undefined)[]) => {
  const [wanted, found] = [new Set(days), new Map<string, Occurrence>()];
  for (const source of sources) for (const each of source ?? []) if (wanted.has(each.date)) found.set(each.id, each);
  return [...found.values()];
});

export const selectChartDays = lastDays(CHART_DAYS);

/** With the day before, whose last blocks can run past midnight. */
export const selectChartSourceDays = lastDays(CHART_DAYS + 1);

export const selectChartOccurrences = (state: RootState) =>
  merge(selectChartSourceDays(state), ...selectSources(state, selectChartSourceDays(state)));

/** The blocks of one of the chart's days, earliest first. */
export const selectBlocksOn = createSelector(
  [selectChartOccurrences, selectRulesById, (_: RootState, day: Day) => day],
  (occurrences, rules, day) =>
    blocksOf(
      occurrences.filter((each) => each.date === day && isOnRecord(each)),
      rules,
    ).sort((a, b) => a.dueAt - b.dueAt),
);

export const selectGridDays = lastDays(GRID_DAYS);

/** How often each prayer was marked in its last seven times, and in the seven before. One still owed is not counted yet. */
export const selectPrayerWeeks = createSelector(
  [({ prayers }: RootState) => prayers.days, selectTimetable, selectToday, selectNow],
  (days, timetable, today, now) =>
    PRAYERS.map((prayer) => {
      const isPrayed = (day: Day) => !!days[day]?.some((mark) => mark.prayer === prayer && !mark.isPutOff);
      const isSettled = (day: Day) =>
        isPrayed(day) || (timetable ? endOfPrayer(timetable, day, prayer) <= now : day < today);
      const last = daysFrom(addDays(today, -2), 3).findLast(isSettled) ?? today;
      const week = (weeksAgo: number) =>
        daysFrom(addDays(last, 1 - CHART_DAYS * (weeksAgo + 1)), CHART_DAYS).filter(isPrayed).length;
      return { prayer, count: week(0), before: week(1) };
    }),
);

/*
The recent occurrences, from history and the live slice together, as Usage shows them.
*/
