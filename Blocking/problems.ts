import { countCharacters } from "../Language/characters";
import type { Day } from "../Timekeeping/days";
import type { LocalTimes } from "../Timekeeping/timetable";
import { LIMITS } from "./kinds/kind";
import { kindOf, ruleSchema, type Rule } from "./kinds/kinds";

export const hasLongName = ({ name }: Rule): boolean => countCharacters(name.trim()) > LIMITS.name;

/** Each reason why a rule cannot be saved, and whether it applies. */
export const problemsWith = (rule: Rule, localTimes: LocalTimes, today: Day) => ({
  ...kindOf(rule).problems(rule, localTimes, today),
  outOfRange: !ruleSchema.safeParse(rule).success || hasLongName(rule),
  noDay: !rule.days.length,
  noApp: rule.scope === "selected" && !rule.appCount,
});

export type RuleProblem = keyof ReturnType<typeof problemsWith>;

/*
What the editor checks before it saves a rule.
*/
