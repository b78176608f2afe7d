import { isBlocking, type Occurrence } from "../../Blocking/occurrence";
import type { Lift } from "../../Services/screenTime";
import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { selectMark } from "../selectors/prayers";
import { appsReleased, liftFailed, liftsConfirmed } from "../slices/sync";
import type { RootState } from "../state";
import { noted } from "./errors";
import { amendOccurrences } from "./occurrences";
import type { AppThunk } from "./thunk";

export const LIFT_DEADLINE = 4 * SECOND;

const selectAwaitingLift = ({ occurrences }: RootState) => occurrences.live.filter(({ lifting }) => lifting);

const selectOutcome = (state: RootState, ended: Occurrence): Lift["outcome"] => {
  if (!ended.final || (ended.type === "prayer" && selectMark(state, ended)?.isPutOff)) return "ended";
  return ended.state === "completed" ? "completed" : "skipped";
};

/** The toast comes only once nothing is left blocked. */
export const announceRelease =
  (released: Occurrence[]): AppThunk =>
  (dispatch, getState) => {
    const others = getState().occurrences.live.filter((each) => !released.some(({ id }) => id === each.id));
    if (released.length && !others.some((each) => each.lifting || isBlocking(each))) {
      dispatch(appsReleased(released.map(({ ruleId }) => ruleId)));
    }
  };

export const confirmLifts =
  (isGone: (id: string) => boolean): AppThunk =>
  (dispatch, getState) => {
    const gone = selectAwaitingLift(getState()).filter(({ id }) => isGone(id));
    if (!gone.length) return;
    dispatch(
      amendOccurrences(
        gone.map(({ id }) => id),
        (each) => ({ ...each, lifting: false }),
      ),
    );
    dispatch(liftsConfirmed());
    dispatch(announceRelease(gone.filter(({ final }) => final)));
  };

export const publishLifts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { screenTime, clock }) => {
    const ended = selectAwaitingLift(getState());
    if (!ended.length) return;
    const lifts = ended.map((each) => screenTime.lift(each.id, selectOutcome(getState(), each)));
    try {
      await dispatch(noted("lift", withTimeout(LIFT_DEADLINE, Promise.all(lifts))));
      dispatch(confirmLifts((id) => ended.some((each) => each.id === id)));
    } catch {
      if (selectAwaitingLift(getState()).length) dispatch(liftFailed(clock.now()));
    }
  };

/*
Hands lifts to Screen Time.
*/
