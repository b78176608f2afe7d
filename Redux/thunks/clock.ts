import { dayAt } from "../../Timekeeping/zone";
import { clockRead } from "../slices/clock";
import type { AppThunk } from "./thunk";

export const readClock =
  (): AppThunk =>
  (dispatch, _, { clock, device, layout }) => {
    const [now, regional] = [clock.now(), device.regional()];
    dispatch(clockRead({ ...regional, now, today: dayAt(regional.zone, now), isRtl: layout.isRtl }));
  };

/*
Reads the phone's time and regional settings into the state.
*/
