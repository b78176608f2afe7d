import { FIRMNESSES } from "./firmness";
import { kindOf, type Rule } from "./kinds/kinds";

const rank = ({ firmness }: Rule) => FIRMNESSES.indexOf(firmness);

/** Whether an edit, apart from its times, could make a running block easier. Selections are opaque, so any new one could. */
export const isWeaker = (edited: Rule, saved: Rule): boolean =>
  edited.type !== saved.type ||
  kindOf(saved).asksLess(edited, saved) ||
  rank(edited) < rank(saved) ||
  edited.scope !== saved.scope ||
  edited.appSelectionToken !== saved.appSelectionToken ||
  (saved.locksPhone && !edited.locksPhone) ||
  (saved.blocksWebsites && !edited.blocksWebsites);

/*
Which edits of a running rule need confirming.
*/
