export type ReminderPermission = "granted" | "denied" | "undetermined";

export const REMINDER_SCREENS = ["Home", "Completion", "Tasks"] as const;
export type ReminderScreen = (typeof REMINDER_SCREENS)[number];

export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
  /** Where a tap on it leads. */
  screen: ReminderScreen;
}

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Leaves exactly these pending. Calls take effect in the order made. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Also fires for the tap that launched the app. Returns a function that stops listening. */
  onOpened(listener: (screen: ReminderScreen) => void): () => void;
}

/*
Local notifications.
*/
