import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { EDITIONS } from "../../Content/Quran/meanings";
import { isSameAyah } from "../../Content/Quran/pages";
import type { Day } from "../../Timekeeping/days";
import { positionSchema, type Position } from "./readingPosition";
import { clockCorrected } from "./timeline";

export const READER_VIEWS = ["printed", "flowing", "meaning"] as const;
export const MAX_BOOKMARKS = 200;

export const readingSchema = z.object({
  lastRead: positionSchema.nullable().default(null),
  surahPositions: z.record(z.string(), positionSchema).default({}),
  surahPages: z.record(z.string(), z.record(z.string(), z.iso.date())).default({}),
  bookmarks: z.array(positionSchema).default([]),
  timers: z.record(z.string(), z.number().min(0)),
  view: z.enum(READER_VIEWS).nullable().default(null),
  edition: z.enum(EDITIONS).nullable().default(null),
});

export type Reading = z.infer<typeof readingSchema>;
export type ReaderView = (typeof READER_VIEWS)[number];

const initialState: Reading = {
  lastRead: null, // outside the khatma and the rules' surahs
  surahPositions: {}, // by surah, for those that a rule asks for
  surahPages: {}, // by surah, the day for which each of its pages was last read
  bookmarks: [], // newest first
  timers: {}, // milliseconds read, by window
  view: null, // until chosen, it follows the reading size
  edition: null, // until chosen, the language's own
};

export const reading = createSlice({
  name: "reading",
  initialState,
  reducers: {
    lastReadMoved: (state, { payload }: PayloadAction<Position | null>) => {
      state.lastRead = payload;
    },
    surahMoved: (state, { payload }: PayloadAction<Position>) => {
      state.surahPositions[payload.surah] = payload;
    },
    surahPagesRead: (state, { payload }: PayloadAction<{ surah: number; pages: number[]; day: Day }>) => {
      for (const page of payload.pages) (state.surahPages[payload.surah] ??= {})[page] = payload.day;
    },
    surahPagesUnread: (state, { payload }: PayloadAction<{ surah: number; pages: number[] }>) => {
      for (const page of payload.pages) delete state.surahPages[payload.surah]?.[page];
    },
    bookmarkToggled: (state, { payload }: PayloadAction<Position>) => {
      const others = state.bookmarks.filter((each) => !isSameAyah(each, payload));
      state.bookmarks = others.length < state.bookmarks.length ? others : [payload, ...others];
    },
    readerChanged: (state, { payload }: PayloadAction<Partial<Pick<Reading, "view" | "edition">>>) => {
      Object.assign(state, payload);
    },
    timeRead: ({ timers }, { payload }: PayloadAction<{ ids: string[]; passed: number; liveIds: string[] }>) => {
      for (const id of payload.ids) timers[id] = (timers[id] ?? 0) + payload.passed;
      for (const id of Object.keys(timers)) if (!payload.liveIds.includes(id)) delete timers[id];
    },
  },
  extraReducers: (builder) =>
    // What was read under a clock that ran ahead would otherwise count when its day comes.
    builder.addCase(clockCorrected, ({ lastRead, surahPositions, surahPages }, { payload: { now, today } }) => {
      for (const position of [lastRead, ...Object.values(surahPositions)])
        if (position && position.at > now) position.at = now;
      for (const days of Object.values(surahPages)) {
        for (const [page, day] of Object.entries(days)) if (day > today) days[page] = today;
      }
    }),
});

export const { lastReadMoved, surahMoved, surahPagesRead, surahPagesUnread, bookmarkToggled, readerChanged, timeRead } =
  reading.actions;

/*
Reading apart from the khatma: the rules' surahs, bookmarks, timers, and how the reader looks.
*/
