import { ADHKAR, PERIODS } from "../../Content/Adhkar/adhkar";
import items from "../../Content/Adhkar/adhkar.json";
import { passageAt } from "../../Content/Adhkar/passage";
import { BUILT_IN_PHRASES } from "../../Content/Adhkar/phrases";
import { ayatOnPage } from "../../Content/Quran/pages";
import { adhkar } from "../../Language/strings";

const written = [...items, ...BUILT_IN_PHRASES].filter(({ textAr }) => textAr);

test.each(PERIODS)("the short %s set is nine items and 21 taps, opening with the Quran", (period) => {
  const { short } = ADHKAR[period];
  expect(short.map(({ repeat }) => repeat)).toEqual([1, 3, 3, 3, 1, 1, 3, 3, 3]);
  expect(short.slice(0, 4).map(({ quran }) => quran)).toEqual(["2:255", "112:1-4", "113:1-5", "114:1-6"]);
});

test("every item has its own id, one kind of text, and a source that both languages can name", () => {
  expect(new Set(items.map(({ id }) => id)).size).toBe(ADHKAR.morning.full.length + ADHKAR.evening.full.length);
  for (const item of items) {
    expect("quran" in item).not.toBe("textAr" in item);
    expect(adhkar.en[item.source.collection]).toContain("{{number}}");
    expect(adhkar.ar[item.source.collection]).toContain("{{number}}");
    expect(item.source.number).toMatch(/^\d+( \/ \d+)?$/);
    expect(item.titleAr).not.toMatch(/[a-z]/i);
    expect(item.titleEn + item.transliteration + (item.translationEn ?? "")).toMatch(/^[ -~‘’]+$/);
  }
});

test("six items change their wording in the evening", () => {
  const changed = ADHKAR.evening.full.filter(({ id, textAr }) => {
    const morning = items.find((item) => item.id === id.replace("evening", "morning"));
    return morning && morning.textAr !== textAr;
  });
  expect(changed).toHaveLength(6);
});

test("every letter carries its vowel, but for long vowels and a silent lam", () => {
  const unmarked = /[اآى]|(?<=\u064F\u0651?)و|(?<=\u0650\u0651?)ي|ل(?=.[\u064E-\u0650]?\u0651)/g;
  const words = written.flatMap(({ textAr }) => textAr.split(" "));
  expect(words.filter((word) => /[ء-ي](?![\u064B-\u0652])/.test(word.replace(unmarked, "-")))).toEqual([]);
});

test("each transliteration has the consonants of its Arabic, in order", () => {
  // Left out: letters that are sometimes silent or a vowel (l, w, y, hamza), and the n of a case ending.
  const latin = "b t th j h kh d dh r z s sh s d t z ‘ gh f q k m h (t|h)".split(" ");
  const sounds = Object.fromEntries([..."بتثجحخدذرزسشصضطظعغفقكمهة"].map((letter, index) => [letter, latin[index]]));
  for (const { id, quran, textAr, transliteration } of items) {
    const passage = quran && passageAt(quran);
    const arabic = textAr ?? [passage.heading, ...passage.ayat.map(({ text }) => text)].join(" ");
    const pattern = [...arabic].flatMap((letter) => (sounds[letter] ? `(${sounds[letter]}){1,2}` : [])).join("");
    const consonants = transliteration.toLowerCase().replace(/[aiulnwy’ .,-]/g, "");
    expect([id, new RegExp(`^${pattern}$`).test(consonants)]).toEqual([id, true]);
  }
});

test("a passage is the mushaf's own text, with the basmala before a whole surah only", () => {
  expect(passageAt("2:255")).toMatchObject({ heading: null, ayat: ayatOnPage(42).filter(({ ayah }) => ayah === 255) });
  const surahs = ["112:1-4", "113:1-5", "114:1-6"].map(passageAt);
  expect(surahs.flatMap(({ ayat }) => ayat)).toEqual(ayatOnPage(604));
  for (const { heading } of surahs) expect(heading).toBe(ayatOnPage(1)[0].text);
});

test("a passage carries its own ayat of both English editions, and no others", () => {
  const { itani, pickthall } = passageAt("112:1-4");
  expect(itani).toMatch(/^Say, .He is God, the One\..* nothing comparable to Him\..$/);
  expect(pickthall).toMatch(/^Say: He is Allah, the One!.* none comparable unto Him\.$/);
});
