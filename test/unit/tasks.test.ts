import { sampleTasks } from "../../dev/sample/tasks";
import { countCharacters } from "../../Language/characters";
import { selectLatestDay } from "../../Redux/selectors/clock";
import {
  selectAreTasksDone,
  selectEarlierTasks,
  selectHasMostTasks,
  selectLaterTasks,
  selectOpenTaskCount,
  selectTasksOn,
} from "../../Redux/selectors/tasks";
import { settingsChanged } from "../../Redux/slices/settings";
import { taskAdded, taskRestored } from "../../Redux/slices/tasks";
import { schemaOf } from "../../Redux/storage/format";
import { keyOf } from "../../Redux/storage/keys";
import { loadMonths } from "../../Redux/thunks/history";
import { checkTask, deleteTask, editTask, shiftTask } from "../../Redux/thunks/tasks";
import { daysFrom } from "../../Timekeeping/days";
import { instantOf } from "../../Timekeeping/zone";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

let phone;
const today = () => selectLatestDay(phone.state());
const on = (day = today()) => [...selectTasksOn(phone.state(), day).values()];
const shown = (day) => on(day).map(({ title, done }) => (done ? `${title} ✓` : title));
const earlier = () => [...selectEarlierTasks(phone.state()).values()];
const add = (title, { date = today(), dueTime = null, repeatDaily = false } = {}) =>
  phone.act(taskAdded({ id: title, date, fields: { title, dueTime, repeatDaily }, today: today() }));
const edit = (task, changes) => phone.act(editTask(task, changes));
const week = (first) => daysFrom(first, 7).map((day) => shown(day).join());
const reminded = () => phone.reminders.filter(({ screen }) => screen === "Tasks").map(({ title, at }) => [title, at]);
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

  test("is edited and deleted from the day that was opened, and Undo brings all of it back", async () => {
    const days = () => daysFrom("2027-01-08", 4).flatMap((day) => shown(day).join());
    await add("Walk", daily);
    await reopenOn("2027-01-09");
    await phone.act(checkTask(on()[0], true));
    await phone.act(checkTask(on("2027-01-11")[0], true));
    await edit(on("2027-01-10")[0], { title: "Run" });
    expect(days()).toEqual(["Walk", "Walk ✓", "Run", "Run ✓"]);

    const records = await phone.act(deleteTask(on()[0]));
    expect(days()).toEqual(["Walk", "", "", ""]);
    await phone.act(taskRestored(records));
    await phone.act(taskRestored(records));
    await reopenOn("2027-01-09");
    expect(days()).toEqual(["Walk", "Walk ✓", "Run", "Run ✓"]);
  });

  test("added to a day to come waits for it, also after an edit", async () => {
    await add("Tarawih", { ...daily, date: "2027-02-08" });
    await edit([...selectLaterTasks(phone.state()).values()][0], { title: "Qiyam" });
    expect([shown(), shown("2027-02-07"), shown("2027-02-08")]).toEqual([[], [], ["Qiyam"]]);
  });

  test.each([
    ["deleted", (task) => phone.act(deleteTask(task)), ""],
    ["no longer repeating", (task) => edit(task, { repeatDaily: false }), "Walk"],
  ])("%s from 14 January stays stopped, however today's is saved", async (_, stop, last) => {
    await add("Walk", daily);
    await stop(on("2027-01-14")[0]);
    await edit(on()[0], {});
    expect(week("2027-01-10")).toEqual(["Walk", "Walk", "Walk", "Walk", last, "", ""]);
    await edit(on()[0], { title: "Run" });
    expect(week("2027-01-10")).toEqual(["Run", "Run", "Run", "Run", last, "", ""]);
  });

  test("keeps a title planned for later when today's time changes", async () => {
    await add("Walk", daily);
    await edit(on("2027-01-14")[0], { title: "Run" });
    await edit(on()[0], { dueTime: "asr" });
    expect([on()[0], on("2027-01-20")[0]]).toMatchObject([
      { title: "Walk", dueTime: "asr" },
      { title: "Run", dueTime: "asr" },
    ]);
  });

  test.each(["2027-01-03", "2027-01-05", "2027-01-07"])("added to 3 January and deleted on %s is gone", async (day) => {
    await add("Walk", { ...daily, date: "2027-01-03" });
    for (const done of [true, false]) await phone.act(checkTask(on("2027-01-04")[0], done));
    await phone.act(deleteTask(on(day)[0]));
    await reopenOn("2027-01-08");
    expect(week("2027-01-02").join("")).toBe("");
  });

  test("deleted from a past day keeps the days on which it was done", async () => {
    await add("Walk", daily);
    await reopenOn("2027-01-12");
    for (const day of ["2027-01-09", "2027-01-11"]) await phone.act(checkTask(on(day)[0], true));
    await phone.act(deleteTask(on("2027-01-08")[0]));
    expect(week("2027-01-07")).toEqual(["Walk", "", "Walk ✓", "", "Walk ✓", "", ""]);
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

describe.each(["2027-01-12", "2027-01-02"])("after a minute with the clock set to %s", (wrongDay) => {
  const underWrongClock = async (act) => {
    await phone.setClock(`${wrongDay}T09:00`);
    await act();
    await phone.setClock("2027-01-07T09:02");
    await reopenOn("2027-01-09");
  };

  test("a deleted daily task stays deleted", async () => {
    await add("Walk", daily);
    await underWrongClock(() => phone.act(deleteTask(on()[0])));
    expect(week("2027-01-07").join("")).toBe("");
  });

  test("what was added, checked or changed belongs to the true day, and plans stay", async () => {
    await add("Walk", daily);
    await add("Dentist", { date: "2027-01-10" });
    await phone.act(deleteTask(on("2027-01-13")[0]));
    await underWrongClock(async () => {
      await phone.act(checkTask(on()[0], true));
      await edit(on()[0], { title: "Run" });
      await add("Call");
    });
    expect(week("2027-01-07")).toEqual(["Run ✓,Call", "Run", "Run", "Run,Dentist", "Run", "Run", ""]);
    expect(shown("2027-01-02")).toEqual([]);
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

test("among 5,000 tasks, 60 moves into the same gap keep the order and each change only a few", async () => {
  const documents = sampleTasks({ today: "2027-01-07", language: "en", todayCount: 5000, pastCount: 0 });
  await (phone = testPhone({ documents })).launch();
  const ids = on().map(({ id }) => id);
  for (let move = 0; move < 60; move++) {
    const before = new Set(phone.state().tasks.live);
    ids.splice(10, 0, ids.pop());
    phone.dispatch(shiftTask(ids[10], -4989));
    expect(phone.state().tasks.live.filter((task) => !before.has(task)).length).toBeLessThan(move ? 16 : 2);
  }
  expect(on().map(({ id }) => id)).toEqual(ids);
}, 60_000);

test("the limit is 2,000 open tasks, a daily one counting once", async () => {
  const open = { title: "A", dueTime: null, repeatDaily: false, done: false, date: "2027-01-01" };
  const live = Array.from({ length: 1999 }, (_, sortIndex) => ({ ...open, id: `${sortIndex}`, sortIndex }));
  await (phone = testPhone({ documents: { tasks: { live, routines: [] } } })).launch();
  expect(selectHasMostTasks(phone.state())).toBe(false);
  await add("Walk", daily);
  expect(selectHasMostTasks(phone.state())).toBe(true);
  await edit(on("2027-01-14")[0], { title: "Run" });
  await phone.act(checkTask(earlier()[0], true));
  expect(selectHasMostTasks(phone.state())).toBe(false);
});

test.each(["2027-01-07", "2027-01-02"])("finishing the last task, of %s, is all done for the day", async (date) => {
  const states = [selectAreTasksDone(phone.state())];
  for (const step of [
    () => add("A", { date }),
    () => phone.act(checkTask(on(date)[0], true)),
    () => reopenOn("2027-01-07"),
    () => reopenOn("2027-01-08"),
  ]) {
    await step();
    states.push(selectAreTasksDone(phone.state()));
  }
  expect(states).toEqual([false, false, true, true, false]);
});

test("a task after Asr is reminded half an hour after Cairo's 14:52, and follows a corrected time", async () => {
  await add("Walk", { dueTime: "asr" });
  expect(reminded()).toEqual([["Walk", Date.parse("2027-01-07T15:22+02:00")]]);
  await phone.act(settingsChanged({ adjustments: { ...phone.state().settings.adjustments, asr: 5 } }));
  expect(reminded()).toEqual([["Walk", Date.parse("2027-01-07T15:27+02:00")]]);
});

test("an unfinished task stays under Earlier until it is done, moved or deleted", async () => {
  for (const title of ["A", "B", "C"]) await add(title);
  await reopenOn("2027-03-01");
  expect(selectOpenTaskCount(phone.state())).toBe(3);
  const [a, b, c] = earlier();
  await phone.act(checkTask(a, true));
  await phone.act(editTask(b, { date: today() }));
  await phone.act(deleteTask(c));
  await reopenOn("2027-03-01");
  expect([earlier(), shown(), shown("2027-01-07")]).toEqual([[], ["B"], ["A ✓"]]);
});

describe("a task in history", () => {
  const past = () => on("2027-01-07")[0];
  beforeEach(async () => {
    await add("A");
    await phone.act(checkTask(on()[0], true));
    await reopenOn("2027-02-08");
    await reopenOn("2027-02-10");
    expect(phone.stored("tasks:2027-01")).toHaveLength(1);
  });

  test("leaves no copy behind when it is unchecked and moved to today", async () => {
    await phone.act(checkTask(past(), false));
    await phone.act(editTask(earlier()[0], { date: today() }));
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
  expect(reminded()).toEqual([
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
