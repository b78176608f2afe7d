import { createSelector } from "@reduxjs/toolkit";

import { defaultsIn, trustIn } from "../../Timekeeping/countries";
import { DAY } from "../../Timekeeping/days";
import { moonQuestionOn } from "../../Timekeeping/moon";
import { hasAdjustments } from "../../Timekeeping/prayerTimes";
import { timetableFor } from "../../Timekeeping/timetable";
import { instantOf } from "../../Timekeeping/zone";
import type { RootState } from "../state";
import { selectCalculation, selectShownDay, selectTimetable } from "./timetable";

/** How far our suggestion can be trusted. Null once the user has chosen another method or tuned the times. */
export const selectTrust = ({ settings: { place, method, adjustments } }: RootState) =>
  place?.country && method === defaultsIn(place).method && !hasAdjustments(adjustments) ? trustIn(place) : null;

/** Why Home invites a comparison with the mosque, if it does. It waits a day after onboarding's invitation. */
export const selectReasonToCompare = (state: RootState) => {
  const { place, replacedDefault } = state.settings;
  if (!place || place.isCompared || replacedDefault) return null;
  const trust = Math.abs(state.clock.now - (place.invitedAt ?? 0)) < DAY ? null : selectTrust(state);
  return trust === "checked" ? null : trust;
};

/** A day's times under the default that an update replaced, and under the new one. */
export const selectChangeOfDefault = createSelector(
  [({ settings }: RootState) => settings, selectCalculation, ({ clock }: RootState) => clock.zone, selectShownDay],
  ({ place, replacedDefault }, calculation, zone, day) =>
    place &&
    replacedDefault && {
      method: calculation.method,
      before: timetableFor(place, zone, { ...calculation, ...replacedDefault })(day),
      now: timetableFor(place, zone, calculation)(day),
    },
);

/** From Maghrib, or six o'clock without a place, and all through a first day that the user has not confirmed. */
export const selectMoonQuestion = createSelector(
  [selectTimetable, ({ clock }: RootState) => clock, ({ settings }: RootState) => settings],
  (timetable, { now, today, zone }, { hijriOffset, moonAnswer }) => {
    const question = moonQuestionOn(today, hijriOffset, moonAnswer);
    if (!question || question.isShownAsBegun) return question;
    return now >= (timetable?.(today).maghrib ?? instantOf(zone, today, "18:00")) ? question : null;
  },
);

/*
What Home may have to ask about the user's own times and dates.
*/
