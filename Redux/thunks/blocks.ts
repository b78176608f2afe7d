import { isOpen, type Outcome } from "../../Blocking/occurrence";
import { withTimeout } from "../../Services/withTimeout";
import { occurrencesEnded } from "../slices/occurrences";
import { retryAsked } from "../slices/sync";
import { readClock } from "./clock";
import { LIFT_DEADLINE, publishLifts } from "./lifts";
import type { AppThunk } from "./thunk";

/** Ends those of these occurrences that are still open. Their shields are lifted before any other work. */
export const endBlocks =
  (ids: string[], outcome: Outcome): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const open = ids.filter((id) => getState().occurrences.live.some((each) => each.id === id && isOpen(each)));
    if (!open.length) return;
    dispatch(occurrencesEnded({ ids: open, outcome, at: clock.now() }));
    const lifts = dispatch(publishLifts());
    dispatch(readClock());
    await lifts;
  };

export const retrySync = (): AppThunk => (dispatch) => {
  dispatch(retryAsked());
  dispatch(readClock());
};

/** Clears what Screen Time holds, and hands it the plan afresh. Rejects if it does not answer. */
export const repairBlocking =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, { screenTime }) =>
    withTimeout(LIFT_DEADLINE, screenTime.cancelAll()).finally(() => dispatch(retrySync()));

/** Lifts whatever Screen Time is shielding, without relying on the app's own data. Rejects if it does not answer. */
export const endCurrentBlocks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { screenTime }) => {
    const { shieldingIds } = await withTimeout(LIFT_DEADLINE, screenTime.getReport());
    await withTimeout(LIFT_DEADLINE, Promise.all(shieldingIds.map((id) => screenTime.lift(id, "skipped"))));
    dispatch(readClock());
  };

/*
The ways in which a user ends a block.
*/
