import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectNextPrayer } from "../../Redux/selectors/timetable";
import { pauseChanged } from "../../Redux/slices/rules";
import { settingsChanged } from "../../Redux/slices/settings";
import { endBlocks } from "../../Redux/thunks/blocks";
import { choosePlace } from "../../Redux/thunks/place";
import { deleteRule, pauseRules, saveRule } from "../../Redux/thunks/rules";
import { addDays, DAY, HOUR, MINUTE } from "../../Timekeeping/days";
import { clockTimeAt } from "../../Timekeeping/zone";
import { historyIn } from "../support/storedDocuments";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const rule = sampleRule("r");
const DHUHR = "r_2027-01-07_dhuhr";

const launched = async (options) => {
  const phone = testPhone({ rules: [rule], ...options });
  await phone.launch();
  return Object.assign(phone, {
    stateOf: (id) => phone.state().occurrences.live.find((each) => each.id === id)?.state,
    isBlocked: () => phone.screenTime.isShielded("instagram"),
  });
};

test("the next 48 hours are handed over, and blocks start and end with the app closed", async () => {
  const phone = await launched();
  expect(phone.screenTime.report().scheduledIds).toHaveLength(10);
  phone.stop();
  await phone.setClock("2027-01-08T05:30");
  expect(phone.isBlocked()).toBe(true);
  await phone.setClock("2027-01-08T06:53");
  expect(phone.isBlocked()).toBe(false);
});

test("only blocks that were handed over are missed, and the phone being off leaves nothing stale", async () => {
  const phone = await launched({ at: "2027-01-07T07:30" });
  phone.stop();
  await phone.setClock("2027-01-07T15:10");
  await phone.launch();
  expect(["fajr", "dhuhr", "asr"].map((prayer) => phone.stateOf(`r_2027-01-07_${prayer}`))).toEqual([
    undefined,
    "expired",
    "active",
  ]);
  expect(phone.screenTime.report().shieldingIds).toEqual(["r_2027-01-07_asr"]);
  expect(phone.reminders[0].title).toBe("It is time for Maghrib");
});

test("just after midnight, the next Fajr is today's and yesterday's Isha still blocks", async () => {
  const phone = await launched({ at: "2027-01-08T00:05" });
  expect(selectNextPrayer(phone.state())).toMatchObject({ prayer: "fajr", date: "2027-01-08" });
  expect(phone.screenTime.report().shieldingIds).toEqual(["r_2027-01-07_isha"]);
});

test("disabling a running rule skips its block, enabling brings it back, and completing is final", async () => {
  const phone = await launched({ at: "2027-01-07T12:10" });
  expect(await phone.act(deleteRule("r"))).toBe(false);
  await phone.act(saveRule({ ...rule, enabled: false }));
  expect([phone.stateOf(DHUHR), phone.isBlocked()]).toEqual(["skipped", false]);
  await phone.act(saveRule(rule));
  expect([phone.stateOf(DHUHR), phone.isBlocked()]).toEqual(["active", true]);

  await phone.act(endBlocks([DHUHR], "completed"));
  await phone.act(saveRule({ ...rule, enabled: false }));
  await phone.act(saveRule({ ...rule, leadMinutes: 30 }));
  expect([phone.stateOf(DHUHR), phone.isBlocked()]).toEqual(["completed", false]);
});

test("the lift is called before anything is awaited", async () => {
  const phone = await launched({ at: "2027-01-07T12:10" });
  void phone.dispatch(endBlocks([DHUHR], "completed"));
  expect(phone.isBlocked()).toBe(false);
  await phone.settle();
});

test("a completion that could not be stored is restored from Screen Time's lifts", async () => {
  const phone = await launched({ at: "2027-01-07T12:10" });
  phone.beforeWrite = () => Promise.reject(new Error("Disk full"));
  await phone.act(endBlocks([DHUHR], "completed"));
  expect(phone.isBlocked()).toBe(false);
  phone.stop();
  phone.beforeWrite = () => {};
  await phone.setClock("2027-01-07T16:00");
  await phone.launch();
  expect(phone.stateOf(DHUHR)).toBe("completed");
});

test("a clock that ran a year ahead revives nothing, even if the lift never reached Screen Time", async () => {
  const phone = await launched({ at: "2027-01-07T12:10" });
  phone.screenTime.setBehaviour("fails");
  await phone.act(endBlocks([DHUHR], "completed"));
  await phone.setClock("2028-01-07T09:00");
  phone.screenTime.setBehaviour("works");
  await phone.setClock("2028-01-07T10:00");
  expect(phone.stateOf(DHUHR)).toBeUndefined();
  await phone.setClock("2027-01-07T12:20");
  expect([phone.stateOf(DHUHR), phone.stateOf("r_2027-01-07_asr"), phone.isBlocked()]).toEqual([
    "completed",
    "scheduled",
    false,
  ]);
});

test("after a move, the old city's blocks, reminders and cached times are gone, and clock-time rules follow the zone", async () => {
  const phone = await launched({ rules: [rule, sampleRule("q", { type: "quran", startTime: "20:30" })] });
  const moments = () => [
    ...phone.screenTime.state().blocks.map(({ startsAt }) => startsAt),
    ...phone.reminders.map(({ at }) => at),
  ];
  const [before, cached] = [moments(), phone.stored("prayerTimes").days["2027-01-07"].dhuhr];
  phone.zone = PLACES.London.zone;
  await phone.act(choosePlace({ ...PLACES.London, cityName: "London" }));

  expect(moments().filter((at) => before.includes(at))).toEqual([]);
  expect(phone.stored("prayerTimes").days["2027-01-07"].dhuhr - cached).toBeGreaterThan(2 * HOUR);
  expect(clockTimeAt(phone.zone, phone.screenTime.state().blocks.find(({ ruleId }) => ruleId === "q").startsAt)).toBe(
    "20:30",
  );
});

test.each([{ method: "ISNA" }, { asrSchool: "hanafi" }, { adjustments: { fajr: 3 } }])(
  "%j recomputes the seven cached days",
  async (change) => {
    const phone = await launched();
    const before = phone.stored("prayerTimes").days;
    await phone.act(settingsChanged(change));
    expect(phone.stored("prayerTimes").days["2027-01-13"]).not.toEqual(before["2027-01-13"]);
    await phone.setClock("2027-01-08T00:00");
    expect(Object.keys(phone.stored("prayerTimes").days)).toEqual(
      [1, 2, 3, 4, 5, 6, 7].map((days) => addDays("2027-01-07", days)),
    );
  },
);

test("a pause blocks and misses nothing, silences prayer reminders, and ends by itself with a reminder", async () => {
  const phone = await launched({ rules: [rule, sampleRule("q", { type: "quran" })] });
  const end = phone.now + DAY;
  await phone.act(pauseRules("prayer", 1));
  expect(phone.reminders.filter(({ at }) => at <= end).map(({ id }) => id)).toEqual(["block_q_2027-01-07", "pause"]);
  await phone.setClock("2027-01-07T15:00");
  expect([phone.stateOf(DHUHR), phone.isBlocked()]).toEqual([undefined, false]);
  phone.stop();
  await phone.setClock("2027-01-08T12:10");
  expect(phone.isBlocked()).toBe(true);

  await phone.launch();
  await phone.act(pauseRules("all", null));
  expect([phone.screenTime.report().scheduledIds, phone.reminders]).toEqual([[], []]);
  await phone.act(pauseChanged(null));
  expect(phone.isBlocked()).toBe(true);
});

test("a reminder comes by day, before the blocks that iOS holds run out", async () => {
  const rules = Array.from({ length: 6 }, (_, index) => sampleRule(`r${index}`, { leadMinutes: index }));
  const phone = await launched({ rules });
  const { at } = phone.reminders.find(({ id }) => id === "coverage");
  expect(phone.reminders).toHaveLength(60);
  expect(phone.screenTime.report().coveredUntil - at).toBe(2 * HOUR);

  const sleeper = await launched({ at: "2027-01-07T22:00" });
  expect(clockTimeAt(sleeper.zone, sleeper.reminders.find(({ id }) => id === "coverage").at)).toBe("21:00");
});

test("only a lapse turns rules off, and it takes the newest", async () => {
  const rules = ["a", "b", "c", "d", "e"].map((id) => sampleRule(id));
  const phone = await launched({ rules, documents: { subscription: { isSubscriber: true, waitingRuleId: null } } });
  expect(phone.stored("rules").lapsedIds).toEqual([]);
  phone.entitlement = "lapsed";
  await phone.launch();
  expect(
    phone
      .stored("rules")
      .list.filter(({ enabled }) => !enabled)
      .map(({ id }) => id),
  ).toEqual(["d", "e"]);
});

test("an idle app, and a launch that finds nothing changed, write nothing", async () => {
  const phone = await launched();
  phone.writes = [];
  for (let minutes = 0; minutes < 60; minutes++) await phone.setClock(phone.now + MINUTE);
  await phone.launch();
  expect(phone.writes).toEqual([]);
});

test("history is kept by month for the newest 400 recorded days", async () => {
  const phone = await launched({ rules: [sampleRule("r", { prayers: ["dhuhr"] })] });
  for (let day = 0; day < 460; day += 2) await phone.setClock(phone.now + 2 * DAY - HOUR / 4);
  const days = historyIn(phone.entries, "occurrences");
  expect(days.length).toBeGreaterThanOrEqual(400);
  expect(days.length).toBeLessThanOrEqual(431);
  expect(phone.stored("occurrences").live.length).toBeLessThanOrEqual(4);
});

test("a clock that is set back a month and corrected loses no record", async () => {
  const phone = await launched();
  for (const at of ["2027-01-07T16:00", "2026-12-07T16:00", "2027-01-07T16:05"]) await phone.setClock(at);
  expect(phone.stateOf(DHUHR)).toBe("expired");
});
