import { withTimeout } from "../../Services/withTimeout";
import { HOUR, SECOND } from "../../Timekeeping/days";
import type { DuePrayer } from "../../Worship/prayers";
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
    // Yesterday's would look just like today's.
    const isSpent = (due: DuePrayer) => selectIsPrayed(state, due) || due.dueAt < clock.now() - 20 * HOUR;
    const calls = [
      reminders.replaceAll(selectReminders(state, clock.now()), labels),
      reminders.dismiss(({ prayer }) => !state.settings.isOnboarded || (!!prayer && isSpent(prayer))),
    ];
    await Promise.allSettled(calls.map((call) => dispatch(noted("reminders", withTimeout(10 * SECOND, call)))));
  };

/*
Hands the coming reminders to the phone, and takes away those shown before a data reset, or for a prayer that is
marked or long past. After a failure, the next reading of the clock does both again.
*/
