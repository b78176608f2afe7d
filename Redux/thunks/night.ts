import { selectIsNight } from "../selectors/night";
import { settingsChanged } from "../slices/settings";
import type { AppThunk } from "./thunk";

export const switchNight =
  (isPhoneDark: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const wantsNight = !selectIsNight(state, isPhoneDark);
    const before = state.settings.appearanceBeforeSwitch ?? state.settings.appearance;
    const fixed = wantsNight ? "night" : "day";
    const appearance = selectIsNight(state, isPhoneDark, before) === wantsNight ? before : fixed;
    dispatch(settingsChanged({ appearance, appearanceBeforeSwitch: before }));
  };

/*
The reader's switch between day and night. Switching back returns to what the user chose in Settings.
*/
