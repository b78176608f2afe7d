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

/** The best matches for "Tripoli" or "Tripoli, Lebanon", each with the name that matched. */
export const searchCities = (typed: string, limit: number): { city: City; name: string }[] => {
  const [query = "", country = ""] = typed.replace(/[|\n]/g, "").split(/[,،]/).map(fold);
  if (query.length < 2) return [];

  const { cities, keys } = load();
  const bare = query.replace(/^(ال|al|el)(?=...)/, "");
  const found = new Map<City, string>();
  const collect = (pattern: string, usualNameOnly = false) => {
    for (let index = 0; index < keys.length && found.size < limit; index++) {
      const city = (usualNameOnly ? keys[index]?.startsWith(pattern) : keys[index]?.includes(pattern)) && cities[index];
      const name = city && !found.has(city) && city.names.find((each) => `|${fold(each)}|`.includes(pattern));
      if (name) found.set(city, name);
    }
  };
  collect(`|${query}|`, true);
  if (query.length > 3 || isArabic(query)) collect(`|${query}|`);
  collect(`|${query}`, true);
  collect(`|${query}`);
  collect(bare);

  const isElsewhere = ({ countryName }: City) =>
    !Object.values(countryName).some((name) => fold(name).includes(country));
  return [...found].map(([city, name]) => ({ city, name })).sort((a, b) => +isElsewhere(a.city) - +isElsewhere(b.city));
};

/*
The bundled cities, and a forgiving search over their names in Arabic and Latin letters.
*/
