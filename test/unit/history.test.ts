import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectDuePrayer, selectIsPrayed } from "../../Redux/selectors/prayers";
import { settingsChanged } from "../../Redux/slices/settings";
import { logPages } from "../../Redux/thunks/khatma";
import { saveRule } from "../../Redux/thunks/rules";
import { applyEntitlement } from "../../Redux/thunks/subscription";
import { HOUR } from "../../Timekeeping/days";
import { clockTimeAt, instantOf } from "../../Timekeeping/zone";
import { blockingPhone, NO_USAGE, pray, skip } from "../support/blockingPhone";

jest.useFakeTimers();

const TODAY = "2027-01-07";
const wird = sampleRule("q", {
  type: "quran",
  startTime: "08:00",
  endTime: "10:00",
  durationMinutes: null,
  pageTarget: 1,
});
const TOKYO = { latitude: 35.68, longitude: 139.69, zone: "Asia/Tokyo" };
const HONOLULU = { latitude: 21.31, longitude: -157.86, zone: "Pacific/Honolulu" };
const CHICAGO = { latitude: 41.88, longitude: -87.63, zone: "America/Chicago" };

test("a rule changed to another worship blocks for that, and its past keeps its own kind and name", async () => {
  const phone = await blockingPhone({ rules: [{ ...wird, name: "Wird" }] });
  await phone.act(logPages([1]));
  await phone.act(saveRule(sampleRule("q", { type: "eveningAdhkar" })));
  expect(await phone.blockedAt(`${TODAY}T15:00`)).toEqual([true]);
  expect(await phone.blocksOn(TODAY)).toEqual(["Wird 08:00 completed", "Evening adhkar 14:52 active"]);
});

test.each([
  ["missed", () => {}],
  ["skipped", skip],
])("a block that was %s stays so when its rule moves to the evening, and blocks again", async (ending, deed) => {
  const phone = await blockingPhone({ rules: [{ ...wird, name: "Wird" }] });
  await phone.act(deed);
  await phone.setClock(`${TODAY}T10:30`);
  await phone.edit("q", { startTime: "20:00", endTime: null });
  phone.stop();
  expect(await phone.blockedAt(`${TODAY}T20:05`)).toEqual([true]);
  await phone.launch();
  expect(await phone.blocksOn(TODAY)).toEqual([`Wird 08:00 ${ending}`, "Wird 20:00 active"]);
});

test("a skip holds through an edit that does not move the rule", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:10` });
  await phone.act(skip);
  await phone.edit("r", { name: "Salah", leadMinutes: 5 });
  expect([phone.isBlocked(), await phone.blocksOn(TODAY)]).toEqual([false, ["Dhuhr 12:01 skipped"]]);
});

test("a second prayer rule starts at the next prayer, and shares its blocks with the first", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:10` });
  await phone.act(pray);
  await phone.act(saveRule(sampleRule("second", { leadMinutes: 10 })));
  expect([phone.isBlocked(), clockTimeAt(phone.zone, phone.statusOf("second"))]).toEqual([false, "14:42"]);
  await phone.setClock(`${TODAY}T15:02`);
  expect(await phone.usage(TODAY)).toEqual({ ...NO_USAGE, triggered: 2, completed: 1, minutes: 20 });
});

const prayAllDay = async (phone, times) => {
  for (const time of times) {
    await phone.setClock(`${TODAY}T${time}`);
    await phone.act(pray);
  }
};

test("east over the date line, the same date's prayers block again", async () => {
  const phone = await blockingPhone({ at: "2027-01-06T09:00" });
  await phone.moveTo(TOKYO);
  await prayAllDay(phone, ["06:00", "12:30", "15:30", "17:00", "19:00"]);
  expect((await phone.usage(TODAY)).completed).toBe(5);
  await phone.setClock(phone.now + 9 * HOUR);
  await phone.moveTo(HONOLULU);
  expect(await phone.blockedAt(`${TODAY}T13:00`)).toEqual([true]);
  await phone.act(pray);
  expect([phone.isBlocked(), (await phone.usage(TODAY)).completed]).toEqual([false, 6]);
});

test("a journey west changes no past day, and asks for no prayer twice", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T05:20` });
  await prayAllDay(phone, ["05:30", "12:11", "15:02", "17:21", "18:43"]);
  await phone.moveTo(CHICAGO);
  expect(await phone.blockedAt(`${TODAY}T12:30`)).toEqual([false]);
  expect(await phone.usage(TODAY)).toEqual({ ...NO_USAGE, triggered: 5, completed: 5, minutes: 50 });
  expect((await phone.blocksOn(TODAY))[0]).toBe("Fajr 05:20 completed");
});

test.each([
  ["a lapse", (phone) => phone.act(applyEntitlement("lapsed"))],
  ["lost access", (phone) => (phone.screenTime.setStatus("denied"), phone.settle())],
  ["a new place", (phone) => phone.moveTo(PLACES.London)],
])("a block ended by %s gets no verdict", async (_, end) => {
  const rules = ["fajr", "asr", "maghrib", "dhuhr"].map((prayer) => sampleRule(prayer, { prayers: [prayer] }));
  const phone = await blockingPhone({ rules, at: `${TODAY}T12:10` });
  await end(phone);
  expect(phone.isBlocked()).toBe(false);
  await phone.setClock(phone.now + HOUR);
  expect(await phone.blocksOn(TODAY)).toEqual(["Dhuhr 12:01 no verdict"]);
});

const prayed = (phone, date, prayer) => selectIsPrayed(phone.state(), selectDuePrayer(phone.state(), date, prayer));
/** Real time passes: both clocks move. */
const live = (phone, to) => {
  phone.elapsed += instantOf(phone.zone, ...to.split("T")) - phone.now;
  return phone.setClock(to);
};

test("missed with the app closed, then opened in London inside the same window", async () => {
  const phone = await blockingPhone({
    rules: [sampleRule("q", { type: "quran", startTime: "20:30", endTime: "21:30" })],
  });
  phone.stop();
  await live(phone, `${TODAY}T22:45`);
  phone.zone = "Europe/London";
  await phone.launch();
  expect(await phone.blocksOn(TODAY)).toEqual(["Quran reading 20:30 missed", "Quran reading 20:30 active"]);
});

test("prayed on the shield in Apia, opened in Honolulu on the same date", async () => {
  const phone = await blockingPhone({ place: "Apia", rules: [sampleRule("r", { firmness: "gentle" })] });
  phone.stop();
  await live(phone, `${TODAY}T13:00`);
  phone.screenTime.pressSecondButton();
  await live(phone, "2027-01-08T13:00");
  phone.zone = HONOLULU.zone;
  await phone.launch();
  await phone.moveTo(HONOLULU);
  const ids = phone
    .state()
    .occurrences.live.filter(({ date, prayer }) => date === TODAY && prayer === "dhuhr")
    .map(({ id }) => id);
  expect([phone.isBlocked(), prayed(phone, TODAY, "dhuhr"), ids.length]).toEqual([true, false, 2]);
});

test("a new place ends a block, and the app dies before the write: no skip", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:03` });
  phone.beforeWrite = () => phone.stop();
  await phone.act(
    settingsChanged({ place: { ...phone.state().settings.place, latitude: 31.2001, longitude: 29.9187 } }),
  );
  phone.beforeWrite = () => {};
  await live(phone, `${TODAY}T12:20`);
  await phone.launch();
  expect([await phone.blocksOn(TODAY), phone.isBlocked()]).toEqual([["Dhuhr 12:01 active"], true]);
});

test("a skip holds through a small move", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T12:03` });
  await phone.act(skip);
  await live(phone, `${TODAY}T14:30`);
  await phone.moveTo(PLACES.Alexandria);
  expect([phone.isBlocked(), await phone.blocksOn(TODAY)]).toEqual([false, ["Dhuhr 12:01 skipped"]]);
});

test("a miss stays when only the end is moved later", async () => {
  const phone = await blockingPhone({
    rules: [sampleRule("q", { type: "quran", startTime: "09:00", endTime: "10:00" })],
  });
  await live(phone, `${TODAY}T11:00`);
  await phone.edit("q", { endTime: "22:00" });
  expect(await phone.usage(TODAY)).toMatchObject({ missed: 1 });
});

test("quiet time moved across midnight while it runs is no skip", async () => {
  const phone = await blockingPhone({ at: `${TODAY}T01:00`, rules: [sampleRule("s", { type: "quiet" })] });
  await live(phone, `${TODAY}T01:10`);
  await phone.edit("s", { from: { anchor: "00:30", minutes: 0 } });
  expect(await phone.usage("2027-01-06")).toMatchObject({ skipped: 0 });
});

test("running mosque block changed to wait for I prayed", async () => {
  const phone = await blockingPhone({
    at: `${TODAY}T12:05`,
    rules: [sampleRule("r", { prayers: ["dhuhr"], congregationMinutes: 15 })],
  });
  await phone.edit("r", { congregationMinutes: null });
  await live(phone, `${TODAY}T15:00`);
  expect(await phone.blocksOn(TODAY)).toEqual(["Dhuhr 12:01 missed"]);
});

test("a skip is a skip beside a mosque rule", async () => {
  const phone = await blockingPhone({
    at: `${TODAY}T12:05`,
    rules: [sampleRule("m", { congregationMinutes: 15 }), sampleRule("r")],
  });
  await live(phone, `${TODAY}T13:00`);
  await phone.act(skip);
  expect(await phone.blocksOn(TODAY)).toEqual(["Dhuhr 12:01 skipped"]);
});
