import { sampleRule } from "../../dev/sample/sampleData";
import { pauseRules, saveRule } from "../../Redux/thunks/rules";
import { DAY, daysFrom } from "../../Timekeeping/days";
import { instantOf } from "../../Timekeeping/zone";
import { blockingPhone, NO_USAGE, pray, skip } from "../support/blockingPhone";

jest.useFakeTimers();

const setClocks = async (phone, ...moments) => {
  for (const moment of moments) await phone.setClock(moment);
};

test.each(["2027-01-12", "2028-03-01"])("a clock set to %s for a minute leaves no trace", async (wrongDay) => {
  const phone = await blockingPhone();
  await setClocks(phone, `${wrongDay}T09:00`, "2027-01-07T09:01");
  await phone.act(pauseRules(["prayer"], 10));
  await phone.setClock("2027-01-13T09:00");
  for (const day of daysFrom("2027-01-07", 6)) expect(await phone.usage(day)).toEqual(NO_USAGE);
  expect(phone.state().access.gap?.isTold ?? true).toBe(true);
});

test("“I prayed” under a clock that is a day ahead does not burn tomorrow's block, nor end today's", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  await phone.setClock("2027-01-08T12:10");
  await phone.act(pray);
  expect(await phone.blockedAt("2027-01-07T12:12")).toEqual([true]);
  expect(await phone.blocksOn("2027-01-07")).toEqual(["Dhuhr 12:01 active"]);
  phone.stop();
  expect(await phone.blockedAt("2027-01-08T12:10")).toEqual([true]);
  await phone.launch();
  expect(phone.isBlocked()).toBe(true);
});

test("a skip survives a clock that runs ahead and comes back", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  await phone.act(skip);
  expect(await phone.blockedAt("2027-02-07T12:10", "2027-01-07T12:12")).toEqual([true, false]);
});

test("a pause made under a wrong clock lasts its days from the true one", async () => {
  for (const wrong of ["2027-01-12T09:00", "2027-01-02T09:00"]) {
    const phone = await blockingPhone();
    await phone.setClock(wrong);
    await phone.act(pauseRules(["prayer"], 2));
    expect(await phone.blockedAt("2027-01-07T09:02", "2027-01-08T12:30", "2027-01-09T12:30")).toEqual([
      false,
      false,
      true,
    ]);
  }
});

test("a clock that is behind still blocks, deletes nothing, and leaves nothing", async () => {
  const phone = await blockingPhone();
  for (const day of daysFrom("2027-01-07", 4)) {
    await phone.setClock(`${day}T12:30`);
    await phone.act(pray);
  }
  const week = async () => {
    const days = [];
    for (const day of daysFrom("2027-01-02", 9)) days.push(await phone.blocksOn(day));
    return days;
  };
  const before = await week();
  expect(before.flat().filter((row) => row.endsWith("completed"))).toHaveLength(4);
  expect(await phone.blockedAt("2027-01-02T12:30", "2027-01-10T12:31", "2027-01-07T15:30", "2027-01-10T12:32")).toEqual(
    [true, false, true, false],
  );
  expect(await week()).toEqual(before);
});

test("a day that was really lived is not taken for a leap of the clock", async () => {
  const phone = await blockingPhone({ at: "2027-01-07T12:10" });
  phone.elapsed += DAY;
  await phone.setClock("2027-01-08T12:10");
  await phone.act(pray);
  await setClocks(phone, "2027-01-07T12:11", "2027-01-08T12:12");
  expect(phone.isBlocked()).toBe(false);
});

const TODAY = "2027-01-07";
/** Real time passes: both clocks move. */
const live = (phone, to) => {
  phone.elapsed += instantOf(phone.zone, ...to.split("T")) - phone.now;
  return phone.setClock(to);
};

test("clock ahead a day, put right with the app closed, opened next noon", async () => {
  const phone = await blockingPhone({
    at: `${TODAY}T18:40`,
    rules: [sampleRule("r"), sampleRule("q", { type: "quran", startTime: "12:00", endTime: "13:00" })],
  });
  await phone.act(pray);
  await phone.setClock("2027-01-08T18:40");
  await phone.act(pray);
  phone.stop();
  await phone.setClock(`${TODAY}T18:42`);
  phone.screenTime.callBack();
  await live(phone, "2027-01-08T12:10");
  await phone.launch();
  const atNoon = await phone.blocksOn("2027-01-08");
  await live(phone, "2027-01-08T18:50");
  expect({ atNoon, isha: phone.isBlocked() }).toEqual({
    atNoon: ["Fajr 05:20 missed", "Quran reading 12:00 active", "Jumu’ah 12:02 active"],
    isha: true,
  });
});

test("first run under a clock a year ahead; corrected; pause 2 days", async () => {
  const phone = await blockingPhone({ at: "2028-01-07T09:00" });
  await phone.setClock(`${TODAY}T09:05`);
  await phone.act(pauseRules(["prayer"], 2));
  await live(phone, "2027-01-08T12:30");
  await live(phone, "2027-01-10T12:30");
  expect([phone.state().rules.pause.endsOn, phone.isBlocked()]).toEqual(["2027-01-09", true]);
});

test("a clock that is behind for a moment adds no minutes to a block, and takes none away", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:30` });
  await live(phone, `${TODAY}T12:40`);
  await phone.act(pray);
  await live(phone, `${TODAY}T15:02`);
  await setClocks(phone, "2027-01-02T15:02", `${TODAY}T15:02`);
  await live(phone, `${TODAY}T15:07`);
  await phone.act(pray);
  // Ten minutes of Dhuhr, and Asr from 14:52.
  expect(await phone.usage(TODAY)).toMatchObject({ completed: 2, minutes: 25 });
});

test("after a clock that ran ahead, a missed block and its second try both stay on record", async () => {
  const rule = sampleRule("q", { type: "quran", startTime: "10:00", endTime: "11:00" });
  const phone = await blockingPhone({ rules: [rule] });
  await live(phone, `${TODAY}T14:00`);
  await setClocks(phone, "2027-01-12T14:00", `${TODAY}T14:00`);
  await phone.act(saveRule({ ...rule, startTime: "14:00", endTime: "15:00" }));
  await phone.act(skip);
  await live(phone, "2027-01-11T09:00");
  expect(await phone.blocksOn(TODAY)).toEqual(["Quran reading 10:00 missed", "Quran reading 14:00 skipped"]);
});
