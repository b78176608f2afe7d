import { addDays, DAY, daysFrom, utcMidnightOf, weekdayOf, type Day } from "./days";
import { PRAYERS, type Prayer, type TimeName } from "./methods";
import { prayerTimesFor, type Calculation, type PrayerTimes } from "./prayerTimes";
import { dayAt, offsetMinutesAt } from "./zone";

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type Timetable = (day: Day) => PrayerTimes;

export interface LocalTimes {
  zone: string;
  /** Null without coordinates. */
  timetable: Timetable | null;
}

interface DatedPrayer {
  prayer: Prayer;
  /** The day it belongs to, which for a late Isha is the day before it begins. */
  date: Day;
  at: number;
}

export const FRIDAY = 5;

export const timetableFor = (
  { latitude, longitude }: Coordinates,
  zone: string,
  calculation: Calculation,
): Timetable => {
  const known: Record<Day, PrayerTimes> = {};
  return (day) =>
    (known[day] ??= prayerTimesFor(
      day,
      { latitude, longitude, utcOffsetMinutes: offsetMinutesAt(zone, utcMidnightOf(day) + DAY / 2) },
      calculation,
    ));
};

/** The prayers still to begin, through `days` days after today. */
export const prayersAfter = (timetable: Timetable, zone: string, now: number, days: number): DatedPrayer[] =>
  daysFrom(addDays(dayAt(zone, now), -1), days + 2)
    .flatMap((date) => PRAYERS.map((prayer) => ({ prayer, date, at: timetable(date)[prayer] })))
    .filter(({ at }) => at > now);

/** Friday's Dhuhr is Jumu'ah. */
export const nameOnDay = (name: TimeName, date: Day): TimeName | "jumuah" =>
  name === "dhuhr" && weekdayOf(date) === FRIDAY ? "jumuah" : name;

/*
Prayer times day by day for one place, zone and method.
*/
