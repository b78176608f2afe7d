import { DAY, MINUTE, utcMidnightOf, type Day } from "./days";

export interface Place {
  latitude: number;
  longitude: number;
  /** East is positive. It picks which solar day the date means. */
  utcOffsetMinutes: number;
}

interface SunAngles {
  fajrAngle: number;
  ishaAngle: number;
  asrFactor: number;
}

/** Epoch milliseconds; null where the sun never gets there. */
export interface SunTimes {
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
const SINE_OF_HORIZON = sin(-0.833 * DEGREE);

/** The sine of the declination, and the equation of time in days, at a time in days from J2000. */
const positionAt = (days: number) => {
  const centuries = days / 36525;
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
  return { declination: sineOfTilt * sine, equation: (aheadOfAscension - centre) / TURN };
};

export const sunTimesFor = (date: Day, place: Place, { fajrAngle, ishaAngle, asrFactor }: SunAngles): SunTimes => {
  const eastOfGreenwich = (place.longitude / 360) * DAY;
  const acrossDateLine = round((eastOfGreenwich - place.utcOffsetMinutes * MINUTE) / DAY) * DAY;
  const meanNoon = utcMidnightOf(date) + DAY / 2 - eastOfGreenwich + acrossDateLine;

  // From here on, time is in days from mean noon, and the sun follows a parabola through three positions.
  const days = (meanNoon - J2000) / DAY;
  const first = positionAt(days - 0.5);
  const noon = positionAt(days);
  const last = positionAt(days + 0.5);
  const climb = last.declination - first.declination;
  const bend = 2 * (first.declination + last.declination) - 4 * noon.declination;
  const pace = 1 + last.equation - first.equation;
  const sineOfLatitude = sin(place.latitude * DEGREE);
  const cosineOfLatitude = cos(place.latitude * DEGREE);

  const crossing = (sineOfAltitude: number, side: 1 | -1) => {
    const fromEarthsCentre = sineOfAltitude + PARALLAX * (1 - sineOfAltitude * sineOfAltitude);
    let time = side / 4;
    let reach = 0;
    for (let step = 0, moved = 1; step < 8 && moved > 1e-4; step++) {
      const declination = noon.declination + time * (climb + time * bend);
      reach =
        (fromEarthsCentre - sineOfLatitude * declination) / (cosineOfLatitude * sqrt(1 - declination * declination));
      const next = ((side * acos(max(-1, min(1, reach)))) / TURN - noon.equation) / pace;
      moved = abs(next - time);
      time = next;
    }
    return abs(reach) <= 1 ? meanNoon + time * DAY : null;
  };

  const transit = -noon.equation / pace;
  const fromZenith = abs(place.latitude * DEGREE - asin(noon.declination + transit * climb)) * (1 + PARALLAX);
  const shadow = asrFactor + tan(fromZenith);

  return {
    fajr: crossing(sin(-fajrAngle * DEGREE), -1),
    sunrise: crossing(SINE_OF_HORIZON, -1),
    dhuhr: meanNoon + transit * DAY,
    asr: fromZenith < PI / 2 ? crossing(1 / sqrt(1 + shadow * shadow), 1) : null,
    maghrib: crossing(SINE_OF_HORIZON, 1),
    isha: crossing(sin(-ishaAngle * DEGREE), 1),
  };
};

/*
When the sun reaches each prayer's altitude, from the low-precision solar formulae, unrounded.
*/
