import { within } from "../../Services/within";
import { SECOND } from "../../Timekeeping/days";
import { dayAt } from "../../Timekeeping/zone";
import { selectNextBoundary } from "../selectors/plan";
import { accessRead } from "../slices/access";
import { clockRead } from "../slices/clock";
import { reminderPermissionRead } from "../slices/sync";
import type { RootState } from "../state";
import { checkForTravel } from "../thunks/place";
import { applyEntitlement } from "../thunks/subscription";
import type { AppThunk } from "../thunks/thunk";

export const selectIsReady = (state: RootState): boolean => state.storage.status === "ready";

/** Every change that the plan depends on ends here: the listener replans at each reading. */
export const readClock =
  (): AppThunk =>
  (dispatch, _, { clock, device, layout }) => {
    const [now, regional] = [clock.now(), device.regional()];
    dispatch(clockRead({ ...regional, now, today: dayAt(regional.zone, now), isRtl: layout.isRtl }));
  };

/** Asks what may have changed while the app was away. A service that does not answer leaves the stored value. */
export const wake =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence, screenTime, purchases, reminders }) => {
    if (selectIsReady(getState())) dispatch(readClock());
    else await persistence.load();
    if (!selectIsReady(getState())) return;
    void dispatch(checkForTravel());
    const questions = [
      screenTime.getAuthStatus().then((status) => void dispatch(accessRead(status))),
      purchases.currentEntitlement().then((entitlement) => dispatch(applyEntitlement(entitlement))),
      reminders.getPermission().then((permission) => void dispatch(reminderPermissionRead(permission))),
    ];
    await Promise.allSettled(questions.map((question) => within(8 * SECOND, question)));
  };

export const followPhone =
  (): AppThunk =>
  (dispatch, getState, { clock, device, screenTime, persistence }) => {
    clock.everySecond(() => {
      const [now, state] = [clock.now(), getState()];
      if (now < state.clock.now || now >= selectNextBoundary(state)) dispatch(readClock());
    });
    device.onPresenceChange((presence) => void (presence === "active" ? dispatch(wake()) : persistence.save()));
    screenTime.onAuthorizationChanged((status) => {
      if (selectIsReady(getState())) dispatch(accessRead(status));
      // Access that went and came back leaves the status as it was, and iOS without the plan.
      dispatch(readClock());
    });
  };

/*
What wakes the store: launch, foreground, a moment at which something starts or ends, and a change of access.
*/
