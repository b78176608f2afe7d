import { LONGEST_QUERY, lookUp } from "./lookUp";
import { LOAD_EDITION, type Edition } from "./meanings";
import { isSameAyah, referenceAt, textOf, type Reference } from "./pages";
import { wordsOf } from "./script";
import { foldArabic, foldEnglish, skeletonOf } from "./spelling";

export interface Match extends Reference {
  language: "ar" | "en";
  /** A few words from where it matches. */
  excerpt: string;
}

const SHORTEST_SKELETON = 4;
const EXCERPT = { before: 3, ar: 8, en: 16 };

const padded = (text: string) => ` ${text} `;

const holding = (texts: string[], word: string) => {
  const indexes: number[] = [];
  texts.forEach((text, index) => text.includes(word) && indexes.push(index));
  return indexes;
};

/** `share` says how far through the words the match is. */
const excerptOf = (words: string[], share: number, length: number) => {
  let rest = share * words.join(" ").length;
  const found = words.findIndex((word) => (rest -= word.length + 1) < 0);
  const from = Math.max(0, Math.min(found - EXCERPT.before, words.length - length));
  return [from > 0 && "…", ...words.slice(from, from + length), from + length < words.length && "…"]
    .filter(Boolean)
    .join(" ");
};

const prepare = async () => {
  const [{ default: folded }, itani, pickthall] = await Promise.all([
    import("./folded.json"),
    LOAD_EDITION.itani(),
    LOAD_EDITION.pickthall(),
  ]);
  const arabic = (texts: string[]) =>
    ({ language: "ar", texts, words: (index: number) => wordsOf(textOf(referenceAt(index))) }) as const;
  const english = (meaningAt: (index: number) => string) => {
    const texts = folded.map((_, index) => padded(foldEnglish(meaningAt(index))));
    return { language: "en", texts, words: (index: number) => meaningAt(index).split(" ") } as const;
  };
  const spelt = arabic(folded.map(padded));
  const skeletons = arabic(folded.map(skeletonOf));
  const translations = [english(itani), english(pickthall)];

  /** What a text must hold, from the closest match to the loosest. */
  const roundsFor = (typed: string, edition?: Edition) => {
    const [inArabic, inEnglish] = [foldArabic(typed.normalize("NFKC")), foldEnglish(typed)];
    if (inArabic.length > 1) {
      const skeleton = skeletonOf(inArabic);
      return [
        { source: spelt, parts: [padded(inArabic)] },
        // "And", "the" and "by" join the word that follows.
        { source: spelt, parts: [inArabic] },
        ...(skeleton.length < SHORTEST_SKELETON ? [] : [{ source: skeletons, parts: [skeleton], isLastResort: true }]),
        { source: spelt, parts: inArabic.split(" "), isLastResort: true },
      ];
    }
    if (inEnglish.length < 2) return [];
    const sources = edition === "pickthall" ? [...translations].reverse() : translations;
    return [[padded(inEnglish)], [` ${inEnglish}`], inEnglish.split(" ").map((word) => ` ${word}`)].flatMap((parts) =>
      sources.map((source) => ({ source, parts, isLastResort: false })),
    );
  };

  return (typed: string, limit: number, edition?: Edition): Match[] => {
    const found = new Map<number, Match>();
    const narrowed = new Map<unknown, number[]>();
    for (const { source, parts, isLastResort } of roundsFor(typed.slice(0, LONGEST_QUERY), edition)) {
      if (isLastResort && found.size) break;
      const { language, texts, words } = source;
      const [lead = ""] = parts;
      // One pass for the longest word leaves few ayat for all of a source's rounds.
      const longest = parts.flatMap((part) => part.split(" ")).reduce((a, b) => (b.length > a.length ? b : a));
      if (!narrowed.has(source)) narrowed.set(source, holding(texts, longest));
      for (const index of narrowed.get(source) ?? []) {
        if (found.size >= limit) return [...found.values()];
        const text = texts[index] ?? "";
        if (found.has(index) || !parts.every((part) => text.includes(part))) continue;
        const excerpt = excerptOf(words(index), text.indexOf(lead) / text.length, EXCERPT[language]);
        found.set(index, { ...referenceAt(index), language, excerpt });
      }
    }
    return [...found.values()];
  };
};

let preparing: ReturnType<typeof prepare> | undefined;

/** Gives a function that finds ayat by their Arabic or English words, best first. */
export const loadWordSearch = () =>
  (preparing ??= prepare().catch((error: unknown) => {
    preparing = undefined;
    throw error;
  }));

export const searchQuran = async (typed: string, limit = 20): Promise<Reference[]> => {
  const { destinations, isByNumber } = lookUp(typed);
  const matches = isByNumber ? [] : (await loadWordSearch())(typed, limit);
  return [...destinations, ...matches.filter((match) => !destinations.some((each) => isSameAyah(each, match)))]
    .slice(0, limit)
    .map(({ surah, ayah }) => ({ surah, ayah }));
};

/*
Search over all the ayat, in everyday Arabic spelling or in English.
*/
