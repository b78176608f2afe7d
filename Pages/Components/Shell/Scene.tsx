import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { InFrontContext } from "../hooks/inFrontContext";
import { isTab } from "./routes";

interface SceneProps {
  name: string;
  children: ReactNode;
}

const Scene = ({ name, children }: SceneProps) => {
  const isMounted = useNavigationState(({ history, routes }) => {
    const visited = (history as { key: string }[]).map(({ key }) => routes.find((route) => route.key === key)?.name);
    return isTab(name) || visited.includes(name, visited.findLastIndex(isTab) + 1);
  });
  const isInFront = useIsFocused();
  const insets = useSafeAreaInsets();
  // Under a tab, the tab bar already clears the home indicator.
  const ownInsets = useMemo(() => (isTab(name) ? { ...insets, bottom: 0 } : insets), [insets, name]);

  return (
    isMounted && (
      <SafeAreaInsetsContext value={ownInsets}>
        <InFrontContext value={isInFront}>{children}</InFrontContext>
      </SafeAreaInsetsContext>
    )
  );
};

export default Scene;

/*
Makes detail screens behave as a stack: one stays mounted while Back can return to it, and starts afresh otherwise.
*/
