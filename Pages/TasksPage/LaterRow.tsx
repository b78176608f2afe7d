import { memo } from "react";

import { useAppSelector } from "../../Redux/hooks";
import { selectLaterTasks } from "../../Redux/selectors/tasks";
import type { Task } from "../../Redux/slices/tasks";
import TaskRow from "../Components/Tasks/TaskRow";

interface LaterRowProps {
  id: string;
  onEdit: (task: Task) => void;
}

const LaterRow = ({ id, onEdit }: LaterRowProps) => {
  const task = useAppSelector((state) => selectLaterTasks(state).get(id));
  return task && <TaskRow showsDate task={task} onEdit={onEdit} />;
};

export default memo(LaterRow);

/*
A task of a day to come.
*/
