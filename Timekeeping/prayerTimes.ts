import { addDays, MINUTE, type Day } from "./days";
import { hijriDateFor, RAMADAN } from "./hijri";
import { CONVENTIONS, TIME_NAMES, type AsrSchool, type Method, type NightRule, type TimeName } from "./methods";
import { sunTimesFor, type Place, type SunTimes } from "./sun";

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

/** The day with the nights on either side, at the nearest latitude where the sun rises and sets. */
const dayWithNights = (latitude: number, sunAt: (latitude: number, dayOffset: number) => SunTimes) => {
  for (let borrowed = latitude; ; borrowed -= Math.sign(latitude) * LATITUDE_STEP) {
    const [yesterday, sun, tomorrow] = [sunAt(borrowed, -1), sunAt(borrowed, 0), sunAt(borrowed, 1)];
    const { sunrise, maghrib } = sun;
    if (yesterday.maghrib !== null && sunrise !== null && maghrib !== null && tomorrow.sunrise !== null) {
      return {
        sun: { ...sun, sunrise, maghrib },
        isBorrowed: borrowed !== latitude,
        nightBefore: sunrise - yesterday.maghrib,
        nightAfter: tomorrow.sunrise - maghrib,
        midnightBefore: (yesterday.dhuhr + sun.dhuhr) / 2,
        midnightAfter: (sun.dhuhr + tomorrow.dhuhr) / 2,
      };
    }
    if (!(Math.abs(borrowed) > 60)) throw new RangeError("Prayer times need a real date and place");
  }
};

export const prayerTimesFor = (date: Day, place: Place, calculation: Calculation): PrayerTimes => {
  const { method, asrSchool, nightRule = "angle", customAngles, adjustments, hijriOffset = 0 } = calculation;
  const convention = { ...CONVENTIONS[method], ...(method === "Custom" && customAngles) };
  const { fajrAngle, ishaAngle, margins, rounding } = convention;
  const angles = { fajrAngle, ishaAngle, asrFactor: asrSchool === "hanafi" ? 2 : 1 };
  const { sun, isBorrowed, nightBefore, nightAfter, midnightBefore, midnightAfter } = dayWithNights(
    place.latitude,
    (latitude, dayOffset) => sunTimesFor(addDays(date, dayOffset), { ...place, latitude }, angles),
  );

  const share = (angle: number) => ({ angle: angle / 60, seventh: 1 / 7, half: 1 / 2 })[nightRule];
  const ramadanIsha = !!convention.ramadanIshaMinutes && hijriDateFor(date, hijriOffset).month === RAMADAN;
  const ishaMinutes = ramadanIsha ? convention.ramadanIshaMinutes : convention.ishaMinutes;
  const observed = { ...sun, isha: ishaMinutes ? sun.maghrib + ishaMinutes * MINUTE : sun.isha };
  const exact = {
    ...observed,
    fajr: Math.max(observed.fajr ?? -Infinity, sun.sunrise - share(fajrAngle) * nightBefore),
    // A sun that stays on the horizon casts no noon shadow to measure from.
    asr: observed.asr ?? (sun.dhuhr + sun.maghrib) / 2,
    isha: Math.min(observed.isha ?? Infinity, sun.maghrib + (ishaMinutes ? 1 / 2 : share(ishaAngle)) * nightAfter),
  };

  // Each time stays a minute after the one before and between two solar midnights, so days never overlap.
  const times: PrayerTimes = { ...exact, estimated: [], ramadanIsha };
  let previous = Math.floor(midnightBefore / MINUTE);
  TIME_NAMES.forEach((name, index) => {
    const round = !rounding ? Math.round : rounding === "safe" && name === "sunrise" ? Math.floor : Math.ceil;
    const wanted = round(exact[name] / MINUTE) + (margins?.[name] ?? 0) + (adjustments?.[name] ?? 0);
    const latest = Math.floor(midnightAfter / MINUTE) - (TIME_NAMES.length - 1 - index);
    previous = Math.min(Math.max(wanted, previous + 1), latest);
    times[name] = previous * MINUTE;
    if ((isBorrowed && name !== "dhuhr") || exact[name] !== observed[name] || previous !== wanted) {
      times.estimated.push(name);
    }
  });
  return times;
};

/*
A day's prayer times in whole minutes: always six, always in order, at any latitude.
*/
