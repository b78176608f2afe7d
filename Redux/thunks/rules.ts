import type { Rule } from "../../Blocking/kinds/kinds";
import type { Pausable } from "../../Blocking/pause";
import { addDays } from "../../Timekeeping/days";
import { selectActiveRuleIds } from "../selectors/blocks";
import { selectHasRoomFor } from "../selectors/rules";
import { offerOpened } from "../slices/offer";
import { pauseChanged, ruleSaved, rulesDeleted } from "../slices/rules";
import type { AppThunk } from "./thunk";

/** The only way in for a rule, so the limits hold by every route. Answers whether the rule is on. */
export const saveRule =
  (rule: Rule): AppThunk<boolean> =>
  (dispatch, getState) => {
    const enabled = rule.enabled && selectHasRoomFor(getState(), rule.id);
    dispatch(ruleSaved({ ...rule, enabled }));
    if (rule.enabled && !enabled && !getState().subscription.isSubscriber) dispatch(offerOpened(rule.id));
    return enabled;
  };

/** Answers false, and keeps the rule, while one of its occurrences is active. */
export const deleteRule =
  (id: string): AppThunk<boolean> =>
  (dispatch, getState) => {
    if (selectActiveRuleIds(getState()).has(id)) return false;
    dispatch(rulesDeleted([id]));
    return true;
  };

/** With `days` null it lasts until resumed. */
export const pauseRules =
  (holds: Pausable[], days: number | null): AppThunk =>
  (dispatch, getState) => {
    const [madeOn, { behindSince }] = [getState().clock.today, getState().timeline];
    dispatch(pauseChanged({ holds, madeOn, behindSince, endsOn: days === null ? null : addDays(madeOn, days) }));
  };

/*
Changes to rules that depend on the rest of the state or on the time.
*/
