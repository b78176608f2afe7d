import { tidyTyped } from "./numbers";

const HALF_DAY = 12 * 60;
const TIME =
  /^(\d{1,2})(?:\s?[:.,;h٫،]\s?|\s)?([0-5]\d)\s?(?:(a\.?m?\.?|ص|صباح[\u064Bا]*)|(p\.?m?\.?|م|مساء[\u064Bا]*))?$/i;

/** The minutes after midnight that "5:20", "520", "17.20" or "٥:٢٠ م" can mean: two without AM or PM, none if unreadable. */
export const readingsOfTime = (text: string): number[] => {
  const [, hours, minutes, am, pm] = TIME.exec(tidyTyped(text)) ?? [];
  const hour = Number(hours);
  if (!(hour < 24) || (am && hour > 12)) return [];
  const morning = (hour % 12) * 60 + Number(minutes);
  if (pm || hour > 12) return [morning + HALF_DAY];
  return am || hour === 0 ? [morning] : [morning, morning + HALF_DAY];
};

/*
A time of day as people copy it from a timetable.
*/
