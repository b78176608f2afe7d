import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { CHART_DAYS, selectPrayerWeeks } from "../../Redux/selectors/usage";
import { TARGET } from "../../Theme";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Card from "../Components/Ui/Card";
import Hint from "../Components/Ui/Hint";
import Icon from "../Components/Ui/Icon";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";

const PrayersKept = () => {
  const { t, n, joined } = useWording();
  const { accent, track } = usePalette();
  const weeks = useAppSelector(selectPrayerWeeks);
  const total = weeks.reduce((sum, { count }) => sum + count, 0);
  const hasLastWeek = weeks.some(({ before }) => before);

  return (
    <Card>
      <Label role="heading" aria-level={2} kind="heading" centered>
        {total ? t("usage.prayersKept", { count: total }) : t("usage.noPrayersTitle")}
      </Label>
      <Line style={styles.prayers}>
        {weeks.map(({ prayer, count, before }) => {
          const change = t(count === before ? "usage.same" : count > before ? "usage.more" : "usage.fewer", {
            number: Math.abs(count - before),
          });
          return (
            <View
              key={prayer}
              accessible
              role="img"
              aria-label={joined(
                t(`worship.${prayer}`),
                t("usage.ofDays", { number: count, days: CHART_DAYS }),
                hasLastWeek && change,
              )}
              style={styles.prayer}
            >
              <Label kind="strong">{n(count)}</Label>
              <View style={[styles.track, { backgroundColor: track }]}>
                <View style={{ height: (HEIGHT * count) / CHART_DAYS, backgroundColor: accent }} />
              </View>
              <Label kind="caption">{t(`worship.${prayer}`)}</Label>
              {hasLastWeek && (
                <View style={styles.change}>
                  <Icon
                    name={count === before ? "equal" : count > before ? "arrow-up" : "arrow-down"}
                    size={13}
                    tone="soft"
                  />
                  <Label kind="caption" tone="soft">
                    {count === before ? " " : n(Math.abs(count - before))}
                  </Label>
                </View>
              )}
            </View>
          );
        })}
      </Line>
      <Hint centered>
        {t(!total ? "usage.noPrayersText" : hasLastWeek ? "usage.againstLastWeek" : "usage.outOfSeven")}
      </Hint>
    </Card>
  );
};

const HEIGHT = 56;

const styles = StyleSheet.create({
  prayers: { columnGap: 0 },
  prayer: { flexGrow: 1, alignItems: "center", gap: 2, minWidth: TARGET },
  track: { justifyContent: "flex-end", width: 14, height: HEIGHT, borderRadius: 7, overflow: "hidden" },
  change: { flexDirection: "row", alignItems: "center", gap: 2 },
});

export default PrayersKept;

/*
The prayers marked this week, and how each is going against the week before.
*/
