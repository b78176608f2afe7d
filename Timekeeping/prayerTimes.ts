import { MINUTE, type Day } from "./days";
import { hijriDateFor, RAMADAN } from "./hijri";
import { CONVENTIONS, TIME_NAMES, type AsrSchool, type Method, type NightRule, type TimeName } from "./methods";
import { nightsAlong, sunPathFor, timesAlong, type Place, type SunAngles, type SunPath } from "./sun";

export interface Calculation {
  method: Method;
  asrSchool: AsrSchool;
  nightRule?: NightRule;
  customAngles?: { fajrAngle: number; ishaAngle: number };
  /** The user's own minutes. */
  adjustments?: Partial<Record<TimeName, number>>;
  hijriOffset?: number;
}

export interface PrayerTimes extends Record<TimeName, number> {
  /** Times that the sun alone did not give. */
  estimated: TimeName[];
  ramadanIsha: boolean;
}

const LATITUDE_STEP = 0.5;
const NIGHT_SHARES = { seventh: 1 / 7, half: 1 / 2 };

const shareOfNight = (rule: NightRule, angle: number) => (rule === "angle" ? angle / 60 : NIGHT_SHARES[rule]);

/** The day with the nights on either side, at the nearest latitude where the sun rises and sets. */
const dayWithNights = (path: SunPath, latitude: number, angles: SunAngles) => {
  for (let borrowed = latitude; ; borrowed -= Math.sign(latitude) * LATITUDE_STEP) {
    const sun = timesAlong(path, borrowed, angles);
    const { lastSunset, nextSunrise } = nightsAlong(path, borrowed);
    const { sunrise, maghrib: sunset } = sun;
    if (lastSunset !== null && sunrise !== null && sunset !== null && nextSunrise !== null) {
      const [nightBefore, nightAfter] = [sunrise - lastSunset, nextSunrise - sunset];
      return { sun, sunrise, sunset, nightBefore, nightAfter, isBorrowed: borrowed !== latitude };
    }
    if (!(Math.abs(borrowed) > 60)) throw new RangeError("Prayer times need a real date and place");
  }
};

export const prayerTimesFor = (date: Day, place: Place, calculation: Calculation): PrayerTimes => {
  const { method, asrSchool, nightRule = "angle", customAngles, adjustments, hijriOffset = 0 } = calculation;
  const convention = CONVENTIONS[method];
  const { margins, rounding } = convention;
  const { fajrAngle, ishaAngle } = (method === "Custom" && customAngles) || convention;
  const angles = { fajrAngle, ishaAngle, asrFactor: asrSchool === "hanafi" ? 2 : 1 };
  const path = sunPathFor(date, place);
  const { sun, sunrise, sunset, nightBefore, nightAfter, isBorrowed } = dayWithNights(path, place.latitude, angles);

  const ramadanIsha = !!convention.ramadanIshaMinutes && hijriDateFor(date, hijriOffset).month === RAMADAN;
  const ishaMinutes = ramadanIsha ? convention.ramadanIshaMinutes : convention.ishaMinutes;
  const nightfall = ishaMinutes ? sunset + ishaMinutes * MINUTE : sun.isha;
  // Both in the order of TIME_NAMES.
  const observed = [sun.fajr, sunrise, sun.dhuhr, sun.asr, sunset, nightfall];
  const exact = [
    Math.max(sun.fajr ?? -Infinity, sunrise - shareOfNight(nightRule, fajrAngle) * nightBefore),
    sunrise,
    sun.dhuhr,
    // A sun that stays on the horizon casts no noon shadow to measure from.
    sun.asr ?? (sun.dhuhr + sunset) / 2,
    sunset,
    Math.min(nightfall ?? Infinity, sunset + shareOfNight(ishaMinutes ? "half" : nightRule, ishaAngle) * nightAfter),
  ];

  // Each time stays a minute after the one before and between two solar midnights, so days never overlap.
  const estimated: TimeName[] = [];
  let previous = Math.floor(path.midnightBefore / MINUTE);
  const lastMinute = Math.floor(path.midnightAfter / MINUTE);
  const times = TIME_NAMES.map((name, index) => {
    const minutes = (exact[index] ?? NaN) / MINUTE;
    const rounded = !rounding
      ? Math.round(minutes)
      : rounding === "safe" && name === "sunrise"
        ? Math.floor(minutes)
        : Math.ceil(minutes);
    const wanted = rounded + (margins?.[name] ?? 0) + (adjustments?.[name] ?? 0);
    previous = Math.min(Math.max(wanted, previous + 1), lastMinute - (exact.length - 1 - index));
    if ((isBorrowed && name !== "dhuhr") || exact[index] !== observed[index] || previous !== wanted)
      estimated.push(name);
    return previous * MINUTE;
  }) as [number, number, number, number, number, number];
  return {
    fajr: times[0],
    sunrise: times[1],
    dhuhr: times[2],
    asr: times[3],
    maghrib: times[4],
    isha: times[5],
    estimated,
    ramadanIsha,
  };
};

/*
A day's prayer times in whole minutes: always six, always in order, at any latitude.
*/
