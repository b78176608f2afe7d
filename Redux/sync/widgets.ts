import type { WidgetEntry } from "../../Services/widgets";
import { withTimeout } from "../../Services/withTimeout";
import { addDays, daysFrom, SECOND } from "../../Timekeeping/days";
import { startOfDay } from "../../Timekeeping/zone";
import { selectTimetable } from "../selectors/timetable";
import { selectEntriesOn, selectMessageFace } from "../selectors/widget";
import type { RootState } from "../state";
import { noteError } from "../thunks/errors";
import type { AppThunk } from "../thunks/thunk";

/** Today, and a month after it. */
const DAYS = 32;

/** Null if `signal` aborts first. */
const buildTimeline = async (state: RootState, signal: AbortSignal): Promise<WidgetEntry[] | null> => {
  const [{ today, now, zone }, timetable] = [state.clock, selectTimetable(state)];
  if (!timetable) return [{ at: now, face: selectMessageFace(state, "noPlace") }];
  const entries: WidgetEntry[] = [];
  for (const day of daysFrom(today, DAYS)) {
    entries.push(...selectEntriesOn(state, timetable, day));
    // A day at a time, so that a tap meanwhile still paints in its frame.
    await new Promise((resume) => setTimeout(resume));
    if (signal.aborted) return null;
  }
  return [...entries, { at: startOfDay(zone, addDays(today, DAYS)), face: selectMessageFace(state, "ended") }];
};

/** Once `signal` aborts, a newer timeline is on its way. */
export const publishWidgets =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { widgets }) => {
    try {
      const entries = await buildTimeline(getState(), signal);
      if (entries) await withTimeout(5 * SECOND, widgets.replaceTimeline(entries));
    } catch (error) {
      dispatch(noteError("widgets", error));
    }
  };

/*
Hands the widgets a month of faces. After a failure they keep the last, until the next prayer or change.
*/
