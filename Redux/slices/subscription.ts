import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const subscriptionSchema = z.object({ isSubscriber: z.boolean(), waitingRuleId: z.string().nullable() });

const initialState: z.infer<typeof subscriptionSchema> = {
  isSubscriber: false,
  waitingRuleId: null, // the rule to turn on if a purchase under way goes through
};

export const subscription = createSlice({
  name: "subscription",
  initialState,
  reducers: {
    purchaseAwaited: (state, { payload }: PayloadAction<string | null>) => {
      state.waitingRuleId = payload;
    },
    subscribed: (state) => {
      state.isSubscriber = true;
      state.waitingRuleId = null;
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
