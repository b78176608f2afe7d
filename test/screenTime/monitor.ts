import { DAY, MINUTE } from "../../Timekeeping/days";
import { activityEnding, slotsFor } from "./activities";
import { dueBlocks, standing } from "./blocks";
import { coverageAfterTopUp } from "./coverage";
import { abandoned, recorded, rewound } from "./journal";
import { offersPrayed } from "./shield";
import { NO_COVERAGE, type ScreenTimeState, type Span } from "./state";

const MAX_STORES = 50;

interface Wake {
  zone: string;
  raises: boolean;
  /** Whether iOS takes this process's registrations. */
  registers: boolean;
  caller?: Span;
}

export const hasLostAccess = ({ reserve, hasDailyActivity }: ScreenTimeState): boolean =>
  !!reserve && !hasDailyActivity;

export const withoutPlan = (state: ScreenTimeState): ScreenTimeState => ({
  ...state,
  blocks: [],
  reserve: null,
  shield: null,
  activities: [],
  hasDailyActivity: false,
  coverage: NO_COVERAGE,
});

/** If the clock has gone back, drops whatever was stamped in what is now the future. */
export const withoutFuture = (state: ScreenTimeState, now: number): ScreenTimeState => {
  if (state.lastWake <= now + MINUTE) return state;
  const { earlierGap } = state.coverage;
  return {
    ...state,
    ...rewound(state, now),
    activities: [],
    lastWake: now,
    coverage: { ...NO_COVERAGE, earlierGap: earlierGap && earlierGap.to <= now ? earlierGap : null },
    lifted: state.lifted.filter(({ at }) => at <= now),
    postponed: state.postponed.filter(({ at }) => at <= now),
  };
};

/** Only the app decides that access was lost. */
export const withLossNoticed = (before: ScreenTimeState, now: number): ScreenTimeState => {
  if (!hasLostAccess(before)) return before;
  const state = withoutFuture(before, now);
  return { ...withoutPlan(state), ...abandoned(state), accessLostAt: now };
};

/** Puts the shields right, and updates the journal. */
export const reconciled = (before: ScreenTimeState, time: number, raises: boolean): ScreenTimeState => {
  const state = withoutFuture(before, time);
  if (hasLostAccess(state)) return state;
  const now = Math.max(time, state.lastWake);
  const due = dueBlocks(state, now).filter(
    ({ id, expiresAt }) =>
      activityEnding(state, [now, expiresAt], now) &&
      (raises || state.openEntries.some((entry) => entry.id === id && entry.shieldedSince !== null)),
  );
  const rules = [...new Set(due.map(({ ruleId }) => ruleId))].slice(0, MAX_STORES);
  const stores = due.filter(({ ruleId }) => rules.includes(ruleId));
  const isCloseDrawn = stores.length > 0 && (state.isCloseDrawn || !offersPrayed(state));
  return { ...state, ...recorded({ ...state, stores }, now), stores, isCloseDrawn, lastWake: now };
};

const toppedUp = (before: ScreenTimeState, now: number, { zone, registers, caller }: Wake): ScreenTimeState => {
  const spans = standing(before, now).map(({ span }) => span);
  const wanted = slotsFor(
    before,
    spans,
    now,
    before.activities.find((span) => span === caller),
  );
  const state = { ...before, activities: wanted.filter((span) => registers || before.activities.includes(span)) };
  const wasRefused = state.activities.length < wanted.length;
  const firstWaiting = spans.find((span) => !activityEnding(state, span, now))?.[0];
  return {
    ...state,
    coverage: coverageAfterTopUp(state, now, { zone, firstWaiting, wasRefused }),
    errors: wasRefused ? [{ at: now, where: "register", cause: "The pretend phone refused a top-up" }] : state.errors,
  };
};

/** What the monitor, the shield's buttons and the app all do: put the shields right, then top up. */
export const woken = (before: ScreenTimeState, now: number, wake: Wake): ScreenTimeState => {
  const state = reconciled(before, now, wake.raises);
  if (!state.hasDailyActivity) return state;
  const after = toppedUp(state, state.lastWake, wake);
  const hasNewShield = after.activities.some((span) => span[0] <= state.lastWake && !state.activities.includes(span));
  return hasNewShield ? reconciled(after, now, wake.raises) : after;
};

/** Delivers the callbacks that have fallen due, as if the phone had been in use all along. */
export const playedUntil = (before: ScreenTimeState, now: number, zone: string): ScreenTimeState => {
  let state = before;
  for (let at = Math.min(now, before.playedTo); ;) {
    const from = at;
    const daily = state.hasDailyActivity ? [(Math.floor(from / DAY) + 1) * DAY] : [];
    at = Math.min(...daily, ...state.activities.flat().filter((edge) => edge > from));
    if (at > now) return state === before && now >= before.playedTo ? before : { ...state, playedTo: now };
    if (state.callbacks === "lost") return { ...state, playedTo: now };
    const caller = state.activities.find((span) => span.includes(at));
    state = woken(state, at, { zone, raises: true, registers: state.topUps === "work", caller });
  }
};

/*
The pretend phone's monitor extension. Shields change only when something wakes it.
*/
