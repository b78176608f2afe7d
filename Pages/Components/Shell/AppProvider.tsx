import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { useAppSelector } from "../../../Redux/hooks";
import { selectWording } from "../../../Redux/selectors/wording";
import type { Services } from "../../../Services/services";
import { NIGHT_PALETTES, PALETTES } from "../../../Theme";
import { AppContext } from "../hooks/appContext";
import { useIsNight } from "../hooks/useIsNight";

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

const AppProvider = ({ services, children }: AppProviderProps) => {
  const color = useAppSelector(({ settings }) => settings.color);
  const palette = (useIsNight() ? NIGHT_PALETTES : PALETTES)[color];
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
  return (
    <AppContext value={value}>
      <View style={[styles.ground, { backgroundColor: palette.base }]}>{children}</View>
    </AppContext>
  );
};

const styles = StyleSheet.create({ ground: { flex: 1 } });

export default AppProvider;

/*
Provides the services, colours and words once, so that no label subscribes to the store.
*/
