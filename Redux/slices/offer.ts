import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { subscribed } from "./subscription";

const initialState = {
  isOpen: false,
  ruleId: null as string | null, // the rule that met the free limit
};

export const offer = createSlice({
  name: "offer",
  initialState,
  reducers: {
    offerOpened: (_, { payload }: PayloadAction<string | null>) => ({ isOpen: true, ruleId: payload }),
    offerClosed: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(subscribed, () => initialState),
});

export const { offerOpened, offerClosed } = offer.actions;

/*
Whether the purchase sheet is showing. Not stored.
*/
