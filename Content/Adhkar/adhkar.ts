import items from "./adhkar.json";

export const PERIODS = ["morning", "evening"] as const;
/** Each is part of the next. */
export const ADHKAR_SETS = ["starter", "short", "full"] as const;

export type Period = (typeof PERIODS)[number];
export type AdhkarSet = (typeof ADHKAR_SETS)[number];

type Collection =
  "bukhari" | "muslim" | "abuDawud" | "tirmidhi" | "nasai" | "ibnMajah" | "ahmad" | "hakim" | "tabarani";

export type AdhkarItem = {
  id: string;
  period: Period;
  /** It is in the short set as well as the full one. */
  short: boolean;
  titleAr: string;
  titleEn: string;
  transliteration: string;
  repeat: number;
  /** The hadith's number, or its volume and page ("10 / 120"). */
  source: { collection: Collection; number: string };
} & ({ textAr: string; translationEn: string } | { quran: string });

/** Brief enough to learn by heart. */
const STARTER = ["ikhlas", "byYou", "name"];

const setsOf = (period: Period) => {
  const full = (items as AdhkarItem[]).filter((item) => item.period === period);
  const starter = full.filter(({ id }) => STARTER.some((name) => id === `${period}-${name}`));
  return { starter, short: full.filter(({ short }) => short), full };
};

export const ADHKAR = { morning: setsOf("morning"), evening: setsOf("evening") };

/*
The morning and evening adhkar of Hisn al-Muslim, in its order. The English and the transliteration are model-made.
A Quran passage takes its text and its meaning from Content/Quran.
*/
