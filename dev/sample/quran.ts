import { span } from "../../Content/Quran/divisions";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import type { Khatma } from "../../Redux/slices/khatma";
import type { PastKhatma } from "../../Redux/slices/pastKhatmas";
import type { Reading } from "../../Redux/slices/reading";
import type { Documents } from "../../Redux/storage/format";
import { DAY, MINUTE } from "../../Timekeeping/days";

const PAGES_READ = 128;

/** When each of the first pages was read, at one sitting a day from `start` on. */
const sittings = (count: number, perDay: number, start: number) =>
  span(0, count - 1).map((index) => start + Math.floor(index / perDay) * DAY + (index % perDay) * MINUTE);

/** Finished khatmas of twenty pages a day, then a current one of four a day up to two days ago. */
export const sampleQuran = ({ khatmas, now }: { khatmas: number; now: number }): Documents => {
  const startedAt = now - 33 * DAY;
  const pages = Object.fromEntries(sittings(PAGES_READ, 4, startedAt).map((at, index) => [index + 1, at]));
  const list = Array.from({ length: khatmas }, (_, index): PastKhatma => {
    const start = startedAt - (index + 1) * 32 * DAY;
    const readAt = sittings(PAGE_COUNT, 20, start);
    return { number: khatmas - index, startedAt: start, finishedAt: Math.max(...readAt), readAt };
  });
  return {
    pastKhatmas: { list },
    khatma: { number: khatmas + 1, startedAt, finishBy: null, pages, logged: pages, removed: [] } satisfies Khatma,
    reading: { bookmark: null, timers: {}, edition: null } satisfies Reading,
  };
};

/*
Made-up reading for the preview, tests and timings.
*/
