const SAME_LETTERS: Record<string, string> = {
  ø: "o",
  æ: "ae",
  ß: "ss",
  ł: "l",
  đ: "d",
  ı: "i",
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ک: "ك",
  ٱ: "ا",
};
const VARIANT = new RegExp(`[${Object.keys(SAME_LETTERS).join("")}]`, "g");

/** Leaves only plain letters, "|" and line breaks. Decomposing takes accents and hamzas off their letters. */
export const fold = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(VARIANT, (letter) => SAME_LETTERS[letter] ?? letter)
    .replace(/[^a-z\u0627-\u063A\u0641-\u064A|\n]+/g, "");

/*
Makes the ways of spelling one name compare equal.
*/
