import * as fc from "fast-check";

import { SAMPLE_SIZES, sampleRule } from "../../dev/sample/sampleData";
import { sliceOf } from "../../Redux/storage/format";
import { copyKeyOf, keyOf } from "../../Redux/storage/keys";
import { initialDocuments } from "../../Redux/storage/salvage";
import { countDhikr } from "../../Redux/thunks/dhikr";
import { togglePage } from "../../Redux/thunks/khatma";
import { DAY } from "../../Timekeeping/days";
import { fixtureOf, phoneStoredIn } from "../support/fixtures";
import { documentNamesIn, historyIn } from "../support/storedDocuments";
import { testPhone } from "../support/testPhone";
import { NOON, usedDocuments, usedPhone, userDocuments } from "../support/usedPhone";

jest.useFakeTimers();

const RUNS = process.env.RUNS ? { numRuns: Number(process.env.RUNS) } : { numRuns: 150, seed: 1 };
/** No schema takes it. */
const JUNK = [[[{ junk: true }]]];

const isContainer = (value) => typeof value === "object" && !!value;

/** Walks down to one value, so that a short setting is picked as often as a long list. */
const pathIn = (value, [choice, ...choices]) => {
  const keys = isContainer(value) ? Object.keys(value) : [];
  const key = keys[choice % keys.length];
  return key === undefined ? [] : [key, ...pathIn(value[key], choices)];
};
const choices = fc.array(fc.noBias(fc.nat(9999)), { minLength: 12, maxLength: 12 });

const withValue = (value, [key, ...rest], replacement) =>
  key === undefined
    ? replacement
    : Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: withValue(value[key], rest, replacement) });

/** Each record as one line: an item of a list, an entry of a map, or a setting. A fresh install shows which is which. */
const recordsIn = (value, fresh = initialDocuments(), path = "") => {
  if (Array.isArray(value)) return value.map((item) => `${path} ${JSON.stringify(item, sortedKeys)}`);
  // A surah and its ayah make sense only together.
  if (!isContainer(fresh) || !isContainer(value) || "ayah" in value)
    return [`${path} ${JSON.stringify(value, sortedKeys)}`];
  return Object.keys(value).flatMap((key) => recordsIn(value[key], fresh[key] ?? null, `${path}/${key}`));
};
const sortedKeys = (_, value) =>
  isContainer(value) && !Array.isArray(value) ? Object.fromEntries(Object.entries(value).sort()) : value;

const missingFrom = (documents, whole) => {
  const found = new Set(recordsIn(documents));
  return recordsIn(whole).filter((record) => !found.has(record));
};

/** Screen Time starts empty, so a shield shows that the app has handed over a plan. */
const opened = async (phone) => {
  await phone.launch();
  expect(phone.state().settings.isOnboarded).toBe(true);
  expect(phone.screenTime.report().shieldingIds).not.toEqual([]);
  return userDocuments(phone);
};

describe("with any one stored value damaged, blocking goes on", () => {
  let entries, stored, whole;
  beforeAll(async () => {
    const documents = usedDocuments({ ...SAMPLE_SIZES.usual, days: 9 });
    // Two rules block now, and this one needs no place.
    documents.rules.list.push(
      sampleRule("noon", { type: "quran", startTime: "12:00", pageTarget: null, durationMinutes: 9 }),
    );
    const phone = await usedPhone(documents);
    for (let page = 200; page < 230; page++) await phone.act(togglePage(page)).then(() => phone.now++);
    await phone.act(countDhikr());
    await phone.setPresence("background");
    entries = Object.fromEntries(phone.entries);
    stored = Object.fromEntries(documentNamesIn(phone.entries).map((name) => [name, phone.stored(name)]));
    whole = await userDocuments(phone);
  });
  const aMinuteLater = (damaged) => testPhone({ at: "2027-01-07T12:11", entries: damaged });

  const spoil = fc.oneof(
    fc.nat().map((at) => (text) => text.slice(0, at % text.length)),
    fc.nat().map((at) => (text) => text.replace(new RegExp(`(?<=^.{${at % text.length}}).`), "\u0000")),
    choices.map((some) => (text) => JSON.stringify(withValue(JSON.parse(text), pathIn(JSON.parse(text), some), JUNK))),
    fc.constant(() => undefined),
  );

  test("and its copy makes up for it", () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(entries)), spoil, async (key, change) => {
        const phone = aMinuteLater(JSON.parse(JSON.stringify({ ...entries, [key]: change(entries[key]) })));
        expect(await opened(phone)).toEqual(whole);
        expect(phone.state().recovery.losses).toEqual({});
      }),
      RUNS,
    ));

  test("and with no copy, only its own record is lost, and the user is told", () =>
    fc.assert(
      fc.asyncProperty(
        choices.map((some) => pathIn(stored, some)),
        async (path) => {
          const damaged = withValue(stored, path, JUNK);
          const texts = Object.entries(damaged).map(([name, value]) => [keyOf(name), JSON.stringify(value)]);
          const phone = aMinuteLater(Object.fromEntries(texts));
          const own = missingFrom(damaged, stored);
          expect(missingFrom(await opened(phone), whole).filter((record) => !own.includes(record))).toEqual([]);
          expect(phone.state().recovery.losses).toEqual({ [path[0]]: 1 });
        },
      ),
      RUNS,
    ));
});

describe("data stored in format 1", () => {
  const stored = fixtureOf(1);
  const damagedAt = (path, value) => phoneStoredIn(1, withValue(stored, path, value));

  test("keeps blocking with any one value damaged, and loses nothing of another subject", async () => {
    const whole = await opened(phoneStoredIn(1));
    const paths = fc
      .tuple(choices, fc.integer({ min: 2, max: 8 }))
      .map(([some, depth]) => pathIn(stored, some).slice(0, depth));
    await fc.assert(
      fc.asyncProperty(paths, fc.constantFrom(JUNK, null, undefined, "?", -1.5), async (path, junk) => {
        fc.pre(path.join() !== "rules,list");
        const lost = missingFrom(await opened(damagedAt(path, junk)), whole);
        const subjectOf = (record) => sliceOf(record.split(/[/ ]/)[1]).subject;
        // Migrated blocks take their name from the rules and their zone from the settings, and give the prayers' marks.
        const drawnFrom = { rules: ["blocks"], settings: ["blocks"], blocks: ["prayers"] };
        const { subject } = sliceOf(path[0]);
        expect(lost.filter((record) => ![subject, ...(drawnFrom[subject] ?? [])].includes(subjectOf(record)))).toEqual(
          [],
        );
      }),
      RUNS,
    );
  });

  test("loses one bad rule of six, keeps its text aside, and says so until told not to", async () => {
    const phone = damagedAt(["rules", "list", 4, "leadMinutes"], 61);
    await phone.launch();
    const { rules } = await opened(phone);
    expect(rules.list.map(({ id }) => id.at(-1))).toEqual(["0", "1", "2", "3", "5"]);
    expect(phone.state().recovery.losses).toEqual({ rules: 1 });
    expect([...phone.entries].find(([key]) => key.startsWith("mawqut:damaged:"))[1]).toContain('"leadMinutes":61');
  });

  test("loses one bad page of the khatma", async () => {
    const { khatma } = await opened(damagedAt(["khatma", "pages", 7], "never"));
    expect(khatma.pages).toEqual({ ...stored.khatma.pages, 7: undefined });
  });

  test("gives an unknown colour the default", async () => {
    const { settings } = await opened(damagedAt(["settings", "color"], "pink"));
    expect(settings).toMatchObject({ color: "teal", language: "ar", method: "Egypt", hijriOffset: -1 });
  });

  test("keeps a khatma that is short of its last byte", async () => {
    const phone = phoneStoredIn(1);
    phone.entries.set(keyOf("khatma", 1), JSON.stringify(stored.khatma).slice(0, -1));
    expect((await opened(phone)).khatma).toMatchObject({ number: 2, pages: stored.khatma.pages });
  });
});

test("a corrupt month stops neither blocking nor its own history", async () => {
  const phone = testPhone({ rules: [sampleRule("r", { prayers: ["dhuhr"] })], at: NOON });
  phone.entries.set(keyOf("occurrences:2027-01"), "\u0000\u0000");
  await phone.launch();
  for (let day = 0; day < 6; day++) {
    phone.elapsed += DAY;
    await phone.setClock(phone.now + DAY);
    expect([phone.state().storage.status, phone.screenTime.isShielded("instagram")]).toEqual(["ready", true]);
  }
  expect(historyIn(phone.entries, "occurrences").map(({ date }) => date.slice(8))).toEqual([
    "07",
    "08",
    "09",
    "10",
    "11",
  ]);
  expect(phone.state().recovery.losses).toEqual({ "occurrences:2027-01": 0 });
});

test("a document read from its copy is mended, so that it survives the loss of the copy", async () => {
  const phone = testPhone({ rules: [sampleRule("r")] });
  for (const key of [keyOf("rules"), copyKeyOf(keyOf("rules"))]) {
    phone.entries.set(key, "{");
    await phone.launch();
    expect(phone.state().rules.list).toEqual([sampleRule("r")]);
  }
});
