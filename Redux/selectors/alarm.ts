import { createSelector } from "@reduxjs/toolkit";

import { isPausedOn } from "../../Blocking/pause";
import { addDays, MINUTE, weekdayOf, type Day } from "../../Timekeeping/days";
import { ramadanYearOn } from "../../Worship/ramadan";
import type { RootState } from "../state";
import { selectIsPrayed } from "./prayers";
import { selectTimetable } from "./timetable";
import { selectWording } from "./wording";

const MAX_RINGS = 30;
/** As notifications, rings share the 64 that iOS keeps with every other reminder. */
const MAX_NOTIFIED = 10;
/** Far enough to reach the next Ramadan. */
const DAYS_SEARCHED = 366;

export interface Ring {
  /** The day whose Fajr it is for. Far north it can ring the evening before. */
  date: Day;
  at: number;
  title: string;
}

/** Soonest first. */
export const selectRings = createSelector(
  [
    ({ alerts }: RootState) => alerts.alarm,
    ({ rules }: RootState) => rules.pause,
    ({ prayers }: RootState) => prayers,
    ({ settings }: RootState) => settings.hijriOffset,
    ({ clock }: RootState) => clock,
    selectTimetable,
    selectWording,
  ],
  (
    { isOn, before, minutes, days, isRamadanOnly },
    pause,
    prayers,
    hijriOffset,
    { today, now },
    timetable,
    { t, time },
  ) => {
    const rings: Ring[] = [];
    if (!isOn || !timetable) return rings;
    for (let ahead = 0; ahead < DAYS_SEARCHED && rings.length < MAX_RINGS; ahead++) {
      const date = addDays(today, ahead);
      const isFast = !!ramadanYearOn(date, hijriOffset);
      if (!days.includes(weekdayOf(date)) || (isRamadanOnly && !isFast) || isPausedOn(pause, "alerts", date)) continue;
      const times = timetable(date);
      const at = times[before] - minutes * MINUTE;
      if (at <= now || selectIsPrayed({ prayers }, { date, prayer: "fajr", dueAt: times.fajr })) continue;
      const title =
        isFast && at < times.fajr
          ? t("alarm.suhoorTitle", { time: time(times.fajr) })
          : t(`alarm.${before}Title`, { time: time(times[before]) });
      rings.push({ date, at, title });
    }
    return rings;
  },
);

/** How many of the soonest rings are the system's alarms. */
const selectSystemCount = ({ alarmStatus: { permission, failedAfter } }: RootState) =>
  permission === "granted" ? (failedAfter ?? MAX_RINGS) : 0;

/** Those that come as notifications instead. */
export const selectNotifiedRings = (state: RootState): Ring[] =>
  selectRings(state).slice(selectSystemCount(state), MAX_NOTIFIED);

/** The last that will sound in either way, if the app is never opened again. */
export const selectLastRing = (state: RootState): Ring | undefined => {
  const notified = state.sync.reminderPermission === "granted" ? MAX_NOTIFIED : 0;
  return selectRings(state)
    .slice(0, Math.max(selectSystemCount(state), notified))
    .at(-1);
};

/*
When the alarm rings, and by which means.
*/
