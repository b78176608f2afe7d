import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { ruleSchema, type Rule } from "../../Blocking/kinds/kinds";
import { FREE_RULES, pauseSchema, type Pause } from "../../Blocking/rule";
import { subscriptionLapsed } from "./subscription";

export const rulesSchema = z.object({
  list: z.array(ruleSchema),
  pause: pauseSchema.nullable(),
  lapsedIds: z.array(z.string()),
});

const initialState: z.infer<typeof rulesSchema> = {
  list: [], // oldest first
  pause: null,
  lapsedIds: [], // turned off by a lapsed subscription, until the user has been told
};

export const rules = createSlice({
  name: "rules",
  initialState,
  reducers: {
    ruleSaved: ({ list }, { payload }: PayloadAction<Rule>) => {
      const index = list.findIndex(({ id }) => id === payload.id);
      list[index < 0 ? list.length : index] = payload;
    },
    ruleDeleted: (state, { payload }: PayloadAction<string>) => {
      state.list = state.list.filter(({ id }) => id !== payload);
    },
    pauseChanged: (state, { payload }: PayloadAction<Pause | null>) => {
      state.pause = payload;
    },
    lapseAcknowledged: (state) => {
      state.lapsedIds = [];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(subscriptionLapsed, ({ list, lapsedIds }) => {
      for (const rule of list.filter(({ enabled }) => enabled).slice(FREE_RULES)) {
        rule.enabled = false;
        lapsedIds.push(rule.id);
      }
    }),
});

export const { ruleSaved, ruleDeleted, pauseChanged, lapseAcknowledged } = rules.actions;

/*
The user's blocking rules, and the pause that can hold them.
*/
