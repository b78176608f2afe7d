import { sampleRule } from "../../dev/sample/sampleData";
import { alertsChanged } from "../../Redux/slices/alerts";
import { pauseChanged } from "../../Redux/slices/rules";
import { markPrayers, putOffPrayer } from "../../Redux/thunks/prayers";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const cairo = (time) => Date.parse(`2027-01-07T${time}+02:00`);
const DHUHR = { date: "2027-01-07", prayer: "dhuhr", dueAt: cairo("12:01") };
let phone;

const start = (options) => (phone = testPhone(options)).launch();
const at = (time) => phone.reminders.filter((each) => each.at === cairo(time));
const choose = (modes) => phone.act(alertsChanged({ prayers: { ...phone.state().alerts.prayers, ...modes } }));

test("each prayer sounds, is silent or is off", async () => {
  await start();
  await choose({ asr: "silent", maghrib: "off" });
  expect(["12:01", "14:52", "17:11"].map(at)).toMatchObject([
    [{ isSilent: false, isTimeSensitive: true }],
    [{ isSilent: true }],
    [],
  ]);
});

test("the block of a prayer whose alert is off makes no sound, unless blocks are the only call", async () => {
  await start({ rules: [sampleRule("p")] });
  await choose({ dhuhr: "off" });
  expect(at("12:01")).toMatchObject([
    { screen: "Completion", isSilent: true, isTimeSensitive: true, actions: ["prayed", "later"] },
  ]);
  await choose({ fajr: "off", asr: "off", maghrib: "off", isha: "off" });
  expect(at("12:01")).toMatchObject([{ isSilent: false }]);
});

test.each([
  [[], ["prayed"]],
  [["gentle"], ["prayed", "later"]],
  [["standard"], ["prayed", "later"]],
  [["firm"], []],
  [["standard", "firm"], ["later"]],
])("under rules that are %j, a prayer's notification offers %j, next week too", async (firmnesses, actions) => {
  await start({ rules: firmnesses.map((firmness) => sampleRule(firmness, { firmness, prayers: ["dhuhr"] })) });
  const offered = (id) => phone.reminders.find((each) => each.id === `prayer_2027-01-${id}`).actions;
  expect(["07_dhuhr", "14_dhuhr", "07_asr"].map(offered)).toEqual([actions, actions, ["prayed"]]);
});

test('a block that starts before its prayer does not offer "I prayed"', async () => {
  await start({ rules: [sampleRule("p", { leadMinutes: 15 })] });
  expect(at("11:46")).toMatchObject([{ prayer: DHUHR, actions: ["later"] }]);
});

describe("the word before a prayer's time ends", () => {
  const words = () => phone.reminders.filter(({ id }) => id.startsWith("ending_2027-01-07"));

  test("is off until asked for, and Isha's comes before the middle of the night", async () => {
    await start();
    expect(words()).toEqual([]);
    await phone.act(alertsChanged({ beforeEnd: true }));
    expect(words().map((each) => each.at)).toEqual(["14:32", "16:51", "18:13", "22:55"].map(cairo));
    expect(words()[0]).toMatchObject({ body: "Its time ends at 14:52.", prayer: DHUHR, actions: ["prayed"] });
  });

  test.each([
    ["marked", markPrayers([DHUHR])],
    ["put off", putOffPrayer(DHUHR)],
    ["paused", pauseChanged({ holds: ["prayer"], madeOn: "2027-01-07", endsOn: null })],
  ])("is not said of a prayer that is %s", async (_, action) => {
    await start({ at: "2027-01-07T12:30" });
    await phone.act(alertsChanged({ beforeEnd: true }));
    expect(at("14:32")).toHaveLength(1);
    await phone.act(action);
    expect(at("14:32")).toEqual([]);
  });
});
