import { expect, test } from "./preview";

test("acceptance 1: a fresh install with location and MWL shows today's times, both dates and empty states", async ({
  phone,
}) => {
  await phone.start({ fresh: true });
  await phone.button("English").click();
  await phone.button("Use my location").click();
  await phone.answerSheet();
  await phone.row("Egyptian Survey Authority").click();
  await phone.radio("Muslim World League").click();
  await phone.button("Continue").click();
  for (const step of ["Screen Time", "Reminders"]) {
    await expect(phone.heading(step)).toBeVisible();
    await expect(phone.app.getByRole("button")).toHaveCount(2);
    await phone.button("Continue").click();
    await phone.answerSheet(false);
  }

  await expect(phone.text("Thursday 29 Rajab 1448 · 7 January 2027")).toBeVisible();
  await expect(phone.app.first()).toContainText(/Fajr5:27.Dhuhr12:02.Asr2:52.Maghrib5:11.Isha6:3[01]/u);
  await expect(phone.text("in 3 hours and 2 minutes")).toBeVisible();
  await expect(phone.button("No tasks")).toBeVisible();
  await expect(phone.row("Khatma")).toContainText("No pages read yet");
  await expect(phone.button("Grant access")).toBeVisible();
});

for (const [language, name] of [
  ["en", "English"],
  ["ar", "العربية"],
]) {
  test(`six taps lead from first launch to a working rule (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ fresh: true, language, at: "2027-01-07T12:10" });
    await phone.button(name).click();
    await expect(phone.page.locator("html")).toHaveAttribute("lang", language);
    await phone.button(t("place.useMine")).click();
    await phone.answerSheet();
    await phone.button(t("common.continue")).click();
    await phone.button(t("common.continue")).click();
    await phone.answerSheet();
    await expect(phone.heading(t("onboarding.reminders"))).toBeVisible();
    await phone.button(t("common.continue")).click();
    await phone.answerSheet();
    await expect(phone.text(t("onboarding.blocksAtOnce"))).toBeVisible();
    await phone.button(t("onboarding.turnOn")).click();
    await phone.pickApps("tiktok");

    await expect(phone.row(t("home.appsWait"))).toBeVisible();
    await phone.openApp("tiktok");
    await expect(phone.shield).toContainText(t("worship.dhuhr"));
  });
}

test("with location denied, bad coordinates get a message and keep what was typed", async ({ phone }) => {
  await phone.start({ fresh: true });
  await phone.button("English").click();
  await phone.button("Use my location").click();
  await phone.answerSheet(false);
  await expect(phone.text("Location access is off")).toBeVisible();

  await phone.button("Enter coordinates").click();
  await phone.field("Place name").fill("Our village");
  await phone.field("Latitude").fill("95");
  await phone.field("Longitude").fill("east-ish");
  await phone.button("Use this place").click();
  await expect(phone.text("Enter a latitude from 90 south")).toBeVisible();
  await expect(phone.text("Enter a longitude from 180 west")).toBeVisible();
  await expect(phone.field("Longitude")).toHaveValue("east-ish");

  await phone.field("Latitude").fill(" ٣٠٫٠٤ ");
  await phone.field("Longitude").fill("31°14′ E");
  await phone.button("Use this place").click();
  await expect(phone.text("Our village")).toBeVisible();
  await expect(phone.text("12:01")).toBeVisible();
});

test("a location fix that never comes times out with a message", async ({ phone }) => {
  await phone.start({ fresh: true, phone: { location: "timeout" } });
  await phone.button("English").click();
  await phone.field("Search for a city").fill("Cai");
  await phone.button("Use my location").click();
  await expect(phone.text("could not be found in time")).toBeVisible({ timeout: 40_000 });
  await expect(phone.field("Search for a city")).toHaveValue("Cai");
});

test("the first screen shows the shield and says what Mawqut does in both languages, on a small phone too", async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 700 });
  await phone.start({ fresh: true });
  await expect(phone.app.getByRole("img", { name: /A shield covers the app/ })).toBeInViewport({ ratio: 1 });
  await expect(phone.text("Distracting apps wait while you pray")).toBeInViewport({ ratio: 1 });
  await expect(phone.text("تُحجب التطبيقات التي تشغلك")).toBeInViewport();
});

for (const fault of ["fails", "hangs"]) {
  test(`when the request for Screen Time ${fault}, onboarding says so, and offers a retry and a way on`, async ({
    phone,
  }) => {
    await phone.start({ fresh: true });
    await phone.button("English").click();
    await phone.button("Choose a place later").click();
    await phone.choose("Calls", fault);
    await phone.button("Continue").click();
    await expect(phone.text("iOS did not answer")).toBeVisible();
    await expect(phone.button("Not now")).toBeVisible();
    await phone.choose("Calls", "works");
    await phone.button("Try again").click();
    await phone.answerSheet();
    await expect(phone.heading("Reminders")).toBeVisible();
  });
}

test("a paste that is far too long is refused beside its field, which keeps what it held", async ({ phone }) => {
  await phone.start({ fresh: true });
  await phone.button("English").click();
  await phone.button("Enter coordinates").click();
  await phone.field("Latitude").fill("30");
  for (const pasted of ["1, ".repeat(11_000), `${"1".repeat(64_000)}x`, "\u200B".repeat(200_000)]) {
    await phone.field("Latitude").fill(pasted);
    await expect(phone.text("too long for this field")).toBeVisible();
    await expect(phone.field("Latitude")).toHaveValue("30");
  }
  await phone.field("Latitude").fill("31");
  await expect(phone.text("too long for this field")).toHaveCount(0);
});
