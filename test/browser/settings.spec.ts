import { expect, sampleRule, test } from "./preview";

test("the Hijri adjustment, digits and colour apply at once and survive a restart", async ({ phone }) => {
  await phone.start();
  await phone.tab("Settings").click();
  await phone.row("Hijri date").click();
  await phone.button("Decrease: Adjust by days").click();
  await expect(phone.text("Today is 28 Rajab 1448")).toBeVisible();
  await phone.radio("١٢٣").click();
  await phone.button("Back").click();
  await phone.row("Appearance").click();
  await phone.radio("Plum").click();
  await phone.restart();
  await expect(phone.text("٢٨ Rajab ١٤٤٨")).toBeVisible();
  await expect(phone.app.getByRole("tablist")).toHaveCSS("background-color", "rgb(106, 61, 107)");
});

test("times follow the phone's 24-hour setting", async ({ phone }) => {
  await phone.start();
  await phone.choose("Time format", "h24");
  await expect(phone.text("14:52")).toBeVisible();
});

test("each kind of notification can be turned off, and a block's leads to Completion", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r", { leadMinutes: 10 })], phone: { notifications: "undetermined" } });
  const kinds = async () => [...new Set((await phone.pendingReminders()).map(({ id }) => id.split("_")[0]))].sort();
  await phone.tab("Settings").click();
  await phone.row("Alerts and alarm").click();
  await phone.button("Allow notifications").click();
  await phone.answerSheet();
  await expect.poll(kinds).toEqual(["block", "prayer"]);
  for (const off of await phone.radio("Off").all()) await off.click();
  await phone.toggle("Before blocking runs out").click();
  await expect.poll(kinds).toEqual(["block"]);

  await phone.press("Next block");
  await phone.homeScreen.getByText("It begins at 12:01").click();
  await expect(phone.heading("Dhuhr is near")).toBeVisible();
});

test("Blocking status shows what iOS holds, repairs it, and copies a report with no location", async ({
  phone,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.start({ rules: [sampleRule("r", { prayers: ["asr"], name: "Private" })] });
  await phone.tab("Settings").click();
  await phone.row("Blocking status").click();
  await expect(phone.text("Private · Asr")).toHaveCount(10);
  await expect(phone.text(/Saturday 2:5\d/).first()).toBeVisible();
  await phone.choose("Calls", "fails");
  await phone.button("Repair").click();
  await expect(phone.text("iOS did not answer")).toBeVisible();
  await phone.choose("Calls", "works");
  await phone.button("Repair").click();
  await expect(phone.text("iOS did not answer")).toHaveCount(0);
  await expect(phone.text("Private · Asr")).toHaveCount(10);

  await phone.button("Copy report").click();
  await expect(phone.text("Report copied")).toBeVisible();
  const report = await phone.page.evaluate(() => navigator.clipboard.readText());
  expect(JSON.parse(report)).toMatchObject({ access: "approved", shielding: 0 });
  expect(JSON.parse(report).registered).toBeGreaterThan(10);
  expect(report).not.toMatch(/Cairo|Private|30\.04|31\.23|\d:\d\d/);
});

test("a reset asks twice, lifts the shield and returns to onboarding", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")], at: "2027-01-07T12:10" });
  await phone.button("Back").click();
  await phone.tab("Settings").click();
  await phone.row("Reset all data").click();
  await phone.button("Continue").click();
  await phone.button("Delete everything").click();
  await expect(phone.button("English")).toBeVisible();
  await phone.openApp("instagram");
  await expect(phone.openedApp("instagram")).toBeVisible();
  await expect.poll(phone.pendingReminders).toEqual([]);
  expect(await phone.stored("rules")).toBeNull();
});

test("Arabic Settings and About name English and the licence rightly, and show no lone dot for a zero", async ({
  phone,
}) => {
  await phone.start({ language: "ar" });
  await phone.tab("الإعدادات").click();
  await phone.row("اللغة").click();
  await expect(phone.radio("English")).toBeVisible();
  await expect(phone.text(/^صفر$/)).toBeVisible();
  await phone.button("رجوع").click();
  await phone.row("عن التطبيق").click();
  await expect(phone.text(/^الإصدار \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(phone.row("جيونيمز")).toContainText("نَسب المُصنَّف");
});
