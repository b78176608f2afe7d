import { z } from "zod";
import { clockTime, type RuleContext } from "./kind";
import { TIME_NAMES, type Prayer, type TimeName } from "../../Timekeeping/methods";
import { addDays, MINUTE, type ClockTime, type Day } from "../../Timekeeping/days";
import type { LocalTimes } from "../../Timekeeping/timetable";
import { instantOf } from "../../Timekeeping/zone";
import type { Wording } from "../../Language/wording";
import { ramadanYearOn } from "../../Worship/ramadan";

export const anchorSchema = z.union([clockTime, z.enum(TIME_NAMES)]);

/** A time of day, or the name of a prayer or of sunrise. */
export type Anchor = ClockTime | TimeName;

export const isTimeName = (anchor: Anchor): anchor is TimeName => TIME_NAMES.some((name) => name === anchor);

const isMorning = (anchor: Anchor) =>
  isTimeName(anchor) ? anchor === "fajr" || anchor === "sunrise" : anchor < "12:00";

/** It never depends on the season, so a block cannot turn from minutes long to a day long as the times shift. */
export const endsNextDay = (start: Anchor, end: Anchor): boolean => {
  if (isTimeName(start) && isTimeName(end)) return TIME_NAMES.indexOf(end) < TIME_NAMES.indexOf(start);
  return isTimeName(start) || isTimeName(end) ? !isMorning(start) && isMorning(end) : end < start;
};

/** Undefined for a prayer's time where there is no place. */
export const anchorOn = (anchor: Anchor, date: Day, { zone, timetable }: LocalTimes): number | undefined =>
  isTimeName(anchor) ? timetable?.(date)[anchor] : instantOf(zone, date, anchor);

export const endOn = (start: Anchor, end: Anchor, date: Day, local: LocalTimes): number | undefined =>
  anchorOn(end, addDays(date, Number(endsNextDay(start, end))), local);

/** In Ramadan, a block that starts with Maghrib leaves the time to eat that the user asked for. */
export const afterIftar = (
  prayer: Prayer | undefined,
  start: number,
  date: Day,
  { iftar, hijriOffset, timetable }: RuleContext,
): number =>
  prayer === "maghrib" && timetable && iftar && ramadanYearOn(date, hijriOffset) === iftar.year
    ? Math.max(start, timetable(date).maghrib + iftar.minutes * MINUTE)
    : start;

export const nameOfAnchor = (anchor: Anchor, { t, clock }: Wording): string =>
  isTimeName(anchor) ? t(`worship.${anchor}`) : clock(anchor);

/*
When a rule's start and end fall, whether given by the clock or by a prayer.
*/
