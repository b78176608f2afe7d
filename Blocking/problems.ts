import { countCharacters } from "../Language/characters";
import { addDays, daysFrom, type Day } from "../Timekeeping/days";
import { LIMITS, type RuleContext, type Span } from "./kinds/kind";
import { kindOf, ruleSchema, type Rule } from "./kinds/kinds";

export const hasLongName = ({ name }: Rule): boolean => countCharacters(name.trim()) > LIMITS.name;

const SAMPLED_DAYS = 74;

/** The share of the coming year on which the rule would end before it starts. Prayer times barely move in five days. */
export const emptyShare = (rule: Rule, context: RuleContext, today: Day): number => {
  const days = Array.from({ length: SAMPLED_DAYS }, (_, index) => addDays(today, index * 5));
  const isEmpty = ({ startsAt, expiresAt }: Span) => expiresAt <= startsAt;
  return days.filter((day) => kindOf(rule).spansOn(rule, day, context).some(isEmpty)).length / SAMPLED_DAYS;
};

/** Each reason why a rule cannot be saved, and whether it applies. */
export const problemsWith = (rule: Rule, context: RuleContext, today: Day) => {
  const kind = kindOf(rule);
  const spans = daysFrom(today, 7).flatMap((day) => kind.spansOn(rule, day, context));
  return {
    ...kind.problems(rule, context),
    outOfRange: !ruleSchema.safeParse(rule).success || hasLongName(rule),
    noDay: !rule.days.length,
    noApp: rule.scope === "selected" && !rule.appCount,
    startPassesEnd: spans.length > 0 && spans.every(({ startsAt, expiresAt }) => expiresAt <= startsAt),
  };
};

export type RuleProblem = keyof ReturnType<typeof problemsWith>;

/*
What the editor checks before it saves a rule.
*/
