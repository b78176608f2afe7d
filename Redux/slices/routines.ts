import type { Day } from "../../Timekeeping/days";
import type { Routine, Task } from "./tasks";

export const dailyId = (routineId: string, date: Day): string => `${routineId}_${date}`;

/** What all the days of a daily task share. A one-off task gives its own id. */
export const routineIdOf = ({ id, repeatDaily }: Task): string => (repeatDaily ? id.replace(/_[^_]*$/, "") : id);

/** One day of a routine, untouched. Its id comes from both, so a day never has it twice. */
export const routineOn = ({ id, title, dueTime, sortIndex }: Routine, date: Day): Task => ({
  id: dailyId(id, date),
  title,
  dueTime,
  repeatDaily: true,
  done: false,
  date,
  sortIndex,
});

/** A day that had come when it was set, and now has not, came from a clock that ran ahead. It meant today. */
export const meantDay = (day: Day, setOn: Day | undefined, today: Day): Day =>
  setOn && today < day && day <= setOn ? today : day;

export const meantDays = ({ from, begunOn, until, endedOn }: Routine, today: Day) => ({
  from: meantDay(from, begunOn, today),
  until: until && meantDay(until, endedOn, today),
});

export const hasDays = ({ from, until }: Routine): boolean => !until || from < until;

export const runsOn = (routine: Routine, day: Day, today: Day): boolean => {
  const { from, until } = meantDays(routine, today);
  return from <= day && (!until || day < until);
};

/** The daily task from this one's day on: with the changes, or without them gone. A later end stays where it is. */
export const routinesChanged = (routines: Routine[], task: Task, today: Day, changes?: Partial<Routine>): Routine[] =>
  routines.flatMap((each) => {
    const day = task.date;
    if (each.id !== routineIdOf(task) || (each.until && each.until <= day)) return each;
    if (each.from >= day) return changes ? { ...each, ...changes } : [];
    const before = { ...each, until: day, endedOn: today };
    if (changes) return [before, { ...each, ...changes, from: day, begunOn: today }];
    // It was added to past days, and is taken away before it has had a day of its own.
    const hasNotRun = routines.every(({ id, begunOn }) => id !== each.id || (begunOn && begunOn >= day));
    return hasNotRun ? [] : before;
  });

/*
A daily task is kept once, as stretches of days from which each day's task is derived. The tasks slice holds them.
*/
