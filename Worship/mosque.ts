import { z } from "zod";
import { endOfPrayer, type DuePrayer } from "./prayers";

import { HOUR, MINUTE, type ClockTime, type Day } from "../Timekeeping/days";
import { PRAYERS, type Prayer } from "../Timekeeping/methods";
import { nameOnDay, type Timetable } from "../Timekeeping/timetable";
import { instantOf } from "../Timekeeping/zone";

const MAX_IQAMA = 180;

export const mosqueSchema = z.object({
  /** Minutes after the adhan. A prayer without any has its iqama at once. */
  iqama: z.partialRecord(z.enum(PRAYERS), z.int().min(0).max(MAX_IQAMA)),
  /** When the khutba begins. Null to follow Dhuhr's iqama. */
  jumuahTime: z.iso.time({ precision: -1 }).nullable(),
});

export type Mosque = z.infer<typeof mosqueSchema>;

export const NO_MOSQUE: Mosque = { iqama: {}, jumuahTime: null };

/** When the congregation begins. Jumu'ah never begins before Dhuhr. */
export const iqamaAt = ({ iqama, jumuahTime }: Mosque, { date, prayer, dueAt }: DuePrayer, zone: string): number =>
  jumuahTime && nameOnDay(prayer, date) === "jumuah"
    ? Math.max(dueAt, instantOf(zone, date, jumuahTime))
    : dueAt + (iqama[prayer] ?? 0) * MINUTE;

/** The most minutes after which the iqama is still within the prayer's time. */
export const latestIqama = (timetable: Timetable, date: Day, prayer: Prayer): number =>
  Math.min(MAX_IQAMA, Math.ceil((endOfPrayer(timetable, date, prayer) - timetable(date)[prayer]) / MINUTE) - 1);

/** Some mosques begin the khutba a little before Dhuhr. */
export const isJumuahTime = (time: ClockTime, timetable: Timetable, date: Day, zone: string): boolean => {
  const at = instantOf(zone, date, time);
  return at > timetable(date).dhuhr - HOUR && at < timetable(date).asr;
};

/*
When the user's mosque prays.
*/
