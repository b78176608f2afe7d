import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = readFileSync(beside("mark.svg"), "utf8");

// The App Store refuses an icon with an alpha channel.
const GROUNDS = { "icon.png": "#0A6C6E", "splash.png": "transparent" };

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, ground] of Object.entries(GROUNDS)) {
  await page.setContent(`<body style="display: grid; margin: 0; background: ${ground}">${mark}</body>`);
  await page.screenshot({ path: beside(name), omitBackground: ground === "transparent" });
}
await browser.close();

/*
Renders the icon and the splash image from mark.svg: CHROMIUM=$(command -v chromium) node assets/makeImages.mjs
*/
