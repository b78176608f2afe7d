import { readdirSync } from "node:fs";
import { basename, join } from "node:path";

const FOLDER = join(__dirname, "../tours");

/** Every screen, dialog, and empty or failed state. A tour is how the phone starts, then its stops, each with the way there. */
export const JOURNEYS = Object.fromEntries(
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright needs the list before any test runs.
  readdirSync(FOLDER).map((file) => [basename(file, ".ts"), require(join(FOLDER, file)).default]),
);

/** Takes one journey, and awaits `atStop` with the name of each stop. */
export const travel = async (phone, journey, { language, largeText = false }, atStop) => {
  const [start, stops] = JOURNEYS[journey];
  await phone.start({ ...start, language, phone: { ...start.phone, largeText, isRtl: language === "ar" } });
  for (const [name, steps] of Object.entries(stops)) {
    for (const step of steps) await step(phone);
    // Dialogs fade in, and lists fill.
    await phone.page.waitForTimeout(400);
    await atStop(name);
  }
};
