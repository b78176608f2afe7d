import { MINUTE, utcMidnightOf, type Day } from "./days";
import { hijriDateFor, RAMADAN } from "./hijri";
import { CONVENTIONS, TIME_NAMES, type AsrSchool, type Method, type NightRule, type TimeName } from "./methods";
import { asrWithoutShadow, solarDayAlong } from "./solarDay";
import { heldAt, HORIZON, sunPathFor, timeBelow, type Place } from "./sun";

export interface Calculation {
  method: Method;
  asrSchool: AsrSchool;
  nightRule?: NightRule;
  customAngles?: { fajrAngle: number; ishaAngle: number };
  /** The user's own minutes. */
  adjustments?: Partial<Record<TimeName, number>>;
  hijriOffset?: number;
  /** Metres above the sea, for the methods that allow for it. */
  height?: number;
}

export interface PrayerTimes extends Record<TimeName, number> {
  /** Times that the sun alone did not give. */
  estimated: TimeName[];
  ramadanIsha: boolean;
}

export const hasAdjustments = (adjustments: Calculation["adjustments"] = {}): boolean =>
  Object.values(adjustments).some(Boolean);

const NIGHT_SHARES = { seventh: 1 / 7, half: 1 / 2 };

const shareOfNight = (rule: NightRule, angle: number) => (rule === "angle" ? angle / 60 : NIGHT_SHARES[rule]);

export const prayerTimesFor = (date: Day, place: Place, calculation: Calculation): PrayerTimes => {
  const {
    method,
    asrSchool,
    nightRule = "angle",
    customAngles,
    adjustments,
    hijriOffset = 0,
    height = 0,
  } = calculation;
  const convention = CONVENTIONS[method];
  const { margins, rounding, dip, maghribAngle } = convention;
  const { fajrAngle, ishaAngle } = (method === "Custom" && customAngles) || convention;
  const truePath = sunPathFor(date, place);
  const path = convention.holdsSun ? heldAt(truePath, utcMidnightOf(date)) : truePath;
  const day = solarDayAlong(path, place.latitude, { fajrAngle, ishaAngle, asrFactor: asrSchool === "hanafi" ? 2 : 1 });
  const { sun, sunrise, sunset, latitude } = day;
  const isBorrowed = latitude !== place.latitude;

  const ramadanIsha = !!convention.ramadanIshaMinutes && hijriDateFor(date, hijriOffset).month === RAMADAN;
  const ishaMinutes = ramadanIsha ? convention.ramadanIshaMinutes : convention.ishaMinutes;
  const seasonal = convention.twilight?.(date, day);
  const dawn = seasonal ? seasonal.fajr : sun.fajr;
  const nightfall = seasonal ? seasonal.isha : ishaMinutes ? sunset + ishaMinutes * MINUTE : sun.isha;

  const limits = nightRule === "angle" ? convention.limits?.(date, day) : undefined;
  const rule = seasonal && nightRule === "angle" ? "half" : nightRule;
  const earliest = limits?.fajr ?? sunrise - shareOfNight(rule, fajrAngle) * day.nightBefore;
  const latest = limits?.isha ?? sunset + shareOfNight(ishaMinutes ? "half" : rule, ishaAngle) * day.nightAfter;
  const isha = Math.min(nightfall ?? Infinity, latest);

  const horizon = dip && HORIZON + dip(Math.max(height, 0));
  const duskAngle = maghribAngle ?? horizon;
  const rising = (horizon && timeBelow(path, latitude, horizon, -1)) || sunrise;
  const dusk = duskAngle ? timeBelow(path, latitude, duskAngle, 1) : sunset;

  // Both in the order of TIME_NAMES.
  const observed = [dawn, rising, sun.dhuhr, sun.asr, dusk, nightfall];
  const exact = [
    Math.max(dawn ?? -Infinity, earliest),
    rising,
    sun.dhuhr,
    sun.asr ?? asrWithoutShadow(day),
    Math.min(dusk ?? Infinity, (sunset + isha) / 2),
    isha,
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
