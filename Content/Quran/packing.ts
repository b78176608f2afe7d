export interface Packed {
  /** The character that each stand-in stands for. */
  characters: Record<string, string>;
  /** A line for each entry. */
  text: string;
}

const STAND_INS = [..."0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz"];
const BEYOND_ASCII = /[^\n -~]/g;

export const packed = (entries: string[]): Packed => {
  const text = entries.join("\n");
  const [wide, free] = [[...new Set(text.match(BEYOND_ASCII))], STAND_INS.filter((each) => !text.includes(each))];
  const standInFor = (character: string) => free[wide.indexOf(character)] ?? character;
  return {
    characters: Object.fromEntries(wide.map((each) => [standInFor(each), each])),
    text: text.replace(BEYOND_ASCII, standInFor),
  };
};

/** An entry is restored only when it is asked for. */
export const unpacked = ({ characters, text }: Packed) => {
  const [lines, standIns] = [text.split("\n"), new RegExp(`[${Object.keys(characters).join("")}]`, "g")];
  const restored = (line = "") => line.replace(standIns, (standIn) => characters[standIn] ?? standIn);
  return { at: (index: number) => restored(lines[index]), all: () => lines.map(restored) };
};

export type Entries = ReturnType<typeof unpacked>;

/*
Hermes stores a text that is all ASCII at half the size, so every other character is written as a letter or digit that
the text does not use.
*/
