import { createSelector } from "@reduxjs/toolkit";

import { blockKey, blocksOf } from "../../Blocking/blocks";
import { isOpen, type Occurrence } from "../../Blocking/occurrence";
import type { RootState } from "../state";
import { selectHasAccess, selectRules, selectRulesById } from "./rules";

const selectLive = ({ occurrences }: RootState) => occurrences.live;

/** Each rule's live occurrences, soonest first. */
export const selectLiveByRule = createSelector([selectLive], (live) => {
  const byRule: Record<string, Occurrence[]> = {};
  for (const each of live) (byRule[each.ruleId] ??= []).push(each);
  return byRule;
});

const selectActive = createSelector([selectLive], (live) => live.filter(({ state }) => state === "active"));

export const selectActiveRuleIds = createSelector(
  [selectActive],
  (active) => new Set(active.map(({ ruleId }) => ruleId)),
);

/** Those that can be completed now come first, and a prayer before the rest. */
export const selectActiveBlocks = createSelector(
  [selectActive, selectRulesById, ({ clock }: RootState) => clock.now],
  (active, rules, now) =>
    blocksOf(active, rules).sort(
      (a, b) =>
        Number(a.dueAt > now) - Number(b.dueAt > now) || Number(a.type !== "prayer") - Number(b.type !== "prayer"),
    ),
);

export const selectBlockByKey = createSelector(
  [selectLive, selectRulesById, (_: RootState, key: string | undefined) => key],
  (live, rules, key) =>
    blocksOf(
      live.filter((each) => blockKey(each) === key),
      rules,
    )[0],
);

/** Each rule that blocks today, with the occurrence that matters now: the running one, else the next, else the last. */
export const selectTodayByRule = createSelector(
  [selectLiveByRule, selectRules, ({ clock }: RootState) => clock.today],
  (byRule, rules, today) =>
    rules
      .flatMap((rule) => {
        const own = (byRule[rule.id] ?? []).filter(({ date, state }) => date === today || state === "active");
        const current = own.find(isOpen) ?? own.at(-1);
        return current ? [{ rule, current, completed: own.filter(({ state }) => state === "completed").length }] : [];
      })
      .sort((a, b) => a.current.startsAt - b.current.startsAt),
);

/** Where the shields of ended blocks stand: all gone (null), being lifted, or still up after a failure. */
export const selectLift = ({ occurrences, sync, clock }: RootState) => {
  const lifting = occurrences.live.filter((each) => each.lifting && each.startsAt <= clock.now);
  if (!lifting.length) return null;
  return lifting.some(({ final }) => (final ? sync.hasLiftFailed : sync.hasPlanFailed)) ? "failed" : "waiting";
};

/** What Screen Time has not taken, if anything. Without access it holds no plan to be wrong about. */
export const selectSyncTrouble = (state: RootState) =>
  selectLift(state) === "failed" ? "lift" : state.sync.hasPlanFailed && selectHasAccess(state) ? "plan" : null;

/*
Occurrences as the screens show them.
*/
