import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { AUTH_STATUSES, type AuthStatus } from "../../Services/screenTime";

export const accessSchema = z.object({ authStatus: z.enum(AUTH_STATUSES), revocations: z.int().min(0) });

const initialState: z.infer<typeof accessSchema> = {
  authStatus: "notDetermined",
  revocations: 0, // each one voids the apps picked before it
};

export const access = createSlice({
  name: "access",
  initialState,
  reducers: {
    accessRead: (state, { payload }: PayloadAction<AuthStatus>) => {
      if (state.authStatus === "approved" && payload !== "approved") state.revocations++;
      state.authStatus = payload;
    },
  },
});

export const { accessRead } = access.actions;

/*
Whether the app may use Screen Time.
*/
