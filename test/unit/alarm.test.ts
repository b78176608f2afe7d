import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { alarmChanged } from "../../Redux/slices/alerts";
import { pauseChanged } from "../../Redux/slices/rules";
import { settingsChanged } from "../../Redux/slices/settings";
import { eraseData } from "../../Redux/thunks/data";
import { choosePlace } from "../../Redux/thunks/place";
import { markPrayers } from "../../Redux/thunks/prayers";
import { MINUTE, SECOND } from "../../Timekeeping/days";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const cairo = (moment) => Date.parse(`${moment}+02:00`);
const dayOf = ({ at }) => new Date(at).toISOString().slice(5, 10);
let phone;

const start = async ({ alarm, system, ...options } = {}) => {
  phone = testPhone(options);
  Object.assign(phone.alarms, { permission: "granted", ...system });
  await phone.launch();
  expect(phone.alarms.set).toEqual([]);
  await phone.act(alarmChanged({ isOn: true, ...alarm }));
};
const notified = (kind) => phone.reminders.filter(({ id }) => id.startsWith(`${kind}_`));

test("it follows Fajr for 30 mornings, and warns before they end", async () => {
  await start();
  expect(phone.alarms.set).toHaveLength(30);
  expect(phone.alarms.set[0]).toMatchObject({ at: cairo("2027-01-08T05:10"), title: "Fajr is at 05:20" });
  expect(phone.alarms.set[29].at).toBe(cairo("2027-02-06T05:04"));
  expect(notified("alarm")).toEqual([]);
  expect(notified("alarmEnd").map(({ at }) => at)).toEqual(["2027-02-03T20:00", "2027-02-06T20:00"].map(cairo));
});

test("it keeps to its days, and to Ramadan however far off that is", async () => {
  await start({ alarm: { days: [1, 4] } });
  expect(phone.alarms.set.slice(0, 3).map(dayOf)).toEqual(["01-11", "01-14", "01-18"]);
  await phone.act(alarmChanged({ isRamadanOnly: true }));
  expect(phone.alarms.set.map(dayOf).join(" ")).toBe("02-08 02-11 02-15 02-18 02-22 02-25 03-01 03-04 03-08");
  expect(phone.alarms.set[0].title).toMatch(/^Suhoor ends at/);
});

test("the next day adds one ring, and does not silence the one that is ringing", async () => {
  await start();
  const [schedule, cancel] = ["schedule", "cancel"].map((name) => jest.spyOn(phone.alarmService, name));
  phone.stop();
  await phone.setClock("2027-01-08T05:11");
  await phone.launch();
  expect(schedule.mock.calls.flat().map(dayOf)).toEqual(["02-07"]);
  expect(cancel).not.toHaveBeenCalled();
});

test("before sunrise, it does not ring for a Fajr that is marked", async () => {
  await start({ at: "2027-01-07T05:30", alarm: { before: "sunrise", minutes: 30 } });
  expect(phone.alarms.set[0].at).toBe(cairo("2027-01-07T06:22"));
  await phone.act(markPrayers([{ date: "2027-01-07", prayer: "fajr", dueAt: cairo("2027-01-07T05:20") }]));
  expect(dayOf(phone.alarms.set[0])).toBe("01-08");
});

test("travel and a change of language replace every ring", async () => {
  await start();
  phone.zone = "Europe/London";
  await phone.setPresence("active");
  await phone.act(choosePlace(PLACES.London));
  await phone.act(settingsChanged({ language: "ar" }));
  expect(phone.alarms.set).toHaveLength(30);
  for (const { at, title } of phone.alarms.set) {
    expect([5, 6]).toContain(new Date(at).getUTCHours());
    expect(title).toContain("الفجر");
  }
});

test("only a pause of alerts holds it, and it rings on the pause's last morning", async () => {
  await start();
  const pause = { madeOn: "2027-01-07", endsOn: "2027-01-12" };
  await phone.act(pauseChanged({ ...pause, holds: ["prayer"] }));
  expect(dayOf(phone.alarms.set[0])).toBe("01-08");
  await phone.act(pauseChanged({ ...pause, holds: ["alerts"] }));
  expect(dayOf(phone.alarms.set[0])).toBe("01-12");
});

test.each([
  ["turning it off", alarmChanged({ isOn: false })],
  ["a data reset", eraseData()],
])("%s leaves none", async (_, action) => {
  await start();
  await phone.act(action);
  expect([phone.alarms.set, notified("alarm"), notified("alarmEnd")]).toEqual([[], [], []]);
});

test.each(["denied", "unavailable"])("while alarms are %s, ten mornings come as notifications", async (permission) => {
  await start({ system: { permission }, rules: [sampleRule("p", { leadMinutes: 10 })] });
  expect(notified("alarm")).toHaveLength(10);
  expect(notified("alarm")[0]).toMatchObject({ at: cairo("2027-01-08T05:10"), isTimeSensitive: true });
  expect(notified("alarmEnd").map(dayOf)).toEqual(["01-14", "01-17"]);
  expect(phone.reminders).toHaveLength(60);
});

test("mornings that iOS refuses come as notifications, until it takes them", async () => {
  await start({ system: { limit: 8 } });
  expect(dayOf(phone.alarms.set.at(-1))).toBe("01-15");
  expect(notified("alarm").map(dayOf)).toEqual(["01-16", "01-17"]);
  phone.alarms.limit = 50;
  phone.now += MINUTE;
  await phone.setPresence("active");
  expect([phone.alarms.set.length, notified("alarm")]).toEqual([30, []]);
});

test("a change while iOS is slow leaves only the new rings", async () => {
  await start();
  const { schedule } = phone.alarmService;
  phone.alarmService.schedule = (alarm) => new Promise((resolve) => setTimeout(() => resolve(schedule(alarm)), SECOND));
  await phone.launch();
  phone.dispatch(alarmChanged({ minutes: 20 }));
  await jest.advanceTimersByTimeAsync(SECOND / 2);
  await phone.act(alarmChanged({ minutes: 30 }));
  expect([phone.alarms.set.length, phone.alarms.set[0].at]).toEqual([30, cairo("2027-01-08T04:50")]);
});
