import { createSelector } from "@reduxjs/toolkit";

import type { Rule } from "../../Blocking/kinds/kinds";
import type { BlockWindow } from "../../Blocking/windows";
import { ADHKAR, PERIODS, type AdhkarItem, type AdhkarSet, type Period } from "../../Content/Adhkar/adhkar";
import { addDays, type Day } from "../../Timekeeping/days";
import { countsBeginAt, isRead, type AdhkarCounts } from "../../Worship/adhkar";
import type { RootState } from "../state";
import { selectRules } from "./rules";
import { selectLocalTimes } from "./timetable";

const NO_COUNTS: AdhkarCounts = {};

const selectBeginnings = createSelector(
  [({ clock }: RootState) => clock.today, selectLocalTimes, ({ occurrences }: RootState) => occurrences.live],
  (today, localTimes, live) => {
    const beginning = (period: Period) => {
      const own = live.filter(({ type, date }) => type === `${period}Adhkar` && date === today);
      return countsBeginAt(
        period,
        today,
        localTimes,
        own.map(({ startsAt }) => startsAt),
      );
    };
    return { morning: beginning("morning"), evening: beginning("evening") };
  },
);

/** When today's counts will begin, or null once they have. Moving a rule or the place does not take that back. */
export const selectAdhkarRenewal = (state: RootState, period: Period): number | null => {
  const at = selectBeginnings(state)[period];
  return at <= state.clock.now || state.adhkar[period].day === state.clock.today ? null : at;
};

/** The day whose morning or evening a reading now belongs to. */
export const selectAdhkarDay = (state: RootState, period: Period): Day =>
  selectAdhkarRenewal(state, period) === null ? state.clock.today : addDays(state.clock.today, -1);

export const selectAdhkarCounts = (state: RootState, period: Period): AdhkarCounts =>
  state.adhkar[period].day === selectAdhkarDay(state, period) ? state.adhkar[period].counts : NO_COUNTS;

export const selectItemCount = (state: RootState, { period, id }: AdhkarItem): number =>
  selectAdhkarCounts(state, period)[id] ?? 0;

export const selectItemsRead = (state: RootState, period: Period, set: AdhkarSet): number => {
  const counts = selectAdhkarCounts(state, period);
  return ADHKAR[period][set].filter((item) => isRead(item, counts)).length;
};

const selectIsSetRead = (state: RootState, period: Period, set: AdhkarSet) => {
  const counts = selectAdhkarCounts(state, period);
  return ADHKAR[period][set].every((item) => isRead(item, counts));
};

const selectHasFullRule = (state: RootState, period: Period) =>
  selectRules(state).some(
    (rule) => rule.enabled && rule.type === `${period}Adhkar` && "adhkarSet" in rule && rule.adhkarSet === "full",
  );

/** The set that the adhkar screen opens with. */
export const selectUsualSet = (state: RootState, period: Period): AdhkarSet =>
  selectHasFullRule(state, period) ? "full" : state.adhkar[period].preferredSet;

/** The short set is enough, unless a rule asks for the full one. */
export const selectIsReadToday = (state: RootState, period: Period): boolean =>
  state.adhkar[period].day === state.clock.today &&
  selectIsSetRead(state, period, selectHasFullRule(state, period) ? "full" : "short");

/** A block that outlasts its own morning or evening is ended by the next one's reading. */
export const selectIsReadFor = (state: RootState, { type, date }: BlockWindow, rule: Rule): boolean =>
  "adhkarSet" in rule &&
  PERIODS.some(
    (period) =>
      type === `${period}Adhkar` && date <= state.adhkar[period].day && selectIsSetRead(state, period, rule.adhkarSet),
  );

/*
What has been read of this morning's and this evening's adhkar, and the blocks that it ends.
*/
