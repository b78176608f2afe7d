import { addDays, daysBetween, type Day } from "../Timekeeping/days";
import { hijriDateFor, RAMADAN } from "../Timekeeping/hijri";
import { startOfDay } from "../Timekeeping/zone";
import { countBetween } from "./khatma";

const WEEK = 7;

/** When the pages left will be read at the average of today and the six days before. Null if none was read in them. */
export const finishEstimate = (left: number, readAt: number[], today: Day, zone: string): Day | null => {
  const read = countBetween(readAt, startOfDay(zone, addDays(today, 1 - WEEK)), startOfDay(zone, addDays(today, 1)));
  return read && left ? addDays(today, Math.ceil((left * WEEK) / read)) : null;
};

/** Today and the last day both count. */
export const daysToRead = (today: Day, finishBy: Day): number => daysBetween(today, finishBy) + 1;

export const pagesADay = (left: number, days: number): number => Math.ceil(left / days);

export const endOfHijriMonth = (day: Day, hijriOffset: number): Day => {
  const thirtieth = addDays(day, 30 - hijriDateFor(day, hijriOffset).day);
  return hijriDateFor(thirtieth, hijriOffset).day === 30 ? thirtieth : addDays(thirtieth, -1);
};

/** Of the Ramadan that is running, or else the next. */
export const endOfRamadan = (day: Day, hijriOffset: number): Day => {
  const end = endOfHijriMonth(day, hijriOffset);
  return hijriDateFor(end, hijriOffset).month === RAMADAN ? end : endOfRamadan(addDays(end, 1), hijriOffset);
};

/*
When a khatma will be finished at the user's pace, and the pace that a chosen date asks for.
*/
