import { sampleTasks } from "../../dev/sample/tasks";
import { expect, test } from "./preview";

const documents = sampleTasks({ today: "2027-01-07", language: "en", todayCount: 2, pastCount: 100 });

const open = async (phone, setup) => {
  if (setup) await phone.start(setup);
  await phone.row(phone.t("calendar.title")).click();
};
const day = (phone, name) => phone.app.getByRole("radio", { name });
const turn = async (phone, months) => {
  for (let turned = 0; turned < months; turned++) await phone.button(phone.t("calendar.next")).click();
};

test("each cell has both dates, and a day shows its prayer times", async ({ phone }) => {
  await open(phone, {});
  await expect(phone.heading("January 2027")).toBeVisible();
  await expect(phone.text("Rajab – Sha’ban 1448")).toBeVisible();
  await expect(day(phone)).toHaveCount(31);
  await expect(day(phone, "Today · Thursday 7 January · 29 Rajab 1448")).toHaveText("729");
  await expect(phone.text("12:01")).toBeVisible();
  await day(phone, "Friday 22 January").click();
  await expect(phone.heading("Friday 22 January")).toBeVisible();
  await expect(phone.text("Jumu’ah")).toBeVisible();
  await expect(phone.text("Fasting is recommended")).toBeVisible();
});

test("in Arabic the month runs from the right, in Arabic digits", async ({ phone }) => {
  await open(phone, { language: "ar" });
  await expect(phone.heading("يناير ٢٠٢٧")).toBeVisible();
  const [thursday, friday] = [day(phone, "الخميس ٧ يناير"), day(phone, "الجمعة ٨ يناير")];
  await expect(thursday).toHaveText("٧٢٩");
  expect((await thursday.boundingBox()).x).toBeGreaterThan((await friday.boundingBox()).x);
});

test("with Hijri primary it pages by Hijri months and marks their days", async ({ phone }) => {
  await open(phone, {});
  await phone.tab("Hijri").click();
  await expect(day(phone, "Today")).toHaveText("297");
  await turn(phone, 2);
  await expect(phone.heading("Ramadan 1448")).toBeVisible();
  await expect(day(phone)).toHaveCount(29);
  await turn(phone, 1);
  await expect(day(phone, "Eid al-Fitr")).toHaveAccessibleName(/^1 Shawwal 1448 · Tuesday 9 March/);
  await turn(phone, 2);
  await expect(day(phone, "White days")).toHaveCount(2);
  await day(phone, /^13 Dhul-Hijjah.*Tashriq/).click();
  await expect(phone.text("Not days of fasting")).toBeVisible();
  await phone.button("Go to today").click();
  await expect(day(phone, "Today")).toBeChecked();

  await phone.restart();
  await open(phone);
  await expect(phone.heading("Rajab 1448")).toBeVisible();
});

for (const [place, first] of [
  ["Cairo", "Saturday 9"],
  ["Chicago", "Sunday 10"],
  ["London", "Monday 11"],
]) {
  test(`in ${place} a week starts with ${first}`, async ({ phone }) => {
    await open(phone, { place });
    const { x } = await day(phone, `${first} January`).boundingBox();
    const lefts = await day(phone).evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().x));
    expect(x).toBeCloseTo(Math.min(...lefts));
  });
}

for (const intl of ["works", "is missing", "answers wrongly"]) {
  test(`the Hijri date, with its adjustment, is right when Intl's calendar ${intl}`, async ({ phone }) => {
    await phone.page.addInitScript((behaviour) => {
      Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
        construct: (Real, [locale, options]) => {
          if (behaviour === "works" || !String(locale).includes("umalqura")) return new Real(locale, options);
          if (behaviour === "is missing") throw new RangeError("No such calendar");
          return new Real(locale.replace("umalqura", "civil"), options);
        },
      });
    }, intl);
    await open(phone, { at: "2027-03-01T09:00", settings: { hijriOffset: 1 } });
    await expect(day(phone, "Eid al-Fitr")).toHaveAccessibleName(/^Monday 8 March · 1 Shawwal 1448/);
  });
}

test("a day to come shows the daily tasks and takes a new one, which waits for it", async ({ phone }) => {
  await open(phone, { documents });
  await day(phone, "Friday 8 January").click();
  await expect(phone.checkbox("Revise Surat al-Mulk")).toBeVisible();
  await phone.button("Add task").click();
  await phone.field("Title").fill("Read al-Kahf");
  await phone.button("Save").click();
  await expect(phone.checkbox("Read al-Kahf")).toBeInViewport();
  await expect(day(phone, "Friday 8 January")).toHaveAccessibleName(/Has tasks/);

  await phone.button("Back").click();
  await phone.row("4 tasks").click();
  await expect(phone.text("0 of 2 done")).toBeVisible();
  await phone.press("Next day");
  await expect(phone.checkbox("Read al-Kahf")).toBeVisible();
});

test("a past month that cannot be read offers Retry, and then shows its tasks", async ({ phone }) => {
  await phone.start({ documents });
  await phone.choose("Storage", "readsFail");
  await open(phone);
  await phone.button("Previous month").click();
  await day(phone, "Thursday 31 December").click();
  await expect(phone.text("Past tasks could not be read")).toBeVisible();
  await expect(phone.text("No tasks on this day")).toHaveCount(0);
  await phone.choose("Storage", "works");
  await phone.button("Retry").click();
  await expect(phone.app.getByRole("checkbox", { checked: true })).toHaveCount(5);
});

test("the timetable has every day of any month, and names suhoor and iftar in Ramadan only", async ({ phone }) => {
  const line = (name) => phone.app.getByRole("group", { name });
  await open(phone, {});
  await phone.button("Month’s timetable").click();
  await expect(line("Fajr")).toHaveCount(31);
  await expect(line("Today")).toHaveAccessibleName(/Fajr 5:20.*Dhuhr 12:01.*Asr 2:52.*Maghrib 5:11.*Isha 6:33/);
  await expect(phone.text("Iftar")).toHaveCount(0);
  await turn(phone, 1);
  await expect(phone.text("Iftar")).toBeVisible();
  // Ramadan 1448 begins on 8 February.
  await expect(line(/Suhoor ends · Fajr.*Iftar · Maghrib/)).toHaveCount(21);
  await phone.button("Back").click();
  await expect(day(phone)).toHaveCount(28);
});

test("without a place, a day asks for one", async ({ phone }) => {
  await open(phone, { settings: { place: null } });
  await expect(phone.text("No tasks on this day")).toBeVisible();
  await phone.button(phone.t("place.choose")).click();
  await expect(phone.field(phone.t("place.search"))).toBeVisible();
});

test("on a small phone, tapping a day brings its prayer times into view", async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 604 });
  await open(phone, {});
  await expect(phone.text("Maghrib")).not.toBeInViewport();
  await day(phone, "Friday 8 January").click();
  await expect(phone.text("Maghrib")).toBeInViewport();
});
