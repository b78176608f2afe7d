import { createSelector } from "@reduxjs/toolkit";

import { addDays, daysFrom, type Day } from "../../Timekeeping/days";
import { hijriDateFor, MAX_HIJRI_OFFSET, RAMADAN } from "../../Timekeeping/hijri";
import { endOfRamadan } from "../../Timekeeping/months";
import { observanceOn } from "../../Timekeeping/observances";
import { comingRamadan, ramadanYearOn } from "../../Worship/ramadan";
import type { RootState } from "../state";
import { selectActiveRuleIds } from "./blocks";
import { selectEarliestDay, selectNow, selectToday } from "./clock";
import { selectPlanRule } from "./quranPortion";
import { selectRules } from "./rules";
import { selectTimetable } from "./timetable";

const LAST_TEN_FROM = 21;
/** How many days before Ramadan its set-up is offered. */
const NOTICE_DAYS = 7;

const selectOffset = ({ settings }: RootState) => settings.hijriOffset;

export const selectRamadanYear = (state: RootState): number => comingRamadan(state.clock.today, selectOffset(state));

export const selectEndOfRamadan = (state: RootState): Day => endOfRamadan(state.clock.today, selectOffset(state));

/** The rules that this year's set-up has made. */
export const selectRamadanRules = (state: RootState) => {
  const [plan, year] = [selectPlanRule(state), selectRamadanYear(state)];
  return {
    khatma: plan?.ramadanOf === year || state.khatma.finishBy === selectEndOfRamadan(state) ? plan : undefined,
    tarawih: selectRules(state).find(({ type, ramadanOf }) => type === "quiet" && ramadanOf === year),
  };
};

/** The end of suhoor through the night before a fast, and iftar through its day. `night` is set in the last ten. */
export const selectFast = createSelector(
  [selectTimetable, selectToday, selectNow, selectOffset],
  (timetable, today, now, offset) => {
    const day = timetable && daysFrom(addDays(today, -1), 3).find((each) => timetable(each).maghrib > now);
    if (!day || !ramadanYearOn(day, offset)) return undefined;
    const { fajr, maghrib } = timetable(day);
    const tonight = hijriDateFor(now < fajr ? day : addDays(day, 1), offset);
    return {
      ...(now < fajr ? ({ name: "suhoor", at: fajr } as const) : ({ name: "iftar", at: maghrib } as const)),
      night: tonight.month === RAMADAN && tonight.day >= LAST_TEN_FROM ? tonight.day : undefined,
    };
  },
);

export const selectEid = (state: RootState) => {
  const observance = observanceOn(hijriDateFor(state.clock.today, selectOffset(state)));
  return observance === "eidAlFitr" || observance === "eidAlAdha" ? observance : undefined;
};

export const selectIsRamadanNear = (state: RootState): boolean =>
  [0, NOTICE_DAYS].some((days) => ramadanYearOn(addDays(state.clock.today, days), selectOffset(state)));

/** The rules made for a Ramadan that is over, under any Hijri adjustment and even if the clock is set back. */
export const selectSpentRuleIds = (state: RootState): string[] => {
  const year = comingRamadan(selectEarliestDay(state), -MAX_HIJRI_OFFSET);
  return selectRules(state).flatMap(({ id, ramadanOf }) =>
    ramadanOf && ramadanOf < year && !selectActiveRuleIds(state).has(id) ? id : [],
  );
};

/*
What Ramadan and the Eids change on Home.
*/
