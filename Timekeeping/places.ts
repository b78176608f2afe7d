import { allCities, isArabic } from "../Content/Cities/cities";
import type { Wording } from "../Language/wording";
import { kilometresBetween } from "./globe";
import type { AsrSchool, Method } from "./methods";
import type { Coordinates } from "./timetable";
import { offsetMinutesAt } from "./zone";

/** Within this distance of a large city's centre, a place takes that city's name and not its district's. */
const CITY_KM = 12;
const NEAR_KM = 30;

const COUNTRIES_USING: Partial<Record<Method, string>> = {
  ISNA: "US CA",
  Egypt: "EG SD SS LY SY LB PS",
  UmmAlQura: "SA YE",
  Karachi: "PK IN BD AF",
  Turkey: "TR",
  Dubai: "AE",
  Singapore: "SG BN",
  JAKIM: "MY",
  Kemenag: "ID",
  Kuwait: "KW",
  Qatar: "QA",
  Jordan: "JO",
  Tunisia: "TN",
  Algeria: "DZ",
  Morocco: "MA EH",
  France: "FR",
  Russia: "RU",
};
const HANAFI_COUNTRIES = "PK IN BD AF UZ TJ KZ KG TM RU";

/** The cities within `reach(nearest)` kilometres, largest first. */
const citiesAround = (place: Coordinates, reach: (nearest: number) => number) => {
  const measured = allCities().map((city) => ({ city, distance: kilometresBetween(place, city) }));
  const limit = reach(measured.reduce((nearest, { distance }) => Math.min(nearest, distance), Infinity));
  return measured.filter(({ distance }) => distance <= limit);
};

export const nameOfPlace = (place: Coordinates, { t, isRtl }: Wording): string => {
  const [found] = citiesAround(place, (nearest) => Math.max(nearest, CITY_KM));
  const city = (isRtl && found?.city.names.find(isArabic)) || (found?.city.names[0] ?? "");
  return found && found.distance > NEAR_KM ? t("place.near", { city }) : city;
};

/** What mosques in that country mostly follow. */
export const usualCalculationAt = (place: Coordinates): { method: Method; asrSchool: AsrSchool } => {
  const country = citiesAround(place, (nearest) => nearest)[0]?.city.country ?? "?";
  const method = (Object.keys(COUNTRIES_USING) as Method[]).find((each) => COUNTRIES_USING[each]?.includes(country));
  return { method: method ?? "MWL", asrSchool: HANAFI_COUNTRIES.includes(country) ? "hanafi" : "standard" };
};

/** Whether any city around the place keeps the same time as this zone. The further from a city, the wider the look. */
export const fitsZone = (place: Coordinates, zone: string, now: number): boolean =>
  citiesAround(place, (nearest) => CITY_KM + 3 * nearest).some(
    ({ city }) => offsetMinutesAt(city.zone, now) === offsetMinutesAt(zone, now),
  );

/*
What the bundled cities tell about a pair of coordinates: its name, its usual method and its time zone.
*/
