import { z } from "zod";
import { DAY, HOUR, MINUTE } from "./days";

export const timelineSchema = z.object({
  /** The latest reading that is believed, and the steady clock's reading then. */
  latest: z.number(),
  elapsed: z.number(),
  /** Where the clock went further between two readings than the steady clock did. So it was set. */
  leaps: z.array(z.object({ from: z.number(), to: z.number(), elapsed: z.number() })),
  /** While the clock reads earlier than `latest`: its first such reading. */
  behindSince: z.number().nullable(),
});

export type Timeline = z.infer<typeof timelineSchema>;

const SLACK = 5 * MINUTE;
const KEPT_LEAPS = 30;

/**
 * A clock that goes back was wrong before, or is wrong now. It was wrong before if it returns to near where it leapt
 * from, and what followed the leap was brief enough to have fitted in between.
 */
const hadRunAhead = ({ latest, leaps }: Timeline, now: number, elapsed: number) =>
  leaps.some((leap) => {
    const { from, to } = leap;
    const since = Math.max(0, elapsed - leap.elapsed);
    return now > from - SLACK && now < (from + to) / 2 + since && latest - to <= now - from + 12 * HOUR;
  });

/** The timeline after a reading, and what the reading shows the clock to have been. */
export const afterReading = (
  before: Timeline,
  now: number,
  elapsed: number,
): { timeline: Timeline; was?: "ahead" | "behind" } => {
  const { latest, leaps, behindSince } = before;
  const believed = { latest: now, elapsed, leaps: leaps.filter(({ to }) => to <= now), behindSince: null };
  if (now < latest - SLACK) {
    if (behindSince === null && hadRunAhead(before, now, elapsed)) return { timeline: believed, was: "ahead" };
    // A clock that has been lived by for a day is the right one.
    const isLivedBy = behindSince !== null && now - behindSince > DAY;
    return { timeline: isLivedBy ? believed : { ...before, behindSince: behindSince ?? now } };
  }
  if (behindSince !== null) return { timeline: believed, was: "behind" };
  if (now < latest + MINUTE) return { timeline: before };
  const from = latest + elapsed - before.elapsed;
  // The steady clock starts again when the phone does, and then says nothing of the time between.
  const hasLeapt = latest > 0 && elapsed >= before.elapsed && now > from + SLACK;
  return {
    timeline: hasLeapt ? { ...believed, leaps: [...leaps, { from, to: now, elapsed }].slice(-KEPT_LEAPS) } : believed,
  };
};

/** The moments to which the clock may yet be set back. */
export const possibleReturns = ({ latest, leaps }: Timeline): number[] =>
  leaps.flatMap(({ from, to }) => (latest - to < DAY ? from : []));

/*
Tells, from the clock's readings alone, when a wrong clock has been put right.
*/
