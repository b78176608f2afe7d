import type { AdhkarItem, Period } from "../Content/Adhkar/adhkar";
import { MINUTE, type Day } from "../Timekeeping/days";
import type { LocalTimes } from "../Timekeeping/timetable";
import { instantOf } from "../Timekeeping/zone";

/** By item, in the order in which they were last counted. */
export type AdhkarCounts = Record<string, number>;

const BEGINS_AT = { morning: "fajr", evening: "dhuhr" } as const;

// These stand in for Fajr and Dhuhr, early enough that a reading at its proper time always counts.
const WITHOUT_COORDINATES = { morning: "03:00", evening: "12:00" };

/** When a day's counts begin: at Fajr or Dhuhr, or at the start of an earlier block. */
export const countsBeginAt = (period: Period, day: Day, { zone, timetable }: LocalTimes, blockStarts: number[]) =>
  Math.min(
    timetable ? timetable(day)[BEGINS_AT[period]] : instantOf(zone, day, WITHOUT_COORDINATES[period]),
    ...blockStarts,
  );

export const isRead = ({ id, repeat }: AdhkarItem, counts: AdhkarCounts): boolean => (counts[id] ?? 0) >= repeat;

export const isSetRead = (items: AdhkarItem[], counts: AdhkarCounts): boolean =>
  items.every((item) => isRead(item, counts));

/** Longer than any item takes, with room for an interruption. */
const LONGEST_PAUSE = 15 * MINUTE;

/** It was last counted shortly before this moment, and one of the sets that the user reads was left open by it. */
export const wasUnderWay = (
  { counts, countedAt }: { counts: AdhkarCounts; countedAt: number },
  sets: AdhkarItem[][],
  at: number,
) => at - countedAt < LONGEST_PAUSE && !sets.every((items) => isSetRead(items, counts));

export const lastCounted = (items: AdhkarItem[], counts: AdhkarCounts): AdhkarItem | undefined =>
  Object.keys(counts)
    .flatMap((id) => items.find((item) => item.id === id) ?? [])
    .at(-1);

/** The first unread item from the one last counted onwards, and then any that was passed over. */
export const nextToRead = (items: AdhkarItem[], counts: AdhkarCounts): AdhkarItem | undefined => {
  const last = lastCounted(items, counts);
  return [...items.slice(last ? items.indexOf(last) : 0), ...items].find((item) => !isRead(item, counts));
};

/*
When a morning's or an evening's counts begin, and how far they have come through a set.
*/
