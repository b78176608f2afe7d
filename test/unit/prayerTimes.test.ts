import * as fc from "fast-check";

import { addDays, MINUTE } from "../../Timekeeping/days";
import { ASR_SCHOOLS, METHODS, NIGHT_RULES, TIME_NAMES } from "../../Timekeeping/methods";
import { prayerTimesFor } from "../../Timekeeping/prayerTimes";
import { sunTimesFor } from "../../Timekeeping/sun";
import { prayersAfter, timetableFor } from "../../Timekeeping/timetable";
import { dayAt, instantOf } from "../../Timekeeping/zone";
import { PUBLISHED } from "../support/publishedTimes";

const timetableAt = (latitude, longitude, zone, calculation = {}) =>
  timetableFor({ latitude, longitude }, zone, { method: "MWL", asrSchool: "standard", ...calculation });
const minutesOff = (at, zone, date, time) => Math.abs(at - instantOf(zone, date, time)) / MINUTE;
const isRising = (times) => times.every((at, index) => index === 0 || at > times[index - 1]);
const sixOf = (times) => TIME_NAMES.map((name) => times[name]);

test("95% of published times are matched within a minute, and none is over three off", () => {
  const errors = PUBLISHED.flatMap(({ method, latitude, longitude, zone, rows }) =>
    rows.flatMap((row) => {
      const [date, ...times] = row.split(" ");
      return sixOf(timetableAt(latitude, longitude, zone, { method })(date)).map((at, index) =>
        minutesOff(at, zone, date, times[index]),
      );
    }),
  );
  expect(errors).toHaveLength(7 * 3 * 6);
  expect(errors.filter((error) => error <= 1).length / errors.length).toBeGreaterThanOrEqual(0.95);
  expect(Math.max(...errors)).toBeLessThanOrEqual(3);
});

test.each([
  ["London's short night, Fajr", 51.5072, -0.1167, "Europe/London", "MWL", "2020-05-29", "fajr", "02:31"],
  ["London's short night, Isha", 51.5072, -0.1167, "Europe/London", "MWL", "2020-05-29", "isha", "23:17"],
  ["Chatham, across the date line", -43.815, -176.7089, "Pacific/Chatham", "MWL", "2024-01-06", "sunrise", "05:57"],
  ["Chicago, as the clocks change", 41.7924, -87.5999, "America/Chicago", "ISNA", "2022-11-06", "fajr", "05:10"],
  ["Upper Egypt's noon", 26.059, 32.2321, "Africa/Cairo", "Egypt", "2024-04-07", "dhuhr", "11:53"],
])("%s is right within a minute", (_, latitude, longitude, zone, method, date, name, time) => {
  expect(
    minutesOff(timetableAt(latitude, longitude, zone, { method })(date)[name], zone, date, time),
  ).toBeLessThanOrEqual(1);
});

test("under the midnight sun there are six ordered times, labelled as estimates", () => {
  const place = { latitude: 66.7222, longitude: 17.7189, utcOffsetMinutes: 120 };
  expect(sunTimesFor("2020-06-21", place, { fajrAngle: 18, ishaAngle: 17, asrFactor: 1 }).maghrib).toBeNull();
  const times = prayerTimesFor("2020-06-21", place, { method: "MWL", asrSchool: "standard" });
  expect(isRising(sixOf(times))).toBe(true);
  expect(times.estimated).toEqual(expect.arrayContaining(["fajr", "maghrib", "isha"]));
});

test("in Tromsø's winter, Asr falls between Dhuhr and Maghrib of the same day", () => {
  const { dhuhr, asr, maghrib } = timetableAt(69.6492, 18.9553, "Europe/Oslo")("2026-01-19");
  expect(isRising([dhuhr, asr, maghrib])).toBe(true);
  expect(dayAt("Europe/Oslo", asr)).toBe("2026-01-19");
});

test("Umm al-Qura's Isha is 120 minutes after Maghrib in Ramadan, and adjustments still apply", () => {
  const tabuk = (adjustments) => timetableAt(28.3835, 36.5662, "Asia/Riyadh", { method: "UmmAlQura", adjustments });
  const [plain, adjusted, before] = [
    tabuk()("2023-03-24"),
    tabuk({ maghrib: 2, isha: -5 })("2023-03-24"),
    tabuk()("2023-03-10"),
  ];
  expect([plain.isha - plain.maghrib, plain.ramadanIsha]).toEqual([120 * MINUTE, true]);
  expect([before.isha - before.maghrib, before.ramadanIsha]).toEqual([90 * MINUTE, false]);
  expect([adjusted.maghrib - plain.maghrib, adjusted.isha - plain.isha]).toEqual([2 * MINUTE, -5 * MINUTE]);
});

test("the Hanafi Asr is later, custom angles apply, and each night rule gives its share", () => {
  const london = (calculation, date = "2027-06-10") =>
    timetableAt(51.5072, -0.1167, "Europe/London", calculation)(date);
  expect(london({ asrSchool: "hanafi" }).asr - london().asr).toBeGreaterThan(60 * MINUTE);
  expect(london({ method: "Custom", customAngles: { fajrAngle: 12, ishaAngle: 12 } })).toEqual(
    london({ method: "France" }),
  );
  const night = london().sunrise - london({}, "2027-06-09").maghrib;
  for (const [nightRule, share] of [
    ["angle", 18 / 60],
    ["seventh", 1 / 7],
    ["half", 1 / 2],
  ]) {
    const { sunrise, fajr, estimated } = london({ nightRule });
    expect((sunrise - fajr) / night).toBeCloseTo(share, 2);
    expect(estimated).toEqual(["fajr", "isha"]);
  }
});

test("an Isha after midnight is the next prayer, and belongs to the day before", () => {
  const zone = "Atlantic/Reykjavik";
  const timetable = timetableAt(64.1466, -21.9426, zone);
  const { isha } = timetable("2027-06-20");
  expect(dayAt(zone, isha - 15 * MINUTE)).toBe("2027-06-21");
  expect(prayersAfter(timetable, zone, isha - 15 * MINUTE, 1)[0]).toEqual({
    prayer: "isha",
    date: "2027-06-20",
    at: isha,
  });
});

test.each(METHODS)("%s keeps the prayers in order from pole to pole and across the date line", (method) => {
  const between = (min, max) =>
    fc.oneof(
      fc.constantFrom(min, max),
      fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100),
    );
  const anywhere = fc.record({
    latitude: between(-90, 90),
    longitude: between(-180, 180),
    utcOffsetMinutes: fc.integer({ min: -48, max: 56 }).map((quarters) => quarters * 15),
  });
  const anyCalculation = fc.record({
    asrSchool: fc.constantFrom(...ASR_SCHOOLS),
    nightRule: fc.constantFrom(...NIGHT_RULES),
    customAngles: fc.record({ fajrAngle: between(9, 21), ishaAngle: between(9, 21) }),
    adjustments: fc.dictionary(fc.constantFrom(...TIME_NAMES), fc.integer({ min: -30, max: 30 })),
  });
  fc.assert(
    fc.property(anywhere, anyCalculation, fc.noBias(fc.nat(1460)), (place, calculation, day) => {
      const [today, tomorrow] = [day, day + 1].map((count) =>
        prayerTimesFor(addDays("2026-01-01", count), place, { ...calculation, method }),
      );
      expect(isRising([...sixOf(today), tomorrow.fajr])).toBe(true);
      expect(sixOf(today).filter((at) => at % MINUTE)).toEqual([]);
    }),
    { seed: 4103 + METHODS.indexOf(method), numRuns: 400 },
  );
});
