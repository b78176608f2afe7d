import { useRef, type ReactNode } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";

import type { AdhkarItem } from "../../../Content/Adhkar/adhkar";
import { SPACE } from "../../../Theme";
import { useReducedMotion, useWording } from "../hooks/appContext";
import { useAnnouncement } from "../hooks/useAnnouncement";
import Hero from "../Ui/Hero";
import { sheetContent, sheetStack } from "../Ui/Sheet";
import ItemCard from "./ItemCard";
import ItemRow from "./ItemRow";

interface ItemListProps {
  items: AdhkarItem[];
  /** Undefined once all are read. */
  open: AdhkarItem | undefined;
  note: ReactNode;
  onOpen: (item: AdhkarItem) => void;
}

const ItemList = ({ items, open, note, onOpen }: ItemListProps) => {
  const { t, language } = useWording();
  const isStill = useReducedMotion();
  const list = useRef<ScrollView>(null);
  const hasOpened = useRef(false);
  const titleOf = ({ titleAr, titleEn }: AdhkarItem) => (language === "ar" ? titleAr : titleEn);
  useAnnouncement(open ? titleOf(open) : t("completion.accepted"));

  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) => {
    list.current?.scrollTo({ y: nativeEvent.layout.y - SPACE.m, animated: hasOpened.current && !isStill });
    hasOpened.current = true;
  };

  return (
    <ScrollView ref={list} contentContainerStyle={sheetContent}>
      {items.map((item) =>
        item === open ? (
          <View key={item.id} onLayout={bringIntoView} style={sheetStack}>
            {note}
            <ItemCard item={item} title={titleOf(item)} />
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
  );
};

export default ItemList;

/*
A set's items in order, with the one being read open and scrolled to.
*/
