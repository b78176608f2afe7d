import { withTimeout } from "../../Services/withTimeout";
import { SECOND } from "../../Timekeeping/days";
import { selectIsReady } from "../selectors/storage";
import { accessRead } from "../slices/access";
import { reminderPermissionRead } from "../slices/sync";
import { readClock } from "./clock";
import { noted } from "./errors";
import { applyEntitlement } from "./subscription";
import type { AppThunk } from "./thunk";
import { checkForTravel } from "./travel";

/** Asks what may have changed while the app was away. A service that does not answer leaves the stored value. */
export const wake =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence, screenTime, purchases, reminders }) => {
    if (selectIsReady(getState())) dispatch(readClock());
    else await persistence.load();
    if (!selectIsReady(getState())) return;
    void dispatch(checkForTravel());
    const questions = {
      getAuthStatus: screenTime.getAuthStatus().then((status) => void dispatch(accessRead(status))),
      currentEntitlement: purchases.currentEntitlement().then((entitlement) => dispatch(applyEntitlement(entitlement))),
      getPermission: reminders.getPermission().then((permission) => void dispatch(reminderPermissionRead(permission))),
    };
    await Promise.allSettled(
      Object.entries(questions).map(([name, question]) => dispatch(noted(name, withTimeout(8 * SECOND, question)))),
    );
  };

/*
What launch, foreground and background refresh ask of the phone.
*/
