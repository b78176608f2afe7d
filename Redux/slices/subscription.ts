import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const subscriptionSchema = z.object({
  isSubscriber: z.boolean(),
  waitingRuleId: z.string().nullable(),
  /** When a purchase was left waiting for approval. */
  pendingSince: z.number().optional(),
});

const initialState: z.infer<typeof subscriptionSchema> = {
  isSubscriber: false,
  waitingRuleId: null, // the rule to turn on if a purchase under way goes through
};

export const subscription = createSlice({
  name: "subscription",
  initialState,
  reducers: {
    purchaseAwaited: (state, { payload }: PayloadAction<{ ruleId: string | null; at: number }>) => {
      state.waitingRuleId = payload.ruleId ?? state.waitingRuleId;
      state.pendingSince = payload.at;
    },
    subscribed: (state) => {
      state.isSubscriber = true;
      state.waitingRuleId = null;
      delete state.pendingSince;
    },
    subscriptionLapsed: (state) => {
      state.isSubscriber = false;
    },
  },
});

export const { purchaseAwaited, subscribed, subscriptionLapsed } = subscription.actions;

/*
What the App Store last said of the subscription.
*/
