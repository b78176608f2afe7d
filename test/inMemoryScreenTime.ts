import { LIMITS } from "../Blocking/kinds/kind";
import type { Scope } from "../Blocking/rule";
import type { AuthStatus, Lift, PickerText, ScreenTime, ScreenTimeReport } from "../Services/screenTime";
import { activityEnding } from "./screenTime/activities";
import { standing, withPlan } from "./screenTime/blocks";
import { latestGap } from "./screenTime/coverage";
import { journalOf } from "./screenTime/journal";
import {
  hasLostAccess,
  playedUntil,
  reconciled,
  withLossNoticed,
  withoutFuture,
  withoutPlan,
  woken,
} from "./screenTime/monitor";
import { faceOf, idsLiftedBySecondButton } from "./screenTime/shield";
import { freshScreenTime, type ScreenTimeState } from "./screenTime/state";

export { freshScreenTime };

const TAP_LIFE = 120_000;
const ALWAYS_OPEN = ["phone", "mawqut"];

export const tokenFor = (apps: string[], grant = 0): string => (apps.length ? JSON.stringify({ grant, apps }) : "");

interface Options {
  now: () => number;
  zone?: () => string;
  isInBackground?: () => boolean;
  /** The user's answers to the system's two sheets. */
  askAccess: () => Promise<boolean>;
  askApps: (chosen: string[], scope: Scope, text: PickerText) => Promise<string[] | null>;
  initial?: ScreenTimeState;
  onChange?: (state: ScreenTimeState) => void;
}

export const inMemoryScreenTime = ({
  now,
  zone = () => "UTC",
  isInBackground,
  askAccess,
  askApps,
  initial,
  onChange,
}: Options) => {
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
    const played = playedUntil(state, now(), zone());
    if (played !== state) change(played);
    return state;
  };
  const settle = (next: ScreenTimeState) => change({ ...next, playedTo: now() });
  const reconcile = (next: ScreenTimeState) => settle(reconciled(next, now(), !isInBackground?.()));
  const wakeApp = (next: ScreenTimeState) =>
    settle(woken(next, now(), { zone: zone(), raises: !isInBackground?.(), registers: true }));
  const wakeExtension = (next: ScreenTimeState) =>
    settle(woken(next, now(), { zone: zone(), raises: true, registers: next.topUps === "work" }));
  const corrected = () => withoutFuture(current(), now());
  /** What has ended is judged by the plan that it ended under. */
  const beforeNewPlan = () => reconciled(withLossNoticed(current(), now()), now(), false);

  const withLifts = (ids: string[], outcome: Lift["outcome"]) => {
    const before = corrected();
    const fresh = [...new Set(ids)].filter((id) => !before.lifted.some((lift) => lift.id === id));
    return { ...before, lifted: [...before.lifted, ...fresh.map((id) => ({ id, outcome, at: now() }))] };
  };

  const report = (): ScreenTimeReport => {
    const { stores, lifted, accessLostAt, coverage, errors } = current();
    const coming = standing(state, now());
    return {
      scheduledIds: coming.filter(({ span }) => activityEnding(state, span, now())).map(({ block }) => block.id),
      shieldingIds: stores.map(({ id }) => id),
      coveredUntil: coming.find(({ span }) => !activityEnding(state, span, now()))?.span[0] ?? null,
      lifted,
      journal: journalOf(state),
      accessLostAt,
      gap: latestGap(coverage, now()),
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
    scheduleOccurrences: call((blocks, shield, reserve) => {
      const wasLossUnknown = hasLostAccess(current());
      settle(beforeNewPlan());
      if (wasLossUnknown) throw new Error("Screen Time access was removed, so the plan's selections are void");
      needAccess();
      wakeApp({ ...withPlan(state, blocks, reserve, now()), shield, hasDailyActivity: true });
      return report();
    }),
    lift: call((id, outcome) => reconcile(withLifts([id], outcome))),
    postpone: call((ids, until) => {
      const before = corrected();
      const others = before.postponed.filter(({ id }) => !ids.includes(id));
      wakeApp({ ...before, postponed: [...others, ...ids.map((id) => ({ id, at: now(), until }))] });
    }),
    forget: call((ids) => {
      const [{ lifted, endedEntries, postponed }, gone] = [current(), new Set(ids)];
      const stays = ({ id }: { id: string }) => !gone.has(id);
      change({
        lifted: lifted.filter(stays),
        postponed: postponed.filter(stays),
        endedEntries: endedEntries.filter(stays),
      });
    }),
    cancelAll: call(() => reconcile(withoutPlan(beforeNewPlan()))),
    getReport: call(() => (reconcile(withLossNoticed(current(), now())), report())),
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
    shieldFace: () => faceOf(current(), now()),
    nextStart: () => standing(current(), now()).find(({ span }) => span[0] > now())?.span[0],
    /** The notification that comes before blocking runs out. Its time may have passed. */
    warning: () => {
      const { shield, coverage } = current();
      return shield?.warning && coverage.warnsAt !== null ? { ...shield.warning, at: coverage.warnsAt } : null;
    },
    /** What the native module does by itself when the app comes to the front. */
    resume: () => wakeApp(withLossNoticed(current(), now())),
    callBack: () => wakeExtension(current()),
    pressShieldButton: () => {
      wakeExtension(current());
      tap = { id: state.stores[0]?.id ?? "", at: now() };
      announceTap();
    },
    /** Only "close" leaves the app beneath the shield. */
    pressSecondButton: () => {
      const prayed = idsLiftedBySecondButton(current(), now());
      wakeExtension(withLifts(prayed, "completed"));
      return !prayed.length ? "close" : state.stores.length ? "redraw" : "stay";
    },
  };
};

export type InMemoryScreenTime = ReturnType<typeof inMemoryScreenTime>;

/*
Screen Time for tests and the preview: the same methods as the native module, within the same limits.
screenTimeScenarios.json holds both to the same behaviour.
*/
