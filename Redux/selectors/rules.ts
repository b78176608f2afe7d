import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { selectLocalTimes } from "./timetable";

import { LIMITS, type RuleContext } from "../../Blocking/kinds/kind";
import type { Rule } from "../../Blocking/kinds/kinds";
import { obstacleTo } from "../../Blocking/obstacles";
import { endOfPause, type Pause } from "../../Blocking/pause";
import { FREE_RULES } from "../../Blocking/rule";
import { comingRamadan } from "../../Worship/ramadan";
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

/** Those that count towards the limits. A Ramadan's stop counting at Eid. */
export const selectRulesOn = ({ rules, clock, settings }: RootState): Rule[] =>
  rules.list.filter(
    ({ enabled, ramadanOf }) => enabled && !(ramadanOf && ramadanOf < comingRamadan(clock.today, settings.hijriOffset)),
  );

/** How many more rules can be turned on, not counting this one. */
export const selectRoom = (state: RootState, ruleId?: string): number =>
  (state.subscription.isSubscriber ? LIMITS.enabledRules : FREE_RULES) -
  selectRulesOn(state).filter(({ id }) => id !== ruleId).length;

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
