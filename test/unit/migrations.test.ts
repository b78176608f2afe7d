import { span } from "../../Content/Quran/divisions";
import { FORMAT, MIGRATIONS } from "../../Redux/storage/migrations/migrations";
import { loadMonths } from "../../Redux/thunks/history";
import { fixtureOf, phoneStoredIn } from "../support/fixtures";
import { testPhone } from "../support/testPhone";
import { stopAfterWrites } from "../support/usedPhone";

jest.useFakeTimers();

const NEXT = FORMAT + 1;

test("steps run in order, and can rename, split and merge documents", async () => {
  const phone = testPhone({ documents: { extras: { color: "plum", isSubscriber: true } } });
  const rename = ({ extras, ...others }) => ({ ...others, spare: extras });
  const spread = ({ spare: { color, isSubscriber }, settings, ...others }) => ({
    ...others,
    settings: { ...settings, color, hijriOffset: settings.hijriOffset + 1 },
    subscription: { isSubscriber, waitingRuleId: null },
  });
  const migrations = { [NEXT]: [rename], [NEXT + 1]: [spread] };
  await phone.launch(migrations);
  await phone.launch(migrations);
  expect(phone.state()).toMatchObject({
    settings: { color: "plum", hijriOffset: 1 },
    subscription: { isSubscriber: true },
  });
  expect([...phone.entries.keys()].filter((key) => /extras|spare/.test(key))).toEqual([]);
});

test("a migration that is killed at any write is finished at the next launch", async () => {
  const stored = fixtureOf(1);
  for (let allowed = 0, wasStopped = true; wasStopped; allowed++) {
    const phone = phoneStoredIn(1);
    stopAfterWrites(phone, allowed);
    await phone.launch();
    wasStopped = !phone.isRunning();
    phone.beforeWrite = () => {};
    await phone.launch();
    expect(phone.state().rules.list.map(({ id }) => id)).toEqual(stored.rules.list.map(({ id }) => id));
    expect(phone.state().khatma.pages).toEqual(stored.khatma.pages);
  }
});

// One value from each of the user's documents, which every fixture has. The tests in format1/ check every field.
const TRACES = {
  adhkar: '"morning-ikhlas":3',
  dhikr: '"istighfar":73',
  khatma: "1796119860000",
  occurrences: "[1798772580000,1798774080000]",
  "occurrences:2026-12": "[1798513320000,1798514820000]",
  pastKhatmas: "1795860780000",
  phrases: "حسبي الله ونعم الوكيل",
  prayers: '"at":1798514820000',
  reading: '"surah":18,"ayah":1',
  rules: '"leadMinutes":15',
  settings: "القاهرة",
  tasks: '"today-1"',
  "tasks:2026-12": '"past-2"',
};

const missingAfterOpening = async (format, migrations) => {
  const phone = phoneStoredIn(format);
  await phone.launch(migrations);
  for (const kind of ["occurrences", "tasks"]) await phone.act(loadMonths(kind, ["2026-12"]));
  const opened = JSON.stringify(phone.state());
  const missing = Object.keys(TRACES).filter((name) => !opened.includes(TRACES[name]));
  return [...missing, ...Object.keys(phone.state().recovery.losses)];
};

describe.each(span(1, FORMAT))("the fixture of format %i", (format) => {
  test("opens with nothing missing", async () => expect(await missingAfterOpening(format)).toEqual([]));

  test.each(Object.keys(TRACES))("shows up a step that erases %s", async (name) => {
    const erase = (documents) => ({ ...documents, [name]: undefined });
    expect(await missingAfterOpening(format, { ...MIGRATIONS, [NEXT]: [erase] })).toEqual([name]);
  });
});
