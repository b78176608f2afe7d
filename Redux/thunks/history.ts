import { monthOf, monthsOf } from "../../Timekeeping/days";
import { monthIn, monthName, monthsChanged, type HistoryKind, type HistoryRecord } from "../slices/history";
import type { AppThunk } from "./thunk";

/** Brings these months ("YYYY-MM") into the state and gives their records. Rejects if one cannot be read. */
export const loadMonths =
  <Kind extends HistoryKind>(kind: Kind, months: string[]): AppThunk<Promise<HistoryRecord<Kind>[]>> =>
  async (_, getState, { persistence }) => {
    const distinct = [...new Set(months)];
    await Promise.all(distinct.map((month) => persistence.loadMonth(monthName(kind, month))));
    return distinct.flatMap((month) => monthIn(getState().history, kind, month) ?? []);
  };

/** Adds records to their months, in place of any with the same id, and answers whether they were stored. */
export const putInHistory =
  <Kind extends HistoryKind>(kind: Kind, records: HistoryRecord<Kind>[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { persistence }) => {
    const months = monthsOf(records.map(({ date }) => date));
    await dispatch(loadMonths(kind, months));
    const ids = new Set(records.map(({ id }) => id));
    const changed = months.map((month) => {
      const others = monthIn(getState().history, kind, month)?.filter(({ id }) => !ids.has(id)) ?? [];
      const added = records.filter(({ date }) => monthOf(date) === month);
      return [monthName(kind, month), [...others, ...added] as HistoryRecord<Kind>[]] as const;
    });
    dispatch(monthsChanged(Object.fromEntries(changed)));
    // An earlier write that fails in the meantime puts these months back too.
    return (await persistence.save()) && changed.every(([name, value]) => getState().history[name] === value);
  };

/*
Reading and writing the months of past occurrences and tasks.
*/
