import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import type { Day } from "../../Timekeeping/days";
import { DHIKR_LIMITS } from "../../Worship/dhikr";

export const dhikrSchema = z.object({ days: z.record(z.iso.date(), z.record(z.string(), z.int().min(1))) });

const initialState: z.infer<typeof dhikrSchema> = {
  days: {}, // each day's counts by phrase; a day with none has no record
};

export const dhikr = createSlice({
  name: "dhikr",
  initialState,
  reducers: {
    dhikrCounted: ({ days }, { payload }: PayloadAction<{ day: Day; phraseId: string; count: number }>) => {
      const { day, phraseId, count } = payload;
      // Days are counted in records, and only a newer record pushes one out, so a wrong clock empties nothing.
      if (count && !days[day]) {
        for (const old of [...Object.keys(days), day].sort().slice(0, -DHIKR_LIMITS.days)) delete days[old];
      }
      const counts = (days[day] ??= {});
      if (count) counts[phraseId] = count;
      else delete counts[phraseId];
      if (!Object.keys(counts).length) delete days[day];
    },
  },
});

export const { dhikrCounted } = dhikr.actions;

/*
Dhikr counts by day.
*/
