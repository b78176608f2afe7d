import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { daysFrom, type Day } from "../../Timekeeping/days";
import { CONVENTIONS, TIME_NAMES } from "../../Timekeeping/methods";
import type { Calculation } from "../../Timekeeping/prayerTimes";
import { prayersAfter, timetableFor, type LocalTimes, type Timetable } from "../../Timekeeping/timetable";
import type { RootState } from "../state";

const CACHED_DAYS = 7;

const selectZone = ({ clock }: RootState) => clock.zone;

export const selectCalculation = createSelector(
  [({ settings }: RootState) => settings],
  ({ method, asrSchool, nightRule, customAngles, adjustments, hijriOffset, place }): Calculation => ({
    method,
    asrSchool,
    nightRule,
    customAngles,
    adjustments,
    hijriOffset,
    height: place?.height,
  }),
);

/** It keeps its identity for as long as nothing that this method uses has changed. */
const selectSource = createSelector(
  [({ settings }: RootState) => settings.place, selectZone, selectCalculation],
  (place, zone, calculation) => {
    if (!place) return null;
    const { method, asrSchool, nightRule, customAngles, adjustments, hijriOffset, height } = calculation;
    const { ramadanIshaMinutes, dip } = CONVENTIONS[method];
    const minutes = TIME_NAMES.map((name) => adjustments?.[name] ?? 0);
    const own = [method === "Custom" && customAngles, ramadanIshaMinutes && hijriOffset, dip && height];
    return {
      inputs: JSON.stringify([place.latitude, place.longitude, zone, method, asrSchool, nightRule, minutes, own]),
      compute: timetableFor(place, zone, calculation),
    };
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: (a, b) => a?.inputs === b?.inputs } },
);

// The stored week is read once for each source. A later one holds only what that source computed.
const timetables = new WeakMap<Timetable, Timetable>();

/** Null without coordinates. */
export const selectTimetable = (state: RootState): Timetable | null => {
  const source = selectSource(state);
  if (!source) return null;
  const { inputs, compute } = source;
  const stored = state.prayerTimes.inputs === inputs ? state.prayerTimes.days : {};
  if (!timetables.has(compute)) timetables.set(compute, (day) => stored[day] ?? compute(day));
  return timetables.get(compute) ?? compute;
};

/** The week from today, freshly computed, unless the cache already holds it. */
export const selectTimesToCache = (state: RootState) => {
  const [source, { inputs, days }] = [selectSource(state), state.prayerTimes];
  const week = daysFrom(state.clock.today, CACHED_DAYS);
  if (!source || (inputs === source.inputs && week.every((day) => day in days))) return null;
  return { inputs: source.inputs, days: Object.fromEntries(week.map((day) => [day, source.compute(day)])) };
};

export const selectLocalTimes = createSelector([selectZone, selectTimetable], (zone, timetable): LocalTimes => ({
  zone,
  timetable,
}));

export const selectNextPrayer = createSelector(
  [selectLocalTimes, ({ clock }: RootState) => clock.now],
  ({ zone, timetable }, now) => (timetable ? prayersAfter(timetable, zone, now, 2)[0] : undefined),
);

/** The day whose times to show now: tomorrow after Isha, and yesterday while a prayer of its own is still to come. */
export const selectShownDay = (state: RootState): Day => selectNextPrayer(state)?.date ?? state.clock.today;

/*
Prayer times for the saved place and method, through the seven-day cache.
*/
