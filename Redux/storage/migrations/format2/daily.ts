import { withEach, withFields, type Migration } from "../migration";

const byDay = (period: unknown) =>
  withFields(period, ({ day, counts, ...rest }) => ({ ...rest, days: { [String(day)]: { counts } } }));

export const migrateDaily: Migration = (documents) => ({
  ...documents,
  adhkar: withFields(documents.adhkar, ({ morning, evening }) => ({
    morning: byDay(morning),
    evening: byDay(evening),
  })),
  tasks: withFields(documents.tasks, (tasks) => ({
    ...tasks,
    routines: withEach(tasks.routines, ({ isPlannedAhead, ...routine }) =>
      isPlannedAhead ? routine : { ...routine, begunOn: routine.from },
    ),
  })),
});

/*
Format 1 kept one day's adhkar, and knew only whether a daily task was planned ahead. Format 2 keeps the adhkar by day,
and the day on which a daily task's beginning was set.
*/
