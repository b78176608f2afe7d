import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { SPACE } from "../../Theme";
import { PRAYERS, type Prayer } from "../../Timekeeping/methods";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Label from "../Components/Ui/Label";
import { DATE_WIDTH } from "./PrayerDay";

const HORIZON = 13;
/** How far down the sun is drawn at each prayer. */
const SUN: Record<Prayer, number> = { fajr: 16, dhuhr: 4, asr: 8, maghrib: HORIZON, isha: 19 };

const PrayerNames = () => {
  const { soft, line } = usePalette();
  const { t } = useWording();
  return (
    <View aria-hidden style={[styles.names, { borderBottomColor: line }]}>
      {PRAYERS.map((prayer) => (
        <View key={prayer} style={styles.prayer}>
          <Svg width={20} height={23}>
            <Path d={`M0 ${HORIZON}h20`} stroke={soft} />
            <Circle cx={10} cy={SUN[prayer]} r={3} stroke={soft} fill={SUN[prayer] > HORIZON ? "none" : soft} />
          </Svg>
          <Label kind="caption" centered allowFontScaling={false} style={styles.name}>
            {t(`worship.${prayer}`)}
          </Label>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  names: {
    flexDirection: "row",
    marginHorizontal: SPACE.xl,
    paddingStart: DATE_WIDTH,
    paddingTop: SPACE.l,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
  },
  prayer: { flex: 1, alignItems: "center" },
  name: { alignSelf: "stretch", marginHorizontal: -SPACE.xs },
});

export default PrayerNames;

/*
The grid's column heads, which stay in view. Five names have no room to grow, and each cell says its own to VoiceOver.
*/
