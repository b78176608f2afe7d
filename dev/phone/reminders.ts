import type { Reminder, Reminders, ReminderScreen } from "../../Services/reminders";
import { say } from "./apps";
import { clock } from "./clock";
import { askPermission } from "./sheets";
import { changePhone, phone } from "./state";

const listeners = new Set<(screen: ReminderScreen) => void>();

export const deliverDue = () => {
  const due = phone().reminders.filter(({ at }) => at <= clock.now());
  if (due.length) void changePhone({ reminders: phone().reminders.slice(due.length), banner: due.at(-1) });
};

export const openReminder = ({ screen }: Reminder) => {
  void changePhone({ front: "mawqut", banner: null });
  listeners.forEach((listener) => listener(screen));
};

export const reminders: Reminders = {
  getPermission: async () => phone().notifications,
  requestPermission: async () => {
    if (phone().notifications === "undetermined") {
      const isAllowed = await askPermission(
        say("Allow Mawqut to send notifications?", "السماح لموقوت بإرسال الإشعارات؟"),
      );
      await changePhone({ notifications: isAllowed ? "granted" : "denied" });
    }
    return phone().notifications;
  },
  replaceAll: (pending) => changePhone({ reminders: phone().notifications === "granted" ? pending : [] }),
  onOpened: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
};

/*
Notifications, shown on the pretend home screen when they fall due.
*/
