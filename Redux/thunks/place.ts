import { withTimeout } from "../../Services/withTimeout";
import { HOUR, SECOND } from "../../Timekeeping/days";
import { nameOfPlace, usualCalculationAt } from "../../Timekeeping/places";
import type { Coordinates } from "../../Timekeeping/timetable";
import { selectDistantFix } from "../selectors/travel";
import { selectWording } from "../selectors/wording";
import { settingsChanged, type SavedPlace } from "../slices/settings";
import { located } from "../slices/travel";
import type { AppThunk } from "./thunk";

const FIX_DEADLINE = 15 * SECOND;

const rounded = (degrees: number) => Number(degrees.toFixed(4));

const takeFix =
  (): AppThunk<Promise<Coordinates>> =>
  async (dispatch, getState, { location, clock }) => {
    const { latitude, longitude } = await withTimeout(FIX_DEADLINE, location.locate());
    const fix = { latitude: rounded(latitude), longitude: rounded(longitude) };
    dispatch(located({ fix, at: clock.now(), zone: getState().clock.zone }));
    return fix;
  };

/** Where the phone is, with a name. Null if the user refuses; rejects if no fix comes in time. */
export const findPlace =
  (): AppThunk<Promise<SavedPlace | null>> =>
  async (dispatch, getState, { location }) => {
    const fix = selectDistantFix(getState()) ?? ((await location.requestPermission()) && (await dispatch(takeFix())));
    return fix ? { ...fix, cityName: nameOfPlace(fix, selectWording(getState())) } : null;
  };

/** Notes where the phone is now, so that Home asks again only after another journey. */
export const keepPlace = (): AppThunk => (dispatch, getState) => {
  const { clock, travel, settings } = getState();
  dispatch(settingsChanged({ lastSeen: { zone: clock.zone, fix: travel.fix ?? settings.lastSeen?.fix ?? null } }));
};

/** The first place brings its country's method and Asr school. Later, the method follows unless the user chose another. */
export const choosePlace =
  (place: SavedPlace): AppThunk =>
  (dispatch, getState) => {
    const { place: before, method, isOnboarded } = getState().settings;
    const usual = usualCalculationAt(place);
    const follows = before && usualCalculationAt(before).method === method;
    dispatch(settingsChanged({ place, ...(before && isOnboarded ? follows && { method: usual.method } : usual) }));
    dispatch(keepPlace());
  };

/** At most one fix an hour, only with the app in front, and never with a prompt. */
export const checkForTravel =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { location, device }) => {
    const { settings, travel, clock } = getState();
    const isFresh = Math.abs(clock.now - travel.at) < HOUR && travel.zone === clock.zone;
    if (!settings.place || isFresh || device.presence() === "background") return;
    dispatch(located({ fix: null, at: clock.now, zone: clock.zone }));
    await Promise.allSettled([
      location.isPermitted().then((isPermitted) => (isPermitted ? dispatch(takeFix()) : null)),
    ]);
  };

/*
Finding, choosing and keeping the place that prayer times are for.
*/
