import { z } from "zod";

import { firstPageOfSurah, startOfPage } from "../../../../Content/Quran/divisions";
import { PAGE_COUNT } from "../../../../Content/Quran/pages";
import { pageAfter, runsOf, unreadFrom } from "../../../../Worship/khatma";
import { LOG_KEPT } from "../../../slices/khatma";
import { isFields, withFields, type Fields, type Migration } from "../migration";

const pageNumber = z.int().min(1).max(PAGE_COUNT);
const pageTime = z.object({ page: pageNumber, at: z.number() });
const bookmarkSchema = pageTime.extend({ surah: z.int().optional() });

const timesIn = (record: unknown) =>
  Object.entries(isFields(record) ? record : {}).flatMap(
    ([page, at]) => pageTime.safeParse({ page: Number(page), at }).data ?? [],
  );

/** Format 1 went on from the page marked last, wherever that was. The khatma is where its longest stretch ends. */
const migrateKhatma = ({ logged, ...rest }: Fields) => {
  const [read, times] = [timesIn(rest.pages), timesIn(logged)];
  const [longest] = runsOf(read.map(({ page }) => page)).sort((a, b) => b.last - b.first - (a.last - a.first));
  const readAt = Object.fromEntries(read.map(({ page, at }) => [page, at]));
  const [next = 1] = unreadFrom(readAt, pageAfter(longest?.last ?? PAGE_COUNT), 1);

  const latest = Math.max(0, ...times.map(({ at }) => at));
  const moments = [...new Set(times.map(({ at }) => at))].filter((at) => at > latest - LOG_KEPT).sort((a, b) => a - b);
  const log = moments.map((at) => {
    const pages = times.flatMap((each) => (each.at === at ? each.page : []));
    return {
      at,
      added: pages.filter((page) => readAt[page] === at),
      reread: pages.filter((page) => readAt[page] !== at),
    };
  });
  return { ...rest, position: { ...startOfPage(next), at: latest }, log };
};

const migrateReading = ({ bookmark, ...rest }: Fields) => {
  const { data } = bookmarkSchema.safeParse(bookmark);
  if (!data) return { ...rest, lastRead: bookmark };
  const { page, surah, at } = data;
  return {
    ...rest,
    lastRead: { ...(surah && firstPageOfSurah(surah) === page ? { surah, ayah: 1 } : startOfPage(page)), at },
  };
};

export const migrateQuran: Migration = ({ khatma, reading, ...others }) => ({
  ...others,
  khatma: withFields(khatma, migrateKhatma),
  reading: withFields(reading, migrateReading),
});

/*
The khatma and the reader's position, from format 1 to 2.
*/
