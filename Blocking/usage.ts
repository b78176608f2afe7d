import { addDays, daysFrom, MINUTE, type Day } from "../Timekeeping/days";
import { startOfDay } from "../Timekeeping/zone";
import type { DuePrayer } from "../Worship/prayers";
import { blocksOf, type Block } from "./blocks";
import { blockedUntil, groupedBy, verdictOn, type Occurrence } from "./occurrence";

export const ENDINGS = ["completed", "kept", "missed", "skipped"] as const;
export type Ending = (typeof ENDINGS)[number];

export interface DayUsage extends Record<Ending | "triggered" | "minutes", number> {
  date: Day;
}

type Stretches = Occurrence["blocked"];

const wasTriggered = ({ blocked, shieldedSince }: Occurrence) => blocked.length > 0 || shieldedSince !== null;

/** It has blocked, or the user has ended it. Any other has no place in Usage. */
export const isOnRecord = (occurrence: Occurrence): boolean => occurrence.final || wasTriggered(occurrence);

/** Null while it runs, and for a block with no verdict. A prayer's follows its mark, which can come later or be taken back. */
export const endingOf = (block: Block, isPrayed: (due: DuePrayer) => boolean): Ending | null => {
  if (block.type === "prayer" ? isPrayed(block) : block.state === "completed") return "completed";
  return block.state === "skipped" ? "skipped" : verdictOn(block);
};

/** Overlaps count once. */
const coveredBy = (stretches: Stretches) => {
  let [covered, reached] = [0, -Infinity];
  for (const [from, to] of stretches.sort((a, b) => a[0] - b[0])) {
    covered += Math.max(0, to - Math.max(from, reached));
    reached = Math.max(reached, to);
  }
  return covered;
};

/** Each stretch is cut at midnight in the zone where it passed, so a journey changes no past day. */
const minutesOn = (date: Day, occurrences: Occurrence[], now: number) => {
  const midnights: Record<string, [number, number]> = {};
  const stretches = occurrences.flatMap((each): Stretches => {
    const [start, end] = (midnights[each.zone] ??= [
      startOfDay(each.zone, date),
      startOfDay(each.zone, addDays(date, 1)),
    ]);
    return blockedUntil(each, now).map(([from, to]) => [Math.max(from, start), Math.min(to, end)]);
  });
  return Math.round(coveredBy(stretches.filter(([from, to]) => from < to)) / MINUTE);
};

/** A block counts on the day it belongs to, and its minutes on the days in which they passed. */
export const usageOn = (
  days: Day[],
  occurrences: Occurrence[],
  isPrayed: (due: DuePrayer) => boolean,
  now: number,
): DayUsage[] => {
  const byDate = groupedBy(occurrences, ({ date }) => date);
  return days.map((date) => {
    const own = byDate[date]?.filter(isOnRecord) ?? [];
    const near = daysFrom(addDays(date, -1), 3).flatMap((day) => byDate[day] ?? []);
    const endings = blocksOf(own, new Map()).map((block) => endingOf(block, isPrayed));
    const count = (ending: Ending) => endings.filter((each) => each === ending).length;
    return {
      date,
      triggered: new Set(own.filter(wasTriggered).map(({ blockKey }) => blockKey)).size,
      completed: count("completed"),
      kept: count("kept"),
      missed: count("missed"),
      skipped: count("skipped"),
      minutes: minutesOn(date, near, now),
    };
  });
};

/*
What the blocks of each day came to: how many began, how they ended, and for how long apps were blocked.
*/
