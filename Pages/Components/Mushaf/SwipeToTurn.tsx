import { useState, type ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

interface SwipeToTurnProps {
  onTurn: (step: number) => void;
  children: ReactNode;
}

const SLOP = 14;
const FAR_ENOUGH = 48;

const SwipeToTurn = ({ onTurn, children }: SwipeToTurnProps) => {
  const [translateX] = useState(() => new Animated.Value(0));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => translateX.setValue(translationX))
    .onEnd(({ translationX }, isComplete) => {
      translateX.setValue(0);
      if (isComplete && Math.abs(translationX) > FAR_ENOUGH) onTurn(Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });

export default SwipeToTurn;

/*
Drawing the page to the right turns to the next one, as with a printed mushaf.
*/
