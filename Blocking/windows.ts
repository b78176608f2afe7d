import { addDays, DAY, daysFrom, HOUR, MINUTE, weekdayOf, type Day } from "../Timekeeping/days";
import type { Prayer } from "../Timekeeping/methods";
import { nameOnDay, type LocalTimes, type Timetable } from "../Timekeeping/timetable";
import { dayAt, instantOf, startOfDay } from "../Timekeeping/zone";
import { pausedUntil, type Pause, type Rule, type RuleType } from "./rule";

/** It includes `startsAt` and excludes `expiresAt`. */
export interface BlockWindow {
  id: string;
  ruleId: string;
  type: RuleType;
  date: Day;
  prayer: Prayer | null;
  startsAt: number;
  /** When the worship can begin: the prayer's time, or the start. */
  dueAt: number;
  expiresAt: number;
}

type Span = Pick<BlockWindow, "prayer" | "startsAt" | "dueAt" | "expiresAt">;

const ENDS_AT = { fajr: "sunrise", dhuhr: "asr", asr: "maghrib", maghrib: "isha" } as const;

export const ADHKAR_BOUNDS = {
  morningAdhkar: { from: "fajr", until: "dhuhr" },
  eveningAdhkar: { from: "asr", until: "isha" },
} as const;

export const endsNextDay = ({ startTime, endTime }: Rule): boolean => !!startTime && !!endTime && endTime < startTime;

const prayerSpans = (rule: Rule, date: Day, timetable: Timetable): Span[] =>
  rule.prayers.map((prayer) => {
    const dueAt = timetable(date)[prayer];
    const lead = (nameOnDay(prayer, date) === "jumuah" ? rule.jumuahLeadMinutes : null) ?? rule.leadMinutes;
    const expiresAt = prayer === "isha" ? timetable(addDays(date, 1)).fajr : timetable(date)[ENDS_AT[prayer]];
    return { prayer, startsAt: dueAt - lead * MINUTE, dueAt, expiresAt };
  });

const spansOn = (rule: Rule, date: Day, { zone, timetable }: LocalTimes): Span[] => {
  if (!rule.days.includes(weekdayOf(date))) return [];
  if (rule.type === "prayer") return timetable ? prayerSpans(rule, date, timetable) : [];

  let start = rule.startTime ? instantOf(zone, date, rule.startTime) : null;
  let end = rule.endTime ? instantOf(zone, addDays(date, endsNextDay(rule) ? 1 : 0), rule.endTime) : null;
  if (rule.type === "quran") {
    end ??= Math.max(startOfDay(zone, addDays(date, 1)), (start ?? 0) + 3 * HOUR);
  } else if (timetable) {
    const { from, until } = ADHKAR_BOUNDS[rule.type];
    start ??= timetable(date)[from];
    end ??= timetable(date)[until];
    if (rule.type === "morningAdhkar") start = Math.max(start, timetable(date).fajr);
  }
  if (start === null || end === null) return [];
  return [{ prayer: null, startsAt: start, dueAt: start, expiresAt: end > start ? end : start + HOUR }];
};

export const windowsOn = (rule: Rule, date: Day, localTimes: LocalTimes): BlockWindow[] =>
  spansOn(rule, date, localTimes).map((span) => ({
    id: `${rule.id}_${date}${span.prayer ? `_${span.prayer}` : ""}`,
    ruleId: rule.id,
    type: rule.type,
    date,
    ...span,
  }));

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
