import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch } from "../../../Redux/hooks";
import type { Task } from "../../../Redux/slices/tasks";
import { checkTask } from "../../../Redux/thunks/tasks";
import { SPACE } from "../../../Theme";
import { prayerOf } from "../../../Timekeeping/dueTime";
import { usePalette, useServices, useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import Label from "../Ui/Label";
import StarBadge from "../Ui/StarBadge";
import Tap from "../Ui/Tap";

interface TaskRowProps {
  task: Task;
  showsDate?: boolean;
  onEdit: (task: Task) => void;
  /** Decides whether the check goes ahead, and what follows it. */
  onCheck?: (check: () => void) => void;
  /** Controls at the end. */
  children?: ReactNode;
}

const TaskRow = ({ task, showsDate, onEdit, onCheck, children }: TaskRowProps) => {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { line } = usePalette();
  const { t, date, clock, joined } = useWording();
  const { title, done, dueTime, repeatDaily } = task;

  const check = () => {
    void dispatch(checkTask(task, !done));
    haptics.tap();
  };
  const prayer = prayerOf(dueTime);
  const detail = joined(
    showsDate && date(task.date, "dayMonth"),
    prayer ? t("tasks.after", { prayer: t(`worship.${prayer}`) }) : dueTime && clock(dueTime),
    repeatDaily && t("tasks.daily"),
  );

  return (
    <View style={[styles.row, { borderBottomColor: line }]}>
      <Tap role="checkbox" aria-label={title} aria-checked={done} onPress={onCheck ? () => onCheck(check) : check}>
        <StarBadge holds={done ? "check" : "blank"} filled={done} />
      </Tap>
      <Tap aria-label={joined(t("tasks.edit", { title }), detail)} onPress={() => onEdit(task)} style={styles.words}>
        <Label kind="strong" tone={done ? "soft" : "text"} typed style={done && styles.done}>
          {title}
        </Label>
        {!!detail && <Hint>{detail}</Hint>}
      </Tap>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  words: { flex: 1, justifyContent: "center", minHeight: 64, paddingStart: SPACE.m, paddingVertical: SPACE.s },
  done: { textDecorationLine: "line-through" },
});

export default memo(TaskRow);

/*
One task: a star that checks it, and its words, which open it for editing.
*/
