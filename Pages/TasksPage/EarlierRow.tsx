import { memo } from "react";
import { StyleSheet } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectLatestDay } from "../../Redux/selectors/clock";
import { selectEarlierTasks } from "../../Redux/selectors/tasks";
import type { Task } from "../../Redux/slices/tasks";
import { checkTask, editTask } from "../../Redux/thunks/tasks";
import { RADIUS, SPACE } from "../../Theme";
import { usePalette, useWording } from "../Components/hooks/appContext";
import { toastOnceStored } from "../Components/Notices/toastOnceStored";
import TaskRow from "../Components/Tasks/TaskRow";
import Icon from "../Components/Ui/Icon";
import Label from "../Components/Ui/Label";
import Tap from "../Components/Ui/Tap";

interface EarlierRowProps {
  id: string;
  onEdit: (task: Task) => void;
}

const EarlierRow = ({ id, onEdit }: EarlierRowProps) => {
  const dispatch = useAppDispatch();
  const { base } = usePalette();
  const { t } = useWording();
  const today = useAppSelector(selectLatestDay);
  const task = useAppSelector((state) => selectEarlierTasks(state).get(id));
  if (!task) return null;

  const finish = (check: () => void) => {
    check();
    const action = { label: t("common.undo"), onPress: () => dispatch(checkTask(task, false)) };
    void dispatch(toastOnceStored({ title: t("tasks.finished"), text: task.title, action }));
  };

  return (
    <TaskRow showsDate task={task} onEdit={onEdit} onCheck={finish}>
      <Tap
        aria-label={t("tasks.moveToToday", { title: task.title })}
        onPress={() => dispatch(editTask(task, { date: today }))}
        style={[styles.move, { backgroundColor: base }]}
      >
        <Icon name="arrow-up" size={16} />
        <Label kind="caption">{t("tasks.today")}</Label>
      </Tap>
    </TaskRow>
  );
};

const styles = StyleSheet.create({
  move: {
    alignItems: "center",
    justifyContent: "center",
    marginStart: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.field,
  },
});

export default memo(EarlierRow);

/*
A task left from a past day. It leaves the list when it is done or moved to today.
*/
