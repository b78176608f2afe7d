import { isBlocking } from "../../Blocking/occurrence";
import { within } from "../../Services/within";
import { SECOND } from "../../Timekeeping/days";
import { selectScheduledBlocks, selectShieldLook } from "../selectors/plan";
import { selectHasAccess } from "../selectors/rules";
import { liftsConfirmed, planConfirmed } from "../slices/occurrences";
import { appsReleased, liftFailed, planFailed } from "../slices/sync";
import type { RootState } from "../state";
import type { AppThunk } from "../thunks/thunk";
import { recallArchived } from "./archive";

export const LIFT_DEADLINE = 4 * SECOND;
const PLAN_DEADLINE = 10 * SECOND;

const selectAwaitingLift = ({ occurrences }: RootState) =>
  occurrences.live.filter((each) => each.final && each.lifting);

const confirmLifts =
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
      await within(LIFT_DEADLINE, Promise.all(lifts));
      dispatch(confirmLifts((id) => ended.some((each) => each.id === id)));
    } catch {
      if (selectAwaitingLift(getState()).length) dispatch(liftFailed(clock.now()));
    }
  };

/** Once `signal` aborts, a newer plan is on its way, and the answer to this one is dropped. */
export const publishPlan =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { screenTime, clock }) => {
    const lifts = dispatch(publishLifts());
    try {
      await dispatch(recallArchived());
      if (signal.aborted) return;
      const state = getState();
      const call = selectHasAccess(state)
        ? screenTime.scheduleOccurrences(selectScheduledBlocks(state), selectShieldLook(state))
        : screenTime.cancelAll().then(() => screenTime.getReport());
      const report = await within(PLAN_DEADLINE, call);
      if (signal.aborted) return;
      dispatch(planConfirmed({ report, at: state.clock.now }));
      dispatch(confirmLifts((id) => !report.shieldingIds.includes(id)));
    } catch {
      if (!signal.aborted) dispatch(planFailed(clock.now()));
    }
    await lifts;
  };

/*
Hands lifts and the plan to Screen Time, and records its answer. A call that fails or hangs is tried again.
*/
