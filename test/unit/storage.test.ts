import { sampleRule } from "../../dev/sample/sampleData";
import { settingsChanged } from "../../Redux/slices/settings";
import { keyOf } from "../../Redux/storage/keys";
import { FORMAT } from "../../Redux/storage/migrations/migrations";
import { endCurrentBlocks } from "../../Redux/thunks/blocks";
import { changeLanguage, confirmStored, eraseData, retryWrite } from "../../Redux/thunks/data";
import { saveRule } from "../../Redux/thunks/rules";
import { wake } from "../../Redux/thunks/wake";
import { pray } from "../support/blockingPhone";
import { testPhone } from "../support/testPhone";
import { stopAfterWrites } from "../support/usedPhone";

jest.useFakeTimers();

const fail = () => Promise.reject(new Error("Storage failed"));
const wait = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

const blockedPhone = async () => {
  const phone = testPhone({ rules: [sampleRule("r")], at: "2027-01-07T12:10" });
  await phone.launch();
  phone.writes = [];
  return phone;
};

describe("data that does not load is never overwritten, and its plan stays with Screen Time", () => {
  const failingStep = () => {
    throw new Error("Migration failed");
  };
  test.each(
    [
      ["a failed read", "unreadable", (phone) => (phone.beforeRead = (key) => key.endsWith("rules") && fail())],
      ["a failed listing", "unreadable", (phone) => (phone.beforeRead = fail)],
      ["a newer version's data", "newer", (phone) => phone.entries.set(keyOf("rules", FORMAT + 1), "{}")],
      ["a failed migration", "unreadable", () => {}, { [FORMAT + 1]: [failingStep] }],
    ].map(([name, status, spoil, migrations]) => ({ name, status, spoil, migrations })),
  )("$name", async ({ status, spoil, migrations }) => {
    const phone = await blockedPhone();
    spoil(phone);
    await phone.launch(migrations);
    await phone.act(settingsChanged({ color: "plum" }));
    await phone.setPresence("background");
    expect([phone.state().storage.status, phone.writes, phone.screenTime.isShielded("instagram")]).toEqual([
      status,
      [],
      true,
    ]);

    await phone.act(endCurrentBlocks());
    expect(phone.screenTime.isShielded("instagram")).toBe(false);
  });
});

test("Retry after a failed read opens the data", async () => {
  const phone = await blockedPhone();
  phone.beforeRead = fail;
  await phone.launch();
  phone.beforeRead = () => {};
  await phone.act(wake());
  expect(phone.state().rules.list).toEqual([sampleRule("r")]);
});

test("a read that takes a minute is waited for", async () => {
  const phone = await blockedPhone();
  phone.beforeRead = () => wait(60_000);
  await phone.launch();
  expect([phone.state().rules.list, phone.writes]).toEqual([[sampleRule("r")], []]);
});

test("a failed write keeps the previous value in state and storage, and Retry applies the change", async () => {
  const phone = await blockedPhone();
  phone.beforeWrite = fail;
  await phone.act(saveRule(sampleRule("new")));
  await phone.act(retryWrite());
  expect([phone.state().rules.list.length, phone.stored("rules").list.length]).toEqual([1, 1]);
  expect(phone.state().storage.unsaved).not.toBeNull();

  phone.beforeWrite = () => {};
  await phone.act(retryWrite());
  expect([phone.state().rules.list.length, phone.stored("rules").list.length, phone.state().storage.unsaved]).toEqual([
    2,
    2,
    null,
  ]);
});

test("a write that fails but reads back is written over with the previous value", async () => {
  const phone = await blockedPhone();
  phone.beforeWrite = jest
    .fn()
    .mockImplementationOnce((key) => (phone.entries.set(key, JSON.stringify(phone.state().settings)), fail()));
  await phone.act(settingsChanged({ color: "plum" }));
  expect([phone.state().settings.color, phone.stored("settings").color]).toEqual(["teal", "teal"]);
});

test("a slow write is not overtaken by a later one, and a change writes only its own key", async () => {
  const phone = await blockedPhone();
  phone.beforeWrite = jest.fn().mockImplementationOnce(() => wait(5000));
  phone.dispatch(settingsChanged({ color: "plum" }));
  await jest.advanceTimersByTimeAsync(100);
  await phone.act(settingsChanged({ color: "brown" }));
  expect(phone.stored("settings").color).toBe("brown");
  expect(phone.writes).toEqual([keyOf("settings"), keyOf("settings")]);
});

test("a reset lifts every shield, cancels reminders and leaves nothing of the user's", async () => {
  const phone = await blockedPhone();
  await phone.act(eraseData());
  expect([phone.screenTime.report().scheduledIds, phone.reminders, phone.state().settings.isOnboarded]).toEqual([
    [],
    [],
    false,
  ]);
  expect([...phone.entries.values()].join()).not.toMatch(/Cairo|instagram|dhuhr/);
});

test("a reset that storage refuses deletes nothing, even if the refused write reads back", async () => {
  const phone = await blockedPhone();
  phone.beforeWrite = (key) => (phone.entries.set(key, '{"heads":[],"kept":[]}'), fail());
  await expect(phone.dispatch(eraseData())).rejects.toThrow();
  phone.beforeWrite = () => {};
  await phone.act(settingsChanged({ color: "plum" }));
  await phone.launch();
  expect([phone.state().settings.color, phone.state().rules.list]).toEqual(["plum", [sampleRule("r")]]);
});

test("a reset that is killed at any write is finished at the next launch", async () => {
  for (let allowed = 1, wasStopped = true; wasStopped; allowed++) {
    const phone = await blockedPhone();
    stopAfterWrites(phone, allowed);
    await phone.act(eraseData());
    wasStopped = !phone.isRunning();
    phone.beforeWrite = () => {};
    await phone.launch();
    expect([phone.state().settings.isOnboarded, phone.screenTime.isShielded("instagram")]).toEqual([false, false]);
    expect([...phone.entries.values()].join()).not.toMatch(/Cairo|instagram|dhuhr/);
  }
});

test("the causes of failed reads and writes are kept once storage works", async () => {
  const phone = await blockedPhone();
  phone.beforeRead = fail;
  await phone.launch();
  Object.assign(phone, { beforeRead: () => {}, beforeWrite: fail });
  await phone.act(wake());
  phone.beforeWrite = () => {};
  await phone.act(retryWrite());
  expect(phone.stored("errors").list).toMatchObject(
    ["read", "write"].map((where) => ({ where, cause: "Error: Storage failed" })),
  );
});

test("after a reset, what Screen Time had recorded does not come back", async () => {
  const phone = await blockedPhone();
  await phone.act(pray);
  await phone.setClock("2027-01-07T15:00");
  await phone.act(eraseData());
  await phone.act(settingsChanged({ isOnboarded: true }));
  await phone.launch();
  expect([phone.state().occurrences.live, phone.state().prayers.days]).toEqual([[], {}]);
});

describe("the language", () => {
  test("sets the direction only once it is stored, by Retry too", async () => {
    const phone = await blockedPhone();
    phone.beforeWrite = fail;
    await phone.act(changeLanguage("ar"));
    await phone.act(retryWrite());
    expect(phone.isRtl).toBe(false);
    phone.beforeWrite = () => {};
    await phone.act(retryWrite());
    expect([phone.stored("settings").language, phone.isRtl]).toEqual(["ar", true]);
  });

  test("leaves the chosen digits alone", async () => {
    const phone = await blockedPhone();
    await phone.act(settingsChanged({ digits: "western" }));
    for (const language of ["ar", "en", "ar"]) await phone.act(changeLanguage(language));
    expect(phone.stored("settings").digits).toBe("western");
  });
});

test("a change is not confirmed if an earlier write fails and takes it back", async () => {
  const phone = await blockedPhone();
  phone.beforeWrite = jest.fn().mockImplementationOnce(() => wait(5000).then(fail));
  phone.dispatch(settingsChanged({ color: "plum" }));
  await jest.advanceTimersByTimeAsync(100);
  phone.dispatch(settingsChanged({ hijriOffset: 1 }));
  expect(await phone.act(confirmStored())).toBe(false);
  phone.dispatch(settingsChanged({ hijriOffset: 1 }));
  expect(await phone.act(confirmStored())).toBe(true);
});

test("a reset that cannot lift the shields deletes nothing", async () => {
  const phone = await blockedPhone();
  phone.screenTime.setBehaviour("fails");
  await expect(phone.act(eraseData())).rejects.toThrow();
  expect(phone.stored("rules").list).toHaveLength(1);
});

test.each([fail, () => {}])(
  "the user is told when a later change takes the place of a refused one (%#)",
  async (secondWrite) => {
    const phone = await blockedPhone();
    phone.beforeWrite = fail;
    await phone.act(saveRule(sampleRule("first")));
    expect(phone.state().storage.isChangeLost).toBe(false);
    phone.beforeWrite = secondWrite;
    await phone.act(saveRule(sampleRule("second")));
    expect(phone.state().storage.isChangeLost).toBe(true);
  },
);
