import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import type { CalendarDay } from "../../Timekeeping/months";
import { observanceOn } from "../../Timekeeping/observances";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Icon from "../Components/Ui/Icon";
import Label from "../Components/Ui/Label";
import Tap from "../Components/Ui/Tap";
import { SIGNS } from "./signs";

interface DayCellProps extends CalendarDay {
  isHijri: boolean;
  isToday: boolean;
  isChosen: boolean;
  hasTasks: boolean;
  onPress: (date: Day) => void;
}

/** A seventh of the grid, in per cent, rounded down so that a week never wraps. */
export const COLUMN = 14.28;
const SIGN_SIZE = 10;

const SteadyLabel = memo(Label);

const DayCell = ({ date, hijri, isHijri, isToday, isChosen, hasTasks, onPress }: DayCellProps) => {
  const { accent, base, sheet } = usePalette();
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
        { backgroundColor: isChosen ? accent : observance && base, borderColor: isToday ? accent : sheet },
      ]}
    >
      <SteadyLabel kind="strong" tone={isChosen ? "deep" : "text"} maxFontSizeMultiplier={1.3} style={styles.primary}>
        {n(isHijri ? hijri.day : gregorianDay)}
      </SteadyLabel>
      <Label kind="caption" tone={isChosen ? "deep" : "soft"} maxFontSizeMultiplier={1.3} style={styles.secondary}>
        {n(isHijri ? gregorianDay : hijri.day)}
      </Label>
      {(observance || hasTasks) && (
        <View style={styles.signs}>
          {observance && <Icon name={SIGNS[observance]} size={SIGN_SIZE} tone={isChosen ? "deep" : "text"} />}
          {hasTasks && <Icon name={SIGNS.hasTasks} size={SIGN_SIZE} tone={isChosen ? "deep" : "soft"} />}
        </View>
      )}
    </Tap>
  );
};

const styles = StyleSheet.create({
  cell: {
    alignItems: "center",
    width: `${COLUMN}%`,
    paddingBottom: SIGN_SIZE + 3,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
  primary: { lineHeight: 22 },
  secondary: { lineHeight: 15 },
  signs: { position: "absolute", bottom: 2, flexDirection: "row", gap: 2 },
});

export default memo(DayCell);

/*
One day of the month: the primary date over the other, and the signs of its observance and its tasks.
*/
