import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Coordinates } from "../../Timekeeping/timetable";

interface TravelState {
  fix: Coordinates | null;
  at: number;
  zone: string;
}

const initialState: TravelState = { fix: null, at: 0, zone: "" };

export const travel = createSlice({
  name: "travel",
  initialState,
  reducers: { located: (_, { payload }: PayloadAction<TravelState>) => payload },
});

export const { located } = travel.actions;

/*
The phone's last location fix, with when and in which zone it was taken. Not stored.
*/
