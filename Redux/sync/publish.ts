import type { ScreenTimeReport } from "../../Services/screenTime";
import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { selectScheduledBlocks, selectShieldLook } from "../selectors/plan";
import { selectHasAccess, selectWorkingRules } from "../selectors/rules";
import { planConfirmed, planFailed } from "../slices/sync";
import { noted } from "../thunks/errors";
import { confirmLifts } from "../thunks/lifts";
import { forgetStored, takeReport } from "../thunks/report";
import type { AppThunk } from "../thunks/thunk";
import { buildReserve } from "./reserve";

const PLAN_DEADLINE = 10 * SECOND;

/** Once `signal` aborts, a newer plan is on its way, and the answer to this one is dropped. Answers whether it was taken. */
export const publishPlan =
  (signal: AbortSignal): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { screenTime, clock }) => {
    const ask = (name: string, call: Promise<ScreenTimeReport>) =>
      dispatch(noted(name, withTimeout(PLAN_DEADLINE, call)));
    try {
      // What happened while the app was away comes first, since it can change the plan.
      const before = await ask("getReport", screenTime.getReport());
      if (!signal.aborted) dispatch(takeReport(before));
      const reserve = !signal.aborted && (await buildReserve(getState(), signal));
      if (!reserve || signal.aborted) return false;

      const state = getState();
      const blocks = selectScheduledBlocks(state);
      const report = await (selectHasAccess(state)
        ? ask("scheduleOccurrences", screenTime.scheduleOccurrences(blocks, selectShieldLook(state), reserve))
        : ask(
            "cancelAll",
            screenTime.cancelAll().then(() => screenTime.getReport()),
          ));
      if (signal.aborted) return false;
      dispatch(planConfirmed({ rules: selectWorkingRules(state), pause: state.rules.pause }));
      dispatch(confirmLifts((id) => !report.shieldingIds.includes(id)));
      dispatch(takeReport(report));
      await dispatch(forgetStored(report, blocks));
      return !signal.aborted;
    } catch {
      if (!signal.aborted) dispatch(planFailed(clock.now()));
      return false;
    }
  };

/*
Hands the plan to Screen Time, and records its answer. A call that fails or hangs is tried again.
*/
