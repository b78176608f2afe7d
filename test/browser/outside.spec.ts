import { freshAlarms } from "../support/inMemoryAlarms";
import { expect, sampleRule, test } from "./preview";

const lockScreenOf = ({ page }) => {
  const screen = page.locator(".lock-screen");
  return {
    alarm: page.locator(".ringing"),
    widget: (family) => screen.locator(`[data-family="${family}"]`),
    notification: (name) => screen.getByRole("article", { name }),
  };
};

const openAlerts = async (phone) => {
  await phone.tab(phone.t("tabs.Settings")).click();
  await phone.row(phone.t("settings.alerts")).click();
};

const openLink = async (phone, url) => {
  await phone.page.getByLabel("Link", { exact: true }).fill(url);
  await phone.press("Open the link");
};

const WORDS = {
  en: { ring: "5:10", alarm: "Fajr is at 5:20", due: "It is time for Fajr", owed: "Fajr ends in", next: "Jumu’ah in" },
  ar: { ring: "٥:١٠", alarm: "الفجر ٥:٢٠", due: "حان وقت صلاة الفجر", owed: "بقي من وقت الفجر", next: "الجمعة بعد" },
};

for (const [language, words] of Object.entries(WORDS)) {
  test(`journey 8: wakes to the alarm, marks Fajr from its notification, and finds the app open and the star filled (${language})`, async ({
    phone,
  }) => {
    const [{ t }, { alarm, widget, notification }] = [phone, lockScreenOf(phone)];
    const filledStars = widget("accessoryRectangular").locator('[data-symbol$="fill"]');
    await phone.start({ language, rules: [sampleRule("fajr", { prayers: ["fajr"] })], at: "2027-01-07T22:00" });
    await openAlerts(phone);
    await phone.toggle(t("alarm.isOn")).click();
    await phone.answerSheet();
    await expect(phone.text(words.ring)).toBeVisible();
    await expect.poll(async () => (await phone.pendingReminders()).at(-1)?.at).toBe(Date.UTC(2027, 1, 6, 18));
    await phone.quit();

    await phone.setClock("2027-01-08T05:10");
    await expect(alarm).toContainText(words.alarm);
    await alarm.getByRole("button", { name: t("alarm.stop") }).click();
    await expect(alarm).toBeHidden();
    await phone.setClock("2027-01-08T05:30");
    await phone.openApp("instagram");
    await expect(phone.shield).toBeVisible();
    await phone.press("Lock the phone");
    await expect(widget("accessoryRectangular")).toContainText(words.owed);
    await expect(filledStars).toHaveCount(0);

    await notification(words.due)
      .getByRole("button", { name: t("completion.prayed") })
      .click();
    await expect(phone.text(t("completion.released"))).toBeVisible();
    await phone.openApp("instagram");
    await expect(phone.openedApp("instagram")).toBeVisible();
    await phone.press("Lock the phone");
    await expect(filledStars).toHaveAccessibleName(new RegExp(t("worship.fajr")));
    await expect(widget("systemSmall")).toContainText(words.next);
    await expect(notification(words.due)).toBeHidden();
  });
}

test("the widgets count down and follow the days with Mawqut quit, then say that they have ended", async ({
  phone,
}) => {
  const medium = lockScreenOf(phone).widget("systemMedium");
  await phone.start();
  await phone.press("Lock the phone");
  await expect(medium).toContainText(/Dhuhr in3:00:\d\d/);
  await phone.quit();
  await phone.setClock("2027-02-07T09:00");
  await expect(medium).toContainText("Dhuhr 12:09");
  await phone.setClock("2027-02-08T09:00");
  await expect(medium).toHaveText("Open Mawqut to renew the prayer times");
  await medium.click();
  await phone.tab("Home").waitFor();
  await phone.press("Lock the phone");
  await expect(medium).toContainText(/1 Ramadan.*Iftar/);
});

test("a link opens its screen, even during a block and from a cold start, and does nothing else", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("prayers")], at: "2027-01-07T12:10" });
  await phone.quit();
  await openLink(phone, "mawqut://qibla");
  await expect(phone.heading("Qibla")).toBeVisible();
  for (const [url, target] of [
    ["mawqut://adhkar", phone.heading("Evening adhkar")],
    ["MAWQUT:///adhkar/Morning/?from=shortcut", phone.heading("Morning adhkar")],
    ["mawqut://reader", phone.text(/Fatiha/).first()],
    ["mawqut://prayed?prayer=dhuhr", phone.tab("Home").and(phone.page.locator('[aria-selected="true"]'))],
    ["mawqut://block", phone.heading("It is time for Dhuhr")],
  ]) {
    await phone.openApp("instagram");
    await expect(phone.shield).toBeVisible();
    await openLink(phone, url);
    await expect(target).toBeVisible();
  }
});

test("a refused alarm comes as a notification, and the screen says that Silent mode mutes it", async ({ phone }) => {
  const { alarm, notification } = lockScreenOf(phone);
  await phone.start();
  await openAlerts(phone);
  await phone.toggle("Wake me for Fajr or suhoor").click();
  await phone.answerSheet(false);
  await expect(phone.text("Silent mode will mute this alarm")).toBeVisible();
  await expect(phone.text("Set through 17 January 2027")).toBeVisible();

  await phone.radio("Before sunrise").click();
  await phone.field("Minutes before").fill("٤٠");
  await phone.field("Minutes before").fill("400");
  await expect(phone.text(/Next ring: .*6:12/)).toBeVisible();
  await expect
    .poll(async () => (await phone.pendingReminders()).find(({ id }) => id === "alarm_2027-01-08")?.at)
    .toBe(Date.UTC(2027, 0, 8, 4, 12));
  await phone.press("Lock the phone");
  await phone.setClock("2027-01-08T06:12");
  await expect(notification("sunrise is at 6:52")).toContainText("Time Sensitive");
  await expect(alarm).toBeHidden();
});

test("an alarm with no way to sound says so, and shows no next ring", async ({ phone }) => {
  await phone.start({ phone: { notifications: "denied", alarms: { ...freshAlarms(), permission: "unavailable" } } });
  await openAlerts(phone);
  await phone.toggle("Wake me for Fajr or suhoor").click();
  await expect(phone.text("This alarm cannot ring")).toBeVisible();
  await expect(phone.text("Next ring")).toBeHidden();
});
