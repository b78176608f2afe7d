import { createSelector } from "@reduxjs/toolkit";

import type { Rule } from "../../Blocking/kinds/kinds";
import { obstacleTo } from "../../Blocking/obstacles";
import { FREE_RULES, type Pause } from "../../Blocking/rule";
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
export const selectWorkingRules = createSelector([selectRules, selectMeans], (list, means) =>
  list.filter((rule) => rule.enabled && !obstacleTo(rule, means)),
);

export const selectHasRoomFor = ({ rules, subscription }: RootState, ruleId: string): boolean =>
  subscription.isSubscriber || rules.list.filter(({ id, enabled }) => enabled && id !== ruleId).length < FREE_RULES;

/** The pause, while it lasts. */
export const selectPause = ({ rules: { pause }, clock }: RootState): Pause | null =>
  pause && (pause.until ?? Infinity) > clock.now ? pause : null;

/*
The rules, and which of them can block.
*/
