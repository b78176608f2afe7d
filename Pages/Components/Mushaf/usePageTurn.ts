import { useLayoutEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { PAGE_COUNT } from "../../../Content/Quran/pages";

const SLOP = 12;
/** A page turns once it has been drawn this share of its width, counting where a flick would carry it. */
const FAR_ENOUGH = 0.22;
const FLICK_SECONDS = 0.15;
const SETTLE = { duration: 200, easing: Easing.out(Easing.cubic) };

export const usePageTurn = (page: number, width: number, onTurn: (page: number) => void) => {
  /** The page in the middle of the screen, with a fraction while it turns. */
  const centre = useSharedValue(page);
  const heldAt = useSharedValue(page);
  const isDragged = useSharedValue(false);
  const settlesOn = useSharedValue(page);

  // A page reached in any other way shows at once.
  useLayoutEffect(() => {
    if (settlesOn.get() === page) return;
    settlesOn.set(page);
    centre.set(page);
    isDragged.set(false);
  }, [centre, isDragged, settlesOn, page]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP * 2, SLOP * 2])
    .onStart(() => {
      isDragged.set(true);
      heldAt.set(centre.get());
    })
    .onUpdate(({ translationX }) => centre.set(Math.min(PAGE_COUNT, Math.max(1, heldAt.get() + translationX / width))))
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const drawn = isComplete ? (translationX + velocityX * FLICK_SECONDS) / width : 0;
      const target = Math.min(PAGE_COUNT, Math.max(1, page + (Math.abs(drawn) > FAR_ENOUGH ? Math.sign(drawn) : 0)));
      settlesOn.set(target);
      centre.set(withTiming(target, SETTLE, (hasSettled) => hasSettled && isDragged.set(false)));
      if (target !== page) scheduleOnRN(onTurn, target);
    });

  return { gesture, centre, isDragged };
};

/*
The page follows the finger, on the UI thread. Drawing it to the right turns to the next, as in a printed mushaf.
*/
