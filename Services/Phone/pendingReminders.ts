import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  type NotificationRequest,
} from "expo-notifications";
import { shallowEqual } from "react-redux";
import { z } from "zod";

import { MINUTE } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import {
  REMINDER_ACTIONS,
  REMINDER_SCREENS,
  type ActionLabels,
  type Reminder,
  type ReminderAction,
} from "../reminders";
import { clock } from "./clock";

/** The Screen Time module's warning that blocking is running out. Its other notification is the shield's. */
export const COVERAGE = "coverage";

// Release 1 wrote only the first two.
const dataSchema = z.object({
  at: z.number(),
  screen: z.enum(REMINDER_SCREENS),
  isSilent: z.boolean().default(false),
  isTimeSensitive: z.boolean().default(false),
  prayer: z.object({ date: z.iso.date(), prayer: z.enum(PRAYERS), dueAt: z.number() }).optional(),
  actions: z.array(z.enum(REMINDER_ACTIONS)).default([]),
});

/** Undefined for Screen Time's notifications. */
export const reminderIn = ({ identifier, content }: NotificationRequest): Reminder | undefined => {
  if (identifier === COVERAGE) return undefined;
  const { data } = dataSchema.safeParse(content.data);
  return data && { id: identifier, title: content.title ?? "", body: content.body ?? "", ...data };
};

/** Equal for reminders that are alike, in whatever order iOS gives their fields back. */
const signatureOf = (each: Reminder) => JSON.stringify([each.id, each.title, each.body, dataSchema.parse(each)]);

const BUTTON_SETS: ReminderAction[][] = [["prayed"], ["later"], ["prayed", "later"]];
const categoryOf = (actions: ReminderAction[]) => actions.join("_");
let knownLabels: ActionLabels | undefined;

// expo-notifications tells iOS that a response is dealt with before our JavaScript has seen it, so in the background
// the app could be suspended with the prayer unmarked. Each button therefore opens the app.
const registerButtons = async (labels: ActionLabels) => {
  if (shallowEqual(labels, knownLabels)) return;
  // In turn, since each call reads all the categories and writes them back.
  for (const actions of BUTTON_SETS) {
    await setNotificationCategoryAsync(
      categoryOf(actions),
      actions.map((identifier) => ({
        identifier,
        buttonTitle: labels[identifier],
        options: { opensAppToForeground: true },
      })),
    );
  }
  knownLabels = labels;
};

// A date trigger reaches iOS as seconds from now, so neither the zone nor the system's calendar can move it.
const schedule = ({ id, title, body, ...data }: Reminder) =>
  scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: !data.isSilent,
      interruptionLevel: data.isTimeSensitive ? "timeSensitive" : "active",
      categoryIdentifier: categoryOf(data.actions ?? []),
    },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: data.at },
  });

/** Rejects if iOS refuses a reminder, once it has answered for the others. */
export const replacePending = async (wanted: Reminder[], labels: ActionLabels): Promise<void> => {
  const [requests, { granted }] = await Promise.all([getAllScheduledNotificationsAsync(), getPermissionsAsync()]);
  const pending = requests.flatMap((request) => reminderIn(request) ?? []);
  const now = clock.now();

  // The app replans at the very moment that a prayer begins, when iOS may not have shown its reminder yet.
  const isBeingDelivered = ({ at }: Reminder) => at <= now && at > now - MINUTE;
  const obsolete = pending.filter((each) => !isBeingDelivered(each) && !wanted.some(({ id }) => id === each.id));
  await Promise.all(obsolete.map(({ id }) => cancelScheduledNotificationAsync(id)));
  if (!granted) return;

  // Scheduling under an id that is pending replaces it.
  const held = new Set(pending.map(signatureOf));
  const changed = wanted.filter((each) => each.at > now && !held.has(signatureOf(each)));
  const answers = [registerButtons(labels), ...changed.map(schedule)];
  await Promise.allSettled(answers);
  await Promise.all(answers);
};

/*
Brings the notifications that iOS holds in line with the reminders wanted, changing only what differs.
*/
