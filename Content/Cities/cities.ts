import { consonantsOf, foldedWords, keyOfWords } from "./fold";
import { loadGazetteer, type City, type Gazetteer } from "./gazetteer";

export interface CityMatch {
  city: City;
  /** Its name is only like what was typed. */
  isGuess: boolean;
}

/** What to look for, in which text, and what else a line must satisfy. */
type Lookup = [lines: Gazetteer["latinKeys"], pattern: string, fits?: (index: number) => boolean];

const LONGEST_QUERY = 60;
const MOST_WORDS = 6;
const [TOWN, METROPOLIS] = [Math.cbrt(15_000), Math.cbrt(1_000_000)];

/** Words that begin many names, and alone tell nothing of which was meant. */
const COMMON_WORDS = foldedWords(
  "وادي عين رأس بئر مدينة كفر بيت دير قصر قلعة برج سوق تل بني سيدي wadi oued ain ras bir kafr",
);

type Kind = "country" | "whole" | "begun" | "otherBegun" | "slipped" | "sounded";

/** The first that finds anything is the answer. */
const ATTEMPTS: { kinds: Kind[]; isGuess?: boolean; dropsRest?: boolean }[] = [
  { kinds: ["country", "whole", "begun"] },
  { kinds: ["otherBegun"], isGuess: true },
  { kinds: ["slipped"], isGuess: true },
  // The last words may be a county or a district that we do not know.
  { kinds: ["country", "whole"], isGuess: true, dropsRest: true },
  { kinds: ["sounded"], isGuess: true },
];

/** One letter wrong, missing, extra, or swapped with the next. */
const isOneSlipApart = (a: string, b: string) => {
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  const agree = (skipA: number, skipB: number) => a.slice(same + skipA) === b.slice(same + skipB);
  return (
    agree(1, 1) || agree(1, 0) || agree(0, 1) || (a[same] === b[same + 1] && a[same + 1] === b[same] && agree(2, 2))
  );
};

/** The name from each of its words onwards. */
const endingsOf = (name: string) => foldedWords(name).map((_, first, words) => words.slice(first).join(""));

const areaKeys: Record<string, string[]> = {};

/** Whether the text begins the name of the state, of the country, or of one after the other. */
const namesAreas = (text: string, areas: City["areas"]): boolean =>
  areas.some(({ en, ar, typedAs }, index) =>
    (areaKeys[en + typedAs] ??= [en, ar, typedAs].flatMap(endingsOf)).some(
      (key) =>
        key.startsWith(text) || (text.startsWith(key) && namesAreas(text.slice(key.length), areas.slice(index + 1))),
    ),
  );

/** Each list runs from the best kind of match to the worst. */
const lookupsFor = (cities: Gazetteer, key: string): Record<Kind, Lookup[]> => {
  const isLatin = key < "\u0600";
  const keys = isLatin ? cities.latinKeys : cities.arabicKeys;
  const endsName = (index: number) => Object.values(cities.cityAt(index).names).flatMap(endingsOf).includes(key);
  const isMetropolis = (index: number) => cities.sizeOf(index) >= METROPOLIS;
  const hasSlip = (pattern: RegExp) => (index: number) =>
    !!keys
      .at(index)
      .match(pattern)
      ?.some((name) => isOneSlipApart(key, name.slice(1)));
  const [ownSlip, otherSlip] = [hasSlip(/=[^,]+/g), hasSlip(/,[^,=]+/g)];
  // One slip leaves whole either the letters before the middle one or those after it.
  const middle = (key.length - 1) >> 1;
  const [head, tail] = [key.slice(0, middle), key.slice(middle + 1)];
  const sounds = consonantsOf(key);
  const soundsAlike: Lookup = [
    cities.consonants,
    `\n${sounds}\n`,
    (index) => !isLatin || sounds.length > 4 || keys.at(index)[1] === key[0],
  ];
  const when = (isLongEnough: boolean, ...lookups: Lookup[]) => (isLongEnough ? lookups : []);

  return {
    country: [
      [keys, `=${key},`, isMetropolis],
      [keys, `##${key},`],
      [keys, `#${key},`],
    ],
    whole: [
      [keys, `=${key},`, (index) => cities.sizeOf(index) >= TOWN],
      [keys, `,${key},`, isMetropolis],
      [keys, `=${key},`],
      [keys, `,${key},`],
    ],
    begun: [[keys, `=${key}`], ...when(key.length > 3, [keys, `,${key}`, isMetropolis], [keys, `${key},`, endsName])],
    otherBegun: [[keys, `,${key}`]],
    slipped: when(
      key.length > 3,
      [keys, `=${key.replace(/^([ae]l|مدينه)/, "")},`],
      [cities.consonants, soundsAlike[1], ownSlip],
      [keys, `=${head}`, ownSlip],
      [keys, `${tail},`, ownSlip],
      [keys, `,${head}`, otherSlip],
      ...when(sounds.length > (isLatin ? 2 : 4), soundsAlike),
    ),
    sounded: when(sounds.length > 2, soundsAlike),
  };
};

/** The best matches for "Rochester", "Rochester, MN" or "Qatar". Within a kind of match, larger cities come first. */
export const matchCities = (cities: Gazetteer, typed: string, limit: number): CityMatch[] => {
  const query = typed.trim().slice(0, LONGEST_QUERY);
  const words = query.length < 2 ? [] : foldedWords(query).slice(0, MOST_WORDS);
  const beforeComma = foldedWords(query.split(/[,،]/)[0] ?? "").length || words.length;

  for (const { kinds, isGuess = false, dropsRest } of ATTEMPTS) {
    // The first words are taken for the city, and the rest for where it is.
    for (let count = Math.min(words.length, beforeComma); count > 0; count--) {
      const key = keyOfWords(words.slice(0, count)) || words.join("");
      if (dropsRest && COMMON_WORDS.includes(key)) continue;
      const lookups = lookupsFor(cities, key);
      const rest = dropsRest ? "" : words.slice(count).join("");
      const regions = rest ? new Set(cities.regions.filter(({ areas }) => namesAreas(rest, areas))) : null;
      if (regions?.size === 0) continue;

      const found: number[] = [];
      for (const [lines, pattern, fits] of kinds.flatMap((kind) => lookups[kind])) {
        const accepts = (index: number) =>
          !found.includes(index) && (!regions || regions.has(cities.regionOf(index))) && (!fits || fits(index));
        if (found.length < limit) found.push(...lines.holding(pattern, limit - found.length, accepts));
      }
      if (found.length) return found.map((index) => ({ city: cities.cityAt(index), isGuess }));
    }
  }
  return [];
};

export const searchCities = async (typed: string, limit: number): Promise<CityMatch[]> =>
  matchCities(await loadGazetteer(), typed, limit);

/*
A forgiving search over the cities' names, in Arabic, Urdu, Persian and Latin letters.
*/
