import type { Gazetteer } from "../Content/Cities/gazetteer";
import { METHODS, type Method } from "./methods";
import { citiesAround } from "./places";
import type { Coordinates } from "./timetable";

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

/** That release knew only cities of 50,000 or more, and took the nearest one's country. */
export const firstDefaultAt = (cities: Gazetteer, place: Coordinates): Method => {
  const around = citiesAround(cities, place);
  const { country } = around.find(({ index }) => cities.sizeOf(index) > Math.cbrt(50_000)) ?? around[0];
  return METHODS.find((method) => COUNTRIES_USING[method]?.includes(country)) ?? "MWL";
};

/*
The method that the first release suggested, by which we tell who never chose one.
*/
