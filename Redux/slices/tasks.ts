import { createSlice, current, original, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import type { Day } from "../../Timekeeping/days";

export const MAX_TITLE = 120;

export const taskSchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  dueTime: z.iso.time({ precision: -1 }).nullable(),
  repeatDaily: z.boolean(),
  done: z.boolean(),
  date: z.iso.date(),
  sortIndex: z.int(),
});

/** A daily task over a stretch of days. An edit ends one stretch and begins another with the same id. */
const routineSchema = taskSchema.pick({ id: true, title: true, dueTime: true, sortIndex: true }).extend({
  from: z.iso.date(),
  /** The first day without it. */
  until: z.iso.date().nullable(),
  /** It was added to a day still to come, and waits for it. Any other shows today even if the clock is set back. */
  isPlannedAhead: z.boolean(),
});

export const tasksSchema = z.object({ live: z.array(taskSchema), routines: z.array(routineSchema) });

export type Task = z.infer<typeof taskSchema>;
export type TaskFields = Pick<Task, "title" | "dueTime" | "repeatDaily">;
export type Routine = z.infer<typeof routineSchema>;
export type TasksState = z.infer<typeof tasksSchema>;

const initialState: TasksState = {
  live: [], // one-off tasks, and those days of a routine that the user has touched
  routines: [],
};

/** One day of a routine, untouched. Its id comes from both, so a day never has it twice. */
export const routineOn = ({ id, title, dueTime, sortIndex }: Routine, date: Day): Task => ({
  id: `${id}_${date}`,
  title,
  dueTime,
  repeatDaily: true,
  done: false,
  date,
  sortIndex,
});

/** What all the days of a daily task share. A one-off task gives its own id. */
export const routineIdOf = ({ id, repeatDaily }: Task): string => (repeatDaily ? id.replace(/_[^_]*$/, "") : id);

/** Finds the records that an edit or a deletion reaches: the task itself, and its routine's days from `from` on. */
export const reachOf = (task: Task, from: Day) => (other: Task) =>
  other.id === task.id || (other.repeatDaily && other.date >= from && routineIdOf(other) === routineIdOf(task));

const put = (state: TasksState, ...records: Task[]) => {
  const ids = new Set(records.map(({ id }) => id));
  state.live = [...current(state).live.filter(({ id }) => !ids.has(id)), ...records];
};

const lastIndex = (state: TasksState) => {
  const { live, routines } = current(state);
  return [...live, ...routines].reduce((index, { sortIndex }) => Math.max(index, sortIndex + 1), 0);
};

const endRoutine = (state: TasksState, id: string, day: Day) => {
  state.routines = state.routines.filter((each) => each.id !== id || each.from < day);
  for (const each of state.routines) if (each.id === id && (!each.until || each.until > day)) each.until = day;
};

const beginRoutine = (state: TasksState, task: Task, { title, dueTime }: TaskFields, from: Day, today: Day) => {
  const { sortIndex, date, done } = task;
  const routine = { id: routineIdOf(task), title, dueTime, sortIndex, from, until: null, isPlannedAhead: from > today };
  endRoutine(state, routine.id, from);
  state.routines.push(routine);
  if (done) put(state, { ...routineOn(routine, date), done });
};

const remove = (state: TasksState, task: Task, from: Day) => {
  const isReached = reachOf(task, from);
  state.live = current(state).live.filter((each) => !isReached(each));
  if (task.repeatDaily) endRoutine(state, routineIdOf(task), from);
};

export const tasks = createSlice({
  name: "tasks",
  initialState,
  reducers: {
    taskAdded: (state, { payload }: PayloadAction<{ id: string; date: Day; fields: TaskFields; today: Day }>) => {
      const { id, date, fields, today } = payload;
      const task = { ...fields, id, date, repeatDaily: false, done: false, sortIndex: lastIndex(state) };
      if (fields.repeatDaily) beginRoutine(state, task, fields, date, today);
      else put(state, task);
    },
    taskEdited: (state, { payload }: PayloadAction<{ task: Task; fields: TaskFields; today: Day }>) => {
      const { task, fields, today } = payload;
      if (task.repeatDaily && fields.repeatDaily) {
        const planned = state.routines.find((each) => each.id === routineIdOf(task) && each.isPlannedAhead);
        for (const each of state.live.filter(reachOf(task, today))) Object.assign(each, fields);
        return beginRoutine(state, task, fields, planned && planned.from > today ? planned.from : today, today);
      }
      remove(state, task, task.date);
      if (fields.repeatDaily) beginRoutine(state, task, fields, task.date, today);
      else put(state, { ...task, ...fields });
    },
    taskChecked: (state, { payload: { task, done } }: PayloadAction<{ task: Task; done: boolean }>) =>
      put(state, { ...task, done }),
    taskMoved: (state, { payload: { task, date } }: PayloadAction<{ task: Task; date: Day }>) =>
      put(state, { ...task, date, sortIndex: lastIndex(state) }),
    tasksReordered: (state, { payload }: PayloadAction<Task[]>) => {
      put(state, ...payload.flatMap((task, sortIndex) => (task.sortIndex === sortIndex ? [] : { ...task, sortIndex })));
      const indexes = new Map(payload.map((task, index) => [routineIdOf(task), index]));
      for (const routine of state.routines) routine.sortIndex = indexes.get(routine.id) ?? routine.sortIndex;
    },
    taskDeleted: (state, { payload: { task, today } }: PayloadAction<{ task: Task; today: Day }>) =>
      remove(state, task, today),
    taskRestored: (state, { payload: { live, routines } }: PayloadAction<TasksState>) => {
      put(state, ...live);
      state.routines = [...state.routines.filter(({ id }) => id !== routines[0]?.id), ...routines];
    },
    tasksArchived: (state, { payload }: PayloadAction<Task[]>) => {
      const archived = new Set(payload);
      state.live = original(state)?.live.filter((task) => !archived.has(task)) ?? [];
    },
  },
});

export const {
  taskAdded,
  taskEdited,
  taskChecked,
  taskMoved,
  tasksReordered,
  taskDeleted,
  taskRestored,
  tasksArchived,
} = tasks.actions;

/*
The tasks that are not yet history. A daily task is kept once, as a routine from which each day's task is derived, so
nothing here changes when the date does.
*/
