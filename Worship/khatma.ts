import { PAGE_COUNT } from "../Content/Quran/pages";

/** A moment for each of some pages. */
export type PageTimes = Record<string, number>;

/** After the last page comes the first. */
export const pageAfter = (page: number): number => (page % PAGE_COUNT) + 1;

/** Up to `count` unread pages from `first` on, going round to page 1, so a khatma can begin anywhere. */
export const unreadFrom = (read: PageTimes, first: number, count: number): number[] => {
  const unread: number[] = [];
  for (let step = 0, page = first; step < PAGE_COUNT && unread.length < count; step++, page = pageAfter(page)) {
    if (!(page in read)) unread.push(page);
  }
  return unread;
};

/** [3, 1, 2, 7] gives 1 to 3, and 7 to 7. */
export const runsOf = (pages: number[]): { first: number; last: number }[] => {
  const runs: { first: number; last: number }[] = [];
  for (const page of [...pages].sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.last === page - 1) run.last = page;
    else runs.push({ first: page, last: page });
  }
  return runs;
};

/*
Finds the user's way through the pages that they have read.
*/
