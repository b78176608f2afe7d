import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { daysFrom } from "../../Timekeeping/days";
import { CONVENTIONS } from "../../Timekeeping/methods";
import { prayersAfter, timetableFor, type LocalTimes, type Timetable } from "../../Timekeeping/timetable";
import type { RootState } from "../state";

const CACHED_DAYS = 7;

const selectPlace = ({ settings }: RootState) => settings.place;
const selectZone = ({ clock }: RootState) => clock.zone;

const selectCalculation = createSelector(
  [({ settings }: RootState) => settings],
  ({ method, asrSchool, nightRule, customAngles, adjustments, hijriOffset }) => ({
    method,
    asrSchool,
    nightRule,
    customAngles,
    adjustments,
    hijriOffset,
  }),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectSource = createSelector([selectPlace, selectZone, selectCalculation], (place, zone, calculation) =>
  place
    ? {
        inputs: JSON.stringify([place.latitude, place.longitude, zone, calculation, CONVENTIONS[calculation.method]]),
        compute: timetableFor(place, zone, calculation),
      }
    : null,
);

/** Null without coordinates. */
export const selectTimetable = createSelector(
  [selectSource, ({ prayerTimes }: RootState) => prayerTimes],
  (source, cache): Timetable | null =>
    source && (cache.inputs === source.inputs ? (day) => cache.days[day] ?? source.compute(day) : source.compute),
);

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

/*
Prayer times for the saved place and method, through the seven-day cache.
*/
