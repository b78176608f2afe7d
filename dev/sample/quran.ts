import { span, startOfPage } from "../../Content/Quran/divisions";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { khatma, type Khatma } from "../../Redux/slices/khatma";
import type { PastKhatma } from "../../Redux/slices/pastKhatmas";
import { reading, type Reading } from "../../Redux/slices/reading";
import type { Documents } from "../../Redux/storage/format";
import { DAY, MINUTE } from "../../Timekeeping/days";
import { unreadFrom, type PageTimes } from "../../Worship/khatma";

const PAGES_READ = 128;

/** When each of the first pages was read, at one sitting a day from `start` on. */
const sittings = (count: number, perDay: number, start: number) =>
  span(0, count - 1).map((index) => start + Math.floor(index / perDay) * DAY + (index % perDay) * MINUTE);

/** A khatma that stands at its first unread page. */
export const sampleKhatma = (pages: PageTimes, changes?: Partial<Khatma>): Khatma => ({
  ...khatma.getInitialState(),
  startedAt: 0,
  pages,
  position: { ...startOfPage(unreadFrom(pages, 1, 1)[0] ?? 1), at: 0 },
  ...changes,
});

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
    khatma: sampleKhatma(pages, { number: khatmas + 1, startedAt }),
    reading: { ...reading.getInitialState(), bookmarks: [{ surah: 2, ayah: 186, at: startedAt }] } satisfies Reading,
  };
};

/*
Made-up reading for the preview, tests and timings.
*/
