import { createSlice, current, original, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import type { Day } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import { dailyId, hasDays, meantDay, meantDays, routineIdOf, routineOn, routinesChanged } from "./routines";
import { clockCorrected } from "./timeline";

export const TASK_LIMITS = { title: 120, open: 2000 };

/** What the clock said was today when a day was set. It tells a plan from the work of a wrong clock. */
const setOn = z.iso.date().optional();

export const taskSchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  /** A time on the clock, or the prayer that it follows. */
  dueTime: z.union([z.iso.time({ precision: -1 }), z.enum(PRAYERS)]).nullable(),
  repeatDaily: z.boolean(),
  done: z.boolean(),
  date: z.iso.date(),
  datedOn: setOn,
  /** A fraction puts a task between two others and changes neither. */
  sortIndex: z.number(),
});

/** A daily task over a stretch of days. An edit ends one stretch and begins another with the same id. */
const routineSchema = taskSchema.pick({ id: true, title: true, dueTime: true, sortIndex: true }).extend({
  from: z.iso.date(),
  begunOn: setOn,
  /** The first day without it. */
  until: z.iso.date().nullable(),
  endedOn: setOn,
});

export const tasksSchema = z.object({
  live: z.array(taskSchema),
  routines: z.array(routineSchema),
  /** The last day on which a task left from an earlier one was finished. */
  caughtUpOn: z.iso.date().optional(),
});

export type Task = z.infer<typeof taskSchema>;
export type TaskFields = Pick<Task, "title" | "dueTime" | "repeatDaily" | "date">;
export type Routine = z.infer<typeof routineSchema>;
export type TasksState = z.infer<typeof tasksSchema>;

type Change<Rest = object> = PayloadAction<{ task: Task; today: Day } & Rest>;

const initialState: TasksState = {
  live: [], // one-off tasks, and those days of a routine that the user has checked
  routines: [],
};

/** What an edit or a deletion reaches: the task, and its routine's later days, apart from those checked before today. */
export const reachOf = (task: Task, today: Day) => (other: Task) =>
  other.id === task.id ||
  (other.repeatDaily && other.date > task.date && other.date >= today && routineIdOf(other) === routineIdOf(task));

const put = (state: TasksState, task: Task) => {
  const { live } = current(state);
  const index = live.findIndex(({ id }) => id === task.id);
  state.live[index < 0 ? live.length : index] = task;
};

const lastIndex = (state: TasksState) => {
  const { live, routines } = current(state);
  return [...live, ...routines].reduce((index, { sortIndex }) => Math.max(index, Math.floor(sortIndex) + 1), 0);
};

const create = (state: TasksState, task: Task, today: Day) => {
  const { id, title, dueTime, sortIndex, date, done } = task;
  if (!task.repeatDaily) return put(state, task);
  const routine = { id, title, dueTime, sortIndex, from: date, begunOn: today, until: null };
  state.routines.push(routine);
  if (done) put(state, { ...routineOn(routine, date), datedOn: today, done });
};

const remove = (state: TasksState, task: Task, today: Day) => {
  const [{ live, routines }, isReached] = [current(state), reachOf(task, today)];
  state.live = live.filter((each) => !isReached(each));
  if (task.repeatDaily) state.routines = routinesChanged(routines, task, today);
};

/** Only what differs is carried forward, so a change planned for a later day stays. */
const editDaily = (state: TasksState, task: Task, { title, dueTime }: TaskFields, today: Day) => {
  const changes = { ...(title !== task.title && { title }), ...(dueTime !== task.dueTime && { dueTime }) };
  if (!Object.keys(changes).length) return;
  const { live, routines } = current(state);
  for (const each of [task, ...live.filter(reachOf(task, today))]) if (each.done) put(state, { ...each, ...changes });
  state.routines = routinesChanged(routines, task, today, changes);
};

const bringBack = (state: TasksState, today: Day) => {
  const { live, routines } = current(state);
  const meant = (task: Task): Task =>
    meantDay(task.date, task.datedOn, today) === task.date
      ? task
      : { ...task, id: task.repeatDaily ? dailyId(routineIdOf(task), today) : task.id, date: today, datedOn: today };
  const byId = new Map<string, Task>();
  // A daily task that was done on either day is done.
  for (const task of live.map(meant)) if (!byId.get(task.id)?.done) byId.set(task.id, task);
  state.live = [...byId.values()];
  state.routines = routines.map((each) => ({ ...each, ...meantDays(each, today) })).filter(hasDays);
};

export const tasks = createSlice({
  name: "tasks",
  initialState,
  reducers: {
    taskAdded: (
      state,
      { payload }: PayloadAction<{ id: string; date: Day; fields: Omit<TaskFields, "date">; today: Day }>,
    ) => {
      const { id, date, fields, today } = payload;
      create(state, { ...fields, id, date, datedOn: today, done: false, sortIndex: lastIndex(state) }, today);
    },
    taskEdited: (state, { payload: { task, fields, today } }: Change<{ fields: TaskFields }>) => {
      if (task.repeatDaily && fields.repeatDaily) return editDaily(state, task, fields, today);
      const edited = { ...task, ...fields, ...(task.repeatDaily && { datedOn: today }) };
      if (task.repeatDaily || fields.repeatDaily) remove(state, task, today);
      create(
        state,
        edited.date === task.date ? edited : { ...edited, datedOn: today, sortIndex: lastIndex(state) },
        today,
      );
    },
    taskChecked: (state, { payload: { task, done, today } }: Change<{ done: boolean }>) => {
      put(state, { ...task, done, ...(task.repeatDaily && { datedOn: today }) });
      if (done && !task.repeatDaily && task.date < today) state.caughtUpOn = today;
    },
    tasksPlaced: (state, { payload }: PayloadAction<Task[]>) => {
      for (const task of payload) {
        if (task.done || !task.repeatDaily) put(state, task);
        if (!task.repeatDaily) continue;
        for (const routine of state.routines) if (routine.id === routineIdOf(task)) routine.sortIndex = task.sortIndex;
      }
    },
    taskDeleted: (state, { payload: { task, today } }: Change) => remove(state, task, today),
    taskRestored: (state, { payload: { live, routines } }: PayloadAction<TasksState>) => {
      for (const task of live) put(state, task);
      state.routines = [...state.routines.filter(({ id }) => id !== routines[0]?.id), ...routines];
    },
    tasksArchived: (state, { payload }: PayloadAction<Task[]>) => {
      const archived = new Set(payload);
      state.live = original(state)?.live.filter((task) => !archived.has(task)) ?? [];
    },
  },
  extraReducers: (builder) => builder.addCase(clockCorrected, (state, { payload }) => bringBack(state, payload.today)),
});

export const { taskAdded, taskEdited, taskChecked, tasksPlaced, taskDeleted, taskRestored, tasksArchived } =
  tasks.actions;

/*
The tasks that are not yet history. Each day's daily tasks are derived, so nothing here changes when the date does.
*/
