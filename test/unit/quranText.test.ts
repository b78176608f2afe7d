import { createHash } from "node:crypto";

import {
  AJZA,
  firstPageOfSurah,
  juzOfPage,
  pagesOfJuz,
  pagesOfSurah,
  span,
  startOfJuz,
  surahOfPage,
  SURAHS,
} from "../../Content/Quran/divisions";
import { ayatOfSurah, ayatOnPage, basmala, PAGE_COUNT } from "../../Content/Quran/pages";
import { prayerAyah } from "../../Content/Quran/prayerAyat";

const pages = span(1, PAGE_COUNT);
const ayat = pages.flatMap((page) => ayatOnPage(page).map((ayah) => ({ ...ayah, page })));

test("the 604 pages hold Tanzil's Uthmani text, unchanged", () => {
  const hash = createHash("sha256").update(ayat.map(({ text }) => text).join("\n"));
  expect([pages.length, ayat.length]).toEqual([604, 6236]);
  expect(hash.digest("hex")).toBe("3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66");
  expect(prayerAyah(0).text).toBe(ayatOfSurah(2, 238, 238)[0].text);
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
  expect(pages.map(surahOfPage)).toEqual(pages.map((page) => ayatOnPage(page)[0].surah));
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
