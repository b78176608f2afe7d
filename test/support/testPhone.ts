import { PLACES } from "../../dev/phone/places";
import { entriesOf, settingsIn } from "../../dev/sample/sampleData";
import { selectUpcoming } from "../../Redux/selectors/occurrences";
import { parseKey } from "../../Redux/storage/keys";
import { createApp } from "../../Redux/store";
import { instantOf } from "../../Timekeeping/zone";
import { freshScreenTime, inMemoryScreenTime } from "../inMemoryScreenTime";
import { freshAlarms, inMemoryAlarms } from "./inMemoryAlarms";
import { documentIn } from "./storedDocuments";

/**
 * A phone with no screen, on which the real store runs, stops and starts again. It needs Jest's fake timers.
 * Its day is Thursday 7 January 2027 in Cairo: Fajr 5:20, Dhuhr 12:01, Asr 14:52, Maghrib 17:11, Isha 18:33.
 */
export const testPhone = ({ at = "2027-01-07T09:00", place = "Cairo", rules = [], documents = {}, entries } = {}) => {
  const onboarded = {
    settings: settingsIn(place, "en"),
    access: { authStatus: "approved", revocations: 0 },
    rules: { list: rules, pause: null, lapsedIds: [] },
  };
  let run;
  let ids = 0;

  const phone = {
    zone: PLACES[place].zone,
    now: instantOf(PLACES[place].zone, ...at.split("T")),
    elapsed: 0,
    presence: "active",
    entitlement: "unknown",
    fix: null,
    reminders: [],
    alarms: freshAlarms(),
    alarmService: inMemoryAlarms({
      now: () => phone.now,
      ask: async () => true,
      read: () => phone.alarms,
      write: (alarms) => (phone.alarms = alarms),
    }).service,
    widgets: [],
    widgetService: { replaceTimeline: async (entries) => void (phone.widgets = entries) },
    entries: new Map(Object.entries(entries ?? entriesOf({ ...onboarded, ...documents }))),
    /** The direction of the next run. */
    isRtl: false,
    /** The file last shared, which is also the one that gets chosen. */
    file: null,
    /** The key of every write so far, copies aside. */
    writes: [],
    /** Awaited before each read or write, with its key. They can throw, wait or stop the app. */
    beforeRead: () => {},
    beforeWrite: () => {},
    screenTime: inMemoryScreenTime({
      now: () => phone.now,
      isInBackground: () => phone.presence === "background",
      askAccess: async () => true,
      askApps: async () => ["instagram"],
      initial: { ...freshScreenTime(), status: "approved" },
    }),

    state: () => run.store.getState(),
    stored: (name) => documentIn(phone.entries, name),
    /** Those begun and those to come. */
    occurrences: () => [...phone.state().occurrences.live, ...selectUpcoming(phone.state())],
    settle: () => jest.runAllTimersAsync(),
    dispatch: (action) => run.store.dispatch(action),
    /** Gives the action's result once all is quiet, or nothing if the app stopped first. */
    act: async (action) => {
      const [result, quiet] = [phone.dispatch(action), phone.settle()];
      return Promise.race([result, quiet]).finally(() => quiet);
    },

    /** Nothing that a stopped app had under way reaches the phone. */
    stop: () => run && (run.isStopped = true),
    isRunning: () => !!run && !run.isStopped,
    launch: async (migrations) => {
      phone.stop();
      const own = (run = { isStopped: false, ticks: new Set(), presenceListeners: new Set() });
      Object.assign(own, createApp(servicesFor(own), migrations));
      void own.refresh();
      await phone.settle();
    },
    setClock: (to) => {
      phone.now = typeof to === "string" ? instantOf(phone.zone, ...to.split("T")) : to;
      if (phone.isRunning() && phone.presence === "active") run.ticks.forEach((tick) => tick());
      return phone.settle();
    },
    setPresence: (presence) => {
      phone.presence = presence;
      if (phone.isRunning()) run.presenceListeners.forEach((listener) => listener(presence));
      return phone.settle();
    },
  };

  const servicesFor = (own) => {
    const whileRunning = (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, call]) => [
          name,
          (...args) => (own.isStopped ? new Promise(() => {}) : call(...args)),
        ]),
      );
    const write = async (key, change) => {
      await phone.beforeWrite(key);
      if (own.isStopped) return new Promise(() => {});
      if (!parseKey(key)?.isCopy) phone.writes.push(key);
      change();
    };
    const read = async (key, value) => (await phone.beforeRead(key), value());

    return {
      screenTime: whileRunning({
        ...phone.screenTime.service,
        onAuthorizationChanged: (listener) => {
          const stop = phone.screenTime.service.onAuthorizationChanged((status) =>
            own.isStopped ? stop() : listener(status),
          );
          return stop;
        },
      }),
      storage: whileRunning({
        getAllKeys: () => read("", () => [...phone.entries.keys()]),
        getItem: (key) => read(key, () => phone.entries.get(key) ?? null),
        setItem: (key, value) => write(key, () => phone.entries.set(key, value)),
        removeItem: (key) => write(key, () => phone.entries.delete(key)),
      }),
      reminders: whileRunning({
        getPermission: async () => "granted",
        replaceAll: async (reminders) => void (phone.reminders = reminders),
        dismiss: async () => {},
      }),
      alarms: whileRunning(phone.alarmService),
      widgets: whileRunning(phone.widgetService),
      purchases: { currentEntitlement: async () => phone.entitlement },
      clock: {
        now: () => phone.now,
        elapsed: () => phone.elapsed,
        everySecond: (tick) => (own.ticks.add(tick), () => own.ticks.delete(tick)),
      },
      device: {
        regional: () => ({ zone: phone.zone, uses24Hour: true, firstWeekday: 6 }),
        presence: () => phone.presence,
        onPresenceChange: (listener) => (
          own.presenceListeners.add(listener),
          () => own.presenceListeners.delete(listener)
        ),
        newId: () => `id-${++ids}`,
      },
      location: {
        isPermitted: async () => !!phone.fix,
        requestPermission: async () => !!phone.fix,
        locate: async () => phone.fix,
      },
      haptics: { tap: () => {}, success: () => {} },
      layout: {
        isRtl: phone.isRtl,
        mirrorsControls: true,
        slidersRunRtl: () => false,
        setDirection: (isRtl) => (phone.isRtl = isRtl),
      },
      files: {
        share: async (name, text) => (phone.file = { name, size: Buffer.byteLength(text), text: async () => text }),
        choose: async () => phone.file,
      },
    };
  };

  return phone;
};
