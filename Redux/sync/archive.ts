import { isOpen } from "../../Blocking/occurrence";
import { addDays, monthOf } from "../../Timekeeping/days";
import { selectTasksToArchive } from "../selectors/tasks";
import { monthIn, monthName, monthsChanged } from "../slices/history";
import { occurrencesArchived, occurrencesRecalled } from "../slices/occurrences";
import { tasksArchived } from "../slices/tasks";
import { loadMonths, putInHistory } from "../thunks/history";
import type { AppThunk } from "../thunks/thunk";

const KEPT_DAYS = 400;

/** Days are counted in records, so a wrong clock deletes nothing. */
const dropOldestDays =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    const prefix = monthName("occurrences", "");
    const months = persistence
      .storedNames()
      .flatMap((name) => (name.startsWith(prefix) ? [name.slice(prefix.length)] : []));
    if (months.length * 31 <= KEPT_DAYS) return;
    const days = new Set((await dispatch(loadMonths("occurrences", months))).map(({ date }) => date));
    const dropped = [...days].sort().slice(0, -KEPT_DAYS);
    for (const month of new Set(dropped.map(monthOf))) {
      const kept = monthIn(getState().history, "occurrences", month)?.filter(({ date }) => !dropped.includes(date));
      if (kept) dispatch(monthsChanged({ [monthName("occurrences", month)]: kept }));
    }
  };

/** Records leave the live slices only once their month is stored. What cannot be moved now waits for the next run. */
export const archivePast = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const moveOccurrences = async () => {
    const { occurrences, clock } = getState();
    const yesterday = addDays(clock.today, -1);
    const past = occurrences.live.filter((each) => each.date < yesterday && !isOpen(each) && !each.lifting);
    if (!past.length || !(await dispatch(putInHistory("occurrences", past)))) return;
    dispatch(occurrencesArchived(past));
    if (past.some(({ date }) => monthOf(date) !== monthOf(occurrences.archivedThrough)))
      await dispatch(dropOldestDays());
  };
  const moveTasks = async () => {
    const past = selectTasksToArchive(getState());
    if (past.length && (await dispatch(putInHistory("tasks", past)))) dispatch(tasksArchived(past));
  };
  if (!getState().storage.unsaved) await Promise.allSettled([moveOccurrences(), moveTasks()]);
};

/** When a clock that ran ahead is corrected, the plan covers archived days again. What ended there stays ended. */
export const recallArchived = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { live, archivedThrough } = getState().occurrences;
  const months = live.filter((each) => isOpen(each) && each.date <= archivedThrough).map(({ date }) => monthOf(date));
  if (getState().clock.today <= archivedThrough) await dispatch(loadMonths("tasks", [monthOf(getState().clock.today)]));
  if (months.length) dispatch(occurrencesRecalled(await dispatch(loadMonths("occurrences", months))));
};

/*
Moves finished days out of the live slices, so that a tap writes only a small key.
*/
