import type { ComponentType } from "react";

import type { Language } from "../Language/wording";
import type { ClockTime } from "../Timekeeping/days";
import type { Coordinates } from "../Timekeeping/timetable";
import type { Alarms } from "./alarms";
import type { Files } from "./files";
import type { Links } from "./links";
import type { Purchases } from "./purchases";
import type { Reminders } from "./reminders";
import type { ScreenTime } from "./screenTime";
import type { Widgets } from "./widgets";

type Stop = () => void;

export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Milliseconds on a clock that setting the phone's time does not move. */
  elapsed(): number;
  everySecond(listener: () => void): Stop;
}

/** The phone's own settings. */
export interface Regional {
  /** An IANA name. */
  zone: string;
  uses24Hour: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** "inactive" is behind a system sheet or the app switcher. */
export type Presence = "active" | "inactive" | "background";

export interface Device {
  regional(): Regional;
  presence(): Presence;
  onPresenceChange(listener: (presence: Presence) => void): Stop;
  keepAwake(): Stop;
  /** Rejects when nothing opens it. */
  openUrl(url: string): Promise<void>;
  /** Opens Mawqut's page in the phone's Settings. */
  openSettings(): void;
  newId(): string;
}

export interface Heading {
  /** Where the top of the phone points, clockwise from true north. */
  degrees: number;
  isPoor: boolean;
}

export interface Location {
  isPermitted(): Promise<boolean>;
  /** Shows the system's prompt if it has not been answered. */
  requestPermission(): Promise<boolean>;
  /** One fix. It may reject or never answer. */
  locate(): Promise<Coordinates>;
  /** Null without a sensor, permission or true north. */
  watchHeading(listener: (heading: Heading | null) => void): Stop;
}

export interface Haptics {
  tap(): void;
  success(): void;
}

export interface Layout {
  /** The direction that this run of the app was started in. */
  isRtl: boolean;
  /** iOS mirrors bars and `textAlign` in right-to-left layouts by itself; a browser does not. */
  mirrorsControls: boolean;
  /** The system's slider runs in the direction of the phone's language, whatever ours is. */
  slidersRunRtl(): boolean;
  /** Fixes the direction, whatever the phone's language. If that changes it, the app restarts. */
  setDirection(rtl: boolean): void;
}

export interface TimePickerProps {
  /** With "date", the value is a day, "YYYY-MM-DD". */
  mode?: "time" | "date";
  value: ClockTime;
  label: string;
  language: Language;
  accent: string;
  onChange(value: ClockTime): void;
}

export interface Services {
  screenTime: ScreenTime;
  purchases: Purchases;
  reminders: Reminders;
  alarms: Alarms;
  widgets: Widgets;
  links: Links;
  storage: Storage;
  files: Files;
  clock: Clock;
  device: Device;
  location: Location;
  haptics: Haptics;
  layout: Layout;
  TimePicker: ComponentType<TimePickerProps>;
}

/*
What the app asks of the phone. An entry point hands an implementation to App.
*/
