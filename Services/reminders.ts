import type { DuePrayer } from "../Worship/prayers";

export type ReminderPermission = "granted" | "denied" | "undetermined";

export const REMINDER_SCREENS = ["Home", "Completion", "Tasks"] as const;
export type ReminderScreen = (typeof REMINDER_SCREENS)[number];

export const REMINDER_ACTIONS = ["prayed", "later"] as const;
export type ReminderAction = (typeof REMINDER_ACTIONS)[number];
export type ActionLabels = Record<ReminderAction, string>;

export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
  /** Where a tap on it leads. */
  screen: ReminderScreen;
  isSilent?: boolean;
  /** It shows through a Focus. */
  isTimeSensitive?: boolean;
  /** The one prayer that it is about, and that its buttons act on. */
  prayer?: DuePrayer;
  actions?: ReminderAction[];
}

/** A tap on a notification or, with `action`, on one of its buttons. Either opens the app. */
export interface ReminderResponse extends Pick<Reminder, "screen" | "prayer"> {
  action?: ReminderAction;
}

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Leaves exactly these pending. Calls take effect in the order made. */
  replaceAll(reminders: Reminder[], labels: ActionLabels): Promise<void>;
  /** Takes reminders that have already been shown off the lock screen. */
  dismiss(isSpent: (reminder: Reminder) => boolean): Promise<void>;
  /** Also fires for the tap that launched the app. Returns a function that stops listening. */
  onOpened(listener: (response: ReminderResponse) => void): () => void;
}

/*
Local notifications.
*/
