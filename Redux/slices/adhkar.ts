import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import type { AdhkarSet, Period } from "../../Content/Adhkar/adhkar";

const periodSchema = z.object({
  day: z.iso.date(),
  counts: z.record(z.string(), z.int().min(1)),
  preferredSet: z.enum(["short", "full"]),
});

export const adhkarSchema = z.object({
  morning: periodSchema,
  evening: periodSchema,
  showsTransliteration: z.boolean().optional(),
});

type PeriodState = z.infer<typeof periodSchema>;

const unread: PeriodState = {
  day: "1970-01-01", // the morning or evening that the counts belong to
  counts: {}, // by item, in the order in which they were last counted
  preferredSet: "short",
};

const initialState: z.infer<typeof adhkarSchema> = { morning: unread, evening: unread };

export const adhkar = createSlice({
  name: "adhkar",
  initialState,
  reducers: {
    adhkarCounted: (state, { payload }: PayloadAction<{ period: Period; day: string; id: string; count: number }>) => {
      const { period, day, id, count } = payload;
      const kept = Object.entries(state[period].day === day ? state[period].counts : {});
      const counts = Object.fromEntries(kept.filter(([other]) => other !== id));
      if (count) counts[id] = count;
      Object.assign(state[period], { day, counts });
    },
    adhkarSetPreferred: (state, { payload }: PayloadAction<{ period: Period; set: AdhkarSet }>) => {
      state[payload.period].preferredSet = payload.set;
    },
    transliterationShown: (state, { payload }: PayloadAction<boolean>) => {
      state.showsTransliteration = payload;
    },
  },
});

export const { adhkarCounted, adhkarSetPreferred, transliterationShown } = adhkar.actions;

/*
The counts of the latest morning's and evening's adhkar. The short and full sets share them.
*/
