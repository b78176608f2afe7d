import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";

export const pastKhatmasSchema = z.object({});

const initialState: z.infer<typeof pastKhatmasSchema> = {};

export const pastKhatmas = createSlice({ name: "pastKhatmas", initialState, reducers: {} });

/*
The finished khatmas.
*/
