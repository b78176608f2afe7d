import { selectIsNight, selectIsUsuallyNight } from "../selectors/night";
import { settingsChanged } from "../slices/settings";
import type { AppThunk } from "./thunk";

export const switchNight =
  (isPhoneDark: boolean): AppThunk =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const isNight = !selectIsNight(state, isPhoneDark);
    const isAsUsual = selectIsUsuallyNight(state, isPhoneDark) === isNight;
    dispatch(settingsChanged({ nightSwitch: isAsUsual ? undefined : { isNight, at: clock.now() } }));
  };

/*
The reader's switch between day and night. It holds for some hours, and leaves the choice in Settings alone.
*/
