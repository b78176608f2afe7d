import { MINUTE, type ClockTime, type Day } from "./days";
import { PRAYERS, type Prayer } from "./methods";
import type { LocalTimes } from "./timetable";
import { instantOf } from "./zone";

type DueTime = ClockTime | Prayer;

/** Time to pray first. */
export const MINUTES_AFTER_PRAYER = 30;

export const prayerOf = (dueTime: DueTime | null): Prayer | undefined => PRAYERS.find((prayer) => prayer === dueTime);

/** Null after a prayer, while there are no coordinates. */
export const dueInstant = (day: Day, dueTime: DueTime, { zone, timetable }: LocalTimes): number | null => {
  const prayer = prayerOf(dueTime);
  return prayer ? timetable && timetable(day)[prayer] + MINUTES_AFTER_PRAYER * MINUTE : instantOf(zone, day, dueTime);
};

/*
When a task is due: at a time on the clock, or after a prayer.
*/
