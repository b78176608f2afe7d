import type list from "./list.cjs";

export interface Names {
  ar: string;
  en: string;
}

export interface City {
  /** The Latin name stands in where we have no Arabic one. */
  names: Names;
  latitude: number;
  longitude: number;
  /** In metres. */
  height: number;
  country: string;
  /** GeoNames' code, in the countries whose states we name or tell apart. */
  state: string;
  zone: string;
  /** Its state and its country, where they have names. */
  areas: (Names & { typedAs: string })[];
}

const DIGITS_A_CITY = 14;

/** A long text, read and searched by line without being split. */
const linesOf = (text: string) => {
  const breaks: number[] = [];
  for (let at = 0; at >= 0; at = text.indexOf("\n", at + 1)) breaks.push(at);
  const lineAt = (offset: number) => {
    let [low, high] = [0, breaks.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((breaks[middle] ?? 0) <= offset) low = middle;
      else high = middle;
    }
    return low;
  };
  return {
    at: (line: number) => text.slice((breaks[line] ?? 0) + 1, breaks[line + 1]),
    /** The first lines that hold the pattern and are accepted. */
    holding: (pattern: string, limit: number, accepts: (line: number) => boolean) => {
      const found: number[] = [];
      for (let at = text.indexOf(pattern); at >= 0 && found.length < limit;) {
        const line = lineAt(at);
        if (accepts(line)) found.push(line);
        at = text.indexOf(pattern, breaks[line + 1]);
      }
      return found;
    },
  };
};

export const gazetteerOf = (data: typeof list) => {
  const [latinNames, arabicNames] = [linesOf(data.latinNames), linesOf(data.arabicNames)];
  const field = (index: number, from: number, to: number) =>
    parseInt(data.places.slice(index * DIGITS_A_CITY + from, index * DIGITS_A_CITY + to), 36);
  const regions = data.regions.map((region) => {
    const [country = "", state = "", zone = ""] = region.split(" ");
    const areas = [data.areaNames[`${country}.${state}`], data.areaNames[country]].flatMap((names) =>
      names ? { en: names[0] ?? "", ar: names[1] ?? "", typedAs: names[2] ?? "" } : [],
    );
    return { country, state, zone, areas };
  });

  const latitudeOf = (index: number) => (field(index, 0, 4) - 90_000) / 1000;
  const longitudeOf = (index: number) => (field(index, 4, 8) - 180_000) / 1000;
  const regionOf = (index: number) => regions[field(index, 12, 14)] as (typeof regions)[number];

  return {
    count: data.places.length / DIGITS_A_CITY,
    latinKeys: linesOf(data.latinKeys),
    arabicKeys: linesOf(data.arabicKeys),
    consonants: linesOf(data.consonants),
    latitudeOf,
    longitudeOf,
    regions,
    regionOf,
    /** The cube root of its population; 0 for a district of a city. */
    sizeOf: (index: number) => field(index, 10, 12),
    cityAt: (index: number): City => {
      const en = decodeURI(latinNames.at(index));
      return {
        names: { en, ar: arabicNames.at(index) || en },
        latitude: latitudeOf(index),
        longitude: longitudeOf(index),
        height: field(index, 8, 10) * 10,
        ...regionOf(index),
      };
    },
  };
};

export type Gazetteer = ReturnType<typeof gazetteerOf>;

let loaded: Gazetteer | undefined;

export const loadGazetteer = async (): Promise<Gazetteer> => {
  const { default: data } = await import("./list.cjs");
  return (loaded ??= gazetteerOf(data));
};

/*
The bundled cities, numbered from the largest. They load on first use, and a city is decoded only when asked for.
*/
