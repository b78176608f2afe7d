import type { Wording } from "../Language/wording";
import { PRAYERS } from "../Timekeeping/methods";
import { nameOnDay } from "../Timekeeping/timetable";
import type { Rule } from "./rule";
import type { BlockWindow } from "./windows";

export const ruleTitle = (rule: Rule, { t, list }: Wording): string => {
  if (rule.name) return rule.name;
  if (rule.type === "quran" && rule.scope === "allExcept") return t("worship.quranMode");
  if (rule.type !== "prayer") return t(`worship.${rule.type}`);
  return rule.prayers.length === PRAYERS.length
    ? t("worship.allPrayers")
    : list(rule.prayers.map((prayer) => t(`worship.${prayer}`)));
};

/** The worship that a block waits for: "Dhuhr", "Morning adhkar". */
export const worshipTitle = ({ type, prayer, date }: BlockWindow, { t }: Wording): string =>
  t(`worship.${prayer ? nameOnDay(prayer, date) : type}`);

/** A block under its rule's name, with the prayer where it has one. */
export const blockTitle = (window: BlockWindow, rule: Rule | undefined, wording: Wording): string => {
  const worship = worshipTitle(window, wording);
  if (window.prayer) return rule?.name ? wording.joined(rule.name, worship) : worship;
  return rule ? ruleTitle(rule, wording) : worship;
};

/*
What rules and their blocks are called, on screens, shields and reminders alike.
*/
