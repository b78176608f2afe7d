import type { z } from "zod";

import { accessSchema } from "../slices/access";
import { adhkarSchema } from "../slices/adhkar";
import { dhikrSchema } from "../slices/dhikr";
import { MONTH_SCHEMAS, type HistoryKind } from "../slices/history";
import { khatmaSchema } from "../slices/khatma";
import { occurrencesSchema } from "../slices/occurrences";
import { pastKhatmasSchema } from "../slices/pastKhatmas";
import { phrasesSchema } from "../slices/phrases";
import { prayerTimesSchema } from "../slices/prayerTimes";
import { readingSchema } from "../slices/reading";
import { rulesSchema } from "../slices/rules";
import { settingsSchema } from "../slices/settings";
import { subscriptionSchema } from "../slices/subscription";
import { tasksSchema } from "../slices/tasks";

/** Values by name: a slice ("rules") or a month of history ("tasks:2027-01"). */
export type Documents = Record<string, unknown>;

// Written in this order. Where one change moves something between slices, the slice that receives it comes first.
const SLICE_SCHEMAS = {
  pastKhatmas: pastKhatmasSchema,
  khatma: khatmaSchema,
  reading: readingSchema,
  adhkar: adhkarSchema,
  phrases: phrasesSchema,
  dhikr: dhikrSchema,
  tasks: tasksSchema,
  access: accessSchema,
  subscription: subscriptionSchema,
  rules: rulesSchema,
  settings: settingsSchema,
  occurrences: occurrencesSchema,
  prayerTimes: prayerTimesSchema,
};

export type SliceName = keyof typeof SLICE_SCHEMAS;
export const SLICE_NAMES = Object.keys(SLICE_SCHEMAS) as SliceName[];

export const isMonth = (name: string): boolean => name.includes(":");

/** The slice that a document is, or is the history of. */
export const subjectOf = (name: string) => name.split(":")[0] as SliceName;

export const schemaOf = (name: string): z.ZodType =>
  isMonth(name) ? MONTH_SCHEMAS[subjectOf(name) as HistoryKind] : SLICE_SCHEMAS[subjectOf(name)];

/*
What is stored, and in what shape (docs/stored-data.md).
*/
