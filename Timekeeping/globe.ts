import type { Coordinates } from "./timetable";

const { asin, atan2, cos, min, PI, sin, sqrt, tan } = Math;
const DEGREE = PI / 180;
const EARTH_RADIUS_KM = 6371;

export const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };

/** The haversine formula. */
export const kilometresBetween = (a: Coordinates, b: Coordinates): number => {
  const haversine = (degrees: number) => sin((degrees * DEGREE) / 2) ** 2;
  const across = cos(a.latitude * DEGREE) * cos(b.latitude * DEGREE) * haversine(a.longitude - b.longitude);
  return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine(a.latitude - b.latitude) + across)));
};

/** Close enough to share a mosque's timetable. */
export const isSameTown = (a: Coordinates, b: Coordinates): boolean => kilometresBetween(a, b) <= 30;

/** The great circle's initial bearing to the Kaaba, in degrees clockwise from true north. */
export const qiblaFrom = ({ latitude, longitude }: Coordinates): number => {
  const [north, east] = [latitude * DEGREE, (KAABA.longitude - longitude) * DEGREE];
  return (atan2(sin(east), cos(north) * tan(KAABA.latitude * DEGREE) - sin(north) * cos(east)) / DEGREE + 360) % 360;
};

/** The shorter turn from one bearing to another, in degrees. Clockwise is positive. */
export const turnBetween = (from: number, to: number): number => ((((to - from) % 360) + 540) % 360) - 180;

/*
Distances and bearings on a round Earth.
*/
