import { countCharacters } from "../Language/characters";
import { addDays, type Day } from "../Timekeeping/days";
import type { LocalTimes } from "../Timekeeping/timetable";
import { instantOf } from "../Timekeeping/zone";
import { LIMITS, ruleSchema, type Rule } from "./rule";
import { ADHKAR_BOUNDS } from "./windows";

/** Looks at every fifth day of the coming year: near its yearly extreme, a prayer time barely moves. */
const startCanPassEnd = ({ type, startTime, endTime }: Rule, { zone, timetable }: LocalTimes, today: Day) =>
  (type === "morningAdhkar" || type === "eveningAdhkar") &&
  !!timetable &&
  !!startTime &&
  !endTime &&
  Array.from({ length: 74 }, (_, index) => addDays(today, index * 5)).some(
    (day) => instantOf(zone, day, startTime) >= timetable(day)[ADHKAR_BOUNDS[type].until],
  );

export const hasLongName = ({ name }: Rule): boolean => countCharacters(name.trim()) > LIMITS.name;

/** Each reason why a rule cannot be saved, and whether it applies. */
export const problemsWith = (rule: Rule, localTimes: LocalTimes, today: Day) => {
  const isUnplacedAdhkar = rule.type in ADHKAR_BOUNDS && !localTimes.timetable;
  return {
    outOfRange: !ruleSchema.safeParse(rule).success || hasLongName(rule),
    noPlace: rule.type === "prayer" && !localTimes.timetable,
    noPrayer: rule.type === "prayer" && !rule.prayers.length,
    noDay: !rule.days.length,
    noApp: rule.scope === "selected" && !rule.appCount,
    startNeedsPlace: isUnplacedAdhkar && !rule.startTime,
    endNeedsPlace: isUnplacedAdhkar && !rule.endTime,
    startPassesEnd: startCanPassEnd(rule, localTimes, today),
    endEqualsStart: !!rule.startTime && rule.startTime === rule.endTime,
  };
};

export type RuleProblem = keyof ReturnType<typeof problemsWith>;

/*
What the editor checks before it saves a rule.
*/
