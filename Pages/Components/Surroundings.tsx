import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectWording } from "../../Redux/selectors/wording";
import type { Services } from "../../Services/services";
import { PALETTES } from "../../Theme";
import { SurroundingsContext } from "./hooks";

interface SurroundingsProps {
  services: Services;
  children: ReactNode;
}

const Surroundings = ({ services, children }: SurroundingsProps) => {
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
  return <SurroundingsContext value={value}>{children}</SurroundingsContext>;
};

export default Surroundings;

/*
Provides the services, colours and words once, so that no label subscribes to the store.
*/
