import { ayatOfSurah, basmala } from "../Quran/pages";

/** "2:255" or "112:1-4". A passage that opens its surah is headed by the basmala. */
export const passageAt = (reference: string) => {
  const [surah = 1, first = 1, last = first] = reference.split(/[:-]/).map(Number);
  return { heading: first === 1 ? basmala() : null, ayat: ayatOfSurah(surah, first, last) };
};

/*
The Quran among the adhkar, taken from the mushaf.
*/
