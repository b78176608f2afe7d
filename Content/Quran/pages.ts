import layout from "./layout.json";

export interface Ayah {
  surah: number;
  ayah: number;
  text: string;
}

export const PAGE_COUNT = layout.pages.length;

let total = 0;
/** The index of each surah's first ayah among all the ayat. */
export const surahStarts = layout.surahs.map(({ ayat }) => (total += ayat) - ayat);

export const referenceAt = (index: number) => {
  const surah = surahStarts.findLastIndex((start) => start <= index) + 1;
  return { surah, ayah: index - (surahStarts[surah - 1] ?? 0) + 1 };
};

const ayatBetween = (from: number, until?: number): Ayah[] =>
  // The text is evaluated on first use, not at start-up.
  (require("./text.json").ayat as string[])
    .slice(from, until)
    .map((text, offset) => ({ ...referenceAt(from + offset), text }));

export const ayatOnPage = (page: number): Ayah[] => ayatBetween(layout.pages[page - 1] ?? total, layout.pages[page]);

export const ayatOfSurah = (surah: number, first: number, last: number): Ayah[] => {
  const start = surahStarts[surah - 1] ?? total;
  return ayatBetween(start + first - 1, start + last);
};

/** The first ayah of al-Fatiha, which also heads the other surahs. */
export const basmala = (): string => ayatBetween(0, 1)[0]?.text ?? "";

/*
The Quran's text by page of the Madinah mushaf, or by passage.
*/
