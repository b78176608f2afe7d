import { monthName, type HistoryKind } from "../slices/history";
import { routineIdOf } from "../slices/routines";
import type { Task } from "../slices/tasks";
import type { RootState } from "../state";
import type { Backup } from "../storage/backup/backupFile";
import { restoredOn } from "../storage/backup/transfer";
import { selectPagesRead, selectPastKhatmas } from "./khatma";

const distinct = (values: string[]) => new Set(values).size;

/** How much of each kind a restore would bring. */
export const selectBackupContents = (phone: RootState, { documents }: Backup) => {
  const state = restoredOn(phone, documents);
  const { rules, dhikr, tasks, occurrences, history } = state;
  const past = (kind: HistoryKind) =>
    Object.entries(history).flatMap(([name, records]) => (name.startsWith(monthName(kind, "")) ? records : []));
  const taskIds = [...tasks.live, ...(past("tasks") as Task[])].map(routineIdOf);

  return {
    counts: {
      rules: rules.list.length,
      pages: selectPagesRead(state),
      khatmas: selectPastKhatmas(state).length,
      dhikrDays: Object.keys(dhikr.days).length,
      tasks: distinct([...taskIds, ...tasks.routines.map(({ id }) => id)]),
      blockDays: distinct([...occurrences.live, ...past("occurrences")].map(({ date }) => date)),
    },
    isOverFreeLimit: !phone.subscription.isSubscriber && rules.lapsedIds.length > 0,
  };
};

/*
What a backup holds, shown before it is restored.
*/
