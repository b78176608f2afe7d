import { addDays, DAY, daysFrom, weekdayOf, type Day } from "../Timekeeping/days";
import type { LocalTimes } from "../Timekeeping/timetable";
import { dayAt } from "../Timekeeping/zone";
import type { Span } from "./kinds/kind";
import { kindOf, type Rule, type Subject } from "./kinds/kinds";
import { pausedUntil, type Pause } from "./rule";

export type BlockWindow = Subject & Span & { id: string; ruleId: string; date: Day };

export const windowsOn = (rule: Rule, date: Day, localTimes: LocalTimes): BlockWindow[] => {
  const kind = kindOf(rule);
  return (rule.days.includes(weekdayOf(date)) ? kind.spansOn(rule, date, localTimes) : []).map((span) => ({
    id: [rule.id, date, kind.partOf(span)].filter(Boolean).join("_"),
    ruleId: rule.id,
    date,
    ...span,
  }));
};

/** The windows that touch [from, to), soonest first, less whatever the pause holds back. */
export const windowsBetween = (
  rules: Rule[],
  pause: Pause | null,
  localTimes: LocalTimes,
  from: number,
  to: number,
): BlockWindow[] =>
  daysFrom(addDays(dayAt(localTimes.zone, from), -1), Math.ceil((to - from) / DAY) + 3)
    .flatMap((date) => rules.flatMap((rule) => windowsOn(rule, date, localTimes)))
    .map((window) => ({ ...window, startsAt: Math.max(window.startsAt, pausedUntil(pause, window.type)) }))
    .filter(({ startsAt, expiresAt }) => expiresAt > from && startsAt < Math.min(to, expiresAt))
    .sort((a, b) => a.startsAt - b.startsAt);

/*
Turns rules into the stretches of time in which they block.
*/
