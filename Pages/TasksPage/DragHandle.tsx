import { memo, useContext, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { TARGET } from "../../Theme";
import Icon from "../Components/Ui/Icon";
import { DragContext } from "./dragger";

interface DragHandleProps {
  id: string;
}

/** Less than the list needs to start scrolling. */
const SLOP = 2;

const DragHandle = ({ id }: DragHandleProps) => {
  const { dragger, ids, drag } = useContext(DragContext) ?? {};
  const isFree = !drag || ids?.[drag.from] === id;
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(isFree)
        .activeOffsetY([-SLOP, SLOP])
        .onStart(() => dragger?.pickUp(id, ids ?? []))
        .onUpdate(({ translationY }) => dragger?.pull(translationY))
        .onEnd((_, isComplete) => dragger?.release(isComplete)),
    [dragger, id, ids, isFree],
  );

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon name="drag-horizontal-variant" tone="soft" />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  handle: { alignSelf: "stretch", alignItems: "center", justifyContent: "center", width: TARGET },
});

export default memo(DragHandle);

/*
Where a task is held to drag it. VoiceOver skips it for the buttons that do the same.
*/
