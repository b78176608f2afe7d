import { kilometresBetween } from "../../Timekeeping/globe";
import type { Coordinates } from "../../Timekeeping/timetable";
import type { RootState } from "../state";

const JOURNEY_KM = 50;

export const isJourney = (from: Coordinates | null, to: Coordinates | null): boolean =>
  !!from && !!to && kilometresBetween(from, to) > JOURNEY_KM;

/** The last fix, if it is far from the saved place and from where the user last chose to keep that place. */
export const selectDistantFix = ({ settings: { place, lastSeen }, travel: { fix, zone }, clock }: RootState) =>
  zone === clock.zone && isJourney(place, fix) && isJourney(lastSeen?.fix ?? place, fix) ? fix : null;

export const selectHasTravelled = (state: RootState): boolean => {
  const { place, lastSeen } = state.settings;
  return !!place && (![place.zone, lastSeen?.zone].includes(state.clock.zone) || !!selectDistantFix(state));
};

export const selectPhoneNow = ({ clock, travel, settings: { lastSeen } }: RootState) => ({
  zone: clock.zone,
  fix: travel.fix ?? (lastSeen?.zone === clock.zone ? lastSeen.fix : null),
  on: clock.today,
});

/*
Whether the phone seems to have left the saved place.
*/
