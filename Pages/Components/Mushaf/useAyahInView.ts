import { useEffect, useRef } from "react";
import type { LayoutRectangle, ScrollView } from "react-native";

import { indexOf, isSameAyah, type Ayah, type Reference } from "../../../Content/Quran/pages";
import { useStableCallback } from "../hooks/useStableCallback";

/** Scrolling has stopped once it has been still for this long. */
const STILL = 200;

/** Text gives no position for a word, so an ayah inside a paragraph is placed by its share of the letters, `lead` early. */
const topsOf = (paragraphs: Ayah[][], boxes: LayoutRectangle[], lead: number) =>
  paragraphs.flatMap((ayat, index) => {
    const { y = 0, height = 0 } = boxes[index] ?? {};
    const letters = (some: Ayah[]) => some.reduce((sum, { text }) => sum + text.length, 0);
    return ayat.map((ayah, before) => ({
      ayah,
      top: Math.round(y + Math.max(before, (height * letters(ayat.slice(0, before))) / letters(ayat) - lead)),
    }));
  });

export const useAyahInView = (
  paragraphs: Ayah[][],
  at: Reference | undefined,
  lead: number,
  onReach: (ayah: Reference) => void,
) => {
  const scroller = useRef<ScrollView>(null);
  const boxes = useRef<LayoutRectangle[]>([]);
  const reached = useRef<Reference>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const tops = () => topsOf(paragraphs, boxes.current, lead);

  const bringIntoView = () => {
    reached.current = at;
    scroller.current?.scrollTo({ y: tops().find(({ ayah }) => isSameAyah(ayah, at))?.top ?? 0, animated: false });
  };
  const follow = useStableCallback(() => at && !isSameAyah(at, reached.current) && bringIntoView());
  useEffect(() => {
    follow();
    return () => clearTimeout(timer.current);
  }, [at, follow]);

  const onMeasured = (index: number, box: LayoutRectangle) => {
    boxes.current[index] = box;
    bringIntoView();
  };

  const onScrolled = (offset: number, isAtEnd: boolean) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      const { ayah } = tops().findLast(({ top }) => top <= Math.round(offset)) ?? {};
      if (!at || !ayah || isSameAyah(ayah, at)) return;
      // A page's last ayat cannot be scrolled to the top, which is no reason to leave them.
      if (!isAtEnd || indexOf(ayah) > indexOf(at)) onReach((reached.current = ayah));
    }, STILL);
  };

  return { scroller, onMeasured, onScrolled };
};

/*
Scrolls a page to the ayah at which it opens, and reports the one that the user scrolls to.
*/
