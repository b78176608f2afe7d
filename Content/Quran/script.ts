/** An ayah's words. A pause or sajda sign stays with the word before it, and a hizb's star with the word after. */
export const wordsOf = (text: string): string[] => text.match(/(?:\u06DE )?\S+(?: [\u06D6-\u06DC\u06E9])*/g) ?? [];

/** Tanzil's text as Amiri Quran needs it. Only for drawing: what is stored, copied or spoken stays as it is. */
export const drawn = (text: string): string =>
  text
    // A pause sign sits on its word.
    .replace(/ (?=[\u06D6-\u06DC])/g, "")
    // The font has no place for the hamza in the fourth word of 2:72, and its author writes it on the line.
    .replace(/\u0631\u064E\u0670\u0654/g, "\u0631\u064E\u202F\u0670\u0621")
    // After a letter that does not join, a small alif with a madda overprints the vowel, as in the name Israel.
    .replace(/([\u0621\u062F-\u0632\u0648]\u0651?\u064E)(?=\u0670\u0653)/g, "$1\u202F");

/** The font draws the number inside the ornament only when both are in one run of text. */
export const ornamentOf = (ayah: number): string =>
  `\u06DD${String(ayah).replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)))}`;

/*
How the text divides into words, and how it is drawn. The generator measures lines with the same functions.
*/
