import { useRef, useState } from "react";
import type { FlatList } from "react-native";

import type { Task } from "../../../Redux/slices/tasks";
import type { Day } from "../../../Timekeeping/days";
import { useReducedMotion, useWording } from "../hooks/appContext";
import { showToast } from "../Ui/Toasts";
import TaskDialog from "./TaskDialog";

/** Long enough for the list to have measured a new row. */
const AFTER_LAYOUT = 200;

/** `count` is how many tasks the day has, and so the place in the list at which a new one appears. */
export const useTaskEditing = (day: Day, count: number) => {
  const { t } = useWording();
  const animated = !useReducedMotion();
  const list = useRef<FlatList>(null);
  const [open, setOpen] = useState<Task | "new" | null>(null);

  const reveal = () => {
    const rows = list.current?.props.data?.length ?? 0;
    if (count < rows) list.current?.scrollToIndex({ index: count, viewPosition: 0.5, animated });
  };

  return {
    list,
    /** For the list, which cannot scroll to a row far beyond those that it has drawn. */
    onScrollToIndexFailed: () => showToast({ title: t("tasks.added") }),
    edit: setOpen as (task: Task) => void,
    add: () => setOpen("new"),
    dialog: open && (
      <TaskDialog
        task={open === "new" ? undefined : open}
        day={day}
        onAdded={() => setTimeout(reveal, AFTER_LAYOUT)}
        onClose={() => setOpen(null)}
      />
    ),
  };
};

/*
What a list of one day's tasks needs for adding and editing them. A new task is scrolled into view.
*/
