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

/** Sets the finish date, and makes the one rule that follows it or brings it up to date. Answers whether the rule is on. */
export const planKhatma =
  (finishBy: Day, changes: Partial<Omit<QuranRule, "id" | "type">> = {}): AppThunk<boolean> =>
  (dispatch, getState, { clock, device }) => {
    dispatch(chooseFinishDate(finishBy));
    const state = getState();
    const rule = {
      ...(selectPlanRule(state) ?? newRule(device.newId(), "quran", clock.now())),
      ...changes,
      enabled: true,
    };
    const daily = selectPaceFor(state, finishBy, rule);
    return dispatch(saveRule({ ...rule, ...planGoal(daily, rule.afterPrayers.length) }));
  };

/*
The finish date, and the rule that follows it.
*/
