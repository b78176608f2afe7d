/** One window of a rule that asks for pages. */
export interface Sitting {
  startsAt: number;
  expiresAt: number;
  pages: number;
  /** For a plan: it asks for nothing once the day has this many pages. */
  dayTotal?: number;
}

/** A day's pages over its sittings, as evenly as they go, the larger shares first. */
export const shareOf = (dayTotal: number, index: number, sittings: number): number =>
  Math.max(1, Math.ceil((dayTotal - index) / sittings));

const targetAfter = (used: number, { pages, dayTotal = Infinity }: Sitting) =>
  Math.max(0, Math.min(pages, dayTotal - used));

/** How many of the day's pages go to the sittings that start before `until`. Those that start together share theirs. */
const usedBefore = (until: number, sittings: Sitting[], loggedBy: (moment: number) => number) => {
  const starts = [...new Set(sittings.map(({ startsAt }) => startsAt))]
    .filter((at) => at < until)
    .sort((a, b) => a - b);
  return starts.reduce((used, start) => {
    const together = sittings.filter(({ startsAt }) => startsAt === start);
    return Math.max(
      used,
      ...together.map((each) => Math.min(used + targetAfter(used, each), loggedBy(each.expiresAt))),
    );
  }, 0);
};

export const pagesAskedBy = (sittings: Sitting[]): number => usedBefore(Infinity, sittings, () => Infinity);

/** `loggedAt` has a moment for each distinct page of the day. The earliest sitting takes them, until it runs out. */
export const progressOf = (sitting: Sitting, sittings: Sitting[], loggedAt: number[]) => {
  const used = usedBefore(sitting.startsAt, sittings, (moment) => loggedAt.filter((at) => at < moment).length);
  return { target: targetAfter(used, sitting), done: loggedAt.length - used };
};

/*
Shares out the pages logged in a day among its sittings, so that reading ahead counts, and counts once.
*/
