import { kindOf, type Rule } from "../../Blocking/kinds/kinds";
import { isActive, isBlocking, isPostponed } from "../../Blocking/occurrence";
import { isOf, unsettled } from "../../Blocking/plan";
import { isWeaker } from "../../Blocking/weakening";
import { windowsBetween, type BlockWindow } from "../../Blocking/windows";
import { DAY } from "../../Timekeeping/days";
import type { RootState } from "../state";
import { selectIsDone } from "./done";
import { selectActive, selectUpcoming } from "./occurrences";
import { selectHasRoomFor, selectObstacle, selectPause, selectRuleContext, selectRulesById } from "./rules";

const selectWindowsOf = (state: RootState, rule: Rule, from: number, to: number) =>
  windowsBetween([rule], state.rules.pause, selectRuleContext(state), from, to);

const selectStillToBlock = (state: RootState, rule: Rule, from: number, to: number) =>
  unsettled(selectWindowsOf(state, rule, from, to), state.occurrences.live).filter(
    (window) => !selectIsDone(state, window, rule),
  );

/** The next block that this rule would begin. It may be one whose time has come. */
export const selectNextWindow = (state: RootState, rule: Rule, now: number): BlockWindow | undefined =>
  selectStillToBlock(state, rule, now, now + DAY)[0] ??
  selectStillToBlock(state, rule, now, now + (rule.ramadanOf ? 30 : 8) * DAY)[0];

/** Whether saving this rule would start a block that is not running yet. */
export const selectWouldBlockNow = (state: RootState, rule: Rule, now: number): boolean =>
  rule.enabled &&
  !selectObstacle(state, rule) &&
  selectHasRoomFor(state, rule.id) &&
  selectStillToBlock(state, rule, now, now + 1).length > 0;

/** What saving this edit would do to the rule's running block. */
export const selectEffectOnRunning = (state: RootState, edited: Rule, now: number): "ends" | "weakens" | null => {
  const [saved, running] = [
    selectRulesById(state).get(edited.id),
    selectActive(state).filter(({ ruleId }) => ruleId === edited.id),
  ];
  if (!saved || !running.length) return null;
  const windows = selectWindowsOf(state, edited, now, now + 1);
  const ends = running.map((each) => (windows.find((window) => isOf(each, window))?.expiresAt ?? NaN) - each.expiresAt);
  if (ends.some(Number.isNaN)) return "ends";
  return isWeaker(edited, saved) || ends.some((shift) => shift < 0) ? "weakens" : null;
};

/** Whether Screen Time is known to hold this rule as it now stands. */
const selectIsConfirmed = ({ sync, rules }: RootState, rule: Rule): boolean =>
  sync.confirmed ? sync.confirmed.rules.includes(rule) && sync.confirmed.pause === rules.pause : !sync.hasPlanFailed;

/** What a rule is doing, or when it next blocks. */
export const selectRuleStatus = (state: RootState, rule: Rule) => {
  const { now } = state.clock;
  const own = state.occurrences.live.filter(({ ruleId }) => ruleId === rule.id);
  if (own.some(({ lifting }) => lifting)) return state.sync.hasLiftFailed ? "stillBlocking" : "sending";
  const isStillHeld = state.sync.hasPlanFailed && state.sync.confirmed?.rules.some(({ id }) => id === rule.id);
  if (!rule.enabled) return isStillHeld ? "unscheduled" : "off";
  const obstacle = selectObstacle(state, rule);
  if (obstacle) return obstacle;
  if (!selectIsConfirmed(state, rule)) return state.sync.hasPlanFailed ? "unscheduled" : "sending";
  if (selectPause(state)?.holds.includes(kindOf(rule).worship)) return "paused";

  const running = own.filter(isActive);
  if (running.some(isBlocking)) return "blocking";
  if (running.length) return running.every((each) => isPostponed(each, now)) ? "later" : "due";
  const next = selectUpcoming(state).find(({ ruleId }) => ruleId === rule.id) ?? selectNextWindow(state, rule, now);
  return next?.startsAt ?? "idle";
};

/*
Where one rule stands against the clock and Screen Time.
*/
