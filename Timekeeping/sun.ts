import { DAY, MINUTE, utcMidnightOf, type Day } from "./days";

export interface Place {
  latitude: number;
  longitude: number;
  /** East is positive. It picks which solar day the date means. */
  utcOffsetMinutes: number;
}

export interface SunAngles {
  fajrAngle: number;
  ishaAngle: number;
  asrFactor: number;
}

/** Epoch milliseconds; null where the sun never gets there. */
interface SunTimes {
  fajr: number | null;
  sunrise: number | null;
  dhuhr: number;
  asr: number | null;
  maghrib: number | null;
  isha: number | null;
}

const { abs, acos, asin, cos, max, min, PI, round, sin, sqrt, tan } = Math;
const DEGREE = PI / 180;
const TURN = 2 * PI;
const J2000 = Date.UTC(2000, 0, 1, 12);
const PARALLAX = 0.00244 * DEGREE;
/** How far below the horizon the sun's centre is as its edge disappears: its radius, and refraction. */
export const HORIZON = 0.833;
const SINE_OF_HORIZON = sin(-HORIZON * DEGREE);

/** Meeus, Astronomical Algorithms: the sun's place from chapter 25, and the equation of time, in days, from chapter 28. */
const positionAt = (at: number) => {
  const centuries = (at - J2000) / (36525 * DAY);
  const meanLongitude = (280.46646 + 36000.76983 * centuries) * DEGREE;
  const anomaly = (357.52911 + 35999.05029 * centuries) * DEGREE;
  const node = (125.04 - 1934.136 * centuries) * DEGREE;
  const centre = sin(anomaly) * (1.914602 - 0.004817 * centuries + 0.039986 * cos(anomaly)) * DEGREE;
  const longitude = meanLongitude + centre - (0.00569 + 0.00478 * sin(node)) * DEGREE;
  const sineOfTilt = sin((23.439291 - 0.0130042 * centuries + 0.00256 * cos(node)) * DEGREE);
  const cosineOfTilt = sqrt(1 - sineOfTilt * sineOfTilt);
  const sine = sin(longitude);
  const cosine = cos(longitude);
  const aheadOfAscension = Math.atan(
    ((1 - cosineOfTilt) * sine * cosine) / (cosine * cosine + cosineOfTilt * sine * sine),
  );
  return { sineOfDeclination: sineOfTilt * sine, equation: (aheadOfAscension - centre) / TURN };
};

/** The sun around one noon. The sine of its declination follows a parabola through three positions, in days from mean noon. */
export const sunPathFor = (date: Day, { longitude, utcOffsetMinutes }: Place) => {
  const eastOfGreenwich = round((longitude / 360) * DAY);
  const acrossDateLine = round((eastOfGreenwich - utcOffsetMinutes * MINUTE) / DAY) * DAY;
  const meanNoon = utcMidnightOf(date) + DAY / 2 - eastOfGreenwich + acrossDateLine;
  const first = positionAt(meanNoon - DAY / 2);
  const noon = positionAt(meanNoon);
  const last = positionAt(meanNoon + DAY / 2);
  return {
    meanNoon,
    midnightBefore: meanNoon - DAY / 2 - first.equation * DAY,
    midnightAfter: meanNoon + DAY / 2 - last.equation * DAY,
    sineOfDeclination: noon.sineOfDeclination,
    climb: last.sineOfDeclination - first.sineOfDeclination,
    bend: 2 * (first.sineOfDeclination + last.sineOfDeclination) - 4 * noon.sineOfDeclination,
    equation: noon.equation,
    pace: 1 + last.equation - first.equation,
  };
};

export type SunPath = ReturnType<typeof sunPathFor>;

const sineOfDeclinationAt = (path: SunPath, days: number) =>
  path.sineOfDeclination + days * (path.climb + days * path.bend);

/** In degrees, at some days from the path's mean noon. */
export const declinationAt = (path: SunPath, days: number): number => asin(sineOfDeclinationAt(path, days)) / DEGREE;

/** The path of a sun that keeps all day the declination that it had at one instant, as in an almanac's daily row. */
export const heldAt = (path: SunPath, at: number): SunPath => ({
  ...path,
  sineOfDeclination: sineOfDeclinationAt(path, (at - path.meanNoon) / DAY),
  climb: 0,
  bend: 0,
});

/** When the sun passes an altitude before (-1) or after (1) noon, on the path's own day or the one either side. */
const crossing = (path: SunPath, sineOfLatitude: number, sineOfAltitude: number, side: 1 | -1, day: -1 | 0 | 1 = 0) => {
  const fromEarthsCentre = sineOfAltitude + PARALLAX * (1 - sineOfAltitude * sineOfAltitude);
  let time = day + side / 4;
  let reach = 0;
  for (let step = 0, moved = 1; step < 8 && moved > 1e-4; step++) {
    const sine = sineOfDeclinationAt(path, time);
    const cosines = sqrt((1 - sineOfLatitude * sineOfLatitude) * (1 - sine * sine));
    // The cosine of the hour angle (Meeus, formula 15.1).
    reach = (fromEarthsCentre - sineOfLatitude * sine) / cosines;
    const next = (day + (side * acos(max(-1, min(1, reach)))) / TURN - path.equation) / path.pace;
    moved = abs(next - time);
    time = next;
  }
  return abs(reach) <= 1 ? path.meanNoon + time * DAY : null;
};

/** When the sun's centre is this many degrees below the horizon, before (-1) or after (1) noon. */
export const timeBelow = (path: SunPath, latitude: number, angle: number, side: 1 | -1): number | null =>
  crossing(path, sin(latitude * DEGREE), sin(-angle * DEGREE), side);

/** The other way round: how many degrees below the horizon the sun's centre is at an instant. */
export const depthAt = (path: SunPath, latitude: number, at: number): number => {
  const days = (at - path.meanNoon) / DAY;
  const [north, declination] = [latitude * DEGREE, declinationAt(path, days) * DEGREE];
  const hourAngle = (days * path.pace + path.equation) * TURN;
  return -asin(sin(north) * sin(declination) + cos(north) * cos(declination) * cos(hourAngle)) / DEGREE;
};

export const timesAlong = (
  path: SunPath,
  latitude: number,
  { fajrAngle, ishaAngle, asrFactor }: SunAngles,
): SunTimes => {
  const sine = sin(latitude * DEGREE);
  const transit = -path.equation / path.pace;
  const fromZenith = abs(latitude * DEGREE - asin(path.sineOfDeclination + transit * path.climb)) * (1 + PARALLAX);
  const shadow = asrFactor + tan(fromZenith);
  return {
    fajr: crossing(path, sine, sin(-fajrAngle * DEGREE), -1),
    sunrise: crossing(path, sine, SINE_OF_HORIZON, -1),
    dhuhr: path.meanNoon + transit * DAY,
    asr: fromZenith < PI / 2 ? crossing(path, sine, 1 / sqrt(1 + shadow * shadow), 1) : null,
    maghrib: crossing(path, sine, SINE_OF_HORIZON, 1),
    isha: crossing(path, sine, sin(-ishaAngle * DEGREE), 1),
  };
};

/** The far ends of the nights on either side of the path's day. */
export const nightsAlong = (path: SunPath, latitude: number) => {
  const sine = sin(latitude * DEGREE);
  return {
    lastSunset: crossing(path, sine, SINE_OF_HORIZON, 1, -1),
    nextSunrise: crossing(path, sine, SINE_OF_HORIZON, -1, 1),
  };
};

export const sunTimesFor = (date: Day, place: Place, angles: SunAngles): SunTimes =>
  timesAlong(sunPathFor(date, place), place.latitude, angles);

/*
When the sun reaches each prayer's altitude, from the low-precision solar formulae, unrounded.
*/
