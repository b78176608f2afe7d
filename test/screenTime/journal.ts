import type { JournalEntry, PlannedWindow } from "../../Services/screenTime";
import { blocksMeeting } from "./blocks";
import type { ScreenTimeState, StoredEntry } from "./state";

type Entries = Pick<ScreenTimeState, "openEntries" | "endedEntries">;

const entryFor = ({ id, ruleId, startsAt, expiresAt, note }: PlannedWindow, earlier?: StoredEntry): StoredEntry => ({
  id,
  ruleId,
  startsAt,
  expiresAt,
  note,
  stretches: earlier?.stretches ?? [],
  shieldedSince: earlier?.shieldedSince ?? null,
  foundHeldAt: null,
});

const opened = (entry: StoredEntry, at: number): StoredEntry => {
  if (entry.shieldedSince !== null) return entry;
  const last = entry.stretches.at(-1);
  return last && last.to >= at
    ? { ...entry, stretches: entry.stretches.slice(0, -1), shieldedSince: last.from }
    : { ...entry, shieldedSince: at };
};

const closed = (entry: StoredEntry, closedAt: number, lastSeenAt: number): StoredEntry => {
  const from = entry.shieldedSince;
  if (from === null) return entry;
  const to = Math.max(from, Math.min(closedAt, entry.expiresAt));
  return { ...entry, shieldedSince: null, stretches: [...entry.stretches, { from, to, closedAt, lastSeenAt }] };
};

/** The journal once the stores have been put right. */
export const recorded = (state: ScreenTimeState, now: number): Entries => {
  const isShielding = ({ id }: StoredEntry) => state.stores.some((block) => block.id === id);
  const endedEntries = state.endedEntries.filter((entry) => !isShielding(entry));
  const openEntries = state.stores.map((block) => {
    const isIts = ({ id }: StoredEntry) => id === block.id;
    return opened(entryFor(block, state.openEntries.find(isIts) ?? state.endedEntries.find(isIts)), now);
  });
  for (const open of state.openEntries.filter((entry) => !isShielding(entry))) {
    const entry = closed(open, now, state.lastWake);
    const block = [now, entry.expiresAt].flatMap((at) => blocksMeeting(state, at)).find(({ id }) => id === entry.id);
    const wasLifted = state.lifted.some(({ id, at }) => id === entry.id && at < entry.expiresAt);
    if (!block || block.startsAt > now || wasLifted) endedEntries.push(entry);
    else if (now < block.expiresAt) openEntries.push(entryFor(block, entry));
    else endedEntries.push({ ...entry, foundHeldAt: block.expiresAt === entry.expiresAt ? now : null });
  }
  return { openEntries, endedEntries };
};

/** After a loss of access, nothing is known beyond the last wake-up. */
export const abandoned = ({ openEntries, endedEntries, lastWake }: ScreenTimeState): Entries => ({
  openEntries: [],
  endedEntries: [...endedEntries, ...openEntries.map((entry) => closed(entry, lastWake, lastWake))],
});

/** Without what was written after this time. */
export const rewound = (state: ScreenTimeState, now: number): Entries => {
  const entries: Entries = { openEntries: [], endedEntries: [] };
  const ifPast = (time: number | null) => (time !== null && time <= now ? time : null);
  for (const entry of [...state.openEntries, ...state.endedEntries]) {
    const stretches = entry.stretches
      .filter(({ from }) => from <= now)
      .map((each) =>
        each.closedAt > now ? { ...each, to: Math.max(each.from, Math.min(each.to, each.lastSeenAt, now)) } : each,
      );
    const kept = {
      ...entry,
      stretches,
      shieldedSince: ifPast(entry.shieldedSince),
      foundHeldAt: ifPast(entry.foundHeldAt),
    };
    const isOpen = state.openEntries.includes(entry) || (entry.foundHeldAt !== null && entry.expiresAt > now);
    if (stretches.length || kept.shieldedSince !== null) entries[isOpen ? "openEntries" : "endedEntries"].push(kept);
  }
  return entries;
};

export const journalOf = ({ openEntries, endedEntries }: ScreenTimeState): JournalEntry[] =>
  [...endedEntries, ...openEntries]
    .sort((a, b) => a.startsAt - b.startsAt || (a.id < b.id ? -1 : 1))
    .map(({ stretches, foundHeldAt, ...entry }) => ({
      ...entry,
      blocked: stretches.map(({ from, to }) => [from, to]),
      wasHeldToEnd: foundHeldAt !== null,
    }));

/*
The pretend Screen Time's record of what really shielded.
*/
