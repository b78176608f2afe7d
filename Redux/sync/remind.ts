import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { selectReminders } from "../selectors/reminders";
import { noted } from "../thunks/errors";
import type { AppThunk } from "../thunks/thunk";

export const publishReminders =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { reminders, clock }) => {
    const replacing = reminders.replaceAll(selectReminders(getState(), clock.now()));
    await Promise.allSettled([dispatch(noted("reminders", withTimeout(10 * SECOND, replacing)))]);
  };

/*
Hands the coming reminders to the phone. After a failure, the next reading of the clock hands them over again.
*/
