import { FORMAT } from "../../Redux/storage/migrations/migrations";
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
