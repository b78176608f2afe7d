const swapping = (table: Record<string, string>) => {
  const pattern = new RegExp(Object.keys(table).join("|"), "g");
  return (text: string) => text.replace(pattern, (found) => table[found] ?? found);
};

/** From each group's first letter, and the others that become it. */
const tableOf = (groups: string) =>
  Object.fromEntries(groups.split(" ").flatMap(([first = "", ...others]) => others.map((other) => [other, first])));

// Persian, Urdu and Maghrebi letters become those that Arabic writes in their place.
const withPlainLetters = swapping({
  ...tableOf("oø lł dđ iı aə اٱ هةۃہھە يىیےې كکڪ بپ تٹ دڈ رڑ نں غگڭݣ جژ فڤ قڨ"),
  æ: "ae",
  ß: "ss",
  چ: "تش",
});

const ARTICLE = /^([ae](l|d|dh|n|r|s|sh|ch|t|th|z)|ال?)$/;

/** Plain letters only, without the Arabic article. Decomposing takes accents and hamzas off their letters. */
export const foldedWords = (text: string): string[] =>
  withPlainLetters(text.normalize("NFKD").toLowerCase())
    .split(/[\s,،/(\u2010-\u2015-]+/)
    .map((word) => word.replace(/[^a-z\u0627-\u063A\u0641-\u064A]+/g, "").replace(/^ال(?=.)/, ""))
    .filter(Boolean);

export const keyOfWords = (words: string[]): string =>
  words.filter((word) => words.length < 2 || !ARTICLE.test(word)).join("");

export const fold = (text: string): string => keyOfWords(foldedWords(text));

const asSounds = swapping({
  تش: "s",
  tch: "s",
  sch: "s",
  ch: "s",
  ce: "s",
  ci: "s",
  dj: "k",
  ph: "f",
  x: "ks",
  ...tableOf("bبp tتطث dدضذظ sسصشزz kكقخغجcqgj fفv lل mم nن rر"),
});

/** The consonants of a folded name, with those that transliteration confuses made one. Both scripts give the same. */
export const consonantsOf = (key: string): string =>
  asSounds(key)
    .replace(/[^btdskflmnr]/g, "")
    .replace(/(.)\1+/g, "$1");

/*
Makes the ways of spelling one name compare equal.
*/
