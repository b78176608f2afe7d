import { useLayoutEffect, useRef, useState, useSyncExternalStore } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { acceptTap, coveredSpot, DOUBLE_TAP, onCoverChange, type Spot } from "./lastTap";

const Patch = ({ x, y }: Spot) => {
  const anchor = useRef<View>(null);
  const [origin, setOrigin] = useState<Spot>();
  useLayoutEffect(() => setOrigin(anchor.current?.getBoundingClientRect()), []);

  return (
    <View ref={anchor} collapsable={false} style={styles.anchor}>
      {origin && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => acceptTap(event)}
          style={[
            styles.patch,
            { transform: [{ translateX: x - origin.x - SIDE / 2 }, { translateY: y - origin.y - SIDE / 2 }] },
          ]}
        />
      )}
    </View>
  );
};

const TapCover = () => {
  const spot = useSyncExternalStore(onCoverChange, coveredSpot);
  return spot && <Patch x={spot.x} y={spot.y} />;
};

const SIDE = 2 * (DOUBLE_TAP.reach + 1);

const styles = StyleSheet.create({
  anchor: { position: "absolute", top: 0, zIndex: 2, width: SIDE, height: SIDE, pointerEvents: "box-none" },
  patch: { flex: 1, userSelect: "none" },
});

export default TapCover;

/*
An unseen patch that lies for a moment where the finger was, so that fields, sliders and pickers get no second half of a
double tap either. Each window needs one: the app's, and a dialog's.
*/
