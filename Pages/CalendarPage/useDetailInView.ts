import { useCallback, useRef, type RefObject } from "react";
import type { FlatList, LayoutChangeEvent, ScrollViewProps } from "react-native";

import type { Day } from "../../Timekeeping/days";
import { useReducedMotion } from "../Components/hooks/appContext";

/** Room for a day's name, its prayer times and the start of what follows. */
const DETAIL_SHOWN = 250;

export const useDetailInView = (list: RefObject<FlatList | null>, choose: (date: Day) => void) => {
  const animated = !useReducedMotion();
  const measures = useRef({ month: 0, list: 0, scrolled: 0 });

  const show = useCallback(
    (date: Day) => {
      choose(date);
      const offset = measures.current.month + DETAIL_SHOWN - measures.current.list;
      if (offset > measures.current.scrolled) list.current?.scrollToOffset({ offset, animated });
    },
    [animated, choose, list],
  );
  const listProps: Pick<ScrollViewProps, "onLayout" | "onScroll"> = {
    onLayout: ({ nativeEvent }) => (measures.current.list = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (measures.current.scrolled = nativeEvent.contentOffset.y),
  };
  const onMonthLayout = ({ nativeEvent }: LayoutChangeEvent) => (measures.current.month = nativeEvent.layout.height);

  return { show, listProps, onMonthLayout };
};

/*
Chooses a day, and scrolls just far enough to show it where the month fills the screen.
*/
