import { createSelector } from "@reduxjs/toolkit";

import { blocksOf, type Block } from "../../Blocking/blocks";
import { firmest, FIRMNESS, LAST_CALL, LATER_MINUTES, type Firmness } from "../../Blocking/firmness";
import type { Rule } from "../../Blocking/kinds/kinds";
import { isActive, isBlocking, isPostponed } from "../../Blocking/occurrence";
import { isForPrayer } from "../../Blocking/windows";
import { MINUTE } from "../../Timekeeping/days";
import { endOfPrayer, type DuePrayer } from "../../Worship/prayers";
import type { RootState } from "../state";
import { selectNow } from "./clock";
import { selectActive, selectLive } from "./occurrences";
import { selectHasAccess, selectRules, selectRulesById } from "./rules";
import { selectTimetable } from "./timetable";

export const selectActiveRuleIds = createSelector(
  [selectActive],
  (active) => new Set(active.map(({ ruleId }) => ruleId)),
);

/** That of the firmest rule that is running. */
export const selectRunningFirmness = (state: RootState, among: (rule: Rule) => boolean = () => true): Firmness =>
  firmest(
    selectRules(state).flatMap((rule) => (selectActiveRuleIds(state).has(rule.id) && among(rule) ? rule.firmness : [])),
  );

/** Those that can be completed now come first, and a prayer before the rest. */
export const selectActiveBlocks = createSelector([selectActive, selectRulesById, selectNow], (active, rules, now) => {
  const rank = (block: Block) =>
    Number(block.type === "quiet") * 8 +
    Number(block.dueAt > now) * 4 +
    Number(isPostponed(block, now)) * 2 +
    Number(block.type !== "prayer");
  return blocksOf(active, rules).sort((a, b) => rank(a) - rank(b));
});

/** The first whose shield is up. */
export const selectBlockingBlock = (state: RootState): Block | undefined => selectActiveBlocks(state).find(isBlocking);

export const selectBlockFor = (state: RootState, due: DuePrayer): Block | undefined =>
  selectActiveBlocks(state).find((block) => isForPrayer(block, due));

export const selectIsBlockWaiting = (state: RootState): boolean =>
  selectActiveBlocks(state).some((block) => !isPostponed(block, state.clock.now));

export const selectBlockByKey = createSelector(
  [selectActiveBlocks, selectLive, selectRulesById, (_: RootState, key: string | undefined) => key],
  (active, live, rules, key) =>
    active.find((block) => block.key === key) ??
    blocksOf(
      live.filter(({ blockKey }) => blockKey === key),
      rules,
    )[0],
);

/** The occurrences of a block that "Later" would open, and the minutes that it may be for. */
export const selectLater = (state: RootState, block: Block, now: number) => {
  const own = selectLive(state).filter(({ blockKey }) => blockKey === block.key);
  const ids = own.filter(isActive).flatMap((each) => {
    const { laters } = FIRMNESS[selectRulesById(state).get(each.ruleId)?.firmness ?? "firm"];
    const used = own
      .filter(({ ruleId }) => ruleId === each.ruleId)
      .reduce((sum, { later }) => sum + (later?.times ?? 0), 0);
    return !isPostponed(each, now) && used < laters ? each.id : [];
  });
  const timetable = selectTimetable(state);
  const limit =
    block.type === "prayer" && timetable ? endOfPrayer(timetable, block.date, block.prayer) - LAST_CALL : Infinity;
  return { ids, minutes: LATER_MINUTES.filter((minutes) => ids.length && now + minutes * MINUTE <= limit) };
};

/** Where the shields of ended blocks stand: all gone (null), being lifted, or still up after a failure. */
export const selectLift = ({ occurrences, sync }: RootState) =>
  occurrences.live.some(({ lifting }) => lifting) ? (sync.hasLiftFailed ? "failed" : "waiting") : null;

/** What Screen Time has not taken, if anything. Without access it holds no plan to be wrong about. */
export const selectSyncTrouble = (state: RootState) =>
  selectLift(state) === "failed" ? "lift" : state.sync.hasPlanFailed && selectHasAccess(state) ? "plan" : null;

/*
Occurrences as the screens show them.
*/
