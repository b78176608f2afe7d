import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationHandler,
  type NotificationResponse,
} from "expo-notifications";

import type { Reminders } from "../reminders";
import { reminderIn, replacePending } from "./pendingReminders";

let lastReplacement = Promise.resolve();
let lastTap: string | undefined;

export const reminders: Reminders = {
  getPermission: async () => (await getPermissionsAsync()).status,
  requestPermission: async () =>
    (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status,
  replaceAll: (wanted) => {
    const replace = () => replacePending(wanted);
    return (lastReplacement = lastReplacement.then(replace, replace));
  },
  onOpened: (listener) => {
    // The library keeps the latest tap for whoever asks, and may also send it as an event.
    const deliverOnce = ({ notification: { request, date } }: NotificationResponse) => {
      const tap = `${request.identifier} ${date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      listener(reminderIn(request)?.screen ?? "Completion");
    };
    const subscription = addNotificationResponseReceivedListener(deliverOnce);
    const launchTap = getLastNotificationResponse();
    if (launchTap) deliverOnce(launchTap);
    return () => subscription.remove();
  },
};

export const showRemindersInForeground = (): void =>
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

/*
Local notifications: their permission, their order, and where a tap leads. The shield's leads to Completion.
*/
