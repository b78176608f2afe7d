import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";

export const khatmaSchema = z.object({ number: z.int().min(1), pages: z.record(z.string(), z.number()) });

const initialState: z.infer<typeof khatmaSchema> = {
  number: 1,
  pages: {}, // when each page was read
};

export const khatma = createSlice({ name: "khatma", initialState, reducers: {} });

/*
The khatma being read.
*/
