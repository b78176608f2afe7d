import { isFields, type Fields } from "./migrations/migration";

/** Undefined unless it is JSON. */
export const parseJson = (text: string | null | undefined): unknown => {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
};

/** What comes before the place where a text is cut short or stops being JSON. Undefined if nothing does. */
export const parseJsonStart = (text: string): unknown => {
  const ends: { index: number; closers: string }[] = [];
  let closers = "";
  for (const { 0: token, index } of text.matchAll(/"[^"\\]*(?:\\.[^"\\]*)*"?|[[\]{},]/g)) {
    if (token === "[" || token === "{") closers = (token === "[" ? "]" : "}") + closers;
    else if (!token.startsWith('"')) {
      ends.push({ index, closers });
      if (token !== ",") closers = closers.slice(1);
    }
  }
  // A number at the very end may have lost digits.
  if (!/\d$/.test(text)) ends.push({ index: text.length, closers });

  const longestOf = (some: typeof ends): unknown => {
    const middle = some.length >> 1;
    const end = some[middle];
    if (!end) return undefined;
    const value = parseJson(text.slice(0, end.index) + end.closers);
    return value === undefined ? longestOf(some.slice(0, middle)) : (longestOf(some.slice(middle + 1)) ?? value);
  };
  return longestOf(ends);
};

/** The keys that JSON keeps. */
export const keysOf = (fields: Fields): string[] => Object.keys(fields).filter((key) => fields[key] !== undefined);

/** Whether two values are the same JSON, in any order of keys. */
export const isSameJson = (one: unknown, other: unknown): boolean => {
  if (one === other) return true;
  if (Array.isArray(one) && Array.isArray(other))
    return one.length === other.length && one.every((item, index) => isSameJson(item, other[index]));
  if (!isFields(one) || !isFields(other)) return false;
  for (const key in one) if (!isSameJson(one[key], other[key])) return false;
  for (const key in other) if (one[key] === undefined && other[key] !== undefined) return false;
  return true;
};

/** The text's length and its 32-bit FNV-1a hash. */
export const checksum = (text: string): string => {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return text.length.toString(36) + (hash >>> 0).toString(36);
};

/*
Reading and comparing JSON that may be damaged.
*/
