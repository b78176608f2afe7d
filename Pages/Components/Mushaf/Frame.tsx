import { useRef, useState, type ReactNode, type Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "../../../Theme";
import { usePalette } from "../hooks/appContext";
import { usePaper } from "../hooks/usePaper";
import Icon from "../Ui/Icon";

interface FrameProps {
  ref: Ref<ScrollView>;
  isShown: boolean;
  onScrolled: (offset: number, isAtEnd: boolean) => void;
  children: ReactNode;
}

const Frame = ({ ref, isShown, onScrolled, children }: FrameProps) => {
  const { base } = usePalette();
  const { ornament } = usePaper();
  // Nearly every page is longer than its frame, so the arrow does not wait to be measured.
  const measures = useRef({ content: Infinity, view: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(true);

  const measured = (changes: Partial<typeof measures.current>) => {
    const { content, view, offset } = Object.assign(measures.current, changes);
    setHasMore(content - view - offset > SPACE.xxl);
  };

  return (
    <View style={styles.paper}>
      <View style={[styles.frame, { borderColor: ornament }]}>
        <ScrollView
          ref={ref}
          tabIndex={isShown ? 0 : -1}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            measured({ offset: contentOffset.y });
            onScrolled(contentOffset.y, contentOffset.y + layoutMeasurement.height > contentSize.height - 2);
          }}
          onLayout={({ nativeEvent }) => measured({ view: nativeEvent.layout.height })}
          onContentSizeChange={(_, content) => measured({ content })}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
      {hasMore && (
        <View style={[styles.more, { backgroundColor: base }]}>
          <Icon name="chevron-down" size={16} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  paper: { flex: 1, padding: SPACE.s, paddingBottom: 0 },
  frame: { flex: 1, borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  content: { flexGrow: 1, paddingHorizontal: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
  more: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    paddingHorizontal: SPACE.m,
    borderTopLeftRadius: RADIUS.field,
    borderTopRightRadius: RADIUS.field,
    pointerEvents: "none",
  },
});

export default Frame;

/*
Paper in a thin frame. An arrow shows while the page goes on below, so that nobody marks it read half way.
*/
