import { matchMosque, type MosqueMatch, type TypedTimes } from "../../Timekeeping/matchMosque";
import { selectCalculation } from "../selectors/timetable";
import { settingsChanged } from "../slices/settings";
import type { AppThunk } from "./thunk";

/** Null without a place. */
export const matchTypedTimes =
  (typed: TypedTimes): AppThunk<MosqueMatch | null> =>
  (_, getState) => {
    const { settings, clock } = getState();
    return settings.place && matchMosque(typed, clock.today, settings.place, clock.zone, selectCalculation(getState()));
  };

export const adoptMatch =
  ({ calculation: { method, asrSchool, nightRule = "angle", customAngles, adjustments } }: MosqueMatch): AppThunk =>
  (dispatch, getState) => {
    const { place } = getState().settings;
    dispatch(
      settingsChanged({
        method,
        asrSchool,
        nightRule,
        adjustments,
        ...(method === "Custom" && customAngles && { customAngles }),
        isMethodLocal: true,
        replacedDefault: null,
        place: place && { ...place, isCompared: true },
      }),
    );
  };

/*
Matching today's times to a mosque's.
*/
