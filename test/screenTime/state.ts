import { weakMapMemoize } from "@reduxjs/toolkit";

import type {
  AuthStatus,
  JournalEntry,
  Lift,
  NativeError,
  PlannedWindow,
  RuleTerms,
  ScheduledBlock,
  ScreenTimeReport,
  ShieldLook,
} from "../../Services/screenTime";

export type Span = [startsAt: number, expiresAt: number];

/** A day's windows are text, as in the iPhone's files, with the first start and the last end among them. */
export interface StoredDay {
  from: number;
  to: number;
  text: string;
  offersPrayed: boolean;
  /** Set if these are an earlier plan's, and had ended when it was replaced. */
  replacedAt?: number;
}

export interface StoredEntry extends Omit<JournalEntry, "blocked" | "wasHeldToEnd"> {
  /** With when each was closed and the wake-up before that, in case the clock was wrong. */
  stretches: { from: number; to: number; closedAt: number; lastSeenAt: number }[];
  foundHeldAt: number | null;
}

/** How far blocking reached at the last top-up. */
export interface Coverage {
  endsAt: number | null;
  earlierGap: ScreenTimeReport["gap"];
  warnsAt: number | null;
}

export const NO_COVERAGE: Coverage = { endsAt: null, earlierGap: null, warnsAt: null };

export interface ScreenTimeState {
  status: AuthStatus;
  /** Counts revocations. A token from before one selects nothing. */
  grant: number;
  behaviour: "works" | "fails" | "hangs";
  callbacks: "delivered" | "lost";
  /** Whether iOS takes registrations from the extensions. */
  topUps: "work" | "fail";

  // What iOS holds.
  /** The windows that have an activity, soonest first. */
  activities: Span[];
  hasDailyActivity: boolean;
  stores: ScheduledBlock[];

  // What the shared files hold.
  blocks: ScheduledBlock[];
  /** Null without a plan. */
  reserve: { rules: RuleTerms[]; days: StoredDay[]; endsAt: number | null } | null;
  shield: ShieldLook | null;
  lifted: Lift[];
  postponed: { id: string; at: number; until: number }[];
  openEntries: StoredEntry[];
  endedEntries: StoredEntry[];
  /** A shield may still say "Close". */
  isCloseDrawn: boolean;
  lastWake: number;
  accessLostAt: number | null;
  coverage: Coverage;
  errors: NativeError[];

  /** Callbacks have been delivered, or lost, up to here. */
  playedTo: number;
}

export const freshScreenTime = (): ScreenTimeState => ({
  status: "notDetermined",
  grant: 0,
  behaviour: "works",
  callbacks: "delivered",
  topUps: "work",
  activities: [],
  hasDailyActivity: false,
  stores: [],
  blocks: [],
  reserve: null,
  shield: null,
  lifted: [],
  postponed: [],
  openEntries: [],
  endedEntries: [],
  isCloseDrawn: false,
  lastWake: 0,
  accessLostAt: null,
  coverage: NO_COVERAGE,
  errors: [],
  playedTo: 0,
});

export const storedDay = weakMapMemoize((windows: PlannedWindow[]): StoredDay => ({
  from: Math.min(...windows.map(({ startsAt }) => startsAt)),
  to: Math.max(...windows.map(({ expiresAt }) => expiresAt)),
  text: JSON.stringify(windows),
  offersPrayed: windows.some(({ prayed }) => prayed),
}));

/*
All that the pretend Screen Time remembers.
*/
