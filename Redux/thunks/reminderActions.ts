import { isPostponed } from "../../Blocking/occurrence";
import type { ReminderAction } from "../../Services/reminders";
import { MINUTE } from "../../Timekeeping/days";
import { nameOnDay } from "../../Timekeeping/timetable";
import type { DuePrayer } from "../../Worship/prayers";
import { selectBlockFor, selectLater } from "../selectors/blocks";
import { selectIsPrayed } from "../selectors/prayers";
import { selectWording } from "../selectors/wording";
import { postponeBlock } from "./blocks";
import { markPrayers } from "./prayers";
import type { AppThunk } from "./thunk";

/** "Later" on a notification cannot ask for how long. */
const USUAL_LATER = 15;

/** Answers what to tell the user. A notification can be old, so its prayer's firmness is checked again. */
export const actOnReminder =
  (action: ReminderAction, due: DuePrayer): AppThunk<Promise<string | undefined>> =>
  async (dispatch, getState, { clock }) => {
    const [state, now] = [getState(), clock.now()];
    const [block, { t, time, date }] = [selectBlockFor(state, due), selectWording(state)];

    if (action === "prayed") {
      if (block?.firmness === "firm") return t("reminders.firm");
      dispatch(markPrayers([due]));
      if (!selectIsPrayed(getState(), due)) return undefined;
      const words = {
        prayer: t(`worship.${nameOnDay(due.prayer, due.date)}`),
        date: date(due.date, "weekdayDayMonth"),
      };
      return t(due.date === state.clock.today ? "reminders.marked" : "reminders.markedOn", words);
    }

    if (!block) return undefined;
    const minutes = selectLater(state, block, now).minutes.findLast((each) => each <= USUAL_LATER);
    if (!minutes) return isPostponed(block, now) ? undefined : t("reminders.noLater");
    try {
      await dispatch(postponeBlock(block, minutes));
      return block.firmness === "firm"
        ? t("completion.laterPartial")
        : t("reminders.openUntil", { time: time(now + minutes * MINUTE) });
    } catch {
      return t("completion.laterFailed");
    }
  };

/*
"I prayed" and "Later" on a notification. Each acts on that notification's own prayer, and on no other.
*/
