import type { Outcome } from "../Blocking/occurrence";
import type { Scope } from "../Blocking/rule";

export const AUTH_STATUSES = ["approved", "denied", "notDetermined"] as const;
export type AuthStatus = (typeof AUTH_STATUSES)[number];

/** Times are epoch milliseconds. It shields from `startsAt` until just before `expiresAt`. */
export interface ScheduledBlock {
  id: string;
  ruleId: string;
  startsAt: number;
  expiresAt: number;
  /** Empty for "all apps except" with nothing allowed. */
  token: string;
  scope: Scope;
  /** What the shield calls it. */
  title: string;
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
  closeButton: string;
  notificationBody: string;
}

export interface PickerText {
  title: string;
  done: string;
  cancel: string;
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
  outcome: Outcome;
  at: number;
}

export interface ScreenTimeReport {
  /** Blocks, not lifted or over, whose window iOS has registered. */
  scheduledIds: string[];
  shieldingIds: string[];
  /** When the first block of the plan that is not registered starts. Null if all are. */
  coveredUntil: number | null;
  /** The latest lifts. They outlive plans, so an ending that the app failed to store is recovered from here. */
  lifted: Lift[];
}

export interface ScreenTime {
  requestAuthorization(): Promise<AuthStatus>;
  /** The settled status. It rejects where it cannot tell, because losing "approved" voids every selection. */
  getAuthStatus(): Promise<AuthStatus>;
  /** Null when cancelled. `existingToken` may be empty, and what it selects is never changed. */
  presentPicker(existingToken: string, scope: Scope, text: PickerText): Promise<AppSelection | null>;
  /** Replaces the whole plan. Calls take effect in the order made. */
  scheduleOccurrences(blocks: ScheduledBlock[], shield: ShieldLook): Promise<ScreenTimeReport>;
  /** Ends a block for good: a later plan that holds its id does not bring it back. */
  lift(occurrenceId: string, outcome: Outcome): Promise<void>;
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
