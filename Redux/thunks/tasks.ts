import type { PayloadAction } from "@reduxjs/toolkit";

import { monthOf, type Day } from "../../Timekeeping/days";
import { selectLatestDay } from "../selectors/clock";
import { selectTodaysTasks } from "../selectors/tasks";
import { monthIn, monthName, monthsChanged } from "../slices/history";
import { routineIdOf } from "../slices/routines";
import {
  reachOf,
  taskChecked,
  taskDeleted,
  taskEdited,
  tasksPlaced,
  type Task,
  type TaskFields,
  type TasksState,
} from "../slices/tasks";
import type { AppThunk } from "./thunk";

/** Changes a task in the live slice. If history holds it, that copy goes once the change is stored. */
const change =
  (actionOn: (today: Day) => PayloadAction<{ task: Task }>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    const action = actionOn(selectLatestDay(getState()));
    const { id, date } = action.payload.task;
    const archived = () => monthIn(getState().history, "tasks", monthOf(date)) ?? [];
    const [stale, before] = [archived().find((each) => each.id === id), getState().tasks];
    dispatch(action);
    if (!stale || getState().tasks === before || !(await persistence.save())) return;
    dispatch(monthsChanged({ [monthName("tasks", monthOf(date))]: archived().filter((each) => each !== stale) }));
  };

export const checkTask = (task: Task, done: boolean) => change((today) => taskChecked({ task, done, today }));

export const editTask = (task: Task, changes: Partial<TaskFields>) =>
  change((today) => taskEdited({ task, fields: { ...task, ...changes }, today }));

/** Answers with what `taskRestored` needs to undo it. */
export const deleteTask =
  (task: Task): AppThunk<TasksState> =>
  (dispatch, getState) => {
    const { live, routines } = getState().tasks;
    const isReached = reachOf(task, selectLatestDay(getState()));
    void dispatch(change((today) => taskDeleted({ task, today })));
    return {
      live: [{ ...task }, ...live.filter(isReached)],
      routines: routines.filter(({ id }) => id === routineIdOf(task)),
    };
  };

const SMALLEST_GAP = 1e-6;

/** Gives the task at `index` a place between its neighbours. Where they leave no room, the nearest few move apart. */
const placed = (ordered: Task[], index: number, reach = 0): Task[] => {
  const start = Math.max(0, index - reach);
  const moved = ordered.slice(start, index + reach + 1);
  const [above, below] = [ordered[start - 1]?.sortIndex, ordered[start + moved.length]?.sortIndex];
  const gaps = moved.length + 1;
  const first = above ?? (below ?? 0) - gaps;
  const gap = below === undefined ? 1 : (below - first) / gaps;
  if (gap < SMALLEST_GAP) return placed(ordered, index, 2 * reach + 1);
  return moved.map((task, place) => ({ ...task, sortIndex: first + gap * (place + 1) }));
};

/** Moves one of today's tasks down the list by this many rows, or up if negative. */
export const shiftTask =
  (id: string, rows: number): AppThunk =>
  (dispatch, getState) => {
    const ordered = [...selectTodaysTasks(getState()).values()];
    const from = ordered.findIndex((task) => task.id === id);
    if (from < 0 || !rows || !ordered[from + rows]) return;
    ordered.splice(from + rows, 0, ...ordered.splice(from, 1));
    dispatch(tasksPlaced(placed(ordered, from + rows)));
  };

/*
Changes to a task, whether it is live, derived from a routine or already in history.
*/
