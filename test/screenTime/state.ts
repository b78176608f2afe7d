import { weakMapMemoize } from "@reduxjs/toolkit";

import type {
  AuthStatus,
  JournalEntry,
  Lift,
  NativeError,
  PlannedWindow,
  RuleTerms,
  ScheduledBlock,
  ShieldLook,
} from "../../Services/screenTime";

/** Each day's windows are text, as in the iPhone's files, with the first start and the last end among them. */
export interface StoredReserve {
  rules: RuleTerms[];
  days: { from: number; to: number; text: string }[];
  endsAt: number | null;
}

export interface ScreenTimeState {
  status: AuthStatus;
  /** Counts revocations. A token from before one selects nothing. */
  grant: number;
  behaviour: "works" | "fails" | "hangs";
  callbacks: "delivered" | "lost";
  /** Whether iOS takes registrations from the extensions. */
  topUps: "work" | "fail";

  // What iOS holds.
  /** The windows that have an activity. */
  activities: [number, number][];
  hasDailyActivity: boolean;
  stores: ScheduledBlock[];

  // What the shared files hold.
  blocks: ScheduledBlock[];
  /** Null without a plan. */
  reserve: StoredReserve | null;
  shield: ShieldLook | null;
  lifted: Lift[];
  postponed: { id: string; at: number; until: number }[];
  journal: JournalEntry[];
  lastWake: number;
  accessLostAt: number | null;
  gap: { from: number; to: number } | null;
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
  journal: [],
  lastWake: 0,
  accessLostAt: null,
  gap: null,
  errors: [],
  playedTo: 0,
});

export const storedDay = weakMapMemoize((windows: PlannedWindow[]) => ({
  from: Math.min(...windows.map(({ startsAt }) => startsAt)),
  to: Math.max(...windows.map(({ expiresAt }) => expiresAt)),
  text: JSON.stringify(windows),
}));

/*
All that the pretend Screen Time remembers.
*/
