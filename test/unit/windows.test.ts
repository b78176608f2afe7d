import { problemsWith } from "../../Blocking/problems";
import { summaryOf } from "../../Blocking/summary";
import { windowsOn } from "../../Blocking/windows";
import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { wordingFor } from "../../Language/wording";
import { timetableFor } from "../../Timekeeping/timetable";
import { clockTimeAt, dayAt } from "../../Timekeeping/zone";

const localTimesOf = (place) => ({
  zone: place.zone,
  timetable: timetableFor(place, place.zone, { method: "Egypt", asrSchool: "standard" }),
});
const [cairo, london] = [PLACES.Cairo, PLACES.London].map(localTimesOf);
const nowhere = { zone: cairo.zone, timetable: null };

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
  ["a start that reaches its end blocks for an hour", { type: "eveningAdhkar", endTime: "14:00" }, ["14:52-15:52"]],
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
  [{ type: "quran", startTime: "20:00", endTime: "20:00" }, cairo, ["endEqualsStart"]],
  [{ type: "morningAdhkar" }, nowhere, ["startNeedsPlace", "endNeedsPlace"]],
  [{ type: "eveningAdhkar", startTime: "18:00" }, london, ["startPassesEnd"]],
  [{ type: "eveningAdhkar", startTime: "18:00", endTime: "21:00" }, london, []],
])("the editor's check %#", (changes, localTimes, expected) => {
  const problems = problemsWith(sampleRule("r", changes), localTimes, "2027-06-01");
  expect(Object.keys(problems).filter((name) => problems[name])).toEqual(expected);
});

test("a rule is summed up in one sentence", () => {
  const say = (changes) =>
    summaryOf(sampleRule("r", changes), wordingFor({ language: "en", digits: "western", uses24Hour: true }));
  expect(say({ prayers: ["fajr", "isha"], leadMinutes: 15, appCount: 3 })).toBe(
    "Blocks the 3 apps you chose from 15 minutes before Fajr and Isha until you have prayed.",
  );
  expect(say({ type: "quran", scope: "allExcept", days: [1, 4], pageTarget: 2 })).toBe(
    "Blocks all apps but one at 20:30 on Monday and Thursday until you have read 2 pages of Quran.",
  );
});
