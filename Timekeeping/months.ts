import { addDays, daysFrom, monthOf, type Day } from "./days";
import { hijriDateFor, RAMADAN, type HijriDate } from "./hijri";

export interface CalendarDay {
  date: Day;
  hijri: HijriDate;
}

export interface Month {
  first: CalendarDay;
  last: CalendarDay;
  days: CalendarDay[];
}

const SHORTEST_HIJRI_MONTH = 29;

const firstDayOf = (day: Day, isHijri: boolean, offsetDays: number): CalendarDay => {
  const date = isHijri ? day : `${monthOf(day)}-01`;
  const hijri = hijriDateFor(date, offsetDays);
  return isHijri ? { date: addDays(date, 1 - hijri.day), hijri: { ...hijri, day: 1 } } : { date, hijri };
};

/** The Hijri or Gregorian month that holds this day. */
export const monthAround = (day: Day, isHijri: boolean, offsetDays: number): Month => {
  const first = firstDayOf(day, isHijri, offsetDays);
  const days = [first];
  let last = first;
  for (const date of daysFrom(addDays(first.date, 1), isHijri ? 29 : 30)) {
    // A conversion is slow on an iPhone, so days are counted on until a month may have ended.
    const hijri =
      last.hijri.day < SHORTEST_HIJRI_MONTH
        ? { ...last.hijri, day: last.hijri.day + 1 }
        : hijriDateFor(date, offsetDays);
    if (isHijri ? hijri.day === 1 : monthOf(date) !== monthOf(day)) break;
    days.push((last = { date, hijri }));
  }
  return { first, last, days };
};

export const endOfHijriMonth = (day: Day, offsetDays: number): Day => monthAround(day, true, offsetDays).last.date;

/** Of the Ramadan that is running, or else the next. */
export const endOfRamadan = (day: Day, offsetDays: number): Day => {
  const { date, hijri } = monthAround(day, true, offsetDays).last;
  return hijri.month === RAMADAN ? date : endOfRamadan(addDays(date, 1), offsetDays);
};

/*
A month of either calendar, with both dates for each of its days.
*/
