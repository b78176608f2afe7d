import { finish, type Occurrence } from "../../Blocking/occurrence";
import { replan } from "../../Blocking/plan";
import type { Rule } from "../../Blocking/rule";
import { windowsBetween, type Whereabouts } from "../../Blocking/windows";
import { monthName } from "../../Redux/slices/history";
import type { Documents } from "../../Redux/storage/format";
import { addDays, DAY, MINUTE, monthOf } from "../../Timekeeping/days";
import { dayAt } from "../../Timekeeping/zone";

/** Most are completed within half an hour. A few are skipped, and a few left to run out. */
const lived = (occurrence: Occurrence, index: number) => {
  const handed = { ...occurrence, handedAt: occurrence.plannedAt };
  if (index % 11 === 4) return handed;
  const at = occurrence.dueAt + (6 + ((index * 7) % 23)) * MINUTE;
  return { ...finish(handed, index % 19 === 9 ? "skipped" : "completed", at), lifting: false };
};

export const sampleBlocks = (rules: Rule[], whereabouts: Whereabouts, days: number, now: number): Documents => {
  const start = now - days * DAY;
  const windows = windowsBetween(rules, null, whereabouts, start, now).filter(({ expiresAt }) => expiresAt <= now);
  const archivedThrough = addDays(dayAt(whereabouts.zone, now), -2);

  const live: Occurrence[] = [];
  const months: Record<string, Occurrence[]> = {};
  for (const past of replan(replan([], windows, start).map(lived), [], now)) {
    (past.date > archivedThrough ? live : (months[monthName("occurrences", monthOf(past.date))] ??= [])).push(past);
  }
  return { occurrences: { live, archivedThrough }, ...months };
};

/*
A made-up history of blocks under these rules.
*/
