import { emptyShare, problemsWith } from "../../Blocking/problems";
import { summaryOf } from "../../Blocking/summary";
import { windowsOn } from "../../Blocking/windows";
import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { wordingFor } from "../../Language/wording";
import { timetableFor } from "../../Timekeeping/timetable";
import { clockTimeAt, dayAt } from "../../Timekeeping/zone";
import { NO_MOSQUE } from "../../Worship/mosque";

const localTimesOf = (place) => ({
  zone: place.zone,
  mosque: NO_MOSQUE,
  hijriOffset: 0,
  iftar: null,
  timetable: timetableFor(place, place.zone, { method: "Egypt", asrSchool: "standard" }),
});
const [cairo, london] = [PLACES.Cairo, PLACES.London].map(localTimesOf);
const nowhere = { ...cairo, timetable: null };

const quiet = (from, until) => ({
  type: "quiet",
  from: { anchor: from, minutes: 0 },
  until: { anchor: until, minutes: 0 },
});

/** "+" marks the next day. */
const spans = (changes, date = "2027-01-07") => {
  const show = (at) => clockTimeAt(cairo.zone, at) + (dayAt(cairo.zone, at) > date ? "+" : "");
  return windowsOn(sampleRule("r", changes), date, cairo).map(
    ({ startsAt, expiresAt }) => `${show(startsAt)}-${show(expiresAt)}`,
  );
};

test("a prayer blocks from its lead until the next prayer, Fajr until sunrise and Isha until Fajr", () => {
  expect(spans({ leadMinutes: 10 })).toEqual([
    "05:10-06:52",
    "11:51-14:52",
    "14:42-17:11",
    "17:01-18:33",
    "18:23-05:20+",
  ]);
});

test("Jumu'ah has its own lead", () => {
  const rule = { prayers: ["dhuhr"], leadMinutes: 5, jumuahLeadMinutes: 45 };
  expect([spans(rule), spans(rule, "2027-01-08")].flat().map((span) => span.slice(0, 5))).toEqual(["11:56", "11:17"]);
});

test.each([
  ["Quran ends at midnight", { type: "quran", startTime: "20:30" }, ["20:30-00:00+"]],
  ["late Quran gets three hours", { type: "quran", startTime: "23:30" }, ["23:30-02:30+"]],
  [
    "a fixed end before a fixed start is on the next day",
    { type: "quran", startTime: "22:00", endTime: "01:00" },
    ["22:00-01:00+"],
  ],
  ["Quran keeps to its days", { type: "quran", days: [5] }, []],
  ["morning adhkar run from Fajr to Dhuhr", { type: "morningAdhkar" }, ["05:20-12:01"]],
  ["morning adhkar never start before Fajr", { type: "morningAdhkar", startTime: "04:00" }, ["05:20-12:01"]],
  ["evening adhkar run from Asr to Isha", { type: "eveningAdhkar" }, ["14:52-18:33"]],
  ["an end time overrides Isha", { type: "eveningAdhkar", endTime: "22:00" }, ["14:52-22:00"]],
  ["a start that reaches its end has no block", { type: "eveningAdhkar", endTime: "14:00" }, []],
  ["an end at midnight follows a start at Asr", { type: "eveningAdhkar", endTime: "00:00" }, ["14:52-00:00+"]],
  ["no block runs past its stated end", { type: "morningAdhkar", startTime: "04:00", endTime: "05:00" }, []],
  ["a quiet time after midnight ends at that morning's Fajr", quiet("01:00", "fajr"), ["01:00-05:20"]],
  ["one that starts after Fajr does not last a day", quiet("05:30", "fajr"), []],
  ["one can run from prayer to prayer", quiet("isha", "sunrise"), ["18:33-06:52+"]],
])("%s", (_, changes, expected) => {
  expect(spans(changes)).toEqual(expected);
});

test.each([
  [{}, cairo, []],
  [{}, nowhere, ["noPlace"]],
  [{ prayers: [], appCount: 0 }, cairo, ["noPrayer", "noApp"]],
  [{ scope: "allExcept", appCount: 0 }, cairo, []],
  [{ leadMinutes: NaN }, cairo, ["outOfRange"]],
  [{ type: "quran", days: [] }, nowhere, ["noDay"]],
  [{ type: "quran", startTime: "20:00", endTime: "20:00" }, cairo, ["endEqualsStart", "startPassesEnd"]],
  [{ type: "morningAdhkar" }, nowhere, ["startNeedsPlace", "endNeedsPlace"]],
  [{ type: "eveningAdhkar", startTime: "18:00" }, london, []],
  [{ type: "morningAdhkar", startTime: "03:00", endTime: "04:00" }, cairo, ["startPassesEnd"]],
  [quiet("fajr", "fajr"), cairo, ["endEqualsStart", "startPassesEnd"]],
  [quiet("23:00", "fajr"), nowhere, ["endNeedsPlace"]],
  [{ startsFrom: "iqama" }, cairo, ["noIqama"]],
  [{ type: "eveningAdhkar", startTime: "18:00", endTime: "21:00" }, london, []],
])("the editor's check %#", (changes, localTimes, expected) => {
  const problems = problemsWith(sampleRule("r", changes), localTimes, "2027-06-01");
  expect(Object.keys(problems).filter((name) => problems[name])).toEqual(expected);
});

test("the editor knows of a window that is empty for part of the year", () => {
  const rule = sampleRule("r", { type: "eveningAdhkar", startTime: "18:00" });
  expect(emptyShare(rule, london, "2027-06-01")).toBeGreaterThan(0);
  expect(emptyShare(rule, cairo, "2027-06-01")).toBe(0);
});

test("a rule is summed up in one sentence", () => {
  const say = (changes) =>
    summaryOf(sampleRule("r", changes), wordingFor({ language: "en", digits: "western", uses24Hour: true }));
  expect(say({ prayers: ["fajr", "isha"], leadMinutes: 15, appCount: 3 })).toBe(
    "Blocks the 3 apps you chose from 15 minutes before Fajr and Isha until you have prayed.",
  );
  expect(say({ jumuahLeadMinutes: 45, enabled: false })).toBe(
    "This rule is off. When on, it blocks the app you chose from the start of each prayer until you have prayed. On Friday, from 45 minutes before Jumu’ah.",
  );
  expect(say({ type: "quran", scope: "allExcept", days: [1, 4], pageTarget: 2, durationMinutes: null })).toBe(
    "Blocks all apps but one at 20:30 on Monday and Thursday until you have read 2 pages of Quran.",
  );
});
