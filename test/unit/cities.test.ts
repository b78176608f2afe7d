import { allCities, searchCities } from "../../Content/Cities/cities";
import { PLACES } from "../../dev/phone/places";
import { wordingFor } from "../../Language/wording";
import { fitsZone, nameOfPlace, usualCalculationAt } from "../../Timekeeping/places";
import { offsetMinutesAt } from "../../Timekeeping/zone";

const NOW = Date.parse("2027-01-07");
const [ar, en] = ["ar", "en"].map((language) => wordingFor({ language, digits: "western", uses24Hour: true }));

test.each([
  [" CAIRO ", "Cairo", "EG"],
  ["القاهره", "القاهرة", "EG"],
  ["الاسكندرية", "الإسكندرية", "EG"],
  ["مَكّة", "مكة", "SA"],
  ["makkah", "Makkah", "SA"],
  ["دمشق", "دمشق", "SY"],
  ["عمان", "عمّان", "JO"],
  ["الدار البيضاء", "الدار البيضاء", "MA"],
  ["أبو ظبي", "أبوظبي", "AE"],
  ["tromso", "Tromsø", "NO"],
  ["Köln", "Köln", "DE"],
  ["İstanbul", "Istanbul", "TR"],
  ["sao paulo", "São Paulo", "BR"],
  ["lond", "London", "GB"],
  ["لندن", "لندن", "GB"],
  ["new york", "New York City", "US"],
  ["Tripoli, Lebanon", "Tripoli", "LB"],
  ["tripoli lebanon", "Tripoli", "LB"],
  ["طرابلس لبنان", "طرابلس", "LB"],
])("%j finds %s in %s first", (typed, name, country) => {
  expect(searchCities(typed, 6)[0]).toMatchObject({ name, city: { country } });
});

test.each(["", "c", "|||", "zzzzqq", "🌙🌙"])("%j finds nothing", (typed) => {
  expect(searchCities(typed, 6)).toEqual([]);
});

test("a fix takes the name of its city, in the user's language", () => {
  expect([PLACES.Cairo, PLACES.London, PLACES.Makkah].map((place) => nameOfPlace(place, ar))).toEqual([
    "القاهرة",
    "لندن",
    "مكة المكرمة",
  ]);
  expect(nameOfPlace(PLACES.Tromsø, en)).toBe("Tromsø");
  expect(nameOfPlace({ latitude: 70.2, longitude: 19.5 }, en)).toBe("Near Tromsø");
});

test("the method and Asr school are suggested from the country", () => {
  const suggested = ["Makkah", "Karachi", "Jakarta", "Chicago", "London"].map((id) =>
    Object.values(usualCalculationAt(PLACES[id])).join(" "),
  );
  expect(suggested).toEqual([
    "UmmAlQura standard",
    "Karachi hanafi",
    "Kemenag standard",
    "ISNA standard",
    "MWL standard",
  ]);
});

test("every place fits its own zone, and one with a lost minus sign does not", () => {
  expect(Object.values(PLACES).filter((place) => !fitsZone(place, place.zone, NOW))).toEqual([]);
  expect(fitsZone({ latitude: 41.88, longitude: 87.63 }, "America/Chicago", NOW)).toBe(false);
});

test("every city has a name, coordinates and a known zone", () => {
  const isWhole = ({ names, latitude, longitude, zone }) =>
    names[0] && Number.isFinite(latitude + longitude + offsetMinutesAt(zone, NOW));
  expect(allCities().filter(isWhole)).toHaveLength(9935);
});
