import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectSyncTrouble } from "../../Redux/selectors/blocks";
import { selectNextPrayer } from "../../Redux/selectors/timetable";
import { settingsChanged } from "../../Redux/slices/settings";
import { keyOf } from "../../Redux/storage/keys";
import { countDhikr } from "../../Redux/thunks/dhikr";
import { choosePlace } from "../../Redux/thunks/place";
import { deleteRule, pauseRules, saveRule } from "../../Redux/thunks/rules";
import { addDays, DAY, HOUR, MINUTE } from "../../Timekeeping/days";
import { clockTimeAt, instantOf } from "../../Timekeeping/zone";
import { tokenFor } from "../inMemoryScreenTime";
import { blockingPhone, pray } from "../support/blockingPhone";
import { historyIn } from "../support/storedDocuments";

jest.useFakeTimers();

const rule = sampleRule("r");
const DHUHR = "r_2027-01-07_dhuhr";

test("the next 48 hours are handed over, and blocks start and end with the app closed", async () => {
  const phone = await blockingPhone();
  expect(phone.screenTime.state().blocks).toHaveLength(10);
  phone.stop();
  await phone.setClock("2027-01-08T05:30");
  expect(phone.isBlocked()).toBe(true);
  await phone.setClock("2027-01-08T06:53");
  expect(phone.isBlocked()).toBe(false);
});

test("only blocks that were handed over are missed, and the phone being off leaves nothing stale", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T07:30" });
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
  const phone = await blockingPhone({ at: "2027-01-08T00:05" });
  expect(selectNextPrayer(phone.state())).toMatchObject({ prayer: "fajr", date: "2027-01-08" });
  expect(phone.screenTime.report().shieldingIds).toEqual(["r_2027-01-07_isha"]);
});

test("disabling a running rule skips its block, enabling brings it back, and completing is final", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  expect(await phone.act(deleteRule("r"))).toBe(false);
  await phone.act(saveRule({ ...rule, enabled: false }));
  expect([phone.stateOf(DHUHR), phone.isBlocked()]).toEqual(["skipped", false]);
  await phone.act(saveRule(rule));
  expect([await phone.blocksOn("2027-01-07"), phone.isBlocked()]).toEqual([["Dhuhr 12:01 active"], true]);

  await phone.act(pray);
  await phone.act(saveRule({ ...rule, enabled: false }));
  await phone.act(saveRule({ ...rule, leadMinutes: 30 }));
  expect([await phone.blocksOn("2027-01-07"), phone.isBlocked()]).toEqual([["Dhuhr 12:01 completed"], false]);
});

test("the lift is called before anything is awaited", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  void phone.dispatch(pray);
  expect(phone.isBlocked()).toBe(false);
  await phone.settle();
});

test("a completion that could not be stored is restored from Screen Time's lifts", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  phone.beforeWrite = () => Promise.reject(new Error("Disk full"));
  await phone.act(pray);
  expect(phone.isBlocked()).toBe(false);
  phone.stop();
  phone.beforeWrite = () => {};
  await phone.setClock("2027-01-07T16:00");
  await phone.launch();
  expect(await phone.blocksOn("2027-01-07")).toContain("Dhuhr 12:01 completed");
});

test("a clock that ran a year ahead revives nothing, even if the lift never reached Screen Time", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  phone.screenTime.setBehaviour("fails");
  await phone.act(pray);
  await phone.setClock("2028-01-07T09:00");
  phone.screenTime.setBehaviour("works");
  await phone.setClock("2028-01-07T10:00");
  await phone.setClock("2027-01-07T12:20");
  expect([phone.stateOf(DHUHR), phone.stateOf("r_2027-01-07_asr"), phone.isBlocked()]).toEqual([
    "completed",
    "scheduled",
    false,
  ]);
});

test("after a move, the old city's blocks, reminders and cached times are gone, and clock-time rules follow the zone", async () => {
  const phone = await blockingPhone({ rules: [rule, sampleRule("q", { type: "quran", startTime: "20:30" })] });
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
    const phone = await blockingPhone();
    const before = phone.stored("prayerTimes").days;
    await phone.act(settingsChanged(change));
    expect(phone.stored("prayerTimes").days["2027-01-13"]).not.toEqual(before["2027-01-13"]);
    await phone.setClock("2027-01-08T00:00");
    expect(Object.keys(phone.stored("prayerTimes").days)).toEqual(
      [1, 2, 3, 4, 5, 6, 7].map((days) => addDays("2027-01-07", days)),
    );
  },
);

test("an idle app, and a launch that finds nothing changed, write only the time", async () => {
  const phone = await blockingPhone();
  phone.writes = [];
  for (let minutes = 0; minutes < 60; minutes++) await phone.setClock(phone.now + MINUTE);
  expect(phone.writes).toEqual([]);
  await phone.launch();
  expect(phone.writes).toEqual([keyOf("timeline")]);
});

test("history is kept by month for the newest 400 recorded days", async () => {
  const phone = await blockingPhone({ rules: [sampleRule("r", { prayers: ["dhuhr"] })] });
  for (let day = 0; day < 460; day += 2) await phone.setClock(phone.now + 2 * DAY - HOUR / 4);
  const days = historyIn(phone.entries, "occurrences");
  expect(days.length).toBeGreaterThanOrEqual(400);
  expect(days.length).toBeLessThanOrEqual(431);
  expect(phone.stored("occurrences").live.length).toBeLessThanOrEqual(4);
});

test("only what the plan depends on sends a plan", async () => {
  const phone = await blockingPhone();
  const plans = jest.spyOn(phone.screenTime.service, "scheduleOccurrences");
  await phone.launch();
  plans.mockClear();
  for (let readingSize = 19; readingSize < 35; readingSize++) await phone.act(settingsChanged({ readingSize }));
  await phone.act(settingsChanged({ isHijriPrimary: true }));
  await phone.act(countDhikr());
  expect(plans).not.toHaveBeenCalled();
  await phone.act(settingsChanged({ color: "plum" }));
  await phone.act(settingsChanged({ language: "ar" }));
  await phone.edit("r", { leadMinutes: 5 });
  expect(plans).toHaveBeenCalledTimes(3);
  expect(plans.mock.lastCall[2].days[40][0].title).toBe("الفجر");
});

test("the causes of failures are kept through a restart, each once", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  phone.screenTime.setBehaviour("fails");
  await phone.act(pray);
  await phone.setClock("2027-01-07T12:15");
  phone.screenTime.setBehaviour("works");
  await phone.launch();
  expect(
    phone
      .state()
      .errors.list.map(({ where, cause }) => `${where}: ${cause}`)
      .sort(),
  ).toEqual(["getReport: Error: Screen Time failed", "lift: Error: Screen Time failed"]);
});

test.each(["fails", "hangs"])("while Screen Time %s, a rule never claims more than iOS holds", async (behaviour) => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  phone.screenTime.setBehaviour(behaviour);
  const editing = phone.edit("r", { appSelectionToken: tokenFor(["youtube"]) });
  expect(phone.statusOf("r")).toBe("sending");
  await editing;
  expect([phone.statusOf("r"), phone.isBlocked("youtube")]).toEqual(["unscheduled", false]);
  await phone.edit("r", { enabled: false });
  expect([phone.statusOf("r"), selectSyncTrouble(phone.state()), phone.isBlocked()]).toEqual([
    "stillBlocking",
    "lift",
    true,
  ]);
});

test.each(["standard", "firm"])("a %s block is over at the very instant that it expires", async (firmness) => {
  const phone = await blockingPhone({ rules: [sampleRule("r", { firmness })], at: "2027-01-07T06:00" });
  const sunrise = Date.UTC(2027, 0, 7, 4, 52);
  await phone.setClock(sunrise - 1);
  await phone.launch();
  expect([phone.stateOf("r_2027-01-07_fajr"), phone.isBlocked()]).toEqual(["active", true]);
  await phone.setClock(sunrise);
  expect([await phone.blocksOn("2027-01-07"), phone.isBlocked()]).toEqual([["Fajr 05:20 missed"], false]);
});

const TODAY = "2027-01-07";
/** Real time passes: both clocks move. */
const live = (phone, to) => {
  phone.elapsed += instantOf(phone.zone, ...to.split("T")) - phone.now;
  return phone.setClock(to);
};

test("a rule does not say Paused under a shield", async () => {
  const phone = await blockingPhone();
  phone.screenTime.setBehaviour("fails");
  await phone.act(pauseRules(["prayer"], 7));
  await live(phone, `${TODAY}T12:30`);
  expect([phone.isBlocked(), phone.statusOf("r")]).not.toEqual([true, "paused"]);
});
