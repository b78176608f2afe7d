import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { ADHKAR_SETS, PERIODS, type AdhkarSet, type Period } from "../../Content/Adhkar/adhkar";
import type { Day } from "../../Timekeeping/days";
import { makeRoomFor } from "./recordedDays";
import { clockCorrected } from "./timeline";

/** Only today's and yesterday's are used. The rest are for a wrong clock to push out. */
const KEPT_DAYS = 5;

const readingSchema = z.object({
  /** By item, in the order in which they were last counted. */
  counts: z.record(z.string(), z.int().min(1)),
  countedAt: z.number().default(0),
});

const periodSchema = z.object({ days: z.record(z.iso.date(), readingSchema), preferredSet: z.enum(ADHKAR_SETS) });

export const adhkarSchema = z.object({
  morning: periodSchema,
  evening: periodSchema,
  showsTransliteration: z.boolean().optional(),
});

const unread: z.infer<typeof periodSchema> = { days: {}, preferredSet: "short" };

const initialState: z.infer<typeof adhkarSchema> = { morning: unread, evening: unread };

export const adhkar = createSlice({
  name: "adhkar",
  initialState,
  reducers: {
    adhkarCounted: (
      state,
      { payload }: PayloadAction<{ period: Period; day: Day } & z.infer<typeof readingSchema>>,
    ) => {
      const { period, day, ...reading } = payload;
      makeRoomFor(day, state[period].days, KEPT_DAYS);
      state[period].days[day] = reading;
    },
    adhkarSetPreferred: (state, { payload }: PayloadAction<{ period: Period; set: AdhkarSet }>) => {
      state[payload.period].preferredSet = payload.set;
    },
    transliterationShown: (state, { payload }: PayloadAction<boolean>) => {
      state.showsTransliteration = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clockCorrected, (state, { payload: { today } }) => {
      for (const { days } of PERIODS.map((period) => state[period])) {
        for (const day of Object.keys(days)) if (day > today) delete days[day];
      }
    }),
});

export const { adhkarCounted, adhkarSetPreferred, transliterationShown } = adhkar.actions;

/*
The counts of the latest mornings' and evenings' adhkar. All the sets share them.
*/
