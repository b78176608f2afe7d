import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { makeRoomFor } from "./recordedDays";
import { clockCorrected } from "./timeline";

import type { Day } from "../../Timekeeping/days";
import { DHIKR_LIMITS } from "../../Worship/dhikr";

export const dhikrSchema = z.object({ days: z.record(z.iso.date(), z.record(z.string(), z.int().min(1))) });

/** Beyond those that History shows, so that counting under a clock that runs ahead pushes out none of them. */
const SPARE_DAYS = 5;

const initialState: z.infer<typeof dhikrSchema> = {
  days: {}, // each day's counts by phrase; a day with none has no record
};

export const dhikr = createSlice({
  name: "dhikr",
  initialState,
  reducers: {
    dhikrCounted: ({ days }, { payload }: PayloadAction<{ day: Day; phraseId: string; count: number }>) => {
      const { day, phraseId, count } = payload;
      if (count) makeRoomFor(day, days, DHIKR_LIMITS.days + SPARE_DAYS);
      const counts = (days[day] ??= {});
      if (count) counts[phraseId] = count;
      else delete counts[phraseId];
      if (!Object.keys(counts).length) delete days[day];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clockCorrected, ({ days }, { payload: { today } }) => {
      for (const [day, counts] of Object.entries(days).filter(([day]) => day > today)) {
        const todays = (days[today] ??= {});
        for (const [id, count] of Object.entries(counts)) todays[id] = (todays[id] ?? 0) + count;
        delete days[day];
      }
    }),
});

export const { dhikrCounted } = dhikr.actions;

/*
Dhikr counts by day. What was counted under a clock that ran ahead joins the day on which it is put right.
*/
