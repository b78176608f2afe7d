import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { selectRuleContext, selectWorkingRules } from "./rules";
import { selectNow, selectToday } from "./clock";
import { selectIsDone, worshipOf } from "./done";
import { selectNextPrayer } from "./timetable";
import { selectCurrentPrayer } from "./prayers";
import { memoizedOn } from "./memoize";

import { FIRMNESS } from "../../Blocking/firmness";
import { groupedBy, isActive, occurrenceFor } from "../../Blocking/occurrence";
import { HORIZON, unsettled } from "../../Blocking/plan";
import { windowsBetween } from "../../Blocking/windows";
import { addDays } from "../../Timekeeping/days";
import { startOfDay } from "../../Timekeeping/zone";
import type { RootState } from "../state";

export const selectLive = ({ occurrences }: RootState) => occurrences.live;

export const selectActive = createSelector([selectLive], (live) => live.filter(isActive), {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

const selectWindowsFromToday = createSelector(
  [selectWorkingRules, ({ rules }: RootState) => rules.pause, selectRuleContext, selectToday],
  (rules, pause, context, today) => {
    const [from, to] = [startOfDay(context.zone, today), startOfDay(context.zone, addDays(today, 1))];
    return windowsBetween(rules, pause, context, from, to + HORIZON);
  },
  { memoize: lruMemoize },
);

/** Those that touch the next 48 hours. Most readings of the clock leave them as they were. */
const selectWindows = createSelector(
  [selectWindowsFromToday, selectNow],
  (windows, now) => windows.filter(({ startsAt, expiresAt }) => expiresAt > now && startsAt < now + HORIZON),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Worship already done is never asked for again. */
export const selectOwedWindows = memoizedOn(
  (state) => [selectWindows(state), ...worshipOf(state)],
  (state) => selectWindows(state).filter((window) => !selectIsDone(state, window)),
);

/** The occurrences still to begin, soonest first. */
export const selectUpcoming = createSelector([selectOwedWindows, selectLive], (windows, live) => {
  const known = groupedBy(live, ({ date }) => date);
  return unsettled(windows, live).map((window) => occurrenceFor(window, known[window.date] ?? []));
});

/** The next moment at which anything starts, ends or is due. */
export const selectNextBoundary = createSelector(
  [
    ({ clock }: RootState) => clock,
    selectWindows,
    selectActive,
    ({ sync }: RootState) => sync.retryAt,
    selectNextPrayer,
    selectCurrentPrayer,
  ],
  ({ now, zone, today }, windows, active, retryAt, nextPrayer, currentPrayer) => {
    const moments = [
      ...windows.flatMap(({ startsAt, expiresAt }) => [startsAt, expiresAt]),
      ...active.flatMap(({ dueAt, expiresAt, later }) => [
        dueAt,
        dueAt + FIRMNESS.firm.prayedAfter,
        expiresAt,
        later?.until ?? 0,
      ]),
      startOfDay(zone, addDays(today, 1)),
      retryAt,
      nextPrayer?.at ?? 0,
      ...(currentPrayer ? [currentPrayer.dueAt + FIRMNESS.firm.prayedAfter, currentPrayer.endsAt] : []),
    ];
    return Math.min(...moments.filter((at) => at > now));
  },
);

/*
The occurrences of the next 48 hours: those running, and those to come.
*/
