import type { Scope } from "../Blocking/rule";

export const AUTH_STATUSES = ["approved", "denied", "notDetermined"] as const;
export type AuthStatus = (typeof AUTH_STATUSES)[number];

/** Times are epoch milliseconds. It shields from `startsAt` until just before `expiresAt`. */
export interface PlannedWindow {
  id: string;
  ruleId: string;
  startsAt: number;
  expiresAt: number;
  /** What the shield calls it. */
  title: string;
  /** Where the shield has an "I prayed" button: from when a press counts, and every block that it then lifts. */
  prayed?: { from: number; ids: string[] };
  /** The app's own. It comes back unchanged in the journal. */
  note: string;
}

/** What one rule's windows shield. */
export interface RuleTerms {
  ruleId: string;
  /** Empty for "all apps except" with nothing allowed. */
  token: string;
  scope: Scope;
  /** For "all apps except": websites are shielded too. */
  blocksWebsites: boolean;
  /** While it shields, no app can be deleted and the clock cannot be changed. */
  locksPhone: boolean;
  /** There is nothing to complete, so the shield takes its quiet words. */
  isQuiet: boolean;
}

export type ScheduledBlock = PlannedWindow & RuleTerms;

/** The windows behind the 48 hours of occurrences. None is in both. */
export interface Reserve {
  rules: RuleTerms[];
  /** A list for each day, in order. One that has not changed keeps its identity from plan to plan. */
  days: PlannedWindow[][];
  /** From when the rules would block but no window is planned. Null if they would not. */
  endsAt: number | null;
}

/** The shield's colour and words, in the user's language. */
export interface ShieldLook {
  /** "#RRGGBB". */
  color: string;
  /** Stands in when no block in the plan is active. */
  generalTitle: string;
  /** Goes between the titles of overlapping blocks. */
  separator: string;
  body: string;
  openButton: string;
  /** In place of those two while every running block is quiet. */
  quietBody: string;
  quietButton: string;
  /** In place of the body when the shield covers Mawqut itself. */
  ownAppBody: string;
  closeButton: string;
  prayedButton: string;
  notificationBody: string;
  /** The notification that comes before the registered windows run out. Null if the user has turned it off. */
  warning: { title: string; body: string } | null;
}

export interface PickerText {
  title: string;
  done: string;
  cancel: string;
  reload: string;
  /** Says not to choose Mawqut itself. Empty for an allow list. */
  caution: string;
  /** How many are selected, for each count from 0 to the limit. */
  counts: string[];
  tooMany: string;
}

export interface AppSelection {
  token: string;
  count: number;
}

export interface Lift {
  id: string;
  /** "ended" is with no verdict. */
  outcome: "completed" | "skipped" | "ended";
  at: number;
}

/** A block whose shield has really been raised. */
export interface JournalEntry extends Pick<PlannedWindow, "id" | "ruleId" | "startsAt" | "expiresAt" | "note"> {
  /** The finished stretches, [from, to], in which it shielded. None passes `expiresAt`. */
  blocked: [number, number][];
  /** Null unless it is shielding now. */
  shieldedSince: number | null;
  /** iOS held it, unlifted, to the end of its window. */
  wasHeldToEnd: boolean;
}

export interface NativeError {
  at: number;
  where: string;
  cause: string;
}

export interface ScreenTimeReport {
  /** Blocks, not lifted or over, whose window iOS has registered. */
  scheduledIds: string[];
  shieldingIds: string[];
  /** When the first window that waits for a top-up starts. Null if all are registered. */
  coveredUntil: number | null;
  /** These two outlive plans and `cancelAll`, until they are forgotten. */
  lifted: Lift[];
  journal: JournalEntry[];
  /** When access was last found to have been removed under a plan, even if it has since been granted again. */
  accessLostAt: number | null;
  /** The latest stretch in which blocks were due, but the reserve had ended or nothing was registered for them. */
  gap: { from: number; to: number } | null;
  /** The latest failures in the module and the extensions, oldest first. */
  errors: NativeError[];
}

export interface ScreenTime {
  requestAuthorization(): Promise<AuthStatus>;
  /** The settled status. It rejects where it cannot tell, because losing "approved" voids every selection. */
  getAuthStatus(): Promise<AuthStatus>;
  /** Null when cancelled. `existingToken` may be empty, and what it selects is never changed. */
  presentPicker(existingToken: string, scope: Scope, text: PickerText): Promise<AppSelection | null>;
  /** Replaces the whole plan. Calls take effect in the order made. With the app in the background it raises no shield. */
  scheduleOccurrences(blocks: ScheduledBlock[], shield: ShieldLook, reserve: Reserve): Promise<ScreenTimeReport>;
  /** Ends a block: until it is forgotten, a later plan that holds its id does not bring it back. */
  lift(occurrenceId: string, outcome: Lift["outcome"]): Promise<void>;
  /** Opens these blocks' apps until then, through later plans too. They return with the app closed. */
  postpone(occurrenceIds: string[], until: number): Promise<void>;
  /** Drops the lifts and journal entries of blocks that have ended, once the app has stored them. */
  forget(occurrenceIds: string[]): Promise<void>;
  /** Removes the plan, its activities and every shield. */
  cancelAll(): Promise<void>;
  getReport(): Promise<ScreenTimeReport>;
  /** Fires when the shield's button brings the user here. Returns a function that stops listening. */
  onShieldShown(listener: (occurrenceId: string) => void): () => void;
  onAuthorizationChanged(listener: (status: AuthStatus) => void): () => void;
}

/*
All that the app knows of Screen Time. modules/screen-time implements it on the iPhone.
*/
