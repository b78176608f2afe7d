import type { Rule } from "../../Blocking/kinds/kinds";
import { isBlocking, isOpen } from "../../Blocking/occurrence";
import { pausedUntil } from "../../Blocking/rule";
import { windowsBetween } from "../../Blocking/windows";
import { DAY } from "../../Timekeeping/days";
import type { RootState } from "../state";
import { selectIsReadFor } from "./adhkar";
import { selectLiveByRule } from "./blocks";
import { selectHasRoomFor, selectObstacle } from "./rules";
import { selectLocalTimes } from "./timetable";

const selectUnfinishedWindows = (state: RootState, rule: Rule, from: number, to: number) =>
  windowsBetween([rule], state.rules.pause, selectLocalTimes(state), from, to).filter(
    ({ id }) => !state.occurrences.live.some((each) => each.id === id && (each.final || each.state === "active")),
  );

/** Whether saving this rule would start a block that is not running yet. */
export const selectWouldBlockNow = (state: RootState, rule: Rule, now: number): boolean =>
  rule.enabled &&
  !selectObstacle(state, rule) &&
  selectHasRoomFor(state, rule.id) &&
  selectUnfinishedWindows(state, rule, now, now + 1).some((window) => !selectIsReadFor(state, window, rule));

/** What a rule is doing, or when it next blocks. */
export const selectRuleStatus = (state: RootState, rule: Rule) => {
  const { now } = state.clock;
  if (!rule.enabled) return "off";
  const obstacle = selectObstacle(state, rule);
  if (obstacle) return obstacle;
  if (pausedUntil(state.rules.pause, rule.type) > now) return "paused";

  const next = selectLiveByRule(state)[rule.id]?.find(isOpen);
  if (next && isBlocking(next)) return "blocking";
  if (next?.handedAt === null && (state.sync.hasPlanFailed || next.state === "active")) return "unscheduled";
  return (next ?? selectUnfinishedWindows(state, rule, now, now + 8 * DAY)[0])?.startsAt ?? "unscheduled";
};

/*
Where one rule stands against the clock and Screen Time.
*/
