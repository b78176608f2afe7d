import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Day } from "../../Timekeeping/days";
import type { Timeline } from "../../Timekeeping/timeline";

const initialState: Timeline = { latest: 0, elapsed: 0, leaps: [], behindSince: null };

/** A clock that ran ahead has been set back. Whatever is stamped later than `now` was stamped wrongly. */
export const clockCorrected = createAction<{ now: number; today: Day }>("timeline/clockCorrected");

/** A clock that was behind has been set forward again, past `latest`. */
export const clockCaughtUp = createAction<Timeline & { today: Day }>("timeline/clockCaughtUp");

export const timeline = createSlice({
  name: "timeline",
  initialState,
  reducers: { timelineMoved: (_, { payload }: PayloadAction<Timeline>) => payload },
});

export const { timelineMoved } = timeline.actions;

/*
How the phone's clock has moved.
*/
