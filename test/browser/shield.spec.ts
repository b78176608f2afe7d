import { expect, sampleRule, test } from "./preview";

for (const language of ["en", "ar"])
  test(`the shield's "I prayed" closes the app before the prayer, and opens it after (${language})`, async ({
    phone,
  }) => {
    await phone.start({ language, rules: [sampleRule("r", { firmness: "gentle", leadMinutes: 15 })] });
    await phone.planned();
    await phone.quit();
    const prayed = phone.shield.getByRole("button", { name: phone.t("completion.prayed"), exact: true });

    await phone.expectShield(phone.t("worship.dhuhr"), "2027-01-20T12:00");
    await prayed.click();
    await expect(phone.shield).toBeHidden();
    await phone.expectShield(phone.t("worship.dhuhr"), "2027-01-20T12:10");
    await prayed.click();
    await expect(phone.openedApp("instagram")).toBeVisible();
  });

test("if top-ups fail, a warning comes while the registered windows still block", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")] });
  await phone.planned();
  await phone.quit();
  await phone.choose("Top-ups", "fail");
  // The eighteenth window is Sunday's Maghrib, so the warning comes two hours before that Isha.
  await phone.expectShield("Asr", "2027-01-10T16:00");
  const warning = phone.homeScreen.getByText(phone.t("reminders.coverageTitle"));
  await expect(warning).toBeHidden();
  await phone.expectShield("Asr", "2027-01-10T16:45");
  await expect(warning).toBeVisible();
});
