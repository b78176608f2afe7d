import { sampleRule } from "../../dev/sample/sampleData";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { accessRead, gapAcknowledged } from "../../Redux/slices/access";
import { pauseRules } from "../../Redux/thunks/rules";
import { dayAt } from "../../Timekeeping/zone";
import { tokenFor } from "../inMemoryScreenTime";
import { blockingPhone, NO_USAGE } from "../support/blockingPhone";

jest.useFakeTimers();

const closed = async (options, before = () => {}) => {
  const phone = await blockingPhone(options);
  await phone.act(before);
  phone.stop();
  return phone;
};

test("blocks resume after a week's pause, at Fajr of its last morning", async () => {
  const phone = await closed({}, pauseRules(["prayer"], 7));
  expect(await phone.blockedAt("2027-01-10T12:30", "2027-01-13T23:45", "2027-01-14T05:00", "2027-01-14T05:30")).toEqual(
    [false, false, false, true],
  );
});

test("a Friday rule made on Saturday blocks on Friday, and on the twelfth Friday", async () => {
  const phone = await closed({ at: "2027-01-09T09:00", rules: [sampleRule("q", { type: "quran", days: [5] })] });
  expect(await phone.blockedAt("2027-01-14T21:00", "2027-01-15T21:00", "2027-04-02T21:00")).toEqual([
    false,
    true,
    true,
  ]);
});

test("twenty rules at different times go on blocking for weeks", async () => {
  const hours = Array.from({ length: 20 }, (_, hour) => String(hour).padStart(2, "0"));
  const phone = await closed({
    rules: hours.map((hour) => sampleRule(hour, { type: "quran", startTime: `${hour}:00`, endTime: `${hour}:30` })),
  });
  const moments = hours.flatMap((hour) => [`2027-02-01T${hour}:15`, `2027-02-01T${hour}:45`]);
  expect(await phone.blockedAt(...moments)).toEqual(hours.flatMap(() => [true, false]));
});

test("blocking lasts 90 days, Usage then shows them, and Home says when it ran out", async () => {
  const phone = await closed();
  expect(await phone.blockedAt("2027-04-07T13:00", "2027-04-09T13:00")).toEqual([true, false]);
  await phone.launch();
  expect(await phone.usage("2027-03-01")).toMatchObject({ triggered: 5, missed: 5 });
  expect(await phone.blocksOn("2027-04-08")).toEqual([]);
  expect([dayAt(phone.zone, phone.state().access.gap.from), phone.isBlocked()]).toEqual(["2027-04-08", true]);
  await phone.act(gapAcknowledged());
  await phone.launch();
  expect([phone.state().access.gap.isTold, phone.screenTime.report().journal.length]).toEqual([true, 1]);
});

test("if iOS refuses top-ups, what is registered still blocks, and the rest is a gap and no miss", async () => {
  const phone = await closed();
  phone.screenTime.setFaults({ topUps: "fail" });
  expect(await phone.blockedAt("2027-01-10T12:30", "2027-01-12T12:30")).toEqual([true, false]);
  await phone.launch();
  expect([await phone.blocksOn("2027-01-11"), phone.state().access.gap.isTold]).toEqual([[], false]);
});

test("days whose callbacks were lost have no record, and the daily wake-up brings blocking back", async () => {
  const phone = await closed();
  phone.screenTime.setFaults({ callbacks: "lost" });
  expect(await phone.blockedAt("2027-01-20T12:30")).toEqual([false]);
  phone.screenTime.setFaults({ callbacks: "delivered" });
  expect(await phone.blockedAt("2027-01-21T12:30")).toEqual([true]);
  await phone.launch();
  expect(await phone.usage("2027-01-09")).toEqual(NO_USAGE);
});

test("background refresh raises no shield", async () => {
  const phone = await closed();
  phone.screenTime.setFaults({ callbacks: "lost" });
  phone.presence = "background";
  await phone.setClock("2027-01-07T12:30");
  await phone.launch();
  expect(phone.isBlocked()).toBe(false);
  await phone.setPresence("active");
  expect(phone.isBlocked()).toBe(true);
});

test("access revoked while closed leaves no record of the days since, and no verdict on the block it ended", async () => {
  const phone = await closed({ at: "2027-01-07T12:10" });
  phone.screenTime.setStatus("denied", { silently: true });
  await phone.setClock("2027-01-09T13:00");
  await phone.launch();
  expect([await phone.blocksOn("2027-01-07"), await phone.usage("2027-01-08")]).toEqual([
    ["Dhuhr 12:01 no verdict"],
    NO_USAGE,
  ]);
  expect((await phone.usage("2027-01-07")).minutes).toBe(0);
});

test("access revoked and granted while closed asks for the apps again, once", async () => {
  const phone = await closed({ at: "2027-01-07T12:10" });
  for (const status of ["denied", "approved"]) phone.screenTime.setStatus(status, { silently: true });
  await phone.launch();
  expect([phone.statusOf("r"), selectActiveBlocks(phone.state())]).toEqual(["apps", []]);
  await phone.edit("r", {
    appSelectionToken: tokenFor(["instagram"], 1),
    revocationsAtPick: phone.state().access.revocations,
  });
  await phone.launch();
  expect([phone.statusOf("r"), phone.isBlocked()]).toEqual(["blocking", true]);
});

test("access going back to notDetermined voids the apps too", async () => {
  const phone = await blockingPhone();
  await phone.act(accessRead("notDetermined"));
  await phone.act(accessRead("approved"));
  expect(phone.statusOf("r")).toBe("apps");
});
