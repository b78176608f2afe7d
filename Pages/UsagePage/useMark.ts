import type { Block } from "../../Blocking/blocks";
import { canBeMarked, isMarked } from "../../Blocking/marks";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { markPrayer } from "../../Redux/thunks/usage";
import { useSingleTap } from "../Components/Gestures/doubleTap";
import { useServices } from "../Components/hooks/appContext";

/** Undefined where there is nothing to mark or take back. */
export const useMark = (block: Block | undefined) => {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const once = useSingleTap();
  const canMark = useAppSelector(({ clock }) => !!block && canBeMarked(block, clock.now));
  if (block?.type !== "prayer" || !(canMark || isMarked(block))) return undefined;

  const toggle = () => {
    void dispatch(markPrayer(block, canMark));
    haptics.tap();
  };
  return { isSet: !canMark, toggle: () => once(toggle) };
};

/*
The "prayed" mark that a past prayer can be given afterwards.
*/
