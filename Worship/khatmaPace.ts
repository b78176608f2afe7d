import { wordsOf } from "../Content/Quran/script";
import { addDays, daysBetween, weekdayOf, type Day } from "../Timekeeping/days";
import { dayAt, startOfDay } from "../Timekeeping/zone";

const WEEK = 7;

/** More pages than this, logged at once, were read over an unknown time. Later on it takes a third of the Quran. */
const CATCHING_UP = { onFirstDay: 30, later: 200 };

const withoutCatchingUp = (readAt: number[], endOfFirstDay: number) => {
  const sizes = new Map<number, number>();
  for (const at of readAt) sizes.set(at, (sizes.get(at) ?? 0) + 1);
  return readAt.filter((at) => (sizes.get(at) ?? 0) <= CATCHING_UP[at < endOfFirstDay ? "onFirstDay" : "later"]);
};

/**
 * When the pages left will be read at the average of seven days, or of the days since the khatma began if fewer.
 * Today is one of them once a page has been read in it. Catching up is no reading. Null after a week without any.
 */
export const finishEstimate = (left: number, loggedAt: number[], today: Day, zone: string): Day | null => {
  if (!left || !loggedAt.length) return null;
  const began = dayAt(zone, Math.min(...loggedAt));
  const endOfFirstDay = startOfDay(zone, addDays(began, 1));
  const readAt = withoutCatchingUp(loggedAt, endOfFirstDay);
  const readSince = (day: Day) => {
    const [from, until] = [startOfDay(zone, day), startOfDay(zone, addDays(today, 1))];
    return readAt.filter((at) => at >= from && at < until).length;
  };
  if (!readSince(addDays(today, 1 - WEEK))) return null;
  const last = readSince(today) ? today : addDays(today, -1);
  const days = Math.min(WEEK, daysToRead(dayAt(zone, Math.min(endOfFirstDay, ...readAt)), last));
  return addDays(last, Math.ceil((left * days) / readSince(addDays(last, 1 - days))));
};

/** The first day and the last both count. With `weekdays`, only those do. */
export const daysToRead = (first: Day, last: Day, weekdays = [0, 1, 2, 3, 4, 5, 6]): number => {
  const [all, start] = [daysBetween(first, last) + 1, weekdayOf(first)];
  return weekdays.reduce((sum, day) => sum + Math.max(0, Math.ceil((all - ((day - start + WEEK) % WEEK)) / WEEK)), 0);
};

export const pagesADay = (left: number, days: number): number => Math.ceil(left / Math.max(1, days));

/** Quick recitation takes about a minute a page. This allows half as fast again. */
const FASTEST_WORD = 300;

/** The least time in which these ayat can be recited. */
export const timeToRecite = (ayat: { text: string }[]): number =>
  ayat.flatMap(({ text }) => wordsOf(text)).length * FASTEST_WORD;

/*
When a khatma will be finished at the user's pace, and the pace that a chosen date asks for.
*/
