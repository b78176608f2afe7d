import { DAY } from "../../Timekeeping/days";
import type { RootState } from "../state";

/** The store says nothing when a request is declined, and Ask to Buy drops one after a day. */
export const selectIsPurchasePending = ({ subscription: { pendingSince }, clock }: RootState) =>
  pendingSince !== undefined && clock.now < pendingSince + DAY;

/*
Whether a purchase is still waiting for approval.
*/
