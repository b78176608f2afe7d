import { alarmsAnswered } from "../slices/alarmStatus";
import { noted } from "./errors";
import { requestReminders } from "./permissions";
import type { AppThunk } from "./thunk";

/** Asks to set alarms and then to notify, which the alarm falls back on and warns by. */
export const requestAlarms =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { alarms }) => {
    try {
      dispatch(alarmsAnswered({ permission: await dispatch(noted("requestAlarms", alarms.requestPermission())) }));
    } finally {
      await dispatch(requestReminders());
    }
  };

/*
The permissions behind the alarm.
*/
