/** From the mushaf's spelling to today's. They need the vowel marks, so typed text mostly passes through. */
const EVERYDAY: [RegExp, string][] = [
  // "O" is joined to the name that follows it.
  [/(^| |^\u0648\u064E| \u0648\u064E)\u064A\u064E\u0640\u0670/g, "$1يا "],
  // A waw or ya that is read as an alif, as in "salat" and "Tawrat".
  [/\u0648\u0670(?:\u0627\u06DF)?|\u0649\u0670(?=\u0653?[\u0621-\u064A])/g, "ا"],
  // A hamza that has no seat, where today it has an alif.
  [/(\u0633\u0652)\u0640[\u064E\u0654]{2}|(\u0631\u064E)\u0621\u064E/g, "$1$2ا"],
  // The long vowel of a pronoun is not written; other small letters are.
  [/(\u0647[\u064F\u0650])[\u06E5\u06E6]/g, "$1"],
  [/[\u06E6\u06E7]/g, "ي"],
  [/\u0670/g, "ا"],
  [/[\u0640\u064B-\u065F\u06D6-\u06ED\u061C\u200B-\u200F\u202A-\u202F\u2066-\u2069\uFEFF]/g, ""],
];

/** Letters that people type for one another, on Arabic, Persian and Urdu keyboards. */
const ALIKE: [RegExp, string][] = [
  [/[آأإٱ]/g, "ا"],
  [/[ىیےئ]/g, "ي"],
  [/ؤ/g, "و"],
  [/[ةۃہھە]/g, "ه"],
  [/ک/g, "ك"],
  [/ء/g, ""],
  [/([اوي])\1+/g, "$1"],
  [/[^\u0627-\u064A]+/g, " "],
];

/** Words whose spelling today follows no rule, and words that the mushaf ends with an open ta. */
const EXCEPTIONS: [RegExp, string][] = [
  [/رحمان/g, "رحمن"],
  [/اليل/g, "الليل"],
  [/ذالك/g, "ذلك"],
  [/ها(ذا|ذه|ذين|ولا|كذا)/g, "ه$1"],
  [/لاكن/g, "لكن"],
  [/الاه/g, "اله"],
  [/اولايك/g, "اوليك"],
  [/(رحم|نعم|لعن|سن|فطر|بقي|معصي|شجر|كلم)ت (?=ال|رب)/g, "$1ه "],
  [/امرات /g, "امراه "],
];

/** Arabic letters move down to ASCII, which takes half the room in Hermes bytecode. */
const narrowed = (text: string) =>
  text.replace(/[^ ]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - 0x627 + 0x41));

/** What search compares of Arabic: bare words in everyday spelling. */
export const foldArabic = (text: string): string =>
  narrowed(
    [...EVERYDAY, ...ALIKE, ...EXCEPTIONS].reduce((folded, [from, to]) => folded.replace(from, to), text).trim(),
  );

const WEAK = new RegExp(`[ ${narrowed("اوي").replace(/\W/g, "\\$&")}]+`, "g");

/** Folded Arabic without spaces, long vowels or doubled letters, which is where spellings still differ. */
export const skeletonOf = (folded: string): string => folded.replace(WEAK, "").replace(/(.)\1+/g, "$1");

/** What search compares of English. One translation says "God" and the other "Allah". */
export const foldEnglish = (text: string): string =>
  text
    .toLowerCase()
    .replace(/ ?[^a-z ][^a-z]*| {2,}/g, " ")
    .replaceAll("allah", "god")
    .trim();

/*
Makes what people type compare equal to the text. Nothing that it returns is ever shown.
*/
