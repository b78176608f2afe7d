import { isActive, type Occurrence } from "../../Blocking/occurrence";
import { isOnRecord } from "../../Blocking/usage";
import { addDays, DAY, monthOf, utcDayAt, type Day } from "../../Timekeeping/days";
import { possibleReturns } from "../../Timekeeping/timeline";
import { dayAt } from "../../Timekeeping/zone";
import { selectIsClockBehind } from "../selectors/clock";
import { selectTasksToArchive } from "../selectors/tasks";
import { monthIn, monthName, monthsChanged } from "../slices/history";
import { falseHistoryRemoved } from "../slices/occurrences";
import { tasksArchived } from "../slices/tasks";
import { loadMonths, putInHistory } from "../thunks/history";
import { changeOccurrences } from "../thunks/occurrences";
import type { AppThunk } from "../thunks/thunk";

const KEPT_DAYS = 400;

const storedMonths =
  (): AppThunk<string[]> =>
  (_, __, { persistence }) => {
    const prefix = monthName("occurrences", "");
    return persistence.storedNames().flatMap((name) => (name.startsWith(prefix) ? [name.slice(prefix.length)] : []));
  };

const dropFromHistory =
  (months: string[], isDropped: (occurrence: Occurrence) => boolean): AppThunk =>
  (dispatch, getState) => {
    for (const month of months) {
      const records = monthIn(getState().history, "occurrences", month);
      if (records?.some(isDropped))
        dispatch(monthsChanged({ [monthName("occurrences", month)]: records.filter((each) => !isDropped(each)) }));
    }
  };

/** Days are counted in records, so a wrong clock deletes nothing. */
const dropOldestDays = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const months = dispatch(storedMonths());
  if (months.length * 31 <= KEPT_DAYS) return;
  const trustedUntil = Math.min(...possibleReturns(getState().timeline));
  const records = (await dispatch(loadMonths("occurrences", months))).filter(({ startsAt }) => startsAt < trustedUntil);
  const oldest = [...new Set(records.map(({ date }) => date))].sort().at(-KEPT_DAYS) ?? "";
  dispatch(dropFromHistory(months, ({ date }) => date < oldest));
};

const dropFalseHistory =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    const { falseAfter } = getState().occurrences;
    if (falseAfter === null) return;
    const months = dispatch(storedMonths()).filter((month) => month >= monthOf(utcDayAt(falseAfter - 2 * DAY)));
    await dispatch(loadMonths("occurrences", months));
    dispatch(dropFromHistory(months, ({ startsAt }) => startsAt > falseAfter));
    if (await persistence.save()) dispatch(falseHistoryRemoved());
  };

/** Records leave the live slice only once their month is stored. Call it once Screen Time's journal has been taken in. */
export const archiveOccurrences = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(dropFalseHistory());
  const state = getState();
  if (state.occurrences.falseAfter !== null || selectIsClockBehind(state) || state.storage.unsaved) return;

  const isOldAt = ({ date }: Occurrence, day: Day) => date < addDays(day, -1);
  // What was live at a moment to which the clock may return stays, so that its window and its id are not used again.
  const returns = possibleReturns(state.timeline).map((at) => ({ at, day: dayAt(state.clock.zone, at) }));
  const isPast = (each: Occurrence) =>
    isOldAt(each, state.clock.today) &&
    !isActive(each) &&
    !each.lifting &&
    !returns.some(({ at, day }) => each.startsAt <= at && !isOldAt(each, day));
  const past = new Set(state.occurrences.live.filter(isPast));
  if (!past.size) return;
  const months = dispatch(storedMonths()).length;
  // A day lived twice, under a clock left behind, keeps its first record.
  const ownMonths = [...past].map(({ date }) => monthOf(date));
  const stored = new Set((await dispatch(loadMonths("occurrences", ownMonths))).map(({ id }) => id));
  const unstored = [...past].filter((each) => isOnRecord(each) && !stored.has(each.id));
  if (!(await dispatch(putInHistory("occurrences", unstored)))) return;
  dispatch(changeOccurrences((live) => live.filter((each) => !past.has(each))));
  if (dispatch(storedMonths()).length > months) await dispatch(dropOldestDays());
};

export const archiveTasks = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const past = getState().storage.unsaved ? [] : selectTasksToArchive(getState());
  if (past.length && (await dispatch(putInHistory("tasks", past)))) dispatch(tasksArchived(past));
};

/*
Moves finished days out of the live slices, so that a tap writes only a small key.
*/
