import { ADHKAR, type AdhkarItem, type AdhkarSet, type Period } from "../../Content/Adhkar/adhkar";
import { lastCounted } from "../../Worship/adhkar";
import { selectAdhkarCounts, selectAdhkarDay, selectAdhkarRenewal, selectItemCount } from "../selectors/adhkar";
import { adhkarCounted } from "../slices/adhkar";
import { readClock } from "./clock";
import type { AppThunk } from "./thunk";

const setCount =
  ({ period, id }: AdhkarItem, count: number): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { [id]: _, ...others } = selectAdhkarCounts(getState(), period);
    const counts = count ? { ...others, [id]: count } : others;
    dispatch(adhkarCounted({ period, day: selectAdhkarDay(getState(), period), counts, countedAt: clock.now() }));
  };

export const countItem =
  (item: AdhkarItem): AppThunk =>
  (dispatch, getState, { clock, haptics }) => {
    // Without coordinates, nothing else reads the clock at the moment when the counts begin afresh.
    if ((selectAdhkarRenewal(getState(), item.period) ?? Infinity) <= clock.now()) dispatch(readClock());
    const count = selectItemCount(getState(), item) + 1;
    if (count > item.repeat) return;
    dispatch(setCount(item, count));
    if (count === item.repeat) haptics.success();
    else haptics.tap();
  };

/** Takes back the latest count in this set, and gives the item that it belonged to. */
export const takeBackCount =
  (period: Period, set: AdhkarSet): AppThunk<AdhkarItem | undefined> =>
  (dispatch, getState) => {
    const item = lastCounted(ADHKAR[period][set], selectAdhkarCounts(getState(), period));
    if (item) dispatch(setCount(item, selectItemCount(getState(), item) - 1));
    return item;
  };

/*
Counting the adhkar. The listener completes the blocks that it earns.
*/
