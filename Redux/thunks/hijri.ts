import { addDays } from "../../Timekeeping/days";
import { endOfRamadan } from "../../Timekeeping/months";
import { settingsChanged, type Settings } from "../slices/settings";
import { chooseFinishDate } from "./khatmaPlan";
import type { AppThunk } from "./thunk";

export const adjustHijri =
  (change: Pick<Settings, "hijriOffset"> & Partial<Pick<Settings, "moonAnswer">>): AppThunk =>
  (dispatch, getState) => {
    const [{ hijriOffset }, { finishBy }] = [getState().settings, getState().khatma];
    dispatch(settingsChanged(change));
    // Counted from the finish date, since today may already be shown as Eid.
    if (finishBy && finishBy === endOfRamadan(finishBy, hijriOffset))
      dispatch(chooseFinishDate(addDays(finishBy, hijriOffset - change.hijriOffset)));
  };

/*
Changes the Hijri adjustment. A khatma that was to end with Ramadan still does.
*/
