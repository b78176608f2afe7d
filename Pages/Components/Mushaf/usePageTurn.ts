import { useLayoutEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { PAGE_COUNT } from "../../../Content/Quran/pages";
import { SWIPE } from "../Gestures/motion";
import { useStableCallback } from "../hooks/useStableCallback";

/** A flick counts for as far as it would go in this time. */
const FLICK_SECONDS = 0.15;
const SETTLE = { duration: 200, easing: Easing.out(Easing.cubic) };

export const usePageTurn = (page: number, width: number, onTurn: (page: number) => void) => {
  /** The page in the middle of the screen, with a fraction while it turns. */
  const centre = useSharedValue(page);
  const heldAt = useSharedValue(page);
  /** Above 0 from the start of a drag until a moment after it. */
  const dragging = useSharedValue(0);
  const settlesOn = useSharedValue(page);

  // A page reached in any other way shows at once.
  useLayoutEffect(() => {
    if (settlesOn.get() === page) return;
    settlesOn.set(page);
    centre.set(page);
  }, [centre, settlesOn, page]);

  const turn = useStableCallback(onTurn);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SWIPE.slop, SWIPE.slop])
        .failOffsetY([-2 * SWIPE.slop, 2 * SWIPE.slop])
        .onStart(() => {
          dragging.set(1);
          heldAt.set(centre.get());
        })
        .onUpdate(({ translationX }) => centre.set(clamp(heldAt.get() + translationX / width, 1, PAGE_COUNT)))
        .onEnd(({ translationX, velocityX }, isComplete) => {
          const [from, reach] = [settlesOn.get(), isComplete ? translationX + velocityX * FLICK_SECONDS : 0];
          const target = clamp(from + (Math.abs(reach) > SWIPE.farEnough ? Math.sign(reach) : 0), 1, PAGE_COUNT);
          settlesOn.set(target);
          centre.set(withTiming(target, SETTLE));
          dragging.set(withTiming(0, { ...SETTLE, reduceMotion: ReduceMotion.Never }));
          if (target !== from) scheduleOnRN(turn, target);
        }),
    [centre, heldAt, dragging, settlesOn, turn, width],
  );

  return { gesture, centre, dragging };
};

/*
The page follows the finger, on the UI thread. Drawing it to the right turns to the next, as in a printed mushaf.
*/
