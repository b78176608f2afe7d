import { createSelector } from "@reduxjs/toolkit";

import { FIRMNESS } from "../../Blocking/firmness";
import { isActive } from "../../Blocking/occurrence";
import { isPausedOn } from "../../Blocking/pause";
import { isForPrayer, windowsOn } from "../../Blocking/windows";
import { addDays, daysFrom, type ClockTime, type Day } from "../../Timekeeping/days";
import { PRAYERS, type Prayer } from "../../Timekeeping/methods";
import { instantOf } from "../../Timekeeping/zone";
import { COMBINES_WITH, endOfPrayer, isSamePrayer, type DuePrayer, type Mark } from "../../Worship/prayers";
import type { RootState } from "../state";
import { selectNow, selectToday } from "./clock";
import { selectRuleContext, selectWorkingRules } from "./rules";
import { selectLocalTimes } from "./timetable";

const WITHOUT_PLACE: Record<Prayer, ClockTime> = {
  fajr: "03:00",
  dhuhr: "11:30",
  asr: "14:00",
  maghrib: "16:00",
  isha: "17:30",
};

export const selectMark = ({ prayers }: Pick<RootState, "prayers">, due: DuePrayer): Mark | undefined =>
  prayers.days[due.date]?.find((mark) => isSamePrayer(mark, due));

export const selectIsPrayed = (state: Pick<RootState, "prayers">, due: DuePrayer): boolean => {
  const mark = selectMark(state, due);
  return !!mark && !mark.isPutOff;
};

/** A day's prayer where the user is now. One whose time is over keeps the time of its mark, wherever that was made. */
export const selectDuePrayer = (state: RootState, date: Day, prayer: Prayer): DuePrayer => {
  const { zone, timetable } = selectLocalTimes(state);
  const isOver = !timetable || endOfPrayer(timetable, date, prayer) <= state.clock.now;
  const marked = isOver ? state.prayers.days[date]?.findLast((mark) => mark.prayer === prayer) : undefined;
  return {
    date,
    prayer,
    dueAt: marked?.dueAt ?? timetable?.(date)[prayer] ?? instantOf(zone, date, WITHOUT_PLACE[prayer]),
  };
};

/** The earlier prayer that was put off to be combined with this one. */
export const selectPutOffFor = (state: RootState, { date, prayer }: DuePrayer): DuePrayer | undefined => {
  const mark = state.prayers.days[date]?.find((each) => each.isPutOff && COMBINES_WITH[each.prayer] === prayer);
  return mark && { date, prayer: mark.prayer, dueAt: mark.dueAt };
};

/** When a prayer can be marked: at its start, or a little after if a Firm rule has it. */
export const selectMarkableAt = (state: RootState, due: DuePrayer): number => {
  const firm = selectWorkingRules(state).filter(({ type, firmness }) => type === "prayer" && firmness === "firm");
  const windows = firm.flatMap((rule) => [
    ...windowsOn(rule, due.date, selectRuleContext(state), state.rules.pause),
    ...state.occurrences.live.filter((each) => each.ruleId === rule.id && isActive(each)),
  ]);
  return Math.max(
    due.dueAt,
    ...windows.flatMap((each) => (isForPrayer(each, due) ? each.dueAt + FIRMNESS.firm.prayedAfter : [])),
  );
};

/** The prayer whose time it is. There is none from sunrise to Dhuhr. */
export const selectCurrentPrayer = createSelector(
  [selectLocalTimes, selectToday, selectNow],
  ({ timetable }, today, now) =>
    timetable
      ? daysFrom(addDays(today, -1), 3)
          .flatMap((date) =>
            PRAYERS.map((prayer) => ({
              date,
              prayer,
              dueAt: timetable(date)[prayer],
              endsAt: endOfPrayer(timetable, date, prayer),
            })),
          )
          .find(({ dueAt, endsAt }) => dueAt <= now && now < endsAt)
      : undefined,
);

/** The current prayer, unless it is marked, put off or paused. */
export const selectOwedPrayer = (state: RootState) => {
  const current = selectCurrentPrayer(state);
  return current && !selectMark(state, current) && !isPausedOn(state.rules.pause, "prayer", current.date)
    ? current
    : undefined;
};

/*
Which prayers are marked, and which is owed.
*/
