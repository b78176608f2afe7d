import { loadGazetteer, type Gazetteer, type Names } from "../Content/Cities/gazetteer";
import { wordingFor, type Language } from "../Language/wording";
import { defaultsIn } from "./countries";
import { isSameTown, kilometresBetween } from "./globe";
import type { Calculation } from "./prayerTimes";
import type { Coordinates } from "./timetable";
import { offsetMinutesAt } from "./zone";

/** The cities up to this much further than the nearest one tell which countries are close. */
const AROUND_KM = 150;
/** In a desert, a country's own nearest town can be this much further than its neighbour's. */
const BORDER_KM = 350;
const KM_A_DEGREE = 111;
const NEAR_KM = 30;
/** It is listed with no country, and names its surroundings on every side. */
const JERUSALEM = "XJ";
/** Where many phones are set to the zone next door. */
const OTHER_PHONE_ZONES: Record<string, string> = {
  "Asia/Hebron": "Asia/Jerusalem",
  "Asia/Gaza": "Asia/Jerusalem",
  "Africa/El_Aaiun": "Africa/Casablanca",
};

const citiesWithin = (cities: Gazetteer, place: Coordinates, kilometres: number) => {
  const found = [];
  for (let index = 0; index < cities.count; index++) {
    const latitude = cities.latitudeOf(index);
    if (Math.abs(latitude - place.latitude) * KM_A_DEGREE > kilometres) continue;
    const distance = kilometresBetween(place, { latitude, longitude: cities.longitudeOf(index) });
    if (distance <= kilometres) found.push({ index, distance, ...cities.regionOf(index) });
  }
  return found.sort((a, b) => a.distance - b.distance);
};

/** Nearest first, and never none. */
export const citiesAround = (cities: Gazetteer, place: Coordinates, beyondNearest = AROUND_KM) => {
  for (const reach of [AROUND_KM + beyondNearest, Infinity]) {
    const [nearest, ...others] = citiesWithin(cities, place, reach);
    if (nearest)
      return [nearest, ...others.filter(({ distance }) => distance <= nearest.distance + beyondNearest)] as const;
  }
  throw new RangeError("A place needs real coordinates");
};

/** The phone's zone says nothing of a place that the phone is known to be far from. */
export const zoneIfAt = (place: Coordinates, phone: { zone: string; fix: Coordinates | null }) =>
  !phone.fix || isSameTown(phone.fix, place) ? phone.zone : undefined;

/** The nearest town may lie across a border. The further off it is, the further we look for one in the phone's zone. */
const townOnThisSide = (around: ReturnType<typeof citiesAround>, phoneZone?: string) =>
  around.find(
    ({ zone, distance }) =>
      phoneZone && [zone, OTHER_PHONE_ZONES[zone]].includes(phoneZone) && distance <= 20 * around[0].distance,
  ) ?? around[0];

/** A town of the place's own country. A large city reaches further than a village, and a district goes by its city's name. */
export const namesOfPlace = (cities: Gazetteer, place: Coordinates, phoneZone?: string): Names => {
  const around = citiesAround(cities, place, BORDER_KM);
  const own = townOnThisSide(around, phoneZone);
  const remoteness = ({ index, distance }: typeof own) => (distance + 0.01) / cities.sizeOf(index);
  const town = around
    .filter(({ country, distance }) => [own.country, JERUSALEM].includes(country) && distance <= own.distance + NEAR_KM)
    .reduce((best, each) => (remoteness(each) < remoteness(best) ? each : best));
  const { names } = cities.cityAt(town.index);
  const near = (language: Language) =>
    wordingFor({ language, digits: "western", uses24Hour: true }).t("place.near", { city: names[language] });
  return town.distance > NEAR_KM ? { ar: near("ar"), en: near("en") } : names;
};

export const surveyOf = (cities: Gazetteer, { latitude, longitude }: Coordinates, phoneZone?: string) => {
  const around = citiesAround(cities, { latitude, longitude }, BORDER_KM);
  const [nearest] = around;
  const { country, state, zone } = townOnThisSide(around, phoneZone);
  const close = around.filter(({ distance }) => distance <= nearest.distance + AROUND_KM);
  const neighbours = [...new Set(close.map((each) => each.country))].filter((other) => other !== country);
  return { latitude, longitude, country, state, zone, neighbours, height: cities.cityAt(nearest.index).height };
};

/** All that a new user there gets. */
export const usualCalculationAt = async (place: Coordinates, zone?: string): Promise<Calculation> => {
  const survey = surveyOf(await loadGazetteer(), place, zone);
  return { ...defaultsIn(survey), height: survey.height };
};

/** Whether any city around the place keeps the same time as this zone. The further from a city, the wider the look. */
export const fitsZone = (cities: Gazetteer, place: Coordinates, phoneZone: string, now: number): boolean => {
  const around = citiesAround(cities, place);
  return around.some(
    ({ zone, distance }) =>
      distance <= 12 + 3 * around[0].distance && offsetMinutesAt(zone, now) === offsetMinutesAt(phoneZone, now),
  );
};

/*
What the bundled cities tell about a pair of coordinates: its name, country, height and time zone.
*/
