import { expect, sampleRule, test } from "./preview";

const swipe = async ({ page }, row, distance) => {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
};

for (const [language, distance] of [
  ["en", -130],
  ["ar", 130],
]) {
  test(`a swipe deletes a rule after confirmation (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ language, rules: [sampleRule("r")] });
    await phone.tab(t("tabs.Rules")).click();
    await swipe(phone, phone.row(t("worship.allPrayers")), distance);
    await phone.button(t("common.cancel")).click();
    await swipe(phone, phone.row(t("worship.allPrayers")), distance / 3);
    await swipe(phone, phone.row(t("worship.allPrayers")), distance);
    await phone.button(t("common.delete")).click();
    await expect(phone.heading(t("home.noRules"))).toBeVisible();
  });
}

test("a running rule cannot be deleted, and turning it off asks first", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")], at: "2027-01-07T12:10" });
  await phone.button("Back").click();
  await phone.tab("Rules").click();
  await phone.row("All five prayers").click();
  await phone.button("Delete rule").click();
  await expect(phone.dialog).toContainText("This rule is running now");
  await phone.button("OK").click();
  await phone.button("Back").click();

  await phone.toggle("All five prayers").click();
  await phone.button("Turn off").click();
  await expect(phone.toggle("All five prayers")).not.toBeChecked();
  await phone.openApp("instagram");
  await expect(phone.openedApp("instagram")).toBeVisible();
});

test("the editor names each problem beside its field, keeps what was typed, and asks before discarding", async ({
  phone,
}) => {
  await phone.start();
  await phone.row("No rules yet").click();
  await phone.row("All five prayers").click();
  for (const prayer of ["Fajr", "Dhuhr", "Asr", "Maghrib", "Isha"]) await phone.checkbox(prayer).click();
  for (const day of await phone.app.getByRole("checkbox", { name: /day$/ }).all()) await day.click();
  await phone.inRow("Starts", () => phone.field("Minutes before").fill("75"));
  await phone.button("Save").click();
  await expect(phone.app.getByRole("alert")).toHaveText([
    /at least one app/,
    /at least one prayer/,
    /at least one day/,
    /out of range/,
    /Not saved/,
  ]);

  await phone.button("Back").click();
  await phone.button("Cancel").click();
  await expect(phone.checkbox("Fajr")).not.toBeChecked();
  await phone.button("Back").click();
  await phone.button("Discard").click();
  await phone.row("No rules yet").click();
  await phone.row("All five prayers").click();
  await expect(phone.row("Starts")).toContainText("At the adhan");
});

test("a prayer rule needs a place, and the draft survives going to choose one", async ({ phone }) => {
  await phone.start({
    settings: { place: null },
    rules: [sampleRule("q", { type: "quran" })],
    phone: { location: "allowed" },
  });
  await phone.addRule("All five prayers");
  await phone.inRow("Starts", () => phone.field("Minutes before").fill("١٢"));
  await phone.button("Save").click();
  await expect(phone.text("A prayer rule needs your location.")).toBeVisible();
  await phone.button("Choose location").click();
  await phone.button("Use my location").click();
  await phone.button("Save").click();
  await expect(phone.row("All five prayers")).toContainText(/12 min before the adhan · starts 11:49/);
});

test("a named rule with its own Jumu'ah lead is saved once by a double tap, and names the shield", async ({
  phone,
}) => {
  await phone.start({ rules: [sampleRule("q", { type: "quran" })], at: "2027-01-08T11:30" });
  await phone.addRule("All five prayers");
  await expect(phone.row("1 chosen")).toBeVisible();
  await phone.inRow("Name", () => phone.field("Name").fill(" <b>{{count}} مسجد "));
  await phone.inRow("Jumu’ah", () => phone.toggle("A different lead for Jumu’ah").click());
  await expect(phone.text("On Friday, from 45 minutes before Jumu’ah.")).toBeVisible();
  await expect(phone.text("saving blocks your apps now")).toBeVisible();
  await phone.button("Save").evaluate((button) => [button.click(), button.click()]);

  await expect(phone.app.getByRole("switch")).toHaveCount(2);
  await phone.openApp("instagram");
  await expect(phone.shield).toContainText("<b>{{count}} مسجد · Jumu’ah");
});

test("a pause lifts the block, shows on Home, and can be resumed", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")], at: "2027-01-07T12:10" });
  await phone.button("Back").click();
  await phone.tab("Rules").click();
  await phone.button("Pause rules").click();
  await phone.field("Days").fill("3");
  await phone.checkbox("Prayer alerts and alarm").click();
  await expect(phone.dialog).toContainText("This holds: Prayer rules and Prayer alerts and alarm.");
  await phone.button("Pause").click();
  await phone.openApp("instagram");
  await expect(phone.openedApp("instagram")).toBeVisible();
  await expect.poll(async () => (await phone.pendingReminders())[0]?.title).toBe("Your pause ends tonight");

  await phone.openApp("mawqut");
  await phone.tab("Home").click();
  await expect(phone.text(/Until Sunday 5:2\d/)).toBeVisible();
  await phone.button("Resume").click();
  await expect(phone.text("Your apps wait until you have prayed")).toBeVisible();
});

test("each ready-made rule is on in three taps, in an editor that fits one screen", async ({ phone, page }) => {
  await page.setViewportSize({ width: 390, height: 844 + 36 });
  await phone.start({
    rules: [sampleRule("first", { name: "First" })],
    at: "2027-01-07T12:00",
    phone: { entitlement: "active" },
  });
  for (const title of [
    "All five prayers",
    "Morning adhkar",
    "Evening adhkar",
    "Quran reading",
    "Al-Kahf",
    "Al-Mulk",
    "Sleep",
  ]) {
    await phone.addRule(title);
    await expect(phone.row("Kind"), title).toBeInViewport({ ratio: 1 });
    await phone.button("Save").click();
    await expect(phone.toggle(new RegExp(title))).toBeChecked();
  }
});

test("unticking the running prayer warns, and asks before it is skipped", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")], at: "2027-01-07T12:10" });
  await phone.button("Back").click();
  await phone.tab("Rules").click();
  await phone.row("All five prayers").click();
  await phone.checkbox("Dhuhr").click();
  await expect(phone.text("Saving ends the block that is running")).toBeVisible();
  await phone.button("Save").click();
  await phone.button("Save anyway").click();
  await phone.expectShield(null);
});

test("a quiet time with no length, and an iqama past the next prayer, are refused beside their fields", async ({
  phone,
}) => {
  await phone.start({ rules: [sampleRule("r")] });
  await phone.addRule("Sleep");
  await phone.inRow("Starts", () => phone.radio("Fajr").click());
  await phone.button("Save").click();
  await expect(phone.app.getByRole("alert")).toHaveText([/must differ from the start/, /Not saved/]);
  await phone.button("Back").click();
  await phone.button("Discard").click();

  await phone.tab("Settings").click();
  await phone.row("My mosque").click();
  await phone.field("Minutes to the iqama of Maghrib").fill("٩٠");
  await expect(phone.app.getByRole("alert")).toHaveText(/within the time of Maghrib. Enter 0 to 81 minutes/);
  await expect(phone.button("Save")).toBeDisabled();
  await expect(phone.field("Minutes to the iqama of Maghrib")).toHaveValue("٩٠");
});
