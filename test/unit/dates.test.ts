import { daysFrom, HOUR } from "../../Timekeeping/days";
import { hijriDateFor } from "../../Timekeeping/hijri";
import { clockTimeAt, dayAt, instantOf, startOfDay } from "../../Timekeeping/zone";

afterEach(() => jest.restoreAllMocks());

test("the Hijri offset moves the date by whole days", () => {
  expect([0, 1, 2].map((offset) => hijriDateFor("2022-04-02", offset))).toEqual(
    [1, 2, 3].map((day) => ({ year: 1443, month: 9, day })),
  );
  expect(hijriDateFor("2022-04-02", -1)).toEqual({ year: 1443, month: 8, day: 29 });
});

const Real = Intl.DateTimeFormat;

test.each([
  [
    "is missing",
    () => {
      throw new RangeError("No such calendar");
    },
  ],
  ["answers in the Gregorian calendar", (_, options) => new Real("en-US", options)],
  ["answers in the civil Hijri calendar", (_, options) => new Real("en-US-u-ca-islamic-civil", options)],
  ["answers in the tabular Hijri calendar", (_, options) => new Real("en-US-u-ca-islamic-tbla", options)],
])("the Hijri date from 1400 to 1500 AH is the same when Intl %s", (_, broken) => {
  const days = daysFrom("1979-11-21", 35_780).filter((_, index) => index % 11 === 0);
  const right = days.map((day) => hijriDateFor(day, 0));
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation(broken);
  jest.isolateModules(() => {
    const afresh = jest.requireActual("../../Timekeeping/hijri");
    expect(days.map((day) => afresh.hijriDateFor(day, 0))).toEqual(right);
  });
});

test("a time that daylight saving skips moves forward, and one that it repeats happens once", () => {
  expect(clockTimeAt("Europe/London", instantOf("Europe/London", "2027-03-28", "01:30"))).toBe("02:30");
  expect(instantOf("Europe/London", "2027-10-31", "01:30")).toBe(Date.parse("2027-10-31T00:30Z"));
});

test("a day that daylight saving starts at 01:00 has 23 hours", () => {
  const start = startOfDay("Africa/Cairo", "2027-04-30");
  expect([dayAt("Africa/Cairo", start - 1), clockTimeAt("Africa/Cairo", start)]).toEqual(["2027-04-29", "01:00"]);
  expect(startOfDay("Africa/Cairo", "2027-05-01") - start).toBe(23 * HOUR);
});
