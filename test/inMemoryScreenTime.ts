import { LIMITS } from "../Blocking/kinds/kind";
import type { Scope } from "../Blocking/rule";
import type { AuthStatus, Lift, PickerText, ScheduledBlock, ScreenTime, ShieldLook } from "../Services/screenTime";

export const MAX_ACTIVITIES = 19;
export const MAX_STORES = 50;
const KEPT_LIFTS = 200;
const TAP_LIFE = 120_000;
const ALWAYS_OPEN = ["phone", "mawqut"];

export interface ScreenTimeState {
  status: AuthStatus;
  /** Counts revocations. A token from before one selects nothing. */
  grant: number;
  behaviour: "works" | "fails" | "hangs";
  blocks: ScheduledBlock[];
  coveredUntil: number | null;
  shield: ShieldLook | null;
  lifted: Lift[];
}

export const freshScreenTime = (): ScreenTimeState => ({
  status: "notDetermined",
  grant: 0,
  behaviour: "works",
  blocks: [],
  coveredUntil: null,
  shield: null,
  lifted: [],
});

export const tokenFor = (apps: string[], grant = 0): string => (apps.length ? JSON.stringify({ grant, apps }) : "");

interface Options {
  now: () => number;
  /** The user's answers to the system's two sheets. */
  askAccess: () => Promise<boolean>;
  askApps: (chosen: string[], scope: Scope, text: PickerText) => Promise<string[] | null>;
  initial?: ScreenTimeState;
  onChange?: (state: ScreenTimeState) => void;
}

export const inMemoryScreenTime = ({ now, askAccess, askApps, initial, onChange }: Options) => {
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
  const standing = (blocks: ScheduledBlock[]) =>
    blocks.filter(({ id, expiresAt }) => expiresAt > now() && !state.lifted.some((lift) => lift.id === id));

  /** iOS has 50 stores, one for each rule that is active. */
  const shielding = () => {
    const active = standing(state.blocks).filter(({ startsAt }) => startsAt <= now());
    const stored = [...new Set(active.map(({ ruleId }) => ruleId))].slice(0, MAX_STORES);
    return active.filter(({ ruleId }) => stored.includes(ruleId));
  };

  const report = () => ({
    scheduledIds: standing(state.blocks).map(({ id }) => id),
    shieldingIds: shielding().map(({ id }) => id),
    coveredUntil: state.coveredUntil,
    lifted: state.lifted,
  });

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
    const isRevoked = state.status === "approved" && status !== "approved";
    change({ status, ...(isRevoked && { grant: state.grant + 1, blocks: [], coveredUntil: null }) });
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
    scheduleOccurrences: call((plan, shield) => {
      needAccess();
      const windowOf = ({ startsAt, expiresAt }: ScheduledBlock) => `${startsAt}-${expiresAt}`;
      const wanted = standing(plan).sort((a, b) => a.startsAt - b.startsAt || a.expiresAt - b.expiresAt);
      const registered = [...new Set(wanted.map(windowOf))].slice(0, MAX_ACTIVITIES);
      const blocks = wanted.filter((block) => registered.includes(windowOf(block)));
      change({ blocks, shield, coveredUntil: wanted[blocks.length]?.startsAt ?? null });
      return report();
    }),
    lift: call((id, outcome) => {
      if (!state.lifted.some((lift) => lift.id === id))
        change({ lifted: [...state.lifted, { id, outcome, at: now() }].slice(-KEPT_LIFTS) });
    }),
    cancelAll: call(() => change({ blocks: [], coveredUntil: null })),
    getReport: call(report),
    onShieldShown: (listener) => (shieldListeners.add(listener), announceTap(), () => shieldListeners.delete(listener)),
    onAuthorizationChanged: (listener) => (statusListeners.add(listener), () => statusListeners.delete(listener)),
  };

  return {
    service,
    state: () => state,
    report,
    setBehaviour: (behaviour: ScreenTimeState["behaviour"]) => change({ behaviour }),
    /** Grants, denies or revokes in the phone's Settings. An app in the background hears no event. */
    setStatus: (status: AuthStatus, { silently = false } = {}) => {
      setStatus(status);
      if (!silently) statusListeners.forEach((listener) => listener(status));
    },
    isShielded: (app: string) =>
      !ALWAYS_OPEN.includes(app) &&
      shielding().some(({ token, scope }) => appsIn(token).includes(app) === (scope === "selected")),
    /** Like the real shield, it names every running block: it cannot tell which of them holds this app. */
    shieldTitle: () => [...new Set(shielding().map(({ title }) => title))].join(state.shield?.separator),
    pressShieldButton: () => {
      tap = { id: shielding()[0]?.id ?? "", at: now() };
      announceTap();
    },
  };
};

export type InMemoryScreenTime = ReturnType<typeof inMemoryScreenTime>;

/*
Screen Time for tests and the preview: the same methods as the native module, within the same limits.
screenTimeScenarios.json holds both to the same behaviour.
*/
