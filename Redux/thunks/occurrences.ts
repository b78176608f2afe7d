import { shallowEqual } from "react-redux";

import type { Occurrence } from "../../Blocking/occurrence";
import { occurrencesChanged } from "../slices/occurrences";
import type { AppThunk } from "./thunk";

/** Stores nothing if every occurrence is the one it was. */
export const changeOccurrences =
  (change: (live: Occurrence[]) => Occurrence[]): AppThunk =>
  (dispatch, getState) => {
    const { live } = getState().occurrences;
    const changed = change(live);
    if (!shallowEqual(changed, live)) dispatch(occurrencesChanged(changed));
  };

export const amendOccurrences = (ids: string[], change: (occurrence: Occurrence) => Occurrence) =>
  changeOccurrences((live) => live.map((each) => (ids.includes(each.id) ? change(each) : each)));

/*
How thunks and the listener change the live occurrences.
*/
