import type { Rule } from "../../Blocking/kinds/kinds";
import { occurrenceFor, type Occurrence, type Outcome } from "../../Blocking/occurrence";
import { windowsBetween } from "../../Blocking/windows";
import { monthName } from "../../Redux/slices/history";
import { addDays, MINUTE, monthOf, type Day } from "../../Timekeeping/days";
import type { LocalTimes } from "../../Timekeeping/timetable";
import { dayAt, startOfDay } from "../../Timekeeping/zone";
import { NO_MOSQUE } from "../../Worship/mosque";
import { isSamePrayer, type Mark } from "../../Worship/prayers";

/** How a block ended: completed or skipped after ten minutes, expired, or nothing for one that never ran. */
type Ending = (occurrence: Occurrence, index: number) => Outcome | "expired" | undefined;

export const mostlyCompleted: Ending = (_, index) =>
  index % 11 === 4 ? "expired" : index % 19 === 9 ? "skipped" : "completed";

/** What is stored after these rules have run for this many days, today included. */
export const sampleBlocks = (rules: Rule[], local: LocalTimes, days: number, now: number, endingOf: Ending) => {
  const today = dayAt(local.zone, now);
  const from = startOfDay(local.zone, addDays(today, 1 - days));
  const context = { ...local, mosque: NO_MOSQUE, hijriOffset: 0, iftar: null };
  const windows = windowsBetween(rules, null, context, from, now).filter(
    ({ startsAt, expiresAt }) => startsAt >= from && expiresAt <= now,
  );

  const live: Occurrence[] = [];
  const months: Record<string, Occurrence[]> = {};
  const byDay: Record<Day, Occurrence[]> = {};
  const marks: Record<Day, Mark[]> = {};
  windows.forEach((window, index) => {
    const begun = occurrenceFor(window, (byDay[window.date] ??= []));
    const state = endingOf(begun, index);
    if (!state) return;
    const final = state !== "expired";
    const endedAt = final ? begun.dueAt + 10 * MINUTE : begun.expiresAt;
    const past: Occurrence = {
      ...begun,
      state,
      final,
      endedAt,
      blocked: [[begun.startsAt, endedAt]],
      wasHeldToEnd: !final,
    };
    byDay[past.date]?.push(past);
    (past.date >= addDays(today, -1) ? live : (months[monthName("occurrences", monthOf(past.date))] ??= [])).push(past);
    if (
      past.type === "prayer" &&
      state === "completed" &&
      !marks[past.date]?.some((mark) => isSamePrayer(mark, past))
    ) {
      (marks[past.date] ??= []).push({ prayer: past.prayer, dueAt: past.dueAt, at: endedAt });
    }
  });
  return { occurrences: { live }, prayers: { days: marks }, ...months };
};

/*
A made-up history of blocks.
*/
