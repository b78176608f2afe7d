import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { EDITIONS } from "../../Content/Quran/meanings";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { clockRead } from "./clock";

const bookmark = z.object({
  page: z.int().min(1).max(PAGE_COUNT),
  /** The surah that was asked for, which may begin far down the page. */
  surah: z.int().optional(),
  at: z.number(),
});

export const readingSchema = z.object({
  bookmark: bookmark.nullable(),
  timers: z.record(z.string(), z.number().min(0)),
  edition: z.enum(EDITIONS).nullable().default(null),
});

export type Reading = z.infer<typeof readingSchema>;

const initialState: Reading = {
  bookmark: null, // the page last turned to without marking one
  timers: {}, // milliseconds read, by occurrence
  edition: null, // until chosen, the language's own
};

export const reading = createSlice({
  name: "reading",
  initialState,
  reducers: {
    bookmarkMoved: (state, { payload }: PayloadAction<z.infer<typeof bookmark>>) => {
      state.bookmark = payload;
    },
    timeRead: ({ timers }, { payload }: PayloadAction<{ ids: string[]; passed: number; liveIds: string[] }>) => {
      for (const id of payload.ids) timers[id] = (timers[id] ?? 0) + payload.passed;
      for (const id of Object.keys(timers)) if (!payload.liveIds.includes(id)) delete timers[id];
    },
  },
  extraReducers: (builder) =>
    // A bookmark from the future would outrank every page marked until then.
    builder.addCase(clockRead, (state, { payload: { now } }) => {
      if (state.bookmark && state.bookmark.at > now) state.bookmark.at = now;
    }),
});

export const { bookmarkMoved, timeRead } = reading.actions;

/*
Where the reader stopped, and the Quran timers.
*/
