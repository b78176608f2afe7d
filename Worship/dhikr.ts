import type { DhikrPhrase } from "../Content/Adhkar/phrases";
import { countCharacters, trimTyped } from "../Language/characters";
import { parseWhole, tidyTyped } from "../Language/numbers";

export const DHIKR_LIMITS = { target: 10_000, text: 200, phrases: 200, days: 30 };

/** Counting goes on past the target in rounds. A round stays full until the tap that begins the next. */
export const roundOf = (count: number, target: number) => {
  const round = Math.max(1, Math.ceil(count / target));
  return { round, counted: count - (round - 1) * target };
};

export const parseTarget = (text: string): number | null => parseWhole(text, 1, DHIKR_LIMITS.target);

export const tidyPhrase = (text: string): string => trimTyped(text.replace(/\s+/g, " "));

const lettersOf = (text: string) =>
  tidyTyped(text.normalize("NFD"))
    .replace(/[\s\u0640\u064B-\u065F\u0670]/g, "")
    .toLowerCase();

/** Vowel marks, spacing and case make no difference. */
export const isSamePhrase = (a: string, b: string): boolean => lettersOf(a) === lettersOf(b);

export const phraseProblem = (text: string, others: DhikrPhrase[]) => {
  if (!lettersOf(text)) return "blank";
  if (countCharacters(tidyPhrase(text)) > DHIKR_LIMITS.text) return "long";
  return others.some(({ textAr, textEn }) => isSamePhrase(text, textAr) || isSamePhrase(text, textEn)) ? "known" : null;
};

/*
The dhikr counter's rounds, and what it takes as a phrase or a target.
*/
