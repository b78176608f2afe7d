import { pastOccurrences } from "../support/pastOccurrences";
import { expect, sampleRule, test } from "./preview";

const rules = [sampleRule("all")];
// Every Asr ran out and every Maghrib was skipped, and nothing blocked on 3 January.
const documents = pastOccurrences({
  rules,
  days: 40,
  endingOf: ({ date, prayer }) =>
    date !== "2027-01-03" && ({ asr: "expired", maghrib: "skipped" }[prayer] ?? "completed"),
});

const open = (phone) => phone.row(phone.t("usage.title")).click();
const bar = (phone, name) => phone.app.getByRole("radio", { name });

test("with no rule, a whole day is marked at once, and Usage leads with it", async ({ phone }) => {
  await phone.start();
  await open(phone);
  await expect(phone.heading("No prayers marked yet")).toBeVisible();
  await expect(phone.heading("No blocks this week")).toBeVisible();
  await phone.tab("Prayers").click();
  await phone.button("Mark all the prayers of Tuesday 5 January").click();
  await phone.button("Undo").click();
  await phone.button("Mark all the prayers of Monday 4 January").click();
  await phone.button("Mark all the prayers of Thursday 7 January").click();
  await phone.tab("This week").click();
  await expect(phone.heading("6 prayers kept")).toBeVisible();
});

test("a running block adds its minutes, and shows as missed once it expires", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("morning", { type: "morningAdhkar", startTime: "10:00" })] });
  await open(phone);
  await phone.planned();
  await phone.setClock("2027-01-07T10:20");
  await expect(phone.text("Blocking now")).toBeVisible();
  await phone.setClock("2027-01-07T10:30");
  await expect(bar(phone, "Thursday")).toHaveAccessibleName(/triggered:\s1 · Minutes blocked:\s30$/);
  await phone.setClock("2027-01-07T12:30");
  await expect(bar(phone, "Thursday")).toHaveAccessibleName(/triggered:\s1 · Missed:\s1 · Minutes blocked:\s121$/);
  await expect(phone.text("10:00 AM · Missed")).toBeVisible();
});

test("each bar says its figures and opens its day, where a prayer can be marked", async ({ phone }) => {
  await phone.start({ rules, documents });
  await open(phone);
  await expect(bar(phone)).toHaveCount(7);
  await expect(bar(phone, "Sunday")).toHaveAccessibleName("Sunday 3 January · No blocks on this day.");
  await bar(phone, /Monday 4 January · Blocks triggered: 5 · Completed: 3 · Missed: 1 · Skipped: 1 · Minutes/).click();
  await phone.row("Not confirmed").dblclick();
  await expect(phone.row("Asr")).toContainText("Prayed");
  await expect(bar(phone, "Monday")).toHaveAccessibleName(/Completed:\s4 · Skipped:\s1/);
});

for (const language of ["en", "ar"]) {
  test(`in the 30-day grid a prayer is marked afterwards, and a slip is taken back (${language})`, async ({
    phone,
  }) => {
    await phone.start({ language, rules, documents });
    const { t, joined, date } = phone.wording;
    const name = (day, standing) => joined(t("worship.asr"), date(day, "weekdayDayMonth"), t(`usage.${standing}`));
    const days = ["2027-01-06", "2026-12-31"];
    const openGrid = async () => {
      await open(phone);
      await phone.tab(t("usage.prayers")).click();
    };

    await openGrid();
    for (const day of days) await phone.checkbox(name(day, "unmarked")).click();

    await phone.restart();
    await openGrid();
    for (const day of days) {
      await phone.checkbox(name(day, "prayed")).click();
      await expect(phone.checkbox(name(day, "unmarked"))).not.toBeChecked();
    }
  });
}

test("history that cannot be read offers Retry, and shows no figures until it can", async ({ phone }) => {
  await phone.start({ rules, documents });
  await phone.choose("Storage", "readsFail");
  await open(phone);
  await expect(phone.text("Your history could not be read")).toBeVisible();
  await expect(bar(phone)).toHaveCount(0);
  await phone.choose("Storage", "works");
  await phone.button("Retry").click();
  await expect(bar(phone)).toHaveCount(7);
});
