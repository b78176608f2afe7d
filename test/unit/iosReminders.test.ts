import { HOUR, MINUTE } from "../../Timekeeping/days";
import { notificationCentre } from "../support/notificationCentre";

const NOW = Date.UTC(2027, 0, 7, 9);
const SHIELDS = { identifier: "shield", content: { title: "Dhuhr", body: "Tap to open", data: {} } };

let centre;
let reminders;
let schedule;
let cancel;

const reminder = (id, changes) => ({ id, at: NOW + HOUR, title: id, body: "Cairo", screen: "Home", ...changes });
const pendingIds = () => [...centre.pending.keys()].sort();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW }).resetModules();
  centre = notificationCentre();
  ({ scheduleNotificationAsync: schedule, cancelScheduledNotificationAsync: cancel } = centre.library);
  jest.doMock("expo-notifications", () => centre.library);
  ({ reminders } = jest.requireActual("../../Services/Phone/reminders"));
});

describe("replacing", () => {
  test("schedules an instant, never calendar fields", async () => {
    await reminders.replaceAll([reminder("dhuhr")]);
    const { content, trigger } = centre.pending.get("dhuhr");
    expect(content).toMatchObject({ title: "dhuhr", body: "Cairo", sound: true });
    expect(trigger).toEqual({ type: "date", date: NOW + HOUR });
  });

  test("changes only what differs", async () => {
    await reminders.replaceAll(["same", "gone", "at", "title", "body", "screen"].map((id) => reminder(id)));
    schedule.mockClear();
    await reminders.replaceAll([
      reminder("same"),
      reminder("at", { at: NOW + 2 * HOUR }),
      reminder("title", { title: "الظهر" }),
      reminder("body", { body: "London" }),
      reminder("screen", { screen: "Tasks" }),
      reminder("new"),
    ]);
    expect(cancel.mock.calls).toEqual([["gone"]]);
    expect(schedule.mock.calls.map(([{ identifier }]) => identifier)).toEqual(["at", "title", "body", "screen", "new"]);
  });

  test("takes effect in the order called, however slow the first call", async () => {
    centre.library.getAllScheduledNotificationsAsync.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, MINUTE, [])),
    );
    const calls = ["first", "second"].map((id) => reminders.replaceAll([reminder(id)]));
    await Promise.all([...calls, jest.runAllTimersAsync()]);
    expect(pendingIds()).toEqual(["second"]);
  });

  test("reports a refused reminder, keeps the others, and makes it up next time", async () => {
    const wanted = [reminder("asr"), reminder("dhuhr")];
    schedule.mockRejectedValueOnce(new Error("refused"));
    await expect(reminders.replaceAll(wanted)).rejects.toThrow("refused");
    expect(pendingIds()).toEqual(["dhuhr"]);
    await reminders.replaceAll(wanted);
    expect(pendingIds()).toEqual(["asr", "dhuhr"]);
  });

  test("skips a reminder whose time has passed", async () => {
    await reminders.replaceAll([reminder("past", { at: NOW }), reminder("dhuhr")]);
    expect(pendingIds()).toEqual(["dhuhr"]);
  });

  test("gives iOS a minute to show a reminder that has just fallen due", async () => {
    await reminders.replaceAll([reminder("dhuhr")]);
    jest.setSystemTime(NOW + HOUR + 300);
    await reminders.replaceAll([]);
    expect(pendingIds()).toEqual(["dhuhr"]);
    jest.setSystemTime(NOW + HOUR + MINUTE);
    await reminders.replaceAll([]);
    expect(pendingIds()).toEqual([]);
  });

  test("leaves the shield's notification alone", async () => {
    centre.pending.set("shield", SHIELDS);
    await reminders.replaceAll([]);
    expect(pendingIds()).toEqual(["shield"]);
  });

  test.each(["denied", "undetermined"])("while %s, it cancels but neither schedules nor asks", async (status) => {
    await reminders.replaceAll([reminder("old")]);
    centre.status = status;
    await reminders.replaceAll([reminder("new")]);
    expect(pendingIds()).toEqual([]);
    expect(await reminders.getPermission()).toBe(status);
    expect(centre.library.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("a tap", () => {
  const taskRequest = async () => {
    await reminders.replaceAll([reminder("task", { screen: "Tasks" })]);
    return centre.pending.get("task");
  };

  test("leads to the reminder's screen, until listening stops", async () => {
    const [request, listener] = [await taskRequest(), jest.fn()];
    const stop = reminders.onOpened(listener);
    centre.tap(request);
    stop();
    centre.tap(SHIELDS);
    expect(listener.mock.calls).toEqual([["Tasks"]]);
  });

  test.each([{}, null, { at: NOW, screen: "Settings" }])("leads to Completion each time it carries %j", (data) => {
    const listener = jest.fn();
    reminders.onOpened(listener);
    centre.tap({ ...SHIELDS, content: { data } }, NOW);
    centre.tap({ ...SHIELDS, content: { data } }, NOW + MINUTE);
    expect(listener.mock.calls).toEqual([["Completion"], ["Completion"]]);
  });

  test("that launched the app is delivered once, even if its event follows or the screens remount", async () => {
    const [request, listener] = [await taskRequest(), jest.fn()];
    centre.tap(request);
    const stop = reminders.onOpened(listener);
    expect(listener.mock.calls).toEqual([["Tasks"]]);
    centre.tap(request);
    stop();
    reminders.onOpened(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
