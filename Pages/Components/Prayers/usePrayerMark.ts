import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectDuePrayer, selectIsPrayed, selectMark, selectMarkableAt } from "../../../Redux/selectors/prayers";
import { selectWording } from "../../../Redux/selectors/wording";
import { markPrayers, unmarkPrayers } from "../../../Redux/thunks/prayers";
import type { AppThunk } from "../../../Redux/thunks/thunk";
import type { Day } from "../../../Timekeeping/days";
import type { Prayer } from "../../../Timekeeping/methods";
import type { DuePrayer } from "../../../Worship/prayers";
import { showToast } from "../Ui/Toasts";

export type PrayerStanding = "prayed" | "putOff" | "unmarked" | "coming";

export const usePrayerMark = (date: Day, prayer: Prayer) => {
  const dispatch = useAppDispatch();
  const standing = useAppSelector((state): PrayerStanding => {
    const due = selectDuePrayer(state, date, prayer);
    const mark = selectMark(state, due);
    return mark ? (mark.isPutOff ? "putOff" : "prayed") : due.dueAt <= state.clock.now ? "unmarked" : "coming";
  });
  const toggle = () => dispatch((_, getState) => dispatch(toggleMark(selectDuePrayer(getState(), date, prayer))));
  return { standing, toggle };
};

export const toggleMark =
  (due: DuePrayer): AppThunk =>
  (dispatch, getState, { haptics }) => {
    const { t, time } = selectWording(getState());
    if (selectIsPrayed(getState(), due)) dispatch(unmarkPrayers([due]));
    else if (!dispatch(markPrayers([due]))) {
      showToast({
        icon: "timer-sand",
        title: t("completion.firmWait", { time: time(selectMarkableAt(getState(), due)) }),
      });
    }
    haptics.tap();
  };

/*
How one prayer stands, and the tap that marks it or takes the mark back.
*/
