import { sampleTasks } from "../../dev/sample/tasks";
import { countCharacters } from "../../Language/characters";
import { selectEarlierTasks, selectOpenTaskCount, selectTasksOn } from "../../Redux/selectors/tasks";
import { taskAdded, taskMoved, taskRestored } from "../../Redux/slices/tasks";
import { schemaOf } from "../../Redux/storage/format";
import { keyOf } from "../../Redux/storage/keys";
import { loadMonths } from "../../Redux/thunks/history";
import { checkTask, deleteTask, editTask, shiftTask } from "../../Redux/thunks/tasks";
import { daysFrom } from "../../Timekeeping/days";
import { instantOf } from "../../Timekeeping/zone";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

let phone;
const today = () => phone.state().clock.today;
const on = (day = today()) => [...selectTasksOn(phone.state(), day).values()];
const shown = (day) => on(day).map(({ title, done }) => (done ? `${title} ✓` : title));
const earlier = () => [...selectEarlierTasks(phone.state()).values()];
const add = (title, { date = today(), dueTime = null, repeatDaily = false } = {}) =>
  phone.act(taskAdded({ id: title, date, fields: { title, dueTime, repeatDaily }, today: today() }));
const edit = (task, changes) =>
  phone.act(editTask(task, { title: task.title, dueTime: task.dueTime, repeatDaily: task.repeatDaily, ...changes }));
const reopenOn = async (day) => {
  phone.stop();
  await phone.setClock(`${day}T09:00`);
  await phone.launch();
  await phone.act(loadMonths("tasks", ["2027-01"]));
};
const daily = { repeatDaily: true };

beforeEach(() => (phone = testPhone()).launch());

describe("a daily task", () => {
  test("appears once, not done, however long the app was closed, and never under Earlier", async () => {
    await add("Walk", daily);
    await phone.act(checkTask(on()[0], true));
    for (const day of ["2027-01-08", "2027-01-20", "2028-06-01"]) {
      await reopenOn(day);
      expect([shown(), earlier(), selectOpenTaskCount(phone.state())]).toEqual([["Walk"], [], 1]);
    }
    expect([shown("2027-01-06"), shown("2027-01-07")]).toEqual([[], ["Walk ✓"]]);
  });

  test("writes nothing as the days pass", async () => {
    await add("Walk", daily);
    const { tasks } = phone.state();
    await phone.setClock("2027-01-12T09:00");
    expect(phone.state().tasks).toBe(tasks);
  });

  test("keeps its check through a clock that runs ahead and is corrected", async () => {
    await add("Walk", daily);
    await phone.act(checkTask(on()[0], true));
    await reopenOn("2030-01-01");
    expect(phone.stored("tasks").live).toEqual([]);
    await reopenOn("2027-01-07");
    expect(shown()).toEqual(["Walk ✓"]);
    await reopenOn("2027-01-12");
    expect([shown("2027-01-07"), shown()]).toEqual([["Walk ✓"], ["Walk"]]);
  });

  test("appears once on each side of the date line", async () => {
    phone = testPhone({ place: "Apia", at: "2027-01-08T09:00" });
    await phone.launch();
    await add("Walk", daily);
    await phone.act(checkTask(on()[0], true));
    phone.zone = "Pacific/Pago_Pago";
    await phone.setPresence("active");
    expect([today(), shown()]).toEqual(["2027-01-07", ["Walk"]]);
    await phone.setClock("2027-01-08T09:00");
    expect(shown()).toEqual(["Walk ✓"]);
  });

  test("is edited and deleted from today on, and Undo brings all of it back", async () => {
    const days = () => daysFrom("2027-01-08", 4).flatMap((day) => shown(day).join());
    await add("Walk", daily);
    await reopenOn("2027-01-09");
    await phone.act(checkTask(on()[0], true));
    await phone.act(checkTask(on("2027-01-11")[0], true));
    await edit(on("2027-01-10")[0], { title: "Run" });
    expect(days()).toEqual(["Walk", "Run ✓", "Run", "Run ✓"]);

    const records = await phone.act(deleteTask(on()[0]));
    expect(days()).toEqual(["Walk", "", "", ""]);
    await phone.act(taskRestored(records));
    await phone.act(taskRestored(records));
    await reopenOn("2027-01-09");
    expect(days()).toEqual(["Walk", "Run ✓", "Run", "Run ✓"]);
  });

  test("added to a day to come waits for it, also after an edit", async () => {
    await add("Tarawih", { ...daily, date: "2027-02-08" });
    await edit(on("2027-02-10")[0], { title: "Qiyam" });
    expect([shown(), shown("2027-02-07"), shown("2027-02-08")]).toEqual([[], [], ["Qiyam"]]);
  });

  test("can stop and start repeating, and keeps its check", async () => {
    await add("Walk");
    await phone.act(checkTask(on()[0], true));
    for (const repeatDaily of [true, false, true]) {
      await edit(on()[0], { repeatDaily });
      expect([shown(), shown("2027-01-08")]).toEqual([["Walk ✓"], repeatDaily ? ["Walk"] : []]);
    }
  });
});

test("the order survives checking and a restart, and daily tasks keep theirs the next day", async () => {
  await add("A", daily);
  await add("B");
  await add("C", daily);
  await phone.act(shiftTask(on()[2].id, -2));
  await phone.act(shiftTask(on()[0].id, -1));
  await phone.act(checkTask(on()[1], true));
  await add("D");
  await reopenOn("2027-01-07");
  expect([shown(), shown("2027-01-08")]).toEqual([
    ["C", "A ✓", "B", "D"],
    ["C", "A"],
  ]);
});

test("an unfinished task stays under Earlier until it is done, moved or deleted", async () => {
  for (const title of ["A", "B", "C"]) await add(title);
  await reopenOn("2027-03-01");
  expect(selectOpenTaskCount(phone.state())).toBe(3);
  const [a, b, c] = earlier();
  await phone.act(checkTask(a, true));
  await phone.act(taskMoved({ task: b, date: today() }));
  await phone.act(deleteTask(c));
  await reopenOn("2027-03-01");
  expect([earlier(), shown(), shown("2027-01-07")]).toEqual([[], ["B"], ["A ✓"]]);
});

describe("a task in history", () => {
  const past = () => on("2027-01-07")[0];
  beforeEach(async () => {
    await add("A");
    await phone.act(checkTask(on()[0], true));
    await reopenOn("2027-02-10");
    expect(phone.stored("tasks:2027-01")).toHaveLength(1);
  });

  test("leaves no copy behind when it is unchecked and moved to today", async () => {
    await phone.act(checkTask(past(), false));
    await phone.act(taskMoved({ task: earlier()[0], date: today() }));
    await phone.act(checkTask(on()[0], true));
    await reopenOn("2027-02-20");
    expect([shown("2027-01-07"), shown("2027-02-10")]).toEqual([[], ["A ✓"]]);
  });

  test("can be edited, deleted and restored", async () => {
    await edit(past(), { title: "B" });
    await reopenOn("2027-02-10");
    await phone.act(taskRestored(await phone.act(deleteTask(past()))));
    await reopenOn("2027-02-10");
    expect(shown("2027-01-07")).toEqual(["B ✓"]);
    await phone.act(deleteTask(past()));
    await reopenOn("2027-02-10");
    expect(shown("2027-01-07")).toEqual([]);
  });

  test.each(["tasks", "tasks:2027-01"])("is there once if the app stops before writing %s", async (name) => {
    phone.beforeWrite = (key) => key === keyOf(name) && phone.stop();
    void phone.dispatch(checkTask(past(), false));
    await phone.settle();
    phone.beforeWrite = () => {};
    await reopenOn("2027-02-10");
    expect(shown("2027-01-07")).toEqual([name === "tasks" ? "A ✓" : "A"]);
  });

  test("stays as it was if the write fails", async () => {
    phone.beforeWrite = () => Promise.reject(new Error("full"));
    await phone.act(checkTask(past(), false));
    expect([shown("2027-01-07"), phone.stored("tasks:2027-01").length]).toEqual([["A ✓"], 1]);
  });
});

test("reminders cover a week of a daily task and any one-off task, but none that is done", async () => {
  await add("Walk", { ...daily, dueTime: "18:00" });
  await add("Dentist", { date: "2027-01-16", dueTime: "10:00" });
  await phone.act(checkTask(on()[0], true));
  expect(phone.reminders.filter(({ screen }) => screen === "Tasks").map(({ title, at }) => [title, at])).toEqual([
    ...daysFrom("2027-01-08", 7).map((day) => ["Walk", instantOf(phone.zone, day, "18:00")]),
    ["Dentist", instantOf(phone.zone, "2027-01-16", "10:00")],
  ]);
});

test.each(["", "Call Mum", "👨‍👩‍👧‍👦", "🤲🏽🤲", "🇪🇬🇸🇦", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "1️⃣❤️", "بِسْمِ اللَّهِ", "cafe\u0301", "می\u200Cروم", "👩🏽‍⚕️ د. هدى"])(
  "%j is as long as Unicode's own segmentation says",
  (text) => expect(countCharacters(text)).toBe([...new Intl.Segmenter().segment(text)].length),
);

test("the sample tasks are valid stored values of the sizes asked for", async () => {
  const documents = sampleTasks({ today: "2027-01-07", language: "ar", todayCount: 200, pastCount: 2000 });
  for (const [name, value] of Object.entries(documents)) expect(schemaOf(name).parse(value)).toEqual(value);
  await (phone = testPhone({ documents })).launch();
  expect([on().length, Object.values(documents).filter(Array.isArray).flat().length]).toEqual([200, 2000]);
});
