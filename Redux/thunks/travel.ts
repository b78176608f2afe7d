import { withTimeout } from "../../Services/withTimeout";
import { daysBetween, HOUR, SECOND } from "../../Timekeeping/days";
import type { Coordinates } from "../../Timekeeping/timetable";
import { isJourney, selectDistantFix, selectPhoneNow } from "../selectors/travel";
import { settingsChanged } from "../slices/settings";
import { located } from "../slices/travel";
import type { AppThunk } from "./thunk";

const FIX_DEADLINE = 15 * SECOND;
const DAYS_UNSEEN = 21;

const rounded = (degrees: number) => Number(degrees.toFixed(4));

const takeFix =
  (): AppThunk<Promise<Coordinates>> =>
  async (dispatch, getState, { location, clock }) => {
    const { latitude, longitude } = await withTimeout(FIX_DEADLINE, location.locate());
    const fix = { latitude: rounded(latitude), longitude: rounded(longitude) };
    dispatch(located({ fix, at: clock.now(), zone: getState().clock.zone }));
    return fix;
  };

/** Where the phone is. Null if the user refuses; rejects if no fix comes in time. */
export const findPlace =
  (): AppThunk<Promise<Coordinates | null>> =>
  async (dispatch, getState, { location }) =>
    selectDistantFix(getState()) ?? ((await location.requestPermission()) ? dispatch(takeFix()) : null);

/** Notes where the phone is now, so that Home asks again only after another journey. */
export const keepPlace = (): AppThunk => (dispatch, getState) =>
  void dispatch(settingsChanged({ lastSeen: selectPhoneNow(getState()) }));

/** "Keep it" answers for one stay, which ends when the phone is seen elsewhere or is long unseen. */
const reviewStay = (): AppThunk => (dispatch, getState) => {
  const { settings, travel, clock } = getState();
  const { place, lastSeen } = settings;
  if (!place || !lastSeen) return;
  const homeZone = place.zone ?? lastSeen.zone;
  if (lastSeen.zone === homeZone && !isJourney(place, lastSeen.fix)) return;

  const isLongUnseen = daysBetween(lastSeen.on ?? clock.today, clock.today) > DAYS_UNSEEN;
  if (isLongUnseen || lastSeen.zone !== clock.zone || isJourney(lastSeen.fix, travel.fix))
    dispatch(settingsChanged({ lastSeen: { zone: homeZone, fix: null } }));
  else if (lastSeen.on !== clock.today) dispatch(settingsChanged({ lastSeen: { ...lastSeen, on: clock.today } }));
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
    dispatch(reviewStay());
  };

/*
Finding where the phone is, and noticing a journey.
*/
