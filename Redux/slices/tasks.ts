import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const taskSchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  dueTime: z.iso.time({ precision: -1 }).nullable(),
  repeatDaily: z.boolean(),
  done: z.boolean(),
  date: z.iso.date(),
  sortIndex: z.int(),
});

export const tasksSchema = z.object({ live: z.array(taskSchema) });

export type Task = z.infer<typeof taskSchema>;

const initialState: z.infer<typeof tasksSchema> = { live: [] };

export const tasks = createSlice({
  name: "tasks",
  initialState,
  reducers: {
    tasksArchived: (state, { payload }: PayloadAction<Task[]>) => {
      const archived = new Set(payload);
      state.live = original(state)?.live.filter((task) => !archived.has(task)) ?? [];
    },
  },
});

export const { tasksArchived } = tasks.actions;

/*
The tasks that are not yet history.
*/
