import { useState } from "react";
import { shallowEqual } from "react-redux";

import { trimTyped } from "../../../Language/characters";
import { useAppSelector } from "../../../Redux/hooks";
import { selectLatestDay } from "../../../Redux/selectors/clock";
import { selectLocalTimes } from "../../../Redux/selectors/timetable";
import type { Task, TaskFields } from "../../../Redux/slices/tasks";
import { addDays, type Day } from "../../../Timekeeping/days";
import { dueInstant } from "../../../Timekeeping/dueTime";
import { useServices } from "../hooks/appContext";

export const useTaskDraft = (task: Task | undefined, day: Day) => {
  const { clock } = useServices();
  const today = useAppSelector(selectLatestDay);
  const localTimes = useAppSelector(selectLocalTimes);
  const [changes, setChanges] = useState<Partial<TaskFields>>({});

  const { title = "", dueTime = null, repeatDaily = false, date = day } = task ?? {};
  const saved = { title, dueTime, repeatDaily, date };
  const typed: TaskFields = { ...saved, ...changes };
  const hasPassedOn = (on: Day) =>
    !typed.repeatDaily && !!typed.dueTime && (dueInstant(on, typed.dueTime, localTimes) ?? Infinity) <= clock.now();
  // As on an alarm clock, a time that today has passed means tomorrow, unless the user has chosen the day.
  const isTomorrow = !changes.date && date === today && typed.dueTime !== dueTime && !task?.done && hasPassedOn(today);
  const shown = isTomorrow ? { ...typed, date: addDays(today, 1) } : typed;
  // The days of a daily task stay where they are.
  const fields = repeatDaily && typed.repeatDaily ? { ...typed, date } : shown;
  const tidied = { ...fields, title: trimTyped(fields.title) };

  return {
    fields,
    tidied,
    isChanged: !shallowEqual(tidied, saved),
    hasPassed: hasPassedOn(fields.date),
    change: (more: Partial<TaskFields>) => setChanges((latest) => ({ ...latest, ...more })),
  };
};

export type TaskDraft = ReturnType<typeof useTaskDraft>;

/*
A task as it stands in its dialog. Without a task it is a new one, for `day`.
*/
