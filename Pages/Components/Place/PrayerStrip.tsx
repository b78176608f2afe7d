import { StyleSheet, View } from "react-native";
import type { ReactNode } from "react";

import { RADIUS, SPACE } from "../../../Theme";
import type { Day } from "../../../Timekeeping/days";
import { PRAYERS, type Prayer } from "../../../Timekeeping/methods";
import type { PrayerTimes } from "../../../Timekeeping/prayerTimes";
import { nameOnDay } from "../../../Timekeeping/timetable";
import { usePalette, useWording } from "../hooks/appContext";
import Label from "../Ui/Label";

interface PrayerStripProps {
  date: Day;
  times: PrayerTimes;
  marked?: Prayer;
  note?: string | false;
  above?: (prayer: Prayer) => ReactNode;
}

const PrayerStrip = ({ date, times, marked, note, above }: PrayerStripProps) => {
  const { sheet } = usePalette();
  const { t, shortTime, list } = useWording();
  const estimated = PRAYERS.filter((prayer) => times.estimated.includes(prayer)).map((prayer) =>
    t(`worship.${prayer}`),
  );
  const notes = [
    note,
    estimated.length > 0 && t("prayerTimes.estimated", { prayers: list(estimated) }),
    times.ramadanIsha && t("prayerTimes.ramadanIsha"),
  ].filter(Boolean);

  return (
    <View style={styles.whole}>
      <View style={styles.strip}>
        {PRAYERS.map((prayer) => (
          <View
            accessible={!above}
            key={prayer}
            style={[styles.prayer, prayer === marked && { backgroundColor: sheet }]}
          >
            {above?.(prayer)}
            <Label kind="small" tone={prayer === marked ? "accent" : "soft"} centered>
              {t(`worship.${nameOnDay(prayer, date)}`)}
            </Label>
            <Label kind="strong" tone={prayer === marked ? "accent" : "text"} centered>
              {shortTime(times[prayer])}
            </Label>
          </View>
        ))}
      </View>
      {notes.length > 0 && (
        <Label kind="caption" tone="soft" centered>
          {notes.join(" ")}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  whole: { gap: SPACE.xs },
  strip: { flexDirection: "row", flexWrap: "wrap" },
  prayer: { flexGrow: 1, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.s, borderRadius: RADIUS.card },
});

export default PrayerStrip;

/*
A day's five prayer times side by side, with a note on any that the sun alone did not give.
*/
