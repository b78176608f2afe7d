import layout from "./layout.json";

export interface Ayah {
  surah: number;
  ayah: number;
  text: string;
}

export const PAGE_COUNT = layout.pages.length;

let total = 0;
const surahStarts = layout.surahs.map(({ ayat }) => (total += ayat) - ayat);

const ayatBetween = (from: number, until?: number): Ayah[] =>
  // The text is evaluated on first use, not at start-up.
  (require("./text.json").ayat as string[]).slice(from, until).map((text, offset) => {
    const index = surahStarts.findLastIndex((start) => start <= from + offset);
    return { surah: index + 1, ayah: from + offset - (surahStarts[index] ?? 0) + 1, text };
  });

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
