/** "unavailable" is before iOS 26. */
export type AlarmPermission = "granted" | "denied" | "undetermined" | "unavailable";

export interface Alarm {
  /** A UUID in lower case. */
  id: string;
  at: number;
  title: string;
  stopLabel: string;
}

export interface Alarms {
  getPermission(): Promise<AlarmPermission>;
  /** Shows the system's prompt if it has not been answered. */
  requestPermission(): Promise<AlarmPermission>;
  /** The ids of those that are set or ringing. This and the next two need permission. */
  list(): Promise<string[]>;
  /** It rings once. Rejects if iOS holds too many. */
  schedule(alarm: Alarm): Promise<void>;
  /** Silences it too, if it is ringing. */
  cancel(id: string): Promise<void>;
}

/*
The system's alarms, which ring through Silent mode and Focus.
*/
