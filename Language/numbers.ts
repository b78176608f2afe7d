import { MAX_TYPED } from "./characters";

export const DIGITS = ["arabic", "western"] as const;
export type Digits = (typeof DIGITS)[number];

const ARABIC_ZERO = 0x660;

export const inDigits = (value: number | string, digits: Digits): string =>
  digits === "western"
    ? String(value)
    : String(value)
        .replace(/(\d)\.(?=\d)/g, "$1٫")
        .replace(/\d/g, (digit) => String.fromCharCode(ARABIC_ZERO + Number(digit)));

/** Western digits and a plain minus, without direction marks or surrounding space. */
export const tidyTyped = (text: string): string =>
  text
    // Both runs of digits start at a multiple of 16.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .trim();

export const parseNumber = (text: string): number | null => {
  if (text.length > MAX_TYPED) return null;
  const plain = tidyTyped(text).replace(/[,،٫]/, ".");
  return /^[-+]?(\d+(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : null;
};

const IN_THOUSANDS = /^[1-9]\d{0,2}([.,،٫٬\s]\d{3})+$/;

/** A whole number from `min` to `max`, or null. "1,000" is a thousand, and never one. */
export const parseWhole = (text: string, min: number, max: number): number | null => {
  if (text.length > MAX_TYPED) return null;
  const plain = tidyTyped(text);
  const value = parseNumber(IN_THOUSANDS.test(plain) ? plain.replace(/\D/g, "") : plain);
  return value !== null && Number.isInteger(value) && value >= min && value <= max ? value : null;
};

const COMPASS_WORDS: [RegExp, string][] = [
  [/NORTH|شمال[\u064Bا]*/, "N"],
  [/SOUTH|جنوب[\u064Bا]*/, "S"],
  [/EAST|شرق[\u064Bا]*/, "E"],
  [/WEST|غرب[\u064Bا]*/, "W"],
];

/** Tidied, with each compass word as its capital letter. */
export const tidyCoordinate = (text: string): string =>
  COMPASS_WORDS.reduce((tidied, [word, letter]) => tidied.replace(word, letter), tidyTyped(text).toUpperCase());

/** Decimal degrees or degrees, minutes and seconds, with a sign or a compass point. Null if unreadable or past 180. */
export const parseCoordinate = (text: string): number | null => {
  if (text.length > MAX_TYPED) return null;
  const [, before, sign, body, after] = /^([NSEW])?\s*([-+])?([^-+NSEW]+)([NSEW])?$/.exec(tidyCoordinate(text)) ?? [];
  const point = before ?? after;
  const isSouthOrWest = point === "S" || point === "W";
  if (!body || /[,،]\s/.test(body) || (before && after) || (sign && point && (sign === "-") !== isSouthOrWest))
    return null;

  const parts = body.split(/[\s°º˚:'"′″‘’“”]+/).filter(Boolean);
  let degrees = 0;
  for (const [index, part] of parts.entries()) {
    const value = parseNumber(part);
    if (value === null || (index > 0 && value >= 60) || (index < parts.length - 1 && value % 1)) return null;
    degrees += value / 60 ** index;
  }
  if (parts.length < 1 || parts.length > 3 || degrees > 180) return null;
  return sign === "-" || isSouthOrWest ? 0 - degrees : degrees;
};

/*
Numbers as they are shown, and as people type them.
*/
