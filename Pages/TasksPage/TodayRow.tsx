import { memo } from "react";

import { useAppSelector } from "../../Redux/hooks";
import { selectTodaysTasks } from "../../Redux/selectors/tasks";
import type { Task } from "../../Redux/slices/tasks";
import { DragHandle } from "../Components/Gestures/DragList";
import TaskRow from "../Components/Tasks/TaskRow";
import MoveButtons from "./MoveButtons";

interface TodayRowProps {
  id: string;
  place: number;
  total: number;
  isReordering: boolean;
  onEdit: (task: Task) => void;
}

const TodayRow = ({ id, place, total, isReordering, onEdit }: TodayRowProps) => {
  const task = useAppSelector((state) => selectTodaysTasks(state).get(id));
  return (
    task && (
      <TaskRow task={task} onEdit={onEdit}>
        {total > 1 && (isReordering ? <MoveButtons task={task} place={place} total={total} /> : <DragHandle id={id} />)}
      </TaskRow>
    )
  );
};

export default memo(TodayRow);

/*
One of today's tasks. It subscribes by itself, so checking it draws no other row.
*/
