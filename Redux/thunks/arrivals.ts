import { isPostponed } from "../../Blocking/occurrence";
import type { ReminderScreen } from "../../Services/reminders";
import { selectActiveBlocks } from "../selectors/blocks";
import { readClock } from "./clock";
import type { AppThunk } from "./thunk";

/** Leads to the right screen whenever the user comes into the app. Returns a function that stops it. */
export const followArrivals =
  (isLaunch: boolean, show: (screen: ReminderScreen) => void): AppThunk<() => void> =>
  (dispatch, getState, { device, screenTime, reminders }) => {
    const showBlock = () => {
      const state = getState();
      if (selectActiveBlocks(state).some((block) => !isPostponed(block, state.clock.now))) show("Completion");
    };
    // Closing a system sheet also makes the app active, but the user never left.
    let wasAway = device.presence() === "background";
    if (isLaunch && !wasAway) showBlock();

    const stops = [
      device.onPresenceChange((presence) => {
        if (presence === "active" && wasAway) showBlock();
        if (presence !== "inactive") wasAway = presence === "background";
      }),
      screenTime.onShieldShown(() => {
        dispatch(readClock());
        show("Completion");
      }),
      reminders.onOpened((screen) => {
        show(screen);
        if (screen === "Home") showBlock();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  };

/*
Launch, return from the background, the shield's button and a tapped reminder.
*/
