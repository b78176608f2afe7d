import { AJZA, ayahCount, startOfJuz, startOfPage, SURAHS } from "./divisions";
import { isSameAyah, PAGE_COUNT, type Reference } from "./pages";
import { surahsNamed } from "./surahNames";

type Division = "surah" | "page" | "juz";

export interface Destination extends Reference {
  kind: Division | "ayah";
  number: number;
}

/** What was asked for does not exist: there are only `count` of them, in this surah if it is an ayah. */
export interface Missing {
  kind: Destination["kind"];
  count: number;
  surah?: number;
}

interface Found {
  destinations: Destination[];
  missing?: Missing;
}

const DIVISIONS: Record<Division, { word: RegExp; count: number; start: (number: number) => Reference }> = {
  page: { word: /^(page|pg?|(ال)?صفح[ةه])$/, count: PAGE_COUNT, start: startOfPage },
  surah: {
    word: /^(s(u|oo)ra[ht]?|chapter|(ال)?سور[ةه])$/,
    count: SURAHS.length,
    start: (surah) => ({ surah, ayah: 1 }),
  },
  juz: { word: /^(juz+['’u]?|para|(ال)?جزء)$/, count: AJZA.length, start: startOfJuz },
};
const KINDS = Object.keys(DIVISIONS) as Division[];

const AYAH_WORD = /^(aya[ht]?|verse|q|quran|(ال)?[آاأ]ي[ةه])$/;
const KURSI = /kursi|الكرس[يى]/;

const division = (kind: Division, number: number): Found => {
  const { count, start } = DIVISIONS[kind];
  if (number < 1 || number > count) return { destinations: [], missing: { kind, count } };
  const { surah, ayah } = start(number);
  return { destinations: [{ kind, number, surah, ayah }] };
};

const ayahIn = (surah: number, ayah: number): Found => {
  const count = ayahCount(surah);
  if (!count) return division("surah", surah);
  return ayah < 1 || ayah > count
    ? { destinations: [], missing: { kind: "ayah", count, surah } }
    : { destinations: [{ kind: "ayah", number: ayah, surah, ayah }] };
};

const anyOf = (all: Found[]): Found => {
  const destinations = all.flatMap((found) => found.destinations);
  return destinations.length ? { destinations } : { destinations, missing: all[0]?.missing };
};

/** A juz that begins with a surah goes by its name, as Juz Amma does. */
const ajzaNamed = (name: string) =>
  surahsNamed(name).flatMap((surah) => AJZA.filter((juz) => isSameAyah({ surah, ayah: 1 }, startOfJuz(juz))));

const find = (text: string): Found => {
  if (KURSI.test(text)) return ayahIn(2, 255);

  const [first, second] = (text.match(/\d+/g) ?? []).map(Number);
  const words: string[] = text.match(/\p{L}[\p{L}\p{M}'’-]*/gu) ?? [];
  const named = KINDS.filter((kind) => words.some((word) => DIVISIONS[kind].word.test(word)));
  const name = words
    .filter((word) => !AYAH_WORD.test(word) && !named.some((kind) => DIVISIONS[kind].word.test(word)))
    .join(" ");

  if (first === undefined && named.includes("juz")) return anyOf(ajzaNamed(name).map((juz) => division("juz", juz)));
  if (first === undefined) return anyOf(surahsNamed(name).map((surah) => division("surah", surah)));
  if (named.includes("page") || named.includes("juz")) return anyOf(named.map((kind) => division(kind, first)));
  const isRange = !!name && /\d\s?[-–]\s?\d/.test(text) && !text.includes(":");
  if (second !== undefined && !isRange) return ayahIn(first, second);
  if (name) return anyOf(surahsNamed(name).map((surah) => ayahIn(surah, first)));
  return anyOf((named.length ? named : KINDS).map((kind) => division(kind, first)));
};

/** Nothing past this is compared. */
export const LONGEST_QUERY = 1000;

/** `isByNumber` says that the answer is whole, so there are no words to search for. */
export const lookUp = (typed: string) => {
  const text = typed
    .slice(0, LONGEST_QUERY)
    .toLowerCase()
    // Both runs of Arabic digits start at a multiple of 16.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\p{Cf}\u064B-\u0652]/gu, "");
  const found = find(text);
  return { ...found, isByNumber: /\d/.test(text) && (!!found.missing || found.destinations.length > 0) };
};

/*
Reads a surah's name, a number, "page 50", "juz 7", "2:255" or "Baqara 255". Nothing here loads the text.
*/
