import type { ScreenTimeState, Span } from "./state";

export const MAX_ACTIVITIES = 18;

export const bySpan = (a: Span, b: Span): number => a[0] - b[0] || a[1] - b[1];
export const distinctSpans = (spans: Span[]): Span[] =>
  [...spans].sort(bySpan).filter((span, index, sorted) => !index || bySpan(span, sorted[index - 1] ?? span));

/** Once a window has begun it needs only an end, so those that end together share the earliest one's activity. */
export const activityEnding = ({ activities }: ScreenTimeState, [start, end]: Span, now: number): Span | undefined =>
  activities.find((activity) => activity[1] === end && (start > now ? activity[0] === start : activity[0] <= now));

/** What the slots should hold. A shield that may be up keeps its slot, and so does the activity that is calling. */
export const slotsFor = (state: ScreenTimeState, standing: Span[], now: number, caller?: Span): Span[] => {
  const needed = distinctSpans(standing).filter(
    (span, index, all) => span[0] > now || all.findIndex(([, end]) => end === span[1]) === index,
  );
  const held = needed.filter(([start]) => start <= now).map((span) => activityEnding(state, span, now));
  const wanted = [caller, ...held, ...needed.map((span) => activityEnding(state, span, now) ?? span)];
  return [...new Set(wanted.filter((span) => span !== undefined))].slice(0, MAX_ACTIVITIES).sort(bySpan);
};

/*
The pretend phone's 18 slots for dated activities.
*/
