import { useLayoutEffect, useMemo, useRef } from "react";
import { View, type LayoutChangeEvent, type ScrollView } from "react-native";

import { ayatOnPage } from "../../../Content/Quran/pages";
import Ayat from "./Ayat";
import Frame from "./Frame";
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
  const scroller = useRef<ScrollView>(null);
  const passages = useMemo(() => passagesOn(page), [page]);

  useLayoutEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [page]);
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });

  return (
    <Frame ref={scroller}>
      <SwipeToTurn onTurn={(step) => onTurn(page + step)}>
        <KhatmaNotice />
        {passages.map(({ first, ayat }, index) => (
          <View key={`${page}:${first.surah}`} onLayout={index && first.surah === surah ? bringIntoView : undefined}>
            {first.ayah === 1 && <SurahHeading surah={first.surah} />}
            <Ayat ayat={ayat} />
          </View>
        ))}
      </SwipeToTurn>
    </Frame>
  );
};

export default Paper;

/*
One page's ayat, under the heading of each surah that begins on it.
*/
