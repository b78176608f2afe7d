import { createHash } from "node:crypto";

import { quarterOnPage, span } from "../../Content/Quran/divisions";
import { fitLine, linesOnPage } from "../../Content/Quran/lines";
import { basmala, isSameAyah } from "../../Content/Quran/pages";
import { drawn } from "../../Content/Quran/script";

const pages = span(1, 604).map((page) => linesOnPage(page));
const lines = pages.flat().filter(({ kind }) => kind === "ayat");
const kindsOn = (page) => pages[page - 1].map(({ kind }) => kind[0]).join("");

test("the lines, read in order, are exactly Tanzil's text, with each ayah's number after it", () => {
  const fromWords = lines
    .flatMap(({ words }) => words)
    .map((word, index, all) => word.text + (isSameAyah(word, all[index + 1]) ? " " : "\n"));
  const fromPieces = lines.flatMap(({ pieces }) => pieces).map(({ text, isOrnament }) => (isOrnament ? "\n" : text));
  for (const text of [fromWords.join(""), fromPieces.join(" ").replace(/ \n ?/g, "\n")]) {
    expect(createHash("sha256").update(text.trimEnd()).digest("hex")).toBe(
      "3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66",
    );
  }
});

test("every page but the first two has 15 lines, with the headings where the print has them", () => {
  expect(pages.map(({ length }) => length)).toEqual([8, 8, ...Array(602).fill(15)]);
  expect([1, 76, 77, 187, 604].map(kindsOn)).toEqual([
    "saaaaaaa",
    "aaaaaaaaaaaaaas",
    "baaaaaaaaaaaaaa",
    "saaaaaaaaaaaaaa",
    "sbaasbaaasbaaaa",
  ]);
  expect(pages.flat().flatMap(({ kind, surah }) => (kind === "surah" ? surah : []))).toEqual(span(1, 114));
});

test("line 7 of page 254 starts with the tenth word of 13:37", () => {
  expect(pages[253][5].words).toHaveLength(9);
  expect(pages[253][6].pieces.map(({ ayah, isOrnament }) => [ayah, isOrnament])).toEqual([
    [37, false],
    [37, true],
    [38, false],
  ]);
});

test("no line is drawn more than a tenth wider than its letters are", () => {
  for (const room of [15, 17.4, 21])
    expect(Math.max(...lines.map((line) => fitLine(line, room).scale))).toBeLessThanOrEqual(1.1001);
});

test("the basmala has a shadda on its first letter before surahs 95 and 97 alone", () => {
  expect(span(1, 114).filter((surah) => basmala(surah).startsWith("\u0628\u0651\u0650"))).toEqual([95, 97]);
});

test("drawing adds only spaces, except for the hamza of 2:72", () => {
  const words = lines.flatMap((line) => line.words);
  const bare = (text) => text.replace(/[ \u202F]/g, "");
  expect(words.filter(({ text }) => bare(drawn(text)) !== bare(text))).toMatchObject([{ surah: 2, ayah: 72 }]);
  const israel = words.filter(({ text }) => text.includes("\u0633\u0652\u0631\u064E\u0670\u0653"));
  expect(israel.map(({ text }) => drawn(text).includes("\u202F\u0670"))).toEqual(Array(43).fill(true));
});

test("all 240 quarters are marked on a page", () => {
  expect(span(1, 604).map(quarterOnPage).filter(Boolean)).toHaveLength(240);
  expect([3, 5, 11, 591].map(quarterOnPage)).toEqual([
    null,
    { hizb: 1, quarter: 1 },
    { hizb: 2, quarter: 0 },
    { hizb: 60, quarter: 0 },
  ]);
});
