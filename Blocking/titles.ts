import type { Wording } from "../Language/wording";
import { kindOf, type Rule } from "./kinds/kinds";
import type { BlockWindow } from "./windows";

export const ruleTitle = (rule: Rule, wording: Wording): string => rule.name || kindOf(rule).title(rule, wording);

/** The worship that a block waits for: "Dhuhr", "Morning adhkar". */
export const worshipTitle = (window: BlockWindow, wording: Wording): string =>
  kindOf(window).worshipTitle(window, window.date, wording);

/** A block under its rule's name, with the prayer where it has one. */
export const blockTitle = (window: BlockWindow, wording: Wording): string =>
  window.type === "prayer"
    ? wording.joined(window.name, worshipTitle(window, wording))
    : window.name || worshipTitle(window, wording);

/*
What rules and their blocks are called, on screens, shields and reminders alike.
*/
