import { canBeMarked, isMarked, marked, unmarked } from "../../Blocking/marks";
import type { Day } from "../../Timekeeping/days";
import type { Prayer } from "../../Timekeeping/methods";
import { selectOccurrencesOn } from "../selectors/usage";
import { occurrencesAmended } from "../slices/occurrences";
import { putInHistory } from "./history";
import type { AppThunk } from "./thunk";

/** Marks a past prayer as prayed, for every rule that had it, or takes the mark back. Its month must have loaded. */
export const markPrayer =
  ({ date, prayer }: { date: Day; prayer: Prayer }, isPrayed: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const [state, now] = [getState(), clock.now()];
    const own = selectOccurrencesOn(state, date).filter((each) => each.type === "prayer" && each.prayer === prayer);
    const amended = isPrayed
      ? own.filter((each) => canBeMarked(each, now)).map((each) => marked(each, now))
      : own.filter(isMarked).map(unmarked);
    dispatch(occurrencesAmended(amended));
    const archived = amended.filter(({ id }) => !state.occurrences.live.some((each) => each.id === id));
    if (archived.length) await dispatch(putInHistory("occurrences", archived));
  };

/*
The one change that Usage makes to the record.
*/
