import type { Wording } from "../Language/wording";
import { aDayOn } from "../Timekeeping/days";
import { PRAYERS } from "../Timekeeping/methods";
import type { Rule } from "./rule";

const appsOf = ({ scope, appCount: count }: Rule, { t }: Wording) =>
  count ? t(`summary.${scope}`, { count }) : t(`summary.${scope}None`);

const daysOf = ({ days }: Rule, { t, list, date }: Wording) =>
  days.length % 7
    ? t("summary.onDays", { days: list(days.map((day) => date(aDayOn(day), "weekday"))) })
    : t("summary.everyDay");

/** The whole rule in one plain sentence. */
export const summaryOf = (rule: Rule, wording: Wording): string => {
  const { t, list, duration, clock } = wording;
  const apps = appsOf(rule, wording);
  if (rule.type === "prayer") {
    const prayers =
      rule.prayers.length % PRAYERS.length
        ? list(rule.prayers.map((each) => t(`worship.${each}`)))
        : t("summary.eachPrayer");
    return rule.leadMinutes
      ? t("summary.beforePrayer", { apps, prayers, lead: duration(rule.leadMinutes) })
      : t("summary.atPrayer", { apps, prayers });
  }
  const start = rule.startTime
    ? t("summary.at", { time: clock(rule.startTime) })
    : t(rule.type === "morningAdhkar" ? "summary.afterFajr" : "summary.afterAsr");
  const reading =
    rule.type !== "quran"
      ? t(`summary.${rule.type}`)
      : rule.pageTarget === null
        ? t("summary.forTime", { time: duration(rule.durationMinutes || 1) })
        : t("summary.pages", { count: rule.pageTarget || 1 });
  return t("summary.untilRead", { apps, start, days: daysOf(rule, wording), reading });
};

/** What sets the rule apart in a list: "15 min before", "2 pages", "Short set". */
export const goalOf = (rule: Rule, { t }: Wording): string => {
  if (rule.type === "prayer")
    return rule.leadMinutes ? t("summary.lead", { count: rule.leadMinutes }) : t("summary.onTime");
  if (rule.type !== "quran") return t(`summary.${rule.adhkarSet}`);
  return rule.pageTarget
    ? t("summary.pageGoal", { count: rule.pageTarget })
    : t("summary.minuteGoal", { count: rule.durationMinutes ?? 0 });
};

/*
A rule in words.
*/
