import * as adhan from "adhan";

import { PLACES } from "../../dev/phone/places";
import { readingsOfTime } from "../../Language/clockTimes";
import { matchMosque } from "../../Timekeeping/matchMosque";
import { PRAYERS } from "../../Timekeeping/methods";
import { clockTimeAt } from "../../Timekeeping/zone";

const TOWNS = {
  ...PLACES,
  Riyadh: { latitude: 24.7136, longitude: 46.6753, zone: "Asia/Riyadh" },
  Leeds: { latitude: 53.8, longitude: -1.549, zone: "Europe/London" },
};

const byAdhan = (id, date, method, changes) => {
  const parameters = Object.assign(adhan.CalculationMethod[method](), changes);
  const times = new adhan.PrayerTimes(TOWNS[id], new Date(`${date}T12:00`), parameters);
  return PRAYERS.map((prayer) => clockTimeAt(TOWNS[id].zone, +times[prayer])).join(" ");
};

const match = (id, country, method, date, texts) => {
  const typed = Object.fromEntries(texts.split(" ").map((text, index) => [PRAYERS[index], readingsOfTime(text)]));
  return matchMosque(typed, date, { ...TOWNS[id], country }, TOWNS[id].zone, {
    method,
    asrSchool: "standard",
    adjustments: { asr: 9 },
  });
};
// That day's published times are 5:20, 12:01, 2:52, 5:11 and 6:33.
const inCairo = (texts) => match("Cairo", "EG", "MWL", "2027-01-07", texts);

test.each([
  ["5:20", [320, 1040]],
  [" ٥:٢٠ ", [320, 1040]],
  ["520", [320, 1040]],
  ["۰۵٫۲۰", [320, 1040]],
  ["5h20", [320, 1040]],
  ["5 20", [320, 1040]],
  ["17.20", [1040]],
  ["5:20 PM", [1040]],
  ["٥:٢٠ م", [1040]],
  ["5:20a.m.", [320]],
  ["12:05 am", [5]],
  ["0005", [5]],
  ["", []],
  ["5", []],
  ["5:7", []],
  ["5:60", []],
  ["24:10", []],
  ["17:20 am", []],
  ["noon", []],
])("%j can mean %j minutes after midnight", (text, readings) => {
  expect(readingsOfTime(text)).toEqual(readings);
});

test("a mosque a few minutes off its country's method gets that method and those minutes", () => {
  const { calculation, doubts, isExact } = inCairo("5:20 12:03 2:52 17:14 633");
  expect([calculation.method, calculation.adjustments, doubts, isExact]).toEqual([
    "Egypt",
    { dhuhr: 2, maghrib: 3 },
    {},
    true,
  ]);
});

test.each([
  ["Karachi", "hanafi", "Karachi"],
  ["Moonsighting", "standard", "MoonsightingCommittee"],
  ["Tehran", "standard", "Tehran"],
])("times that adhan gives for %s with the %s Asr are recognised in Chicago", (method, asrSchool, theirs) => {
  const texts = byAdhan("Chicago", "2027-05-20", theirs, asrSchool === "hanafi" && { madhab: "hanafi" });
  const { calculation, doubts } = match("Chicago", "US", "ISNA", "2027-05-20", texts);
  expect([calculation.method, calculation.asrSchool, doubts]).toEqual([method, asrSchool, {}]);
  expect(Object.values(calculation.adjustments).filter((minutes) => Math.abs(minutes) > 1)).toEqual([]);
});

test.each([
  ["5:40 12:20 3:10 5:20 6:50", { fajr: "late", dhuhr: "late", asr: "late", maghrib: "late", isha: "late" }, true],
  ["5:20 1:30 2:52 5:11 6:33", { dhuhr: "late" }, false],
  ["5:20 12:01 2:52 5:11 8:00", { isha: "late" }, false],
  ["5:20 12:01 2:52 5:01 6:33", { maghrib: "early" }, true],
  ["5:20 12:01 2:52 6:33 5:11", { isha: "outOfOrder" }, false],
])("%s is doubted: %j", (texts, doubts, isExact) => {
  const found = inCairo(texts);
  expect([found.doubts, found.isExact]).toEqual([doubts, isExact]);
});

test.each([
  ["02-10", 120],
  ["02-11", 120],
  ["02-20", 118],
  ["02-08", 90],
  ["01-10", 90],
])("Riyadh's Isha on %s, %d minutes after Maghrib, is not taken for the iqama", (day, ishaInterval) => {
  const texts = byAdhan("Riyadh", `2027-${day}`, "UmmAlQura", { ishaInterval });
  expect(match("Riyadh", "SA", "UmmAlQura", `2027-${day}`, texts).doubts).toEqual({});
});

test.each([
  ["Leeds", "GB", "01-07"],
  ["Leeds", "GB", "02-10"],
  ["Leeds", "GB", "10-15"],
  ["Chicago", "US", "02-10"],
])("margins for safety in %s, %s, on %s do not bring another country's method", (id, country, day) => {
  const methodAdjustments = { dhuhr: 5, maghrib: 3 };
  const texts = byAdhan(id, `2027-${day}`, "MuslimWorldLeague", { methodAdjustments });
  const { calculation, doubts } = match(id, country, "Moonsighting", `2027-${day}`, texts);
  expect([calculation.method, doubts]).toEqual(["MWL", {}]);
});

test("an Isha after midnight is in order", () => {
  const { times, doubts } = match("London", "GB", "London", "2027-05-25", "1:20 12:58 5:15 9:00 12:10");
  expect(Object.values(doubts)).not.toContain("outOfOrder");
  expect(times.isha).toBe(Date.parse("2027-05-26T00:10+01:00"));
});
