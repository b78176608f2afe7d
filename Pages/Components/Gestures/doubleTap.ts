import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "../hooks/appContext";

export type SingleTap = (act: () => void) => void;

const DOUBLE_TAP = 350;

/** Drops an action that comes straight after another. */
export const useSingleTap = (): SingleTap => {
  const { clock } = useServices();
  const actedAt = useRef(-Infinity);
  return useCallback(
    (act) => {
      if (clock.elapsed() - actedAt.current < DOUBLE_TAP) return;
      actedAt.current = clock.elapsed();
      act();
    },
    [clock],
  );
};

/** A style that turns all taps away for a moment after the function is called. */
export const useTapGuard = () => {
  const [isGuarding, setIsGuarding] = useState(false);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  return [isGuarding && styles.guarded, () => setIsGuarding(true)] as const;
};

const styles = StyleSheet.create({ guarded: { pointerEvents: "none" } });

/*
Keeps the second half of a double tap from undoing the first, or landing on whatever has just come under the finger.
*/
