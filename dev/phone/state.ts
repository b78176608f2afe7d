import { getMany, setMany } from "idb-keyval";
import { useSyncExternalStore, type ReactNode } from "react";

import type { Entitlement, PurchaseOutcome } from "../../Services/purchases";
import type { ActionLabels, Reminder, ReminderPermission } from "../../Services/reminders";
import type { Services } from "../../Services/services";
import type { WidgetEntry } from "../../Services/widgets";
import { freshScreenTime } from "../../test/inMemoryScreenTime";
import { freshAlarms } from "../../test/support/inMemoryAlarms";
import type { AppId } from "./apps";
import type { PlaceId } from "./places";

export const freshPhone = () => ({
  clockOffset: 0,
  /** Time skipped as if lived, which timers count too. */
  lived: 0,
  place: "Cairo" as PlaceId,
  location: "ask" as "ask" | "allowed" | "denied" | "timeout",
  compass: "good" as "good" | "poor" | "none",
  heading: 0,
  notifications: "undetermined" as ReminderPermission,
  reminders: [] as Reminder[],
  actionLabels: null as ActionLabels | null,
  alarms: freshAlarms(),
  screenTime: freshScreenTime(),
  purchase: "purchased" as PurchaseOutcome | "unreachable",
  entitlement: "unknown" as Entitlement,
  storage: "works" as "works" | "writesFail" | "readsFail",
  isRtl: false,
  uses24Hour: false,
  largeText: false,
});

export type KeptPhone = ReturnType<typeof freshPhone>;

const passing = {
  front: "mawqut" as AppId | "mawqut" | "home",
  /** Null while Mawqut is not running. A run that background refresh starts has no screens until it is opened. */
  run: null as { number: number; services: Services; stopper: AbortController; hasScreens: boolean } | null,
  sheet: null as ReactNode,
  banner: null as Reminder | null,
  isLocked: false,
  delivered: [] as Reminder[],
  widgets: [] as WidgetEntry[],
};

type Phone = KeptPhone & typeof passing;

let current: Phone = { ...freshPhone(), ...passing };
const listeners = new Set<() => void>();

export const phone = () => current;

export const onPhoneChange = (listener: () => void) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

let isReplaced = false;

/** Resolves once the change would survive a reload. */
export const changePhone = (changes: Partial<Phone>) => {
  if (isReplaced) return Promise.resolve();
  const before = current.screenTime.reserve;
  current = { ...current, ...changes };
  // The reserve is large, so it has a key of its own.
  const { reserve, ...screenTime } = current.screenTime;
  const kept = setMany([
    ["phone", { ...current, ...passing, screenTime }],
    ...(reserve === before ? [] : [["reserve", reserve] as [string, unknown]]),
  ]);
  listeners.forEach((listener) => listener());
  return kept;
};

/** The last change before a reload. Whatever still runs can no longer write over it. */
export const replacePhone = (changes: Partial<Phone>) => {
  const kept = changePhone(changes);
  isReplaced = true;
  return kept;
};

export const loadPhone = async () => {
  const [kept, reserve = null] = await getMany(["phone", "reserve"]);
  return (current = { ...current, ...kept, screenTime: { ...current.screenTime, ...kept?.screenTime, reserve } });
};

export const usePhone = () => useSyncExternalStore(onPhoneChange, phone);

/*
Everything about the pretend phone that is not the app's own data. It is kept in IndexedDB.
*/
