import { addDays } from "../../Timekeeping/days";
import type { RootState } from "../state";

export const selectOpenTaskCount = ({ tasks, clock }: RootState): number =>
  tasks.live.filter(
    ({ done, date, repeatDaily }) => !done && (repeatDaily ? date === clock.today : date <= clock.today),
  ).length;

/** The open tasks that have a time, for reminders. */
export const selectTimedTasks = ({ tasks }: RootState) =>
  tasks.live.flatMap(({ id, title, date, dueTime, done }) => (dueTime && !done ? [{ id, title, date, dueTime }] : []));

export const selectTasksToArchive = ({ tasks, clock }: RootState) =>
  tasks.live.filter(({ date, done, repeatDaily }) => (done || repeatDaily) && date < addDays(clock.today, -1));

/*
What the rest of the app asks of the tasks.
*/
