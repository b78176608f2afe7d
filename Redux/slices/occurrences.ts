import { createSlice, freeze, original, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { finish, isOpen, occurrenceSchema, stop, type Occurrence, type Outcome } from "../../Blocking/occurrence";
import type { ScreenTimeReport } from "../../Services/screenTime";

export const occurrencesSchema = z.object({ live: z.array(occurrenceSchema), archivedThrough: z.iso.date() });

type OccurrencesState = z.infer<typeof occurrencesSchema>;

const initialState: OccurrencesState = {
  live: [], // from yesterday to the end of the plan, soonest first
  archivedThrough: "1970-01-01", // the latest date moved to history
};

const changeEach = (draft: OccurrencesState, change: (occurrence: Occurrence) => Occurrence) =>
  original(draft)?.live.forEach((occurrence, index) => {
    const changed = change(occurrence);
    if (changed !== occurrence) draft.live[index] = changed;
  });

export const occurrences = createSlice({
  name: "occurrences",
  initialState,
  reducers: {
    replanned: (state, { payload }: PayloadAction<Occurrence[]>) => {
      // Frozen, so that Immer does not search it for drafts.
      state.live = freeze(payload);
    },
    occurrencesEnded: (state, { payload }: PayloadAction<{ ids: string[]; outcome: Outcome; at: number }>) =>
      changeEach(state, (each) => (payload.ids.includes(each.id) ? finish(each, payload.outcome, payload.at) : each)),
    liftsConfirmed: (state, { payload }: PayloadAction<string[]>) =>
      changeEach(state, (each) => (each.lifting && payload.includes(each.id) ? { ...each, lifting: false } : each)),
    planConfirmed: (state, { payload: { report, at } }: PayloadAction<{ report: ScreenTimeReport; at: number }>) => {
      const held = new Set([...report.scheduledIds, ...report.shieldingIds]);
      const lifts = new Map(report.lifted.map((lift) => [lift.id, lift]));
      changeEach(state, (each) => {
        const lift = lifts.get(each.id);
        if (each.final) return each;
        if (lift) return { ...finish(each, lift.outcome, lift.at), lifting: false };
        if (!isOpen(each)) return each.lifting && !held.has(each.id) ? { ...each, lifting: false } : each;
        if (held.has(each.id) === (each.handedAt !== null)) return each;
        return held.has(each.id) ? { ...each, handedAt: at } : stop(each, at);
      });
    },
    occurrencesAmended: (state, { payload }: PayloadAction<Occurrence[]>) =>
      changeEach(state, (each) => payload.find(({ id }) => id === each.id) ?? each),
    occurrencesArchived: (state, { payload }: PayloadAction<Occurrence[]>) => {
      const archived = new Set(payload);
      state.live = original(state)?.live.filter((each) => !archived.has(each)) ?? [];
      for (const { date } of payload) if (date > state.archivedThrough) state.archivedThrough = date;
    },
    occurrencesRecalled: (state, { payload }: PayloadAction<Occurrence[]>) => {
      const finals = new Map(payload.filter(({ final }) => final).map((each) => [each.id, each]));
      changeEach(state, (each) => (each.final ? each : (finals.get(each.id) ?? each)));
    },
  },
});

export const {
  replanned,
  occurrencesEnded,
  liftsConfirmed,
  planConfirmed,
  occurrencesAmended,
  occurrencesArchived,
  occurrencesRecalled,
} = occurrences.actions;

/*
The occurrences around today, and what Screen Time has confirmed of them.
*/
