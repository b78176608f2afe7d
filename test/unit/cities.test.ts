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
  ["الشيخ زايد", "Sheikh Zayed City EG"],
  ["التجمع الخامس", "Fifth Settlement EG"],
  ["سيئون", "Seiyun YE"],
  ["وادي الدواسر", "Wadi ad-Dawasir SA"],
  ["وادي حلفا", "Wadi Halfa SD"],
  ["حقل", "Haql SA"],
  ["شرورة", "Sharurah SA"],
  ["البحرين", "Manama BH"],
  ["قطر", "Doha QA"],
  ["السعودية", "Riyadh SA"],
  ["مصر", "Cairo EG"],
  ["Lebanon", "Beirut LB"],
  ["Lebanon, PA", "Lebanon US"],
  ["UAE", "Abu Dhabi AE"],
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
  ["حقل الر", "Bayt Sahur PS"],
  ["Rochster, Minnesota", "Rochester US"],
])("%j is answered with %s, as a guess", async (typed, expected) => {
  const [first] = await searchCities(typed, 6);
  expect([nameOf(first), first.isGuess]).toEqual([expected, true]);
});

test.each(["Rochester, Minnesota", "rochester mn usa", "Rochester minn"])("%j gives the state", async (typed) => {
  expect((await searchCities(typed, 6))[0].city.areas).toMatchObject([{ en: "Minnesota" }, { en: "United States" }]);
});

test.each(["", "c", "|||", ",,", "zzzzqq", "وادي الظلمات", "🌙🌙", "x".repeat(40)])(
  "%j finds nothing",
  async (typed) => {
    expect(await searchCities(typed, 6)).toEqual([]);
  },
);

test.each([
  ["البحرين", "BH"],
  ["قطر", "QA"],
  ["Jordan", "JO"],
])("%s offers only its own cities", async (typed, country) => {
  expect((await searchCities(typed, 6)).map(({ city }) => city.country)).toEqual(Array(6).fill(country));
});

test.each([
  [29.29, 34.94, "Asia/Riyadh", "SA", /^حقل$/],
  [21.8, 31.35, "Africa/Khartoum", "SD", /^وادي حلفا$/],
  [17.47, 47.11, "Asia/Riyadh", "SA", /^شرورة$/],
  [37.055, 41.22, "Asia/Damascus", "SY", /^القامشلي$/],
  [37.07, 41.215, "Europe/Istanbul", "TR", /Nusaybin|نصيبين/],
  [32.315, 35.02, "Asia/Jerusalem", "PS", /^طولكرم$/],
  // Debdeb is 20 km from Ghadames in Libya, and over 200 from any Algerian town that we list.
  [29.97, 9.42, "Africa/Algiers", "DZ", /^قرب /],
])("a fix at %d, %d in %s stays on its side of the border", async (latitude, longitude, zone, country, name) => {
  const asked = [await loadGazetteer(), { latitude, longitude }, zone] as const;
  expect([surveyOf(...asked).country, namesOfPlace(...asked).ar]).toEqual([country, expect.stringMatching(name)]);
});

test.each(["Jerusalem", "القدس"])("%s is listed once, with no country", async (typed) => {
  const found = (await searchCities(typed, 6)).filter((match) => nameOf(match) !== "Qadsayya SY");
  expect(found).toMatchObject([{ city: { names: { en: "Jerusalem", ar: "القدس" }, areas: [] } }]);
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
  ["Haql, chosen from Jordan", 29.29, 34.94, "Asia/Amman", "UmmAlQura standard"],
  ["Makkah, chosen from Egypt", 21.4225, 39.8262, "Africa/Cairo", "UmmAlQura standard"],
  ["Tulkarm", 32.3104, 35.0286, "Asia/Hebron", "Palestine standard"],
  ["Birmingham", 52.48, -1.9, "Europe/London", "Moonsighting standard"],
  ["Kazan", 55.79, 49.12, "Europe/Moscow", "Tatarstan hanafi"],
  ["Ufa", 54.74, 55.97, "Asia/Yekaterinburg", "RussiaMuftiate hanafi"],
  ["Nazareth", 32.7, 35.3, "Asia/Jerusalem", "Palestine standard"],
  ["Beirut", 33.89, 35.5, "Asia/Beirut", "Lebanon standard"],
  ["Tirana", 41.33, 19.82, "Europe/Tirane", "Turkey standard"],
  ["Pristina", 42.67, 21.17, "Europe/Belgrade", "Kosovo standard"],
  ["Bishkek", 42.87, 74.59, "Asia/Bishkek", "Kyrgyzstan hanafi"],
  ["Johannesburg", -26.2, 28.04, "Africa/Johannesburg", "SouthAfrica standard"],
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

test("the start of a great city's other name finds it, even where a small town begins the same", async () => {
  expect((await searchCities("Makk", 5)).map(({ city }) => Math.round(city.latitude))).toContain(21);
});
