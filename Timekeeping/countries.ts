import { kilometresBetween } from "./globe";
import { CONVENTIONS, METHODS, type AsrSchool, type Method } from "./methods";
import type { Coordinates } from "./timetable";

export interface Locality extends Coordinates {
  country?: string;
  /** GeoNames' code. */
  state?: string;
  /** Other countries, nearest first. */
  neighbours?: string[];
}

/** A country's default is the first that lists it, or else the Muslim World League's. XJ is Jerusalem. */
const COUNTRIES_USING: Partial<Record<Method, string>> = {
  ISNA: "US CA",
  Palestine: "PS XJ IL",
  Egypt: "EG SD SS PS",
  UmmAlQura: "SA YE",
  Bangladesh: "BD",
  Karachi: "PK IN AF BD BH",
  Turkey: "TR AL",
  FranceMosques: "FR",
  DiyanetEurope: "DE AT NL SE NO DK BE LU CH LI FR",
  Moonsighting: "GB US CA",
  London: "GB",
  Dubai: "AE",
  Singapore: "SG",
  Brunei: "BN",
  JAKIM: "MY",
  Kemenag: "ID",
  Kuwait: "KW",
  QatarCalendar: "QA",
  Oman: "OM",
  Iraq: "IQ",
  Syria: "SY",
  Lebanon: "LB",
  JordanAwqaf: "JO",
  Libya: "LY",
  TunisiaMeteo: "TN",
  Algeria: "DZ",
  MoroccoHabous: "MA EH",
  Bosnia: "BA",
  Kosovo: "XK",
  RussiaMuftiate: "RU",
  Tatarstan: "RU",
  Kazakhstan: "KZ",
  KazakhstanNorth: "KZ",
  Kyrgyzstan: "KG",
  Uzbekistan: "UZ",
  Azerbaijan: "AZ",
  Tehran: "IR",
  SouthAfrica: "ZA",
  MWL: "GB FR DE NL BE ZA",
  Jafari: "IR IQ LB BH KW AZ PK",
};
const HANAFI = "PK IN BD AF UZ TJ KZ KG TM AZ";
/** Where the default agrees with a published timetable (docs/prayer-times.md). */
const CHECKED = "AE AT AZ BA BN DE DZ EG ID IR JO KW KZ MA MY NL NO OM PK QA RU SA SE SG TN TR XJ";
const MOSQUES_DIFFER = "GB FR IQ";

const LONDON = { latitude: 51.509, longitude: -0.126, kilometres: 30 };
/** Kazakhstan's muftiate widens its margins from this latitude. */
const NORTH_KAZAKHSTAN = 48;
const NORTHERNMOST_CHECKED = 60;

const isIn = (countries: string | undefined, country: string | undefined) =>
  !!country && !!countries?.includes(country);
const methodsOf = (country: string | undefined) =>
  (Object.keys(COUNTRIES_USING) as Method[]).filter((method) => isIn(COUNTRIES_USING[method], country));

// Both have Hanafi muftiates of their own.
const isTatarstan = ({ country, state }: Locality) => country === "RU" && state === "73";
const isBashkortostan = ({ country, state }: Locality) => country === "RU" && state === "08";

export const defaultsIn = (place: Locality): { method: Method; asrSchool: AsrSchool } => {
  const { country, latitude } = place;
  const asrSchool = isIn(HANAFI, country) || isTatarstan(place) || isBashkortostan(place) ? "hanafi" : "standard";
  if (country === "GB" && kilometresBetween(place, LONDON) <= LONDON.kilometres) return { method: "London", asrSchool };
  if (isTatarstan(place)) return { method: "Tatarstan", asrSchool };
  if (country === "KZ" && latitude >= NORTH_KAZAKHSTAN) return { method: "KazakhstanNorth", asrSchool };
  return { method: methodsOf(country)[0] ?? "MWL", asrSchool };
};

/** How far the default can be trusted to be the user's own mosque's. */
export const trustIn = (place: Locality): "checked" | "disputed" | "unchecked" => {
  if (isIn(MOSQUES_DIFFER, place.country)) return "disputed";
  return isIn(CHECKED, place.country) && !isBashkortostan(place) && place.latitude < NORTHERNMOST_CHECKED
    ? "checked"
    : "unchecked";
};

/** The default, and then the others that the country's mosques use. */
export const methodsIn = (place: Locality): Method[] => [
  ...new Set([defaultsIn(place).method, ...methodsOf(place.country)]),
];

/** Every method on offer, those used nearby first. */
export const methodsNear = (place: Locality | null): Method[] => {
  const near = place
    ? [...methodsIn(place), ...(place.neighbours ?? []).map((country) => methodsOf(country)[0] ?? "MWL")]
    : [];
  return [...new Set([...near, ...METHODS.filter((method) => !CONVENTIONS[method].isRetired)])];
};

/*
Which methods and Asr school each country's mosques follow, and how well we know it.
*/
