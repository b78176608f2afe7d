import { AccessibilityInfo } from "react-native";

import { useAppDispatch } from "../../Redux/hooks";
import type { Task } from "../../Redux/slices/tasks";
import { shiftTask } from "../../Redux/thunks/tasks";
import { useWording } from "../Components/hooks/appContext";
import IconButton from "../Components/Ui/IconButton";

interface MoveButtonsProps {
  task: Task;
  /** From 1 to `total`. */
  place: number;
  total: number;
}

const MoveButtons = ({ task: { id, title }, place, total }: MoveButtonsProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const move = (places: number) => {
    dispatch(shiftTask(id, places));
    AccessibilityInfo.announceForAccessibility(t("tasks.moved", { place: place + places, total }));
  };
  return (
    <>
      <IconButton
        icon="chevron-up"
        label={t("tasks.moveUp", { title })}
        disabled={place === 1}
        onPress={() => move(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t("tasks.moveDown", { title })}
        disabled={place === total}
        onPress={() => move(1)}
      />
    </>
  );
};

export default MoveButtons;

/*
Moves a task one place up or down without dragging.
*/
