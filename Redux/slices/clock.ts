import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Regional } from "../../Services/services";
import type { Day } from "../../Timekeeping/days";

interface ClockState extends Regional {
  now: number;
  today: Day;
  isRtl: boolean;
}

const initialState: ClockState = {
  now: 0, // the last reading; it moves when something depends on it, not every second
  today: "1970-01-01",
  zone: "UTC",
  uses24Hour: false,
  firstWeekday: 0,
  isRtl: false,
};

export const clock = createSlice({
  name: "clock",
  initialState,
  reducers: { clockRead: (_, { payload }: PayloadAction<ClockState>) => payload },
});

export const { clockRead } = clock.actions;

/*
The phone's time and regional settings, as last read. Not stored.
*/
