import type { Entitlement, PurchaseOutcome } from "../../Services/purchases";
import { purchaseAwaited, subscribed, subscriptionLapsed } from "../slices/subscription";
import { saveRule } from "./rules";
import type { AppThunk } from "./thunk";

export const applyEntitlement =
  (entitlement: Entitlement): AppThunk =>
  (dispatch, getState) => {
    if (entitlement === "lapsed") dispatch(subscriptionLapsed());
    if (entitlement !== "active") return;
    const { rules, offer, subscription } = getState();
    const waiting = rules.list.find(({ id }) => id === (offer.ruleId ?? subscription.waitingRuleId));
    dispatch(subscribed());
    // Ramadan's set-up makes its rules together.
    const prompting = rules.list.filter(
      (rule) => rule === waiting || (!!rule.ramadanOf && rule.ramadanOf === waiting?.ramadanOf),
    );
    for (const rule of prompting) dispatch(saveRule({ ...rule, enabled: true }));
  };

/** Rejects when the store is unreachable or refuses. */
export const buy =
  (productId: string): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, getState, { purchases, clock }) => {
    const { ruleId } = getState().offer;
    const outcome = await purchases.purchase(productId);
    if (outcome === "purchased" || outcome === "pending") dispatch(purchaseAwaited({ ruleId, at: clock.now() }));
    if (outcome === "purchased") dispatch(applyEntitlement("active"));
    return outcome;
  };

/** Answers whether there was a subscription to restore. Rejects when the store is unreachable or refuses. */
export const restorePurchases =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { purchases }) => {
    const entitlement = await purchases.restore();
    dispatch(applyEntitlement(entitlement));
    return entitlement === "active";
  };

/*
Buying, restoring and losing the subscription.
*/
