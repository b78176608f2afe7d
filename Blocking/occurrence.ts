import { z } from "zod";

import { subjectWith } from "./kinds/kinds";

export const occurrenceSchema = subjectWith({
  id: z.string(),
  ruleId: z.string(),
  date: z.iso.date(),
  startsAt: z.number(),
  dueAt: z.number(),
  expiresAt: z.number(),
  state: z.enum(["scheduled", "active", "completed", "expired", "skipped"]),
  /** Set by completion and by "I can't right now". Anything else can be planned again. */
  final: z.boolean(),
  completedAt: z.number().nullable(),
  plannedAt: z.number(),
  /** Since when Screen Time has had this window. Null until it confirms, and again once the block is over. */
  handedAt: z.number().nullable(),
  /** The block is over for us, but Screen Time has not yet confirmed that its shield is gone. */
  lifting: z.boolean(),
  /** The finished stretches, [from, to], in which it blocked. */
  blocked: z.array(z.tuple([z.number(), z.number()])),
});

export type Occurrence = z.infer<typeof occurrenceSchema>;
export type Outcome = "completed" | "skipped";

export const isOpen = ({ state }: Occurrence): boolean => state === "scheduled" || state === "active";

/** Active, and confirmed by Screen Time. */
export const isBlocking = ({ state, handedAt }: Occurrence): boolean => state === "active" && handedAt !== null;

/** Every stretch in which it has blocked up to `now`. */
export const blockedUntil = ({ blocked, handedAt, startsAt, expiresAt }: Occurrence, now: number) => {
  const from = Math.max(startsAt, handedAt ?? Infinity);
  const latest: Occurrence["blocked"] = from <= now && from < expiresAt ? [[from, Math.min(now, expiresAt)]] : [];
  return [...blocked, ...latest];
};

/** Closes its running stretch at `at`. */
export const stop = (occurrence: Occurrence, at: number): Occurrence => ({
  ...occurrence,
  handedAt: null,
  blocked: blockedUntil(occurrence, at)
    .filter(([from]) => from <= at)
    .map(([from, to]) => [from, Math.min(to, at)]),
});

export const finish = (occurrence: Occurrence, outcome: Outcome, at: number): Occurrence => ({
  ...stop(occurrence, at),
  state: outcome,
  final: true,
  completedAt: outcome === "completed" ? at : null,
  lifting: isOpen(occurrence),
});

/*
One rule on one day (and for one prayer): what is recorded of it, and how it ends.
*/
