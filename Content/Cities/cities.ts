import { fold } from "./fold";

export interface City {
  /** The usual Latin name first, then the likeliest Arabic ones, then other spellings. */
  names: string[];
  country: string;
  countryName: { ar: string; en: string };
  latitude: number;
  longitude: number;
  zone: string;
}

interface CityData {
  zones: string[];
  countries: Record<string, City["countryName"]>;
  ascii: string;
  other: string;
}

const LONGEST_QUERY = 60;

export const isArabic = (name: string): boolean => /[\u0621-\u064A]/.test(name);

const parse = ({ zones, countries, ascii, other }: CityData) => {
  const [otherLines, otherKeys] = [other.split("\n"), fold(other).split("\n")];
  const cities = ascii.split("\n").map((line, index): City => {
    const [country = "", latitude, longitude, zone, plain = "", ...spellings] = line.split("|");
    const others = otherLines[index] ? otherLines[index].split("|") : [];
    return {
      names: others[0] && !isArabic(others[0]) ? [...others, plain, ...spellings] : [plain, ...others, ...spellings],
      country,
      countryName: countries[country] ?? { ar: country, en: country },
      latitude: Number(latitude),
      longitude: Number(longitude),
      zone: zones[Number(zone)] ?? "UTC",
    };
  });
  // Folding leaves "eg||||cairo|kairo" of a line, whose names start at the fourth bar.
  const keys = fold(ascii)
    .split("\n")
    .map((line, index) => `${line.slice("eg|||".length)}|${otherKeys[index]}|`);
  return { cities, keys };
};

let parsed: ReturnType<typeof parse> | undefined;

// The list is evaluated on first use, not at start-up.
const load = () => (parsed ??= parse(require("./cities.json")));

/** Largest first. */
export const allCities = (): City[] => load().cities;

const matches = (query: string, country: string, limit: number) => {
  const { cities, keys } = load();
  const found = new Map<City, string>();
  const isInCountry = ({ countryName }: City) =>
    !country || Object.values(countryName).some((name) => fold(name).includes(country));
  const collect = (pattern: string, usualNameOnly = false) => {
    for (let index = 0; index < keys.length && found.size < limit; index++) {
      const city = (usualNameOnly ? keys[index]?.startsWith(pattern) : keys[index]?.includes(pattern)) && cities[index];
      const name =
        city && !found.has(city) && isInCountry(city) && city.names.find((each) => `|${fold(each)}|`.includes(pattern));
      if (name) found.set(city, name);
    }
  };
  // From the best kind of match to the worst. Within a kind, larger cities come first.
  collect(`|${query}|`, true);
  if (isArabic(query)) collect(`|${query}|`);
  collect(`|${query}`, true);
  collect(`|${query}|`);
  collect(`|${query}`);
  collect(query.replace(/^(ال|al|el)(?=...)/, ""));
  return [...found].map(([city, name]) => ({ city, name }));
};

/** The best matches for "Tripoli" or "Tripoli, Lebanon", each with the name that matched. */
export const searchCities = (typed: string, limit: number) => {
  const words = typed
    .slice(0, LONGEST_QUERY)
    .split(/[\s,،|]+/)
    .map(fold);
  // Words at the end that match no city are tried as its country, and then left out.
  for (let count = words.length; count > 0; count--) {
    const [query, country] = [words.slice(0, count).join(""), words.slice(count).join("")];
    for (const within of query.length < 2 ? [] : new Set([country, ""])) {
      const found = matches(query, within, limit);
      if (found.length) return found;
    }
  }
  return [];
};

/*
The bundled cities, and a forgiving search over their names in Arabic and Latin letters.
*/
