import { shallowEqual } from "react-redux";

import { afterReading } from "../../Timekeeping/timeline";
import { dayAt } from "../../Timekeeping/zone";
import { selectIsReady } from "../selectors/storage";
import { clockRead } from "../slices/clock";
import { clockCaughtUp, clockCorrected, timelineMoved } from "../slices/timeline";
import type { AppThunk } from "./thunk";

export const readClock =
  (): AppThunk =>
  (dispatch, getState, { clock, device, layout }) => {
    const [now, regional, state] = [clock.now(), device.regional(), getState()];
    const today = dayAt(regional.zone, now);
    const { timeline, was } = selectIsReady(state)
      ? afterReading(state.timeline, now, Math.round(clock.elapsed()))
      : { timeline: state.timeline };
    if (was === "ahead") dispatch(clockCorrected({ now, today }));
    if (was === "behind") dispatch(clockCaughtUp({ ...state.timeline, today }));
    if (!shallowEqual(timeline, state.timeline)) dispatch(timelineMoved(timeline));
    dispatch(clockRead({ ...regional, now, today, isRtl: layout.isRtl }));
  };

/*
Reads the phone's time and regional settings into the state.
*/
