import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { occurrenceSchema } from "../../Blocking/occurrence";
import { taskSchema } from "./tasks";

export const MONTH_SCHEMAS = { occurrences: z.array(occurrenceSchema), tasks: z.array(taskSchema) };

export type HistoryKind = keyof typeof MONTH_SCHEMAS;
export type HistoryRecord<Kind extends HistoryKind> = z.infer<(typeof MONTH_SCHEMAS)[Kind]>[number];

type HistoryState = Record<string, HistoryRecord<HistoryKind>[]>;

/** `month` is "YYYY-MM". */
export const monthName = (kind: HistoryKind, month: string): string => `${kind}:${month}`;

/** Undefined until the month has loaded. */
export const monthIn = <Kind extends HistoryKind>(state: HistoryState, kind: Kind, month: string) =>
  state[monthName(kind, month)] as HistoryRecord<Kind>[] | undefined;

const initialState: HistoryState = {};

export const history = createSlice({
  name: "history",
  initialState,
  reducers: {
    monthsChanged: (state, { payload }: PayloadAction<HistoryState>) => {
      Object.assign(state, payload);
    },
  },
});

export const { monthsChanged } = history.actions;

/*
The months of past occurrences and tasks that have been loaded. Each month is stored under its own key.
*/
