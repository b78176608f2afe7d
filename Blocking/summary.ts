import type { Wording } from "../Language/wording";
import { aDayOn } from "../Timekeeping/days";
import { kindOf, type Rule } from "./kinds/kinds";

const appsInWords = ({ scope, appCount: count }: Rule, { t }: Wording) =>
  count ? t(`summary.${scope}`, { count }) : t(`summary.${scope}None`);

const daysOf = ({ days, ramadanOf }: Rule, { t, list, date }: Wording) =>
  days.length % 7
    ? t("summary.onDays", { days: list(days.map((day) => date(aDayOn(day), "weekday"))) })
    : t(ramadanOf ? "summary.inRamadan" : "summary.everyDay");

/** The whole rule in one plain sentence. */
export const summaryOf = (rule: Rule, wording: Wording): string => {
  const sentence = kindOf(rule).summary(
    rule,
    { apps: appsInWords(rule, wording), days: daysOf(rule, wording) },
    wording,
  );
  return rule.enabled
    ? sentence
    : wording.t("summary.whenOn", { sentence: sentence.replace(/^./, (first) => first.toLowerCase()) });
};

export const goalOf = (rule: Rule, wording: Wording): string => kindOf(rule).goal(rule, wording);

/*
A rule in words.
*/
