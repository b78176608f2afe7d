import { get, set } from "idb-keyval";
import { useSyncExternalStore, type ReactNode } from "react";

import type { Entitlement, PurchaseOutcome } from "../../Services/purchases";
import type { Reminder, ReminderPermission } from "../../Services/reminders";
import { freshScreenTime } from "../../test/inMemoryScreenTime";
import type { AppId } from "./apps";
import type { PlaceId } from "./places";

export const freshPhone = () => ({
  clockOffset: 0,
  place: "Cairo" as PlaceId,
  location: "ask" as "ask" | "allowed" | "denied" | "timeout",
  compass: "good" as "good" | "poor" | "none",
  heading: 0,
  notifications: "undetermined" as ReminderPermission,
  reminders: [] as Reminder[],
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
  sheet: null as ReactNode,
  banner: null as Reminder | null,
  /** Time skipped as if lived, which timers count too. */
  lived: 0,
};

type Phone = KeptPhone & typeof passing;

let current: Phone = { ...freshPhone(), ...passing };
const listeners = new Set<() => void>();

export const phone = () => current;

export const onPhoneChange = (listener: () => void) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

/** Resolves once the change would survive a reload. */
export const changePhone = (changes: Partial<Phone>) => {
  current = { ...current, ...changes };
  const kept = set("phone", { ...current, ...passing });
  listeners.forEach((listener) => listener());
  return kept;
};

export const loadPhone = async () => (current = { ...current, ...(await get<Phone>("phone")) });

export const usePhone = () => useSyncExternalStore(onPhoneChange, phone);

/*
Everything about the pretend phone that is not the app's own data. It is kept in IndexedDB.
*/
