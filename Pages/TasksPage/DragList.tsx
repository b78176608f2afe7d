import { useEffect, useMemo, useState, type RefObject } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { useAppDispatch } from "../../Redux/hooks";
import { shiftTask } from "../../Redux/thunks/tasks";
import { useServices } from "../Components/hooks/appContext";
import { sheetList } from "../Components/Ui/Sheet";
import DragCell from "./DragCell";
import { createDragger, DragContext, type Drag } from "./dragger";

interface DragListProps extends FlatListProps<string> {
  list: RefObject<FlatList | null>;
  /** The tasks that can be dragged, with which the data begins. */
  ids: string[];
}

/** In screens. */
const DRAWN = 3;

const DragList = ({ list, ids, ...rest }: DragListProps) => {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [drag, setDrag] = useState<Drag | null>(null);
  const [dragger] = useState(() =>
    createDragger({
      onChange: (changed) => {
        setDrag(changed);
        if (changed) haptics.tap();
      },
      onDrop: (id, places) => dispatch(shiftTask(id, places)),
    }),
  );
  useEffect(
    () => dragger.attach((offset) => list.current?.scrollToOffset({ offset, animated: false })),
    [dragger, list],
  );
  const dragging = useMemo(() => ({ dragger, ids, drag }), [dragger, ids, drag]);

  return (
    <DragContext value={dragging}>
      <FlatList
        ref={list}
        keyExtractor={(id) => id}
        CellRendererComponent={DragCell}
        contentContainerStyle={sheetList}
        scrollEnabled={!drag}
        // The row in hand must stay drawn, however far the list scrolls from its place.
        windowSize={DRAWN + (drag ? Math.abs(drag.to - drag.from) : 0)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => dragger.scrolledTo(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => dragger.measureList({ height: nativeEvent.layout.height })}
        onContentSizeChange={(_, contentHeight) => dragger.measureList({ contentHeight })}
        {...rest}
      />
    </DragContext>
  );
};

export default DragList;

/*
A list of task ids that draws only what is near the screen, and whose rows can be dragged into a new order.
*/
