import { HOUR, MINUTE } from "../../Timekeeping/days";
import { notificationCentre } from "../support/notificationCentre";

jest.mock("../../modules/screen-time", () => ({ uptime: () => performance.now() }));

const NOW = Date.UTC(2027, 0, 7, 9);
const DHUHR = { date: "2027-01-07", prayer: "dhuhr", dueAt: NOW + HOUR };
const SHIELDS = { identifier: "shield", content: { title: "Dhuhr", body: "Tap to open", data: {} } };

let centre;
let reminders;
let schedule;
let cancel;

const reminder = (id, changes) => ({ id, at: NOW + HOUR, title: id, body: "Cairo", screen: "Home", ...changes });
const replaceAll = (wanted, labels = { prayed: "I prayed", later: "Later" }) => reminders.replaceAll(wanted, labels);
const screensOf = (listener) => listener.mock.calls.map(([{ screen }]) => screen);
const pendingIds = () => [...centre.pending.keys()].sort();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW }).resetModules();
  centre = notificationCentre();
  ({ scheduleNotificationAsync: schedule, cancelScheduledNotificationAsync: cancel } = centre.scheduler);
  ({ reminders } = jest.requireActual("../../Services/Phone/reminders"));
});

describe("replacing", () => {
  test("schedules an instant, never calendar fields", async () => {
    await replaceAll([reminder("dhuhr")]);
    const { content, trigger } = centre.pending.get("dhuhr");
    expect(content).toMatchObject({ title: "dhuhr", body: "Cairo", sound: true });
    expect(trigger).toEqual({ type: "date", timestamp: NOW + HOUR });
  });

  test("changes only what differs", async () => {
    await replaceAll(["same", "gone", "at", "title", "body", "screen"].map((id) => reminder(id)));
    schedule.mockClear();
    await replaceAll([
      reminder("same"),
      reminder("at", { at: NOW + 2 * HOUR }),
      reminder("title", { title: "الظهر" }),
      reminder("body", { body: "London" }),
      reminder("screen", { screen: "Tasks" }),
      reminder("new"),
    ]);
    expect(cancel.mock.calls).toEqual([["gone"]]);
    expect(schedule.mock.calls.map(([identifier]) => identifier)).toEqual(["at", "title", "body", "screen", "new"]);
  });

  test("takes effect in the order called, however slow the first call", async () => {
    centre.scheduler.getAllScheduledNotificationsAsync.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, MINUTE, [])),
    );
    const calls = ["first", "second"].map((id) => replaceAll([reminder(id)]));
    await Promise.all([...calls, jest.runAllTimersAsync()]);
    expect(pendingIds()).toEqual(["second"]);
  });

  test("reports a refused reminder, keeps the others, and makes it up next time", async () => {
    const wanted = [reminder("asr"), reminder("dhuhr")];
    schedule.mockRejectedValueOnce(new Error("refused"));
    await expect(replaceAll(wanted)).rejects.toThrow("refused");
    expect(pendingIds()).toEqual(["dhuhr"]);
    await replaceAll(wanted);
    expect(pendingIds()).toEqual(["asr", "dhuhr"]);
  });

  test("skips a reminder whose time has passed", async () => {
    await replaceAll([reminder("past", { at: NOW }), reminder("dhuhr")]);
    expect(pendingIds()).toEqual(["dhuhr"]);
  });

  test("gives iOS a minute to show a reminder that has just fallen due", async () => {
    await replaceAll([reminder("dhuhr")]);
    jest.setSystemTime(NOW + HOUR + 300);
    await replaceAll([]);
    expect(pendingIds()).toEqual(["dhuhr"]);
    jest.setSystemTime(NOW + HOUR + MINUTE);
    await replaceAll([]);
    expect(pendingIds()).toEqual([]);
  });

  test("leaves a prayer's reminder as it is, until its buttons or sound change", async () => {
    const dhuhr = reminder("dhuhr", { prayer: DHUHR, actions: ["prayed", "later"], isTimeSensitive: true });
    for (const changes of [{}, {}, { actions: ["later"] }, { actions: ["later"], isSilent: true }])
      await replaceAll([{ ...dhuhr, ...changes }]);
    expect(schedule).toHaveBeenCalledTimes(3);
    expect(centre.pending.get("dhuhr").content).toMatchObject({ sound: false, interruptionLevel: "timeSensitive" });
  });

  test("takes over the reminders of release 1", async () => {
    for (const identifier of ["kept", "gone"]) {
      centre.pending.set(identifier, {
        identifier,
        content: { title: identifier, body: "Cairo", data: { at: NOW + HOUR, screen: "Home" } },
      });
    }
    await replaceAll([reminder("kept", { prayer: DHUHR, actions: ["prayed"] })]);
    expect(pendingIds()).toEqual(["kept"]);
    expect(centre.buttonsOf(centre.pending.get("kept"))).toHaveLength(1);
  });

  test("gives the buttons the app's language, and has each open the app", async () => {
    const wanted = [reminder("dhuhr", { prayer: DHUHR, actions: ["prayed", "later"] })];
    await replaceAll(wanted);
    await replaceAll(wanted, { prayed: "صلّيت", later: "لاحقًا" });
    expect(centre.buttonsOf(centre.pending.get("dhuhr"))).toMatchObject(
      ["صلّيت", "لاحقًا"].map((buttonTitle) => ({ buttonTitle, options: { opensAppToForeground: true } })),
    );
  });

  test("leaves Screen Time's notifications alone, also the warning that release 1 scheduled", async () => {
    centre.pending.set("coverage", { identifier: "coverage", content: { data: { at: NOW + HOUR, screen: "Home" } } });
    centre.pending.set("shield", SHIELDS);
    await replaceAll([]);
    expect(pendingIds()).toEqual(["coverage", "shield"]);
  });

  test.each(["denied", "undetermined"])("while %s, it cancels but neither schedules nor asks", async (status) => {
    await replaceAll([reminder("old")]);
    centre.status = status;
    await replaceAll([reminder("new")]);
    expect(pendingIds()).toEqual([]);
    expect(await reminders.getPermission()).toBe(status);
    expect(centre.requestPermission).not.toHaveBeenCalled();
  });
});

describe("a tap", () => {
  const taskRequest = async () => {
    await replaceAll([reminder("task", { screen: "Tasks" })]);
    return centre.pending.get("task");
  };

  test("leads to the reminder's screen, until listening stops", async () => {
    const [request, listener] = [await taskRequest(), jest.fn()];
    const stop = reminders.onOpened(listener);
    centre.tap(request);
    stop();
    centre.tap(SHIELDS);
    expect(screensOf(listener)).toEqual(["Tasks"]);
  });

  test.each([{}, null, { at: NOW, screen: "Settings" }])("leads to Completion each time it carries %j", (data) => {
    const listener = jest.fn();
    reminders.onOpened(listener);
    centre.tap({ ...SHIELDS, content: { data } }, { date: NOW });
    centre.tap({ ...SHIELDS, content: { data } }, { date: NOW + MINUTE });
    expect(screensOf(listener)).toEqual(["Completion", "Completion"]);
  });

  test("on the warning that blocking runs out leads Home", () => {
    const listener = jest.fn();
    reminders.onOpened(listener);
    centre.tap({ identifier: "coverage", content: { data: {} } });
    expect(screensOf(listener)).toEqual(["Home"]);
  });

  test("that launched the app is delivered once, even if its event follows or the screens remount", async () => {
    const [request, listener] = [await taskRequest(), jest.fn()];
    centre.tap(request);
    const stop = reminders.onOpened(listener);
    expect(screensOf(listener)).toEqual(["Tasks"]);
    centre.tap(request);
    stop();
    reminders.onOpened(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
