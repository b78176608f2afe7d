import { withEach, withFields, type Migration } from "../migration";

export const migrateTasks: Migration = (documents) => ({
  ...documents,
  tasks: withFields(documents.tasks, (tasks) => ({
    ...tasks,
    routines: withEach(tasks.routines, ({ isPlannedAhead, ...routine }) =>
      isPlannedAhead ? routine : { ...routine, begunOn: routine.from },
    ),
  })),
});

/*
Format 1 knew only whether a daily task was planned ahead. Format 2 keeps the day on which its beginning was set.
*/
