import { PLACES } from "../../../dev/phone/places";
import { selectTimetable } from "../../../Redux/selectors/timetable";
import { settingsChanged } from "../../../Redux/slices/settings";
import { returnToFirstDefault } from "../../../Redux/thunks/firstDefaults";
import { choosePlace } from "../../../Redux/thunks/place";
import { TIME_NAMES } from "../../../Timekeeping/methods";
import { clockTimeAt } from "../../../Timekeeping/zone";
import { fixtureOf, phoneStoredIn } from "../../support/fixtures";

jest.useFakeTimers();

const MOSCOW = { latitude: 55.752, longitude: 37.616 };

const opened = async (place, zone, chosen) => {
  const stored = fixtureOf(1);
  const settings = {
    ...stored.settings,
    place: { cityName: "Home", ...place },
    lastSeen: { zone, fix: null },
    adjustments: {},
    ...chosen,
  };
  const phone = Object.assign(phoneStoredIn(1, { ...stored, settings }), { zone });
  await phone.launch();
  return phone;
};

test("settings stored in format 1 open whole, and the city's name then follows the language", async () => {
  const phone = phoneStoredIn(1);
  await phone.launch();
  const { reminders, ...kept } = fixtureOf(1).settings;
  expect(phone.state().settings).toMatchObject({
    ...kept,
    appearance: "phone",
    replacedDefault: null,
  });
  await phone.act(settingsChanged({ language: "en" }));
  expect(phone.state().settings.place.cityName).toBe("Cairo");
});

// The times, in UTC on 15 January and 15 June 2027, were worked out by the release that stored format 1.
test.each([
  [
    "Casablanca",
    { latitude: 33.5731, longitude: -7.5898 },
    "Africa/Casablanca",
    { method: "Morocco", asrSchool: "standard", adjustments: { dhuhr: 5, maghrib: 4 } },
    ["06:02 07:35 12:45 15:26 17:49 19:07", "03:29 05:20 12:36 16:15 19:46 21:19"],
  ],
  [
    "Amman",
    { latitude: 31.955, longitude: 35.945 },
    "Asia/Amman",
    { method: "Jordan", asrSchool: "standard", adjustments: { sunrise: -6 } },
    ["03:11 04:31 09:46 12:35 14:59 16:20", "00:50 02:24 09:37 13:17 16:49 18:24"],
  ],
  [
    "Doha",
    { latitude: 25.285, longitude: 51.531 },
    "Asia/Qatar",
    { method: "Qatar", asrSchool: "standard", adjustments: { maghrib: 2 } },
    ["02:01 03:21 08:43 11:45 14:07 15:35", "00:14 01:43 08:34 11:57 15:27 16:55"],
  ],
  [
    "Tunis",
    { latitude: 36.819, longitude: 10.166 },
    "Africa/Tunis",
    { method: "Tunisia", asrSchool: "standard", adjustments: { dhuhr: 7 } },
    ["05:00 06:31 11:36 14:07 16:26 17:58", "02:08 04:00 11:27 15:11 18:40 20:32"],
  ],
  [
    "Paris",
    { latitude: 48.857, longitude: 2.352 },
    "Europe/Paris",
    { method: "France", asrSchool: "standard", adjustments: { fajr: -20 } },
    ["06:04 07:39 12:00 14:02 16:21 17:36", "01:52 03:47 11:51 16:08 19:56 21:30"],
  ],
  [
    "Moscow",
    { latitude: 55.752, longitude: 37.616 },
    "Europe/Moscow",
    { method: "Russia", asrSchool: "hanafi", adjustments: { isha: 5 } },
    ["03:49 05:50 09:39 11:39 13:28 15:27", "23:01 00:45 09:30 15:18 18:16 19:58"],
  ],
  [
    "London",
    { latitude: 51.5072, longitude: -0.1167 },
    "Europe/London",
    { method: "MWL", asrSchool: "standard", nightRule: "seventh" },
    ["05:59 08:00 12:11 14:01 16:20 18:14", "02:39 03:43 12:02 16:24 20:19 21:23"],
  ],
  [
    "Berlin",
    { latitude: 52.524, longitude: 13.411 },
    "Europe/Berlin",
    { method: "Turkey", asrSchool: "standard" },
    ["05:07 07:03 11:21 13:07 15:29 17:19", "00:33 02:36 11:12 15:36 19:38 21:33"],
  ],
  [
    "Madrid",
    { latitude: 40.417, longitude: -3.703 },
    "Europe/Madrid",
    { method: "Morocco", asrSchool: "standard" },
    ["05:54 07:36 12:24 14:53 17:13 18:43", "02:30 04:44 12:15 16:15 19:47 21:42"],
  ],
])("times tuned in %s stay as they were", async (_, place, zone, chosen, expected) => {
  const phone = await opened(place, zone, chosen);
  const days = ["2027-01-15", "2027-06-15"].map(selectTimetable(phone.state()));
  expect(days.map((times) => TIME_NAMES.map((name) => clockTimeAt("UTC", times[name])).join(" "))).toEqual(expected);
  expect(phone.state().settings.replacedDefault).toBeNull();
});

test.each([
  ["London", PLACES.London, "Europe/London", "MWL standard", "London standard"],
  ["London's Hanafi", PLACES.London, "Europe/London", "MWL hanafi", "London hanafi"],
  ["Moscow", MOSCOW, "Europe/Moscow", "Russia hanafi", "RussiaMuftiate standard"],
  [
    "Figuig",
    { latitude: 32.109, longitude: -1.229 },
    "Africa/Casablanca",
    "Algeria standard",
    "MoroccoHabous standard",
  ],
  ["Ramallah", { latitude: 31.9038, longitude: 35.2034 }, "Asia/Hebron", "MWL standard", "Palestine standard"],
])("%s on the old default moves to the new one", async (_, place, zone, before, after) => {
  const [old, usual] = [before, after].map((both) => ({ method: both.split(" ")[0], asrSchool: both.split(" ")[1] }));
  const phone = await opened(place, zone, { ...old, adjustments: { fajr: 0 } });
  expect(phone.stored("settings")).toMatchObject({ ...usual, replacedDefault: old, place: { cityName: "Home" } });
});

test("going back to the earlier times lasts, and the method still follows a move", async () => {
  const phone = await opened(MOSCOW, "Europe/Moscow", { method: "Russia", asrSchool: "hanafi" });
  await phone.act(returnToFirstDefault());
  await phone.launch();
  expect(phone.state().settings).toMatchObject({ method: "Russia", asrSchool: "hanafi", replacedDefault: null });
  await phone.act(choosePlace(PLACES.Makkah));
  expect(phone.state().settings.method).toBe("UmmAlQura");
});
