import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { selectLocalTimes } from "./timetable";

import { LIMITS, type RuleContext } from "../../Blocking/kinds/kind";
import type { Rule } from "../../Blocking/kinds/kinds";
import { obstacleTo } from "../../Blocking/obstacles";
import { endOfPause, type Pause } from "../../Blocking/pause";
import { FREE_RULES } from "../../Blocking/rule";
import type { RootState } from "../state";

export const selectRules = ({ rules }: RootState) => rules.list;

export const selectRulesById = createSelector([selectRules], (list) => new Map(list.map((rule) => [rule.id, rule])));

export const selectHasAccess = ({ access }: RootState): boolean => access.authStatus === "approved";

const selectMeans = createSelector(
  [selectHasAccess, ({ access }: RootState) => access.revocations, ({ settings }: RootState) => !!settings.place],
  (hasAccess, revocations, hasPlace) => ({ hasAccess, revocations, hasPlace }),
);

export const selectObstacle = (state: RootState, rule: Rule) => obstacleTo(rule, selectMeans(state));

/** The rules that are on and able to block. */
export const selectWorkingRules = createSelector(
  [selectRules, selectMeans],
  (list, means) => list.filter((rule) => rule.enabled && !obstacleTo(rule, means)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** How many more rules can be turned on, not counting this one. */
export const selectRoom = ({ rules, subscription }: RootState, ruleId?: string): number =>
  (subscription.isSubscriber ? LIMITS.enabledRules : FREE_RULES) -
  rules.list.filter(({ id, enabled }) => enabled && id !== ruleId).length;

/** A rule that is on keeps its room, even in data that is past the limit. */
export const selectHasRoomFor = (state: RootState, ruleId: string): boolean =>
  !!selectRulesById(state).get(ruleId)?.enabled || selectRoom(state, ruleId) > 0;

/** No subscription makes room here: iOS has a store of shields for only so many rules. */
export const selectIsFull = (state: RootState, ruleId: string): boolean =>
  state.subscription.isSubscriber && !selectHasRoomFor(state, ruleId);

export const selectRuleContext = createSelector(
  [
    selectLocalTimes,
    ({ mosque }: RootState) => mosque,
    ({ settings }: RootState) => settings.hijriOffset,
    ({ ramadan }: RootState) => ramadan.iftar,
  ],
  (local, mosque, hijriOffset, iftar): RuleContext => ({ ...local, mosque, hijriOffset, iftar }),
);

/** The pause, while it lasts. */
export const selectPause = (state: RootState): Pause | null => {
  const { pause } = state.rules;
  return pause && endOfPause(pause, selectLocalTimes(state)) > state.clock.now ? pause : null;
};

/*
The rules, and which of them can block.
*/
