import { createSelector } from "@reduxjs/toolkit";

import { isOpen } from "../../Blocking/occurrence";
import { HORIZON } from "../../Blocking/plan";
import { blockTitle } from "../../Blocking/titles";
import { windowsBetween } from "../../Blocking/windows";
import type { ScheduledBlock, ShieldLook } from "../../Services/screenTime";
import { PALETTES } from "../../Theme";
import { addDays, DAY } from "../../Timekeeping/days";
import { startOfDay } from "../../Timekeeping/zone";
import type { RootState } from "../state";
import { selectRulesById, selectWorkingRules } from "./rules";
import { selectLocalTimes, selectNextPrayer } from "./timetable";
import { selectWording } from "./wording";

export const selectWindows = (state: RootState, from = state.clock.now, length = HORIZON) =>
  windowsBetween(selectWorkingRules(state), state.rules.pause, selectLocalTimes(state), from, from + length);

export const selectScheduledBlocks = (state: RootState): ScheduledBlock[] =>
  state.occurrences.live.filter(isOpen).flatMap((occurrence) => {
    const { id, ruleId, startsAt, expiresAt } = occurrence;
    const rule = selectRulesById(state).get(ruleId);
    const title = blockTitle(occurrence, rule, selectWording(state));
    return rule ? [{ id, ruleId, startsAt, expiresAt, token: rule.appSelectionToken, scope: rule.scope, title }] : [];
  });

export const selectShieldLook = (state: RootState): ShieldLook => {
  const { t } = selectWording(state);
  return {
    color: PALETTES[state.settings.color].base,
    generalTitle: t("shield.generalTitle"),
    separator: t("common.separator"),
    body: t("shield.body"),
    openButton: t("shield.open"),
    closeButton: t("common.close"),
    notificationBody: t("shield.notification"),
  };
};

/** When the first block that Screen Time does not hold is due to start. Undefined if there is none to come. */
export const selectCoverageEnd = (state: RootState): number | undefined => {
  const { occurrences, clock } = state;
  const planEnd = clock.now + HORIZON;
  const first =
    occurrences.live.find((each) => each.state === "scheduled" && each.handedAt === null) ??
    selectWindows(state, planEnd, 7 * DAY).find(({ startsAt }) => startsAt >= planEnd);
  return first?.startsAt;
};

/** The next moment at which anything starts, ends or is due. */
export const selectNextBoundary = createSelector(
  [
    ({ clock }: RootState) => clock,
    ({ occurrences }: RootState) => occurrences.live,
    ({ rules }: RootState) => rules.pause?.until,
    ({ sync }: RootState) => sync.retryAt,
    selectNextPrayer,
  ],
  ({ now, zone, today }, live, pauseEnd, retryAt, nextPrayer) => {
    const edges = live.flatMap(({ startsAt, dueAt, expiresAt }) => [startsAt, dueAt, expiresAt]);
    const moments = [...edges, startOfDay(zone, addDays(today, 1)), pauseEnd ?? 0, retryAt, nextPrayer?.at ?? 0];
    return Math.min(...moments.filter((at) => at > now));
  },
);

/*
The plan: what should block in the next 48 hours, in the form that Screen Time takes.
*/
