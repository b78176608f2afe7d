import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { useAppSelector } from "../../../Redux/hooks";
import { selectWording } from "../../../Redux/selectors/wording";
import type { Services } from "../../../Services/services";
import { PALETTES } from "../../../Theme";
import { AppContext } from "../hooks/appContext";

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

const AppProvider = ({ services, children }: AppProviderProps) => {
  const palette = useAppSelector(({ settings }) => PALETTES[settings.color]);
  const wording = useAppSelector(selectWording);
  const [reducesMotion, setReducesMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setReducesMotion);
    return () => subscription.remove();
  }, []);

  const value = useMemo(
    () => ({ services, palette, wording, reducesMotion }),
    [services, palette, wording, reducesMotion],
  );
  return <AppContext value={value}>{children}</AppContext>;
};

export default AppProvider;

/*
Provides the services, colours and words once, so that no label subscribes to the store.
*/
