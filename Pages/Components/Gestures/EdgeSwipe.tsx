import { memo, useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { BELOW_BACK_BUTTON, EDGE, RADIUS, SPACE, TARGET } from "../../../Theme";
import { usePalette, useServices } from "../hooks/appContext";
import { useStableCallback } from "../hooks/useStableCallback";
import Icon from "../Ui/Icon";
import { SLIDE, SWIPE } from "./motion";

interface EdgeSwipeProps {
  /** What the screen's Back button does, so that it asks before a draft is lost. */
  onBack: () => void;
  /** The screen. Without children, it goes last in a view that fills the screen. */
  children?: ReactNode;
}

/** A flick counts for as far as it would go in this many seconds. */
const MOMENTUM = 0.08;
/** Later than a screen's first frame, and sooner than a finger reaches the edge. */
const AFTER_OPENING = 150;

const Strip = memo(function Strip({ goBack }: { goBack: () => void }) {
  const { deep, text } = usePalette();
  const { top } = useSafeAreaInsets();
  const inwards = useServices().layout.isRtl ? -1 : 1;
  const progress = useSharedValue(0);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(inwards * SWIPE.slop)
        .failOffsetY([-2 * SWIPE.slop, 2 * SWIPE.slop])
        .onUpdate(({ translationX }) => progress.set(clamp((inwards * translationX) / SWIPE.farEnough, 0, 1)))
        .onEnd(({ translationX, velocityX }, isComplete) => {
          progress.set(withTiming(0, SLIDE));
          if (isComplete && inwards * (translationX + velocityX * MOMENTUM) > SWIPE.farEnough) scheduleOnRN(goBack);
        }),
    [goBack, inwards, progress],
  );
  const drawnOut = useAnimatedStyle(() => ({
    opacity: progress.get() < 1 ? progress.get() * 0.7 : 1,
    transform: [{ translateX: inwards * progress.get() * SPACE.xl }, { scale: 0.5 + progress.get() / 2 }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} testID="edge" style={[styles.strip, { top: top + BELOW_BACK_BUTTON }]}>
        <Animated.View style={[styles.arrow, { backgroundColor: deep, borderColor: text }, drawnOut]}>
          <Icon name="chevron-left" size={28} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const EdgeSwipe = ({ onBack, children }: EdgeSwipeProps) => {
  const goBack = useStableCallback(onBack);
  // Completion can be the first screen of a launch, and it should not wait for Reanimated to load.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), AFTER_OPENING);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {children}
      {isDrawn && <Strip goBack={goBack} />}
    </>
  );
};

const styles = StyleSheet.create({
  strip: { position: "absolute", start: 0, bottom: 0, justifyContent: "center", width: EDGE },
  arrow: {
    alignItems: "center",
    justifyContent: "center",
    width: TARGET,
    height: TARGET,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    pointerEvents: "none",
  },
});

export default EdgeSwipe;

/*
Goes back on a swipe from the side at which text starts. The screen beneath is not drawn, so an arrow follows the finger.
*/
