import { addDays, daysBetween, type Day } from "../Timekeeping/days";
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

/*
When a khatma will be finished at the user's pace, and the pace that a chosen date asks for.
*/
