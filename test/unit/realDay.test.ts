import { PAUSABLE } from "../../Blocking/pause";
import { problemsWith } from "../../Blocking/problems";
import { PLACES } from "../../dev/phone/places";
import { sampleRule, settingsIn } from "../../dev/sample/sampleData";
import { selectActiveBlocks, selectLater } from "../../Redux/selectors/blocks";
import { selectDuePrayer, selectIsPrayed } from "../../Redux/selectors/prayers";
import { selectRuleContext } from "../../Redux/selectors/rules";
import { selectRulesToday } from "../../Redux/selectors/today";
import { mosqueSaved } from "../../Redux/slices/mosque";
import { pauseChanged } from "../../Redux/slices/rules";
import { settingsChanged } from "../../Redux/slices/settings";
import { postponeBlock } from "../../Redux/thunks/blocks";
import { markCombined, markPrayers, putOffPrayer, unmarkPrayers } from "../../Redux/thunks/prayers";
import { deleteRule, pauseRules, saveRule } from "../../Redux/thunks/rules";
import { MINUTE } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import { dayAt, instantOf } from "../../Timekeeping/zone";
import { tokenFor } from "../inMemoryScreenTime";
import { blockingPhone, NO_USAGE, pray, skip } from "../support/blockingPhone";

jest.useFakeTimers();

const TODAY = "2027-01-07";
const at = (time) => `${TODAY}T${time}`;
const later = (minutes) => (dispatch, getState) => dispatch(postponeBlock(selectActiveBlocks(getState())[0], minutes));
const due = (phone, prayer, date = TODAY) => selectDuePrayer(phone.state(), date, prayer);
const withFirmness = (firmness, time = "12:10", changes) =>
  blockingPhone({ rules: [sampleRule("r", { firmness, ...changes })], at: at(time) });

describe("Later", () => {
  test("opens the apps, and the block returns with the app closed", async () => {
    const phone = await withFirmness("standard");
    await phone.act(later(15));
    phone.stop();
    expect(await phone.blockedAt(at("12:24"), at("12:25"), at("12:35"))).toEqual([false, true, true]);
    await phone.launch();
    expect(await phone.usage(TODAY)).toEqual({ ...NO_USAGE, triggered: 1, minutes: 10 });
  });

  test.each([
    ["gentle", 4],
    ["standard", 2],
    ["firm", 0],
  ])("is taken by a %s rule %d times in four", async (firmness, times) => {
    const phone = await withFirmness(firmness);
    let taken = 0;
    for (const time of ["12:20", "12:30", "12:40", "12:50"]) {
      taken += await phone.act(later(5));
      await phone.setClock(at(time));
      await phone.launch();
    }
    expect([taken, phone.isBlocked()]).toEqual([times, true]);
  });

  test("never reaches into the last 15 minutes before Asr at 14:52", async () => {
    const phone = await withFirmness("gentle", "14:22");
    expect([await phone.act(later(30)), await phone.act(later(15))]).toEqual([false, true]);
    await phone.setClock(at("14:37"));
    expect([await phone.act(later(5)), phone.isBlocked()]).toEqual([false, true]);
  });

  test("opens the apps of every block that is running and allows it", async () => {
    const phone = await blockingPhone({
      rules: [sampleRule("r"), sampleRule("a", { type: "eveningAdhkar" })],
      at: at("15:00"),
    });
    await phone.act(later(15));
    expect(await phone.blockedAt(at("15:14"), at("15:15"))).toEqual([false, true]);
  });

  test("leaves the apps of a Firm rule on the same prayer blocked", async () => {
    const firm = sampleRule("f", { firmness: "firm", appSelectionToken: tokenFor(["tiktok"]) });
    const phone = await blockingPhone({ rules: [sampleRule("g", { firmness: "gentle" }), firm], at: at("12:10") });
    phone.screenTime.pressSecondButton();
    await phone.act(later(5));
    expect([phone.isBlocked(), phone.isBlocked("tiktok")]).toEqual([false, true]);
  });
});

describe("firmness", () => {
  test("Gentle's shield takes “I prayed” once the prayer has begun, weeks after the app was last opened", async () => {
    const phone = await withFirmness("gentle", "09:00", { leadMinutes: 15, prayers: ["dhuhr"] });
    phone.stop();
    for (const [time, isBlocked] of [
      ["12:00", true],
      ["12:20", false],
    ]) {
      await phone.setClock(`2027-01-28T${time}`);
      phone.screenTime.pressSecondButton();
      expect(phone.isBlocked()).toBe(isBlocked);
    }
    await phone.setClock("2027-01-30T09:00");
    await phone.launch();
    expect(["2027-01-27", "2027-01-28"].map((day) => selectIsPrayed(phone.state(), due(phone, "dhuhr", day)))).toEqual([
      false,
      true,
    ]);
  });

  test("a Standard rule's shield lifts nothing", async () => {
    const phone = await withFirmness("standard");
    phone.screenTime.pressSecondButton();
    expect(phone.isBlocked()).toBe(true);
  });

  test("Firm takes “I prayed” from five minutes after the prayer begins, combined too", async () => {
    const phone = await withFirmness("firm", "12:05");
    await phone.act(pray);
    await phone.act(markCombined(due(phone, "dhuhr")));
    expect([phone.isBlocked(), phone.state().prayers.days]).toEqual([true, {}]);
    await phone.setClock(at("12:06"));
    await phone.act(pray);
    expect(phone.isBlocked()).toBe(false);
  });

  test("a new place does not end a Firm block, even with an edit of another rule, and it still ends on time", async () => {
    const phone = await withFirmness("firm", "05:30", { prayers: ["fajr"] });
    await phone.moveTo(PLACES.Jakarta);
    await phone.act(saveRule(sampleRule("other", { enabled: false })));
    expect(await phone.blockedAt(phone.now + 81 * MINUTE, phone.now + 82 * MINUTE)).toEqual([true, false]);
  });

  test("only a Firm rule with its switch on locks the phone", async () => {
    const rules = [
      ["firm", true],
      ["firm", false],
      ["standard", true],
    ].map(([firmness, locksPhone], index) => sampleRule(`r${index}`, { firmness, locksPhone }));
    const phone = await blockingPhone({ rules, at: at("12:10") });
    expect(phone.screenTime.state().stores.map(({ locksPhone }) => locksPhone)).toEqual([true, false, false]);
  });
});

describe("marks", () => {
  test("need no rule, wait for the prayer's start, and settle a rule made afterwards", async () => {
    const phone = await blockingPhone({ rules: [], at: at("12:10") });
    await phone.act(markPrayers(PRAYERS.map((prayer) => due(phone, prayer))));
    expect(phone.stored("prayers").days[TODAY].map(({ prayer }) => prayer)).toEqual(["fajr", "dhuhr"]);
    await phone.act(saveRule(sampleRule("r")));
    expect(phone.isBlocked()).toBe(false);
  });

  test("can follow a skip at once", async () => {
    const phone = await blockingPhone({ at: at("22:00") });
    await phone.act(skip);
    await phone.act(markPrayers([due(phone, "isha")]));
    expect(await phone.blocksOn(TODAY)).toEqual(["Isha 18:33 completed"]);
  });

  test("taken back within the prayer's time, bring its block back", async () => {
    const phone = await blockingPhone({ at: at("12:10") });
    await phone.act(pray);
    await phone.act(unmarkPrayers([due(phone, "dhuhr")]));
    await phone.launch();
    expect([phone.isBlocked(), await phone.blocksOn(TODAY)]).toEqual([true, ["Dhuhr 12:01 active"]]);
  });

  test("unmarking Fajr leaves Dhuhr completed, though its rule has been deleted", async () => {
    const phone = await blockingPhone({ at: at("12:10") });
    await phone.act(pray);
    await phone.act(deleteRule(phone.state().rules.list[0].id));
    await phone.act(unmarkPrayers([due(phone, "fajr")]));
    expect(await phone.blocksOn(TODAY)).toEqual(["Dhuhr 12:01 completed"]);
  });

  test("Asr marked with Dhuhr does not block", async () => {
    const phone = await blockingPhone({ at: at("12:10") });
    await phone.act(markCombined(due(phone, "dhuhr")));
    expect(phone.reminders[0].title).toBe("It is time for Maghrib");
    phone.stop();
    expect(await phone.blockedAt(at("15:00"), at("17:15"))).toEqual([false, true]);
  });

  test("Maghrib put off lifts its block with no verdict, and Isha asks for both", async () => {
    const phone = await blockingPhone({ at: at("17:15") });
    await phone.act(putOffPrayer(due(phone, "maghrib")));
    expect([phone.isBlocked(), await phone.blocksOn(TODAY)]).toEqual([false, ["Maghrib 17:11 no verdict"]]);
    await phone.setClock(at("19:00"));
    await phone.act(pray);
    expect(await phone.blocksOn(TODAY)).toEqual(["Maghrib 17:11 completed", "Isha 18:33 completed"]);
  });
});

test("a block that follows the mosque ends after the congregation, and is kept", async () => {
  const rules = [
    sampleRule("r", { prayers: ["dhuhr"], startsFrom: "iqama", leadMinutes: 10, congregationMinutes: 15 }),
  ];
  const phone = await blockingPhone({ rules, documents: { mosque: { iqama: { dhuhr: 20 }, jumuahTime: "13:00" } } });
  phone.stop();
  expect(await phone.blockedAt(at("12:10"), at("12:11"), at("12:35"), at("12:36"))).toEqual([false, true, true, false]);
  expect(await phone.blockedAt(...["12:49", "12:50", "13:44", "13:45"].map((time) => `2027-01-08T${time}`))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  await phone.launch();
  expect(await phone.usage(TODAY)).toEqual({ ...NO_USAGE, triggered: 1, kept: 1, minutes: 25 });
});

test("a quiet time blocks from bedtime until Fajr, and is kept", async () => {
  const phone = await blockingPhone({ rules: [sampleRule("s", { type: "quiet" })] });
  expect(await phone.blockedAt(at("22:59"), "2027-01-08T01:30", "2027-01-08T05:20")).toEqual([false, true, false]);
  expect(await phone.blocksOn(TODAY)).toEqual(["Sleep 23:00 kept"]);
});

describe("a pause", () => {
  const rules = [sampleRule("r"), sampleRule("a", { type: "eveningAdhkar" })];
  const titlesOn = (phone, day) =>
    phone.reminders.filter((each) => dayAt(phone.zone, each.at) === day).map(({ title }) => title);

  test("holds only what is ticked, and alerts go on", async () => {
    const phone = await blockingPhone({ rules, at: at("12:10") });
    await phone.act(pauseRules(["prayer"], 2));
    expect(titlesOn(phone, TODAY)).toEqual(expect.arrayContaining(["It is time for Maghrib", "Evening adhkar"]));
    expect(await phone.blockedAt(at("12:15"), at("15:00"), at("19:00"))).toEqual([false, true, false]);
    expect(await phone.blocksOn(TODAY)).toEqual(["Dhuhr 12:01 skipped", "Evening adhkar 14:52 missed"]);
  });

  test("made at 23:30 ends at Fajr, with no block, alert or miss for its last Isha", async () => {
    const phone = await blockingPhone({ rules: [rules[0]], at: at("23:30") });
    await phone.act(pauseRules(["prayer", "alerts"], 2));
    expect(titlesOn(phone, "2027-01-08")).toEqual(["Your pause ends tonight"]);
    expect(await phone.blockedAt("2027-01-08T23:45", "2027-01-09T05:25")).toEqual([false, true]);
    expect(await phone.usage("2027-01-08")).toEqual(NO_USAGE);
  });

  test("until resumed leaves iOS nothing to block", async () => {
    const phone = await blockingPhone({ rules, at: at("15:00") });
    await phone.act(pauseRules([...PAUSABLE], null));
    expect([phone.screenTime.report().scheduledIds, phone.reminders]).toEqual([[], []]);
    await phone.act(pauseChanged(null));
    expect(phone.isBlocked()).toBe(true);
  });
});

const prayed = (phone, date, prayer) => selectIsPrayed(phone.state(), selectDuePrayer(phone.state(), date, prayer));
const block = (phone) => selectActiveBlocks(phone.state())[0];
/** Real time passes: both clocks move. */
const live = (phone, to) => {
  phone.elapsed += instantOf(phone.zone, ...to.split("T")) - phone.now;
  return phone.setClock(to);
};
const failWrites = (phone) => (phone.beforeWrite = () => Promise.reject(new Error("full")));

test("put off + failed write is not recorded as prayed", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:10` });
  failWrites(phone);
  await phone.act(putOffPrayer(block(phone)));
  phone.beforeWrite = () => {};
  await phone.launch();
  expect(prayed(phone, TODAY, "dhuhr")).toBe(false);
});

test("Home does not call a put-off prayer completed", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:10`, rules: [sampleRule("r", { prayers: ["dhuhr"] })] });
  await phone.act(putOffPrayer(block(phone)));
  const status = selectRulesToday(phone.state())[0].status;
  await live(phone, `${TODAY}T15:00`);
  expect(status).toBe("putOff");
});

test("a prayer marked with no place is not asked for again", async () => {
  const phone = await blockingPhone({
    at: `${TODAY}T13:00`,
    documents: { settings: { ...settingsIn("Cairo", "en"), place: null } },
  });
  await phone.act(markPrayers([selectDuePrayer(phone.state(), TODAY, "dhuhr")]));
  await phone.moveTo(PLACES.Cairo);
  expect([prayed(phone, TODAY, "dhuhr"), phone.isBlocked()]).toEqual([true, false]);
});

test("a Jumu'ah-only rule needs only the Jumu'ah time", async () => {
  const phone = await blockingPhone();
  await phone.act(mosqueSaved({ iqama: {}, jumuahTime: "12:30" }));
  const rule = sampleRule("j", { prayers: ["dhuhr"], days: [5], startsFrom: "iqama", congregationMinutes: 15 });
  expect(problemsWith(rule, selectRuleContext(phone.state()), TODAY).noIqama).toBe(false);
});

test("Later is twice a block, through a mark taken back", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:05` });
  for (const to of ["12:11", "12:17"]) {
    await phone.act(postponeBlock(block(phone), 5));
    await live(phone, `${TODAY}T${to}`);
  }
  await phone.act(pray);
  await phone.act(unmarkPrayers([selectDuePrayer(phone.state(), TODAY, "dhuhr")]));
  expect(selectLater(phone.state(), block(phone), phone.now).minutes).toEqual([]);
});

test("Firm: tuning the time earlier gives no early I prayed", async () => {
  const phone = await blockingPhone({
    at: `${TODAY}T11:50`,
    rules: [sampleRule("r", { firmness: "firm", leadMinutes: 15 })],
  });
  await phone.act(settingsChanged({ adjustments: { dhuhr: -20 } }));
  await phone.act(pray);
  await phone.act(settingsChanged({ adjustments: {} }));
  expect(phone.isBlocked()).toBe(true);
});

test("Firm: a setting tried and put back does not lengthen the block", async () => {
  const phone = await blockingPhone({
    at: `${TODAY}T12:05`,
    rules: [sampleRule("r", { firmness: "firm", congregationMinutes: 15 })],
  });
  await phone.act(mosqueSaved({ iqama: { dhuhr: 100 }, jumuahTime: null }));
  await phone.act(mosqueSaved({ iqama: { dhuhr: 10 }, jumuahTime: null }));
  await live(phone, `${TODAY}T13:30`);
  expect(phone.isBlocked()).toBe(false);
});

test("a Later that hangs, is retried and answers late counts once", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:05` });
  const { postpone } = phone.screenTime.service;
  let answer;
  const gate = new Promise((resolve) => (answer = resolve));
  phone.screenTime.service.postpone = (...args) => gate.then(() => postpone(...args));
  await phone.launch();
  for (let times = 0; times < 2; times++) await phone.act(postponeBlock(block(phone), 5)).catch(() => {});
  answer();
  await live(phone, `${TODAY}T12:11`);
  expect(block(phone).later.times).toBe(1);
});
