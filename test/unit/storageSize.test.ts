import { span } from "../../Content/Quran/divisions";
import { SAMPLE_SIZES } from "../../dev/sample/sampleData";
import { settingsChanged } from "../../Redux/slices/settings";
import { countDhikr, savePhrase } from "../../Redux/thunks/dhikr";
import { loadMonths } from "../../Redux/thunks/history";
import { logPages, startNewKhatma, togglePage } from "../../Redux/thunks/khatma";
import { pauseRules, saveRule } from "../../Redux/thunks/rules";
import { checkTask, deleteTask, shiftTask } from "../../Redux/thunks/tasks";
import { tokenFor } from "../inMemoryScreenTime";
import { pray } from "../support/blockingPhone";
import { usedDocuments, usedPhone, userDocuments } from "../support/usedPhone";

jest.useFakeTimers();

let phone;
let written = 0;

beforeAll(async () => {
  // A quarter of the sample's tasks are done, which leaves 5,000 open.
  const documents = usedDocuments({ ...SAMPLE_SIZES.huge, days: 40, tasksToday: 6670 });
  const { rules, khatma, phrases, dhikr } = documents;
  for (const rule of rules.list) rule.appSelectionToken += " ".repeat(10_000);
  for (const page of span(1, 560)) khatma.pages[page] ??= khatma.startedAt + page;
  for (const id of span(1, 198).map((index) => String(index).padStart(36, "p"))) {
    phrases.own.push({ id, text: "سبحان الله وبحمده ".repeat(5), isDeleted: false });
    for (const counts of [phrases.targets, ...Object.values(dhikr.days)]) counts[id] = 100;
  }
  phone = await usedPhone(documents);
  const set = phone.entries.set.bind(phone.entries);
  phone.entries.set = (key, text) => ((written += Buffer.byteLength(key + text)), set(key, text));
});

const task = (index) => phone.state().tasks.live.find(({ id }) => id === `today-${index}`);
const rule = (index) => phone.state().rules.list[index];

test.each([
  ["checking a task", 25, (tap) => checkTask(task(tap * 200), true)],
  ["moving a task far down", 10, (tap) => shiftTask(`today-${tap + 2}`, 4000)],
  ["deleting a task", 5, (tap) => deleteTask(task(tap + 50))],
  ["unchecking a past task", 10, async () => checkTask((await phone.act(loadMonths("tasks", ["2026-10"])))[9], false)],
  ["counting dhikr", 40, () => countDhikr()],
  ["editing a phrase", 10, (tap) => savePhrase(`ذكر ${tap}`, 7, phone.state().phrases.own[tap * 9].id)],
  ["praying", 1, () => pray],
  ["changing the method", 4, (tap) => settingsChanged({ method: tap % 2 ? "Egypt" : "ISNA" })],
  ["turning a rule off and on", 16, (tap) => saveRule({ ...rule(tap >> 1), enabled: tap % 2 === 1 })],
  ["choosing a rule's apps", 3, (tap) => saveRule({ ...rule(tap), appSelectionToken: tokenFor(["x"]).padEnd(10_000) })],
  ["marking a page", 44, (tap) => togglePage(561 + tap)],
  ["starting the 32nd khatma", 1, () => startNewKhatma()],
  ["logging the whole Quran", 1, () => logPages(span(1, 604))],
  ["pausing", 1, () => pauseRules(["prayer", "quran", "adhkar"], 7)],
])("%s writes at most 16 kB", async (_, taps, actionOf) => {
  const sizes = [];
  for (let tap = 0; tap < taps; tap++) {
    phone.now += 1001;
    written = 0;
    await phone.act(await actionOf(tap));
    sizes.push(written);
  }
  expect(Math.min(...sizes)).toBeGreaterThan(0);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(16_000);
});

test("all of those taps are there after a kill, and again once their parts have been joined", async () => {
  const before = JSON.stringify(await userDocuments(phone));
  for (let launch = 0; launch < 2; launch++) {
    await phone.launch();
    expect(JSON.parse(JSON.stringify(await userDocuments(phone)))).toEqual(JSON.parse(before));
  }
  expect([...phone.entries.keys()].filter((key) => /:(tasks|khatma)#[^~]+$/.test(key)).length).toBeLessThanOrEqual(16);
});

test("start-up waits for three rounds of reading, and reads no copy or month", async () => {
  const reads = [];
  phone.beforeRead = (key) => (reads.push([key, Date.now()]), new Promise((resolve) => setTimeout(resolve, 1000)));
  await phone.launch();
  expect(new Set(reads.map(([, at]) => at)).size).toBe(3);
  expect(reads.filter(([key]) => /~copy|\d{4}-\d\d/.test(key))).toEqual([]);
});
