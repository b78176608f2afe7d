import { heldEvent } from "../../Services/heldEvent";
import type { Reminder, ReminderAction, ReminderResponse, Reminders } from "../../Services/reminders";
import { say } from "./apps";
import { clock } from "./clock";
import { askPermission } from "./sheets";
import { changePhone, phone } from "./state";

const opened = heldEvent<ReminderResponse>();

export const deliverDue = () => {
  const due = phone().reminders.filter(({ at }) => at <= clock.now());
  if (!due.length) return;
  const earlier = phone().delivered.filter(({ id }) => !due.some((each) => each.id === id));
  void changePhone({
    reminders: phone().reminders.slice(due.length),
    delivered: [...earlier, ...due],
    banner: due.at(-1),
  });
};

const dismiss = async (isSpent: (reminder: Reminder) => boolean) => {
  const { delivered, banner } = phone();
  if (!delivered.some(isSpent)) return;
  await changePhone({
    delivered: delivered.filter((each) => !isSpent(each)),
    banner: banner && isSpent(banner) ? null : banner,
  });
};

/** As on an iPhone, the response comes before the app is active. */
export const openReminder = ({ id, screen, prayer }: Reminder, action?: ReminderAction) => {
  void dismiss((each) => each.id === id);
  opened.send({ screen, prayer, action });
  void changePhone({ front: "mawqut", isLocked: false });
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
  replaceAll: (pending, actionLabels) => {
    deliverDue();
    return changePhone({ reminders: phone().notifications === "granted" ? pending : [], actionLabels });
  },
  dismiss,
  onOpened: opened.listen,
};

/*
Notifications, shown on the pretend home screen and lock screen when they fall due.
*/
