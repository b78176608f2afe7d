import { z } from "zod";

import { addDays, HOUR, type Day } from "../Timekeeping/days";
import { PRAYERS, type Prayer } from "../Timekeeping/methods";
import type { Timetable } from "../Timekeeping/timetable";

/** One prayer of one day. A late Isha belongs to the day before it begins. */
export interface DuePrayer {
  date: Day;
  prayer: Prayer;
  dueAt: number;
}

export const markSchema = z.object({
  prayer: z.enum(PRAYERS),
  dueAt: z.number(),
  at: z.number(),
  /** It is not prayed yet, but left to be combined with the next. */
  isPutOff: z.literal(true).optional(),
});

export type Mark = z.infer<typeof markSchema>;

/** The later prayer that each can be combined with. */
export const COMBINES_WITH: Partial<Record<Prayer, Prayer>> = { dhuhr: "asr", maghrib: "isha" };

const ENDS_AT = { fajr: "sunrise", dhuhr: "asr", asr: "maghrib", maghrib: "isha" } as const;

export const endOfPrayer = (timetable: Timetable, date: Day, prayer: Prayer): number =>
  prayer === "isha" ? timetable(addDays(date, 1)).fajr : timetable(date)[ENDS_AT[prayer]];

/** For two of one date. East over the date line the date is lived again, and its prayers fall due anew. */
export const isSamePrayer = (a: Omit<DuePrayer, "date">, b: Omit<DuePrayer, "date">): boolean =>
  a.prayer === b.prayer && Math.abs(a.dueAt - b.dueAt) < 12 * HOUR;

/*
A prayer's time, and the mark that says it was prayed. Marks know nothing of rules.
*/
