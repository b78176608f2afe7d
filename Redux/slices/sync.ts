import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Rule } from "../../Blocking/kinds/kinds";
import type { Pause } from "../../Blocking/pause";
import type { ReminderPermission } from "../../Services/reminders";
import { SECOND } from "../../Timekeeping/days";

const RETRY_AFTER = 30 * SECOND;

interface SyncState {
  hasPlanFailed: boolean;
  hasLiftFailed: boolean;
  confirmed: { rules: Rule[]; pause: Pause | null } | null;
  retryAt: number;
  requests: number;
  release: { ruleIds: string[] } | null;
  reminderPermission: ReminderPermission | null;
}

const initialState: SyncState = {
  hasPlanFailed: false,
  hasLiftFailed: false,
  confirmed: null, // what the last plan that Screen Time took was made from
  retryAt: 0,
  requests: 0, // each has the plan handed over again, changed or not
  release: null, // the latest lifts that left nothing blocked
  reminderPermission: null, // not read yet
};

export const sync = createSlice({
  name: "sync",
  initialState,
  reducers: {
    planConfirmed: (state, { payload }: PayloadAction<SyncState["confirmed"]>) => {
      state.confirmed = payload;
      state.hasPlanFailed = false;
    },
    planFailed: (state, { payload: at }: PayloadAction<number>) => {
      state.hasPlanFailed = true;
      state.retryAt = at + RETRY_AFTER;
    },
    liftsConfirmed: (state) => {
      state.hasLiftFailed = false;
    },
    liftFailed: (state, { payload: at }: PayloadAction<number>) => {
      state.hasLiftFailed = true;
      state.retryAt = at + RETRY_AFTER;
    },
    planRequested: (state) => {
      state.hasPlanFailed = state.hasLiftFailed = false;
      state.requests++;
    },
    appsReleased: (state, { payload: ruleIds }: PayloadAction<string[]>) => {
      state.release = { ruleIds };
    },
    reminderPermissionRead: (state, { payload }: PayloadAction<ReminderPermission>) => {
      state.reminderPermission = payload;
    },
  },
});

export const {
  planConfirmed,
  planFailed,
  liftsConfirmed,
  liftFailed,
  planRequested,
  appsReleased,
  reminderPermissionRead,
} = sync.actions;

/*
How the last calls to Screen Time and reminders went. Not stored.
*/
