import { selectEarnedByAdhkar } from "../selectors/adhkar";
import { selectEarnedByReading } from "../selectors/quran";
import { endBlocks } from "../thunks/blocks";
import type { AppThunk } from "../thunks/thunk";

export const completeEarned = (): AppThunk<Promise<void>> => (dispatch, getState) =>
  dispatch(endBlocks([...selectEarnedByReading(getState()), ...selectEarnedByAdhkar(getState())], "completed"));

/*
Completes the blocks whose reading is done. It is derived from what was read, so a stop between two writes loses nothing.
*/
