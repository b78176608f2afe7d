import { entriesOf, sampleRule, settingsIn } from "../../dev/sample/sampleData";
import { keyOf } from "../../Redux/storage/keys";
import { DAY, SECOND } from "../../Timekeeping/days";
import { clockTimeAt, instantOf } from "../../Timekeeping/zone";
import { freshScreenTime, inMemoryScreenTime } from "../inMemoryScreenTime";
import { notificationCentre } from "../support/notificationCentre";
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

/** Loads index.ts as iOS does, with stand-ins only where it reaches native code. */
const loadBundle = async (entries = {}) => {
  jest.resetModules();
  testing = jest.requireActual("@testing-library/react-native/pure");
  jest.useFakeTimers({ now: MORNING });
  const centre = notificationCentre();
  const { service } = inMemoryScreenTime({ now: Date.now, initial: { ...freshScreenTime(), status: "approved" } });
  const schedule = jest.fn((blocks, look, reserve) =>
    service.scheduleOccurrences(blocks, look, { ...reserve, days: reserve.days.map((day) => JSON.parse(day)) }),
  );
  const ours = {
    MawqutScreenTime: { ...service, scheduleOccurrences: schedule, addListener: () => ({ remove: () => {} }) },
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
  jest.doMock("expo-task-manager", () => ({ defineTask }));
  jest.doMock("expo-notifications", () => centre.library);
  jest.doMock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
  );
  const storage = jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock");
  jest.doMock("@react-native-async-storage/async-storage", () => storage);
  await storage.multiSet(Object.entries(entries));

  const { AppState } = jest.requireActual("react-native");
  AppState.currentState = "background";
  jest.requireActual("../../index");

  const settled = async (work) => (await Promise.all([work, jest.advanceTimersByTimeAsync(2 * SECOND)]))[0];
  return {
    centre,
    storage,
    schedule,
    hide,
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
    testing.fireEvent.press(testing.screen.getByRole("button", { name: "I prayed" }));
    await testing.act(() => jest.advanceTimersByTimeAsync(SECOND));
    expect(await shielding()).toEqual([]);
  });

  test("notifications show while the app is in front", async () => {
    const { centre } = await loadBundle();
    expect(await centre.handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe("background refresh", () => {
  test("with no screen, it loads the rules, hands over blocks and reminders, and stores the plan", async () => {
    const { runBackgroundTask, schedule, centre, storage } = await loadBundle(ONBOARDED);
    const starts = () => schedule.mock.lastCall[0].map(({ startsAt }) => startsAt);
    expect(await runBackgroundTask()).toBe(1);
    expect(clockTimeAt(ZONE, Math.min(...starts()))).toBe("12:01");
    expect(centre.pending.get("prayer_2027-01-07_dhuhr").trigger.date).toBe(Math.min(...starts()));
    const entries = new Map(await storage.multiGet(await storage.getAllKeys()));
    expect(JSON.stringify(documentIn(entries, "occurrences"))).toContain(schedule.mock.lastCall[0][0].id);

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
