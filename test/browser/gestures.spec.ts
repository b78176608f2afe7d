import { expect, sampleRule, test } from "./preview";

const swipeFromEdge = async ({ app, page }, distance) => {
  const edge = app.getByTestId("edge").filter({ visible: true });
  await edge.hover();
  const { x, y, width, height } = await edge.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
};

for (const [language, inwards] of [
  ["en", 1],
  ["ar", -1],
]) {
  test(`a swipe from the edge goes back, and asks before a draft is lost (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ language, rules: [sampleRule("r")] });
    await phone.tab(t("tabs.Rules")).click();
    await phone.row(t("worship.allPrayers")).click();
    await swipeFromEdge(phone, 150 * inwards);
    await phone.row(t("worship.allPrayers")).click();

    await swipeFromEdge(phone, -150 * inwards);
    await phone.checkbox(t("worship.asr")).click();
    await swipeFromEdge(phone, 150 * inwards);
    await expect(phone.dialog).toContainText(t("common.discardTitle"));
    await phone.button(t("common.cancel")).click();
    await expect(phone.checkbox(t("worship.asr"))).not.toBeChecked();
  });
}

test("a double tap in onboarding takes one step, forwards or back", async ({ phone }) => {
  await phone.start({ fresh: true, phone: { location: "allowed" } });
  await phone.button("English").dblclick();
  await phone.button("Use my location").click();
  await phone.button("Continue").dblclick();
  await expect(phone.heading("Screen Time")).toBeVisible();
  await expect(phone.systemSheet).toHaveCount(0);
  await phone.button("Back").dblclick();
  await expect(phone.heading("Today’s times")).toBeVisible();
});

test("a double tap on Save does not reach the tab beneath it", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")] });
  await phone.tab("Rules").click();
  await phone.row("All five prayers").click();
  await phone.button("Save").dblclick();
  await expect(phone.tab("Rules")).toHaveAttribute("aria-selected", "true");
});

test("a double tap moves a switch once and a stepper twice", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")] });
  await phone.tab("Rules").click();
  await phone.toggle("All five prayers").dblclick();
  await expect(phone.toggle("All five prayers")).not.toBeChecked();
  await phone.tab("Settings").click();
  await phone.row("Hijri date").click();
  await phone.button("Decrease: Adjust by days").dblclick();
  await expect(phone.text("Today is 27 Rajab 1448")).toBeVisible();
});

test("a quick tap on the next choice still counts", async ({ phone, page }) => {
  await phone.start();
  await phone.tab("Settings").click();
  await phone.row("Appearance").click();
  const { x, y, width, height } = await phone.radio("Indigo").boundingBox();
  await phone.radio("Green").click();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(phone.radio("Indigo")).toBeChecked();
});

test("a double tap opens a list of choices, and chooses nothing", async ({ phone }) => {
  await phone.start();
  await phone.tab("Settings").click();
  await phone.row("Egyptian").click();
  await phone.row("Egyptian").dblclick();
  await expect(phone.app.getByRole("radio", { name: /Egyptian/ })).toBeChecked();
});

test("a double tap on any task opens its editor and does no more", async ({ phone, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await phone.start();
  await phone.row("No tasks").click();
  const titles = Array.from({ length: 8 }, (_, index) => `Errand ${index + 1}`);
  for (const title of titles) {
    await phone.button("Add task").click();
    await phone.dialog.getByRole("textbox").first().fill(title);
    await phone.dialog.getByRole("button", { name: "Save" }).dblclick();
  }
  for (const title of titles) {
    await phone.row(title).dblclick();
    await expect(phone.dialog.getByRole("textbox").first()).toHaveValue(title);
    await phone.button("Cancel").click();
    await expect(phone.dialog).toHaveCount(0);
  }
  await expect(phone.row("Errand")).toHaveCount(8);
});

test("a double tap on Reset does not count on the ring beneath it", async ({ phone, page }) => {
  await page.setViewportSize({ width: 375, height: 700 });
  await phone.start();
  await phone.tab("Dhikr").click();
  const ring = phone.button(/^Tap to count/);
  await ring.click({ clickCount: 5 });
  await expect(ring).toHaveAccessibleName(/· 5 ·/);
  await phone.button("Reset").click();
  const confirm = phone.dialog.getByRole("button", { name: "Reset" });
  const [above, beneath] = [await confirm.boundingBox(), await ring.boundingBox()];
  const position = { x: above.width / 2, y: above.height - 4 };
  expect(above.y + position.y).toBeGreaterThan(beneath.y);
  expect(above.y + position.y).toBeLessThan(beneath.y + beneath.height);
  await confirm.dblclick({ position });
  await ring.click();
  await expect(ring).toHaveAccessibleName(/· 1 ·/);
});

test("taps that run past a dhikr's last count leave the next one unread", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r", { type: "morningAdhkar" })] });
  await phone.row(phone.t("adhkar.count")).click({ clickCount: 4 });
  await expect(phone.text(phone.t("adhkar.progress", { read: 1, total: 9 }))).toBeVisible();
  expect([await phone.count("successHaptics"), await phone.count("tapHaptics")]).toEqual([1, 0]);
});
