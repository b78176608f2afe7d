import { daysBetween, MINUTE, type Day } from "./days";
import type { SolarDay } from "./solarDay";
import { depthAt } from "./sun";

export type TwilightRule = (date: Day, day: SolarDay) => { fajr: number; isha: number } | undefined;

/** Values by whole day, joined by straight lines. */
type Curve = Record<number, number>;

const valueOn = (curve: Curve, day: number) => {
  let [before, after] = [day, day];
  while (before > 0 && !(before in curve)) before--;
  while (after < 366 && !(after in curve)) after++;
  const [first = 0, last = first] = [curve[before], curve[after]];
  return first + ((last - first) * (day - before)) / (after - before || 1);
};

/** 0 is 1 January. */
const dayOfYear = (date: Day) => daysBetween(`${date.slice(0, 4)}-01-01`, date);

// Minutes before sunrise and after sunset, at each day of the year on which the timetable's trend turns.
// prettier-ignore
const LONDON = {
  fajr: { 0: 100, 76: 100, 90: 95, 106: 95, 166: 125, 240: 95, 257: 95, 271: 90, 320: 105, 349: 105, 364: 100 },
  isha: { 0: 100, 28: 100, 40: 94, 60: 89, 68: 85, 92: 79, 104: 78, 120: 74, 133: 73, 166: 84, 183: 74, 210: 66, 288: 85, 320: 97, 336: 100 },
};

/** The London Unified Prayer Timetable follows a year of observations, and no angle. */
export const londonTwilight: TwilightRule = (date, { sunrise, sunset }) => ({
  fajr: sunrise - valueOn(LONDON.fajr, dayOfYear(date)) * MINUTE,
  isha: sunset + valueOn(LONDON.isha, dayOfYear(date)) * MINUTE,
});

// Twilight lasts 75 minutes at the equator. These are the minutes more at 55°, by days from the winter solstice.
const SHAUKAT = {
  fajr: { 0: 28.65, 91: 19.44, 137: 32.74, 183: 48.1 },
  isha: { 0: 25.6, 91: 2.05, 137: -9.21, 183: 6.14 },
};

/** Khalid Shaukat's curves for the Moonsighting Committee, unless 18°, or beyond 55° a seventh of the night, is shorter. */
export const moonsightingTwilight: TwilightRule = (date, { latitude, sun, sunrise, sunset, nightAfter }) => {
  const sinceWinter = (dayOfYear(date) + (latitude < 0 ? 193 : 10)) % 365;
  const share = Math.abs(latitude) / 55;
  const length = (curve: Curve, byAngle: number) =>
    Math.min(
      (75 + share * valueOn(curve, Math.min(sinceWinter, 365 - sinceWinter))) * MINUTE,
      share < 1 ? byAngle : nightAfter / 7,
    );
  return {
    fajr: sunrise - length(SHAUKAT.fajr, sunrise - (sun.fajr ?? -Infinity)),
    isha: sunset + length(SHAUKAT.isha, (sun.isha ?? Infinity) - sunset),
  };
};

/** The usual shares of the night, except that Moscow's Isha keeps two hours for as long as they fit in Fajr's share. */
export const moscowLimits: TwilightRule = (_, { sunrise, sunset, nightBefore, nightAfter }) => ({
  fajr: sunrise - 0.3 * nightBefore,
  isha: sunset + Math.min(Math.max(0.25 * nightAfter, 121 * MINUTE), 0.3 * nightAfter),
});

/** Tatarstan keeps the true times on any night that has a dawn, and fixed gaps on the others. */
export const tatarstanLimits: TwilightRule = (_, { path, latitude, sun, sunrise, sunset }) => ({
  fajr: sun.fajr ?? sunrise - 120 * MINUTE,
  isha: depthAt(path, latitude, path.midnightAfter) < 18 ? sunset + 90 * MINUTE : path.midnightAfter,
});

/*
Publishers' rules for Fajr and Isha that an angle cannot express.
*/
