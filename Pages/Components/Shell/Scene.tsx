import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { startTransition, useEffect, useMemo, useState, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { InFrontContext } from "../hooks/inFrontContext";
import { isTab } from "./routes";
import Unhurried from "./Unhurried";

interface SceneProps {
  name: string;
  /** It is in front only until the launch has found its screen, so it is not worth drawing yet. */
  isProvisional: boolean;
  children: ReactNode;
}

/** A screen that the launch passed over is ready by the time that Back leads to it. */
const DRAWN_BEHIND_AFTER = 400;

const Scene = ({ name, isProvisional, children }: SceneProps) => {
  const isMounted = useNavigationState(({ history, routes }) => {
    const visited = (history as { key: string }[]).map(({ key }) => routes.find((route) => route.key === key)?.name);
    return isTab(name) || visited.includes(name, visited.findLastIndex(isTab) + 1);
  });
  const isInFront = useIsFocused();
  const [isDrawn, setIsDrawn] = useState(!isProvisional);
  if (!isDrawn && isInFront && !isProvisional) setIsDrawn(true);
  useEffect(() => {
    if (isDrawn || isProvisional) return;
    const timer = setTimeout(() => startTransition(() => setIsDrawn(true)), DRAWN_BEHIND_AFTER);
    return () => clearTimeout(timer);
  }, [isDrawn, isProvisional]);
  const insets = useSafeAreaInsets();
  // Under a tab, the tab bar already clears the home indicator.
  const ownInsets = useMemo(() => (isTab(name) ? { ...insets, bottom: 0 } : insets), [insets, name]);

  return (
    isMounted &&
    isDrawn && (
      <SafeAreaInsetsContext value={ownInsets}>
        <InFrontContext value={isInFront}>
          <Unhurried isHidden={!isInFront}>{children}</Unhurried>
        </InFrontContext>
      </SafeAreaInsetsContext>
    )
  );
};

export default Scene;

/*
Makes detail screens behave as a stack: one stays mounted while Back can return to it, and starts afresh otherwise.
*/
