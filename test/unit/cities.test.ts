import { readFileSync } from "node:fs";

import { searchCities } from "../../Content/Cities/cities";
import { loadGazetteer } from "../../Content/Cities/gazetteer";
import { PLACES } from "../../dev/phone/places";
import { methodsNear } from "../../Timekeeping/countries";
import { fitsZone, namesOfPlace, surveyOf, usualCalculationAt } from "../../Timekeeping/places";
import { offsetMinutesAt } from "../../Timekeeping/zone";

const NOW = Date.parse("2027-01-07");
const nameOf = ({ city }) => `${city.names.en} ${city.country}`;

test.each([
  [" CAIRO ", "Cairo EG"],
  ["القاهره", "Cairo EG"],
  ["اسكندرية", "Alexandria EG"],
  ["مَكّة", "Mecca SA"],
  ["makkah", "Mecca SA"],
  ["Madinah", "Medina SA"],
  ["عمان", "Amman JO"],
  ["الدار البيضاء", "Casablanca MA"],
  ["أبو ظبي", "Abu Dhabi AE"],
  ["tromso", "Tromsø NO"],
  ["Cologne", "Köln DE"],
  ["İstanbul", "Istanbul TR"],
  ["sao paulo", "São Paulo BR"],
  ["lond", "London GB"],
  ["new york", "New York City US"],
  ["جاكرتا", "Jakarta ID"],
  ["حفر الباطن", "Hafar Al-Batin SA"],
  ["کراچی", "Karachi PK"],
  ["لاہور", "Lahore PK"],
  ["بریڈفورڈ", "Bradford GB"],
  ["رام الله", "Ramallah PS"],
  ["شرم الشيخ", "Sharm el-Sheikh EG"],
  ["كابول", "Kabul AF"],
  ["Marsa Alam", "Marsa Alam EG"],
  ["Tanger", "Tangier MA"],
  ["مطروح", "Marsa Matruh EG"],
  ["kafr al sheikh", "Kafr El Sheikh EG"],
  ["York", "York GB"],
  ["Tripoli, Lebanon", "Tripoli LB"],
  ["طرابلس لبنان", "Tripoli LB"],
  ["Birmingham, AL", "Birmingham US"],
  ["london ontario", "London CA"],
  ["Hyderabad Sindh", "Hyderabad PK"],
])("%j finds %s first", async (typed, expected) => {
  const [first] = await searchCities(typed, 6);
  expect([nameOf(first), first.isGuess]).toEqual([expected, false]);
});

test.each([
  ["Lodnon", "London GB"],
  ["Cario", "Cairo EG"],
  ["Dewsbry", "Dewsbury GB"],
  ["الاسكندؤية", "Alexandria EG"],
  ["ٹوبہ ٹیک سنگھ", "Toba Tek Singh PK"],
  ["ديوزبري", "Dewsbury GB"],
  ["Bradford West Yorkshire", "Bradford GB"],
  ["Rochster, Minnesota", "Rochester US"],
])("%j is answered with %s, as a guess", async (typed, expected) => {
  const [first] = await searchCities(typed, 6);
  expect([nameOf(first), first.isGuess]).toEqual([expected, true]);
});

test.each(["Rochester, Minnesota", "rochester mn usa", "Rochester minn"])("%j gives the state", async (typed) => {
  expect((await searchCities(typed, 6))[0].city.areas).toMatchObject([{ en: "Minnesota" }, { en: "United States" }]);
});

test.each(["", "c", "|||", ",,", "zzzzqq", "🌙🌙", "x".repeat(40)])("%j finds nothing", async (typed) => {
  expect(await searchCities(typed, 6)).toEqual([]);
});

test.each(["Jerusalem", "القدس"])("%s is listed once, with no country", async (typed) => {
  expect(await searchCities(typed, 6)).toMatchObject([
    { city: { names: { en: "Jerusalem", ar: "القدس" }, areas: [] } },
  ]);
});

test.each([
  ["Cairo", "القاهرة", 30.0444, 31.2357],
  ["London", "لندن", 51.5072, -0.1167],
  ["Mecca", "مكة المكرمة", 21.4225, 39.8262],
  ["Ramallah", "رام الله", 31.9038, 35.2034],
  ["Tulkarm", "طولكرم", 32.3104, 35.0286],
  ["Kassala", "كسلا", 15.451, 36.4],
  ["Qena", "قنا", 26.1551, 32.716],
  ["Jerusalem", "القدس", 31.778, 35.2354],
  ["Paris", "باريس", 48.8566, 2.3522],
  ["Near Tromsø", "قرب ترومسو", 70.2, 19.5],
])("a fix is named %s, %s", async (en, ar, latitude, longitude) => {
  expect(namesOfPlace(await loadGazetteer(), { latitude, longitude })).toEqual({ en, ar });
});

test.each([
  ["Figuig", 32.109, -1.229, "Africa/Casablanca", "MoroccoHabous standard"],
  ["Beni Ounif, across the border from Figuig", 32.05, -1.25, "Africa/Algiers", "Algeria standard"],
  ["Strasbourg, chosen from Germany", 48.584, 7.746, "Europe/Berlin", "FranceMosques standard"],
  ["Tulkarm", 32.3104, 35.0286, "Asia/Hebron", "Egypt standard"],
  ["Birmingham", 52.48, -1.9, "Europe/London", "Moonsighting standard"],
  ["Kazan", 55.79, 49.12, "Europe/Moscow", "RussiaMuftiate hanafi"],
  ["Astana", 51.13, 71.43, "Asia/Almaty", "KazakhstanNorth hanafi"],
  ["Chicago", 41.88, -87.63, "America/Chicago", "ISNA standard"],
  ["the South Pole", -90, 0, "UTC", "MWL standard"],
])("%s gets its own method and school", async (_, latitude, longitude, zone, expected) => {
  const { method, asrSchool } = await usualCalculationAt({ latitude, longitude }, zone);
  expect(`${method} ${asrSchool}`).toBe(expected);
});

test("the methods of the country and its neighbours come first, and retired ones are not offered", async () => {
  const methods = methodsNear(surveyOf(await loadGazetteer(), { latitude: 34.68, longitude: -1.91 }));
  expect(methods.slice(0, 2)).toEqual(["MoroccoHabous", "Algeria"]);
  expect(methods).not.toContain("Morocco");
});

test("every place fits its own zone, and one with a lost minus sign does not", async () => {
  const cities = await loadGazetteer();
  expect(Object.values(PLACES).filter((place) => !fitsZone(cities, place, place.zone, NOW))).toEqual([]);
  expect(fitsZone(cities, { latitude: 41.88, longitude: 87.63 }, "America/Chicago", NOW)).toBe(false);
});

test("every city is whole, and each of our Arabic names belongs to one", async () => {
  const { count, cityAt } = await loadGazetteer();
  const cities = Array.from({ length: count }, (_, index) => cityAt(index));
  const isWhole = ({ names, latitude, longitude, zone }) =>
    names.en && Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && Number.isFinite(offsetMinutesAt(zone, NOW));
  expect(cities.filter((city) => !isWhole(city))).toEqual([]);

  const shown = new Set(["-", ...cities.map(({ names }) => names.ar)]);
  const ours = readFileSync("Content/Cities/names.tsv", "utf8").trim().split("\n").slice(1);
  expect(ours.filter((line) => !shown.has(line.split("\t")[2]))).toEqual([]);
});
