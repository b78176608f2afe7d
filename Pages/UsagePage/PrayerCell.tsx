import { StyleSheet, View } from "react-native";

import { nameOnDay } from "../../Timekeeping/timetable";
import type { DuePrayer } from "../../Worship/prayers";
import { usePalette, useWording } from "../Components/hooks/appContext";
import { usePrayerMark } from "../Components/Prayers/usePrayerMark";
import Icon from "../Components/Ui/Icon";
import Tap from "../Components/Ui/Tap";

const SIZE = 34;

const PrayerCell = ({ date, prayer }: Omit<DuePrayer, "dueAt">) => {
  const wording = useWording();
  const { t, joined } = wording;
  const { accent, base } = usePalette();
  const { standing, toggle } = usePrayerMark(date, prayer);
  const isPrayed = standing === "prayed";
  return (
    <Tap
      role="checkbox"
      aria-label={joined(
        t(`worship.${nameOnDay(prayer, date)}`),
        wording.date(date, "weekdayDayMonth"),
        t(`usage.${standing}`),
      )}
      aria-checked={isPrayed}
      disabled={standing === "coming"}
      onPress={toggle}
      style={styles.cell}
    >
      <View style={[styles.sign, { backgroundColor: isPrayed ? accent : base }]}>
        {isPrayed && <Icon name="check" size={18} tone="deep" />}
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
  sign: { alignItems: "center", justifyContent: "center", width: SIZE, height: SIZE, borderRadius: SIZE / 3 },
});

export default PrayerCell;

/*
One prayer of one day. A tap marks it as prayed, and another takes that back.
*/
