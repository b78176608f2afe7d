import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { pageOf, startOfPage } from "../../Content/Quran/divisions";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { HOUR, MINUTE, type Day } from "../../Timekeeping/days";
import { pageAfter, unreadFrom, type PageTimes } from "../../Worship/khatma";
import { khatmaClosed } from "./pastKhatmas";
import { positionAt, positionSchema, type Position } from "./readingPosition";
import { clockCorrected } from "./timeline";

const pageKey = z.string().refine((key) => /^[1-9]\d*$/.test(key) && Number(key) <= PAGE_COUNT);
const pageNumber = z.int().min(1).max(PAGE_COUNT);

const logEntry = z.object({
  at: z.number(),
  /** Set after midnight, for a block of the day before that was still running. */
  forDay: z.iso.date().optional(),
  added: z.array(pageNumber),
  reread: z.array(pageNumber),
  /** The page from which it moved the khatma on, if it did. */
  from: pageNumber.optional(),
});

export const khatmaSchema = z.object({
  number: z.int().min(1),
  startedAt: z.number().nullable(),
  finishBy: z.iso.date().nullable(),
  finishChosenAt: z.number().default(0),
  hasEndedPlan: z.boolean().default(false),
  position: positionSchema.default({ surah: 1, ayah: 1, at: 0 }),
  pages: z.record(pageKey, z.number()),
  turned: z.array(pageNumber).default([]),
  log: z.array(logEntry).default([]),
  removed: z.array(z.object({ page: pageNumber, readAt: z.number(), at: z.number() })),
});

export type Khatma = z.infer<typeof khatmaSchema>;

const initialState: Khatma = {
  number: 1,
  startedAt: null, // the first khatma starts with its first page
  finishBy: null,
  finishChosenAt: 0,
  hasEndedPlan: false, // its last page turned the plan's rule off, so taking a page back turns it on again
  position: { surah: 1, ayah: 1, at: 0 },
  pages: {}, // when each page was first read
  turned: [], // the pages that its position was turned past while they were unmarked
  log: [], // what was logged lately, oldest first: what page targets count, and what Undo takes back
  removed: [], // the pages just toggled off
};

/** A page that is toggled off and on again within this time gets its date back. */
export const SLIP = 10 * MINUTE;
/** Longer than a day with the block that runs on past its midnight. */
export const LOG_KEPT = 36 * HOUR;

const moveTo = (state: Khatma, page: number, at: number) => void (state.position = positionAt(startOfPage(page), at));

/** Only pages that hold the khatma's position move it. Someone rereading goes on to the very next page. */
const add = (state: Khatma, times: PageTimes, at: number) => {
  const from = pageOf(state.position);
  const isRereading = Object.keys(times).every((page) => page in state.pages);
  for (const [page, readAt] of Object.entries(times)) state.pages[page] ??= readAt;
  if (!(from in times)) return {};
  const next = pageAfter(Math.max(...Object.keys(times).map(Number)));
  moveTo(state, isRereading ? next : (unreadFrom(state.pages, next, 1)[0] ?? next), at);
  return { from };
};

export const khatma = createSlice({
  name: "khatma",
  initialState,
  reducers: {
    pagesLogged: (state, { payload }: PayloadAction<{ pages: number[]; at: number; forDay?: Day }>) => {
      const { pages, ...when } = payload;
      const reread = pages.filter((page) => page in state.pages);
      const added = pages.filter((page) => !(page in state.pages));
      const moved = add(state, Object.fromEntries(pages.map((page) => [page, when.at])), when.at);
      state.startedAt ??= when.at;
      state.log = [...state.log.filter(({ at }) => at > when.at - LOG_KEPT), { ...when, added, reread, ...moved }];
    },
    loggingUndone: (state, { payload: at }: PayloadAction<number>) => {
      const entry = state.log.findLast((each) => each.at === at);
      if (!entry) return;
      state.log = state.log.filter((each) => each !== entry);
      for (const page of entry.added) delete state.pages[page];
      if (entry.from) moveTo(state, entry.from, at);
    },
    pagesUnmarked: (state, { payload: { pages, at } }: PayloadAction<{ pages: number[]; at: number }>) => {
      const [page = 1, ...others] = pages;
      const readAt = state.pages[page];
      state.removed = state.removed.filter((each) => each.page !== page && at < each.at + SLIP);
      if (readAt !== undefined && !others.length) state.removed.push({ page, readAt, at });
      for (const each of pages) delete state.pages[each];
      state.turned = state.turned.filter((each) => !pages.includes(each));
      if (pages.map(pageAfter).includes(pageOf(state.position))) moveTo(state, page, at);
    },
    pagesRestored: (state, { payload: { times, at } }: PayloadAction<{ times: PageTimes; at: number }>) => {
      state.removed = state.removed.filter(({ page }) => !(page in times));
      add(state, times, at);
    },
    khatmaMoved: (state, { payload }: PayloadAction<Position>) => {
      const [from, to] = [pageOf(state.position), pageOf(payload)];
      const isUnmarked = (page: number) => page < to && !(page in state.pages);
      if (from !== to)
        state.turned = Math.abs(to - from) > 1 ? [] : [...new Set([...state.turned, from])].filter(isUnmarked);
      state.position = payload;
    },
    finishDateChosen: (state, { payload }: PayloadAction<{ day: Day | null; at: number }>) => {
      state.finishBy = payload.day;
      state.finishChosenAt = payload.at;
    },
    planEndNoted: (state, { payload }: PayloadAction<boolean>) => {
      state.hasEndedPlan = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(khatmaClosed, (_, { payload: { next } }) => ({ ...initialState, ...next }))
      // What was logged under a clock that ran ahead was read by now, and must not earn the block of a day to come.
      .addCase(clockCorrected, (state, { payload: { now } }) => {
        for (const entry of state.log.filter(({ at }) => at > now)) {
          entry.at = now;
          delete entry.forDay;
        }
        for (const [page, at] of Object.entries(state.pages)) if (at > now) state.pages[page] = now;
        state.startedAt &&= Math.min(state.startedAt, now);
        state.finishChosenAt = Math.min(state.finishChosenAt, now);
        state.position.at = Math.min(state.position.at, now);
      }),
});

export const { pagesLogged, loggingUndone, pagesUnmarked, pagesRestored, khatmaMoved, finishDateChosen, planEndNoted } =
  khatma.actions;

/*
The khatma being read, its position, and the log that page targets count. They share a key, so a tap stores all or none.
*/
