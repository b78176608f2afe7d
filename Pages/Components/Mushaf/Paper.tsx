import { useLayoutEffect, useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";

import { ayatOnPage } from "../../../Content/Quran/pages";
import { RADIUS, SPACE } from "../../../Theme";
import Ayat from "../Ayat";
import { usePaper } from "../hooks";
import KhatmaNotice from "./KhatmaNotice";
import SurahHeading from "./SurahHeading";
import SwipeToTurn from "./SwipeToTurn";

interface PaperProps {
  page: number;
  /** The surah to bring into view. */
  surah?: number;
  onTurn: (page: number) => void;
}

const passagesOn = (page: number) => {
  const all = ayatOnPage(page);
  return all
    .filter(({ ayah }, index) => index === 0 || ayah === 1)
    .map((first) => ({ first, ayat: all.filter(({ surah }) => surah === first.surah) }));
};

const Paper = ({ page, surah, onTurn }: PaperProps) => {
  const { paper, ornament } = usePaper();
  const scroller = useRef<ScrollView>(null);
  const passages = useMemo(() => passagesOn(page), [page]);

  useLayoutEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [page]);
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });

  return (
    <View style={[styles.paper, { backgroundColor: paper }]}>
      <View style={[styles.frame, { borderColor: ornament }]}>
        <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.scroll}>
          <SwipeToTurn onTurn={(step) => onTurn(page + step)}>
            <KhatmaNotice />
            {passages.map(({ first, ayat }, index) => (
              <View
                key={`${page}:${first.surah}`}
                onLayout={index && first.surah === surah ? bringIntoView : undefined}
              >
                {first.ayah === 1 && <SurahHeading surah={first.surah} />}
                <Ayat ayat={ayat} />
              </View>
            ))}
          </SwipeToTurn>
        </ScrollView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  paper: { flex: 1, padding: SPACE.s },
  frame: { flex: 1, borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  scroll: { flexGrow: 1, paddingHorizontal: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
});

export default Paper;

/*
One page's ayat on framed paper.
*/
