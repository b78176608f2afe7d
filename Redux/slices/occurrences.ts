import { z } from "zod";
import { createSlice, current, freeze, type PayloadAction } from "@reduxjs/toolkit";
import { clockCaughtUp, clockCorrected, timelineMoved } from "./timeline";

import { countedUntil, occurrenceSchema, type Occurrence } from "../../Blocking/occurrence";
import { takenBack } from "../../Blocking/plan";

export const occurrencesSchema = z.object({
  live: z.array(occurrenceSchema),
  journalFrom: z.number().default(0),
  falseAfter: z.number().nullable().default(null),
});

const initialState: z.infer<typeof occurrencesSchema> = {
  live: [], // those that have begun and are not yet in history
  journalFrom: 0, // what Screen Time tells of the time before this happened under a clock that was behind
  falseAfter: null, // history still holds occurrences from after this, which a clock that ran ahead produced
};

export const occurrences = createSlice({
  name: "occurrences",
  initialState,
  reducers: {
    occurrencesChanged: (state, { payload }: PayloadAction<Occurrence[]>) => {
      // Frozen, so that Immer does not search it for drafts.
      state.live = freeze(payload);
    },
    falseHistoryRemoved: (state) => {
      state.falseAfter = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clockCorrected, (state, { payload: { now } }) => ({
        live: current(state).live.flatMap((each) => takenBack(each, now)),
        journalFrom: Math.min(state.journalFrom, now),
        falseAfter: Math.min(state.falseAfter ?? now, now),
      }))
      .addCase(timelineMoved, (state, { payload: { latest, behindSince } }) => {
        if (behindSince !== null) state.live = current(state).live.map((each) => countedUntil(each, latest));
      })
      .addCase(clockCaughtUp, (state, { payload: { latest } }) => {
        state.live = current(state)
          .live.filter(({ isDoubtful, expiresAt }) => !isDoubtful || expiresAt > latest)
          .map((each) => (each.isDoubtful ? each : countedUntil(each, latest)));
        state.journalFrom = latest;
      }),
});

export const { occurrencesChanged, falseHistoryRemoved } = occurrences.actions;

/*
The occurrences of the last day or two. Those still to come are derived from the rules.
*/
