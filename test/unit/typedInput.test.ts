import { countCharacters, trimTyped } from "../../Language/characters";
import { parseAxis, parsePair } from "../../Language/coordinates";
import { parseCoordinate, parseNumber, parseWhole } from "../../Language/numbers";

test.each(["15", " 15 ", "١٥", "۱۵", "\u200F١٥\u200E", "15.0", "015", "\u00A015"])("%j is fifteen", (text) => {
  expect(parseWhole(text, 0, 60)).toBe(15);
});

test.each(["", " ", "61", "-1", "1.5", "١٫٥", "1e1", "0x10", "1 5", "ten"])(
  "%j is not a whole number up to 60",
  (text) => {
    expect(parseWhole(text, 0, 60)).toBeNull();
  },
);

test.each(["17.5", "17,5", "١٧،٥", "١٧٫٥", "۱۷٫۵", " \u2067١٧.٥\u2069 "])("%j is seventeen and a half", (text) => {
  expect(parseNumber(text)).toBe(17.5);
});

test.each(["1,000", "1.000", "١٬٠٠٠", "١،٠٠٠", "1 000"])("%j is a thousand, and never one", (text) => {
  expect([parseWhole(text, 1, 9999), parseWhole(text, 1, 604)]).toEqual([1000, null]);
});

test("no parser reads more than 1,000 code units", () => {
  const readings = (text) => [parseNumber(text), parseWhole(text, 0, 60), parseCoordinate(text)];
  expect(readings("15".padStart(1000, "0"))).toEqual([15, 15, 15]);
  expect(readings("15".padStart(1001, "0"))).toEqual([null, null, null]);
  expect(readings(`${"1".repeat(64_000)}x`)).toEqual([null, null, null]);
});

test("signs that take no room neither make a name nor hide its length", () => {
  expect(trimTyped(" \u200B\u200F ")).toBe("");
  expect(trimTyped(" الفجر ")).toBe("الفجر");
  expect(countCharacters("\u200B".repeat(200_000))).toBe(200_000);
});

test.each([
  ["21.4225", 21.4225],
  ["21,4225", 21.4225],
  ["٢١٫٤٢٢٥", 21.4225],
  ["٢١،٤٢٢٥", 21.4225],
  ["۲۱.۴۲۲۵", 21.4225],
  ["−0.1167", -0.1167],
  ["\u200E-33.9°", -33.9],
  ["33.9 s", -33.9],
  ["W 87.6", -87.6],
  ["٣٣٫٩ جنوبًا", -33.9],
  ["21°25′21″N", 21.4225],
  ["21° 25’ 21” N", 21.4225],
  ["0°7.002'W", -0.1167],
])("%j is %d degrees", (text, degrees) => {
  expect(parseCoordinate(text)).toBeCloseTo(degrees, 6);
});

test.each(["", "north", "181", "21°61′", "-21 N", "1.2.3", "21, 39", "٢١، ٣٩", "21.4 39.8"])(
  "%j is not one coordinate",
  (text) => {
    expect(parseCoordinate(text)).toBeNull();
  },
);

test("each axis has its own range and compass points", () => {
  expect([parseAxis("95", "latitude"), parseAxis("95", "longitude"), parseAxis("39 E", "latitude")]).toEqual([
    null,
    95,
    null,
  ]);
});

test.each([
  "21.4225, -39.8262",
  "21.4225,-39.8262",
  "(21.4225, −39.8262)",
  "21,4225 -39,8262",
  "21,4225; -39,8262",
  "٢١٫٤٢٢٥، -٣٩٫٨٢٦٢",
  "21.42250° N, 39.82620° W",
  `21°25'21.0"N 39°49'34.3"W`,
  "N 21.4225 W 39.8262",
  "39.8262 W 21.4225 N",
  "https://maps.example/@21.4225,-39.8262,15z",
  "geo:21.4225,-39.8262",
])("%j is a pair", (text) => {
  expect(parsePair(text)).toEqual({ latitude: expect.closeTo(21.4225, 4), longitude: expect.closeTo(-39.8262, 4) });
});

test.each(["21,4225", "21 25 21", "95.1, 10.2", "21 25 39 49"])("%j is not taken for a pair", (text) => {
  expect(parsePair(text)).toBeNull();
});
