import type { Day } from "../Timekeeping/days";
import { hijriDateFor, RAMADAN } from "../Timekeeping/hijri";

/** The Hijri year, on a day of Ramadan. */
export const ramadanYearOn = (date: Day, hijriOffset: number): number | null => {
  const { year, month } = hijriDateFor(date, hijriOffset);
  return month === RAMADAN ? year : null;
};

/** The Hijri year of the Ramadan that is under way, or else of the next. */
export const comingRamadan = (date: Day, hijriOffset: number): number => {
  const { year, month } = hijriDateFor(date, hijriOffset);
  return month > RAMADAN ? year + 1 : year;
};

/*
Where a day stands to Ramadan.
*/
