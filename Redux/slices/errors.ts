import { z } from "zod";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const KEPT = 20;
const LONGEST_CAUSE = 300;

export const errorsSchema = z.object({
  list: z.array(z.object({ at: z.number(), where: z.string(), cause: z.string() })),
});

const initialState: z.infer<typeof errorsSchema> = {
  list: [], // oldest first; one that repeats is kept once
};

export const errors = createSlice({
  name: "errors",
  initialState,
  reducers: {
    errorNoted: (
      state,
      { payload: { at, where, error } }: PayloadAction<{ at: number; where: string; error: unknown }>,
    ) => {
      const code = error instanceof Error && "code" in error && String(error.code);
      const cause = [code, String(error)].filter(Boolean).join(" ").slice(0, LONGEST_CAUSE);
      const others = state.list.filter((each) => each.where !== where || each.cause !== cause);
      state.list = [...others, { at, where, cause }].slice(-KEPT);
    },
  },
});

export const { errorNoted } = errors.actions;

/*
The causes of recent failures, for Copy report.
*/
