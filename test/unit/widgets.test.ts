import { CalculationMethod, Coordinates, PrayerTimes } from "adhan";

import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { pauseChanged } from "../../Redux/slices/rules";
import { settingsChanged } from "../../Redux/slices/settings";
import { eraseData } from "../../Redux/thunks/data";
import { logPages } from "../../Redux/thunks/khatma";
import { markPrayers } from "../../Redux/thunks/prayers";
import { MINUTE } from "../../Timekeeping/days";
import { asPropertyList } from "../support/notificationCentre";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const READING = sampleRule("q", { type: "quran", durationMinutes: null, pageTarget: 4 });
const cairo = (moment) => Date.parse(`${moment}+02:00`);
let phone;

const start = (options) => (phone = testPhone(options)).launch();
const faceAt = (moment) =>
  phone.widgets.findLast(({ at }) => at <= (typeof moment === "string" ? cairo(moment) : moment)).face;
const starsAt = (moment) =>
  faceAt(moment)
    .stars.map(({ state }) => state)
    .join(" ");

test.each([
  ["2027-01-07T09:00", "Dhuhr in", "2027-01-07T12:01", "29 Rajab", "plain plain plain plain plain"],
  ["2027-01-07T12:01", "Dhuhr ends in", "2027-01-07T14:52", "29 Rajab", "plain owed plain plain plain"],
  ["2027-01-08T00:00", "Isha ends in", "2027-01-08T05:20", "30 Rajab", "plain plain plain plain plain"],
  ["2027-01-08T05:20", "Fajr ends in", "2027-01-08T06:52", "30 Rajab", "owed plain plain plain plain"],
])("at %s they show %s", async (moment, headline, to, hijri, stars) => {
  await start();
  expect(faceAt(moment)).toMatchObject({ headline, countdown: { to: cairo(to) }, hijri });
  expect(starsAt(moment)).toBe(stars);
});

test("for a month unopened, over a change of the clocks, the countdown agrees with adhan; then they say it has ended", async () => {
  await start({ at: "2027-04-10T09:00" });
  const timesOn = (day) =>
    new PrayerTimes(
      new Coordinates(PLACES.Cairo.latitude, PLACES.Cairo.longitude),
      new Date(2027, 3, day),
      CalculationMethod.Egyptian(),
    );
  for (let day = 11; day <= 41; day++) {
    for (const name of ["fajr", "sunrise", "dhuhr", "asr", "maghrib", "isha"]) {
      const expected = +timesOn(day)[name];
      expect(Math.abs(faceAt(expected - 10 * MINUTE).countdown.to - expected)).toBeLessThanOrEqual(2 * MINUTE);
    }
  }
  expect(["2027-04-29T09:00", "2027-04-30T09:00"].map((moment) => faceAt(moment).next.time.slice(0, 2))).toEqual([
    "11",
    "12",
  ]);
  expect(faceAt("2027-05-11T23:00").message).toBe("Open Mawqut to renew the prayer times");
  expect(asPropertyList(phone.widgets)).toEqual(phone.widgets);
});

test("a marked prayer fills its star for that day, and the next prayer leads", async () => {
  await start({ at: "2027-01-07T12:30" });
  await phone.act(markPrayers([{ date: "2027-01-07", prayer: "dhuhr", dueAt: cairo("2027-01-07T12:01") }]));
  expect(faceAt("2027-01-07T12:30").headline).toBe("Asr in");
  expect(starsAt("2027-01-07T15:00")).toBe("plain prayed owed plain plain");
  expect(starsAt("2027-01-08T15:00")).toBe("plain plain owed plain plain");
});

test("in Ramadan they count down to the end of suhoor and to iftar, but not on the eve of Eid", async () => {
  await start({ at: "2027-02-07T09:00" });
  const moments = ["02-07T16:00", "02-08T03:00", "02-08T09:00", "02-08T16:00", "03-09T03:00"];
  expect(moments.map((moment) => faceAt(`2027-${moment}`)).map(({ headline, next }) => [headline, next.name])).toEqual([
    ["Asr ends in", "Maghrib"],
    ["Suhoor ends in", "Suhoor ends"],
    ["Dhuhr in", "Iftar"],
    ["Iftar in", "Iftar"],
    ["Isha ends in", "Fajr"],
  ]);
});

test("today's pages follow the reading, and tomorrow has its own", async () => {
  await start({ rules: [READING] });
  const pages = () => ["2027-01-07T09:00", "2027-01-08T09:00"].map((moment) => faceAt(moment).pages);
  await phone.act(logPages([1, 2, 3]));
  expect(pages()).toEqual(["Read page 4", "Read pages 4–7"]);
  await phone.act(logPages([4]));
  expect(pages()).toEqual(["Today’s pages are read", "Read pages 5–8"]);
});

test("they follow the language, digits and colour", async () => {
  await start();
  await phone.act(settingsChanged({ language: "ar", color: "plum" }));
  expect(faceAt("2027-01-07T09:00")).toMatchObject({
    headline: "الظهر بعد",
    hijri: "٢٩ رجب",
    locale: "ar_EG",
    isRtl: true,
    colors: { base: "#6A3D6B" },
  });
  await phone.act(settingsChanged({ digits: "western" }));
  expect(faceAt("2027-01-07T09:00")).toMatchObject({ hijri: "29 رجب", locale: "en_US" });
});

test("a pause changes nothing on them", async () => {
  await start({ rules: [READING, sampleRule("p")] });
  const before = phone.widgets;
  await phone.act(pauseChanged({ holds: ["prayer", "quran", "alerts"], madeOn: "2027-01-07", endsOn: null }));
  await phone.launch();
  expect(phone.widgets).not.toBe(before);
  expect(phone.widgets).toEqual(before);
});

test("after a data reset they ask for a place", async () => {
  await start();
  await phone.act(eraseData());
  expect(phone.widgets.map(({ face }) => face.message)).toEqual(["Choose your place in Mawqut to see prayer times"]);
});

test.each([
  ["fail", () => Promise.reject(new Error("refused"))],
  ["hang", () => new Promise(() => {})],
])("when widgets and alarms %s, a block still begins and lifts, and the causes are kept", async (_, call) => {
  phone = testPhone({ at: "2027-01-07T12:30", rules: [sampleRule("p")] });
  phone.widgetService.replaceTimeline = phone.alarmService.getPermission = call;
  await phone.launch();
  expect(phone.screenTime.report().shieldingIds).toHaveLength(1);
  await phone.act(markPrayers([{ date: "2027-01-07", prayer: "dhuhr", dueAt: cairo("2027-01-07T12:01") }]));
  expect(phone.screenTime.report().shieldingIds).toEqual([]);
  expect(
    phone
      .state()
      .errors.list.map(({ where }) => where)
      .sort(),
  ).toEqual(["alarms", "widgets"]);
});
