import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";

import type { AdhkarItem } from "../../../Content/Adhkar/adhkar";
import { SPACE } from "../../../Theme";
import { usePalette, useReducedMotion, useWording } from "../hooks/appContext";
import { useAnnouncement } from "../hooks/useAnnouncement";
import Button from "../Ui/Button";
import Hero from "../Ui/Hero";
import { sheetContent, sheetStack } from "../Ui/Sheet";
import ItemCard from "./ItemCard";
import ItemRow from "./ItemRow";
import { useMoreBelow } from "./useMoreBelow";

interface ItemListProps {
  items: AdhkarItem[];
  /** Undefined once all are read. */
  open: AdhkarItem | undefined;
  isForBeginner: boolean;
  note: ReactNode;
  onOpen: (item: AdhkarItem) => void;
}

const ItemList = ({ items, open, isForBeginner, note, onOpen }: ItemListProps) => {
  const { t, language } = useWording();
  const { sheet } = usePalette();
  const isStill = useReducedMotion();
  const list = useRef<ScrollView>(null);
  const shown = useRef<{ item: typeof open; y: number }>(null);
  const { frame, openItem, hasMore, measure, nextOffset } = useMoreBelow();
  const titleOf = ({ titleAr, titleEn }: AdhkarItem) => (language === "ar" ? titleAr : titleEn);
  useAnnouncement(open ? titleOf(open) : t("completion.accepted"));

  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) => {
    const { y, height } = nativeEvent.layout;
    measure({ itemEnd: y + height });
    // An item that only grows, as when its transliteration opens, stays where the reader has it.
    if (shown.current?.y === y && shown.current.item === open) return;
    list.current?.scrollTo({ y: y - SPACE.m, animated: !!shown.current && !isStill });
    shown.current = { item: open, y };
  };

  return (
    <View ref={frame} collapsable={false} style={styles.list}>
      <ScrollView
        ref={list}
        contentContainerStyle={sheetContent}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => measure({ scrolled: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => measure({ height: nativeEvent.layout.height })}
      >
        {items.map((item) =>
          item === open ? (
            <View key={item.id} ref={openItem} onLayout={bringIntoView} style={sheetStack}>
              {note}
              <ItemCard isForBeginner={isForBeginner} item={item} title={titleOf(item)} />
            </View>
          ) : (
            <ItemRow key={item.id} item={item} title={titleOf(item)} onOpen={onOpen} />
          ),
        )}
        {!open && (
          <View onLayout={bringIntoView}>
            {note}
            <Hero icon="check" filled title={t("completion.accepted")} />
          </View>
        )}
      </ScrollView>
      {open && hasMore && (
        <View style={[styles.more, { backgroundColor: sheet }]}>
          <Button
            kind="quiet"
            icon="chevron-down"
            label={t("adhkar.moreBelow")}
            onPress={() => list.current?.scrollTo({ y: nextOffset(), animated: !isStill })}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  more: { position: "absolute", bottom: 0, width: "100%" },
});

export default ItemList;

/*
A set's items in order, with the one being read open and scrolled to, and a sign while it goes on below.
*/
