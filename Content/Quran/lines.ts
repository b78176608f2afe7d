import { ayatOnPage, type Ayah } from "./pages";
import print from "./print.json";
import { drawn, ornamentOf, wordsOf } from "./script";

/** What one ayah has on one line: some of its words, or its ornament. */
export interface Piece extends Ayah {
  isOrnament: boolean;
}

export interface HeadingLine {
  kind: "surah" | "basmala";
  surah: number;
  words: Ayah[];
}

export interface AyatLine {
  kind: "ayat";
  words: Ayah[];
  pieces: Piece[];
  /** In ems of Amiri Quran, with plain spaces. */
  width: number;
  isCentred: boolean;
}

export const LINES_ON_PAGE = 15;
/** Letters drawn wider than this look stretched, so the spaces take up the rest. */
const WIDEST_SCALE = 1.1;

const piecesOf = (parts: Piece[]): Piece[] => {
  const pieces: Piece[] = [];
  for (const part of parts) {
    const last = pieces.at(-1);
    if (last && !last.isOrnament && !part.isOrnament) last.text += ` ${part.text}`;
    else pieces.push({ ...part });
  }
  return pieces;
};

export const linesOnPage = (page: number): (HeadingLine | AyatLine)[] => {
  const rest = ayatOnPage(page).flatMap(({ surah, ayah, text }) => [
    ...wordsOf(text).map((word) => ({ surah, ayah, text: word, isOrnament: false })),
    { surah, ayah, text: ornamentOf(ayah), isOrnament: true },
  ]);
  // A surah's name is "s,18" and its basmala "b,18". "j,9,17.03" is nine words or ornaments, justified; "c" centres.
  return (print.pages[page - 1]?.split(" ") ?? []).map((written) => {
    const [code, number, width] = written.split(",");
    if (!width) return { kind: code === "s" ? "surah" : "basmala", surah: Number(number), words: [] };
    const own = rest.splice(0, Number(number));
    const words = own.flatMap(({ isOrnament, ...word }) => (isOrnament ? [] : word));
    return { kind: "ayat", words, pieces: piecesOf(own), width: Number(width), isCentred: code === "c" };
  });
};

/** How a line fills `room` ems. React Native has no word spacing, so a space is widened with hair spaces. */
export const fitLine = ({ pieces, width, isCentred }: AyatLine, room: number) => {
  const gaps = pieces.flatMap(({ text }) => drawn(text).split(" ")).length - 1;
  const hairs = isCentred ? 0 : Math.max(0, Math.ceil((room / WIDEST_SCALE - width) / gaps / print.hairSpace));
  const scale = room / (width + gaps * hairs * print.hairSpace);
  return {
    scale: isCentred ? Math.min(1, scale) : scale,
    space: ` ${"\u200A".repeat(hairs)}`,
    spaceWidth: print.space + hairs * print.hairSpace,
  };
};

/*
The lines of the printed page. They were measured when print.json was made, so the phone measures nothing.
*/
