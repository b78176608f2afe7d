import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { addDays, daysFrom, monthOf, monthsOf, type Day } from "../../Timekeeping/days";
import { monthIn } from "../slices/history";
import { routineOn, type Routine, type Task } from "../slices/tasks";
import type { RootState } from "../state";

const REMINDED_DAYS_AHEAD = 7;

const selectLive = ({ tasks }: RootState) => tasks.live;
const selectToday = ({ clock }: RootState) => clock.today;

const runsOn = ({ from, until, isPlannedAhead }: Routine, day: Day, today: Day) =>
  (day >= from || (day >= today && !isPlannedAhead)) && (!until || day < until);

// The same object each time, so that its row is not drawn again.
const untouchedOn = weakMapMemoize(routineOn);

const byId = (tasks: Task[]) => new Map(tasks.map((task) => [task.id, task]));

const byPlace = (a: Task, b: Task) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1);

/** A day's tasks by id, in their order. Those in history are among them once their month has loaded. */
export const selectTasksOn = createSelector(
  [
    selectLive,
    ({ tasks }: RootState) => tasks.routines,
    ({ history }: RootState, day: Day) => monthIn(history, "tasks", monthOf(day)),
    (_: RootState, day: Day) => day,
    selectToday,
  ],
  (live, routines, archived, day, today) => {
    const daily = routines.filter((each) => runsOn(each, day, today)).map((each) => untouchedOn(each, day));
    const found = byId([...daily, ...(archived ?? []).filter(({ date }) => date === day)]);
    for (const task of live) {
      if (task.date === day) found.set(task.id, task);
      else found.delete(task.id);
    }
    return byId([...found.values()].sort(byPlace));
  },
);

export const selectTodaysTasks = (state: RootState) => selectTasksOn(state, state.clock.today);

/** The unfinished one-off tasks of past days by id, the latest day first. */
export const selectEarlierTasks = createSelector([selectLive, selectToday], (live, today) =>
  byId(
    live
      .filter(({ date, done, repeatDaily }) => date < today && !done && !repeatDaily)
      .sort((a, b) => (a.date === b.date ? byPlace(a, b) : a.date < b.date ? 1 : -1)),
  ),
);

/** Those of these days that have a one-off task. */
export const selectDaysWithTasks = ({ tasks, history }: RootState, days: Day[]): Day[] => {
  const archived = monthsOf(days).flatMap((month) => monthIn(history, "tasks", month) ?? []);
  const records = [...byId([...archived, ...tasks.live]).values()];
  const dates = new Set(records.flatMap(({ date, repeatDaily }) => (repeatDaily ? [] : date)));
  return days.filter((day) => dates.has(day));
};

export const selectOpenTaskCount = createSelector(
  [selectTodaysTasks, selectEarlierTasks],
  (todays, earlier) => [...todays.values()].filter(({ done }) => !done).length + earlier.size,
);

/** The open tasks that have a time, for reminders: every one-off task to come, and a week of the daily ones. */
export const selectTimedTasks = (state: RootState) => {
  const { today } = state.clock;
  const near = daysFrom(today, REMINDED_DAYS_AHEAD + 1).flatMap((day) => [...selectTasksOn(state, day).values()]);
  const lastNearDay = addDays(today, REMINDED_DAYS_AHEAD);
  return [...near, ...state.tasks.live.filter(({ date }) => date > lastNearDay)].flatMap(
    ({ id, title, date, dueTime, done }) => (dueTime && !done ? [{ id, title, date, dueTime }] : []),
  );
};

export const selectTasksToArchive = ({ tasks, clock }: RootState) => {
  const yesterday = addDays(clock.today, -1);
  return tasks.live.filter(({ date, done, repeatDaily }) => (done || repeatDaily) && date < yesterday);
};

/*
Each day's tasks, merged from routines, history and the live records, and what the rest of the app asks of them.
*/
