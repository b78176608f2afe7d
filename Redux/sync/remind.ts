import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { selectReminders } from "../selectors/reminders";
import type { AppThunk } from "../thunks/thunk";

export const publishReminders =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { reminders, clock }) => {
    await Promise.allSettled([
      withTimeout(10 * SECOND, reminders.replaceAll(selectReminders(getState(), clock.now()))),
    ]);
  };

/*
Hands the coming reminders to the phone. After a failure, the next reading of the clock hands them over again.
*/
