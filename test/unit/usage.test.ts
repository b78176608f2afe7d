import { usageOn } from "../../Blocking/usage";
import { sampleRule } from "../../dev/sample/sampleData";
import {
  selectChartDays,
  selectChartOccurrences,
  selectOccurrencesOn,
  selectPrayerDays,
} from "../../Redux/selectors/usage";
import { endBlocks } from "../../Redux/thunks/blocks";
import { loadMonths } from "../../Redux/thunks/history";
import { pauseRules } from "../../Redux/thunks/rules";
import { markPrayer } from "../../Redux/thunks/usage";
import { pastOccurrences } from "../support/pastOccurrences";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

let phone;
const launch = async (setup) => {
  if (setup) phone = testPhone(setup);
  await phone.launch();
  await phone.act(loadMonths("occurrences", ["2026-12", "2027-01"]));
};
const figures = (day) => {
  const week = usageOn(selectChartDays(phone.state()), selectChartOccurrences(phone.state()), phone.zone, phone.now);
  const { date, ...rest } = week.find((each) => each.date === day);
  return rest;
};
const endActive = (outcome) =>
  phone.act(
    endBlocks(
      phone.state().occurrences.live.flatMap(({ id, state }) => (state === "active" ? id : [])),
      outcome,
    ),
  );
const quran = (id, startTime, endTime) => sampleRule(id, { type: "quran", startTime, endTime });
const NOTHING = { triggered: 0, completed: 0, missed: 0, skipped: 0, minutes: 0 };

test("completed, missed and skipped are counted apart, and a running block only as triggered", async () => {
  await launch({ rules: [sampleRule("all")], at: "2027-01-07T05:25" });
  await phone.setClock("2027-01-07T05:30");
  await endActive("completed");
  await phone.setClock("2027-01-07T12:11");
  await endActive("skipped");
  await phone.setClock("2027-01-07T17:12");
  const minutes = 5 + 10 + 139 + 1;
  expect(figures("2027-01-07")).toEqual({ triggered: 4, completed: 1, missed: 1, skipped: 1, minutes });
});

test("overlaps count once, and minutes are split at the phone's midnight", async () => {
  await launch({ rules: [quran("a", "22:00", "23:30"), quran("b", "23:00", "00:45"), quran("c", "22:10", "22:40")] });
  await phone.setClock("2027-01-08T09:00");
  expect(figures("2027-01-07")).toEqual({ ...NOTHING, triggered: 3, missed: 3, minutes: 120 });
  expect(figures("2027-01-08")).toEqual({ ...NOTHING, minutes: 45 });
});

test("the chart's first day has the minutes that ran over from the night before", async () => {
  await launch({ rules: [{ ...quran("a", "23:00", "00:45"), days: [4] }] });
  await phone.setClock("2027-01-14T09:00");
  expect(figures("2027-01-08")).toEqual({ ...NOTHING, minutes: 45 });
});

test("the hour that daylight saving skips is not counted", async () => {
  await launch({ place: "London", at: "2027-03-27T09:00", rules: [quran("a", "23:00", "03:00")] });
  await phone.setClock("2027-03-28T09:00");
  expect([figures("2027-03-27").minutes, figures("2027-03-28").minutes]).toEqual([60, 120]);
});

test("days that were never handed to Screen Time, and paused days, have no record", async () => {
  await launch({ rules: [sampleRule("asr", { prayers: ["asr"] })] });
  phone.stop();
  await phone.setClock("2027-01-11T09:00");
  await launch();
  await phone.act(pauseRules("prayer", null));
  await phone.setClock("2027-01-13T09:00");
  expect(figures("2027-01-08").missed).toBe(1);
  for (const day of ["2027-01-10", "2027-01-12"]) {
    expect(figures(day)).toEqual(NOTHING);
    expect(selectPrayerDays(phone.state())).toContainEqual({ date: day, blocks: [] });
  }
});

test("a block that is due but that Screen Time never confirmed is not triggered", async () => {
  await launch({ rules: [sampleRule("all")], at: "2027-01-07T12:30" });
  const unconfirmed = phone.state().occurrences.live.map((each) => ({ ...each, handedAt: null }));
  expect(figures("2027-01-07").triggered).toBe(1);
  expect(usageOn(["2027-01-07"], unconfirmed, phone.zone, phone.now)).toEqual([{ ...NOTHING, date: "2027-01-07" }]);
});

test("a record that is both live and in history counts once, as the live one", async () => {
  const rules = [sampleRule("all")];
  const documents = pastOccurrences({ rules, days: 2 });
  const stale = pastOccurrences({ rules, days: 2, endingOf: () => "expired" }).occurrences.live;
  await launch({ rules, documents: { ...documents, "occurrences:2027-01": stale } });
  expect(figures("2027-01-06")).toEqual({ ...NOTHING, triggered: 5, completed: 5, minutes: 50 });
});

describe.each(["expired", "skipped"])("a prayer whose blocks were %s", (ending) => {
  const rules = [sampleRule("all"), sampleRule("asr", { prayers: ["asr"] })];

  test.each(["2027-01-06", "2027-01-02"])("on %s is marked for every rule, and can be taken back", async (date) => {
    await launch({ rules, documents: pastOccurrences({ rules, days: 30, endingOf: () => ending }) });
    const records = () => selectOccurrencesOn(phone.state(), date).sort((a, b) => a.id.localeCompare(b.id));
    const [before, { minutes }] = [records(), figures(date)];

    await phone.act(markPrayer({ date, prayer: "asr" }, true));
    await launch();
    const rest = ending === "expired" ? "missed" : "skipped";
    expect(figures(date)).toEqual({ ...NOTHING, triggered: 6, completed: 2, [rest]: 4, minutes });

    await phone.act(markPrayer({ date, prayer: "asr" }, false));
    await launch();
    expect(records()).toEqual(before);
  });
});

test("a mark neither ends a running block nor takes back “I prayed”", async () => {
  const dhuhr = { date: "2027-01-07", prayer: "dhuhr" };
  await launch({ rules: [sampleRule("all")], at: "2027-01-07T12:30" });
  await phone.act(markPrayer(dhuhr, true));
  expect(figures(dhuhr.date).completed).toBe(0);
  await endActive("completed");
  await phone.setClock("2027-01-08T09:00");
  await phone.act(markPrayer(dhuhr, false));
  expect(figures(dhuhr.date).completed).toBe(1);
});
