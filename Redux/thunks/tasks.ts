import type { PayloadAction } from "@reduxjs/toolkit";

import { monthOf } from "../../Timekeeping/days";
import { selectTodaysTasks } from "../selectors/tasks";
import { monthIn, monthName, monthsChanged } from "../slices/history";
import {
  reachOf,
  routineIdOf,
  taskChecked,
  taskDeleted,
  taskEdited,
  tasksReordered,
  type Task,
  type TaskFields,
  type TasksState,
} from "../slices/tasks";
import type { AppThunk } from "./thunk";

/** Changes a task in the live slice. If history holds it, that copy goes once the change is stored. */
const change =
  (action: PayloadAction<{ task: Task }>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    const { id, date } = action.payload.task;
    const archived = () => monthIn(getState().history, "tasks", monthOf(date)) ?? [];
    const stale = archived().find((each) => each.id === id);
    dispatch(action);
    // An earlier write that fails in the meantime takes the change back, and leaves nothing to save.
    if (!stale || !(await persistence.save()) || getState().storage.unsaved?.tasks) return;
    dispatch(monthsChanged({ [monthName("tasks", monthOf(date))]: archived().filter((each) => each !== stale) }));
  };

export const checkTask = (task: Task, done: boolean) => change(taskChecked({ task, done }));

export const editTask =
  (task: Task, fields: TaskFields): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(change(taskEdited({ task, fields, today: getState().clock.today })));

/** Answers with what `taskRestored` needs to undo it. */
export const deleteTask =
  (task: Task): AppThunk<TasksState> =>
  (dispatch, getState) => {
    const { tasks, clock } = getState();
    void dispatch(change(taskDeleted({ task, today: clock.today })));
    return {
      live: [{ ...task }, ...tasks.live.filter(reachOf(task, clock.today)).filter(({ id }) => id !== task.id)],
      routines: tasks.routines.filter(({ id }) => id === routineIdOf(task)),
    };
  };

/** Moves one of today's tasks down the list by this many rows, or up if negative. */
export const shiftTask =
  (id: string, rows: number): AppThunk =>
  (dispatch, getState) => {
    const ordered = [...selectTodaysTasks(getState()).values()];
    const from = ordered.findIndex((task) => task.id === id);
    if (from < 0 || !rows || !ordered[from + rows]) return;
    ordered.splice(from + rows, 0, ...ordered.splice(from, 1));
    dispatch(tasksReordered(ordered));
  };

/*
Changes to a task, whether it is live, derived from a routine or already in history.
*/
