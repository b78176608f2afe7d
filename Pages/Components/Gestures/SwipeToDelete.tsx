import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { cancelAnimation, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import { useStableCallback } from "../hooks/useStableCallback";
import Icon from "../Ui/Icon";
import { noteSwipeEnd } from "./lastTap";
import { SLIDE, SWIPE } from "./motion";

interface SwipeToDeleteProps {
  onSwiped: () => void;
  children: ReactNode;
}

const SwipeToDelete = ({ onSwiped, children }: SwipeToDeleteProps) => {
  const { sheet, deep } = usePalette();
  const translateX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const letGo = useStableCallback((isFarEnough: boolean) => {
    noteSwipeEnd();
    if (isFarEnough) onSwiped();
  });

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SWIPE.slop, SWIPE.slop])
        .failOffsetY([-SWIPE.slop, SWIPE.slop])
        .onStart(() => {
          cancelAnimation(translateX);
          scheduleOnRN(setIsSwiping, true);
        })
        .onUpdate(({ translationX }) => translateX.set(translationX))
        .onEnd(({ translationX }, isComplete) => {
          translateX.set(withTiming(0, SLIDE, (isFinished) => isFinished && scheduleOnRN(setIsSwiping, false)));
          scheduleOnRN(letGo, isComplete && Math.abs(translationX) > SWIPE.farEnough);
        }),
    [letGo, translateX],
  );
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        {isSwiping && (
          <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: deep }]}>
            <Icon name="trash-can-outline" tone="warning" />
            <Icon name="trash-can-outline" tone="warning" />
          </View>
        )}
        <Animated.View style={[{ backgroundColor: sheet }, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  behind: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", padding: SPACE.xl },
});

export default SwipeToDelete;

/*
Lets a row be swiped either way to ask for its deletion.
*/
