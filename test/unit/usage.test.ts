import { usageOn } from "../../Blocking/usage";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectDuePrayer, selectIsPrayed } from "../../Redux/selectors/prayers";
import { selectChartDays, selectChartOccurrences, selectPrayerWeeks } from "../../Redux/selectors/usage";
import { loadMonths } from "../../Redux/thunks/history";
import { markPrayers, unmarkPrayers } from "../../Redux/thunks/prayers";
import { saveRule } from "../../Redux/thunks/rules";
import { NO_USAGE, pray, skip } from "../support/blockingPhone";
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
  const week = usageOn(
    selectChartDays(phone.state()),
    selectChartOccurrences(phone.state()),
    (due) => selectIsPrayed(phone.state(), due),
    phone.now,
  );
  const { date, ...rest } = week.find((each) => each.date === day);
  return rest;
};
const quran = (id, startTime, endTime) => sampleRule(id, { type: "quran", startTime, endTime });

test("completed, missed and skipped are counted apart, and a running block only as triggered", async () => {
  await launch({ rules: [sampleRule("all")], at: "2027-01-07T05:25" });
  await phone.setClock("2027-01-07T05:30");
  await phone.act(pray);
  await phone.setClock("2027-01-07T12:11");
  await phone.act(skip);
  await phone.setClock("2027-01-07T17:12");
  const minutes = 5 + 10 + 139 + 1;
  expect(figures("2027-01-07")).toEqual({ triggered: 4, completed: 1, kept: 0, missed: 1, skipped: 1, minutes });
});

test("overlaps count once, and minutes are split at the phone's midnight", async () => {
  await launch({ rules: [quran("a", "22:00", "23:30"), quran("b", "23:00", "00:45"), quran("c", "22:10", "22:40")] });
  await phone.setClock("2027-01-08T09:00");
  expect(figures("2027-01-07")).toEqual({ ...NO_USAGE, triggered: 3, missed: 3, minutes: 120 });
  expect(figures("2027-01-08")).toEqual({ ...NO_USAGE, minutes: 45 });
});

test("the chart's first day has the minutes that ran over from the night before", async () => {
  await launch({ rules: [{ ...quran("a", "23:00", "00:45"), days: [4] }] });
  await phone.setClock("2027-01-14T09:00");
  expect(figures("2027-01-08")).toEqual({ ...NO_USAGE, minutes: 45 });
});

test("the hour that daylight saving skips is not counted", async () => {
  await launch({ place: "London", at: "2027-03-27T09:00", rules: [quran("a", "23:00", "03:00")] });
  await phone.setClock("2027-03-28T09:00");
  expect([figures("2027-03-27").minutes, figures("2027-03-28").minutes]).toEqual([60, 120]);
});

test("a record that is both live and in history counts once, as the live one", async () => {
  const rules = [sampleRule("all")];
  const documents = pastOccurrences({ rules, days: 2 });
  const stale = pastOccurrences({ rules, days: 2, endingOf: () => "expired" }).occurrences.live;
  await launch({ rules, documents: { ...documents, "occurrences:2027-01": stale } });
  expect(figures("2027-01-06")).toEqual({ ...NO_USAGE, triggered: 5, completed: 5, minutes: 50 });
});

describe.each(["expired", "skipped"])("a prayer whose blocks were %s", (ending) => {
  const rules = [sampleRule("all"), sampleRule("asr", { prayers: ["asr"] })];

  test.each(["2027-01-06", "2027-01-02"])("on %s is marked for every rule, and can be taken back", async (date) => {
    await launch({ rules, documents: pastOccurrences({ rules, days: 30, endingOf: () => ending }) });
    const [before, asr] = [figures(date), selectDuePrayer(phone.state(), date, "asr")];
    const { minutes } = before;

    await phone.act(markPrayers([asr]));
    await launch();
    const rest = ending === "expired" ? "missed" : "skipped";
    expect(figures(date)).toEqual({ ...NO_USAGE, triggered: 5, completed: 1, [rest]: 4, minutes });

    await phone.act(unmarkPrayers([asr]));
    await launch();
    expect(figures(date)).toEqual(before);
  });
});

test("a block that is due but that Screen Time never took is neither triggered nor missed", async () => {
  await launch({ at: "2027-01-07T12:30" });
  phone.screenTime.setBehaviour("fails");
  await phone.act(saveRule(sampleRule("all")));
  await phone.setClock("2027-01-07T15:00");
  expect(figures("2027-01-07")).toEqual(NO_USAGE);
});

test("each prayer's last seven are set against the seven before, without one that is still owed", async () => {
  const rules = [sampleRule("all")];
  const endingOf = ({ prayer, date }) =>
    prayer === "fajr" && date < "2027-01-04" && date > "2026-12-26" ? "expired" : "completed";
  await launch({ rules, at: "2027-01-07T12:30", documents: pastOccurrences({ rules, days: 20, endingOf }) });
  expect(selectPrayerWeeks(phone.state()).slice(0, 2)).toEqual([
    { prayer: "fajr", count: 4, before: 2 },
    { prayer: "dhuhr", count: 7, before: 7 },
  ]);
});
