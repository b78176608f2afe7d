import { useRef, useState } from "react";
import type { FlatList } from "react-native";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectHasMostTasks } from "../../../Redux/selectors/tasks";
import { TASK_LIMITS, type Task, type TaskFields } from "../../../Redux/slices/tasks";
import type { Day } from "../../../Timekeeping/days";
import { useReducedMotion, useWording } from "../hooks/appContext";
import { toastOnceStored } from "../Notices/toastOnceStored";
import { showToast } from "../Ui/Toasts";
import TaskDialog from "./TaskDialog";

/** Long enough for the list to have measured a new row. */
const AFTER_LAYOUT = 200;

/** `count` is how many tasks the day has, and so the place in the list at which a new one appears. */
export const useTaskEditing = (day: Day, count: number) => {
  const dispatch = useAppDispatch();
  const { t, date } = useWording();
  const animated = !useReducedMotion();
  const isFull = useAppSelector(selectHasMostTasks);
  const list = useRef<FlatList>(null);
  const [open, setOpen] = useState<Task | "new" | null>(null);
  const task = open === "new" ? undefined : (open ?? undefined);

  const reveal = () => {
    const rows = list.current?.props.data?.length ?? 0;
    if (count < rows) list.current?.scrollToIndex({ index: count, viewPosition: 0.5, animated });
  };
  const showWhere = (saved: TaskFields) => {
    const title = t("tasks.savedFor", { day: date(saved.date, "weekdayDayMonth") });
    if (saved.date !== (task?.date ?? day)) void dispatch(toastOnceStored({ title, text: saved.title }));
    else if (!task) setTimeout(reveal, AFTER_LAYOUT);
  };
  const refuse = () =>
    showToast({
      icon: "alert-circle-outline",
      title: t("tasks.full", { max: TASK_LIMITS.open }),
      text: t("tasks.fullText"),
    });

  return {
    list,
    /** For the list, which cannot scroll to a row far beyond those that it has drawn. */
    onScrollToIndexFailed: () => void dispatch(toastOnceStored({ title: t("tasks.added") })),
    edit: setOpen as (task: Task) => void,
    add: isFull ? refuse : () => setOpen("new"),
    dialog: open && <TaskDialog task={task} day={day} onSaved={showWhere} onClose={() => setOpen(null)} />,
  };
};

/*
What a list of one day's tasks needs for adding and editing them. A new task is scrolled into view, and one that goes to
another day says so.
*/
