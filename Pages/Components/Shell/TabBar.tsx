import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../Theme";
import { usePalette, useWording } from "../hooks/appContext";
import Icon, { type IconName } from "../Ui/Icon";
import Label from "../Ui/Label";
import Tap from "../Ui/Tap";
import { isTab, TABS, type Tab } from "./routes";

const ICONS: Record<Tab, IconName> = {
  Home: "mosque",
  Rules: "shield-moon-outline",
  Quran: "book-open-page-variant-outline",
  Dhikr: "dots-circle",
  Settings: "cog-outline",
};

const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { base } = usePalette();
  const { t } = useWording();
  const current = state.routes[state.index]?.name;
  if (!isTab(current)) return null;

  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: base, paddingBottom: insets.bottom }]}>
      {TABS.map((name) => {
        const tone = name === current ? "accent" : "soft";
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={name === current}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name]} size={26} tone={tone} />
            <Label kind="caption" tone={tone} centered maxFontSizeMultiplier={1.3}>
              {t(`tabs.${name}`)}
            </Label>
          </Tap>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", paddingVertical: SPACE.s },
});

export default TabBar;

/*
The five tabs. Detail screens are routes of the same navigator, so the bar leaves them out and hides under them.
*/
