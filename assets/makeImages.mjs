import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = readFileSync(beside("mark.svg"), "utf8");

const IMAGES = [
  // The App Store refuses an icon with an alpha channel.
  { name: "icon.png", size: 1024, ground: "#0A6C6E" },
  { name: "splash.png", size: 1024 },
  { name: "../targets/shield-config/Assets.xcassets/ShieldIcon.imageset/mark@3x.png", size: 300 },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
for (const { name, size, ground = "transparent" } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="display: grid; margin: 0; background: ${ground}">${mark}</body>`);
  await page.screenshot({ path: beside(name), omitBackground: ground === "transparent" });
}
await browser.close();

/*
Renders the icon, the splash image and the shield's icon from mark.svg:
CHROMIUM=$(command -v chromium) node assets/makeImages.mjs
*/
