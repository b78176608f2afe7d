import { z } from "zod";
import { isForPrayer, type BlockWindow } from "./windows";

import { kindOf, subjectWith } from "./kinds/kinds";

export const occurrenceSchema = subjectWith({
  /** Its window's id, with "~2" and so on where the window has been begun before. */
  id: z.string(),
  /** Shared by the occurrences that the user meets as one block. */
  blockKey: z.string(),
  ruleId: z.string(),
  name: z.string(),
  zone: z.string(),
  date: z.iso.date(),
  startsAt: z.number(),
  dueAt: z.number(),
  expiresAt: z.number(),
  /** One that something other than the user cut short is "expired" too, with `endedAt` before `expiresAt`. */
  state: z.enum(["scheduled", "active", "completed", "expired", "skipped"]),
  endedAt: z.number().nullable(),
  /** Completed, or skipped with "I can't right now", so its window is not begun again. */
  final: z.boolean(),
  /** It is over for us, but Screen Time has not yet confirmed that its shield is gone. */
  lifting: z.boolean(),
  /** These three come from Screen Time's journal. */
  blocked: z.array(z.tuple([z.number(), z.number()])),
  shieldedSince: z.number().nullable(),
  wasHeldToEnd: z.boolean(),
  later: z.object({ until: z.number(), times: z.int() }).optional(),
  /** It began under a clock that seemed to be behind, and goes if that is put right. */
  isDoubtful: z.literal(true).optional(),
});

export type Occurrence = z.infer<typeof occurrenceSchema>;
export type Outcome = "completed" | "skipped";

export const isActive = ({ state }: Occurrence): boolean => state === "active";

/** Active, and confirmed by Screen Time. */
export const isBlocking = ({ state, shieldedSince }: Occurrence): boolean =>
  state === "active" && shieldedSince !== null;

export const isPostponed = ({ later }: Occurrence, now: number): boolean => !!later && later.until > now;

export const ranOut = ({ state, endedAt, expiresAt }: Occurrence): boolean =>
  state === "expired" && endedAt === expiresAt;

/** Only for one that iOS held to the end of its window. */
export const verdictOn = (occurrence: Occurrence) =>
  ranOut(occurrence) && occurrence.wasHeldToEnd
    ? kindOf(occurrence).owesNothing(occurrence)
      ? "kept"
      : "missed"
    : null;

export const windowIdOf = (id: string): string => id.replace(/~\d+$/, "");

export const groupedBy = (occurrences: Occurrence[], keyOf: (occurrence: Occurrence) => string) => {
  const groups: Record<string, Occurrence[]> = {};
  for (const each of occurrences) (groups[keyOf(each)] ??= []).push(each);
  return groups;
};

const isSameBlock = (known: Occurrence, window: BlockWindow) =>
  window.type === "prayer"
    ? isForPrayer(known, window)
    : known.type === window.type &&
      known.ruleId === window.ruleId &&
      known.startsAt === window.startsAt &&
      !ranOut(known);

/** A window's next occurrence, after those on record. Only those of its own date matter. */
export const occurrenceFor = (window: BlockWindow, known: Occurrence[]): Occurrence => {
  const isTaken = (id: string) => known.some((each) => each.id === id);
  let id = window.id;
  for (let attempt = 2; isTaken(id); attempt++) id = `${window.id}~${attempt}`;
  return {
    ...window,
    id,
    blockKey: known.find((each) => isSameBlock(each, window))?.blockKey ?? id,
    state: "scheduled",
    endedAt: null,
    final: false,
    lifting: false,
    blocked: [],
    shieldedSince: null,
    wasHeldToEnd: false,
  };
};

/** Every stretch in which it has blocked up to `now`. */
export const blockedUntil = ({ blocked, shieldedSince, expiresAt }: Occurrence, now: number): Occurrence["blocked"] =>
  shieldedSince === null ? blocked : [...blocked, [shieldedSince, Math.max(shieldedSince, Math.min(now, expiresAt))]];

/** Keeps its running stretch, which Screen Time forgets when the clock goes back. */
export const countedUntil = (occurrence: Occurrence, now: number): Occurrence => ({
  ...occurrence,
  blocked: blockedUntil(occurrence, now),
  shieldedSince: null,
});

export const cutShort = (occurrence: Occurrence, state: Outcome | "expired", at: number): Occurrence => ({
  ...occurrence,
  state,
  endedAt: at,
  lifting: true,
});

export const finish = (occurrence: Occurrence, outcome: Outcome, at: number): Occurrence => ({
  ...cutShort(occurrence, outcome, at),
  final: true,
});

/*
One window of one rule, as it was lived: what is recorded of it, and how it ends.
*/
