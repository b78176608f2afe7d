import { useState, type ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SPACE } from "../../Theme";
import { usePalette } from "../Components/hooks/appContext";
import Icon from "../Components/Ui/Icon";

interface SwipeToDeleteProps {
  onSwiped: () => void;
  /** A press that ends a swipe is not a tap. */
  children: (isSwiping: boolean) => ReactNode;
}

const SLOP = 14;
const FAR_ENOUGH = 80;

const SwipeToDelete = ({ onSwiped, children }: SwipeToDeleteProps) => {
  const { sheet, deep } = usePalette();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) => translateX.setValue(translationX))
    .onEnd(({ translationX }, isComplete) => {
      Animated.timing(translateX, { toValue: 0, duration: 120, useNativeDriver: false }).start(
        ({ finished }) => finished && setIsSwiping(false),
      );
      if (isComplete && Math.abs(translationX) > FAR_ENOUGH) onSwiped();
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        {isSwiping && (
          <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: deep }]}>
            <Icon name="trash-can-outline" tone="warning" />
            <Icon name="trash-can-outline" tone="warning" />
          </View>
        )}
        <Animated.View style={{ backgroundColor: sheet, transform: [{ translateX }] }}>
          {children(isSwiping)}
        </Animated.View>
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
