import { z } from "zod";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { clockCorrected } from "./timeline";

import { AUTH_STATUSES, type AuthStatus, type ScreenTimeReport } from "../../Services/screenTime";

export const accessSchema = z.object({
  authStatus: z.enum(AUTH_STATUSES),
  revocations: z.int().min(0),
  lostAt: z.number().nullable().default(null),
  gap: z.object({ from: z.number(), to: z.number(), isTold: z.boolean() }).nullable().default(null),
});

const initialState: z.infer<typeof accessSchema> = {
  authStatus: "notDetermined",
  revocations: 0, // each one voids the apps picked before it
  lostAt: null, // the latest loss that Screen Time has reported, so that each counts once
  gap: null, // when blocking last ran out
};

export const access = createSlice({
  name: "access",
  initialState,
  reducers: {
    accessRead: (state, { payload }: PayloadAction<AuthStatus>) => {
      if (state.authStatus === "approved" && payload !== "approved") state.revocations++;
      state.authStatus = payload;
    },
    lapsesReported: (
      state,
      { payload: { accessLostAt, gap } }: PayloadAction<Pick<ScreenTimeReport, "accessLostAt" | "gap">>,
    ) => {
      if (accessLostAt !== null && accessLostAt !== state.lostAt) {
        state.lostAt = accessLostAt;
        if (state.authStatus === "approved") state.revocations++;
      }
      if (gap && gap.to !== state.gap?.to) state.gap = { ...gap, isTold: false };
    },
    gapAcknowledged: ({ gap }) => {
      if (gap) gap.isTold = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clockCorrected, ({ gap }, { payload: { now } }) => {
      if (gap && gap.from > now) gap.isTold = true;
    }),
});

export const { accessRead, lapsesReported, gapAcknowledged } = access.actions;

/*
Whether the app may use Screen Time, and when it could not block.
*/
