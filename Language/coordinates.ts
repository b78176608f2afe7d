import { parseCoordinate, tidyCoordinate } from "./numbers";

export type Axis = "latitude" | "longitude";

const AXES = { latitude: { limit: 90, otherPoints: /[EW]/ }, longitude: { limit: 180, otherPoints: /[NS]/ } };

// From the surest to the least sure, since a bare comma or a space can also stand inside one coordinate.
const SEPARATORS = [/[;؛/]|[,،]\s/g, /(?<=[NSEW])/g, /(?=[NSEW])/g, /\s+/g, /[,،]/g];
// Finding the separator tries every cut, so what is longer than any real pair is refused unread.
const LONGEST = { link: 1000, pair: 100 };
const IN_MAP_LINK = /^\w+:.*?[@=/:]?(-?\d{1,3}\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i;

/** Null if unreadable, out of range, or marked with the other axis's compass point. */
export const parseAxis = (text: string, axis: Axis): number | null => {
  if (text.trim().length > LONGEST.pair) return null;
  const [value, { limit, otherPoints }] = [parseCoordinate(text), AXES[axis]];
  return value !== null && Math.abs(value) <= limit && !otherPoints.test(tidyCoordinate(text)) ? value : null;
};

const pairOf = (first: string, second: string) => {
  const [north, east] = /[EW]/.test(first) ? [second, first] : [first, second];
  const [latitude, longitude] = [parseAxis(north, "latitude"), parseAxis(east, "longitude")];
  return latitude === null || longitude === null ? [] : [{ latitude, longitude }];
};

/** Both coordinates as a map gives them, or a map's link. Null for one coordinate, or text with two readings. */
export const parsePair = (typed: string): Record<Axis, number> | null => {
  const [, first, second] = IN_MAP_LINK.exec(typed.trim().slice(0, LONGEST.link)) ?? [];
  if (first && second) return pairOf(first, second)[0] ?? null;
  if (typed.trim().length > LONGEST.pair || parseCoordinate(typed) !== null) return null;

  const text = tidyCoordinate(typed).replace(/[()[\]]/g, "");
  for (const separator of SEPARATORS) {
    const [reading, ...others] = [...text.matchAll(separator)].flatMap((match) =>
      pairOf(text.slice(0, match.index), text.slice(match.index + match[0].length)),
    );
    if (reading) return others.length ? null : reading;
  }
  return null;
};

/*
Latitude and longitude as people type or paste them.
*/
