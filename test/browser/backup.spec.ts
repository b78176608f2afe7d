import { readFileSync } from "node:fs";

import { SAMPLE_SIZES } from "../../dev/sample/sampleData";
import { chooseFile, sampleBackup } from "../support/backupSteps";
import { documentIn, documentNamesIn } from "../support/storedDocuments";
import { expect, sampleRule, test } from "./preview";

const sharedBy = async (phone, control) => {
  const download = phone.page.waitForEvent("download");
  await control.click();
  expect((await download).suggestedFilename()).toBe("Mawqut-2027-01-07.json");
  return readFileSync(await (await download).path(), "utf8");
};

/** What each screen that shows the user's data says, and the records behind them. */
const lookAround = async (phone) => {
  const seen = {};
  const look = async (name, control) => {
    await control.click();
    await phone.page.waitForTimeout(700);
    seen[name] = await phone.page.locator("main.phone").ariaSnapshot();
  };
  for (const tab of ["Rules", "Quran", "Dhikr"]) await look(tab, phone.tab(phone.t(`tabs.${tab}`)));
  await phone.tab(phone.t("tabs.Home")).click();
  for (const [tile, name] of Object.entries({ tasks: /مهام/, usage: phone.t("usage.title") })) {
    await look(tile, phone.app.getByRole("button", { name }));
    await phone.button(phone.t("common.back")).click();
  }
  const entries = new Map(Object.entries(await phone.storedEntries()));
  for (const name of documentNamesIn(entries))
    if (/:|khatma|dhikr|phrases|adhkar|tasks|prayers|settings/i.test(name))
      seen[`stored ${name}`] = documentIn(entries, name);
  return seen;
};

test("journey 2: a used phone is backed up, installed afresh and restored with nothing missing", async ({ phone }) => {
  test.slow();
  await phone.start({
    language: "ar",
    sample: SAMPLE_SIZES.usual,
    at: "2027-01-07T04:30",
    phone: { entitlement: "active" },
  });
  await phone.button(phone.t("completion.prayed")).click();
  await expect(phone.button(phone.t("common.done"))).toBeVisible();
  await phone.restart();
  const before = await lookAround(phone);
  expect(Object.keys(before)).toEqual(expect.arrayContaining(["stored occurrences:2026-12", "stored tasks:2026-12"]));
  expect(before.Quran).toContain("١٢٨");
  expect(before.tasks).toContain("الاتصال بالوالدة");
  await phone.tab(phone.t("tabs.Settings")).click();
  const file = await sharedBy(phone, phone.row(phone.t("backup.makeDetail")));

  await phone.press("Fresh install");
  phone.speak("en");
  await expect(phone.button("English")).toBeVisible();
  await phone.setClock("2027-01-07T04:35");
  // The App Store knows of the subscription. The file does not.
  await phone.choose("Entitlement", "active");
  await phone.restart();
  await chooseFile(phone, file);
  await expect(phone.dialog).toContainText(/Rules4Pages of your khatma128Finished khatmas1Days of dhikr30Tasks47/);
  await phone.button("Restore").click();

  phone.speak("ar");
  await expect(phone.page.locator("html")).toHaveAttribute("dir", "rtl");
  // The four rules shared one choice of apps.
  await phone.row(phone.t("backup.chooseFor", { rule: "" })).click();
  await phone.answerSheet();
  await phone.pickApps("tiktok");
  await phone.button(phone.t("common.continue")).click();
  await phone.answerSheet();
  expect(await lookAround(phone)).toEqual(before);

  await phone.restart();
  await phone.setClock("2027-01-07T12:10");
  await phone.openApp("tiktok");
  await expect(phone.shield).toBeVisible();
});

test("a bad file gets a message that names the cause, and a refused restore changes nothing", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r")] });
  await phone.tab("Settings").click();
  const whole = sampleBackup("en");
  for (const [contents, cause] of [
    ["", "is empty"],
    [whole.slice(0, -99), "is cut short"],
    ['{"notes":[]}', "is not a Mawqut backup"],
    [whole.replace(/"format": \d+/, '"format": 99'), "newer version"],
    [whole.padEnd(20_000_001), "at most 20 MB"],
  ]) {
    await chooseFile(phone, contents);
    await expect(phone.dialog).toContainText(cause);
    await phone.button("Cancel").click();
  }
  await phone.choose("Storage", "writesFail");
  await chooseFile(phone, whole);
  await phone.button("Restore").click();
  await expect(phone.text("could not be restored, and nothing has changed")).toBeVisible();
  await phone.restart();
  expect((await phone.stored("rules")).list).toEqual([sampleRule("r")]);
});

test("a reset offers a backup first", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("r", { name: "At the mosque" })] });
  await phone.tab("Settings").click();
  await phone.row("Reset all data").click();
  expect(await sharedBy(phone, phone.button("Back up first"))).toContain("At the mosque");
});
