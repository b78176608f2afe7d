import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ReminderPermission } from "../../Services/reminders";
import { SECOND } from "../../Timekeeping/days";
import { liftsConfirmed, planConfirmed } from "./occurrences";

const RETRY_AFTER = 30 * SECOND;

interface SyncState {
  hasPlanFailed: boolean;
  hasLiftFailed: boolean;
  confirmedAt: number;
  retryAt: number;
  release: { ruleIds: string[] } | null;
  reminderPermission: ReminderPermission | null;
}

const initialState: SyncState = {
  hasPlanFailed: false,
  hasLiftFailed: false,
  confirmedAt: 0, // when Screen Time last took a plan
  retryAt: 0,
  release: null, // the latest lifts that left nothing blocked
  reminderPermission: null, // not read yet
};

export const sync = createSlice({
  name: "sync",
  initialState,
  reducers: {
    planFailed: (state, { payload: at }: PayloadAction<number>) => {
      state.hasPlanFailed = true;
      state.retryAt = at + RETRY_AFTER;
    },
    liftFailed: (state, { payload: at }: PayloadAction<number>) => {
      state.hasLiftFailed = true;
      state.retryAt = at + RETRY_AFTER;
    },
    retryAsked: (state) => {
      state.hasPlanFailed = state.hasLiftFailed = false;
    },
    appsReleased: (state, { payload: ruleIds }: PayloadAction<string[]>) => {
      state.release = { ruleIds };
    },
    reminderPermissionRead: (state, { payload }: PayloadAction<ReminderPermission>) => {
      state.reminderPermission = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(planConfirmed, (state, { payload }) => {
        state.confirmedAt = payload.at;
        state.hasPlanFailed = false;
      })
      .addCase(liftsConfirmed, (state) => {
        state.hasLiftFailed = false;
      }),
});

export const { planFailed, liftFailed, retryAsked, appsReleased, reminderPermissionRead } = sync.actions;

/*
How the last calls to Screen Time and reminders went. Not stored.
*/
