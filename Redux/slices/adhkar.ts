import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";

export const adhkarSchema = z.object({});

const initialState: z.infer<typeof adhkarSchema> = {};

export const adhkar = createSlice({ name: "adhkar", initialState, reducers: {} });

/*
The counts of this morning's and this evening's adhkar.
*/
