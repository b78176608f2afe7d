import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

const DOUBLE_TAP = 400;

/** A style that turns taps away for a moment after the function is called. */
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
Keeps the second half of a double tap from logging whichever page has come under the finger.
*/
