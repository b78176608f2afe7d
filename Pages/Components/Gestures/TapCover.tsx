import { useLayoutEffect, useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { acceptTap, coveredSpot, DOUBLE_TAP, onCoverChange, type Spot } from "./lastTap";

const TapCover = () => {
  const anchor = useRef<View>(null);
  const [corner, setCorner] = useState<Spot>();
  useLayoutEffect(() => {
    // This runs before the tap has changed the screen, when measuring costs no layout.
    const follow = () => {
      const spot = coveredSpot();
      const origin = spot && anchor.current?.getBoundingClientRect();
      setCorner(spot && origin && { x: spot.x - origin.x - SIDE / 2, y: spot.y - origin.y - SIDE / 2 });
    };
    follow();
    return onCoverChange(follow);
  }, []);

  return (
    <View ref={anchor} collapsable={false} style={styles.anchor}>
      {corner && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => acceptTap(event)}
          style={[styles.patch, { transform: [{ translateX: corner.x }, { translateY: corner.y }] }]}
        />
      )}
    </View>
  );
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
