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
  for (const prayer of ["Fajr", "Dhuhr", "Asr", "Maghrib", "Isha"]) await phone.checkbox(prayer).click();
  await phone.field("Minutes before").fill("75");
  await phone.button("Save").click();
  await expect(phone.app.getByRole("alert")).toHaveText([
    /at least one prayer/,
    /from 0 to 60/,
    /at least one app/,
    /Not saved/,
  ]);

  await phone.button("Back").click();
  await phone.button("Cancel").click();
  await expect(phone.field("Minutes before")).toHaveValue("75");
  await phone.button("Back").click();
  await phone.button("Discard").click();
  await phone.row("No rules yet").click();
  await expect(phone.field("Minutes before")).toHaveValue("0");
});

test("a prayer rule needs a place, and the draft survives going to choose one", async ({ phone }) => {
  await phone.start({
    settings: { place: null },
    rules: [sampleRule("q", { type: "quran" })],
    phone: { location: "allowed" },
  });
  await phone.tab("Rules").click();
  await phone.button("Add rule").click();
  await phone.field("Minutes before").fill("١٢");
  await phone.button("Save").click();
  await expect(phone.text("A prayer rule needs your location.")).toBeVisible();
  await phone.button("Choose location").click();
  await phone.button("Use my location").click();
  await phone.button("Save").click();
  await expect(phone.row("All five prayers")).toContainText(/12 min before · starts 11:49/);
});

test("a named rule with its own Jumu'ah lead is saved once by a double tap, and names the shield", async ({
  phone,
}) => {
  await phone.start({ rules: [sampleRule("q", { type: "quran" })], at: "2027-01-08T11:30" });
  await phone.tab("Rules").click();
  await phone.button("Add rule").click();
  await expect(phone.row("Choose apps to block")).toContainText("Selected: 1");
  await phone.button("More options").click();
  await phone.field("Name (optional)").fill(" <b>{{count}} مسجد ");
  await phone.toggle("A different lead for Jumu’ah").click();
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
  await phone.button("Pause").click();
  await phone.openApp("instagram");
  await expect(phone.openedApp("instagram")).toBeVisible();
  await expect.poll(async () => (await phone.pendingReminders())[0]?.title).toBe("Your pause has ended");

  await phone.openApp("mawqut");
  await phone.tab("Home").click();
  await expect(phone.text(/Until Sunday 12:1\d/)).toBeVisible();
  await phone.button("Resume").click();
  await expect(phone.text("Apps blocked for Dhuhr")).toBeVisible();
});
