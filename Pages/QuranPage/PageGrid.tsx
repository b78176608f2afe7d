import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useStore } from "react-redux";

import { AJZA, juzOfPage } from "../../Content/Quran/divisions";
import { selectKhatmaPage } from "../../Redux/selectors/khatma";
import type { RootState } from "../../Redux/state";
import { SPACE } from "../../Theme";
import JuzPages, { heightOfJuz } from "./JuzPages";

interface PageGridProps {
  onHeld: (page: number) => void;
}

const selectPlaceIndex = (state: RootState) => juzOfPage(selectKhatmaPage(state)) - 1;

// Only the last juz is taller than the first.
const layoutOf = (_: unknown, index: number) => ({
  index,
  length: heightOfJuz(index + 1),
  offset: index * heightOfJuz(1),
});

const PageGrid = ({ onHeld }: PageGridProps) => {
  const store = useStore<RootState>();
  const list = useRef<FlatList<number>>(null);
  const [opensAt] = useState(() => selectPlaceIndex(store.getState()));
  const leftAt = useRef(opensAt);

  // It follows reading done elsewhere, and never moves under the user's finger.
  useFocusEffect(
    useCallback(() => {
      const index = selectPlaceIndex(store.getState());
      if (index !== leftAt.current) list.current?.scrollToIndex({ index, animated: false });
      return () => void (leftAt.current = selectPlaceIndex(store.getState()));
    }, [store]),
  );

  return (
    <FlatList
      ref={list}
      data={AJZA}
      keyExtractor={String}
      renderItem={({ item }) => <JuzPages juz={item} onHeld={onHeld} />}
      getItemLayout={layoutOf}
      initialScrollIndex={opensAt}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={3}
      style={styles.grid}
    />
  );
};

const styles = StyleSheet.create({ grid: { marginTop: SPACE.s } });

export default PageGrid;

/*
The 604 pages by juz, opening at the khatma's position.
*/
