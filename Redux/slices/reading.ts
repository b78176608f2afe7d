import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";

export const readingSchema = z.object({});

const initialState: z.infer<typeof readingSchema> = {};

export const reading = createSlice({ name: "reading", initialState, reducers: {} });

/*
Where the reader stopped, and the Quran timers.
*/
