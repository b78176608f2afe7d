import { addDays, DAY, daysFrom, weekdayOf, type Day } from "../Timekeeping/days";
import { dayAt } from "../Timekeeping/zone";
import { isSamePrayer, type DuePrayer } from "../Worship/prayers";
import { ramadanYearOn } from "../Worship/ramadan";
import type { RuleContext, Span } from "./kinds/kind";
import { kindOf, type Rule, type Subject } from "./kinds/kinds";
import { isPausedOn, pausedUntil, type Pause } from "./pause";

/** `name` is its rule's, and `zone` the phone's, when it was planned. */
export type BlockWindow = Subject & Span & { id: string; ruleId: string; name: string; zone: string; date: Day };

export const isForPrayer = (window: BlockWindow, due: DuePrayer): boolean =>
  window.type === "prayer" && window.date === due.date && isSamePrayer(window, due);

// Ramadan's nights come before its days.
const isInSeason = ({ ramadanOf, type }: Rule, date: Day, { hijriOffset }: RuleContext) =>
  ramadanOf === null || ramadanYearOn(addDays(date, Number(type === "quiet")), hijriOffset) === ramadanOf;

/** A day on which a rule would end before it starts has no window. */
export const windowsOn = (rule: Rule, date: Day, context: RuleContext, pause: Pause | null = null): BlockWindow[] => {
  const kind = kindOf(rule);
  if (!rule.days.includes(weekdayOf(date)) || !isInSeason(rule, date, context) || isPausedOn(pause, kind.worship, date))
    return [];
  const resumesAt = pausedUntil(pause, kind.worship, context);
  return kind
    .spansOn(rule, date, context)
    .map((span) => ({
      ...span,
      id: [rule.id, date, kind.partOf(span)].filter(Boolean).join("_"),
      ruleId: rule.id,
      name: rule.name,
      zone: context.zone,
      date,
      startsAt: Math.max(span.startsAt, resumesAt),
    }))
    .filter(({ startsAt, expiresAt }) => startsAt < expiresAt);
};

/** The windows that touch [from, to), soonest first. */
export const windowsBetween = (
  rules: Rule[],
  pause: Pause | null,
  context: RuleContext,
  from: number,
  to: number,
): BlockWindow[] =>
  daysFrom(addDays(dayAt(context.zone, from), -1), Math.ceil((to - from) / DAY) + 3)
    .flatMap((date) => rules.flatMap((rule) => windowsOn(rule, date, context, pause)))
    .filter(({ startsAt, expiresAt }) => expiresAt > from && startsAt < to)
    .sort((a, b) => a.startsAt - b.startsAt);

/*
Turns rules into the stretches of time in which they block.
*/
