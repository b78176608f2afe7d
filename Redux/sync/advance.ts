import type { UnknownAction } from "@reduxjs/toolkit";

import { kindOf } from "../../Blocking/kinds/kinds";
import { advanceOccurrences } from "../../Blocking/plan";
import { selectIsClockBehind } from "../selectors/clock";
import { selectIsDone } from "../selectors/done";
import { selectOwedWindows } from "../selectors/occurrences";
import { selectSpentRuleIds } from "../selectors/ramadan";
import { selectWorkingRules } from "../selectors/rules";
import { selectTimesToCache } from "../selectors/timetable";
import { prayerTimesCached } from "../slices/prayerTimes";
import { pauseChanged, ruleSaved, rulesDeleted } from "../slices/rules";
import { changeOccurrences } from "../thunks/occurrences";
import type { AppThunk } from "../thunks/thunk";

/** `cause` is the action that called for it. */
export const advance =
  (cause: UnknownAction): AppThunk =>
  (dispatch, getState, { clock }) => {
    const [state, now] = [getState(), clock.now()];
    const rules = selectWorkingRules(state);
    dispatch(
      changeOccurrences((live) =>
        advanceOccurrences(live, {
          now,
          isByUser: (occurrence) =>
            (ruleSaved.match(cause) && cause.payload.id === occurrence.ruleId) ||
            (pauseChanged.match(cause) && !!cause.payload?.holds.includes(kindOf(occurrence).worship)),
          windows: selectOwedWindows(state).filter(({ startsAt, expiresAt }) => startsAt <= now && now < expiresAt),
          isDone: (occurrence) => selectIsDone(state, occurrence),
          holdsFirm: ({ ruleId }) => rules.some(({ id, firmness }) => id === ruleId && firmness === "firm"),
          isClockDoubted: selectIsClockBehind(state),
        }),
      ),
    );
  };

export const endSpentRules = (): AppThunk => (dispatch, getState) => {
  const ids = selectSpentRuleIds(getState());
  if (ids.length) dispatch(rulesDeleted(ids));
};

export const cachePrayerTimes = (): AppThunk => (dispatch, getState) => {
  const times = selectTimesToCache(getState());
  if (times) dispatch(prayerTimesCached(times));
};

/*
Brings occurrences, rules and prayer times up to the present.
*/
