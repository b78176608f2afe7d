import { AxeBuilder } from "@axe-core/playwright";

import { ADHKAR } from "../../Content/Adhkar/adhkar";
import { basmala } from "../../Content/Quran/pages";
import { expect, sampleRule, test } from "./preview";

const morningRule = sampleRule("morning", { type: "morningAdhkar" });

const target = (phone) => phone.row(phone.t("adhkar.count"));
const tap = async (phone, times) => {
  for (let done = 0; done < times; done++) await target(phone).click();
};
const storedState = (phone) => async () =>
  (await phone.stored("occurrences"))?.live.find(({ id }) => id === "morning_2027-01-07")?.state;

for (const language of ["en", "ar"]) {
  test(`acceptance 7: morning adhkar left incomplete expire at Dhuhr, and the shield is gone (${language})`, async ({
    phone,
  }) => {
    const { t } = phone;
    await phone.start({ language, rules: [morningRule] });
    await tap(phone, 2);
    await phone.openApp("instagram");
    await phone.setClock("2027-01-07T12:00");
    await expect(phone.shield).toContainText(t("worship.morningAdhkar"));
    await phone.setClock("2027-01-07T12:01");
    await expect(phone.openedApp("instagram")).toBeVisible();
    await phone.openApp("mawqut");
    await expect(phone.text(t("completion.ranOut"))).toBeVisible();
    await expect.poll(storedState(phone)).toBe("expired");
  });

  test(`the short set lifts its block at the 21st tap (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ language, rules: [morningRule] });
    await tap(phone, 20);
    await expect(phone.text(t("adhkar.progress", { read: 8, total: 9 }))).toBeVisible();
    await tap(phone, 1);
    await expect(phone.text(t("completion.released"))).toBeVisible();
    expect([await phone.count("successHaptics"), await phone.count("tapHaptics")]).toEqual([9, 12]);
    await phone.openApp("instagram");
    await expect(phone.openedApp("instagram")).toBeVisible();
  });

  test(`the adhkar screen has no serious accessibility fault (${language})`, async ({ phone, page }) => {
    await phone.start({ language });
    await phone.button(phone.t("worship.eveningAdhkar")).click();
    await tap(phone, 2);
    const { violations } = await new AxeBuilder({ page }).include("main.phone").analyze();
    expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);
  });
}

test("an item shows its Arabic, English and source, with the basmala before a whole surah", async ({ phone }) => {
  await phone.start();
  await phone.button("Morning adhkar").click();
  await expect(phone.heading("Ayat al-Kursi")).toBeVisible();
  await expect(phone.text(basmala())).toHaveCount(0);
  await tap(phone, 1);
  for (const text of [basmala(), "He is God, the One.", "Abu Dawud 5082"]) await expect(phone.text(text)).toBeVisible();
  expect(await phone.count("awake")).toBe(1);
  await phone.button("Back").click();
  await expect.poll(() => phone.count("awake")).toBe(0);
});

test("the Arabic app shows every item and its source without a Latin letter or digit", async ({ phone, page }) => {
  const { t } = phone;
  await phone.start({ language: "ar" });
  await phone.button(t("worship.morningAdhkar")).click();
  await phone.tab(t("summary.full")).click();
  for (const { titleAr } of ADHKAR.morning.full.toReversed()) {
    await phone.button(new RegExp(`^${titleAr}،`)).dispatchEvent("click");
    await expect(phone.heading(titleAr)).toBeVisible();
    await expect(phone.text(/^رواه /)).toBeVisible();
    expect(await page.locator("main.phone").innerText()).not.toMatch(/[a-z0-9]/i);
  }
});

test("a set read from Home is marked there, and its block never rises", async ({ phone }) => {
  await phone.start({ rules: [{ ...morningRule, startTime: "10:00" }] });
  await phone.button("Morning adhkar").click();
  await tap(phone, 21);
  await expect(phone.heading("May Allah accept it")).toBeInViewport();
  await phone.button("Done").click();
  await expect(phone.button("Morning adhkar · read today")).toBeVisible();
  await expect(phone.button("Evening adhkar")).toBeVisible();
  await phone.openApp("instagram");
  await phone.setClock("2027-01-07T10:05");
  await expect(phone.openedApp("instagram")).toBeVisible();
  await phone.setClock("2027-01-08T10:05");
  await expect(phone.shield).toBeVisible();
});

test("counts survive a restart, and a stray tap is taken back across items", async ({ phone }) => {
  await phone.start({ rules: [morningRule] });
  await tap(phone, 11);
  await phone.restart();
  await expect(phone.heading("The best plea for forgiveness")).toBeInViewport();
  await phone.button("Take back the last count").click();
  await expect(phone.heading("By You we reach the morning")).toBeInViewport();
  await phone.button("Take back the last count").click();
  await expect(phone.heading("An-Nas")).toBeInViewport();
  await expect(target(phone)).toContainText("2 of 3");
});

test("the sets share their counts, a read item can be opened again, and the chosen set is remembered", async ({
  phone,
}) => {
  await phone.start();
  await phone.button("Morning adhkar").click();
  await tap(phone, 4);
  await phone.tab("Full set").click();
  await expect(phone.text("2 of 25 done")).toBeVisible();
  await phone.button("Al-Ikhlas · Read").click();
  await phone.button("Next").click();
  await expect(phone.heading("Al-Falaq")).toBeVisible();
  await phone.button("Back").click();
  await phone.button("Morning adhkar").click();
  await expect(phone.tab("Full set")).toHaveAttribute("aria-selected", "true");
});

test("before Dhuhr the evening screen says when today's reading counts, and one under way is kept", async ({
  phone,
}) => {
  await phone.start({ at: "2027-01-07T11:58" });
  await phone.button("Evening adhkar").click();
  await tap(phone, 1);
  await expect(phone.text("Today’s reading counts from 12:01 PM.")).toBeInViewport();
  await phone.press("Next prayer");
  await expect(phone.text("Today’s reading counts")).toHaveCount(0);
  await expect(phone.text("1 of 9 done")).toBeVisible();
});

test("the starter set shows how to say each item, labelled model-made, until that is closed", async ({ phone }) => {
  await phone.start({ rules: [{ ...morningRule, adhkarSet: "starter" }] });
  for (const text of ["3 to read", "Qul huwallahu ahad", "Model-made"]) await expect(phone.text(text)).toBeVisible();
  await phone.button("How to say it").click();
  await phone.restart();
  await expect(phone.button("How to say it")).toHaveAttribute("aria-expanded", "false");
  await expect(phone.text("Qul huwallahu ahad")).toHaveCount(0);
});

test("an item that goes on below says so, until its end is in view", async ({ phone, page }) => {
  await page.setViewportSize({ width: 375, height: 700 });
  await phone.start();
  await phone.button("Morning adhkar").click();
  await phone.button("More below").click();
  await expect(phone.heading("Ayat al-Kursi")).not.toBeInViewport();
  await phone.text("Al-Hakim").scrollIntoViewIfNeeded();
  await expect(phone.button("More below")).toHaveCount(0);
});

test("under a Firm block, a tap counts only once the item could have been recited", async ({ phone, page }) => {
  await page.clock.install();
  await phone.start({ rules: [{ ...morningRule, firmness: "firm" }] });
  await phone.row("Take your time").click();
  await expect(phone.text("9 to read")).toBeVisible();
  await page.clock.fastForward(20_000);
  await tap(phone, 1);
  await expect(phone.text("1 of 9 done")).toBeVisible();
});

test("the target stays in one place from item to item, with the way out in view", async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 604 });
  const rules = [{ ...morningRule, adhkarSet: "full" }];
  await phone.start({ rules, settings: { readingSize: 40 }, phone: { largeText: true } });
  const place = await target(phone).boundingBox();
  await tap(phone, 11);
  await expect(phone.text("5 of 25 done")).toBeVisible();
  expect(await target(phone).boundingBox()).toEqual(place);
  await expect(phone.button("I can’t right now")).toBeInViewport({ ratio: 1 });
  await phone.button("I can’t right now").click();
  await phone.press("+1 min");
  await phone.button("Skip and unblock").click();
  await expect.poll(storedState(phone)).toBe("skipped");
});
