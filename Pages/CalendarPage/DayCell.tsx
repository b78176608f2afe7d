import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, TARGET } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import type { CalendarDay } from "../../Timekeeping/months";
import { observanceOn } from "../../Timekeeping/observances";
import { usePalette, useWording } from "../Components/hooks";
import Icon from "../Components/Icon";
import Label from "../Components/Label";
import Tap from "../Components/Tap";
import { SIGNS } from "./signs";

interface DayCellProps extends CalendarDay {
  isHijri: boolean;
  isToday: boolean;
  isChosen: boolean;
  hasTasks: boolean;
  onPress: (date: Day) => void;
}

const DayCell = ({ date, hijri, isHijri, isToday, isChosen, hasTasks, onPress }: DayCellProps) => {
  const { accent, base } = usePalette();
  const wording = useWording();
  const { t, n, joined } = wording;
  const observance = observanceOn(hijri);
  const gregorianDay = Number(date.slice(8));
  const dates = [wording.date(date, "weekdayDayMonth"), wording.hijri(hijri)];
  const label = joined(
    isToday && t("tasks.today"),
    ...(isHijri ? dates.reverse() : dates),
    observance && observance !== "ramadan" && t(`calendar.${observance}`),
    hasTasks && t("calendar.hasTasks"),
  );

  return (
    <Tap
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        { backgroundColor: isChosen ? accent : observance && base },
        isToday && { borderColor: accent },
      ]}
    >
      <Label kind="strong" tone={isChosen ? "deep" : "text"} maxFontSizeMultiplier={2} style={styles.primary}>
        {n(isHijri ? hijri.day : gregorianDay)}
      </Label>
      <Label kind="caption" tone={isChosen ? "deep" : "soft"} maxFontSizeMultiplier={2} style={styles.secondary}>
        {n(isHijri ? gregorianDay : hijri.day)}
      </Label>
      <View style={styles.signs}>
        {observance && <Icon name={SIGNS[observance]} size={SIGN_SIZE} tone={isChosen ? "deep" : "text"} />}
        {hasTasks && <Icon name={SIGNS.hasTasks} size={SIGN_SIZE} tone={isChosen ? "deep" : "soft"} />}
      </View>
    </Tap>
  );
};

const SIGN_SIZE = 10;

const styles = StyleSheet.create({
  cell: {
    width: TARGET,
    alignItems: "center",
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.field,
  },
  primary: { lineHeight: 22 },
  secondary: { lineHeight: 15 },
  signs: { flexDirection: "row", alignItems: "center", gap: 2, height: SIGN_SIZE + 1 },
});

export default memo(DayCell);

/*
One day of the month: the primary date over the other, and the signs of its observance and its tasks.
*/
