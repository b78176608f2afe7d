import { z } from "zod";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const MAX_IFTAR = 45;

export const ramadanSchema = z.object({
  answeredFor: z.int().nullable(),
  iftar: z.object({ year: z.int(), minutes: z.int().min(1).max(MAX_IFTAR) }).nullable(),
});

type RamadanState = z.infer<typeof ramadanSchema>;

const initialState: RamadanState = {
  answeredFor: null, // the Hijri year whose set-up the user has taken or declined
  iftar: null,
};

export const ramadan = createSlice({
  name: "ramadan",
  initialState,
  reducers: {
    ramadanAnswered: (_, { payload: { year, minutes } }: PayloadAction<{ year: number; minutes: number | null }>) => ({
      answeredFor: year,
      iftar: minutes ? { year, minutes } : null,
    }),
  },
});

export const { ramadanAnswered } = ramadan.actions;

/*
What the Ramadan set-up chose, apart from its rules.
*/
