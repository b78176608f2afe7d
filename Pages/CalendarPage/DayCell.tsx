import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import type { CalendarDay } from "../../Timekeeping/months";
import { observanceOn } from "../../Timekeeping/observances";
import { usePalette, useWording } from "../Components/hooks/appContext";
import { useChosenLook } from "../Components/hooks/useChosenLook";
import Icon from "../Components/Ui/Icon";
import Label from "../Components/Ui/Label";
import Tap from "../Components/Ui/Tap";
import { SIGNS } from "./signs";
import { useSpokenDay } from "./useSpokenDay";

interface DayCellProps extends CalendarDay {
  isHijri: boolean;
  isToday: boolean;
  isChosen: boolean;
  hasTasks: boolean;
  /** It is the first or the last day of Ramadan in its row. */
  opensBand: boolean;
  closesBand: boolean;
  onPress: (date: Day) => void;
}

/** A seventh of the grid, in per cent, rounded down so that a week never wraps. */
export const COLUMN = 14.28;
const SIGN_SIZE = 10;

const DayCell = ({ isChosen, hasTasks, opensBand, closesBand, onPress, ...day }: DayCellProps) => {
  const { date, hijri, isHijri, isToday } = day;
  const { accent, base, raised } = usePalette();
  const { t, n, joined } = useWording();
  const look = useChosenLook();
  const observance = observanceOn(hijri);
  const sign = observance !== "ramadan" && observance;
  const gregorianDay = Number(date.slice(8));
  const label = joined(useSpokenDay(day), sign && t(`calendar.${sign}`), hasTasks && t("calendar.hasTasks"));

  return (
    <View
      style={[
        styles.place,
        observance === "ramadan" && { backgroundColor: raised },
        opensBand && styles.opens,
        closesBand && styles.closes,
      ]}
    >
      <Tap
        role="radio"
        aria-label={label}
        aria-checked={isChosen}
        onPress={() => onPress(date)}
        style={[styles.cell, look(isChosen, sign ? base : undefined), isToday && !isChosen && { borderColor: accent }]}
      >
        <Label kind="strong" maxFontSizeMultiplier={1.3} style={styles.primary}>
          {n(isHijri ? hijri.day : gregorianDay)}
        </Label>
        <Label
          kind="caption"
          tone={observance === "ramadan" ? "text" : "soft"}
          maxFontSizeMultiplier={1.3}
          style={styles.secondary}
        >
          {n(isHijri ? gregorianDay : hijri.day)}
        </Label>
        {(sign || hasTasks) && (
          <View style={styles.signs}>
            {sign && <Icon name={SIGNS[sign]} size={SIGN_SIZE} />}
            {hasTasks && <Icon name={SIGNS.hasTasks} size={SIGN_SIZE} tone="soft" />}
          </View>
        )}
      </Tap>
    </View>
  );
};

const styles = StyleSheet.create({
  place: { width: `${COLUMN}%`, marginVertical: 1 },
  opens: { borderTopStartRadius: RADIUS.field, borderBottomStartRadius: RADIUS.field },
  closes: { borderTopEndRadius: RADIUS.field, borderBottomEndRadius: RADIUS.field },
  cell: { alignItems: "center", paddingTop: 2, paddingBottom: SIGN_SIZE + 1, borderRadius: RADIUS.field },
  primary: { lineHeight: 22 },
  secondary: { lineHeight: 15 },
  signs: { position: "absolute", bottom: 1, flexDirection: "row", gap: 2 },
});

export default memo(DayCell);

/*
One day of the month: the primary date over the other, and the signs of its observance and its tasks. The days of Ramadan
join into a band.
*/
