import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AlarmPermission } from "../../Services/alarms";

interface AlarmStatus {
  permission: AlarmPermission | null;
  failedAfter: number | null;
}

const initialState: AlarmStatus = {
  permission: null, // not read yet
  failedAfter: null, // if the last hand-over failed, how many of the soonest rings iOS had taken
};

export const alarmStatus = createSlice({
  name: "alarmStatus",
  initialState,
  reducers: {
    alarmsAnswered: (state, { payload }: PayloadAction<Partial<AlarmStatus>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { alarmsAnswered } = alarmStatus.actions;

/*
How the last calls to the system's alarms went. Not stored.
*/
