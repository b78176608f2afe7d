import { PLACES } from "../../dev/phone/places";
import { settingsIn } from "../../dev/sample/sampleData";
import { selectMoonQuestion, selectReasonToCompare } from "../../Redux/selectors/place";
import { selectLocalTimes, selectNextPrayer, selectShownDay, selectTimetable } from "../../Redux/selectors/timetable";
import { selectHasTravelled } from "../../Redux/selectors/travel";
import { settingsChanged } from "../../Redux/slices/settings";
import { adjustHijri } from "../../Redux/thunks/hijri";
import { chooseFinishDate } from "../../Redux/thunks/khatmaPlan";
import { choosePlace } from "../../Redux/thunks/place";
import { keepPlace } from "../../Redux/thunks/travel";
import { MINUTE } from "../../Timekeeping/days";
import { moonQuestionOn } from "../../Timekeeping/moon";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const launched = async (settings = {}, options = {}) => {
  const phone = testPhone({ documents: { settings: { ...settingsIn("Cairo", "en"), ...settings } }, ...options });
  await phone.launch();
  return phone;
};

/** Opens the app somewhere, and tells whether Home asks about a journey. */
const openIn = async (phone, id, day) => {
  Object.assign(phone, { fix: PLACES[id], zone: PLACES[id].zone, now: Date.parse(`${day}T09:00Z`) });
  await phone.launch();
  return selectHasTravelled(phone.state());
};

test("adjustments stay with their city, and return there after a restart", async () => {
  const phone = await launched({ adjustments: { fajr: 20 } });
  await phone.act(choosePlace(PLACES.London));
  expect(phone.state().settings).toEqual(expect.objectContaining({ method: "London", adjustments: {} }));
  await phone.act(settingsChanged({ adjustments: { isha: 5 } }));
  await phone.launch();
  await phone.act(choosePlace({ latitude: 30.01, longitude: 31.21 }));
  expect(phone.state().settings).toEqual(expect.objectContaining({ method: "Egypt", adjustments: { fajr: 20 } }));

  await phone.act(settingsChanged({ adjustments: {} }));
  await phone.act(choosePlace(PLACES.London));
  expect(phone.state().settings.adjustments).toEqual({ isha: 5 });
  await phone.act(choosePlace(PLACES.Cairo));
  expect(phone.state().settings.adjustments).toEqual({});
});

test.each([
  [{ method: "Karachi", asrSchool: "hanafi" }, "Cairo", { method: "Karachi", asrSchool: "hanafi" }],
  [{ method: "MWL" }, "Karachi", { method: "Karachi", asrSchool: "hanafi" }],
])("with %j, a first place of %s gives %j", async (chosen, id, expected) => {
  const phone = await launched({ place: null, ...chosen });
  await phone.act(choosePlace(PLACES[id]));
  expect(phone.state().settings).toMatchObject(expected);
});

test("a town's name follows the language, and a typed one stays", async () => {
  const phone = await launched();
  await phone.act(choosePlace({ latitude: 24.09, longitude: 32.9 }));
  await phone.act(settingsChanged({ language: "ar" }));
  expect(phone.state().settings.place.cityName).toBe("أسوان");
  await phone.act(choosePlace({ latitude: 24.09, longitude: 32.9, cityName: "بيتنا" }));
  await phone.act(settingsChanged({ language: "en" }));
  expect(phone.state().settings.place.cityName).toBe("بيتنا");
});

test.each(["Alexandria", "Makkah"])("keeping the place in %s answers for that stay only", async (away) => {
  const phone = await launched();
  await phone.act(choosePlace(PLACES.Cairo));
  expect(await openIn(phone, away, "2027-01-08")).toBe(true);
  await phone.act(keepPlace());
  expect(await openIn(phone, away, "2027-01-25")).toBe(false);
  expect(await openIn(phone, away, "2027-02-10")).toBe(false);
  expect(await openIn(phone, "Cairo", "2027-02-11")).toBe(false);
  expect(await openIn(phone, away, "2027-02-13")).toBe(true);
  await phone.act(keepPlace());
  expect(await openIn(phone, away, "2027-04-13")).toBe(true);
});

test("the local times keep their identity until the times change", async () => {
  const phone = await launched();
  const times = selectLocalTimes(phone.state());
  await phone.setClock("2027-01-09T09:00");
  await phone.act(choosePlace({ ...PLACES.Cairo, cityName: "Home" }));
  await phone.act(settingsChanged({ adjustments: { fajr: 0 }, color: "plum" }));
  expect(selectLocalTimes(phone.state())).toBe(times);
  await phone.act(settingsChanged({ adjustments: { fajr: 1 } }));
  expect(selectLocalTimes(phone.state())).not.toBe(times);
});

test("the day shown is tomorrow after Isha, and yesterday before a Maghrib that follows midnight", async () => {
  const cairo = await launched({}, { at: "2027-03-05T22:00" });
  expect(selectShownDay(cairo.state())).toBe("2027-03-06");
  const tromso = await launched(settingsIn("Tromsø", "en"), { place: "Tromsø", at: "2027-07-14T00:06" });
  expect([selectShownDay(tromso.state()), selectNextPrayer(tromso.state()).prayer]).toEqual(["2027-07-13", "maghrib"]);
});

test("Ramadan's Isha follows the Hijri adjustment", async () => {
  const phone = await launched(
    { ...settingsIn("Makkah", "en"), method: "UmmAlQura" },
    { place: "Makkah", at: "2027-02-08T09:00" },
  );
  const gap = ({ maghrib, isha } = selectTimetable(phone.state())("2027-02-08")) => (isha - maghrib) / MINUTE;
  expect(gap()).toBe(120);
  await phone.act(settingsChanged({ hijriOffset: -1 }));
  expect(gap()).toBe(90);
});

test("coordinates typed far from where the phone is get their own country", async () => {
  const phone = await launched();
  await openIn(phone, "Cairo", "2027-01-08");
  await phone.act(choosePlace({ latitude: 27.68, longitude: 35.48 }));
  expect(phone.state().settings).toMatchObject({ method: "UmmAlQura", place: { country: "SA" } });
});

test("Home waits a day before it repeats onboarding's invitation to compare", async () => {
  const phone = await launched(
    { isOnboarded: false, place: null, method: "MWL" },
    { place: "London", at: "2027-01-07T23:50" },
  );
  await phone.act(choosePlace(PLACES.London));
  await phone.act(settingsChanged({ isOnboarded: true }));
  await phone.launch();
  await phone.setClock("2027-01-08T09:00");
  expect(selectReasonToCompare(phone.state())).toBeNull();
  await phone.setClock("2027-01-09T09:00");
  expect(selectReasonToCompare(phone.state())).toBe("disputed");
});

test.each([
  ["02-08T04:00", 9],
  ["03-08T17:00", undefined],
  ["03-09T04:00", 10],
  ["03-09T17:00", 10],
  ["03-10T04:00", undefined],
])("unanswered, at %s Home asks about month %s", async (at, month) => {
  const phone = await launched({}, { at: `2027-${at}` });
  expect(selectMoonQuestion(phone.state())?.month).toBe(month);
});

test.each([
  ["02-07", "03-08", -1, "03-09"],
  ["02-20", "03-08", 2, "03-06"],
  ["03-09", "03-08", -1, "03-09"],
  ["02-07", "03-01", -1, "03-01"],
])(
  "on %s, a finish date of %s and an adjustment of %d give %s, until it is undone",
  async (today, chosen, hijriOffset, moved) => {
    const phone = await launched({}, { at: `2027-${today}T20:00` });
    await phone.act(chooseFinishDate(`2027-${chosen}`));
    await phone.act(adjustHijri({ hijriOffset }));
    expect(phone.state().khatma.finishBy).toBe(`2027-${moved}`);
    await phone.act(adjustHijri({ hijriOffset: 0 }));
    expect(phone.state().khatma.finishBy).toBe(`2027-${chosen}`);
  },
);

// By Umm al-Qura, Sha'ban 1448 has 30 days, Ramadan begins on 8 February 2027, and Shawwal 29 days later, on 9 March.
test.each([
  ["02-05", 0, null, null],
  ["02-06", 0, null, { month: 9, ifTomorrow: 1, otherwise: 0 }],
  ["02-06", 0, { on: "2027-02-06", hasBegun: false }, null],
  ["02-07", 0, { on: "2027-02-06", hasBegun: false }, { month: 9, ifTomorrow: 0, otherwise: -1 }],
  ["02-08", -1, { on: "2027-02-07", hasBegun: false }, { month: 9, ifTomorrow: -1, otherwise: -2 }],
  ["02-09", -2, { on: "2027-02-08", hasBegun: false }, null],
  ["02-08", 0, null, { month: 9, isShownAsBegun: true, ifTomorrow: -1, otherwise: 0 }],
  ["02-08", 0, { on: "2027-02-07", hasBegun: true }, null],
  ["02-09", 0, null, null],
  ["03-08", 0, { on: "2027-02-07", hasBegun: true }, { month: 10, ifTomorrow: 0, otherwise: -1 }],
  ["03-08", -1, { on: "2027-02-08", hasBegun: true }, null],
  ["04-07", 0, null, null],
])("on the evening of %s with offset %d after %j, the moon question is %j", (day, offset, answer, expected) => {
  expect(moonQuestionOn(`2027-${day}`, offset, answer)).toEqual(expected && { isShownAsBegun: false, ...expected });
});
