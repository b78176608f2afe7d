import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { PAGE_COUNT } from "../../Content/Quran/pages";
import { MINUTE, type Day } from "../../Timekeeping/days";
import { clockRead } from "./clock";
import { khatmaClosed } from "./pastKhatmas";

const pageKey = z.string().refine((key) => /^[1-9]\d*$/.test(key) && Number(key) <= PAGE_COUNT);
const pageTimes = z.record(pageKey, z.number());
const pageRecord = z.object({ page: z.int(), readAt: z.number().optional(), loggedAt: z.number().optional() });

export const khatmaSchema = z.object({
  number: z.int().min(1),
  startedAt: z.number().nullable(),
  finishBy: z.iso.date().nullable(),
  pages: pageTimes,
  logged: pageTimes,
  removed: z.array(pageRecord.extend({ at: z.number() })),
});

export type Khatma = z.infer<typeof khatmaSchema>;
type PageRecord = z.infer<typeof pageRecord>;

const initialState: Khatma = {
  number: 1,
  startedAt: null, // the first khatma starts with its first page
  finishBy: null,
  pages: {}, // when each page was first read in this khatma
  logged: {}, // when each page was last logged, in any khatma: what a rule's page target counts
  removed: [], // the pages just toggled off
};

/** A page that is toggled off and on again within this time gets its dates back. */
const SLIP = 10 * MINUTE;

export const recordOf = ({ pages, logged }: Khatma, page: number): PageRecord => ({
  page,
  readAt: pages[page],
  loggedAt: logged[page],
});

const put = ({ pages, logged }: Khatma, { page, readAt, loggedAt }: PageRecord) => {
  if (readAt === undefined) delete pages[page];
  else pages[page] = readAt;
  if (loggedAt === undefined) delete logged[page];
  else logged[page] = loggedAt;
};

const log = (state: Khatma, page: number, at: number) => {
  state.startedAt ??= at;
  put(state, { page, readAt: state.pages[page] ?? at, loggedAt: at });
};

export const khatma = createSlice({
  name: "khatma",
  initialState,
  reducers: {
    pagesLogged: (state, { payload: { pages, at } }: PayloadAction<{ pages: number[]; at: number }>) => {
      for (const page of pages) log(state, page, at);
    },
    loggingUndone: (state, { payload }: PayloadAction<{ number: number; records: PageRecord[] }>) => {
      if (payload.number === state.number) for (const record of payload.records) put(state, record);
    },
    pageToggled: (state, { payload: { page, at } }: PayloadAction<{ page: number; at: number }>) => {
      const recent = state.removed.filter((each) => each.at <= at && at < each.at + SLIP);
      const slip = recent.find((each) => each.page === page);
      state.removed = recent.filter((each) => each !== slip);
      if (page in state.pages) {
        state.removed.push({ ...recordOf(state, page), at });
        put(state, { page });
      } else if (slip) put(state, slip);
      else log(state, page, at);
    },
    finishDateChosen: (state, { payload }: PayloadAction<Day | null>) => {
      state.finishBy = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(khatmaClosed, ({ logged }, { payload: { next } }) => ({ ...initialState, ...next, logged }))
      // What was logged under a clock that ran ahead would otherwise earn the block that runs when its time comes.
      .addCase(clockRead, (state, { payload: { now } }) => {
        for (const [page, at] of Object.entries(original(state)?.logged ?? {})) if (at > now) delete state.logged[page];
      }),
});

export const { pagesLogged, loggingUndone, pageToggled, finishDateChosen } = khatma.actions;

/*
The khatma being read, and the log that page targets count. They share a key, so a tap stores both or neither.
*/
