import { APP_NAMES } from "../../dev/phone/apps";
import { PLACES } from "../../dev/phone/places";
import { entriesOf, sampleDocuments, settingsIn } from "../../dev/sample/sampleData";
import { wordingFor } from "../../Language/wording";
import { instantOf } from "../../Timekeeping/zone";
import { freshScreenTime } from "../inMemoryScreenTime";
import { documentIn } from "./storedDocuments";

/** Runs in the page: writes entries to one of the preview's two databases, and gives back all that it holds. */
const exchange = ([database, entries]) =>
  new Promise((resolve) => {
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () => opening.result.createObjectStore("keyval");
    opening.onsuccess = () => {
      const transaction = opening.result.transaction("keyval", "readwrite");
      const store = transaction.objectStore("keyval");
      for (const [key, value] of Object.entries(entries)) store.put(value, key);
      const [keys, values] = [store.getAllKeys(), store.getAll()];
      transaction.oncomplete = () =>
        resolve(Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]])));
    };
  });

/** Runs in the page: waits until it is idle, and neither the app nor the pretend phone has stored anything for this long. */
const stillFor = async (time) => {
  const { put } = IDBObjectStore.prototype;
  let hasWritten = true;
  IDBObjectStore.prototype.put = function (...args) {
    hasWritten = true;
    return put.apply(this, args);
  };
  while (hasWritten) {
    hasWritten = false;
    await new Promise((resume) => setTimeout(resume, time));
    await new Promise((resume) => requestIdleCallback(resume));
  }
  IDBObjectStore.prototype.put = put;
};

/** Drives the preview as a user would. Its day is Thursday 7 January 2027 in Cairo: Fajr 5:20, Dhuhr 12:01, Asr 2:52, Maghrib 5:11, Isha 6:33. */
export const previewDriver = (page) => {
  const app = page.locator("main.phone, body > div:not([id])");
  const homeScreen = page.locator(".home-screen");
  const controls = page.locator(".controls");
  const byRole = (role) => (name) => app.getByRole(role, { name, exact: true });
  const speak = (language) =>
    wordingFor({ language, digits: language === "ar" ? "arabic" : "western", uses24Hour: false });

  const driver = {
    page,
    /** The app with its dialogs. */
    app,
    dialog: app.getByRole("dialog"),
    homeScreen,
    shield: homeScreen.getByRole("alertdialog"),
    systemSheet: page.locator(".system-sheet"),
    wording: speak("en"),
    t: (...args) => driver.wording.t(...args),
    speak: (language) => (driver.wording = speak(language)),

    button: byRole("button"),
    tab: byRole("tab"),
    radio: byRole("radio"),
    checkbox: byRole("checkbox"),
    toggle: byRole("switch"),
    heading: byRole("heading"),
    field: (name) => app.getByLabel(name, { exact: true }).and(page.locator("input, textarea")),
    text: (text) => app.getByText(text).filter({ visible: true }),
    /** A row or card, by part of what it says. */
    row: (text) => app.getByRole("button").filter({ hasText: text }),

    /** Opens the app as installed just now, or (the default) after onboarding with Screen Time granted. */
    start: async ({
      fresh = false,
      language = "en",
      at = "2027-01-07T09:00",
      place = "Cairo",
      rules = [],
      sample = null,
      settings = {},
      documents = {},
      entries = {},
      phone = {},
    } = {}) => {
      driver.speak(language);
      const onboarded = {
        settings: { ...settingsIn(place, language), ...settings },
        access: { authStatus: "approved", revocations: 0 },
        rules: { list: rules, pause: null, lapsedIds: [] },
      };
      const granted = {
        isRtl: language === "ar",
        notifications: "granted",
        screenTime: { ...freshScreenTime(), status: "approved" },
      };
      const now = instantOf(PLACES[place].zone, ...at.split("T"));
      const stored = { ...(!fresh && onboarded), ...(sample && sampleDocuments(sample, language, now)), ...documents };
      await page.goto("/metadata.json");
      await page.evaluate(exchange, ["mawqut", { ...entriesOf(stored), ...entries }]);
      await page.evaluate(exchange, [
        "keyval-store",
        { phone: { place, clockOffset: now - Date.now(), ...(!fresh && granted), ...phone } },
      ]);
      await page.goto("/");
      await app.getByRole("heading").first().waitFor();
    },

    /** Leaves the app, which stores what is pending, and starts it again. */
    restart: async () => {
      await page.locator(".bar button").first().dispatchEvent("click");
      await page.evaluate(stillFor, 300);
      await page.reload();
      await app.getByRole("heading").first().waitFor();
    },

    /** Reminders are handed over after the plan. */
    planned: async () => {
      while (!(await driver.pendingReminders()).length) await page.waitForTimeout(100);
    },
    quit: async () => {
      // A person takes a moment to leave. A plan that arrives from the background raises no shield.
      await page.evaluate(stillFor, 1000);
      await driver.press("Quit Mawqut");
      await page.locator('[data-running="false"]').waitFor({ state: "attached" });
    },

    storedEntries: () => page.evaluate(exchange, ["mawqut", {}]),
    stored: async (name) => documentIn(new Map(Object.entries(await driver.storedEntries())), name),
    pendingReminders: async () => (await page.evaluate(exchange, ["keyval-store", {}])).phone.reminders ?? [],
    /** "tapHaptics", "successHaptics" or "awake". */
    count: (name) => page.evaluate((key) => Number(document.documentElement.dataset[key] ?? 0), name),

    // These reach the controls at any width.
    press: (name) => controls.getByText(name, { exact: true }).dispatchEvent("click"),
    choose: (label, value) => controls.getByLabel(label, { exact: true }).selectOption(value, { force: true }),
    setClock: (at) =>
      controls.getByLabel("Date and time").evaluate((input, value) => {
        Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, "value").set.call(input, value);
        input.dispatchEvent(new Event("input", { bubbles: true }));
      }, at),

    /** Opens an app of the pretend phone, "mawqut" included. */
    openApp: async (id) => {
      const homeBar = homeScreen.locator(".home-bar");
      if (await homeBar.count()) await homeBar.click();
      await homeScreen.getByRole("button", { name: APP_NAMES[driver.wording.language][id], exact: true }).click();
    },
    /** The pretend app's own screen, which shows only if no shield is over it. */
    openedApp: (id) => homeScreen.getByRole("heading", { name: APP_NAMES[driver.wording.language][id] }),
    answerSheet: (isAllowed = true) => driver.systemSheet.getByRole("button").nth(Number(isAllowed)).click(),
    pickApps: async (...ids) => {
      for (const id of ids)
        await driver.systemSheet.getByLabel(APP_NAMES[driver.wording.language][id], { exact: true }).check();
      await driver.answerSheet();
    },

    /** Opens one of the editor's rows, does the work in its dialog, and closes it. */
    inRow: async (label, work) => {
      await app.getByRole("button", { name: new RegExp(`^${label}`) }).click();
      await work();
      await driver.button(driver.t("common.done")).click();
    },
    addRule: async (title) => {
      await driver.tab(driver.t("tabs.Rules")).click();
      await driver.button(driver.t("rules.add")).click();
      await driver.dialog.getByRole("button").filter({ hasText: title }).click();
    },

    screenshot: (path) => page.locator("main.phone").screenshot({ path }),
  };
  return driver;
};
