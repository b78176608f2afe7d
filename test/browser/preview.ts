import { expect, test as base } from "@playwright/test";

import { previewDriver } from "../support/previewDriver";

/** Every browser test fails on a console error, an uncaught error, or a request beyond the preview's own origin. */
export const test = base.extend({
  phone: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    page.on("pageerror", (error) => faults.push(error.stack));
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    const phone = previewDriver(page);
    /** Opens Instagram, at this time if one is given, and expects a shield with this title, or none. */
    const expectShield = async (title, at) => {
      await phone.openApp("instagram");
      if (at) await phone.setClock(at);
      if (title) await expect(phone.shield, at).toContainText(title);
      else await expect(phone.openedApp("instagram"), at).toBeVisible();
    };
    await run(Object.assign(phone, { faults, expectShield }));
    expect(faults).toEqual([]);
  },
});

export { sampleRule } from "../../dev/sample/sampleData";
export { expect };
