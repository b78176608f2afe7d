import type { z } from "zod";

import { timelineSchema } from "../../Timekeeping/timeline";
import { mosqueSchema } from "../../Worship/mosque";
import { accessSchema } from "../slices/access";
import { adhkarSchema } from "../slices/adhkar";
import { alertsSchema } from "../slices/alerts";
import { dhikrSchema } from "../slices/dhikr";
import { errorsSchema } from "../slices/errors";
import { MONTH_SCHEMAS, type HistoryKind } from "../slices/history";
import { khatmaSchema } from "../slices/khatma";
import { occurrencesSchema } from "../slices/occurrences";
import { pastKhatmasSchema } from "../slices/pastKhatmas";
import { phrasesSchema } from "../slices/phrases";
import { prayersSchema } from "../slices/prayers";
import { prayerTimesSchema } from "../slices/prayerTimes";
import { ramadanSchema } from "../slices/ramadan";
import { readingSchema } from "../slices/reading";
import { recoverySchema } from "../slices/recovery";
import { rulesSchema } from "../slices/rules";
import { settingsSchema } from "../slices/settings";
import { subscriptionSchema } from "../slices/subscription";
import { tasksSchema } from "../slices/tasks";

/** Values by name: a slice ("rules") or a month of history ("tasks:2027-01"). */
export type Documents = Record<string, unknown>;

/** What the user is told was damaged. */
export const SUBJECTS = ["rules", "settings", "quran", "adhkar", "dhikr", "tasks", "prayers", "blocks"] as const;
export type Subject = (typeof SUBJECTS)[number];

interface StoredSlice {
  schema: z.ZodType;
  /** None for what the app finds out again by itself. */
  subject?: Subject;
  /** It records what happened on the phone, which a failed write cannot undo. It stays, and is written again. */
  isFact?: true;
  /** It belongs to this phone, so no backup holds it. A restore keeps this phone's, or clears it. */
  onRestore?: "keep" | "clear";
}

// Written in this order. Where one change moves something between slices, the slice that receives it comes first.
const STORED_SLICES = {
  recovery: { schema: recoverySchema, isFact: true, onRestore: "clear" },
  pastKhatmas: { schema: pastKhatmasSchema, subject: "quran" },
  khatma: { schema: khatmaSchema, subject: "quran" },
  reading: { schema: readingSchema, subject: "quran", isFact: true },
  adhkar: { schema: adhkarSchema, subject: "adhkar" },
  phrases: { schema: phrasesSchema, subject: "dhikr" },
  dhikr: { schema: dhikrSchema, subject: "dhikr" },
  tasks: { schema: tasksSchema, subject: "tasks" },
  access: { schema: accessSchema, isFact: true, onRestore: "keep" },
  subscription: { schema: subscriptionSchema, isFact: true, onRestore: "keep" },
  prayers: { schema: prayersSchema, subject: "prayers", isFact: true },
  alerts: { schema: alertsSchema, subject: "settings" },
  mosque: { schema: mosqueSchema, subject: "settings" },
  ramadan: { schema: ramadanSchema, subject: "settings" },
  rules: { schema: rulesSchema, subject: "rules" },
  settings: { schema: settingsSchema, subject: "settings" },
  occurrences: { schema: occurrencesSchema, subject: "blocks", isFact: true },
  prayerTimes: { schema: prayerTimesSchema, isFact: true, onRestore: "clear" },
  timeline: { schema: timelineSchema, isFact: true, onRestore: "clear" },
  errors: { schema: errorsSchema, isFact: true, onRestore: "keep" },
} satisfies Record<string, StoredSlice>;

export type SliceName = keyof typeof STORED_SLICES;
export const SLICE_NAMES = Object.keys(STORED_SLICES) as SliceName[];

export const isMonth = (name: string): boolean => name.includes(":");

const sliceNameOf = (name: string) => name.split(":")[0];

/** The line of the slice that a document is, or is the history of. */
export const sliceOf = (name: string): StoredSlice => STORED_SLICES[sliceNameOf(name) as SliceName];

export const schemaOf = (name: string): z.ZodType =>
  isMonth(name) ? MONTH_SCHEMAS[sliceNameOf(name) as HistoryKind] : sliceOf(name).schema;

export const isDocumentName = (name: string): boolean =>
  Object.hasOwn(STORED_SLICES, name) || Object.hasOwn(MONTH_SCHEMAS, name.replace(/:\d{4}-\d\d$/, ""));

/*
What is stored, and in what shape (docs/stored-data.md).
*/
