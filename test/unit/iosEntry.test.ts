import { entriesOf, sampleRule, settingsIn } from "../../dev/sample/sampleData";
import { alerts } from "../../Redux/slices/alerts";
import { keyOf } from "../../Redux/storage/keys";
import { DAY, SECOND } from "../../Timekeeping/days";
import { clockTimeAt, instantOf } from "../../Timekeeping/zone";
import { freshScreenTime, inMemoryScreenTime } from "../inMemoryScreenTime";
import { asPropertyList, notificationCentre } from "../support/notificationCentre";
import { documentIn } from "../support/storedDocuments";

const ZONE = "Africa/Cairo";
const MORNING = instantOf(ZONE, "2027-01-07", "09:00");
const ONBOARDED = entriesOf({
  settings: settingsIn("Cairo", "en"),
  access: { authStatus: "approved", revocations: 0 },
  rules: { list: [sampleRule("prayers")], pause: null, lapsedIds: [] },
});

// The first test to mount the screens also compiles them.
jest.setTimeout(10 * 60 * SECOND);

let testing;

const press = (name) => testing.fireEvent.press(testing.screen.getByRole("button", { name }), { nativeEvent: {} });

/** Loads index.ts as iOS does, with stand-ins only where it reaches native code. */
const loadBundle = async (entries = {}, { launchUrl = null } = {}) => {
  jest.resetModules();
  testing = jest.requireActual("@testing-library/react-native/pure");
  jest.useFakeTimers({ now: MORNING });
  const centre = notificationCentre();
  const { service } = inMemoryScreenTime({ now: Date.now, initial: { ...freshScreenTime(), status: "approved" } });
  const schedule = jest.fn((blocks, look, reserve) =>
    service.scheduleOccurrences(blocks, look, { ...reserve, days: reserve.days.map((day) => JSON.parse(day)) }),
  );
  const alarms = new Map();
  const widgets = { isLoaded: false, timeline: [] };
  class Widget {
    updateTimeline = (timeline) => (widgets.timeline = asPropertyList(timeline));
  }
  const ours = {
    MawqutAlarm: {
      getPermission: async () => "granted",
      list: async () => [...alarms.keys()],
      schedule: async (id, ...rest) => void alarms.set(id, rest),
    },
    get ExpoWidgets() {
      widgets.isLoaded = true;
      return { Widget };
    },
    MawqutScreenTime: {
      ...service,
      scheduleOccurrences: schedule,
      uptime: () => performance.now(),
      addListener: () => ({ remove: () => {} }),
    },
    StoreBilling: { currentEntitlement: async () => "unknown" },
  };
  const [registerRootComponent, defineTask, registerTaskAsync, hide] = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
  const replace = (library, parts) => jest.doMock(library, () => ({ ...jest.requireActual(library), ...parts }));

  replace("expo", {
    registerRootComponent,
    requireNativeModule: (name) => ours[name] ?? jest.requireActual("expo").requireNativeModule(name),
  });
  replace("expo-localization", { getCalendars: () => [{ timeZone: ZONE, uses24hourClock: true, firstWeekday: 7 }] });
  replace("expo-splash-screen", { hide });
  jest.doMock("expo-background-task", () => ({ registerTaskAsync, BackgroundTaskResult: { Success: 1, Failed: 2 } }));
  jest.doMock("react-native-restart", () => ({ getReason: async () => null }));
  jest.doMock("expo-task-manager", () => ({ defineTask }));
  jest.doMock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
  );
  const storage = jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock");
  jest.doMock("@react-native-async-storage/async-storage", () => storage);
  await storage.multiSet(Object.entries(entries));

  const { AppState, Linking } = jest.requireActual("react-native");
  AppState.currentState = "background";
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  jest.requireActual("../../index");

  const settled = async (work) => (await Promise.all([work, jest.advanceTimersByTimeAsync(2 * SECOND)]))[0];
  return {
    centre,
    storage,
    schedule,
    hide,
    alarms,
    widgets,
    shielding: async () => (await service.getReport()).shieldingIds,
    sendLink: (url) => Linking.addEventListener.mock.calls[0][1]({ url }),
    /** Lets iOS show what is due by this time, and then taps one notification. */
    tapAt: (time, id, button, day = "2027-01-07") => {
      jest.setSystemTime(instantOf(ZONE, day, time));
      centre.deliverDue();
      return testing.act(() => settled(centre.tap(centre.delivered.get(id), { button })));
    },
    openScreens: async () => {
      AppState.currentState = "active";
      testing.render(jest.requireActual("react").createElement(registerRootComponent.mock.lastCall[0]));
      expect(hide).not.toHaveBeenCalled();
      await testing.act(settled);
    },
    runBackgroundTask: () => {
      const [, task] = defineTask.mock.calls.find(([name]) => name === registerTaskAsync.mock.lastCall[0]);
      return testing.act(() => settled(task()));
    },
  };
};

afterEach(() => {
  testing.cleanup();
  jest.clearAllTimers();
});

describe("starting from index.ts", () => {
  test("a fresh install hides the splash over the language choice", async () => {
    const { openScreens, hide } = await loadBundle();
    await openScreens();
    expect(testing.screen.getByRole("button", { name: "العربية" })).toBeTruthy();
    expect(hide).toHaveBeenCalledTimes(1);
  });

  test("a returning user sees Home with today's times", async () => {
    await (await loadBundle(ONBOARDED)).openScreens();
    expect(testing.screen.getAllByText(/12:01/)).not.toHaveLength(0);
  });

  test("the shield's notification leads to Completion, where praying lifts the block", async () => {
    const { centre, openScreens, runBackgroundTask, schedule } = await loadBundle(ONBOARDED);
    await openScreens();
    jest.setSystemTime(instantOf(ZONE, "2027-01-07", "12:05"));
    await runBackgroundTask();
    const shielding = async () => (await schedule.mock.results.at(-1).value).shieldingIds;
    expect(await shielding()).toHaveLength(1);

    await testing.act(async () => centre.tap({ identifier: "shield", content: { data: {} } }));
    press("I prayed");
    await testing.act(() => jest.advanceTimersByTimeAsync(SECOND));
    expect(await shielding()).toEqual([]);
  });

  test("notifications show while the app is in front", async () => {
    const { centre } = await loadBundle();
    expect(await centre.present({ identifier: "shield", content: {} })).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe("a prayer's reminder, through expo-notifications and back", () => {
  const DHUHR = "prayer_2027-01-07_dhuhr";
  const titlesOf = (buttons) => buttons.map(({ buttonTitle }) => buttonTitle);
  const marksIn = async (storage) =>
    documentIn(new Map(await storage.multiGet(await storage.getAllKeys())), "prayers").days["2027-01-07"].map(
      ({ prayer }) => prayer,
    );

  test('"I prayed" before there is a screen marks it, lifts its block and fills its star', async () => {
    const { centre, runBackgroundTask, openScreens, tapAt, shielding, storage, widgets } = await loadBundle(ONBOARDED);
    await runBackgroundTask();
    const request = centre.pending.get(DHUHR);
    expect(request.content).toMatchObject({
      title: "It is time for Dhuhr",
      sound: true,
      interruptionLevel: "timeSensitive",
    });
    expect(titlesOf(centre.buttonsOf(request))).toEqual(["I prayed", "Later"]);

    await tapAt("12:10", DHUHR, "I prayed");
    expect(await shielding()).toHaveLength(1);
    await openScreens();
    await testing.act(() => jest.advanceTimersByTimeAsync(SECOND));
    expect([await marksIn(storage), await shielding()]).toEqual([["dhuhr"], []]);
    expect(widgets.timeline[0].props.face.stars[1].state).toBe("prayed");
  });

  test('"Later" opens the apps for 15 minutes, twice, and marking takes the last reminder away', async () => {
    const { centre, openScreens, tapAt, shielding } = await loadBundle(ONBOARDED);
    const comeback = () => [...centre.pending.values()].find(({ identifier }) => identifier.startsWith("return_"));
    await openScreens();
    await tapAt("12:10", DHUHR, "Later");
    expect(await shielding()).toEqual([]);
    expect(clockTimeAt(ZONE, comeback().trigger.timestamp)).toBe("12:25");
    await tapAt("12:26", comeback().identifier, "Later");
    expect(titlesOf(centre.buttonsOf(comeback()))).toEqual(["I prayed"]);

    jest.setSystemTime(instantOf(ZONE, "2027-01-07", "12:42"));
    centre.deliverDue();
    expect(centre.delivered.size).toBe(1);
    press("I prayed");
    await testing.act(() => jest.advanceTimersByTimeAsync(2 * SECOND));
    expect(centre.delivered.size).toBe(0);
  });

  test("yesterday's marks yesterday's prayer and says so, and the rest of that age are taken away", async () => {
    const { centre, openScreens, tapAt, shielding, storage } = await loadBundle(ONBOARDED);
    await openScreens();
    await tapAt("12:10", DHUHR, "I prayed", "2027-01-08");
    expect(await marksIn(storage)).toEqual(["dhuhr"]);
    expect(await shielding()).toEqual([expect.stringContaining("2027-01-08_dhuhr")]);
    expect(testing.screen.getByText("Dhuhr of Thursday 7 January is marked as prayed")).toBeTruthy();
    expect(["07_asr", "08_dhuhr"].map((id) => centre.delivered.has(`prayer_2027-01-${id}`))).toEqual([false, true]);
  });

  test.each(["I prayed", "Later"])("%s on Dhuhr's, during Asr, leaves Asr blocked", async (button) => {
    const { openScreens, tapAt, shielding, widgets } = await loadBundle(ONBOARDED);
    await openScreens();
    await tapAt("15:00", DHUHR, button);
    expect(await shielding()).toEqual([expect.stringContaining("asr")]);
    const [, dhuhr, asr] = widgets.timeline[0].props.face.stars;
    expect([dhuhr.state, asr.state]).toEqual([button === "Later" ? "plain" : "prayed", "owed"]);
  });

  test.each(["I prayed", "Later"])("%s does nothing once its rule has become Firm", async (button) => {
    const before = await loadBundle(ONBOARDED);
    await before.runBackgroundTask();
    jest.clearAllTimers();
    const rules = { list: [sampleRule("prayers", { firmness: "firm" })], pause: null, lapsedIds: [] };
    const { centre, openScreens, tapAt, shielding } = await loadBundle({ ...ONBOARDED, ...entriesOf({ rules }) });
    await openScreens();
    expect(centre.buttonsOf(centre.pending.get(DHUHR))).toEqual([]);
    centre.pending.set(DHUHR, before.centre.pending.get(DHUHR));
    await tapAt("12:30", DHUHR, button);
    expect(await shielding()).toHaveLength(1);
    expect(testing.screen.getByText(button === "Later" ? /cannot be put off/ : /only here in the app/)).toBeTruthy();
  });
});

test("a task's reminder goes through expo-notifications, and a tap on it opens Tasks", async () => {
  const task = {
    id: "t",
    title: "Call mother",
    dueTime: "10:30",
    repeatDaily: false,
    done: false,
    date: "2027-01-07",
    sortIndex: 0,
  };
  const { centre, openScreens, tapAt } = await loadBundle({
    ...ONBOARDED,
    ...entriesOf({ tasks: { live: [task], routines: [] } }),
  });
  await openScreens();
  const { content, trigger } = centre.pending.get("task_t_2027-01-07");
  expect(content).toMatchObject({ title: "Call mother", interruptionLevel: "active" });
  expect(trigger).toEqual({ type: "date", timestamp: Date.UTC(2027, 0, 7, 8, 30) });
  expect(testing.screen.queryByText("Call mother")).toBeNull();
  await tapAt("10:31", "task_t_2027-01-07");
  expect(testing.screen.getByText("Call mother")).toBeTruthy();
});

describe("outside the app", () => {
  test.each(["launch", "event"])("a link that comes before any screen, by %s, opens its own", async (way) => {
    const { openScreens, sendLink } = await loadBundle(ONBOARDED, {
      launchUrl: way === "launch" ? "mawqut://qibla" : null,
    });
    if (way === "event") sendLink("mawqut://qibla");
    await openScreens();
    expect(testing.screen.getByRole("heading", { name: "Qibla" })).toBeTruthy();
  });

  test("expo-widgets loads only for the first timeline, and the alarm reaches Swift", async () => {
    const initial = alerts.getInitialState();
    const entries = entriesOf({ alerts: { ...initial, alarm: { ...initial.alarm, isOn: true } } });
    const { runBackgroundTask, widgets, alarms } = await loadBundle({ ...ONBOARDED, ...entries });
    expect(widgets.isLoaded).toBe(false);
    await runBackgroundTask();
    expect(widgets.timeline[1]).toMatchObject({ timestamp: Date.UTC(2027, 0, 7, 10, 1), props: { isReversed: false } });
    expect([...alarms.values()][0]).toEqual([Date.UTC(2027, 0, 8, 3, 10), "Fajr is at 05:20", "Stop"]);
  });
});

describe("background refresh", () => {
  test("with no screen, it loads the rules, hands over blocks and reminders, and stores the times", async () => {
    const { runBackgroundTask, schedule, centre, storage } = await loadBundle(ONBOARDED);
    const starts = () => schedule.mock.lastCall[0].map(({ startsAt }) => startsAt);
    expect(await runBackgroundTask()).toBe(1);
    expect(clockTimeAt(ZONE, Math.min(...starts()))).toBe("12:01");
    expect(centre.pending.get("prayer_2027-01-07_dhuhr").trigger.timestamp).toBe(Math.min(...starts()));
    const entries = new Map(await storage.multiGet(await storage.getAllKeys()));
    expect(documentIn(entries, "prayerTimes").days["2027-01-07"].dhuhr).toBe(Math.min(...starts()));

    const reach = Math.max(...starts());
    jest.setSystemTime(MORNING + DAY);
    await runBackgroundTask();
    expect(Math.max(...starts())).toBeGreaterThan(reach);
  });

  test("it shares the screens' store, so it reads nothing again", async () => {
    const { runBackgroundTask, openScreens, storage } = await loadBundle(ONBOARDED);
    await openScreens();
    await runBackgroundTask();
    expect(storage.getItem.mock.calls.filter(([key]) => key === keyOf("rules"))).toHaveLength(1);
  });

  test("before the first unlock it changes nothing, and the next run catches up", async () => {
    const { runBackgroundTask, schedule, storage } = await loadBundle(ONBOARDED);
    storage.getAllKeys.mockRejectedValueOnce(new Error("The phone is locked"));
    await runBackgroundTask();
    expect(schedule).not.toHaveBeenCalled();
    expect(storage.setItem).not.toHaveBeenCalled();
    await runBackgroundTask();
    expect(schedule.mock.lastCall[0]).not.toHaveLength(0);
  });
});
