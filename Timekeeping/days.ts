/** A calendar date, "YYYY-MM-DD". Dates sort as text. */
export type Day = string;
/** A wall-clock time, "HH:mm". */
export type ClockTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const utcMidnightOf = (day: Day): number => Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8));

// Writing a date out is slow, and a plan asks for the same few hundreds of times.
const written: Record<number, Day> = {};

export const utcDayAt = (at: number): Day =>
  (written[Math.floor(at / DAY)] ??= new Date(at).toISOString().slice(0, 10));

export const addDays = (day: Day, count: number): Day => utcDayAt(utcMidnightOf(day) + count * DAY);

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const daysBetween = (from: Day, to: Day): number => (utcMidnightOf(to) - utcMidnightOf(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(utcMidnightOf(day)).getUTCDay();

/** Some date that falls on this weekday, for naming it. */
export const aDayOn = (weekday: number): Day => addDays("2023-01-01", weekday);

/** The seven weekdays in the order of a week that starts on `first`. */
export const weekFrom = (first: number): number[] => Array.from({ length: 7 }, (_, index) => (first + index) % 7);

/** "YYYY-MM". */
export const monthOf = (day: Day): string => day.slice(0, 7);

export const monthsOf = (days: Day[]): string[] => [...new Set(days.map(monthOf))];

/*
Arithmetic on calendar dates. It is done in UTC, where every day has 24 hours.
*/
