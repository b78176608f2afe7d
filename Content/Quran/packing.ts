export interface Packed {
  /** Each of `standIns` is written for the character at the same place in `originals`. */
  standIns: string;
  originals: string;
  entries: string[];
}

const ASCII = Array.from({ length: 127 }, (_, index) => String.fromCharCode(127 - index));

const swapping = (from: string, to: string) => {
  const swaps = new Map([...from].map((character, index) => [character, to.charAt(index)]));
  const any = new RegExp(`[${from.replace(/[\\\]^-]/g, "\\$&")}]`, "g");
  return (text: string) => text.replace(any, (character) => swaps.get(character) ?? character);
};

export const pack = (entries: string[]): Packed => {
  const used = new Set(entries.join(""));
  const originals = [...used].filter((character) => character > "\x7f").join("");
  const free = ASCII.filter((character) => !used.has(character)).join("");
  if (free.length < originals.length) throw new Error("The text has too many different characters to pack");
  const standIns = free.slice(0, originals.length);
  return { standIns, originals, entries: entries.map(swapping(originals, standIns)) };
};

/** Gives a function from an index to that entry, exactly as it was packed. */
export const unpacking = ({ standIns, originals, entries }: Packed) => {
  const restore = swapping(standIns, originals);
  return (index: number): string => restore(entries[index] ?? "");
};

/*
Long texts as ASCII. Hermes stores any other string in two bytes a character, which would add 2 MB to the app.
*/
