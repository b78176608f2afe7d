import { AxeBuilder } from "@axe-core/playwright";

import { sampleDhikr } from "../../dev/sample/dhikr";
import { PALETTES } from "../../Theme";
import { expect, sampleRule, test } from "./preview";

const ring = (phone) => phone.button(new RegExp(`^${phone.t("dhikr.count")}`));
const unfilledArc = (phone) => ring(phone).locator(`path:not([stroke="${PALETTES.teal.accent}"])`);
const expectCount = (phone, count) =>
  expect(ring(phone).getByText(phone.wording.n(count), { exact: true })).toBeVisible();
const tap = (phone, clickCount) => ring(phone).click({ clickCount });

const openCounter = async (phone, options) => {
  await phone.start(options);
  await phone.tab(phone.t("tabs.Dhikr")).click();
};

for (const language of ["en", "ar"]) {
  test(`acceptance 10: at 33 of 33 the ring is full and a haptic fires, and the next day starts at 0 (${language})`, async ({
    phone,
  }) => {
    await openCounter(phone, { language, at: "2027-01-07T23:50" });
    await tap(phone, 32);
    await expectCount(phone, 32);
    await expect(unfilledArc(phone)).toHaveCount(1);
    expect([await phone.count("tapHaptics"), await phone.count("successHaptics")]).toEqual([32, 0]);
    await tap(phone, 1);
    await expectCount(phone, 33);
    await expect(unfilledArc(phone)).toHaveCount(0);
    expect(await phone.count("successHaptics")).toBe(1);

    await phone.setClock("2027-01-08T00:00");
    await expectCount(phone, 0);
    await phone.tab(phone.t("dhikr.history")).click();
    await expect(phone.heading(phone.wording.date("2027-01-07", "weekdayDayMonth"))).toBeVisible();
    await expect(phone.text(phone.t("dhikr.total", { total: 33 }))).toBeVisible();
  });

  test(`a blank phrase and a bad target are refused beside their fields (${language})`, async ({ phone }) => {
    const { t } = phone;
    await openCounter(phone, { language });
    await phone.button(t("dhikr.add")).click();
    await phone.field(t("dhikr.phrase")).fill("   ");
    for (const typed of ["0", "1.5", "", "10001"]) {
      await phone.field(t("dhikr.target")).fill(typed);
      await phone.button(t("common.save")).click();
      await expect(phone.dialog.getByRole("alert")).toHaveText([
        t("dhikr.blank"),
        t("common.wholeNumber", { min: 1, max: 10000 }),
      ]);
      await expect(phone.field(t("dhikr.target"))).toHaveValue(typed);
    }
    expect(await phone.stored("phrases")).toBeNull();

    await phone.field(t("dhikr.phrase")).fill("يا لطيف");
    await phone.field(t("dhikr.target")).fill(" ١٢ ");
    await phone.button(t("common.save")).click();
    await expect(ring(phone)).toContainText(t("dhikr.of", { target: 12 }));
  });

  test(`the counter, its history and its dialog have no serious accessibility fault (${language})`, async ({
    phone,
    page,
  }) => {
    const { t } = phone;
    await openCounter(phone, { language, documents: sampleDhikr({ today: "2027-01-07", language }) });
    const steps = [
      [phone.tab(t("dhikr.history")), "main.phone"],
      [phone.tab(t("dhikr.counter")), "main.phone"],
      [phone.button(t("dhikr.add")), "[aria-modal]"],
    ];
    for (const [control, scope] of steps) {
      await control.click();
      await expect(async () => {
        const { violations } = await new AxeBuilder({ page }).include(scope).analyze();
        expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);
      }).toPass();
    }
  });
}

test("1,000 rapid taps store exactly 1,000, and Home shows them", async ({ phone }) => {
  await openCounter(phone);
  await ring(phone).evaluate(async (element) => {
    for (let done = 0; done < 1000; done++) {
      element.click();
      if (done % 7 === 0) await new Promise((resolve) => setTimeout(resolve));
    }
  });
  await expectCount(phone, 1000);
  await phone.restart();
  expect(await phone.stored("dhikr")).toEqual({ days: { "2027-01-07": { tasbih: 1000 } } });
  await expect(phone.button("1000 dhikr")).toBeVisible();
});

test("each phrase has its own target and count, with a haptic at every multiple", async ({ phone }) => {
  await openCounter(phone);
  await phone.button("Target").click();
  await phone.field("Target").fill("3");
  await phone.button("Save").click();
  await tap(phone, 7);
  await expect(ring(phone)).toHaveAccessibleName("Tap to count · 7 · Round 3 · 1 of 3");
  expect(await phone.count("successHaptics")).toBe(2);

  await phone.row("Subhan Allah").click();
  await phone.radio("Allahu akbar").click();
  await tap(phone, 2);
  await expect(ring(phone)).toHaveAccessibleName("Tap to count · 2 · of 33");
  await phone.row("9 in all").click();
  await phone.row("7 times").click();
  await expectCount(phone, 7);
});

test("undo takes one back, and reset asks first", async ({ phone }) => {
  await openCounter(phone);
  await expect(phone.button("Undo")).toBeDisabled();
  await tap(phone, 5);
  await phone.button("Undo").click();
  await phone.button("Reset").click();
  await phone.button("Cancel").click();
  await expectCount(phone, 4);
  await phone.button("Reset").click();
  await phone.dialog.getByRole("button", { name: "Reset" }).click();
  await expectCount(phone, 0);
});

test("an own phrase stays text, can be edited, and keeps its name in history once deleted", async ({ phone }) => {
  const text = "<b>Ya Latif</b> {{counted}}";
  await openCounter(phone);
  await phone.button("Add a phrase").click();
  await phone.field("Phrase").fill("subhanallah");
  await phone.button("Save").click();
  await expect(phone.text("This phrase is already in your list.")).toBeVisible();
  await phone.field("Phrase").fill("Ya Latf");
  await phone.button("Save").click();
  await tap(phone, 3);
  await phone.button("Edit").click();
  await phone.field("Phrase").fill(text);
  await phone.radio("100").click();
  await phone.button("Save").click();
  await expect(ring(phone)).toHaveAccessibleName("Tap to count · 3 · of 100");

  await phone.button("Edit").click();
  await phone.button("Delete phrase").click();
  await expect(phone.dialog).toContainText(text);
  await phone.button("Delete").click();
  await phone.restart();
  await phone.button("3 dhikr").click();
  await expectCount(phone, 0);
  await phone.tab("History").click();
  await expect(phone.text(text)).toBeVisible();
});

test("the tasbih after a prayer moves on by itself, and joins the day's dhikr", async ({ phone }) => {
  await phone.start({ at: "2027-01-07T12:10", rules: [sampleRule("prayer")] });
  await phone.button("I prayed").click();
  await phone.button("Tasbih").click();
  for (const [phrase, taps] of [
    ["Subhan Allah", 33],
    ["Alhamdu lillah", 33],
    ["Allahu akbar", 36],
  ]) {
    await expect(phone.text(phrase)).toBeVisible();
    await tap(phone, taps);
  }
  await expect(phone.text("added to today’s dhikr")).toBeVisible();
  await phone.restart();
  await expect(phone.button("100 dhikr")).toBeVisible();
});

test("the 201st phrase is refused before anything is typed", async ({ phone }) => {
  const own = Array.from({ length: 200 }, (_, index) => ({
    id: `${index}`,
    text: `Phrase ${index}`,
    isDeleted: !index,
  }));
  await openCounter(phone, { documents: { phrases: { own, targets: {}, chosenId: null } } });
  await phone.button("Add a phrase").click();
  await phone.field("Phrase").fill("Ya Latif");
  await phone.button("Save").click();
  await phone.button("Add a phrase").click();
  await expect(phone.text("You can keep up to 200 phrases")).toBeVisible();
  await expect(phone.dialog).toHaveCount(0);
});

test("on a small phone, the ring keeps its place under the longest phrase", async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 604 });
  await openCounter(phone);
  const place = await ring(phone).boundingBox();
  await phone.button("Add a phrase").click();
  await phone.field("Phrase").fill("يا لطيف ".repeat(25));
  await phone.button("Save").click();
  await expect(phone.dialog).toHaveCount(0);
  expect(await ring(phone).boundingBox()).toEqual(place);
  expect(place.y).toBeGreaterThan(604 / 2);
});

test("a count that cannot be stored is put back, and Retry stores it", async ({ phone }) => {
  await openCounter(phone, { documents: { dhikr: { days: { "2027-01-07": { tasbih: 5 } } } } });
  await phone.choose("Storage", "writesFail");
  await tap(phone, 1);
  await expect(phone.button("Retry")).toBeVisible();
  await expectCount(phone, 5);
  await phone.choose("Storage", "works");
  await phone.button("Retry").click();
  await expectCount(phone, 6);
});

test("the screen stays awake at the counter only, and an empty history leads back to it", async ({ phone }) => {
  const awake = () => phone.count("awake");
  await openCounter(phone);
  await phone.tab("History").click();
  await expect.poll(awake).toBe(0);
  await phone.button("Start counting").click();
  await expect.poll(awake).toBe(1);
  await phone.tab("Home").click();
  await expect.poll(awake).toBe(0);
});
