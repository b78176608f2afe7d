import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { weekFrom } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";

export const ALERT_MODES = ["sound", "silent", "off"] as const;
export const ALARM_ANCHORS = ["fajr", "sunrise"] as const;
export const MAX_ALARM_MINUTES = 120;
export const MINUTES_BEFORE_END = 20;

export const alertsSchema = z.object({
  prayers: z.record(z.enum(PRAYERS), z.enum(ALERT_MODES)),
  beforeEnd: z.boolean(),
  blocks: z.boolean(),
  tasks: z.boolean(),
  coverage: z.boolean(),
  alarm: z.object({
    isOn: z.boolean(),
    before: z.enum(ALARM_ANCHORS),
    minutes: z.int().min(0).max(MAX_ALARM_MINUTES),
    days: z.array(z.int().min(0).max(6)),
    isRamadanOnly: z.boolean(),
  }),
});

export type Alerts = z.infer<typeof alertsSchema>;

const initialState: Alerts = {
  prayers: { fajr: "sound", dhuhr: "sound", asr: "sound", maghrib: "sound", isha: "sound" },
  beforeEnd: false, // a word before a prayer's time ends unmarked
  blocks: true,
  tasks: true,
  coverage: true, // a warning before blocking runs out
  alarm: { isOn: false, before: "fajr", minutes: 10, days: weekFrom(0), isRamadanOnly: false },
};

export const alerts = createSlice({
  name: "alerts",
  initialState,
  reducers: {
    alertsChanged: (state, { payload }: PayloadAction<Partial<Alerts>>) => {
      Object.assign(state, payload);
    },
    alarmChanged: (state, { payload }: PayloadAction<Partial<Alerts["alarm"]>>) => {
      Object.assign(state.alarm, payload);
    },
  },
});

export const { alertsChanged, alarmChanged } = alerts.actions;

/*
Which notifications the user wants, and the alarm.
*/
