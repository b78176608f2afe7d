import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { addDays, daysFrom, monthOf, monthsOf, type Day } from "../../Timekeeping/days";
import { dueInstant } from "../../Timekeeping/dueTime";
import { monthIn } from "../slices/history";
import { routineOn, runsOn } from "../slices/routines";
import { TASK_LIMITS, type Task } from "../slices/tasks";
import type { RootState } from "../state";
import { selectEarliestDay, selectLatestDay } from "./clock";
import { selectLocalTimes } from "./timetable";

const REMINDED_DAYS_AHEAD = 7;

const selectLive = ({ tasks }: RootState) => tasks.live;
const selectRoutines = ({ tasks }: RootState) => tasks.routines;

// The same object each time, so that its row is not drawn again.
const untouchedOn = weakMapMemoize(routineOn);

const byId = (tasks: Task[]) => new Map(tasks.map((task) => [task.id, task]));

const byPlace = (a: Task, b: Task) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1);

const byDay = (direction: 1 | -1) => (a: Task, b: Task) =>
  a.date === b.date ? byPlace(a, b) : a.date < b.date ? -direction : direction;

/** A day's tasks by id, in their order. Those in history are among them once their month has loaded. */
export const selectTasksOn = createSelector(
  [
    selectLive,
    selectRoutines,
    ({ history }: RootState, day: Day) => monthIn(history, "tasks", monthOf(day)),
    (_: RootState, day: Day) => day,
    selectLatestDay,
  ],
  (live, routines, archived, day, today) => {
    const records = byId((archived ?? []).filter(({ date }) => date === day));
    for (const task of live) {
      if (task.date === day) records.set(task.id, task);
      else records.delete(task.id);
    }
    const daily = routines.filter((each) => runsOn(each, day, today)).map((each) => untouchedOn(each, day));
    // A day that was unchecked again follows its routine.
    const own = [...records.values()].filter(({ done, repeatDaily }) => done || !repeatDaily);
    return byId([...byId([...daily, ...own]).values()].sort(byPlace));
  },
);

export const selectTodaysTasks = (state: RootState) => selectTasksOn(state, selectLatestDay(state));

/** The unfinished one-off tasks of past days by id, the latest day first. */
export const selectEarlierTasks = createSelector([selectLive, selectLatestDay], (live, today) =>
  byId(live.filter(({ date, done, repeatDaily }) => date < today && !done && !repeatDaily).sort(byDay(-1))),
);

/** The one-off tasks of days to come, and the first day of each daily task that has not begun, by id, the soonest first. */
export const selectLaterTasks = createSelector(
  [selectLive, selectRoutines, selectLatestDay],
  (live, routines, today) => {
    const later = byId(live.filter(({ date }) => date > today));
    const listed = new Set(routines.filter((each) => runsOn(each, today, today)).map(({ id }) => id));
    const firstDays = routines
      .filter(({ id, from }) => from > today && !listed.has(id) && listed.add(id))
      .map((each) => untouchedOn(each, each.from))
      .map((task) => (later.get(task.id)?.done ? { ...task, done: true } : task));
    return byId([...firstDays, ...[...later.values()].filter(({ repeatDaily }) => !repeatDaily)].sort(byDay(1)));
  },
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

/** There was something to do today, and none of it is left. */
export const selectAreTasksDone = (state: RootState): boolean =>
  !selectOpenTaskCount(state) &&
  (selectTodaysTasks(state).size > 0 || state.tasks.caughtUpOn === selectLatestDay(state));

/** Of any day. A daily task counts once. */
export const selectHasMostTasks = createSelector(
  [selectLive, selectRoutines, selectLatestDay],
  (live, routines, today) => {
    const daily = new Set(routines.flatMap(({ id, until }) => (!until || until > today ? id : [])));
    return daily.size + live.filter(({ done, repeatDaily }) => !done && !repeatDaily).length >= TASK_LIMITS.open;
  },
);

/** The open tasks that have a time, each with its instant: every one-off task to come, and a week of the daily ones. */
export const selectTimedTasks = (state: RootState) => {
  const [today, localTimes] = [selectLatestDay(state), selectLocalTimes(state)];
  // Yesterday's Isha can fall after midnight.
  const near = daysFrom(addDays(today, -1), REMINDED_DAYS_AHEAD + 2).flatMap((day) => [
    ...selectTasksOn(state, day).values(),
  ]);
  const lastNearDay = addDays(today, REMINDED_DAYS_AHEAD);
  const far = [...selectLaterTasks(state).values()].filter(({ date }) => date > lastNearDay);
  return [...near, ...far].flatMap(({ id, title, date, dueTime, done }) => {
    const at = dueTime && !done && dueInstant(date, dueTime, localTimes);
    return at ? [{ id, title, date, at }] : [];
  });
};

/** Nothing leaves a day to which the clock may yet be set back. */
export const selectTasksToArchive = (state: RootState) => {
  const yesterday = addDays(selectEarliestDay(state), -1);
  return state.tasks.live.filter(({ date, done, repeatDaily }) => (done || repeatDaily) && date < yesterday);
};

/*
Each day's tasks, merged from routines, history and the live records, and what the rest of the app asks of them.
*/
