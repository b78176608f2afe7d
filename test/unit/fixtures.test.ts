import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { MONTH_SCHEMAS } from "../../Redux/slices/history";
import { documentsOf } from "../../Redux/state";
import { isMonth, MIGRATIONS, SLICE_NAMES, subjectOf } from "../../Redux/storage/format";
import { continueWithoutDamaged } from "../../Redux/thunks/data";
import { loadMonths } from "../../Redux/thunks/history";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const FORMATS = Array.from({ length: MIGRATIONS.length + 1 }, (_, index) => index + 1);

/** A file name has "_" where its key has ":". */
const fixtureOf = (format) => {
  const folder = join(__dirname, `../fixtures/format-${format}`);
  return Object.fromEntries(
    readdirSync(folder).map((file) => [
      file.replace(".json", "").replace("_", ":"),
      JSON.parse(readFileSync(join(folder, file))),
    ]),
  );
};

/** At the moment when the fixture was stored, so that opening it has nothing to bring up to date. */
const phoneWith = (format) => {
  const entries = Object.entries(fixtureOf(format)).map(([name, value]) => [
    `mawqut:v${format}:${name}`,
    JSON.stringify(value),
  ]);
  return testPhone({ at: "2027-01-02T12:10", entries: Object.fromEntries(entries) });
};

const loadAll = (phone, names) =>
  Promise.allSettled(names.filter(isMonth).map((name) => phone.act(loadMonths(subjectOf(name), [name.split(":")[1]]))));

const latest = fixtureOf(FORMATS.at(-1));
const names = Object.keys(latest);

test("the current format's fixture has every slice and each kind of history", () => {
  expect(names.filter((name) => !isMonth(name)).sort()).toEqual([...SLICE_NAMES].sort());
  expect(new Set(names.filter(isMonth).map(subjectOf))).toEqual(new Set(Object.keys(MONTH_SCHEMAS)));
});

test.each(FORMATS)("format %d opens whole", async (format) => {
  const phone = phoneWith(format);
  await phone.launch();
  await loadAll(phone, Object.keys(fixtureOf(format)));
  expect(phone.state().storage.status).toBe("ready");
  for (const [name, stored] of Object.entries(fixtureOf(format))) {
    expect(documentsOf(phone.state())[name]).toEqual(
      MIGRATIONS.slice(format - 1).reduce((value, step) => step(name, value), stored),
    );
  }
});

test.each(names)("with %s damaged, the rest loads, the user is told, and a copy is kept", async (name) => {
  const phone = phoneWith(FORMATS.at(-1));
  const torn = JSON.stringify(latest[name]).slice(0, -9);
  phone.entries.set(`mawqut:v${FORMATS.at(-1)}:${name}`, torn);
  await phone.launch();
  await loadAll(phone, names);
  expect(phone.state().storage).toMatchObject({ status: "damaged", damaged: [name] });
  expect({ ...documentsOf(phone.state()), [name]: latest[name] }).toEqual(latest);

  await phone.act(continueWithoutDamaged());
  await phone.launch();
  await loadAll(phone, names);
  expect(phone.state().storage.status).toBe("ready");
  expect(phone.entries.get(`mawqut:damaged:${phone.now}:${name}`)).toBe(torn);
});
