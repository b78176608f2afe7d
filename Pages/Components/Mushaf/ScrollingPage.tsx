import { memo, useMemo } from "react";
import { Pressable, StyleSheet } from "react-native";

import { ayatOnPage, type Reference } from "../../../Content/Quran/pages";
import { useAppSelector } from "../../../Redux/hooks";
import AyahWithMeaning from "./AyahWithMeaning";
import Ayat from "./Ayat";
import Frame from "./Frame";
import type { LeafProps } from "./leaf";
import { LINE_HEIGHT } from "./Scripture";
import SurahHeading from "./SurahHeading";
import { useAyahInView } from "./useAyahInView";

interface ScrollingPageProps extends LeafProps {
  withMeaning: boolean;
  /** The ayah to have at the top. None on a page that is only being got ready. */
  at?: Reference;
  onReach: (ayah: Reference) => void;
}

/** Each ayah by itself, or each surah's together. */
const paragraphsOn = (page: number, isByAyah: boolean) => {
  const all = ayatOnPage(page);
  if (isByAyah) return all.map((ayah) => [ayah]);
  return [...new Set(all.map(({ surah }) => surah))].map((surah) => all.filter((ayah) => ayah.surah === surah));
};

const ScrollingPage = ({ page, withMeaning, at, picked, onTap, onPick, onReach }: ScrollingPageProps) => {
  const paragraphs = useMemo(() => paragraphsOn(page, withMeaning), [page, withMeaning]);
  const lineHeight = useAppSelector(({ settings }) => settings.readingSize) * LINE_HEIGHT;
  const { scroller, onMeasured, onScrolled } = useAyahInView(paragraphs, at, 1.5 * lineHeight, onReach);

  return (
    <Frame ref={scroller} isShown={!!at} onScrolled={onScrolled}>
      {paragraphs.map(
        ([first, ...rest], index) =>
          first && (
            <Pressable
              key={index}
              accessible={false}
              tabIndex={-1}
              onPress={onTap}
              onLayout={({ nativeEvent }) => onMeasured(index, nativeEvent.layout)}
            >
              {first.ayah === 1 && <SurahHeading surah={first.surah} />}
              {withMeaning ? (
                <AyahWithMeaning ayah={first} isIdle={!at} />
              ) : (
                <Ayat ayat={[first, ...rest]} picked={picked} onPick={onPick} style={styles.flowing} />
              )}
            </Pressable>
          ),
      )}
    </Frame>
  );
};

const styles = StyleSheet.create({ flowing: { textAlign: "justify" } });

export default memo(ScrollingPage);

/*
A page at the user's reading size: as flowing text, or ayah by ayah with its meaning.
*/
