import { kilometresBetween } from "../../Timekeeping/globe";
import type { RootState } from "../state";

const JOURNEY_KM = 50;

/** The last fix, if it is far from the saved place and from where the user last chose to keep that place. */
export const selectDistantFix = ({ settings: { place, lastSeen }, travel: { fix, zone }, clock }: RootState) =>
  fix &&
  place &&
  zone === clock.zone &&
  [place, lastSeen?.fix ?? place].every((known) => kilometresBetween(known, fix) > JOURNEY_KM)
    ? fix
    : null;

export const selectHasTravelled = (state: RootState): boolean =>
  !!state.settings.place && (state.settings.lastSeen?.zone !== state.clock.zone || !!selectDistantFix(state));

/*
Whether the phone seems to have left the saved place.
*/
