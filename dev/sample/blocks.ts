import type { Rule } from "../../Blocking/kinds/kinds";
import { finish, type Occurrence, type Outcome } from "../../Blocking/occurrence";
import { replan } from "../../Blocking/plan";
import { windowsBetween } from "../../Blocking/windows";
import { monthName } from "../../Redux/slices/history";
import { addDays, MINUTE, monthOf } from "../../Timekeeping/days";
import type { LocalTimes } from "../../Timekeeping/timetable";
import { dayAt, startOfDay } from "../../Timekeeping/zone";

/** How a block ended: completed or skipped after ten minutes, expired, or nothing for one that never ran. */
type Ending = (occurrence: Occurrence, index: number) => Outcome | "expired" | undefined;

export const mostlyCompleted: Ending = (_, index) =>
  index % 11 === 4 ? "expired" : index % 19 === 9 ? "skipped" : "completed";

/** What is stored after these rules have run for this many days, today included. */
export const sampleBlocks = (rules: Rule[], localTimes: LocalTimes, days: number, now: number, endingOf: Ending) => {
  const today = dayAt(localTimes.zone, now);
  const [from, archivedThrough] = [startOfDay(localTimes.zone, addDays(today, 1 - days)), addDays(today, -2)];
  const windows = windowsBetween(rules, null, localTimes, from, now).filter(
    ({ startsAt, expiresAt }) => startsAt >= from && expiresAt <= now,
  );
  const ended = replan([], windows, from).flatMap((planned, index) => {
    const [handed, ending] = [{ ...planned, handedAt: from }, endingOf(planned, index)];
    return !ending ? [] : ending === "expired" ? handed : finish(handed, ending, handed.dueAt + 10 * MINUTE);
  });

  const live: Occurrence[] = [];
  const months: Record<string, Occurrence[]> = {};
  for (const past of replan(ended, [], now)) {
    (past.date > archivedThrough ? live : (months[monthName("occurrences", monthOf(past.date))] ??= [])).push(past);
  }
  return { occurrences: { live, archivedThrough }, ...months };
};

/*
A made-up history of blocks.
*/
