import { selectNextBoundary } from "../selectors/occurrences";
import { selectIsReady } from "../selectors/storage";
import { accessRead } from "../slices/access";
import { planRequested } from "../slices/sync";
import { readClock } from "../thunks/clock";
import type { AppThunk } from "../thunks/thunk";
import { wake } from "../thunks/wake";

export const followPhone =
  (): AppThunk =>
  (dispatch, getState, { clock, device, screenTime, persistence }) => {
    clock.everySecond(() => {
      const [now, state] = [clock.now(), getState()];
      if (now < state.clock.now || now >= selectNextBoundary(state)) dispatch(readClock());
    });
    device.onPresenceChange((presence) => {
      if (presence === "active") void dispatch(wake());
      else void (presence === "background" ? persistence.tidy() : persistence.save());
    });
    screenTime.onAuthorizationChanged((status) => {
      if (selectIsReady(getState())) dispatch(accessRead(status));
      // Access that went and came back leaves the status as it was, and iOS without the plan.
      dispatch(planRequested());
    });
  };

/*
What wakes the store: launch, foreground, a moment at which something starts or ends, and a change of access.
*/
