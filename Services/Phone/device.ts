import { AppState, Linking, type AppStateStatus } from "react-native";

import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars, Weekday } from "expo-localization";

import type { Device, Presence } from "../services";

const presenceOf = (state: AppStateStatus): Presence =>
  state === "active" || state === "background" ? state : "inactive";

export const device: Device = {
  regional: () => {
    // These are null only in a browser.
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      zone: timeZone ?? "UTC",
      uses24Hour: uses24hourClock ?? false,
      firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    };
  },
  presence: () => presenceOf(AppState.currentState),
  onPresenceChange: (listener) => {
    const subscription = AppState.addEventListener("change", (state) => listener(presenceOf(state)));
    return () => subscription.remove();
  },
  keepAwake: () => {
    // Each caller has its own tag, so a screen that closes does not release the one that opened.
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => void Linking.openSettings(),
  newId: randomUUID,
};

/*
The phone's settings, whether the app is in front, and ways out to other apps.
*/
