import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { selectIsPrayed } from "../selectors/prayers";
import { selectReminders } from "../selectors/reminders";
import { selectWording } from "../selectors/wording";
import { noted } from "../thunks/errors";
import type { AppThunk } from "../thunks/thunk";

export const publishReminders =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { reminders, clock }) => {
    const state = getState();
    const { t } = selectWording(state);
    const labels = { prayed: t("completion.prayed"), later: t("completion.later") };
    const calls = [
      reminders.replaceAll(selectReminders(state, clock.now()), labels),
      reminders.dismiss(({ prayer }) => !state.settings.isOnboarded || (!!prayer && selectIsPrayed(state, prayer))),
    ];
    await Promise.allSettled(calls.map((call) => dispatch(noted("reminders", withTimeout(10 * SECOND, call)))));
  };

/*
Hands the coming reminders to the phone, and takes away those shown for a prayer since marked or before a data reset.
After a failure, the next reading of the clock does both again.
*/
