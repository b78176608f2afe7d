import { appsOf } from "../../Blocking/rule";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { selectRoom } from "../../Redux/selectors/rules";
import { selectTimetable } from "../../Redux/selectors/timetable";
import { settingsChanged } from "../../Redux/slices/settings";
import { setUpRamadan } from "../../Redux/thunks/ramadan";
import { applyEntitlement } from "../../Redux/thunks/subscription";
import { MINUTE } from "../../Timekeeping/days";
import { instantOf } from "../../Timekeeping/zone";
import { blockingPhone } from "../support/blockingPhone";

jest.useFakeTimers();

/** Real time passes: both clocks move. */
const live = (phone, to) => {
  phone.elapsed += instantOf(phone.zone, ...to.split("T")) - phone.now;
  return phone.setClock(to);
};
const APPS = appsOf(sampleRule("x"));

test("time to eat with the khatma chosen too", async () => {
  const phone = await blockingPhone({ at: "2027-02-10T03:00" });
  await phone.act(setUpRamadan({ khatma: true, iftarMinutes: 20, tarawih: false }, APPS));
  await phone.setClock(selectTimetable(phone.state())("2027-02-10").maghrib + 5 * MINUTE);
  expect(selectActiveBlocks(phone.state()).map(({ id }) => id)).toEqual([]);
});

test("the user's own plan rule survives", async () => {
  const own = sampleRule("p", { type: "quran", name: "My wird", durationMinutes: null, pageTarget: 2, isPlan: true });
  const phone = await blockingPhone({ at: "2027-02-02T09:00", rules: [own] });
  await phone.act(setUpRamadan({ khatma: true, iftarMinutes: null, tarawih: false }, APPS));
  await live(phone, "2027-02-03T21:00");
  const blocksBefore = phone.isBlocked();
  await live(phone, "2027-03-12T21:00");
  expect([blocksBefore, phone.state().rules.list.map(({ name }) => name)]).toEqual([true, ["My wird"]]);
});

test("a purchase turns on both rules", async () => {
  const phone = await blockingPhone({ at: "2027-02-05T09:00", rules: ["a", "b", "c"].map((id) => sampleRule(id)) });
  await phone.act(setUpRamadan({ khatma: true, iftarMinutes: null, tarawih: true }, APPS));
  await phone.act(applyEntitlement("active"));
  expect(phone.state().rules.list.map(({ enabled }) => enabled)).toEqual([true, true, true, true, true]);
});

test("trying the Hijri adjustment deletes no rule", async () => {
  const phone = await blockingPhone({ at: "2027-03-07T09:00" });
  await phone.act(setUpRamadan({ khatma: false, iftarMinutes: null, tarawih: true }, APPS));
  await phone.act(settingsChanged({ hijriOffset: 2 }));
  await phone.act(settingsChanged({ hijriOffset: -1 }));
  expect(phone.state().rules.list).toHaveLength(2);
});

test("unticking the khatma while a sitting runs", async () => {
  const phone = await blockingPhone({ at: "2027-02-10T09:00" });
  await phone.act(setUpRamadan({ khatma: true, iftarMinutes: null, tarawih: false }, APPS));
  await phone.act(setUpRamadan({ khatma: false, iftarMinutes: null, tarawih: false }, APPS));
  expect([phone.state().rules.list.filter(({ enabled }) => enabled).length, phone.state().khatma.finishBy]).toEqual([
    1,
    null,
  ]);
});

test("time to eat does not move a block off its congregation", async () => {
  const rules = [sampleRule("r", { prayers: ["maghrib"], startsFrom: "iqama", congregationMinutes: 15 })];
  const phone = await blockingPhone({
    rules,
    at: "2027-02-08T09:00",
    documents: { mosque: { iqama: { maghrib: 10 }, jumuahTime: null } },
  });
  await phone.act(setUpRamadan({ khatma: false, tarawih: false, iftarMinutes: 20 }, APPS));
  // Maghrib is at 17:38.
  expect(await phone.blockedAt("2027-02-08T17:50", "2027-02-08T18:08")).toEqual([true, false]);
});

test("its rules stop counting towards the free limit at Eid", async () => {
  const phone = await blockingPhone({ at: "2027-03-08T09:00" });
  await phone.act(setUpRamadan({ khatma: false, tarawih: true, iftarMinutes: null }, APPS));
  expect(selectRoom(phone.state())).toBe(1);
  await phone.setClock("2027-03-09T09:00");
  expect(selectRoom(phone.state())).toBe(2);
});
