import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";

export const dhikrSchema = z.object({});

const initialState: z.infer<typeof dhikrSchema> = {};

export const dhikr = createSlice({ name: "dhikr", initialState, reducers: {} });

/*
Dhikr counts by day.
*/
