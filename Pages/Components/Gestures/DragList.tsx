import {
  createContext,
  memo,
  useCallback,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from "react";
import {
  FlatList,
  StyleSheet,
  View,
  type CellRendererProps,
  type FlatListProps,
  type LayoutChangeEvent,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type FrameInfo,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { RADIUS, SPACE, TARGET } from "../../../Theme";
import { usePalette, useServices } from "../hooks/appContext";
import { useStableCallback } from "../hooks/useStableCallback";
import Icon from "../Ui/Icon";
import { sheetList } from "../Ui/Sheet";
import { SLIDE } from "./motion";

interface DragListProps extends FlatListProps<string> {
  list: RefObject<FlatList | null>;
  /** The rows that can be dragged, with which the data begins. */
  ids: string[];
  /** Places down the list, or up if negative. */
  onDrop: (id: string, places: number) => void;
}

/** The row in hand, and the list as it was when the row was picked up. */
interface Held {
  from: number;
  /** The top of each row that can be dragged, and the bottom of the last. */
  edges: number[];
  offset: number;
  listHeight: number;
}

interface Dragging {
  /** How far the finger has gone, and the row, which also follows the list as it scrolls. */
  pulled: SharedValue<number>;
  lift: SharedValue<number>;
  /** The place that the row in hand is over. */
  to: SharedValue<number>;
  held: { id: string; from: number; height: number } | null;
  inHand: SharedValue<Held | null>;
  heights: Map<string, number>;
  pickUp: (id: string) => void;
  release: (id: string, distance: number | null) => void;
}

/** Less than the list needs to start scrolling. */
const SLOP = 2;
/** In screens. */
const DRAWN = 3;
/** Points scrolled in a millisecond, for each point by which the row is held past the edge, and at most. */
const SCROLL = { rate: 0.012, max: 1 };

const DragContext = createContext<Dragging | null>(null);

const useDragging = () => {
  const dragging = useContext(DragContext);
  if (!dragging) throw new Error("This component needs <DragList> above it");
  return dragging;
};

const boundsOf = ({ from, edges }: Held) => {
  "worklet";
  return { top: edges[from] ?? 0, bottom: edges[from + 1] ?? 0, end: edges[edges.length - 1] ?? 0 };
};

/** A row takes the place of each one that it has more than half passed. */
const placeAt = (held: Held, distance: number) => {
  "worklet";
  const { top, bottom } = boundsOf(held);
  const middleOf = (index: number) => ((held.edges[index] ?? NaN) + (held.edges[index + 1] ?? NaN)) / 2;
  let place = held.from;
  while (middleOf(place + 1) < bottom + distance) place++;
  while (middleOf(place - 1) > top + distance && place <= held.from) place--;
  return place;
};

/** Where the list is after some milliseconds with the row pulled this far. */
const offsetAfter = (held: Held, pulled: number, offset: number, contentHeight: number, milliseconds: number) => {
  "worklet";
  const { top, bottom, end } = boundsOf(held);
  const shift = SPACE.xl - held.offset + pulled;
  const past =
    pulled < 0 ? clamp(top + shift - TARGET, pulled, 0) : clamp(bottom + shift + TARGET - held.listHeight, 0, pulled);
  const furthest = Math.min(contentHeight, SPACE.xl + end + TARGET) - held.listHeight;
  return clamp(
    offset + clamp(past * SCROLL.rate, -SCROLL.max, SCROLL.max) * milliseconds,
    0,
    Math.max(furthest, offset),
  );
};

const Draggable = ({ id, children }: { id: string; children: ReactNode }) => {
  const { held, pulled, pickUp, release } = useDragging();
  const isFree = !held || held.id === id;
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isFree)
        .activeOffsetY([-SLOP, SLOP])
        .onStart(() => {
          pulled.set(0);
          scheduleOnRN(pickUp, id);
        })
        .onUpdate(({ translationY }) => pulled.set(translationY))
        .onEnd(({ translationY }, isComplete) => scheduleOnRN(release, id, isComplete ? translationY : null)),
    [id, isFree, pickUp, pulled, release],
  );

  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
};

/** Where a row is held to drag it. VoiceOver skips it for the buttons that do the same. */
export const DragHandle = memo(function DragHandle({ id }: { id: string }) {
  // A screenful of gestures is slow to set up, so that comes straight after the rows have shown.
  const hasGesture = useDeferredValue(true, false);
  const handle = (
    <View aria-hidden collapsable={false} testID={hasGesture ? "drag-handle" : undefined} style={styles.handle}>
      <Icon name="drag-horizontal-variant" tone="soft" />
    </View>
  );
  return hasGesture ? <Draggable id={id}>{handle}</Draggable> : handle;
});

/** Its row follows the finger while it is in hand, and steps aside for another that is. */
const Cell = ({ item: id, index, onLayout, children }: CellRendererProps<string>) => {
  const { held, inHand, lift, to, heights } = useDragging();
  const { base } = usePalette();
  const moved = useAnimatedStyle(() => {
    if (!held || !inHand.get()) return { transform: [{ translateY: 0 }] };
    if (held.from === index) return { transform: [{ translateY: lift.get() }] };
    const isPassed = index > held.from ? index <= to.get() : index >= to.get();
    const aside = isPassed ? Math.sign(held.from - index) * held.height : 0;
    return { transform: [{ translateY: withTiming(aside, SLIDE) }] };
  });
  const measure = (event: LayoutChangeEvent) => {
    onLayout?.(event);
    heights.set(id, event.nativeEvent.layout.height);
  };

  const isHeld = held?.id === id;
  return (
    <View onLayout={measure} style={isHeld && styles.above}>
      <Animated.View style={[styles.row, isHeld && { backgroundColor: base }, moved]}>{children}</Animated.View>
    </View>
  );
};

const DragList = ({ list, ids, onDrop, ...rest }: DragListProps) => {
  const { haptics } = useServices();
  const scroller = useAnimatedRef<FlatList>();
  const [pulled, lift, to, offset] = [useSharedValue(0), useSharedValue(0), useSharedValue(0), useSharedValue(0)];
  const inHand = useSharedValue<Held | null>(null);
  const [held, setHeld] = useState<Dragging["held"]>(null);
  const [passed, setPassed] = useState(0);
  const [heights] = useState(() => new Map<string, number>());
  const sizes = useRef({ offset: 0, listHeight: 0 });
  // It grows during a drag, as more rows are drawn.
  const contentHeight = useSharedValue(0);

  const onPass = useCallback(
    (rows: number) => {
      setPassed(rows);
      haptics.tap();
    },
    [haptics],
  );

  const follow = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      const row = inHand.get();
      if (!row) return;
      const next = offsetAfter(row, pulled.get(), offset.get(), contentHeight.get(), timeSincePreviousFrame ?? 0);
      if (next !== offset.get()) scrollTo(scroller, 0, next, false);
      offset.set(next);
      const { top, bottom, end } = boundsOf(row);
      lift.set(clamp(pulled.get() + next - row.offset, -top, end - bottom));
      const place = placeAt(row, lift.get());
      if (place !== to.get()) scheduleOnRN(onPass, Math.abs(place - row.from));
      to.set(place);
    },
    [contentHeight, inHand, lift, offset, onPass, pulled, scroller, to],
  );
  const frames = useFrameCallback(follow, false);

  const pickUp = useStableCallback((id: string) => {
    const [from, height, edges] = [ids.indexOf(id), heights.get(id) ?? TARGET, [0]];
    for (const each of ids) edges.push((edges.at(-1) ?? 0) + (heights.get(each) ?? height));
    scroller(list.current ?? undefined);
    inHand.set({ from, edges, ...sizes.current });
    offset.set(sizes.current.offset);
    lift.set(0);
    to.set(from);
    frames.setActive(true);
    setHeld({ id, from, height });
    onPass(0);
  });

  const release = useStableCallback((id: string, distance: number | null) => {
    const row = inHand.get();
    frames.setActive(false);
    setHeld(null);
    setPassed(0);
    if (row && distance !== null) onDrop(id, placeAt(row, distance + offset.get() - row.offset) - row.from);
  });

  // The rows lose their shifts as they are drawn in the new order, and no sooner.
  useLayoutEffect(() => {
    if (!held) inHand.set(null);
  }, [held, inHand]);

  const dragging = useMemo(
    () => ({ pulled, lift, to, held, inHand, heights, pickUp, release }),
    [pulled, lift, to, held, inHand, heights, pickUp, release],
  );

  return (
    <DragContext value={dragging}>
      <FlatList
        ref={list}
        keyExtractor={(id) => id}
        CellRendererComponent={Cell}
        contentContainerStyle={sheetList}
        maxToRenderPerBatch={3}
        scrollEnabled={!held}
        // The row in hand must stay drawn, however far the list scrolls from its place.
        windowSize={DRAWN + passed}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (sizes.current.offset = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => (sizes.current.listHeight = nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => contentHeight.set(height)}
        {...rest}
      />
    </DragContext>
  );
};

const styles = StyleSheet.create({
  handle: { alignSelf: "stretch", alignItems: "center", justifyContent: "center", width: TARGET },
  above: { zIndex: 1 },
  row: { marginHorizontal: -SPACE.s, paddingHorizontal: SPACE.s, borderRadius: RADIUS.field },
});

export default DragList;

/*
A list of ids whose rows, of any height, can be dragged into a new order. Between picking up and letting go everything
runs on the UI thread: the row, its neighbours, and the scrolling near an edge.
*/
