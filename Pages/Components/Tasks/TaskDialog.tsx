import { useState } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";

import { countCharacters } from "../../../Language/characters";
import { tidyTyped } from "../../../Language/numbers";
import { useAppDispatch } from "../../../Redux/hooks";
import { MAX_TITLE, taskAdded, taskRestored, type Task, type TaskFields } from "../../../Redux/slices/tasks";
import { deleteTask, editTask } from "../../../Redux/thunks/tasks";
import type { Day } from "../../../Timekeeping/days";
import { useSingleTap } from "../Gestures/doubleTap";
import { useServices, useWording } from "../hooks/appContext";
import { useToday } from "../hooks/useToday";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import Hint from "../Ui/Hint";
import Line from "../Ui/Line";
import Question from "../Ui/Question";
import { showToast } from "../Ui/Toasts";
import TaskForm from "./TaskForm";

interface TaskDialogProps {
  /** Without one, a new task is added to `day`. */
  task?: Task;
  day: Day;
  onAdded: () => void;
  onClose: () => void;
}

const fieldsOf = ({ title = "", dueTime = null, repeatDaily = false }: Partial<Task> = {}): TaskFields => ({
  title,
  dueTime,
  repeatDaily,
});

const TaskDialog = ({ task, day, onAdded, onClose }: TaskDialogProps) => {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { t, date } = useWording();
  const today = useToday();
  const once = useSingleTap();
  const [typed, setTyped] = useState(fieldsOf(task));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const fields = { ...typed, title: typed.title.trim() };
  const length = countCharacters(fields.title);
  const problem = tidyTyped(fields.title)
    ? length > MAX_TITLE && t("tasks.longTitle", { max: MAX_TITLE, length })
    : t("tasks.blankTitle");

  const save = () => {
    onClose();
    if (task) return void dispatch(editTask(task, fields));
    dispatch(taskAdded({ id: device.newId(), date: day, fields, today }));
    onAdded();
  };
  const remove = (deleted: Task) => {
    onClose();
    const records = dispatch(deleteTask(deleted));
    const action = { label: t("common.undo"), onPress: () => dispatch(taskRestored(records)) };
    showToast({ icon: "trash-can-outline", title: t("tasks.deleted"), text: deleted.title, action });
  };
  const leave = shallowEqual(fields, fieldsOf(task)) ? onClose : () => setIsDiscarding(true);

  // The question takes the form's place in the same dialog, so that iOS has only one to present.
  return isDiscarding ? (
    <Dialog title={t("common.discardTitle")} onClose={() => setIsDiscarding(false)}>
      <Question
        text={t("common.discardText")}
        action={t("common.discard")}
        onConfirm={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </Dialog>
  ) : (
    <Dialog holdsInput title={t(task ? "tasks.editTitle" : "tasks.newTitle")} onClose={leave}>
      {!task && day !== today && <Hint centered>{date(day, "weekdayDayMonth")}</Hint>}
      <TaskForm
        fields={typed}
        problem={wasSubmitted && problem}
        onChange={(changes) => setTyped((latest) => ({ ...latest, ...changes }))}
      />
      {task?.repeatDaily && <Hint>{t("tasks.fromToday")}</Hint>}
      <Button label={t("common.save")} onPress={() => (problem ? setWasSubmitted(true) : once(save))} />
      <Line style={styles.others}>
        {task && (
          <Button
            kind="quiet"
            icon="trash-can-outline"
            label={t("common.delete")}
            onPress={() => once(() => remove(task))}
          />
        )}
        <Button kind="quiet" label={t("common.cancel")} onPress={leave} />
      </Line>
    </Dialog>
  );
};

const styles = StyleSheet.create({ others: { justifyContent: "space-evenly" } });

export default TaskDialog;

/*
Adds, edits or deletes a task, and asks before it drops what was typed.
*/
