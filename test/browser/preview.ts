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
    await run(Object.assign(previewDriver(page), { faults }));
    expect(faults).toEqual([]);
  },
});

export { sampleRule } from "../../dev/sample/sampleData";
export { expect };
