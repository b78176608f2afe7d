import layout from "./layout.json";
import { indexOf, PAGE_COUNT, referenceAt, type Reference } from "./pages";

const PAGES_IN_JUZ = 20;

/** The whole numbers from one to the other, rising, whichever is given first. */
export const span = (one: number, other: number): number[] =>
  Array.from({ length: Math.abs(other - one) + 1 }, (_, index) => Math.min(one, other) + index);

const pageAt = (index: number) => layout.pages.findLastIndex((start) => start <= index) + 1;

export const SURAHS = span(1, layout.surahs.length);
export const AJZA = span(1, layout.juz.length);

export const surahName = (surah: number, language: "ar" | "en"): string => layout.surahs[surah - 1]?.[language] ?? "";

/** What its name means in English. A few have two meanings. */
export const meaningsOfName = (surah: number): string[] => layout.surahs[surah - 1]?.meaning.split(", ") ?? [];

export const ayahCount = (surah: number): number => layout.surahs[surah - 1]?.ayat ?? 0;

export const pageOf = (reference: Reference): number => pageAt(indexOf(reference));

/** A page's first ayah, or that of this surah if it begins further down the page. */
export const startOfPage = (page: number, surah?: number): Reference =>
  surah && firstPageOfSurah(surah) === page ? { surah, ayah: 1 } : referenceAt(layout.pages[page - 1] ?? 0);

export const firstPageOfSurah = (surah: number): number => pageOf({ surah, ayah: 1 });

export const pagesOfSurah = (surah: number): number[] =>
  span(firstPageOfSurah(surah), pageOf({ surah, ayah: ayahCount(surah) }));

/** The hizb, and how many of its quarters have gone by, if one of them begins on this page. */
export const quarterOnPage = (page: number) => {
  const [from = 0, until = Infinity] = layout.pages.slice(page - 1);
  const index = layout.quarters.findIndex((start) => start >= from && start < until);
  return index < 0 ? null : { hizb: Math.floor(index / 4) + 1, quarter: (index % 4) as 0 | 1 | 2 | 3 };
};

/** A page that two ajza share goes to the one that keeps its twenty pages. */
export const juzOfPage = (page: number): number =>
  Math.min(AJZA.length, Math.max(1, Math.ceil((page - 1) / PAGES_IN_JUZ)));

export const pagesOfJuz = (juz: number): number[] =>
  span(juz === 1 ? 1 : (juz - 1) * PAGES_IN_JUZ + 2, juz === AJZA.length ? PAGE_COUNT : juz * PAGES_IN_JUZ + 1);

/** Where its first ayah is. For juz 7 and 11 that is at the foot of the page before their twenty. */
export const startOfJuz = (juz: number) => {
  const index = layout.juz[juz - 1] ?? 0;
  return { page: pageAt(index), ...referenceAt(index) };
};

/*
Where surahs and ajza lie among the pages. Nothing here loads the text.
*/
