import { z } from "zod";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { clockCorrected } from "./timeline";
import { makeRoomFor } from "./recordedDays";

import { isSamePrayer, markSchema, type DuePrayer, type Mark } from "../../Worship/prayers";

const KEPT_DAYS = 400;

export const prayersSchema = z.object({ days: z.record(z.iso.date(), z.array(markSchema)) });

const initialState: z.infer<typeof prayersSchema> = { days: {} };

export const prayers = createSlice({
  name: "prayers",
  initialState,
  reducers: {
    prayersMarked: ({ days }, { payload }: PayloadAction<(DuePrayer & Pick<Mark, "at" | "isPutOff">)[]>) => {
      for (const { date, prayer, dueAt, at, isPutOff } of payload) {
        makeRoomFor(date, days, KEPT_DAYS);
        const others = days[date]?.filter((each) => !isSamePrayer(each, { prayer, dueAt })) ?? [];
        days[date] = [...others, { prayer, dueAt, at, ...(isPutOff && { isPutOff }) }];
      }
    },
    prayersUnmarked: ({ days }, { payload }: PayloadAction<DuePrayer[]>) => {
      for (const due of payload) {
        days[due.date] = days[due.date]?.filter((each) => !isSamePrayer(each, due)) ?? [];
        if (!days[due.date]?.length) delete days[due.date];
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clockCorrected, ({ days }, { payload: { now } }) => {
      for (const [date, marks] of Object.entries(days)) {
        const kept = marks.filter(({ at, dueAt }) => Math.min(at, dueAt) <= now);
        if (!kept.length) delete days[date];
        else if (kept.length < marks.length) days[date] = kept;
      }
    }),
});

export const { prayersMarked, prayersUnmarked } = prayers.actions;

/*
The prayers that the user has marked, by day.
*/
