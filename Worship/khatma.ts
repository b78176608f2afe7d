import { PAGE_COUNT } from "../Content/Quran/pages";

/** A moment for each of some pages. */
type PageTimes = Record<string, number>;

/** After the last page comes the first. */
export const pageAfter = (page: number): number => (page % PAGE_COUNT) + 1;

/** The page with the latest time. Of pages logged together, the last. */
export const latestOf = (times: PageTimes) => {
  let latest: { page: number; at: number } | undefined;
  for (let page = 1; page <= PAGE_COUNT; page++) {
    const at = times[page];
    if (at !== undefined && at >= (latest?.at ?? at)) latest = { page, at };
  }
  return latest;
};

/** The first unread page onward from the one read last, so a khatma can begin anywhere. Null once all are read. */
export const nextUnread = (read: PageTimes): number | null => {
  let page = latestOf(read)?.page ?? PAGE_COUNT;
  for (let step = 0; step < PAGE_COUNT; step++) {
    page = pageAfter(page);
    if (!(page in read)) return page;
  }
  return null;
};

export const countBetween = (times: number[], from: number, until: number): number =>
  times.filter((at) => at >= from && at < until).length;

/*
Finds the user's way through the pages that they have read.
*/
