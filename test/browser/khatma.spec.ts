import { sampleQuran } from "../../dev/sample/quran";
import { sampleRule } from "../../dev/sample/sampleData";
import { fillRange } from "../support/mushaf";
import { byPages } from "../support/quranRules";
import { expect, test } from "./preview";

const sample = sampleQuran({ khatmas: 2, now: Date.parse("2027-01-07T07:00Z") });

const openKhatma = async (phone, options) => {
  await phone.start(options);
  await phone.tab(phone.t("tabs.Quran")).click();
};

const logRange = async (phone, from, to) => {
  await phone.button("Log range").click();
  await fillRange(phone, from, to);
  await phone.button("Log").dblclick();
};

test("the grid opens at the user's place, and a slip keeps the page's date", async ({ phone }) => {
  await openKhatma(phone, { documents: sample });
  await expect(phone.heading("Khatma 3")).toBeVisible();
  // 476 pages at 24 a week.
  await expect(phone.text("Finishes about 25 May")).toBeVisible();
  await phone.tab("Pages").click();
  await expect(phone.checkbox("Page 129")).toBeInViewport();
  expect(await phone.app.getByRole("checkbox").count()).toBeLessThan(300);

  await phone.checkbox("Page 125").click();
  await expect(phone.checkbox("Page 125")).not.toBeChecked();
  await phone.checkbox("Page 125").click();
  await phone.checkbox("Page 129").click();
  await phone.tab("Today").click();
  await expect(phone.button("Read page 130")).toBeVisible();
  await phone.restart();
  await expect(phone.row("Khatma")).toContainText("129 of 604");
  expect((await phone.stored("khatma")).pages).toMatchObject(sample.khatma.pages);
});

test("“Log range” takes either order and any digits, and can be undone", async ({ phone }) => {
  await openKhatma(phone);
  await expect(phone.text("Finishes about")).toHaveCount(0);
  await logRange(phone, "١٠", "١١");
  await expect(phone.text(/^2 of 604 pages/)).toBeVisible();
  await logRange(phone, "30", "");
  await expect(phone.text(/^3 of 604 pages/)).toBeVisible();
  await logRange(phone, " \u200F۲۰", "1 ");
  await expect(phone.text(/^21 of 604 pages/)).toBeVisible();
  await phone.button("Undo").click();
  await expect.poll(async () => Object.keys((await phone.stored("khatma")).pages)).toEqual(["10", "11", "30"]);
});

test("a range can be unmarked, and that undone", async ({ phone }) => {
  await openKhatma(phone, { documents: sample });
  await phone.tab("Pages").click();
  await phone.button("Unmark range").click();
  await fillRange(phone, "200", "125");
  await expect(phone.dialog).toContainText("4 pages");
  await phone.button("Unmark").click();
  await phone.tab("Today").dispatchEvent("click");
  await expect(phone.button("Read page 125")).toBeVisible();
  await phone.button("Undo").click();
  await expect(phone.button("Read page 129")).toBeVisible();
  await expect.poll(async () => (await phone.stored("khatma")).pages).toEqual(sample.khatma.pages);
});

test("a bad range gets a message beside its field, and changes nothing", async ({ phone }) => {
  await openKhatma(phone);
  await phone.button("Log range").click();
  for (const [from, to, refused] of [
    ["", "", "From page"],
    ["0", "5", "From page"],
    ["1", "605", "To page"],
    ["1.5", "5", "From page"],
    ["1", "ten", "To page"],
  ]) {
    await fillRange(phone, from, to);
    await phone.button("Log").click();
    await expect(phone.dialog.getByRole("alert")).toHaveCount(1);
    await expect(phone.field(refused).locator("..")).toContainText("Enter a whole number from 1 to 604.");
    await expect(phone.field("From page")).toHaveValue(from);
  }
  await phone.button("Cancel").click();
  await expect(phone.text(/^0 of 604 pages/)).toBeVisible();
});

test("a complete khatma is kept when the next one starts", async ({ phone }) => {
  await openKhatma(phone, { documents: sample });
  await expect(phone.button("Start new khatma")).toHaveCount(0);
  await logRange(phone, "129", "604");
  await phone.button("Start new khatma").dblclick();
  await expect(phone.heading("Khatma 4")).toBeVisible();
  await expect(phone.button("Read page 1")).toBeVisible();
  await phone.restart();
  await phone.tab("Quran").click();
  await phone.button("Past khatmas").click();
  await expect(phone.dialog.getByText(/^Khatma \d/)).toHaveText(["Khatma 3", "Khatma 2", "Khatma 1"]);
  await expect(phone.dialog).toContainText("5 December 2026 to 7 January 2027");
});

test("a finish date gives today's portion and one rule, however often it is changed", async ({ phone }) => {
  await openKhatma(phone, { rules: [sampleRule("lender", { enabled: false })] });
  await phone.button("Set a finish date").click();
  await phone.field("Days").fill("0");
  await expect(phone.dialog.getByRole("alert")).toBeVisible();
  await expect(phone.button("Save")).toBeDisabled();
  await phone.radio("End of Ramadan").click();
  await expect(phone.field("Days")).toHaveValue("61");
  await phone.button("Save and add a rule").click();
  await expect(phone.heading("Khatma plan")).toBeVisible();
  await phone.button("Save").click();
  await expect(phone.heading("Today: pages 1–10")).toBeVisible();

  await phone.button("10 pages a day to 8 March").click();
  await phone.field("Days").fill("١٠");
  await expect(phone.dialog).toContainText("at most 20 pages a sitting");
  await phone.button("Save and open its rule").click();
  await phone.button("Save").click();
  await expect(phone.button("61 pages a day to 16 January")).toBeVisible();
  await phone.tab("Rules").click();
  await expect(phone.row("Khatma plan")).toHaveCount(1);
  await phone.tab("Home").click();
  await phone.row("Today: pages 1–6161 left").click();

  await phone.setClock("2027-01-17T09:00");
  await phone.button("Set a new finish date").click();
  await phone.button("Remove the date").click();
  await expect(phone.button("Set a finish date")).toBeVisible();
  await phone.tab("Rules").click();
  await expect(phone.toggle("Khatma plan")).not.toBeChecked();
});

test("a finish date offers to make the daily page rule its plan, and adds no second one", async ({ phone }) => {
  await openKhatma(phone, { rules: [byPages("wird", 2, { startTime: "21:15" })] });
  await phone.button("Set a finish date").click();
  await phone.button("Save and make your daily rule follow it").click();
  await expect(phone.heading("Khatma plan")).toBeVisible();
  await phone.button("Save").click();
  await expect(phone.heading("Today: pages 1–20")).toBeVisible();
  expect((await phone.stored("rules")).list).toMatchObject([{ id: "wird", isPlan: true, startTime: "21:15" }]);
});
