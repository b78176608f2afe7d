import {
  addNotificationResponseReceivedListener,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  setNotificationHandler,
  type NotificationResponse,
} from "expo-notifications";

import { REMINDER_ACTIONS, type Reminders } from "../reminders";
import { COVERAGE, reminderIn, replacePending } from "./pendingReminders";

let lastReplacement = Promise.resolve();
let lastTap: string | undefined;

export const reminders: Reminders = {
  getPermission: async () => (await getPermissionsAsync()).status,
  requestPermission: async () =>
    (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status,
  replaceAll: (wanted, labels) => {
    const replace = () => replacePending(wanted, labels);
    return (lastReplacement = lastReplacement.then(replace, replace));
  },
  dismiss: async (isSpent) => {
    const shown = (await getPresentedNotificationsAsync()).flatMap(({ request }) => reminderIn(request) ?? []);
    await Promise.all(shown.filter(isSpent).map(({ id }) => dismissNotificationAsync(id)));
  },
  onOpened: (listener) => {
    // The library keeps the latest tap for whoever asks, and may also send it as an event.
    const deliverOnce = ({ actionIdentifier, notification: { request, date } }: NotificationResponse) => {
      const tap = `${request.identifier} ${date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      const reminder = reminderIn(request);
      listener({
        screen: reminder?.screen ?? (request.identifier === COVERAGE ? "Home" : "Completion"),
        prayer: reminder?.prayer,
        action: REMINDER_ACTIONS.find((action) => action === actionIdentifier),
      });
    };
    const subscription = addNotificationResponseReceivedListener(deliverOnce);
    const launchTap = getLastNotificationResponse();
    if (launchTap) deliverOnce(launchTap);
    return () => subscription.remove();
  },
};

export const showRemindersInForeground = (): void =>
  setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: !reminderIn(request)?.isSilent,
      shouldSetBadge: false,
    }),
  });

/*
Local notifications: their permission, their order, and what a tap on one means.
*/
