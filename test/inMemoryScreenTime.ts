import { LIMITS } from "../Blocking/kinds/kind";
import type { Scope } from "../Blocking/rule";
import type { AuthStatus, Lift, PickerText, ScreenTime, ScreenTimeReport } from "../Services/screenTime";
import { canBlock, isRegistered, playedUntil, standing, withoutPlan, woken } from "./screenTime/monitor";
import { freshScreenTime, storedDay, type ScreenTimeState } from "./screenTime/state";

export { freshScreenTime };

const TAP_LIFE = 120_000;
const ALWAYS_OPEN = ["phone", "mawqut"];

export const tokenFor = (apps: string[], grant = 0): string => (apps.length ? JSON.stringify({ grant, apps }) : "");

interface Options {
  now: () => number;
  isInBackground?: () => boolean;
  /** The user's answers to the system's two sheets. */
  askAccess: () => Promise<boolean>;
  askApps: (chosen: string[], scope: Scope, text: PickerText) => Promise<string[] | null>;
  initial?: ScreenTimeState;
  onChange?: (state: ScreenTimeState) => void;
}

export const inMemoryScreenTime = ({ now, isInBackground, askAccess, askApps, initial, onChange }: Options) => {
  let state = initial ?? freshScreenTime();
  const change = (changes: Partial<ScreenTimeState>) => {
    state = { ...state, ...changes };
    onChange?.(state);
  };
  const shieldListeners = new Set<(id: string) => void>();
  const statusListeners = new Set<(status: AuthStatus) => void>();

  // A press of the shield's button waits for a listener, as it does when it starts the app.
  let tap: { id: string; at: number } | null = null;
  const announceTap = () => {
    if (!tap || !shieldListeners.size) return;
    const { id, at } = tap;
    tap = null;
    if (Math.abs(now() - at) <= TAP_LIFE) shieldListeners.forEach((listener) => listener(id));
  };

  const appsIn = (token: string): string[] => {
    const { grant, apps } = JSON.parse(token || "{}");
    return grant === state.grant ? apps : [];
  };
  const current = () => {
    const played = playedUntil(state, now());
    if (played !== state) change(played);
    return state;
  };
  /** Wakes before the change too, so that what has already passed is judged by the plan that it passed under. */
  const wakeWith = (changes: () => Partial<ScreenTimeState>, by: "app" | "shield" = "app") => {
    const how = { raises: by === "shield" || !isInBackground?.(), registers: by === "app" || state.topUps === "work" };
    state = woken(current(), now(), { ...how, raises: false });
    change({ ...woken({ ...state, ...changes() }, now(), how), playedTo: now() });
  };
  const withLifts = (ids: string[], outcome: Lift["outcome"]) => ({
    lifted: [
      ...state.lifted,
      ...ids.filter((id) => !state.lifted.some((lift) => lift.id === id)).map((id) => ({ id, outcome, at: now() })),
    ],
  });

  const report = (): ScreenTimeReport => {
    const { stores, lifted, journal, accessLostAt, gap, errors } = current();
    const coming = standing(state, now()).filter(canBlock);
    return {
      scheduledIds: coming.filter((block) => isRegistered(state, block)).map(({ id }) => id),
      shieldingIds: stores.map(({ id }) => id),
      coveredUntil: coming.find((block) => !isRegistered(state, block))?.startsAt ?? null,
      lifted,
      journal,
      accessLostAt,
      gap,
      errors,
    };
  };

  const call =
    <Args extends unknown[], Result>(work: (...args: Args) => Result | Promise<Result>) =>
    async (...args: Args): Promise<Result> => {
      if (state.behaviour === "hangs") return new Promise(() => {});
      if (state.behaviour === "fails") throw new Error("Screen Time failed");
      return work(...args);
    };
  const needAccess = () => {
    if (state.status !== "approved") throw new Error("Screen Time access is not approved");
  };

  const setStatus = (status: AuthStatus) => {
    const isRevoked = current().status === "approved" && status !== "approved";
    change({
      status,
      ...(isRevoked && { grant: state.grant + 1, activities: [], hasDailyActivity: false, stores: [] }),
    });
  };

  const service: ScreenTime = {
    requestAuthorization: call(async () => {
      if (state.status !== "approved") setStatus((await askAccess()) ? "approved" : "denied");
      return state.status;
    }),
    getAuthStatus: call(() => state.status),
    presentPicker: call(async (token, scope, text) => {
      needAccess();
      let apps: string[] | null = appsIn(token);
      do apps = await askApps(apps, scope, text);
      while (apps && apps.length > LIMITS.selections);
      return apps && { token: tokenFor(apps, state.grant), count: apps.length };
    }),
    scheduleOccurrences: call((blocks, shield, { rules, days, endsAt }) => {
      needAccess();
      const reserve = { rules, endsAt, days: days.filter((day) => day.length).map((day) => storedDay(day)) };
      wakeWith(() => ({ blocks, shield, reserve, hasDailyActivity: true }));
      return report();
    }),
    lift: call((id, outcome) => wakeWith(() => withLifts([id], outcome))),
    postpone: call((ids, until) =>
      wakeWith(() => ({
        postponed: [
          ...state.postponed.filter(({ id }) => !ids.includes(id)),
          ...ids.map((id) => ({ id, at: now(), until })),
        ],
      })),
    ),
    forget: call((ids) => {
      const [{ lifted, journal, postponed }, gone] = [current(), new Set(ids)];
      const stays = ({ id }: { id: string }) => !gone.has(id);
      change({
        lifted: lifted.filter(stays),
        postponed: postponed.filter(stays),
        journal: journal.filter((entry) => stays(entry) || entry.shieldedSince !== null),
      });
    }),
    cancelAll: call(() => wakeWith(() => withoutPlan(state, now()))),
    getReport: call(() => (wakeWith(() => ({})), report())),
    onShieldShown: (listener) => (shieldListeners.add(listener), announceTap(), () => shieldListeners.delete(listener)),
    onAuthorizationChanged: (listener) => (statusListeners.add(listener), () => statusListeners.delete(listener)),
  };

  return {
    service,
    state: current,
    report,
    setBehaviour: (behaviour: ScreenTimeState["behaviour"]) => change({ behaviour }),
    setFaults: (faults: Partial<Pick<ScreenTimeState, "callbacks" | "topUps">>) => (current(), change(faults)),
    /** Grants, denies or revokes in the phone's Settings. An app in the background hears no event. */
    setStatus: (status: AuthStatus, { silently = false } = {}) => {
      setStatus(status);
      if (!silently) statusListeners.forEach((listener) => listener(status));
    },
    isShielded: (app: string) =>
      !ALWAYS_OPEN.includes(app) &&
      current().stores.some(({ token, scope }) => appsIn(token).includes(app) === (scope === "selected")),
    /** Like the real shield, it names every running block: it cannot tell which of them holds this app. */
    shieldTitle: () => [...new Set(current().stores.map(({ title }) => title))].join(state.shield?.separator),
    nextStart: () => standing(current(), now()).find(({ startsAt }) => startsAt > now())?.startsAt,
    pressShieldButton: () => {
      wakeWith(() => ({}), "shield");
      tap = { id: state.stores[0]?.id ?? "", at: now() };
      announceTap();
    },
    /** "I prayed" where the shield has it, and otherwise "Close". */
    pressSecondButton: () =>
      wakeWith(
        () =>
          withLifts(state.stores.find(({ prayed }) => prayed && prayed.from <= now())?.prayed?.ids ?? [], "completed"),
        "shield",
      ),
  };
};

export type InMemoryScreenTime = ReturnType<typeof inMemoryScreenTime>;

/*
Screen Time for tests and the preview: the same methods as the native module, within the same limits.
screenTimeScenarios.json holds both to the same behaviour.
*/
