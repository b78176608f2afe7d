import type { Wording } from "../Language/wording";
import { aDayOn } from "../Timekeeping/days";
import { kindOf, type Rule } from "./kinds/kinds";

const appsOf = ({ scope, appCount: count }: Rule, { t }: Wording) =>
  count ? t(`summary.${scope}`, { count }) : t(`summary.${scope}None`);

const daysOf = ({ days }: Rule, { t, list, date }: Wording) =>
  days.length % 7
    ? t("summary.onDays", { days: list(days.map((day) => date(aDayOn(day), "weekday"))) })
    : t("summary.everyDay");

/** The whole rule in one plain sentence. */
export const summaryOf = (rule: Rule, wording: Wording): string =>
  kindOf(rule).summary(rule, { apps: appsOf(rule, wording), days: daysOf(rule, wording) }, wording);

export const goalOf = (rule: Rule, wording: Wording): string => kindOf(rule).goal(rule, wording);

/*
A rule in words.
*/
