import { StyleSheet, View } from "react-native";

import { usePalette } from "../Components/hooks/appContext";
import Icon, { type IconName } from "../Components/Ui/Icon";
import type { PrayerStanding } from "./standing";

interface PrayerSignProps {
  standing: PrayerStanding;
  size: number;
}

const ICONS: Record<PrayerStanding, IconName> = {
  prayed: "check",
  notConfirmed: "help",
  skipped: "minus",
  active: "lock-outline",
  noRecord: "circle-small",
};

const PrayerSign = ({ standing, size }: PrayerSignProps) => {
  const { accent, base, deep, outline } = usePalette();
  const look = {
    prayed: { backgroundColor: accent },
    notConfirmed: { borderWidth: 1, borderColor: outline },
    skipped: { backgroundColor: base },
    active: { backgroundColor: deep },
    noRecord: null,
  }[standing];
  const tone = standing === "prayed" ? "deep" : standing === "noRecord" ? "outline" : "soft";
  return (
    <View style={[styles.sign, { width: size, height: size, borderRadius: size / 3 }, look]}>
      <Icon name={ICONS[standing]} size={Math.max(12, size / 2)} tone={tone} />
    </View>
  );
};

const styles = StyleSheet.create({ sign: { alignItems: "center", justifyContent: "center" } });

export default PrayerSign;

/*
How one prayer stands, as a small square with its own sign.
*/
