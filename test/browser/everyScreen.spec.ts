import { AxeBuilder } from "@axe-core/playwright";

import { JOURNEYS, travel } from "../support/tour";
import { expect, test } from "./preview";

/** Runs in the page: whatever is written or spoken that has a Latin letter. A language goes by its own name. */
const latinIn = (roots) =>
  roots
    .flatMap((root) => [...root.querySelectorAll("*")])
    .flatMap((element) => [
      !element.children.length && element.textContent,
      ...["aria-label", "aria-valuetext", "placeholder", "title", "alt"].map((name) => element.getAttribute(name)),
    ])
    .filter((text) => text && /[A-Za-z]/.test(text.replace("English", "")));

/** Runs in the page: text that reaches past the screen's side, or past the side of its own box. */
const clippedIn = (roots) =>
  roots
    .flatMap((root) => [...root.querySelectorAll('[dir="auto"]')])
    // The mushaf's neighbouring pages wait off the screen.
    .filter((text) => !text.closest('article[aria-hidden="true"]'))
    .filter((text) => {
      const { left, right, width } = text.getBoundingClientRect();
      const scrollsSideways = text.closest('[role="radiogroup"]')?.parentElement.parentElement;
      const canBeReached = scrollsSideways && getComputedStyle(scrollsSideways).overflowX === "auto";
      return width && !canBeReached && (left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 2);
    })
    .map((text) => text.textContent);

test("acceptance 11: switching to Arabic reloads the app from right to left", async ({ phone }) => {
  await phone.start();
  await phone.tab("Settings").click();
  await phone.row("Language").click();
  await phone.radio("العربية").click();
  await phone.button("Reload now").click();
  const [home, settings] = [await phone.tab("الرئيسية").boundingBox(), await phone.tab("الإعدادات").boundingBox()];
  expect(home.x).toBeGreaterThan(settings.x);
  await expect(phone.text("الخميس ٢٩ رجب ١٤٤٨")).toBeVisible();
});

for (const journey of Object.keys(JOURNEYS)) {
  test(`acceptance 11: every label is in Arabic, spoken ones included (${journey})`, async ({ phone }) => {
    await travel(phone, journey, { language: "ar" }, async (stop) => {
      expect.soft(await phone.app.evaluateAll(latinIn), stop).toEqual([]);
    });
  });

  test(`axe finds nothing serious (${journey})`, async ({ phone, page }) => {
    test.slow();
    await travel(phone, journey, { language: "en" }, async (stop) => {
      // The dropdown library takes no name for the layer around its list. The list itself has one.
      const waived = ["methods", "returnApps"].includes(stop) ? ["aria-dialog-name"] : [];
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(waived).analyze();
      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          stop,
        )
        .toEqual([]);
    });
  });

  for (const language of ["en", "ar"]) {
    test(`nothing is clipped at 320 px with 200% text (${journey}, ${language})`, async ({ phone, page }) => {
      await page.setViewportSize({ width: 320, height: 680 });
      await travel(phone, journey, { language, largeText: true }, async (stop) => {
        expect.soft(await phone.app.evaluateAll(clippedIn), stop).toEqual([]);
      });
    });
  }
}
