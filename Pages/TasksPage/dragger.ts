import { createContext } from "react";
import { Animated } from "react-native";

import { SPACE, TARGET } from "../../Theme";

/** The row in hand: its place, the place it is over, and the room that it needs there. */
export interface Drag {
  from: number;
  to: number;
  height: number;
}

interface Listeners {
  onChange: (drag: Drag | null) => void;
  onDrop: (id: string, places: number) => void;
}

/** Points scrolled in a frame, for each point by which the row is held past the edge, and at most. */
const SCROLL = { rate: 0.2, max: 16 };

const sum = (heights: number[]) => heights.reduce((total, height) => total + height, 0);
const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

/** How many of these rows, the nearest first, are more than half passed after this distance. */
const rowsPassed = (heights: number[], distance: number) => {
  let edge = 0;
  return heights.filter((height) => (edge += height) - height / 2 < distance).length;
};

export const createDragger = ({ onChange, onDrop }: Listeners) => {
  const heights = new Map<string, number>();
  const list = { offset: 0, height: 0, contentHeight: 0 };
  const lift = new Animated.Value(0);
  let held: (Drag & { id: string; above: number[]; below: number[]; startOffset: number; pulled: number }) | undefined;
  let scrollTo: ((offset: number) => void) | undefined;
  let frame = 0;

  const follow = () => {
    if (!held) return;
    const { from, height, above, below, pulled, startOffset } = held;
    const distance = clamp(pulled + list.offset - startOffset, -sum(above), sum(below));
    lift.setValue(distance);
    const to = from + rowsPassed(below, distance) - rowsPassed(above, -distance);
    if (to !== held.to) onChange({ from, to: (held.to = to), height });
  };

  const scrollAtEdges = () => {
    if (!held) return;
    frame = requestAnimationFrame(scrollAtEdges);
    const { height, above, below, pulled, startOffset } = held;
    const top = SPACE.xl + sum(above) - startOffset + pulled;
    const past = pulled < 0 ? clamp(top - TARGET, pulled, 0) : clamp(top + height + TARGET - list.height, 0, pulled);
    const end = Math.min(list.contentHeight, SPACE.xl + sum(above) + height + sum(below) + TARGET) - list.height;
    const step = clamp(past * SCROLL.rate, -SCROLL.max, SCROLL.max);
    const offset = clamp(list.offset + step, 0, Math.max(end, list.offset));
    if (offset === list.offset) return;
    scrollTo?.((list.offset = offset));
    follow();
  };

  return {
    /** How far the row in hand is from its place. */
    lift,
    /** Takes the way to scroll the list, and answers with what stops the scrolling when the list goes. */
    attach: (scroll: (offset: number) => void) => {
      scrollTo = scroll;
      return () => cancelAnimationFrame(frame);
    },
    measureRow: (id: string, height: number) => void heights.set(id, height),
    measureList: (sizes: { height: number } | { contentHeight: number }) => void Object.assign(list, sizes),
    // During a drag the list only echoes, late, the offsets that it was given.
    scrolledTo: (offset: number) => void (held || (list.offset = offset)),

    pickUp: (id: string, ids: string[]) => {
      const [from, height] = [ids.indexOf(id), heights.get(id) ?? TARGET];
      const all = ids.map((each) => heights.get(each) ?? height);
      const [above, below] = [all.slice(0, from).reverse(), all.slice(from + 1)];
      held = { id, from, to: from, height, above, below, startOffset: list.offset, pulled: 0 };
      onChange({ from, to: from, height });
      scrollAtEdges();
    },
    pull: (distance: number) => {
      if (held) held.pulled = distance;
      follow();
    },
    release: (isDropped: boolean) => {
      cancelAnimationFrame(frame);
      lift.setValue(0);
      onChange(null);
      if (held && isDropped) onDrop(held.id, held.to - held.from);
      held = undefined;
    },
  };
};

export const DragContext = createContext<{
  dragger: ReturnType<typeof createDragger>;
  /** The rows that can change places, in their order. */
  ids: string[];
  drag: Drag | null;
} | null>(null);

/*
Follows a row that is dragged among rows of any height, and scrolls the list when it is held near an edge.
*/
