import { defaultsIn, methodsIn, methodsNear, type Locality } from "./countries";
import { DAY, MINUTE, type Day } from "./days";
import {
  ANGLES,
  ASR_SCHOOLS,
  MAX_ADJUSTMENT,
  NIGHT_RULES,
  TIME_NAMES,
  type Method,
  type NightRule,
  type TimeName,
} from "./methods";
import type { Calculation, PrayerTimes } from "./prayerTimes";
import { depthAt, sunPathFor } from "./sun";
import { timetableFor } from "./timetable";
import { offsetMinutesAt } from "./zone";

/** For each time that was typed, the minutes after midnight that it can mean. */
export type TypedTimes = Partial<Record<TimeName, number[]>>;

export interface MosqueMatch {
  calculation: Calculation & { adjustments: Partial<Record<TimeName, number>> };
  times: PrayerTimes;
  /** False if no adjustment reaches the typed times. There is then a doubt too. */
  isExact: boolean;
  doubts: Partial<Record<TimeName, "outOfOrder" | "late" | "early">>;
}

/** Minutes beyond every method used in the country, past which a time is unlikely to be when the prayer begins. */
const LATEST = { fajr: 12, sunrise: 5, dhuhr: 8, asr: 8, maghrib: 7, isha: 12 };
const EARLIEST = { fajr: 20, sunrise: 12, dhuhr: 3, asr: 5, maghrib: 3, isha: 20 };
/** The minutes of adjustment that a less likely choice must save. */
const COSTS = { worldwideMethod: 2.5, foreignMethod: 5, nightRule: 3, ownAngles: 10 };
const WORLDWIDE: Method[] = ["MWL", "ISNA", "Egypt", "UmmAlQura", "Karachi", "Moonsighting", "Jafari"];
/** Many mosques add a few minutes for safety. These hold all year, so they say little about the method. */
const MARGIN = { minutes: 5, discount: 0.75 };
/** Rounding and a town's width can put a mosque's time this many minutes before its own method's. */
const SLACK = 3;

const costOf = (name: TimeName, minutes: number) => {
  const size = Math.abs(minutes);
  if (size > MAX_ADJUSTMENT) return 100 * size;
  const isMargin = name !== "fajr" && name !== "isha" && (name === "sunrise" ? minutes < 0 : minutes > 0);
  return isMargin ? size - MARGIN.discount * Math.min(size, MARGIN.minutes) : size;
};

const variantsOf = (calculation: Calculation, methods: Method[], nightRules: readonly NightRule[]) =>
  methods.flatMap((method) =>
    ASR_SCHOOLS.flatMap((asrSchool) =>
      nightRules.map((nightRule) => ({ ...calculation, method, asrSchool, nightRule })),
    ),
  );

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

const leastBy = <Item>(items: Item[], measure: (item: Item) => number) =>
  items.reduce((best, item) => (measure(item) < measure(best) ? item : best));

/** The method, Asr school and smallest adjustments that give a mosque's times for one day. */
export const matchMosque = (
  typed: TypedTimes,
  date: Day,
  place: Locality,
  zone: string,
  current: Calculation,
): MosqueMatch => {
  const timesOf = (calculation: Calculation) => timetableFor(place, zone, calculation)(date);
  const plain = { ...current, adjustments: {} };
  const expected = timesOf(plain);
  const names = TIME_NAMES.filter((name) => typed[name]?.length);

  // Of what a time can mean, on this day or beside it, the nearest to ours is the one meant.
  const wanted = { ...expected };
  for (const name of names) {
    const clock = expected[name] + offsetMinutesAt(zone, expected[name]) * MINUTE;
    const gaps = (typed[name] ?? []).map((minutes) => ((minutes * MINUTE - (clock % DAY) + 1.5 * DAY) % DAY) - DAY / 2);
    wanted[name] += leastBy(gaps, Math.abs);
  }
  const minutesPast = (times: PrayerTimes, name: TimeName) => (wanted[name] - times[name]) / MINUTE;

  const path = sunPathFor(date, { ...place, utcOffsetMinutes: offsetMinutesAt(zone, expected.dhuhr) });
  const angleAt = (at: number) => clamp(Math.round(2 * depthAt(path, place.latitude, at)) / 2, ANGLES.min, ANGLES.max);
  const customAngles = { fajrAngle: angleAt(wanted.fajr), ishaAngle: angleAt(wanted.isha) };

  const local = methodsIn(place);
  const candidates = variantsOf({ ...plain, customAngles }, methodsNear(place), NIGHT_RULES).map((calculation) => {
    const { method, nightRule } = calculation;
    const times = timesOf(calculation);
    const fromAbroad = WORLDWIDE.includes(method) ? COSTS.worldwideMethod : COSTS.foreignMethod;
    const strangeness = method === "Custom" ? COSTS.ownAngles : local.includes(method) ? 0 : fromAbroad;
    const cost = names.reduce((sum, name) => sum + costOf(name, minutesPast(times, name)), strangeness);
    return { calculation, times, cost: cost + (nightRule === "angle" ? 0 : COSTS.nightRule) };
  });
  const best = leastBy(candidates, ({ cost }) => cost);
  const adjustments = Object.fromEntries(
    names
      .map((name) => [name, clamp(minutesPast(best.times, name), -MAX_ADJUSTMENT, MAX_ADJUSTMENT)])
      .filter(([, minutes]) => minutes),
  );
  const calculation = { ...best.calculation, adjustments };
  const times = timesOf(calculation);

  // A whole day that some method gives almost unaided is plausible wherever that method comes from.
  const familiar = variantsOf(plain, [...local, "MWL"], ["angle"])
    .map(timesOf)
    .concat(best.cost < COSTS.ownAngles ? best.times : []);
  const usual = timesOf({ ...plain, ...defaultsIn(place), asrSchool: "standard", nightRule: "angle" });
  const doubtOf = (name: TimeName) => {
    const past = familiar.map((each) => minutesPast(each, name));
    // Between the two schools' Asr, a time is the earlier one's iqama.
    const sinceLast = Math.min(...past.filter((minutes) => minutes >= -(name === "asr" ? EARLIEST.asr : SLACK)));
    if (Math.max(...past) < -EARLIEST[name]) return "early";
    if (sinceLast > LATEST[name] && sinceLast < Infinity && wanted[name] > usual[name]) return "late";
    if (times[name] !== wanted[name]) return wanted[name] > times[name] ? "late" : "early";
  };
  const outOfOrder = names.filter((name, index) => wanted[name] <= wanted[names[index - 1] ?? name] && index > 0);
  const doubts = outOfOrder.length
    ? outOfOrder.map((name) => [name, "outOfOrder"])
    : names.map((name) => [name, doubtOf(name)]);

  return {
    calculation,
    times,
    isExact: names.every((name) => times[name] === wanted[name]),
    doubts: Object.fromEntries(doubts.filter(([, doubt]) => doubt)),
  };
};

/*
Works back from a mosque's timetable to the settings that give it.
*/
