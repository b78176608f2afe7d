import { declinationAt, HORIZON, nightsAlong, timesAlong, type SunAngles, type SunPath } from "./sun";

/** This far inside the last latitude with a sunrise, the shortest day or night lasts about 40 minutes. */
const INSIDE_THE_EDGE = 0.07;

/** How far from the equator, on one side of it, the sun rises and sets on this day and around it. */
const edgeOfSunrises = (path: SunPath, side: number) => {
  const towardsUs = (days: number) => side * declinationAt(path, days);
  const midnightSun = 90 - HORIZON - Math.max(towardsUs(-0.5), towardsUs(0.5));
  const polarNight = 90 + HORIZON + Math.min(towardsUs(-1), towardsUs(1));
  return Math.min(midnightSun, polarNight);
};

/** The day with the nights on either side, at the nearest latitude where the sun rises and sets. */
export const solarDayAlong = (path: SunPath, ownLatitude: number, angles: SunAngles) => {
  const side = Math.sign(ownLatitude);
  for (let latitude = ownLatitude; ;) {
    const sun = timesAlong(path, latitude, angles);
    const { lastSunset, nextSunrise } = nightsAlong(path, latitude);
    const { sunrise, maghrib: sunset } = sun;
    if (lastSunset !== null && sunrise !== null && sunset !== null && nextSunrise !== null)
      return {
        path,
        latitude,
        sun,
        sunrise,
        sunset,
        nightBefore: sunrise - lastSunset,
        nightAfter: nextSunrise - sunset,
      };
    if (!(Math.abs(latitude) > 60)) throw new RangeError("Prayer times need a real date and place");
    latitude = side * (Math.min(Math.abs(latitude), edgeOfSunrises(path, side)) - INSIDE_THE_EDGE);
  }
};

export type SolarDay = ReturnType<typeof solarDayAlong>;

/** Asr nears noon as the noon sun sinks to the horizon. Below it there is no shadow, and Asr drifts back to mid-afternoon. */
export const asrWithoutShadow = ({ path, latitude, sun, sunset }: SolarDay): number => {
  const depth = Math.abs(latitude - declinationAt(path, 0)) - 90;
  return sun.dhuhr + ((sunset - sun.dhuhr) * depth) / HORIZON / 2;
};

/*
A day that has a sunrise and a sunset, at any latitude, changing smoothly from one date to the next.
*/
