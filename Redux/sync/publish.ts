import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { selectScheduledBlocks, selectShieldLook } from "../selectors/plan";
import { selectHasAccess } from "../selectors/rules";
import { planConfirmed } from "../slices/occurrences";
import { planFailed } from "../slices/sync";
import { confirmLifts, publishLifts } from "../thunks/lifts";
import type { AppThunk } from "../thunks/thunk";
import { recallArchived } from "./archive";

const PLAN_DEADLINE = 10 * SECOND;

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
      const report = await withTimeout(PLAN_DEADLINE, call);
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
