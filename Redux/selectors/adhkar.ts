import { createSelector } from "@reduxjs/toolkit";

import { PERIOD_OF } from "../../Blocking/kinds/adhkar";
import type { Rule } from "../../Blocking/kinds/kinds";
import { isActive } from "../../Blocking/occurrence";
import type { BlockWindow } from "../../Blocking/windows";
import { ADHKAR, ADHKAR_SETS, type AdhkarItem, type AdhkarSet, type Period } from "../../Content/Adhkar/adhkar";
import { addDays, type Day } from "../../Timekeeping/days";
import { countsBeginAt, isRead, isSetRead, wasUnderWay, type AdhkarCounts } from "../../Worship/adhkar";
import type { RootState } from "../state";
import { selectToday } from "./clock";
import { selectRules, selectRulesById } from "./rules";
import { selectLocalTimes } from "./timetable";

const NO_COUNTS: AdhkarCounts = {};

const isOf =
  (period: Period) =>
  ({ type }: { type: string }) =>
    type === `${period}Adhkar`;

const selectBeginning = createSelector(
  [
    selectToday,
    selectLocalTimes,
    ({ occurrences }: RootState) => occurrences.live,
    (_: RootState, period: Period) => period,
  ],
  (today, localTimes, live, period) => {
    const starts = live.filter(isOf(period)).flatMap(({ date, startsAt }) => (date === today ? startsAt : []));
    return countsBeginAt(period, today, localTimes, starts);
  },
);

/** When today's counts will begin, or null once they have. Moving a rule or the place does not take that back. */
export const selectAdhkarRenewal = (state: RootState, period: Period): number | null => {
  const at = selectBeginning(state, period);
  return at <= state.clock.now || state.adhkar[period].days[state.clock.today] ? null : at;
};

/** The day whose morning or evening a reading now belongs to. */
export const selectAdhkarDay = (state: RootState, period: Period): Day =>
  selectAdhkarRenewal(state, period) === null ? state.clock.today : addDays(state.clock.today, -1);

/** The largest that a rule asks for. */
const selectRuleSet = (state: RootState, period: Period) => {
  const sets = selectRules(state)
    .filter(isOf(period))
    .map((rule) => rule.enabled && "adhkarSet" in rule && rule.adhkarSet);
  return ADHKAR_SETS.findLast((set) => sets.includes(set));
};

/** The set that the adhkar screen opens with. */
export const selectUsualSet = (state: RootState, period: Period): AdhkarSet => {
  const { preferredSet } = state.adhkar[period];
  return preferredSet === "full" ? preferredSet : (selectRuleSet(state, period) ?? preferredSet);
};

/** A reading that was under way as today's counts began is today's. */
export const selectAdhkarCounts = (state: RootState, period: Period): AdhkarCounts => {
  const [{ days, preferredSet }, day] = [state.adhkar[period], selectAdhkarDay(state, period)];
  const before = days[addDays(day, -1)];
  if (days[day] || !before) return days[day]?.counts ?? NO_COUNTS;
  const sets = [preferredSet, selectUsualSet(state, period)].map((set) => ADHKAR[period][set]);
  return wasUnderWay(before, sets, selectBeginning(state, period)) ? before.counts : NO_COUNTS;
};

export const selectItemCount = (state: RootState, { period, id }: AdhkarItem): number =>
  selectAdhkarCounts(state, period)[id] ?? 0;

export const selectItemsRead = (state: RootState, period: Period, set: AdhkarSet): number => {
  const counts = selectAdhkarCounts(state, period);
  return ADHKAR[period][set].filter((item) => isRead(item, counts)).length;
};

const selectIsReadOn = (state: RootState, period: Period, set: AdhkarSet, day: Day) =>
  day <= state.clock.today && isSetRead(ADHKAR[period][set], state.adhkar[period].days[day]?.counts ?? NO_COUNTS);

/** What a rule asks for. Without one the short set is enough, or the starter set for those who read that. */
export const selectIsReadToday = (state: RootState, period: Period): boolean => {
  const enough = state.adhkar[period].preferredSet === "starter" ? "starter" : "short";
  return selectIsReadOn(state, period, selectRuleSet(state, period) ?? enough, state.clock.today);
};

/** A block that outlasts its own morning or evening is ended by the next one's reading. */
export const selectIsReadFor = (state: RootState, { date, expiresAt }: BlockWindow, rule: Rule): boolean => {
  if (!("adhkarSet" in rule)) return false;
  const isReadOn = (day: Day) => selectIsReadOn(state, PERIOD_OF[rule.type], rule.adhkarSet, day);
  return isReadOn(date) || (state.clock.now < expiresAt && isReadOn(addDays(date, 1)));
};

/** Under a Firm block, an item is counted no faster than it can be recited. */
export const selectIsPaced = (state: RootState, period: Period): boolean =>
  state.occurrences.live.some(
    (each) => isActive(each) && isOf(period)(each) && selectRulesById(state).get(each.ruleId)?.firmness === "firm",
  );

/*
What has been read of this morning's and this evening's adhkar, and the blocks that it ends.
*/
