import { StyleSheet, View } from "react-native";
import PrayerCell from "./PrayerCell";
import { memo } from "react";

import { useAppDispatch } from "../../Redux/hooks";
import { selectDuePrayer, selectIsPrayed } from "../../Redux/selectors/prayers";
import { selectWording } from "../../Redux/selectors/wording";
import { markPrayers, unmarkPrayers } from "../../Redux/thunks/prayers";
import type { AppThunk } from "../../Redux/thunks/thunk";
import type { Day } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import { useWording } from "../Components/hooks/appContext";
import Label from "../Components/Ui/Label";
import Tap from "../Components/Ui/Tap";
import { showToast } from "../Components/Ui/Toasts";

/** What five targets leave of a 320-point phone. */
export const DATE_WIDTH = 60;

const markDay =
  (date: Day): AppThunk =>
  (dispatch, getState) => {
    const { t } = selectWording(getState());
    const unmarked = PRAYERS.map((prayer) => selectDuePrayer(getState(), date, prayer)).filter(
      (due) => !selectIsPrayed(getState(), due),
    );
    const undo = { label: t("common.undo"), onPress: () => dispatch(unmarkPrayers(unmarked)) };
    if (dispatch(markPrayers(unmarked))) showToast({ title: t("usage.dayMarked"), action: undo });
  };

const PrayerDay = ({ date }: { date: Day }) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t, n } = wording;
  return (
    <View style={styles.row}>
      <Tap
        aria-label={t("usage.markDay", { day: wording.date(date, "weekdayDayMonth") })}
        onPress={() => dispatch(markDay(date))}
        style={styles.date}
      >
        <Label kind="strong">{n(Number(date.slice(8)))}</Label>
        <Label kind="caption" tone="soft">
          {wording.date(date, "weekdayShort")}
        </Label>
      </Tap>
      {PRAYERS.map((prayer) => (
        <PrayerCell key={prayer} date={date} prayer={prayer} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  date: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    width: DATE_WIDTH,
    columnGap: 6,
  },
});

export default memo(PrayerDay);

/*
One row of the grid: a day, which a tap marks whole, and its five prayers.
*/
