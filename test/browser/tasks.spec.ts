import { sampleTasks } from "../../dev/sample/tasks";
import { expect, test } from "./preview";

const sample = (todayCount) => sampleTasks({ today: "2027-01-07", language: "en", todayCount, pastCount: 0 });
const numbered = (count) => ({
  tasks: {
    live: Array.from({ length: count }, (_, index) => ({
      id: `task-${index}`,
      title: `${index + 1}`,
      dueTime: null,
      repeatDaily: false,
      done: false,
      date: "2027-01-07",
      sortIndex: index,
    })),
    routines: [],
  },
});

const open = (phone, count = 0) =>
  phone.row(count ? phone.t("home.tasks", { count }) : phone.t("home.tasksEmpty")).click();
const titles = (phone) => phone.app.getByRole("checkbox").evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
const add = async (phone, title, { time, daily } = {}) => {
  const { t } = phone;
  await phone.button(t("tasks.add")).click();
  await phone.field(t("tasks.titleField")).fill(title);
  if (time) {
    await phone.toggle(t("tasks.timed")).click();
    await phone.field(t("tasks.time")).fill(time);
  }
  if (daily) await phone.toggle(t("tasks.repeat")).click();
  await phone.button(t("common.save")).click();
};
const pull = async ({ page, app }, index, distance) => {
  const { x, y } = await app.getByTestId("drag-handle").nth(index).boundingBox();
  await page.mouse.move(x + 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 30 + distance, { steps: 25 });
};

for (const language of ["en", "ar"]) {
  test(`acceptance 12: a deleted task is gone after the app restarts (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ language });
    await open(phone);
    await expect(phone.heading(t("tasks.emptyTitle"))).toBeVisible();
    await add(phone, "Call Mum");
    await add(phone, "شراء تمر");
    await phone.restart();
    await open(phone, 2);
    await phone.row("Call Mum").click();
    await phone.button(t("common.delete")).click();
    await expect(phone.button(t("common.undo"))).toBeVisible();

    await phone.restart();
    await open(phone, 1);
    await expect.poll(() => titles(phone)).toEqual(["شراء تمر"]);
  });

  test(`dragging and the buttons both reorder, for good (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ language, documents: numbered(4) });
    await open(phone, 4);
    await pull(phone, 0, 140);
    await phone.page.mouse.up();
    await expect.poll(() => titles(phone)).toEqual(["2", "3", "1", "4"]);
    await pull(phone, 3, -260);
    await phone.page.mouse.up();
    await expect.poll(() => titles(phone)).toEqual(["4", "2", "3", "1"]);

    await phone.button(t("tasks.reorder")).click();
    await expect(phone.button(t("tasks.moveUp", { title: "4" }))).toBeDisabled();
    await phone.button(t("tasks.moveDown", { title: "4" })).click();
    await phone.button(t("tasks.moveUp", { title: "1" })).click();
    await phone.restart();
    await open(phone, 4);
    await expect.poll(() => titles(phone)).toEqual(["2", "4", "1", "3"]);
  });
}

test("a long list draws only what is near the screen, and scrolls under a task held at its edge", async ({ phone }) => {
  await phone.start({ documents: numbered(200) });
  await open(phone, 200);
  await phone.checkbox("2").click();
  await expect(phone.text("1 of 200 done")).toBeVisible();
  expect((await titles(phone)).length).toBeLessThan(40);

  await pull(phone, 0, 620);
  await expect(phone.checkbox("70")).toBeAttached();
  await expect.poll(async () => (await phone.checkbox("40").boundingBox()).y).toBeLessThan(300);
  await phone.page.mouse.up();
  const placeOfFirst = async () => (await phone.stored("tasks")).live.find(({ title }) => title === "1").sortIndex;
  await expect.poll(placeOfFirst).toBeGreaterThan(40);
});

test("a task is checked, edited, deleted and brought back to its place", async ({ phone }) => {
  await phone.start({ documents: numbered(3) });
  await open(phone, 3);
  await phone.checkbox("2").click();
  await phone.button("Edit: 2").click();
  await phone.field("Title").fill("  Second ");
  await phone.button("Save").click();
  await phone.button("Edit: Second").click();
  await phone.button("Delete").click();
  await expect.poll(() => titles(phone)).toEqual(["1", "3"]);
  await phone.button("Undo").click();
  await expect.poll(() => titles(phone)).toEqual(["1", "Second", "3"]);
  await expect(phone.checkbox("Second")).toBeChecked();
});

test("the next day a daily task is open again, and an unfinished one waits under Earlier", async ({ phone }) => {
  await phone.start();
  await open(phone);
  await add(phone, "Walk", { daily: true });
  await add(phone, "Call Mum");
  await phone.checkbox("Walk").click();
  await phone.press("Next day");
  await expect(phone.checkbox("Walk")).not.toBeChecked();
  await expect(phone.heading("Earlier")).toBeVisible();
  await expect(phone.row("Call Mum")).toContainText("7 January");
  await phone.button("Move to today: Call Mum").click();
  await expect(phone.heading("Earlier")).toHaveCount(0);
  await expect(phone.text("0 of 2 done")).toBeVisible();
});

test("at 23:10, a task for 4:30 AM is tomorrow's and is reminded tonight, unless today is chosen", async ({
  phone,
}) => {
  const reminded = async () =>
    (await phone.pendingReminders()).filter(({ screen }) => screen === "Tasks").map(({ at }) => at);
  await phone.start({ at: "2027-01-07T23:10" });
  await open(phone);
  await add(phone, "Suhoor", { time: "04:30" });
  await expect(phone.heading("Coming up")).toBeVisible();
  await expect(phone.row("Suhoor")).toContainText("8 January");
  await expect.poll(reminded).toEqual([Date.parse("2027-01-08T04:30+02:00")]);

  await phone.row("Suhoor").click();
  await phone.radio("Today").click();
  await expect(phone.text("That time has passed")).toBeVisible();
  await phone.button("Save").click();
  await expect(phone.text("0 of 1 done")).toBeVisible();
});

test("a task takes any day and a time after a prayer, and finishing it is all done", async ({ phone }) => {
  await phone.start();
  await open(phone);
  await phone.button("Add task").click();
  await phone.field("Title").fill("Visit Uncle");
  await phone.field("Day").fill("2027-01-20");
  await phone.toggle("At a set time").click();
  await phone.radio("After a prayer").click();
  await phone.radio("Asr").click();
  await phone.button("Save").click();
  await expect(phone.row("Visit Uncle")).toContainText("20 January · After Asr");
  await phone.setClock("2027-01-20T16:00");
  await expect(phone.text("0 of 1 done")).toBeVisible();
  await phone.checkbox("Visit Uncle").click();
  await phone.button("Back").click();
  await expect(phone.row("All done")).toBeVisible();
});

test("a double tap finishes one earlier task, and Undo returns it", async ({ phone }) => {
  await phone.start({ documents: sample(3) });
  await open(phone, 5);
  await phone.checkbox("Pay the bills").dblclick();
  await expect(phone.checkbox("Pay the bills")).toHaveCount(0);
  await expect(phone.checkbox("Water the plants")).toBeVisible();
  await phone.button("Undo").click();
  await expect(phone.checkbox("Pay the bills")).not.toBeChecked();
});

test("a blank or 121-character title gets a message and keeps its text", async ({ phone }) => {
  await phone.start();
  await open(phone);
  await add(phone, " \u200F ");
  await expect(phone.dialog.getByRole("alert")).toHaveText("Write a title for the task.");
  const longest = "👨‍👩‍👧‍👦🇪🇬بِ".repeat(40);
  await phone.field("Title").fill(`${longest}!`);
  await phone.button("Save").click();
  await expect(phone.dialog.getByRole("alert")).toContainText("This one has 121");
  await expect(phone.field("Title")).toHaveValue(`${longest}!`);

  await phone.field("Title").fill(longest);
  await phone.button("Save").dblclick();
  await expect.poll(() => titles(phone)).toEqual([longest]);
});

test("typed text is not dropped without a question", async ({ phone }) => {
  await phone.start();
  await open(phone);
  await phone.button("Add task").click();
  await phone.field("Title").fill("Call Mum");
  await phone.page.mouse.click(5, 450);
  await phone.button("Cancel").click();
  await phone.button("Cancel").click();
  await expect(phone.field("Title")).toHaveValue("Call Mum");
  await phone.button("Cancel").click();
  await phone.button("Discard").click();
  await expect(phone.dialog).toHaveCount(0);
  expect(await titles(phone)).toEqual([]);
});

test("a title shows exactly as typed, in its reminders too", async ({ phone }) => {
  const title = "<b>Read</b> سورة الكهف {{count}} $t(common.ok) & 🤲🏽";
  const reminders = async () =>
    (await phone.pendingReminders()).filter(({ screen }) => screen === "Tasks").map((each) => each.title);
  await phone.start();
  await open(phone);
  await add(phone, title, { time: "18:45", daily: true });
  await expect(phone.button(`Edit: ${title} · 6:45 PM · Daily`)).toContainText(title);
  await expect.poll(reminders).toEqual(Array(8).fill(title));
  await phone.checkbox(title).click();
  await expect.poll(reminders).toHaveLength(7);
});

test("a task that could not be stored is offered again with Retry", async ({ phone }) => {
  await phone.start();
  await open(phone);
  await phone.choose("Storage", "writesFail");
  await add(phone, "Call Mum");
  await expect(phone.button("Retry")).toBeVisible();
  await expect(phone.checkbox("Call Mum")).toHaveCount(0);
  await phone.choose("Storage", "works");
  await phone.button("Retry").click();
  await expect(phone.checkbox("Call Mum")).toBeVisible();
});
