import { BUILT_IN_PHRASES } from "../../Content/Adhkar/phrases";
import { sampleDhikr } from "../../dev/sample/dhikr";
import { selectItemsRead } from "../../Redux/selectors/adhkar";
import {
  selectChosenPhrase,
  selectDhikrHistory,
  selectDhikrToday,
  selectPhrases,
  selectPhrasesById,
} from "../../Redux/selectors/dhikr";
import { phraseChosen, phraseDeleted } from "../../Redux/slices/phrases";
import { keyOf } from "../../Redux/storage/keys";
import { countDhikr, countTasbih, resetDhikr, savePhrase, undoDhikr, undoTasbih } from "../../Redux/thunks/dhikr";
import { parseTarget, phraseProblem, roundOf } from "../../Worship/dhikr";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const month = sampleDhikr({ today: "2027-01-07", language: "en" });

const launched = async (documents) => {
  const phone = testPhone({ documents });
  await phone.launch();
  return phone;
};
const storedDays = (phone) => Object.keys(phone.stored("dhikr").days).sort();
const shownDays = (phone) =>
  selectDhikrHistory(phone.state())
    .map(({ day }) => day)
    .sort();

test("1,000 taps that outrun storage store exactly 1,000, under one key", async () => {
  const phone = await launched();
  phone.writes.length = 0;
  phone.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 37));
  for (let tap = 0; tap < 1000; tap++) {
    phone.dispatch(countDhikr());
    await jest.advanceTimersByTimeAsync(5);
  }
  await phone.settle();
  expect(new Set(phone.writes)).toEqual(new Set([keyOf("dhikr")]));
  await phone.launch();
  expect(selectDhikrToday(phone.state())).toBe(1000);
}, 60_000);

test("undo and reset touch only the chosen phrase, stop at zero and leave no empty day", async () => {
  const phone = await launched();
  for (const action of [countDhikr(), phraseChosen("takbir"), countDhikr(), countDhikr(), resetDhikr(), undoDhikr()])
    await phone.act(action);
  expect(phone.stored("dhikr").days).toEqual({ "2027-01-07": { tasbih: 1 } });
  for (const action of [phraseChosen("tasbih"), undoDhikr()]) await phone.act(action);
  expect(storedDays(phone)).toEqual([]);
});

test("the sample loads whole", async () => {
  const state = (await launched(month)).state();
  expect(selectDhikrHistory(state)).toHaveLength(30);
  expect(selectDhikrHistory(state)[0]).toMatchObject({ day: "2027-01-07", total: 66 });
  expect(selectPhrases(state)).toHaveLength(BUILT_IN_PHRASES.length + 1);
  expect(selectItemsRead(state, "morning", "short")).toBe(2);
});

test("history keeps 30 recorded days, however far the clock jumps", async () => {
  const phone = await launched(month);
  const before = storedDays(phone);
  await phone.setClock("2028-06-01T09:00");
  expect([selectDhikrToday(phone.state()), storedDays(phone)]).toEqual([0, before]);
  await phone.act(countDhikr());
  expect(shownDays(phone)).toEqual([...before.slice(1), "2028-06-01"]);
  await phone.setClock("2027-01-07T09:02");
  expect([selectDhikrToday(phone.state()), shownDays(phone)]).toEqual([67, before]);
});

test("under a clock set far back, counting goes to the true day and pushes no day out", async () => {
  const phone = await launched(month);
  const before = storedDays(phone);
  await phone.setClock("2020-01-01T09:00");
  await phone.act(countDhikr());
  await phone.act(countDhikr());
  expect([selectDhikrToday(phone.state()), storedDays(phone)]).toEqual([68, before]);
});

test("a deleted phrase keeps its counts and its name, and comes back when added again", async () => {
  const phone = await launched();
  await phone.act(savePhrase("  Ya   Latif ", 7));
  const { id } = selectChosenPhrase(phone.state());
  await phone.act(countDhikr());
  await phone.act(phraseDeleted(id));
  await phone.launch();
  expect(selectPhrases(phone.state())).toEqual(BUILT_IN_PHRASES);
  expect(selectChosenPhrase(phone.state()).id).toBe("tasbih");
  expect(selectDhikrHistory(phone.state())[0].counts).toEqual({ [id]: 1 });
  expect(selectPhrasesById(phone.state()).get(id).textEn).toBe("Ya Latif");
  await phone.act(savePhrase("ya latif", 9));
  expect(selectChosenPhrase(phone.state())).toMatchObject({ id, target: 9 });
});

test("rewriting a phrase leaves yesterday under its old name, and takes today's count along", async () => {
  const phone = await launched();
  const history = () =>
    selectDhikrHistory(phone.state()).map(({ counts }) =>
      Object.entries(counts).map(([id, count]) => `${selectPhrasesById(phone.state()).get(id).textEn} ${count}`),
    );
  for (const action of [savePhrase("Ya Latif", 7), countDhikr(), countDhikr()]) await phone.act(action);
  await phone.setClock("2027-01-08T09:00");
  await phone.act(countDhikr());
  await phone.act(savePhrase("Ya Karim", 7, selectChosenPhrase(phone.state()).id));
  expect(history()).toEqual([["Ya Karim 1"], ["Ya Latif 2"]]);
  expect(selectPhrases(phone.state()).filter(({ builtIn }) => !builtIn)).toMatchObject([{ textEn: "Ya Karim" }]);
});

test("the tasbih adds 33, 33 and 34 to the day, undoes across phrases, and stops at 100", async () => {
  const phone = await launched({ dhikr: { days: { "2027-01-07": { tasbih: 5 } } } });
  const counts = () => phone.state().dhikr.days["2027-01-07"];
  let taps = 0;
  const repeat = (change, times) => Array.from({ length: times }, () => (taps = phone.dispatch(change(taps))));
  repeat(undoTasbih, 1);
  repeat(countTasbih, 34);
  expect(counts()).toEqual({ tasbih: 38, tahmid: 1 });
  repeat(undoTasbih, 2);
  expect(counts()).toEqual({ tasbih: 37 });
  repeat(countTasbih, 80);
  expect([taps, counts()]).toEqual([100, { tasbih: 38, tahmid: 33, takbir: 34 }]);
});

test("saving a new phrase twice adds it once", async () => {
  const phone = await launched();
  phone.dispatch(savePhrase("Ya Latif", 7));
  await phone.act(savePhrase("Ya Latif", 7));
  expect(phone.stored("phrases").own).toHaveLength(1);
});

test.each([
  [0, 1, 0],
  [33, 1, 33],
  [34, 2, 1],
  [66, 2, 33],
])("a count of %i towards 33 is round %i at %i", (count, round, counted) =>
  expect(roundOf(count, 33)).toEqual({ round, counted }),
);

test.each([
  ["٣٣", 33],
  [" ۱۰۰\u200F", 100],
  ["1,000", 1000],
  ["١٬٠٠٠", 1000],
  ["10 000", 10000],
  ["7.0", 7],
])("the target %j is %i", (text, target) => expect(parseTarget(text)).toBe(target));

test.each(["", "0", "-3", "1.5", "0.500", "10001", "ten", "1e3"])("the target %j is refused", (text) =>
  expect(parseTarget(text)).toBeNull(),
);

test.each([
  ["", "blank"],
  [" \u200F\n", "blank"],
  ["ذ".repeat(201), "long"],
  ["سبحان الله", "known"],
  ["الله اكبر", "known"],
  ["subhanallah", "known"],
  ["سبحان الله العظيم", null],
  ["সুবহানাল্লাহ", null],
])("the phrase %j has the problem %j", (text, problem) => expect(phraseProblem(text, BUILT_IN_PHRASES)).toBe(problem));
