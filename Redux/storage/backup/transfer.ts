import type { Rule } from "../../../Blocking/kinds/kinds";
import { isActive } from "../../../Blocking/occurrence";
import { hasVoidApps } from "../../../Blocking/rule";
import { subscriptionLapsed } from "../../slices/subscription";
import { dataErased, documentsReplaced, rootReducer, type RootState } from "../../state";
import { SLICE_NAMES, sliceOf, type Documents } from "../format";

/** Takes out what means nothing elsewhere: iOS's tokens for apps, the last location fix, and blocks that have not ended. */
export const withoutThisPhone = (state: RootState): RootState => {
  const { rules, settings, occurrences } = state;
  const withoutApps = (rule: Rule): Rule => {
    const first = rules.list.find(
      ({ appSelectionToken }) => appSelectionToken && appSelectionToken === rule.appSelectionToken,
    );
    return { ...rule, appSelectionToken: "", revocationsAtPick: 0, appsLike: first?.id ?? rule.appsLike ?? rule.id };
  };
  return {
    ...state,
    rules: { ...rules, list: rules.list.map(withoutApps) },
    settings: { ...settings, lastSeen: settings.lastSeen && { ...settings.lastSeen, fix: null } },
    occurrences: {
      ...occurrences,
      live: occurrences.live.flatMap((each) => (isActive(each) ? [] : { ...each, lifting: false })),
    },
  };
};

/** What this phone would hold after restoring these documents. Its access and subscription stay its own. */
export const restoredOn = (phone: RootState, documents: Documents): RootState => {
  const { access, subscription } = phone;
  const kept = SLICE_NAMES.filter((name) => sliceOf(name).onRestore === "keep").map((name) => [name, phone[name]]);
  const replaced = documentsReplaced({ ...documents, ...Object.fromEntries(kept) });
  const state = withoutThisPhone(rootReducer(rootReducer(phone, dataErased()), replaced));
  // Above the zero that a backup's rules have, which makes their apps void.
  const revocations = Math.max(1, access.revocations);

  const withOwnApps = (rule: Rule): Rule => {
    const own = phone.rules.list.find(({ id, scope }) => id === rule.id && scope === rule.scope);
    if (!own || hasVoidApps(own, access.revocations)) return rule;
    return {
      ...rule,
      appSelectionToken: own.appSelectionToken,
      appCount: own.appCount,
      revocationsAtPick: revocations,
    };
  };

  const restored: RootState = {
    ...state,
    access: { ...access, revocations },
    rules: { ...state.rules, list: state.rules.list.map(withOwnApps) },
    settings: { ...state.settings, isOnboarded: true },
    // What Screen Time has recorded so far belongs to the data that is being replaced.
    occurrences: { ...state.occurrences, journalFrom: phone.clock.now },
    recovery: { losses: {}, isJustRestored: true },
  };
  return subscription.isSubscriber
    ? restored
    : { ...restored, rules: rootReducer(restored, subscriptionLapsed()).rules };
};

/*
What changes in the data as it leaves one phone and arrives on another.
*/
