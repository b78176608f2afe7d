import { CalculationMethod, Coordinates, PrayerTimes } from "adhan";

import { expect, sampleRule, test } from "./preview";

const bar = (phone, day) => phone.app.getByRole("radio", { name: day });
const fromShield = (phone) => phone.shield.getByRole("button").first().click();
const openUsage = async (phone) => {
  await phone.openApp("mawqut");
  await phone.row("Usage").click();
};
const localTime = (at) =>
  new Date(at).toLocaleString("sv", { timeZone: "Africa/Cairo" }).slice(0, 16).replace(" ", "T");

test.beforeEach(() => test.slow());

test("journey 1: a week's pause, then a month of shields with Mawqut quit, and Usage true afterwards", async ({
  phone,
}) => {
  await phone.start({ fresh: true });
  await phone.button("English").click();
  await phone.button("Use my location").click();
  await phone.answerSheet();
  await phone.button("Continue").click();
  for (const step of ["onboarding.access", "onboarding.reminders"]) {
    await expect(phone.heading(phone.t(step))).toBeVisible();
    await phone.button("Continue").click();
    await phone.answerSheet();
  }
  await phone.button(phone.t("onboarding.turnOn")).click();
  await phone.pickApps("instagram");
  await phone.tab("Rules").click();
  await phone.button("Pause rules").click();
  await phone.button("Pause").click();
  await expect(phone.text("Paused: Prayer rules")).toBeVisible();
  await phone.quit();

  for (const at of ["2027-01-07T12:30", "2027-01-10T15:30", "2027-01-13T23:30"]) await phone.expectShield(null, at);
  for (let day = 14; day < 14 + 31; day++) {
    const date = new Date(2027, 0, day, 12);
    const times = new PrayerTimes(new Coordinates(30.0444, 31.2357), date, CalculationMethod.Egyptian());
    for (const [prayer, name] of Object.entries({
      fajr: "Fajr",
      sunrise: null,
      dhuhr: date.getDay() === 5 ? "Jumu’ah" : "Dhuhr",
      asr: "Asr",
      maghrib: "Maghrib",
      isha: "Isha",
    })) {
      await phone.setClock(localTime(+times[prayer] + 5 * 60_000));
      await expect(
        name ? phone.shield.getByRole("heading", { name, exact: true }) : phone.openedApp("instagram"),
      ).toBeVisible();
    }
  }

  await phone.setClock("2027-02-14T09:00");
  await phone.openApp("mawqut");
  await expect(phone.text("Still to come")).toBeVisible();
  await expect(phone.text("Blocking ran out")).toHaveCount(0);
  await phone.row("Usage").click();
  // All day but for the five and a half hours from sunrise to Dhuhr.
  for (const day of [8, 9, 10, 11, 12, 13]) {
    await expect(bar(phone, ` ${day} February`)).toHaveAccessibleName(
      /triggered:\s5 · Missed:\s5 · Minutes blocked:\s11[01]\d$/,
    );
  }
});

test("journey 4: every way around a Firm rule takes a minute, and there is always one", async ({ phone }) => {
  const waitsAMinute = async () => {
    await expect(phone.dialog.getByRole("button", { name: /Take a breath… (60|[2-5]\d)$/ })).toBeDisabled();
    await phone.button(/^(Cancel|Keep my data)$/).click();
  };
  await phone.start({ rules: [sampleRule("r")] });
  await phone.tab("Rules").click();
  await phone.row("All five prayers").click();
  await phone.inRow("Firmness", () => phone.radio("Firm").click());
  await phone.button("Save").click();
  await phone.quit();

  await phone.expectShield("Dhuhr", "2027-01-07T12:01");
  await expect(phone.shield.getByText("I prayed")).toHaveCount(0);
  await fromShield(phone);
  await expect(phone.button(/^I prayed · from 12:06/)).toBeDisabled();
  await expect(phone.button("Later")).toHaveCount(0);
  await phone.button("Combine with Asr").click();
  await expect(phone.button("I prayed Dhuhr and Asr")).toBeDisabled();
  await waitsAMinute();
  await phone.button("Back").click();
  await phone.checkbox("Dhuhr · Not marked").click();
  await expect(phone.text("Your Firm rule takes “I prayed” from 12:06")).toBeVisible();

  await phone.tab("Rules").click();
  await phone.toggle("All five prayers").click();
  await waitsAMinute();
  await phone.button("Pause rules").click();
  await waitsAMinute();
  for (const weaken of [
    () => phone.checkbox("Dhuhr").click(),
    () => phone.checkbox("Thursday").click(),
    () => phone.inRow("Firmness", () => phone.radio("Gentle").click()),
    () => phone.inRow("Kind", () => phone.radio("Quiet time").click()),
    () =>
      phone.inRow("Apps", () =>
        phone
          .row("Choose apps to block")
          .click()
          .then(() => phone.pickApps("youtube")),
      ),
  ]) {
    await phone.row("All five prayers").click();
    await weaken();
    await phone.button("Save").click();
    await waitsAMinute();
    await phone.button("Back").click();
    await phone.button("Discard").click();
  }

  await phone.tab("Settings").click();
  await phone.row("Reset all data").click();
  await phone.button("Continue").click();
  await waitsAMinute();
  await phone.row("Blocking status").click();
  await phone.button("Repair").click();
  await phone.choose("Phone is in", "London");
  await phone.quit();
  await phone.expectShield("Dhuhr");
  await phone.choose("Phone is in", "Cairo");

  await fromShield(phone);
  await phone.button("I can’t right now").click();
  await phone.setClock("2027-01-07T13:00");
  await expect(phone.button(/Take a breath/)).toBeDisabled();
  await phone.press("+1 min");
  await phone.button("Skip and unblock").click();
  await phone.quit();
  await phone.expectShield(null);

  await phone.expectShield("Asr", "2027-01-10T15:30");
  await fromShield(phone);
  await phone.button("I prayed").click();
  await phone.expectShield(null);
});

test("journey 5: at the mosque, blocks follow the iqama and end by themselves, with no miss", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")] });
  await phone.tab("Rules").click();
  await phone.row("All five prayers").click();
  await phone.inRow("Starts", async () => {
    await phone.radio("From the iqama").click();
    await phone.field("Minutes before").fill("10");
    await phone.button("Set my mosque’s times").click();
    for (const prayer of ["Fajr", "Dhuhr", "Asr", "Maghrib", "Isha"])
      await phone.field(`Minutes to the iqama of ${prayer}`).fill("20");
    await phone.toggle("It begins at a set time").click();
    await phone.button("Save").click();
  });
  await phone.inRow("Ends", () => phone.radio("After the congregation").click());
  await phone.button("Save").click();
  await expect(phone.row("All five prayers")).toContainText("starts 12:11");
  await phone.quit();

  for (const [title, at] of [
    [null, "07T12:05"],
    ["Dhuhr", "07T12:15"],
    [null, "07T12:40"],
    [null, "08T12:30"],
    ["Jumu’ah", "08T13:30"],
    [null, "08T14:45"],
    ["Isha", "09T19:00"],
    [null, "10T09:00"],
  ]) {
    await phone.expectShield(title, `2027-01-${at}`);
  }
  await openUsage(phone);
  await expect(bar(phone, "Saturday")).toHaveAccessibleName(/triggered:\s5 · Kept:\s5 · Minutes blocked:\s125$/);
  await phone.tab("Prayers").click();
  for (const day of ["Friday 8", "Saturday 9"]) await phone.button(`Mark all the prayers of ${day} January`).click();
  await phone.tab("This week").click();
  await expect(phone.heading("10 prayers kept")).toBeVisible();
});

test("journey 6: on shifts, with Later, combining and the shield's own “I prayed”", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r", { firmness: "gentle" }), sampleRule("s", { type: "quiet" })] });
  await phone.planned();
  await phone.quit();

  await phone.expectShield("Dhuhr", "2027-01-07T12:10");
  await fromShield(phone);
  await phone.button("Later").click();
  await phone.button("30 minutes").click();
  await expect(phone.text("Your apps are open again")).toBeVisible();
  await phone.quit();
  await phone.expectShield(null, "2027-01-07T12:38");
  await phone.expectShield("Dhuhr", "2027-01-07T12:45");
  await fromShield(phone);
  await phone.button("Combine with Asr").click();
  await phone.button("I will pray it with Asr").click();
  await phone.quit();
  await phone.expectShield(null, "2027-01-07T14:00");
  await phone.expectShield("Asr", "2027-01-07T15:00");
  await fromShield(phone);
  await phone.button("I prayed Dhuhr and Asr").click();
  await phone.quit();

  await phone.expectShield("Maghrib", "2027-01-07T17:20");
  await fromShield(phone);
  await phone.button("Combine with Isha").click();
  await phone.button("I prayed Maghrib and Isha").click();
  await phone.quit();
  await phone.expectShield(null, "2027-01-07T19:00");
  await phone.expectShield("Sleep", "2027-01-08T01:30");

  for (const day of ["08", "09"]) {
    for (const time of ["05:40", "12:30", "15:30", "17:30", "19:00"]) {
      await phone.expectShield("I prayed", `2027-01-${day}T${time}`);
      await phone.shield.getByText("I prayed").click();
      await expect(phone.openedApp("instagram")).toBeVisible();
    }
  }
  await openUsage(phone);
  await expect(phone.heading("14 prayers kept")).toBeVisible();
  await expect(bar(phone, "Friday")).toHaveAccessibleName(/triggered:\s6 · Completed:\s5 · Kept:\s1/);
});

test("journey 7: from Sha'ban to Eid, with a week's pause", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r", { prayers: ["maghrib"] })], at: "2027-02-03T09:00" });
  await phone.button("Set it up").click();
  await expect(phone.text("Free rules left: 2 of 3")).toBeVisible();
  for (const part of ["Finish the Quran by Eid", "Time to eat", "Tarawih"]) await phone.toggle(part).click();
  await phone.button("Save").click();
  await expect(phone.text("Get ready for Ramadan")).toHaveCount(0);
  await phone.quit();

  // Ramadan begins on 8 February, when Maghrib is at 17:38 and Isha at 18:57.
  await phone.expectShield(null, "2027-02-06T19:40");
  await phone.expectShield("Tarawih", "2027-02-07T19:40");
  await phone.setClock("2027-02-08T04:30");
  await phone.openApp("mawqut");
  await expect(phone.text(/Suhoor ends in 4\d minutes/)).toBeVisible();
  await phone.quit();
  await phone.expectShield("Quran", "2027-02-08T17:30");
  await phone.expectShield(null, "2027-02-08T17:45");
  await phone.expectShield("Maghrib", "2027-02-08T18:05");

  await phone.expectShield("Quran", "2027-02-15T16:40");
  await fromShield(phone);
  await phone.button("Back").click();
  await expect(phone.text(/Iftar in 1 hour/)).toBeVisible();
  await phone.tab("Rules").click();
  await phone.button("Pause rules").click();
  for (const kind of ["Quran rules", "Quiet times"]) await phone.checkbox(kind).click();
  await phone.button("Pause").click();
  await phone.quit();
  for (const at of ["2027-02-16T18:20", "2027-02-21T19:50"]) await phone.expectShield(null, at);
  await phone.expectShield("Tarawih", "2027-02-22T19:50");

  await phone.setClock("2027-03-03T03:00");
  await phone.openApp("mawqut");
  await expect(phone.text("The last ten nights · tonight is night 24")).toBeVisible();
  await phone.quit();
  await phone.expectShield("Quran", "2027-03-08T20:00");
  await expect(phone.shield).not.toContainText("Tarawih");

  await phone.expectShield(null, "2027-03-09T09:00");
  await phone.openApp("mawqut");
  await phone.button("Yes, today").click();
  await expect(phone.text("Eid Mubarak")).toBeVisible();
  await phone.expectShield("Maghrib", "2027-03-09T18:05");
  await phone.expectShield(null, "2027-03-09T20:00");
  await phone.press("+1 week");
  await phone.openApp("mawqut");
  await phone.tab("Rules").click();
  await expect(phone.text("1 of 3 free rules on")).toBeVisible();
});
