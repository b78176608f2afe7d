import layout from "./layout.json";
import { unpacking } from "./packing";

export interface Reference {
  surah: number;
  ayah: number;
}

export interface Ayah extends Reference {
  text: string;
}

export const PAGE_COUNT = layout.pages.length;

let total = 0;
/** The index of each surah's first ayah among all the ayat. */
const surahStarts = layout.surahs.map(({ ayat }) => (total += ayat) - ayat);

export const indexOf = ({ surah, ayah }: Reference): number => (surahStarts[surah - 1] ?? total) + ayah - 1;

export const referenceAt = (index: number): Reference => {
  const surah = surahStarts.findLastIndex((start) => start <= index) + 1;
  return { surah, ayah: index - (surahStarts[surah - 1] ?? 0) + 1 };
};

export const isSameAyah = (one: Reference, other: Reference | null | undefined): boolean =>
  one.surah === other?.surah && one.ayah === other.ayah;

let unpack: ((index: number) => string) | undefined;

/** The text is evaluated on first use, not at start-up. */
const textAt = (index: number) => (unpack ??= unpacking(require("./text.json").ayat))(index);

const ayatBetween = (from: number, until = total): Ayah[] =>
  Array.from({ length: Math.min(until, total) - from }, (_, offset) => ({
    ...referenceAt(from + offset),
    text: textAt(from + offset),
  }));

export const ayatOnPage = (page: number): Ayah[] => ayatBetween(layout.pages[page - 1] ?? total, layout.pages[page]);

export const ayatOfSurah = (surah: number, first: number, last: number): Ayah[] =>
  ayatBetween(indexOf({ surah, ayah: first }), indexOf({ surah, ayah: last }) + 1);

export const textOf = ({ surah, ayah }: Reference): string => ayatOfSurah(surah, ayah, ayah)[0]?.text ?? "";

/** These follow a surah that ends in a ba, which is read into theirs. */
const BA_DOUBLED = [95, 97];

/** The first ayah of al-Fatiha, which also heads the other surahs. */
export const basmala = (surah = 1): string => {
  const text = textOf({ surah: 1, ayah: 1 });
  return BA_DOUBLED.includes(surah) ? `${text.slice(0, 1)}\u0651${text.slice(1)}` : text;
};

/*
The Quran's text by page of the Madinah mushaf, or by passage.
*/
