import { journalSince, withJournal } from "../../Blocking/journal";
import { cutShort, finish, isActive, ranOut, type Occurrence } from "../../Blocking/occurrence";
import type { Lift, ScheduledBlock, ScreenTimeReport } from "../../Services/screenTime";
import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import type { DuePrayer } from "../../Worship/prayers";
import { selectIsClockBehind } from "../selectors/clock";
import { selectMark, selectPutOffFor } from "../selectors/prayers";
import { lapsesReported } from "../slices/access";
import { prayersMarked } from "../slices/prayers";
import { noted } from "./errors";
import { LIFT_DEADLINE } from "./lifts";
import { changeOccurrences } from "./occurrences";
import type { AppThunk } from "./thunk";

/** A lift that the app does not know of was made on the shield, or was not stored. */
const isNews = (occurrence: Occurrence, lift: Lift, now: number) =>
  (isActive(occurrence) || ranOut(occurrence)) && lift.at <= Math.min(now, occurrence.expiresAt);

export const takeReport =
  (report: ScreenTimeReport): AppThunk =>
  (dispatch, getState, { clock }) => {
    const [state, now] = [getState(), clock.now()];
    const isTrusted = state.settings.isOnboarded && !selectIsClockBehind(state);
    const { journalFrom } = state.occurrences;
    const lifts = new Map(report.lifted.map((lift) => [lift.id, lift]));
    const marks: (DuePrayer & { at: number })[] = [];

    const live = withJournal(
      state.occurrences.live,
      journalSince(report.journal, journalFrom <= now ? journalFrom : 0),
      ({ startsAt }) => isTrusted && startsAt <= now,
    ).map((each) => {
      const lift = lifts.get(each.id);
      if (!lift || !isNews(each, lift, now)) return each;
      if (each.type === "prayer" && lift.outcome === "completed" && !selectMark(state, each)) {
        marks.push(...[selectPutOffFor(state, each) ?? [], each].flat().map((due) => ({ ...due, at: lift.at })));
      }
      return {
        ...(lift.outcome === "ended" ? cutShort(each, "expired", lift.at) : finish(each, lift.outcome, lift.at)),
        lifting: false,
      };
    });
    dispatch(changeOccurrences(() => live));
    if (marks.length) dispatch(prayersMarked(marks));
    dispatch(lapsesReported({ accessLostAt: report.accessLostAt, gap: report.gap }));
  };

/** A block may have ended while the app was away, on the shield or with access. No screen waits long to hear of it. */
export const catchUpWithScreenTime =
  (): AppThunk<Promise<unknown>> =>
  (dispatch, _, { screenTime }) =>
    Promise.allSettled([
      withTimeout(SECOND / 2, screenTime.getReport()).then((report) => dispatch(takeReport(report))),
    ]);

/** Screen Time keeps what happened until the app has stored it, and no plan holds it. */
export const forgetStored =
  ({ journal, lifted }: ScreenTimeReport, planned: ScheduledBlock[]): AppThunk<Promise<void>> =>
  async (dispatch, _, { persistence, screenTime }) => {
    const ids = new Set([...journal, ...lifted].map(({ id }) => id));
    for (const { id } of planned) ids.delete(id);
    if (!ids.size || !(await persistence.save())) return;
    await Promise.allSettled([dispatch(noted("forget", withTimeout(LIFT_DEADLINE, screenTime.forget([...ids]))))]);
  };

/*
Records what Screen Time says has happened.
*/
