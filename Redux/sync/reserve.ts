import { HORIZON } from "../../Blocking/plan";
import type { PlannedWindow, Reserve } from "../../Services/screenTime";
import { daysFrom } from "../../Timekeeping/days";
import { RESERVE_DAYS, selectDayPlanner, selectRuleTerms } from "../selectors/plan";
import type { RootState } from "../state";

/** Work stops for a moment after this many windows are worked out, so that a tap meanwhile still paints in its frame. */
const BATCH = 150;

/** The days that an earlier plan has already paid for. */
const seen = new WeakSet<PlannedWindow[]>();

/** Null if `signal` aborts first. */
export const buildReserve = async (state: RootState, signal: AbortSignal): Promise<Reserve | null> => {
  const [{ today, now }, planDay] = [state.clock, selectDayPlanner(state)];
  const isBeyond = ({ startsAt }: PlannedWindow) => startsAt >= now + HORIZON;
  // The days after the reserve show when blocking would run out, even for a weekly rule.
  const days: PlannedWindow[][] = [];
  let work = 0;
  for (const day of daysFrom(today, RESERVE_DAYS + 8)) {
    const windows = planDay(day);
    days.push(windows.every(isBeyond) ? windows : windows.filter(isBeyond));
    work += seen.has(windows) ? 0 : windows.length;
    seen.add(windows);
    if (work < BATCH) continue;
    work = 0;
    await new Promise((resume) => setTimeout(resume));
    if (signal.aborted) return null;
  }
  const after = days.splice(RESERVE_DAYS + 1).flat();
  return {
    rules: selectRuleTerms(state),
    days,
    endsAt: after.length ? Math.min(...after.map(({ startsAt }) => startsAt)) : null,
  };
};

/*
The 90 days of windows behind the 48 hours of occurrences.
*/
