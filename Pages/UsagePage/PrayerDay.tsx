import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { Block } from "../../Blocking/blocks";
import type { Day } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import { nameOnDay } from "../../Timekeeping/timetable";
import { useWording } from "../Components/hooks/appContext";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import PrayerCell from "./PrayerCell";

interface PrayerDayProps {
  date: Day;
  blocks: Block[];
}

/** What five targets leave of a 320-point phone. */
export const DATE_WIDTH = 60;

const PrayerDay = ({ date, blocks }: PrayerDayProps) => {
  const wording = useWording();
  const { t, n, joined } = wording;
  const dayName = wording.date(date, "weekdayDayMonth");
  return (
    <View style={styles.row}>
      <Line aria-hidden style={styles.date}>
        <Label kind="strong">{n(Number(date.slice(8)))}</Label>
        <Label kind="caption" tone="soft">
          {wording.date(date, "weekdayShort")}
        </Label>
      </Line>
      {PRAYERS.map((prayer) => (
        <PrayerCell
          key={prayer}
          name={joined(t(`worship.${nameOnDay(prayer, date)}`), dayName)}
          block={blocks.find((block) => block.type === "prayer" && block.prayer === prayer)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  date: { width: DATE_WIDTH, columnGap: 6, rowGap: 0 },
});

// A mark builds every block anew, so rows are compared by what they show.
const lookOf = ({ date, blocks }: PrayerDayProps) =>
  JSON.stringify([date, blocks.map(({ key, state, completedAt, expiresAt }) => [key, state, completedAt, expiresAt])]);

export default memo(PrayerDay, (before, after) => lookOf(before) === lookOf(after));

/*
One row of the grid: a day and its five prayers.
*/
