import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import type { Block } from "../../Blocking/blocks";
import type { Rule } from "../../Blocking/kinds/kinds";
import { isActive, isBlocking, isPostponed, verdictOn, type Occurrence } from "../../Blocking/occurrence";
import { isForPrayer, windowsOn, type BlockWindow } from "../../Blocking/windows";
import type { DuePrayer } from "../../Worship/prayers";
import type { RootState } from "../state";
import { selectBlockFor, selectBlockingBlock } from "./blocks";
import { selectToday } from "./clock";
import { selectIsDone, worshipOf } from "./done";
import { memoizedOn } from "./memoize";
import { selectLive, selectUpcoming } from "./occurrences";
import { selectIsPrayed, selectOwedPrayer } from "./prayers";
import { selectRuleContext, selectRules, selectWorkingRules } from "./rules";

export interface RuleToday {
  rule: Rule;
  /** The one that matters now: the running one, else the next, else the last. */
  window: BlockWindow;
  blockKey?: string;
  status: Occurrence["state"] | "unconfirmed" | "later" | "kept" | "putOff";
}

const selectTodaysWindows = createSelector(
  [selectWorkingRules, selectToday, selectRuleContext, ({ rules }: RootState) => rules.pause],
  (rules, today, context, pause) => rules.flatMap((rule) => windowsOn(rule, today, context, pause)),
  { memoize: lruMemoize },
);

const statusOf = (occurrence: Occurrence, now: number): RuleToday["status"] => {
  if (verdictOn(occurrence) === "kept") return "kept";
  if (!isActive(occurrence) || isBlocking(occurrence)) return occurrence.state;
  return isPostponed(occurrence, now) ? "later" : "unconfirmed";
};

/** The block that Home names above its list: one that is blocking, else that of the prayer owed. */
export const selectLeadingBlock = (state: RootState): Block | undefined => {
  const owed = selectOwedPrayer(state);
  const own = owed && selectBlockFor(state, owed);
  return selectBlockingBlock(state) ?? (own && isPostponed(own, state.clock.now) ? own : undefined);
};

/** Whether this prayer's block has ended by itself after the congregation. */
export const selectWasKept = (state: RootState, due: DuePrayer): boolean =>
  selectLive(state).some((each) => isForPrayer(each, due) && verdictOn(each) === "kept");

export const isToCome = ({ status }: RuleToday): boolean =>
  ["scheduled", "active", "unconfirmed", "later"].includes(status);

const inputsOf = (state: RootState) => [
  selectUpcoming(state),
  selectTodaysWindows(state),
  state.rules,
  state.clock,
  ...worshipOf(state),
];

/** Each rule that has a block today. What is still to come is first. */
export const selectRulesToday = memoizedOn(inputsOf, (state: RootState): RuleToday[] => {
  const { today, now } = state.clock;
  const occurrences = [...selectLive(state), ...selectUpcoming(state)].filter(
    (each) => each.date === today || isActive(each),
  );
  return selectRules(state)
    .flatMap((rule): RuleToday[] => {
      const isOwn = ({ ruleId, type }: BlockWindow) => ruleId === rule.id && type === rule.type;
      const own = occurrences.filter(isOwn);
      const open = own.find(isActive) ?? own.find((each) => each.state === "scheduled");
      const last = selectTodaysWindows(state).findLast(isOwn);
      if (!open && last && selectIsDone(state, last))
        return [
          {
            rule,
            window: last,
            status: last.type === "prayer" && !selectIsPrayed(state, last) ? "putOff" : "completed",
          },
        ];
      const shown = open ?? own.at(-1);
      return shown
        ? [
            {
              rule,
              window: shown,
              blockKey: isActive(shown) ? shown.blockKey : undefined,
              status: statusOf(shown, now),
            },
          ]
        : [];
    })
    .sort((a, b) => Number(isToCome(b)) - Number(isToCome(a)) || a.window.startsAt - b.window.startsAt);
});

/*
Where each of today's rules stands.
*/
