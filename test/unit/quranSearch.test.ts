import { surahName, SURAHS } from "../../Content/Quran/divisions";
import { lookUp } from "../../Content/Quran/lookUp";
import { meaningOf } from "../../Content/Quran/meanings";
import { ayatOnPage, referenceAt } from "../../Content/Quran/pages";
import { searchQuran } from "../../Content/Quran/search";

const found = async (typed, limit = 5) =>
  (await searchQuran(typed, limit)).map(({ surah, ayah }) => `${surah}:${ayah}`);

test.each([
  [
    "2:255",
    [
      "2:255",
      " 2 : 255 ",
      "\u200F٢:٢٥٥",
      "۲:۲۵۵",
      "2 255",
      "2.255",
      "2:255-257",
      "Baqarah 255",
      "سورة البقرة آية ٢٥٥",
      "ayat al-kursi",
    ],
  ],
  ["36:1", ["Ya-Sin", "yaseen", "Surah Yasin", "يس", "surah 36"]],
  ["18:1", ["kahf", "AL KAHF", "alkahf", "الكهف", "سوره الكهف", "کہف", "kahaf", "the cave", "Surah The Cave"]],
  ["2:1", ["cow", "The Cow"]],
  ["97:1", ["al qadar", "power"]],
  ["55:1", ["rahman", "Al-Raḥmān", "rehman"]],
  ["3:1", ["al imran", "Ale Imran", "Aal-e-Imran", "آل عمران", "page 50", "صفحة ٥٠", "50"]],
  ["5:82", ["juz 7", "الجزء ٧"]],
  ["2:238", ["الصلاة الوسطى", "الصلاه الوسطي", "وَالصَّلَاةِ الْوُسْطَى", "the middle prayer"]],
  ["2:183", ["يا أيها الذين آمنوا كتب عليكم الصيام", "ياايها الذين امنو كتب عليكم الصيام"]],
  ["24:35", ["الله نور السماوات والأرض", "الله نور السموات و الارض", "Allah is the Light"]],
  ["2:40", ["يا بني إسرائيل"]],
  ["2:189", ["يسألونك عن الأهلة"]],
  ["7:56", ["إن رحمة الله قريب"]],
  ["92:1", ["والليل إذا يغشى"]],
  ["2:256", ["No compulsion in religion.", "religion compulsion"]],
])("%s is found first, however it is typed", async (reference, spellings) => {
  for (const typed of spellings) expect([typed, (await found(typed))[0]]).toEqual([typed, reference]);
});

test("every surah is found first by its name in either language", async () => {
  for (const surah of SURAHS) {
    for (const language of ["ar", "en"]) expect(await found(surahName(surah, language), 1)).toEqual([`${surah}:1`]);
  }
});

test("a juz is found by the surah that it begins with, and “Allah” names no surah", () => {
  const named = (typed) => lookUp(typed).destinations.map(({ kind, number }) => `${kind} ${number}`);
  expect(["juz amma", "جزء عم", "Juz Tabarak", "Allah", "الله"].map(named)).toEqual([
    ["juz 30"],
    ["juz 30"],
    ["juz 29"],
    [],
    [],
  ]);
});

test("an ayah pasted from the mushaf finds itself", async () => {
  for (const { surah, ayah, text } of [2, 42, 293, 600].flatMap(ayatOnPage)) {
    expect(await found(text, 20)).toContain(`${surah}:${ayah}`);
  }
});

test("al-Jalalayn quotes the ayat in everyday spelling, and 97% of a sample of its quotations find theirs", async () => {
  const outcomes = [];
  for (let index = 0; index < 6236; index += 7) {
    const { surah, ayah } = referenceAt(index);
    const [, quoted] = /«([^»]{20,})»/.exec(await meaningOf("jalalayn", surah, ayah)) ?? [];
    if (quoted) outcomes.push((await found(quoted, 100)).includes(`${surah}:${ayah}`));
  }
  expect(outcomes.length).toBeGreaterThan(500);
  expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThan(0.97);
});

test.each([
  ["2:300", { kind: "ayah", surah: 2, count: 286 }],
  ["2:0", { kind: "ayah", surah: 2, count: 286 }],
  ["115:1", { kind: "surah", count: 114 }],
  ["surah 115", { kind: "surah", count: 114 }],
  ["سورة ١١٥", { kind: "surah", count: 114 }],
  ["605", { kind: "page", count: 604 }],
  ["juz 31", { kind: "juz", count: 30 }],
])("%s does not exist", async (typed, missing) => {
  expect([lookUp(typed).missing, await found(typed)]).toEqual([missing, []]);
});

test("nothing, signs and nonsense of any length match nothing", async () => {
  for (const typed of ["", "  ", ".*", "(", "zzzz", "ضصثقف", "😀", "xq ".repeat(50_000)])
    expect(await found(typed)).toEqual([]);
});
