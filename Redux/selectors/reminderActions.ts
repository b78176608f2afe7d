import { FIRMNESS } from "../../Blocking/firmness";
import type { Rule } from "../../Blocking/kinds/kinds";
import { isForPrayer } from "../../Blocking/windows";
import { REMINDER_ACTIONS, type ReminderAction } from "../../Services/reminders";
import type { DuePrayer } from "../../Worship/prayers";
import type { RootState } from "../state";
import { selectBlockFor, selectLater } from "./blocks";
import { knownWindowsOn } from "./memoize";
import { selectRuleContext, selectWorkingRules } from "./rules";

/** The buttons of a notification about a prayer that comes at this time. */
export const selectActionsAt = (state: RootState, due: DuePrayer, at: number): ReminderAction[] => {
  const [rules, context, block] = [selectWorkingRules(state), selectRuleContext(state), selectBlockFor(state, due)];
  const windowOf = (rule: Rule) =>
    rule.type === "prayer"
      ? knownWindowsOn(rule, due.date, context, state.rules.pause).find(
          (each) => isForPrayer(each, due) && at < each.expiresAt,
        )
      : undefined;
  const isOffered = {
    prayed: at >= due.dueAt && !rules.some((rule) => rule.firmness === "firm" && windowOf(rule)),
    later: block
      ? selectLater(state, block, at).minutes.length > 0
      : rules.some((rule) => FIRMNESS[rule.firmness].laters && (windowOf(rule)?.startsAt ?? Infinity) <= at),
  };
  return REMINDER_ACTIONS.filter((action) => isOffered[action]);
};

/*
What a prayer's firmness allows outside the app. One "I prayed" settles every rule, so one Firm rule withholds it.
*/
