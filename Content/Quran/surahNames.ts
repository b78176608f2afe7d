import { meaningsOfName, surahName, SURAHS } from "./divisions";
import { foldArabic, foldEnglish } from "./spelling";

/** Other names in common use. */
const ALSO_CALLED: Record<number, string[]> = {
  3: ["Ali Imran", "Ale Imran", "Family of Imran", "The Family of Imran", "Imran", "عمران"],
  9: ["Bara'a", "براءة"],
  17: ["Bani Isra'il"],
  36: ["ياسين"],
  67: ["Tabarak", "تبارك"],
  76: ["Ad-Dahr", "الدهر"],
  78: ["Amma", "عم"],
  94: ["Al-Inshirah", "الانشراح"],
  111: ["Al-Lahab", "اللهب"],
};

/** "Yaseen" and "Ya-Sin", or "Baqarah" and "Bakara", come out the same. */
const foldLatin = (name: string) =>
  name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z]/g, "")
    .replace(/ee|y/g, "i")
    .replace(/[ow]/g, "u")
    .replaceAll("e", "a")
    .replaceAll("q", "k")
    .replace(/(.)th/g, "$1s")
    .replace(/(.)\1+/g, "$1")
    .replace(/(..a)h$/, "$1");

/** With and without its article. */
const spellingsOf = (name: string) =>
  [name, name.replace(/^(ال|[ae](l|n|r|sh?|t|dh?|z)[- ])/i, "")].map((each) => foldArabic(each) + foldLatin(each));

/** Many say "Kahaf" for Kahf and "Fajar" for Fajr. */
const withoutLastVowel = (folded: string) => folded.replace(/([aiu][^aiu])a([^aiu])$/, "$1$2");

const bareEnglish = (name: string) => foldEnglish(name).replace(/^the /, "");

/** It folds to the same letters as some surahs begin with, and names none. */
const ALLAH = /^(allah|الله)$/i;

let known: string[][] | undefined;
let knownMeanings: string[][] | undefined;

/** The surahs with this name, in Arabic or by its English meaning, and then those whose name begins so. */
export const surahsNamed = (typed: string): number[] => {
  if (ALLAH.test(typed)) return [];
  const meanings = (knownMeanings ??= SURAHS.map((surah) => meaningsOfName(surah).map(bareEnglish)));
  const english = bareEnglish(typed);
  const all = (known ??= SURAHS.map((surah) =>
    [surahName(surah, "ar"), surahName(surah, "en"), ...(ALSO_CALLED[surah] ?? [])].flatMap(spellingsOf),
  ));
  const wanted = spellingsOf(typed).filter((sought) => sought.length >= Math.min(2, typed.length || 1));
  const where = (fits: (name: string, sought: string) => boolean, spellings = wanted) =>
    spellings.flatMap((sought) => SURAHS.filter((surah) => all[surah - 1]?.some((name) => fits(name, sought))));
  return [
    ...new Set([
      ...where((name, sought) => name === sought),
      ...SURAHS.filter((surah) => meanings[surah - 1]?.includes(english)),
      ...where((name, sought) => name.startsWith(sought)),
      ...where((name, sought) => name === sought, wanted.map(withoutLastVowel)),
    ]),
  ];
};

/*
Finds a surah by its name, as people spell it in Arabic or Latin letters.
*/
