import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";

import { noteOf, windowOf } from "../../Blocking/journal";
import type { Rule } from "../../Blocking/kinds/kinds";
import { blockTitle } from "../../Blocking/titles";
import { isForPrayer, windowsOn, type BlockWindow } from "../../Blocking/windows";
import type { Wording } from "../../Language/wording";
import type { PlannedWindow, RuleTerms, ScheduledBlock, ShieldLook } from "../../Services/screenTime";
import { PALETTES } from "../../Theme";
import type { Day } from "../../Timekeeping/days";
import type { RootState } from "../state";
import { selectActive, selectUpcoming } from "./occurrences";
import { selectRuleContext, selectRulesById, selectWorkingRules } from "./rules";
import { selectWording } from "./wording";

export const RESERVE_DAYS = 90;

const termsOf = weakMapMemoize((rule: Rule): RuleTerms => ({
  ruleId: rule.id,
  token: rule.appSelectionToken,
  scope: rule.scope,
  blocksWebsites: rule.blocksWebsites,
  locksPhone: rule.locksPhone && rule.firmness === "firm",
  isQuiet: rule.type === "quiet",
}));

/** One "I prayed" settles a prayer for every rule, so the shield offers it only where no Firm rule shares the prayer. */
const toPlanned = (windows: BlockWindow[], rules: Map<string, Rule>, wording: Wording): PlannedWindow[] => {
  const firmnessOf = ({ ruleId }: BlockWindow) => rules.get(ruleId)?.firmness;
  return windows.map((window) => {
    const { id, ruleId, startsAt, expiresAt } = window;
    const planned = { id, ruleId, startsAt, expiresAt, title: blockTitle(window, wording), note: noteOf(window) };
    if (window.type !== "prayer" || firmnessOf(window) !== "gentle") return planned;
    const sharing = windows.filter((each) => isForPrayer(each, window));
    return sharing.some((each) => firmnessOf(each) === "firm")
      ? planned
      : { ...planned, prayed: { from: window.dueAt, ids: sharing.map((each) => each.id) } };
  });
};

export const selectScheduledBlocks = (state: RootState): ScheduledBlock[] => {
  const [rules, open] = [selectRulesById(state), [...selectActive(state), ...selectUpcoming(state)]];
  return toPlanned(open.map(windowOf), rules, selectWording(state)).flatMap((window) => {
    const rule = rules.get(window.ruleId);
    return rule ? { ...window, ...termsOf(rule) } : [];
  });
};

export const selectRuleTerms = (state: RootState): RuleTerms[] => selectWorkingRules(state).map(termsOf);

/** Gives a day's windows, working each day out once for as long as the rules stand. */
export const selectDayPlanner = createSelector(
  [selectWorkingRules, ({ rules }: RootState) => rules.pause, selectRuleContext, selectWording],
  (rules, pause, context, wording) => {
    const byId = new Map(rules.map((rule) => [rule.id, rule]));
    const known: Record<Day, PlannedWindow[]> = {};
    return (day: Day) =>
      (known[day] ??= toPlanned(
        rules.flatMap((rule) => windowsOn(rule, day, context, pause)),
        byId,
        wording,
      ));
  },
  { memoize: lruMemoize },
);

export const selectShieldLook = createSelector(
  [selectWording, ({ settings }: RootState) => settings.color, ({ alerts }: RootState) => alerts.coverage],
  ({ t }, color, warns): ShieldLook => ({
    color: PALETTES[color].base,
    generalTitle: t("shield.generalTitle"),
    separator: t("common.separator"),
    body: t("shield.body"),
    openButton: t("shield.open"),
    quietBody: t("shield.quietBody"),
    quietButton: t("shield.quietOpen"),
    ownAppBody: t("shield.ownApp"),
    closeButton: t("common.close"),
    prayedButton: t("completion.prayed"),
    notificationBody: t("shield.notification"),
    warning: warns ? { title: t("reminders.coverageTitle"), body: t("reminders.coverage") } : null,
  }),
);

/*
The plan in the form that Screen Time takes.
*/
