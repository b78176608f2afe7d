import { COMBINES_WITH, type DuePrayer } from "../../Worship/prayers";
import { selectDuePrayer, selectIsPrayed, selectMarkableAt, selectPutOffFor } from "../selectors/prayers";
import { prayersMarked, prayersUnmarked } from "../slices/prayers";
import { reopenBlocks } from "./blocks";
import type { AppThunk } from "./thunk";

/** Marks those of these prayers that can be marked by now, each with any that was put off for it. Answers whether any could. */
export const markPrayers =
  (prayers: DuePrayer[]): AppThunk<boolean> =>
  (dispatch, getState, { clock }) => {
    const [state, at] = [getState(), clock.now()];
    const due = prayers.filter((each) => selectMarkableAt(state, each) <= at && !selectIsPrayed(state, each));
    const combined = due.flatMap((each) => selectPutOffFor(state, each) ?? []);
    if (due.length) dispatch(prayersMarked([...combined, ...due].map((each) => ({ ...each, at }))));
    return due.length > 0;
  };

export const unmarkPrayers =
  (prayers: DuePrayer[]): AppThunk =>
  (dispatch) => {
    dispatch(prayersUnmarked(prayers));
    dispatch(reopenBlocks("prayer"));
  };

/** Marks Dhuhr or Maghrib, and the next prayer with it. */
export const markCombined =
  (first: DuePrayer): AppThunk =>
  (dispatch, getState, { clock }) => {
    const second = COMBINES_WITH[first.prayer];
    dispatch(markPrayers([first]));
    if (second && selectIsPrayed(getState(), first)) {
      dispatch(prayersMarked([{ ...selectDuePrayer(getState(), first.date, second), at: clock.now() }]));
    }
  };

/** Leaves Dhuhr or Maghrib for the next prayer's time. Its block ends with no verdict until it is marked. */
export const putOffPrayer =
  (first: DuePrayer): AppThunk =>
  (dispatch, _, { clock }) =>
    void dispatch(prayersMarked([{ ...first, at: clock.now(), isPutOff: true }]));

/*
Marking prayers. The listener ends the blocks that wait for them.
*/
