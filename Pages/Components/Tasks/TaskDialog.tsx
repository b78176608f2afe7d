import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTaskDraft } from "./useTaskDraft";
import TaskDayFields from "./TaskDayFields";
import TaskTimeFields from "./TaskTimeFields";

import { countCharacters } from "../../../Language/characters";
import { tidyTyped } from "../../../Language/numbers";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectLatestDay } from "../../../Redux/selectors/clock";
import { TASK_LIMITS, taskAdded, taskRestored, type Task, type TaskFields } from "../../../Redux/slices/tasks";
import { deleteTask, editTask } from "../../../Redux/thunks/tasks";
import type { Day } from "../../../Timekeeping/days";
import Field from "../Forms/Field";
import ToggleRow from "../Forms/ToggleRow";
import { useServices, useWording } from "../hooks/appContext";
import { toastOnceStored } from "../Notices/toastOnceStored";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import Hint from "../Ui/Hint";
import Line from "../Ui/Line";
import Question from "../Ui/Question";

interface TaskDialogProps {
  /** Without one, a new task is added to `day`. */
  task?: Task;
  day: Day;
  onSaved: (fields: TaskFields) => void;
  onClose: () => void;
}

const TaskDialog = ({ task, day, onSaved, onClose }: TaskDialogProps) => {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { t, date } = useWording();
  const today = useAppSelector(selectLatestDay);
  const draft = useTaskDraft(task, day);
  const { fields, tidied, change } = draft;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const length = countCharacters(tidied.title);
  const problem = tidyTyped(tidied.title)
    ? length > TASK_LIMITS.title && t("tasks.longTitle", { max: TASK_LIMITS.title, length })
    : t("tasks.blankTitle");

  const save = () => {
    onClose();
    if (task) void dispatch(editTask(task, tidied));
    else dispatch(taskAdded({ id: device.newId(), date: tidied.date, fields: tidied, today }));
    onSaved(tidied);
  };
  const remove = (deleted: Task) => {
    onClose();
    const records = dispatch(deleteTask(deleted));
    const action = { label: t("common.undo"), onPress: () => dispatch(taskRestored(records)) };
    void dispatch(
      toastOnceStored({ icon: "trash-can-outline", title: t("tasks.deleted"), text: deleted.title, action }),
    );
  };
  const leave = draft.isChanged ? () => setIsDiscarding(true) : onClose;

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
      <Field
        autoFocus={!fields.title}
        label={t("tasks.titleField")}
        value={fields.title}
        problem={wasSubmitted && problem}
        onChangeText={(title) => change({ title })}
      />
      {!(task?.repeatDaily && fields.repeatDaily) && <TaskDayFields {...draft} />}
      <TaskTimeFields {...draft} />
      <ToggleRow
        label={t("tasks.repeat")}
        value={fields.repeatDaily}
        onChange={(repeatDaily) => change({ repeatDaily })}
      />
      {task?.repeatDaily && <Hint>{t("tasks.fromDay", { day: date(task.date, "weekdayDayMonth") })}</Hint>}
      <Button label={t("common.save")} onPress={() => (problem ? setWasSubmitted(true) : save())} />
      <Line style={styles.others}>
        {task && (
          <Button kind="quiet" icon="trash-can-outline" label={t("common.delete")} onPress={() => remove(task)} />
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
