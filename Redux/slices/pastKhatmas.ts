import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

const pastKhatma = z.object({
  number: z.int().min(1),
  startedAt: z.number(),
  finishedAt: z.number(),
  /** When each page was read, from page 1 on. */
  readAt: z.array(z.number()),
});

export const pastKhatmasSchema = z.object({ list: z.array(pastKhatma) });

export type PastKhatma = z.infer<typeof pastKhatma>;

/** The number alone would not do: it starts again if a damaged khatma is set aside. */
interface Identity {
  number: number;
  startedAt: number | null;
}

export const isSameKhatma = (one: Identity, other: Identity): boolean =>
  one.number === other.number && one.startedAt === other.startedAt;

const initialState: z.infer<typeof pastKhatmasSchema> = {
  list: [], // newest first
};

export const pastKhatmas = createSlice({
  name: "pastKhatmas",
  initialState,
  reducers: {
    khatmaClosed: (state, { payload: { finished } }: PayloadAction<{ finished: PastKhatma; next: Identity }>) => {
      state.list = [finished, ...state.list.filter((each) => !isSameKhatma(each, finished))];
    },
  },
});

export const { khatmaClosed } = pastKhatmas.actions;

/*
The finished khatmas. This is written before the next khatma is, so after a stop it can hold the current one too.
*/
