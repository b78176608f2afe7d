import { z } from "zod";

import type { Wording } from "../../Language/wording";
import type { Day } from "../../Timekeeping/days";
import type { LocalTimes } from "../../Timekeeping/timetable";
import type { Mosque } from "../../Worship/mosque";
import { FIRMNESSES } from "../firmness";
import type { Worship } from "../pause";
import { RETURN_APPS } from "../returnApps";

export const LIMITS = {
  leadMinutes: 60,
  durationMinutes: 120,
  pageTarget: 20,
  name: 40,
  selections: 50,
  enabledRules: 50,
  congregationMinutes: 60,
  quietMinutes: 180,
};

export const clockTime = z.iso.time({ precision: -1 });

/** What every rule has, whatever its kind. */
export const commonRule = z.object({
  id: z.string(),
  /** Empty unless the user named it. */
  name: z.string(),
  enabled: z.boolean(),
  /** 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)),
  /** The Hijri year, for a rule that lasts for one Ramadan. */
  ramadanOf: z.int().nullable().default(null),
  firmness: z.enum(FIRMNESSES).default("standard"),
  /** For a Firm rule: during its blocks no app can be deleted, and the clock cannot be changed. */
  locksPhone: z.boolean().default(false),
  scope: z.enum(["selected", "allExcept"]),
  /** For "all apps except". */
  blocksWebsites: z.boolean().default(false),
  /** Opaque. Empty when nothing is selected. */
  appSelectionToken: z.string(),
  /** In a backup, which holds no token: the first rule that had the same apps. */
  appsLike: z.string().optional(),
  appCount: z.int().min(0),
  /** How often Screen Time access had been revoked when the apps were picked. The next revocation voids them. */
  revocationsAtPick: z.int().min(0),
  returnApp: z.enum(RETURN_APPS).nullable(),
  createdAt: z.number(),
});

export type CommonRule = z.infer<typeof commonRule>;

/** All that a rule's times depend on, apart from the rule. */
export interface RuleContext extends LocalTimes {
  mosque: Mosque;
  hijriOffset: number;
  /** Time to eat before Maghrib's block, in the Ramadan of one Hijri year. */
  iftar: { year: number; minutes: number } | null;
}

/** It includes `startsAt` and excludes `expiresAt`. */
export interface Span {
  startsAt: number;
  /** When the worship can begin: the prayer's time, or the start. */
  dueAt: number;
  expiresAt: number;
}

/** Each is the key of its message in the editor's strings. */
export type KindProblem = "noPlace" | "noPrayer" | "startNeedsPlace" | "endNeedsPlace" | "noIqama" | "endEqualsStart";

/** A kind of rule. `Subject` says which worship one of its windows is for, and is kept in history. */
export interface Kind<Own, Subject> {
  /** What a pause must hold to hold it. */
  worship: Worship;
  create(common: CommonRule): Own;
  needsPlace(rule: Own): boolean;
  spansOn(rule: Own, date: Day, context: RuleContext): (Subject & Span)[];
  /** What tells apart the windows that one rule has on one day. */
  partOf(subject: Subject): string | null;
  /** Its block ends by itself with nothing left undone, so running out is no miss. */
  owesNothing(subject: Subject): boolean;
  /** Whether an edit asks for less worship than before. */
  asksLess(edited: Own, saved: Own): boolean;
  /** Each reason why the rule cannot be saved, and whether it applies. */
  problems(rule: Own, context: RuleContext): Partial<Record<KindProblem, boolean>>;
  title(rule: Own, wording: Wording): string;
  worshipTitle(subject: Subject, date: Day, wording: Wording): string;
  /** The whole rule in one sentence, around the words for its apps and its days. */
  summary(rule: Own, words: { apps: string; days: string }, wording: Wording): string;
  /** What sets the rule apart in a list: "15 min before", "2 pages", "Short set". */
  goal(rule: Own, wording: Wording): string;
}

/*
What the kinds of rule share, and what each must supply.
*/
