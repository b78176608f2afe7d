import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const recoverySchema = z.object({ losses: z.record(z.string(), z.int().min(0)), isJustRestored: z.boolean() });

type RecoveryState = z.infer<typeof recoverySchema>;

const initialState: RecoveryState = {
  losses: {}, // records lost to damage, by document; zero where the number is not known
  isJustRestored: false, // until the user has been taken through each rule's apps
};

export const recovery = createSlice({
  name: "recovery",
  initialState,
  reducers: {
    damageFound: ({ losses }, { payload }: PayloadAction<RecoveryState["losses"]>) => {
      Object.assign(losses, payload);
    },
    damageAcknowledged: (state) => {
      state.losses = {};
    },
    restoreFinished: (state) => {
      state.isJustRestored = false;
    },
  },
});

export const { damageFound, damageAcknowledged, restoreFinished } = recovery.actions;

/*
What the user has still to be shown after damage or a restore. It is stored, since the app may stop first.
*/
