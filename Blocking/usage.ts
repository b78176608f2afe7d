import { addDays, MINUTE, type Day } from "../Timekeeping/days";
import { startOfDay } from "../Timekeeping/zone";
import { blockedUntil, type Occurrence } from "./occurrence";

export const ENDINGS = ["completed", "missed", "skipped"] as const;
export type Ending = (typeof ENDINGS)[number];

export interface DayUsage extends Record<Ending | "triggered" | "minutes", number> {
  date: Day;
}

type Stretches = Occurrence["blocked"];

const wasTriggered = (occurrence: Occurrence, now: number) => blockedUntil(occurrence, now).length > 0;

/** It has blocked, or the user has ended it. Any other has no place in Usage. */
export const isOnRecord = (occurrence: Occurrence, now: number): boolean =>
  occurrence.final || (occurrence.state !== "scheduled" && wasTriggered(occurrence, now));

/** How much of the time from `start` to `end` these stretches cover. They come sorted by their starts. */
const coveredBy = (stretches: Stretches, start: number, end: number) => {
  let [covered, reached] = [0, start];
  for (const [from, to] of stretches) {
    covered += Math.max(0, Math.min(to, end) - Math.max(from, reached));
    reached = Math.max(reached, to);
  }
  return covered;
};

/** A block counts on the day it belongs to, and its minutes on the days in which they passed. */
export const usageOn = (days: Day[], occurrences: Occurrence[], zone: string, now: number): DayUsage[] => {
  const stretches = occurrences.flatMap((each) => blockedUntil(each, now)).sort((a, b) => a[0] - b[0]);
  return days.map((date) => {
    const own = occurrences.filter((each) => each.date === date && isOnRecord(each, now));
    const count = (state: Occurrence["state"]) => own.filter((each) => each.state === state).length;
    return {
      date,
      triggered: own.filter((each) => wasTriggered(each, now)).length,
      completed: count("completed"),
      missed: count("expired"),
      skipped: count("skipped"),
      minutes: Math.round(coveredBy(stretches, startOfDay(zone, date), startOfDay(zone, addDays(date, 1))) / MINUTE),
    };
  });
};

/*
What the blocks of each day came to: how many began, how they ended, and for how long apps were blocked.
*/
