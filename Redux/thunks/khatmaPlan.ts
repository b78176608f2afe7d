import { LIMITS } from "../../Blocking/kinds/kind";
import { FIRST_GOALS, type QuranRule } from "../../Blocking/kinds/quran";
import { newRule } from "../../Blocking/rule";
import type { Day } from "../../Timekeeping/days";
import { shareOf } from "../../Worship/khatmaSittings";
import { selectPaceFor, selectPlanRule } from "../selectors/quranPortion";
import { finishDateChosen } from "../slices/khatma";
import { saveRule } from "./rules";
import type { AppThunk } from "./thunk";

/** Without a date the plan's rule has nothing to follow, and is turned off. */
export const chooseFinishDate =
  (day: Day | null): AppThunk =>
  (dispatch, getState, { clock }) => {
    const plan = selectPlanRule(getState());
    if (!day && plan?.enabled) dispatch(saveRule({ ...plan, enabled: false }));
    if (day !== getState().khatma.finishBy) dispatch(finishDateChosen({ day, at: clock.now() }));
  };

/** The goal of a plan. Its page target is what a sitting asks for should the date pass with pages left. */
export const planGoal = (daily: number, sittings: number) => ({
  ...FIRST_GOALS.plan,
  pageTarget: Math.min(shareOf(daily, 0, sittings || 1), LIMITS.pageTarget),
});

/** Sets the finish date, and makes this rule its plan. Answers whether it is on. */
export const planWithRule =
  (finishBy: Day, rule: QuranRule): AppThunk<boolean> =>
  (dispatch, getState) => {
    dispatch(chooseFinishDate(finishBy));
    const plan = { ...rule, enabled: true };
    const daily = selectPaceFor(getState(), finishBy, plan);
    return dispatch(saveRule({ ...plan, ...planGoal(daily, plan.afterPrayers.length) }));
  };

/** Sets the finish date, and makes the one rule that follows it or brings it up to date. Answers whether the rule is on. */
export const planKhatma =
  (finishBy: Day, changes: Partial<Omit<QuranRule, "id" | "type">> = {}): AppThunk<boolean> =>
  (dispatch, getState, { clock, device }) => {
    const rule = selectPlanRule(getState()) ?? newRule(device.newId(), "quran", clock.now());
    return dispatch(planWithRule(finishBy, { ...rule, ...changes }));
  };

/*
The finish date, and the rule that follows it.
*/
