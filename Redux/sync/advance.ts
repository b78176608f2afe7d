import { replan } from "../../Blocking/plan";
import { selectWindows } from "../selectors/plan";
import { selectTimesToCache } from "../selectors/timetable";
import { replanned } from "../slices/occurrences";
import { prayerTimesCached } from "../slices/prayerTimes";
import type { AppThunk } from "../thunks/thunk";

export const advance = (): AppThunk => (dispatch, getState) => {
  const times = selectTimesToCache(getState());
  if (times) dispatch(prayerTimesCached(times));

  const state = getState();
  const live = replan(state.occurrences.live, selectWindows(state), state.clock.now);
  if (live !== state.occurrences.live) dispatch(replanned(live));
};

/*
Brings prayer times and occurrences up to the clock's last reading.
*/
