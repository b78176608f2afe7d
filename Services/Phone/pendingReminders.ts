import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  type NotificationRequest,
} from "expo-notifications";
import { shallowEqual } from "react-redux";
import { z } from "zod";

import { MINUTE } from "../../Timekeeping/days";
import { REMINDER_SCREENS, type Reminder } from "../reminders";
import { clock } from "./clock";

const dataSchema = z.object({ at: z.number(), screen: z.enum(REMINDER_SCREENS) });

/** Undefined for a notification that is not a reminder, such as the shield's. */
export const reminderIn = ({ identifier, content }: NotificationRequest): Reminder | undefined => {
  const { data } = dataSchema.safeParse(content.data);
  return data && { id: identifier, title: content.title ?? "", body: content.body ?? "", ...data };
};

// A date trigger reaches iOS as seconds from now, so neither the zone nor the system's calendar can move it.
const schedule = ({ id, at, title, body, screen }: Reminder) =>
  scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { at, screen } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: at },
  });

/** Rejects if iOS refuses a reminder, once it has answered for the others. */
export const replacePending = async (wanted: Reminder[]): Promise<void> => {
  const [requests, { granted }] = await Promise.all([getAllScheduledNotificationsAsync(), getPermissionsAsync()]);
  const pending = requests.flatMap((request) => reminderIn(request) ?? []);
  const now = clock.now();

  // The app replans at the very moment that a prayer begins, when iOS may not have shown its reminder yet.
  const isBeingDelivered = ({ at }: Reminder) => at <= now && at > now - MINUTE;
  const obsolete = pending.filter((each) => !isBeingDelivered(each) && !wanted.some(({ id }) => id === each.id));
  await Promise.all(obsolete.map(({ id }) => cancelScheduledNotificationAsync(id)));
  if (!granted) return;

  // Scheduling under an id that is pending replaces it.
  const changed = wanted.filter((each) => each.at > now && !pending.some((other) => shallowEqual(each, other)));
  const answers = changed.map(schedule);
  await Promise.allSettled(answers);
  await Promise.all(answers);
};

/*
Brings the notifications that iOS holds in line with the reminders wanted, changing only what differs.
*/
