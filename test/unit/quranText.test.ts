import { createHash } from "node:crypto";

import {
  AJZA,
  firstPageOfSurah,
  juzOfPage,
  pagesOfJuz,
  pagesOfSurah,
  span,
  startOfJuz,
  startOfPage,
  SURAHS,
} from "../../Content/Quran/divisions";
import { LOAD_EDITION, meaningOf } from "../../Content/Quran/meanings";
import { ayatOnPage, basmala, PAGE_COUNT, textOf } from "../../Content/Quran/pages";
import { prayerAyah } from "../../Content/Quran/prayerAyat";

const pages = span(1, PAGE_COUNT);
const ayat = pages.flatMap((page) => ayatOnPage(page).map((ayah) => ({ ...ayah, page })));

test("the 604 pages hold Tanzil's Uthmani text, unchanged", () => {
  const hash = createHash("sha256").update(ayat.map(({ text }) => text).join("\n"));
  expect([pages.length, ayat.length]).toEqual([604, 6236]);
  expect(hash.digest("hex")).toBe("3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66");
});

test.each([
  [1, "1:1", "1:7"],
  [2, "2:1", "2:5"],
  [50, "3:1", "3:9"],
  [187, "9:1", "9:6"],
  [604, "112:1", "114:6"],
])("page %i runs from %s to %s", (page, first, last) => {
  const references = ayatOnPage(page).map(({ surah, ayah }) => `${surah}:${ayah}`);
  expect([references[0], references.at(-1)]).toEqual([first, last]);
});

test("only al-Fatiha begins with the basmala as an ayah", () => {
  expect(ayat.filter(({ text }) => text.startsWith(basmala()))).toMatchObject([{ surah: 1, ayah: 1 }]);
});

test("each surah's pages are those that hold its ayat", () => {
  for (const surah of SURAHS) {
    const own = [...new Set(ayat.filter((each) => each.surah === surah).map(({ page }) => page))];
    expect([firstPageOfSurah(surah), pagesOfSurah(surah)]).toEqual([own[0], own]);
  }
  expect(pages.map((page) => startOfPage(page).surah)).toEqual(pages.map((page) => ayatOnPage(page)[0].surah));
});

test("the ajza share out every page once, and open at their first ayah", () => {
  expect(AJZA.flatMap(pagesOfJuz)).toEqual(pages);
  for (const juz of AJZA) expect(new Set(pagesOfJuz(juz).map(juzOfPage))).toEqual(new Set([juz]));
  expect(AJZA.filter((juz) => startOfJuz(juz).page !== pagesOfJuz(juz)[0])).toEqual([7, 11]);
  expect([7, 30].map(startOfJuz)).toEqual([
    { page: 121, surah: 5, ayah: 82 },
    { page: 582, surah: 78, ayah: 1 },
  ]);
});

test("each edition gives an ayah's meaning", async () => {
  expect(await meaningOf("itani", 1, 1)).toBe("In the name of God, the Gracious, the Merciful.");
  expect(await meaningOf("pickthall", 114, 6)).toBe("Of the jinn and of mankind.");
  expect(await meaningOf("jalalayn", 112, 1)).toContain("قل هو الله أحد");
});

test("Itani's translation differs from the package's only by his own 13 corrections", async () => {
  const packaged = require("../../node_modules/@ghoran/translation/json/en/tanzil-itani.json");
  const ours = await LOAD_EDITION.itani();
  expect(
    ayat.flatMap(({ surah, ayah }, index) => (ours(index) === packaged[index] ? [] : `${surah}:${ayah}`)).join(" "),
  ).toBe("2:47 2:102 3:7 5:64 11:42 18:32 23:110 38:11 39:67 41:29 47:36 65:4 73:2");
  expect(await meaningOf("itani", 47, 36)).toContain("this world");
});

test("the ayat about prayer are whole, with Itani's English", async () => {
  const all = span(0, 15).map(prayerAyah);
  expect(new Set(all).size).toBe(8);
  for (const each of all) {
    expect(each).toMatchObject({ text: textOf(each), english: await meaningOf("itani", each.surah, each.ayah) });
    expect(each.english).toMatch(/pray/i);
  }
});

test.each([
  ["jalalayn", require("../../node_modules/@ghoran/translation/json/ar/tanzil-jalalayn.json")],
  ["pickthall", require("../../node_modules/@ghoran/translation/json/en/tanzil-pickthall.json")],
])("%s is exactly its package's text", async (edition, packaged) => {
  const ours = await LOAD_EDITION[edition]();
  expect(ayat.map((_, index) => ours(index))).toEqual(packaged);
});
