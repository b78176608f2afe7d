import { useCallback, useDeferredValue, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { PAGE_COUNT, type Reference } from "../../../Content/Quran/pages";
import { useAppSelector } from "../../../Redux/hooks";
import { selectReaderView } from "../../../Redux/selectors/quranPositions";
import { useWording } from "../hooks/appContext";
import { usePaper } from "../hooks/usePaper";
import Unhurried from "../Shell/Unhurried";
import type { LeafProps } from "./leaf";
import PageFoot, { FOOT_HEIGHT } from "./PageFoot";
import PrintedPage from "./PrintedPage";
import ScrollingPage from "./ScrollingPage";
import { usePageTurn } from "./usePageTurn";

interface LeavesProps extends LeafProps {
  at: Reference;
  onTurn: (page: number) => void;
  onReach: (ayah: Reference) => void;
}

interface SlideProps {
  page: number;
  centre: SharedValue<number>;
  width: number;
  isShown: boolean;
  children: ReactNode;
}

const Slide = ({ page, centre, width, isShown, children }: SlideProps) => {
  const { t } = useWording();
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: (centre.get() - page) * width }] }));
  return (
    <Animated.View
      role="article"
      aria-label={t("quran.page", { page })}
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, moved]}
    >
      <Unhurried isHidden={!isShown}>{children}</Unhurried>
    </Animated.View>
  );
};

const Leaves = ({ page, at, picked, onTap, onPick, onTurn, onReach }: LeavesProps) => {
  const view = useAppSelector(selectReaderView);
  const frame = useRef<View>(null);
  const [size, setSize] = useState<Pick<LayoutRectangle, "width" | "height">>();
  // onLayout would come a frame late, after empty paper.
  useLayoutEffect(() => {
    const { offsetWidth: width, offsetHeight: height } = frame.current ?? {};
    setSize(width && height ? { width, height } : undefined);
  }, []);
  const { gesture, centre, dragging } = usePageTurn(page, size?.width ?? 1, onTurn);
  // The pages on either side are drawn after the one that shows, and are ready before the next turn.
  const [settled, settledSize] = [useDeferredValue(page), useDeferredValue(size)];
  const isViewSettled = useDeferredValue(view) === view;

  // A browser follows a drag with a click.
  const tap = useCallback(() => dragging.get() || onTap(), [dragging, onTap]);
  const pick = useCallback((ayah: Reference) => dragging.get() || onPick(ayah), [dragging, onPick]);

  const slideOf = (each: number) => {
    const isShown = each === page;
    const box = isShown ? size : isViewSettled && Math.abs(each - settled) <= 1 && settledSize;
    if (!box || each < 1 || each > PAGE_COUNT) return null;
    const leaf = { page: each, picked: isShown ? picked : undefined, onTap: tap, onPick: pick };
    return (
      <Slide key={each} page={each} centre={centre} width={box.width} isShown={isShown}>
        {view === "printed" ? (
          <PrintedPage {...leaf} width={box.width} height={box.height - FOOT_HEIGHT} />
        ) : (
          <ScrollingPage
            key={view}
            {...leaf}
            withMeaning={view === "meaning"}
            at={isShown ? at : undefined}
            onReach={onReach}
          />
        )}
        <PageFoot page={each} />
      </Slide>
    );
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={frame}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => layout.width && setSize(layout)}
        style={[styles.leaves, { backgroundColor: usePaper().paper }]}
      >
        {[page - 1, page, page + 1].map(slideOf)}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ leaves: { flex: 1, overflow: "hidden" } });

export default Leaves;

/*
The open page in the user's view, with its neighbours waiting off the screen.
*/
