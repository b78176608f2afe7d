import { ADHKAR } from "../../Content/Adhkar/adhkar";
import { sampleRule, settingsIn } from "../../dev/sample/sampleData";
import { selectAdhkarCounts, selectIsReadToday, selectItemsRead } from "../../Redux/selectors/adhkar";
import { settingsChanged } from "../../Redux/slices/settings";
import { keyOf } from "../../Redux/storage/keys";
import { countItem, takeBackCount } from "../../Redux/thunks/adhkar";
import { nextToRead } from "../../Worship/adhkar";
import { testPhone } from "../support/testPhone";

jest.mock("../../Content/Quran/text.json", () => {
  throw new Error("Starting up and counting must not evaluate the Quran's text");
});
jest.useFakeTimers();

const morning = (changes) => sampleRule("morning", { type: "morningAdhkar", ...changes });
const evening = (changes) => sampleRule("evening", { type: "eveningAdhkar", ...changes });
const nowhere = { settings: { ...settingsIn("Cairo", "en"), place: null } };

const launched = async (options) => {
  const phone = testPhone(options);
  await phone.launch();
  return phone;
};
const read = (phone, items) => {
  for (const item of items) for (let tap = 0; tap < item.repeat; tap++) phone.dispatch(countItem(item));
  return phone.settle();
};
const stateOf = (phone, ruleId, date = "2027-01-07") =>
  phone.occurrences().find(({ id }) => id === `${ruleId}_${date}`)?.state;
const itemsRead = (phone, period) => selectItemsRead(phone.state(), period, "full");
const isShielded = (phone) => phone.screenTime.isShielded("instagram");

describe("an adhkar block", () => {
  test("lifts at the last tap of its set, and no sooner", async () => {
    const phone = await launched({ rules: [morning(), evening()] });
    const [first, ...rest] = ADHKAR.morning.short;
    await read(phone, [...rest, ...ADHKAR.evening.short]);
    expect(isShielded(phone)).toBe(true);
    await read(phone, [first]);
    expect(isShielded(phone)).toBe(false);
    expect(stateOf(phone, "morning")).toBe("completed");
    expect([stateOf(phone, "evening"), stateOf(phone, "morning", "2027-01-08")]).toEqual(["scheduled", "scheduled"]);
  });

  test("needs its rule's own set, in which the short set's items count once", async () => {
    const phone = await launched({ rules: [morning(), { ...morning({ adhkarSet: "full" }), id: "full" }] });
    await read(phone, ADHKAR.morning.short);
    expect([stateOf(phone, "morning"), stateOf(phone, "full")]).toEqual(["completed", "active"]);
    expect(selectIsReadToday(phone.state(), "morning")).toBe(false);
    await read(
      phone,
      ADHKAR.morning.full.filter(({ short }) => !short),
    );
    expect(stateOf(phone, "full")).toBe("completed");
    expect(selectIsReadToday(phone.state(), "morning")).toBe(true);
  });

  test("never rises with the app closed when its set was read beforehand", async () => {
    const phone = await launched({ at: "2027-01-07T05:30", rules: [morning({ startTime: "08:00" })] });
    await read(phone, ADHKAR.morning.short);
    phone.stop();
    await phone.setClock("2027-01-07T08:01");
    expect(isShielded(phone)).toBe(false);
    await phone.setClock("2027-01-08T08:01");
    expect(isShielded(phone)).toBe(true);
  });

  test("never rises after the evening set is read at 14:45, with Asr at 14:52", async () => {
    const phone = await launched({ at: "2027-01-07T14:45", rules: [evening()] });
    await read(phone, ADHKAR.evening.short);
    await phone.setClock("2027-01-07T14:53");
    expect([isShielded(phone), selectIsReadToday(phone.state(), "evening")]).toEqual([false, true]);
  });

  test("is ended by a reading that was under way at Fajr", async () => {
    const phone = await launched({ at: "2027-01-07T05:18", rules: [morning()] });
    await read(phone, ADHKAR.morning.short.slice(0, 5));
    await phone.setClock("2027-01-07T05:21");
    expect([isShielded(phone), itemsRead(phone, "morning")]).toEqual([true, 5]);
    await read(phone, ADHKAR.morning.short.slice(5));
    expect(stateOf(phone, "morning")).toBe("completed");
  });

  test("with the starter set lifts after its three items", async () => {
    const phone = await launched({ rules: [morning({ adhkarSet: "starter" })] });
    await read(phone, ADHKAR.morning.starter);
    expect([itemsRead(phone, "morning"), stateOf(phone, "morning")]).toEqual([3, "completed"]);
    expect(selectIsReadToday(phone.state(), "morning")).toBe(true);
  });

  test("is not earned by reading before Fajr", async () => {
    const phone = await launched({ at: "2027-01-07T04:50", rules: [morning()] });
    await read(phone, ADHKAR.morning.short);
    expect(itemsRead(phone, "morning")).toBe(9);
    await phone.setClock("2027-01-07T05:20");
    expect([stateOf(phone, "morning"), itemsRead(phone, "morning")]).toEqual(["active", 0]);
  });

  test.each([
    ["with", {}],
    ["without", nowhere],
  ])("keeps its counts past midnight %s coordinates, and leaves the next evening's alone", async (_, documents) => {
    const rules = [evening({ startTime: "21:00", endTime: "02:00" })];
    const phone = await launched({ at: "2027-01-07T23:55", rules, documents });
    await read(phone, ADHKAR.evening.short.slice(0, 5));
    await phone.setClock("2027-01-08T00:05");
    await read(phone, ADHKAR.evening.short.slice(5));
    expect([stateOf(phone, "evening"), stateOf(phone, "evening", "2027-01-08")]).toEqual(["completed", "scheduled"]);
  });

  test("can still be ended when it outlasts the next Asr", async () => {
    const phone = await launched({
      at: "2027-01-08T15:00",
      rules: [evening({ startTime: "21:00", endTime: "16:00" })],
    });
    expect(isShielded(phone)).toBe(true);
    await read(phone, ADHKAR.evening.short);
    expect(isShielded(phone)).toBe(false);
  });

  test("does not begin at launch if its set is stored as read", async () => {
    const reader = await launched();
    await read(reader, ADHKAR.morning.short);
    const phone = await launched({ rules: [morning()], documents: { adhkar: reader.stored("adhkar") } });
    expect(isShielded(phone)).toBe(false);
  });

  test("is not earned by a reading made under a clock that ran ahead", async () => {
    const phone = await launched({ at: "2027-03-01T09:00", rules: [morning()] });
    await read(phone, ADHKAR.morning.short);
    await phone.setClock("2027-01-07T09:00");
    expect(stateOf(phone, "morning")).toBe("active");
    await read(phone, ADHKAR.morning.short);
    expect(stateOf(phone, "morning")).toBe("completed");
  });
});

describe("counts", () => {
  test.each([
    ["morning", "Fajr", "05:15", "05:25", {}],
    ["evening", "Dhuhr", "11:58", "12:05", {}],
    ["evening", "an earlier block's start", "10:59", "11:00", { rules: [evening({ startTime: "11:00" })] }],
    ["morning", "3:00 without coordinates", "02:59", "03:00", { documents: nowhere }],
    ["evening", "noon without coordinates", "11:59", "12:00", { documents: nowhere }],
  ])("of the %s survive restarts until %s", async (period, _, before, after, options) => {
    const phone = await launched({ at: "2027-01-07T16:00", ...options });
    await read(phone, ADHKAR[period].short.slice(0, 2));
    for (const [time, expected] of [
      [before, 2],
      [after, 0],
    ]) {
      await phone.setClock(`2027-01-08T${time}`);
      await phone.launch();
      expect(itemsRead(phone, period)).toBe(expected);
    }
  });

  test("go to today when the app stays open past noon without coordinates", async () => {
    const rules = [evening({ startTime: "17:00", endTime: "19:00" })];
    const phone = await launched({ at: "2027-01-07T11:58", rules, documents: nowhere });
    await phone.setClock("2027-01-07T12:02");
    await read(phone, ADHKAR.evening.short);
    await phone.setClock("2027-01-07T17:01");
    expect([selectIsReadToday(phone.state(), "evening"), isShielded(phone)]).toEqual([true, false]);
  });

  test.each(["2027-01-12", "2027-01-02"])("are as they were after a reading under a clock set to %s", async (day) => {
    const phone = await launched();
    await read(phone, ADHKAR.morning.short.slice(0, 2));
    await phone.setClock(`${day}T09:00`);
    await read(phone, ADHKAR.morning.short);
    await phone.setClock("2027-01-07T09:02");
    expect(itemsRead(phone, "morning")).toBe(2);
    await phone.setClock("2027-01-12T09:00");
    expect(itemsRead(phone, "morning")).toBe(0);
  });

  test("stay when a change of the times moves Dhuhr past now", async () => {
    const phone = await launched({ at: "2027-01-07T12:05" });
    await read(phone, ADHKAR.evening.short.slice(0, 2));
    await phone.act(settingsChanged({ adjustments: { ...phone.state().settings.adjustments, dhuhr: 10 } }));
    expect(itemsRead(phone, "evening")).toBe(2);
  });

  test("stop at an item's number, and are taken back latest first, also after a restart", async () => {
    const phone = await launched();
    const [kursi, ikhlas] = ADHKAR.morning.short;
    await read(phone, [ikhlas, kursi, kursi]);
    await phone.launch();
    expect(phone.dispatch(takeBackCount("morning", "short"))).toBe(kursi);
    expect(phone.dispatch(takeBackCount("morning", "short"))).toBe(ikhlas);
    expect(selectAdhkarCounts(phone.state(), "morning")).toEqual({ [ikhlas.id]: 2 });
  });

  test("write only their own key", async () => {
    const phone = await launched({ rules: [morning()] });
    phone.writes.length = 0;
    await phone.act(countItem(ADHKAR.morning.short[0]));
    expect(phone.writes).toEqual([keyOf("adhkar")]);
  });
});

test("reading goes on from the last count, then returns to what was passed over", () => {
  const items = ["a", "b", "c"].map((id) => ({ id, repeat: 2 }));
  const steps = [{}, { b: 1 }, { b: 2 }, { b: 2, c: 2 }, { b: 2, c: 2, a: 2 }];
  expect(steps.map((counts) => nextToRead(items, counts)?.id)).toEqual(["a", "b", "c", "a", undefined]);
});
