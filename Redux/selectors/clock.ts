import type { Day } from "../../Timekeeping/days";
import { possibleReturns } from "../../Timekeeping/timeline";
import { dayAt } from "../../Timekeeping/zone";
import type { RootState } from "../state";

export const selectNow = ({ clock }: RootState) => clock.now;

export const selectToday = ({ clock }: RootState) => clock.today;

export const selectIsClockBehind = ({ timeline }: RootState): boolean => timeline.behindSince !== null;

/** Today, or the day that the clock had reached if it now seems to be behind. */
export const selectLatestDay = (state: RootState): Day =>
  selectIsClockBehind(state) ? dayAt(state.clock.zone, state.timeline.latest) : state.clock.today;

/** Today, or an earlier day to which the clock may yet be set back. */
export const selectEarliestDay = ({ clock, timeline }: RootState): Day =>
  dayAt(clock.zone, Math.min(clock.now, ...possibleReturns(timeline)));

/*
The clock's last reading, and how far it is trusted.
*/
