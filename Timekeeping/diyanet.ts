import { addDays, daysBetween, MINUTE, utcMidnightOf, type Day } from "./days";
import { solarDayAlong, type SolarDay } from "./solarDay";
import { heldAt, sunPathFor } from "./sun";
import type { TwilightRule } from "./twilight";

type Twilight = "fajr" | "isha";

const ANGLES = { fajrAngle: 18, ishaAngle: 16, asrFactor: 1 };
/** Further south Diyanet estimates nothing, and further north there are days with no night to share. */
const LATITUDES = { from: 44.5, to: 65.6 };
/** Its sunrise is this much early and its Maghrib this much late. */
const CAUTION = 7 * MINUTE;
/** The true time is given up once it is this close to the first estimate. */
const EASING = 20 * MINUTE;
/** On the last night that has a true dawn, it comes about this long after midnight. */
const LAST_DAWN = 26 * MINUTE;
const HALF_YEAR = 182;

/** How far from mean noon, towards midnight. Both twilights then follow one rule. */
const reachOf = ({ path }: SolarDay, at: number | null) => (at === null ? Infinity : Math.abs(at - path.meanNoon));

const estimateOn = (day: SolarDay, name: Twilight, share: number) => {
  const length = share * Math.max(day.nightAfter - 2 * CAUTION, 0);
  return name === "isha"
    ? reachOf(day, day.sunset) + CAUTION + length
    : reachOf(day, day.sunrise) + CAUTION + (length * ANGLES.fajrAngle) / ANGLES.ishaAngle;
};

/** The spring (-1) or the autumn (1) beside a summer solstice, in days away from it. */
const seasonBeside = (solstice: Day, latitude: number, side: number) => {
  const dayAt = (away: number) => {
    const date = addDays(solstice, side * away);
    const path = sunPathFor(date, { latitude, longitude: 0, utcOffsetMinutes: 0 });
    return solarDayAlong(heldAt(path, utcMidnightOf(date)), latitude, ANGLES);
  };
  const firstAway = (from: number, fits: (day: SolarDay) => boolean): number =>
    from >= HALF_YEAR || fits(dayAt(from)) ? from : firstAway(from + 1, fits);

  const inner = firstAway(0, ({ sun }) => sun.fajr !== null);
  const last = dayAt(inner);
  const night = last.nightAfter - 2 * CAUTION;
  const trueDawn = inner === 0 && last.sun.fajr ? night + CAUTION - (last.sunrise - last.sun.fajr) : 0;
  const untilDawn = Math.max(trueDawn, night / 2 + LAST_DAWN);
  const share = untilDawn / 3 / night;

  const limitOf = (name: Twilight) => {
    const first = estimateOn(last, name, share);
    const outer = firstAway(inner + 1, (day) => reachOf(day, day.sun[name]) <= first - EASING);
    const start = reachOf(dayAt(outer), dayAt(outer).sun[name]);
    return (day: SolarDay, away: number) =>
      away <= inner
        ? estimateOn(day, name, share)
        : away < outer
          ? first + ((start - first) * (away - inner)) / (outer - inner)
          : Infinity;
  };
  return { fajr: limitOf("fajr"), isha: limitOf("isha") };
};

const seasons: Record<string, ReturnType<typeof seasonBeside>> = {};

export const diyanetLimits: TwilightRule = (date, day) => {
  const { latitude } = day;
  if (latitude < LATITUDES.from || latitude > LATITUDES.to) return undefined;
  const solstice = `${date.slice(0, 4)}-06-21`;
  const since = daysBetween(solstice, date);
  const side = since < 0 ? -1 : 1;
  const { fajr, isha } = (seasons[`${solstice} ${side} ${latitude}`] ??= seasonBeside(solstice, latitude, side));
  const { meanNoon } = day.path;
  return { fajr: meanNoon - fajr(day, side * since), isha: meanNoon + isha(day, side * since) };
};

/*
Diyanet's summer in Europe. On the last night with a true dawn, Isha is a third of the way from Maghrib to it. Isha
keeps that share of the night all summer, and Fajr 18/16 of it. Straight lines join these to the true times.
*/
