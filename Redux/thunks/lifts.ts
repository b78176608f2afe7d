import { isBlocking } from "../../Blocking/occurrence";
import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { liftsConfirmed } from "../slices/occurrences";
import { appsReleased, liftFailed } from "../slices/sync";
import type { RootState } from "../state";
import type { AppThunk } from "./thunk";

export const LIFT_DEADLINE = 4 * SECOND;

const selectAwaitingLift = ({ occurrences }: RootState) =>
  occurrences.live.filter((each) => each.final && each.lifting);

export const confirmLifts =
  (isGone: (id: string) => boolean): AppThunk =>
  (dispatch, getState) => {
    const gone = selectAwaitingLift(getState()).filter(({ id }) => isGone(id));
    if (!gone.length) return;
    dispatch(liftsConfirmed(gone.map(({ id }) => id)));
    const hadBlocked = gone.filter(({ blocked }) => blocked.length);
    if (hadBlocked.length && !getState().occurrences.live.some((each) => each.lifting || isBlocking(each))) {
      dispatch(appsReleased(hadBlocked.map(({ ruleId }) => ruleId)));
    }
  };

export const publishLifts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { screenTime, clock }) => {
    const ended = selectAwaitingLift(getState());
    if (!ended.length) return;
    const lifts = ended.map(({ id, state }) => screenTime.lift(id, state === "completed" ? "completed" : "skipped"));
    try {
      await withTimeout(LIFT_DEADLINE, Promise.all(lifts));
      dispatch(confirmLifts((id) => ended.some((each) => each.id === id)));
    } catch {
      if (selectAwaitingLift(getState()).length) dispatch(liftFailed(clock.now()));
    }
  };

/*
Hands lifts to Screen Time.
*/
