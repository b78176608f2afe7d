import { useContext, useLayoutEffect, useState } from "react";
import { Animated, StyleSheet, View, type CellRendererProps, type LayoutChangeEvent } from "react-native";

import { RADIUS, SPACE } from "../../Theme";
import { usePalette, useReducedMotion } from "../Components/hooks/appContext";
import { DragContext, type Drag } from "./dragger";

const SLIDE = 120;

const roomFor = ({ from, to, height }: Drag, index: number) =>
  index > from && index <= to ? -height : index < from && index >= to ? height : 0;

const DragCell = ({ item: id, index, onLayout, children }: CellRendererProps<string>) => {
  const { dragger, drag } = useContext(DragContext) ?? {};
  const { base } = usePalette();
  const [aside] = useState(() => new Animated.Value(0));
  const slides = !useReducedMotion() && !!drag;
  const toValue = drag ? roomFor(drag, index) : 0;
  const lift = drag?.from === index ? dragger?.lift : undefined;

  useLayoutEffect(() => {
    if (slides) Animated.timing(aside, { toValue, duration: SLIDE, useNativeDriver: false }).start();
    else aside.setValue(toValue);
  }, [aside, slides, toValue]);

  const measure = (event: LayoutChangeEvent) => {
    onLayout?.(event);
    dragger?.measureRow(id, event.nativeEvent.layout.height);
  };

  return (
    <View onLayout={measure} style={lift && styles.above}>
      <Animated.View
        style={[styles.row, lift && { backgroundColor: base }, { transform: [{ translateY: lift ?? aside }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  above: { zIndex: 1 },
  row: { marginHorizontal: -SPACE.s, paddingHorizontal: SPACE.s, borderRadius: RADIUS.field },
});

export default DragCell;

/*
A place in the list. Its row follows the finger while it is in hand, and steps aside for another that is.
*/
