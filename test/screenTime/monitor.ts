import { weakMapMemoize } from "@reduxjs/toolkit";

import type { JournalEntry, PlannedWindow, RuleTerms, ScheduledBlock } from "../../Services/screenTime";
import { DAY } from "../../Timekeeping/days";
import type { ScreenTimeState, StoredReserve } from "./state";

export const MAX_ACTIVITIES = 18;
const MAX_STORES = 50;

const windowsIn = weakMapMemoize((day: StoredReserve["days"][number], rules: RuleTerms[]): ScheduledBlock[] =>
  (JSON.parse(day.text) as PlannedWindow[]).flatMap((window) => {
    const terms = rules.find(({ ruleId }) => ruleId === window.ruleId);
    return terms ? { ...window, ...terms } : [];
  }),
);

const distinctWindows = (blocks: ScheduledBlock[]) => [
  ...new Map(
    blocks.map(({ startsAt, expiresAt }): [string, [number, number]] => [
      `${startsAt} ${expiresAt}`,
      [startsAt, expiresAt],
    ]),
  ).values(),
];

/** The unlifted blocks that end after `from`, soonest first: all up to `to`, and then enough to fill every activity. */
export const standing = (state: ScreenTimeState, from: number, to = from): ScheduledBlock[] => {
  const lifted = new Set(state.lifted.map(({ id }) => id));
  const stands = ({ id, expiresAt }: ScheduledBlock) => expiresAt > from && !lifted.has(id);
  const found = state.blocks.filter(stands);
  for (const day of state.reserve?.days ?? []) {
    if (day.to <= from) continue;
    if (day.from > to && distinctWindows(found.filter(({ startsAt }) => startsAt < day.from)).length > MAX_ACTIVITIES)
      break;
    found.push(...windowsIn(day, state.reserve?.rules ?? []).filter(stands));
  }
  return found
    .map((block) => {
      const later = state.postponed.find(({ id }) => id === block.id);
      return later ? { ...block, startsAt: Math.max(block.startsAt, later.until) } : block;
    })
    .sort((a, b) => a.startsAt - b.startsAt || a.expiresAt - b.expiresAt);
};

export const isRegistered = ({ activities }: ScreenTimeState, { startsAt, expiresAt }: ScheduledBlock): boolean =>
  activities.some(([start, end]) => start === startsAt && end === expiresAt);

export const canBlock = ({ startsAt, expiresAt }: ScheduledBlock): boolean => startsAt < expiresAt;

const closed = (entry: JournalEntry, at: number): JournalEntry =>
  entry.shieldedSince === null
    ? entry
    : {
        ...entry,
        shieldedSince: null,
        blocked: [
          ...entry.blocked,
          [entry.shieldedSince, Math.max(entry.shieldedSince, Math.min(at, entry.expiresAt))],
        ],
      };

export const withoutPlan = (state: ScreenTimeState, at: number): ScreenTimeState => ({
  ...state,
  blocks: [],
  reserve: null,
  activities: [],
  hasDailyActivity: false,
  stores: [],
  journal: state.journal.map((entry) => closed(entry, at)),
});

const withoutFuture = (state: ScreenTimeState, now: number): ScreenTimeState => ({
  ...state,
  activities: [],
  lastWake: now,
  gap: state.gap && state.gap.from < now ? state.gap : null,
  lifted: state.lifted.filter(({ at }) => at <= now),
  postponed: state.postponed.filter(({ at }) => at <= now),
  journal: state.journal.flatMap((entry) => {
    const blocked = closed(entry, now)
      .blocked.filter(([from]) => from <= now)
      .map(([from, to]): [number, number] => [from, Math.min(to, now)]);
    return blocked.length
      ? { ...entry, blocked, shieldedSince: null, wasHeldToEnd: entry.wasHeldToEnd && entry.expiresAt <= now }
      : [];
  }),
});

/** What the monitor, the shield's buttons and the app all do: note what has ended, top up, and put the shields right. */
export const woken = (
  before: ScreenTimeState,
  now: number,
  { raises, registers }: { raises: boolean; registers: boolean },
): ScreenTimeState => {
  if (before.reserve && !before.hasDailyActivity)
    return { ...withoutPlan(before, before.lastWake), accessLostAt: now, lastWake: now };
  const state = now < before.lastWake ? withoutFuture(before, now) : { ...before };

  const passed = standing(state, state.lastWake, now).filter(({ expiresAt }) => expiresAt <= now);
  const unregistered = passed.find((block) => canBlock(block) && !isRegistered(state, block));
  const gapFrom = Math.min(unregistered?.startsAt ?? now, state.reserve?.endsAt ?? now);
  if (gapFrom < now)
    state.gap = { from: state.gap && state.gap.to > gapFrom - DAY ? state.gap.from : gapFrom, to: now };

  const coming = standing(state, now).filter(canBlock);
  if (registers) state.activities = distinctWindows(coming).slice(0, MAX_ACTIVITIES);
  const due = coming.filter(
    (block) =>
      block.startsAt <= now &&
      isRegistered(state, block) &&
      (raises || before.stores.some(({ id }) => id === block.id)),
  );
  const rules = [...new Set(due.map(({ ruleId }) => ruleId))].slice(0, MAX_STORES);
  state.stores = due.filter(({ ruleId }) => rules.includes(ruleId));

  const [shielding, held] = [
    new Map(state.stores.map((block) => [block.id, block])),
    new Set(passed.map(({ id }) => id)),
  ];
  const entryOf = ({ id, ruleId, startsAt, expiresAt, note }: ScheduledBlock, known?: JournalEntry): JournalEntry => ({
    id,
    ruleId,
    startsAt,
    blocked: [],
    wasHeldToEnd: false,
    ...known,
    expiresAt,
    note,
    shieldedSince: known?.shieldedSince ?? now,
  });
  state.journal = state.journal.map((entry) => {
    const block = shielding.get(entry.id);
    shielding.delete(entry.id);
    return block
      ? entryOf(block, entry)
      : held.has(entry.id)
        ? { ...closed(entry, now), wasHeldToEnd: true }
        : closed(entry, now);
  });
  for (const block of shielding.values()) state.journal.push(entryOf(block));
  return { ...state, lastWake: now };
};

/** Delivers the callbacks that have fallen due, as if the phone had been in use all along. */
export const playedUntil = (before: ScreenTimeState, now: number): ScreenTimeState => {
  let state = before;
  for (let at = Math.min(now, before.playedTo); ;) {
    const from = at;
    const daily = state.hasDailyActivity ? [(Math.floor(from / DAY) + 1) * DAY] : [];
    at = Math.min(...daily, ...state.activities.flat().filter((edge) => edge > from));
    if (at > now) return state === before && now >= before.playedTo ? before : { ...state, playedTo: now };
    if (state.callbacks === "lost") return { ...state, playedTo: now };
    state = woken(state, at, { raises: true, registers: state.topUps === "work" });
  }
};

/*
The pretend phone's monitor extension. Shields change only when something wakes it.
*/
