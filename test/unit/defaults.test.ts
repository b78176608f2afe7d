import * as adhan from "adhan";

import { PLACES } from "../../dev/phone/places";
import { parseAxis, parsePair } from "../../Language/coordinates";
import { DAY, daysFrom, MINUTE } from "../../Timekeeping/days";
import { qiblaFrom } from "../../Timekeeping/globe";
import { TIME_NAMES } from "../../Timekeeping/methods";
import { usualCalculationAt } from "../../Timekeeping/places";
import { timetableFor } from "../../Timekeeping/timetable";
import { instantOf } from "../../Timekeeping/zone";
import { LOCAL_TIMETABLES } from "../support/localTimetables";
import { PUBLISHED } from "../support/publishedTimes";

test.each([...LOCAL_TIMETABLES, ...PUBLISHED.map((table) => ({ ...table, town: table.zone }))])(
  "a new user in $town is within two minutes of the published times",
  async ({ latitude, longitude, zone, rows }) => {
    const timetable = timetableFor(
      { latitude, longitude },
      zone,
      await usualCalculationAt({ latitude, longitude }, zone),
    );
    const wrong = rows.flatMap((row) => {
      const [date, ...times] = row.split(" ");
      return TIME_NAMES.filter(
        (name, index) => !(Math.abs(timetable(date)[name] - instantOf(zone, date, times[index])) <= 2 * MINUTE),
      );
    });
    expect(wrong).toEqual([]);
  },
);

test.each([
  ["Birmingham", 52.48, -1.9, "Europe/London"],
  ["Glasgow", 55.86, -4.25, "Europe/London"],
  ["Cape Town", -33.92, 18.42, "Africa/Johannesburg"],
  ["Lagos", 6.45, 3.39, "Africa/Lagos"],
])("the Moonsighting Committee's twilight in %s agrees with adhan's all year", (_, latitude, longitude, zone) => {
  const timetable = timetableFor({ latitude, longitude }, zone, { method: "Moonsighting", asrSchool: "standard" });
  const errors = daysFrom("2027-01-01", 365).flatMap((date) => {
    const theirs = new adhan.PrayerTimes(
      { latitude, longitude },
      new Date(`${date}T12:00`),
      adhan.CalculationMethod.MoonsightingCommittee(),
    );
    return ["fajr", "maghrib", "isha"].map((name) => Math.abs(timetable(date)[name] - theirs[name]) / MINUTE);
  });
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

test.each([
  ["the midnight sun", "2027-05-20", 64],
  ["the polar night", "2027-11-29", 44],
])("in Tromsø, no time moves more than two minutes a day during %s", (_, first, count) => {
  const days = daysFrom(first, count).map(
    timetableFor(PLACES.Tromsø, "Europe/Oslo", { method: "MWL", asrSchool: "standard" }),
  );
  const moves = days
    .slice(1)
    .flatMap((day, index) => TIME_NAMES.map((name) => Math.abs(day[name] - days[index][name] - DAY)));
  expect(Math.max(...moves) / MINUTE).toBeLessThanOrEqual(2);
});

test.each(Object.entries(PLACES).filter(([id]) => id !== "Makkah"))(
  "the qibla from %s agrees with adhan's",
  (_, place) => {
    expect(qiblaFrom(place)).toBeCloseTo(adhan.Qibla(place), 1);
  },
);

test("an Arabic comma is a decimal mark in one coordinate, and a separator between two", () => {
  expect([parsePair("٣١،٢٠"), parseAxis("٣١،٢٠", "latitude")]).toEqual([null, 31.2]);
  for (const text of ["٣١،٢٠ ٢٩،٩٢", "٣١،٢٠، ٢٩،٩٢", "٣١٫٢٠،٢٩٫٩٢"])
    expect(parsePair(text)).toEqual({ latitude: 31.2, longitude: 29.92 });
});

test("text longer than any real coordinates is refused unread", () => {
  const long = `31.${"2".repeat(32_000)}`;
  expect([parseAxis(long, "latitude"), parsePair(`${long}, 29.9`), parsePair("1 ".repeat(16_000))]).toEqual([
    null,
    null,
    null,
  ]);
});
