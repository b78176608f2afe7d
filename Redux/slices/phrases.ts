import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { DHIKR_LIMITS } from "../../Worship/dhikr";

export const phrasesSchema = z.object({
  own: z.array(z.object({ id: z.string(), text: z.string().min(1), isDeleted: z.boolean() })),
  targets: z.record(z.string(), z.int().min(1).max(DHIKR_LIMITS.target)),
  chosenId: z.string().nullable(),
});

const initialState: z.infer<typeof phrasesSchema> = {
  own: [], // a deleted phrase stays, to name its recorded counts
  targets: {}, // those that the user has set
  chosenId: null,
};

export const phrases = createSlice({
  name: "phrases",
  initialState,
  reducers: {
    phraseChosen: (state, { payload }: PayloadAction<string>) => {
      state.chosenId = payload;
    },
    targetChanged: (state, { payload }: PayloadAction<{ id: string; target: number }>) => {
      state.targets[payload.id] = payload.target;
    },
    phraseSaved: (state, { payload }: PayloadAction<{ id: string; text: string; target: number }>) => {
      const { id, text, target } = payload;
      const index = state.own.findIndex((phrase) => phrase.id === id);
      state.own[index < 0 ? state.own.length : index] = { id, text, isDeleted: false };
      state.targets[id] = target;
      state.chosenId = id;
    },
    phraseDeleted: (state, { payload }: PayloadAction<string>) => {
      for (const phrase of state.own) if (phrase.id === payload) phrase.isDeleted = true;
    },
  },
});

export const { phraseChosen, targetChanged, phraseSaved, phraseDeleted } = phrases.actions;

/*
The user's dhikr phrases and targets.
*/
