import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";

export const phrasesSchema = z.object({});

const initialState: z.infer<typeof phrasesSchema> = {};

export const phrases = createSlice({ name: "phrases", initialState, reducers: {} });

/*
The user's dhikr phrases and targets.
*/
