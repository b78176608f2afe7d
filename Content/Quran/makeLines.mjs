// Breaks Tanzil's text where the print does, and measures each line in the app's font.
import * as harfbuzz from "harfbuzzjs";

import { drawn, ornamentOf, wordsOf } from "./script.ts";

const CENTRED = -1;
/** In ems. The print fills a shorter line by drawing its letters out, which the font cannot. */
const SHORTEST_JUSTIFIED = 10;

const measurerFor = (fontFile) => {
  const face = new harfbuzz.Face(new harfbuzz.Blob(fontFile));
  const [font, buffer] = [new harfbuzz.Font(face), new harfbuzz.Buffer()];
  return (text) => {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    return buffer.getGlyphPositions().reduce((sum, { xAdvance }) => sum + xAdvance, 0) / face.upem;
  };
};

/** The line of each of an ayah's words, and then of its ornament. Nothing else is taken from the source. */
const lineNumbers = (surah, ayah, runs) => {
  // A sajda sign stays with its word, even in 38:24, where the source starts a line with it.
  const numbers = runs.flatMap(({ l, t }) => wordsOf(t.replace("\u06E9", "")).map(() => l));
  if (surah !== 13 || ayah !== 37) return numbers;
  // Here the source lacks the ornament, and starts line 7 a word earlier than the print.
  return [numbers[0], ...numbers];
};

export const makeLines = (verses, { suras }, fontFile) => {
  const widthOf = measurerFor(fontFile);
  const pages = [];
  const linesOf = (page) => (pages[page - 1] ??= []);

  for (const [index, { ayas }] of suras.entries()) {
    const headings = ayas.slice(0, 2).filter(({ r }) => r[0].t);
    for (const [row, { p, r }] of headings.entries()) linesOf(p)[r[0].l - 1] = `${row ? "b" : "s"},${index + 1}`;
  }

  for (const { surah, ayah, text } of verses) {
    const { p, r } = suras[surah - 1].ayas[ayah + 1];
    const [words, numbers] = [wordsOf(text), lineNumbers(surah, ayah, r)];
    if (numbers.length !== words.length + 1) throw new Error(`The print's words differ from ours at ${surah}:${ayah}`);
    for (const { l, s } of r) {
      const line = (linesOf(p)[l - 1] ??= { count: 0, widths: [], isCentred: s === CENTRED });
      const own = words.filter((_, index) => numbers[index] === l);
      if (own.length) line.widths.push(widthOf(drawn(own.join(" "))));
      // Its digits take no room of their own.
      if (numbers.at(-1) === l) line.widths.push(widthOf(ornamentOf(ayah)[0]));
      line.count += numbers.filter((number) => number === l).length;
    }
  }

  const space = widthOf(" ");
  const written = ({ isCentred, count, widths }) => {
    const width = widths.reduce((sum, each) => sum + space + each);
    return [isCentred || width < SHORTEST_JUSTIFIED ? "c" : "j", count, width.toFixed(2)].join();
  };
  return {
    space,
    hairSpace: widthOf("\u200A"),
    pages: pages.map((lines) => lines.map((line) => (line.widths ? written(line) : line)).join(" ")),
  };
};
