import { useCallback, useLayoutEffect, useRef, useState } from "react";
import type { View } from "react-native";

/** An item's source and frame, which are not worth a sign. */
const TAIL = 48;
/** How much of the list's height a tap on the sign scrolls. */
const STRIDE = 0.6;

export const useMoreBelow = () => {
  const measures = useRef({ itemEnd: 0, height: Infinity, scrolled: 0 });
  const [hasMore, setHasMore] = useState(false);
  const measure = useCallback((changed: Partial<typeof measures.current>) => {
    const { itemEnd, height, scrolled } = Object.assign(measures.current, changed);
    setHasMore(itemEnd - TAIL > scrolled + height);
  }, []);

  const frame = useRef<View>(null);
  const openItem = useRef<View>(null);
  // onLayout would bring the sign a frame after the screen.
  useLayoutEffect(() => {
    const [list, item] = [frame.current, openItem.current];
    if (list && item) measure({ itemEnd: item.offsetTop + item.offsetHeight, height: list.offsetHeight });
  }, [measure]);

  return {
    frame,
    openItem,
    hasMore,
    measure,
    nextOffset: () => {
      const { itemEnd, height, scrolled } = measures.current;
      return Math.min(scrolled + height * STRIDE, itemEnd - height);
    },
  };
};

/*
Whether the open item goes on below what the list shows, and where to scroll for more of it.
*/
