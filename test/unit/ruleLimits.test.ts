import { sampleRule, settingsIn } from "../../dev/sample/sampleData";
import { lapseAcknowledged } from "../../Redux/slices/rules";
import { saveRule } from "../../Redux/thunks/rules";
import { blockingPhone } from "../support/blockingPhone";

jest.useFakeTimers();

const rulesOf = (count) => Array.from({ length: count }, (_, index) => sampleRule(`r${index}`));
const off = (phone) => phone.state().rules.list.flatMap(({ id, enabled }) => (enabled ? [] : id));

test("a free user can edit one of three rules, and it stays on", async () => {
  const phone = await blockingPhone({ rules: rulesOf(3) });
  await phone.edit("r2", { leadMinutes: 10 });
  expect([off(phone), phone.state().offer.isOpen]).toEqual([[], false]);
  await phone.act(saveRule(sampleRule("fourth")));
  expect([off(phone), phone.state().offer.isOpen]).toEqual([["fourth"], true]);
});

test("only a lapse turns rules off, it takes the newest, and they return with the subscription", async () => {
  const phone = await blockingPhone({ rules: [sampleRule("mine", { enabled: false }), ...rulesOf(5)] });
  expect(off(phone)).toEqual(["mine"]);
  phone.entitlement = "lapsed";
  await phone.launch();
  expect(off(phone)).toEqual(["mine", "r3", "r4"]);
  await phone.act(lapseAcknowledged());
  phone.entitlement = "active";
  await phone.launch();
  expect(off(phone)).toEqual(["mine"]);
});

test("the 51st rule stays off, and data that is already past the limit says which rules block", async () => {
  const phone = await blockingPhone({ rules: rulesOf(50), at: "2027-01-07T12:10" });
  expect(await phone.act(saveRule(sampleRule("more")))).toBe(false);
  expect([off(phone), phone.state().offer.isOpen]).toEqual([["more"], false]);

  const crowded = await blockingPhone({ rules: rulesOf(52), at: "2027-01-07T12:10" });
  expect([crowded.statusOf("r49"), crowded.statusOf("r50")]).toEqual(["blocking", "due"]);
});

test("adhkar with only a start time need a place", async () => {
  const settings = { ...settingsIn("Cairo", "en"), place: null };
  const rules = [null, "11:00"].map((endTime, index) =>
    sampleRule(`a${index}`, { type: "morningAdhkar", startTime: "08:00", endTime }),
  );
  const phone = await blockingPhone({ rules, documents: { settings } });
  expect([phone.statusOf("a0"), phone.statusOf("a1")]).toEqual(["place", "blocking"]);
});
