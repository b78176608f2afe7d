import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { LIMITS } from "../../Blocking/kinds/kind";
import { ruleSchema, type Rule } from "../../Blocking/kinds/kinds";
import { pauseSchema, type Pause } from "../../Blocking/pause";
import { FREE_RULES } from "../../Blocking/rule";
import { addDays, daysBetween, type Day } from "../../Timekeeping/days";
import { subscribed, subscriptionLapsed } from "./subscription";
import { clockCaughtUp, clockCorrected } from "./timeline";

export const rulesSchema = z.object({
  list: z.array(ruleSchema),
  pause: pauseSchema.nullable(),
  lapsedIds: z.array(z.string()),
  isLapseTold: z.boolean().default(false),
});

const initialState: z.infer<typeof rulesSchema> = {
  list: [], // oldest first
  pause: null,
  lapsedIds: [], // turned off by a lapsed subscription, and waiting for its return
  isLapseTold: false,
};

const redate = (pause: Pause, madeOn: Day) => {
  pause.endsOn &&= addDays(madeOn, daysBetween(pause.madeOn, pause.endsOn));
  pause.madeOn = madeOn;
};

export const rules = createSlice({
  name: "rules",
  initialState,
  reducers: {
    ruleSaved: (state, { payload }: PayloadAction<Rule>) => {
      const { list, lapsedIds } = state;
      if (payload.enabled && lapsedIds.includes(payload.id))
        state.lapsedIds = lapsedIds.filter((id) => id !== payload.id);
      const index = list.findIndex(({ id }) => id === payload.id);
      list[index < 0 ? list.length : index] = payload;
    },
    pauseChanged: (state, { payload }: PayloadAction<Pause | null>) => {
      state.pause = payload;
    },
    lapseAcknowledged: (state) => {
      state.isLapseTold = true;
    },
    rulesDeleted: (state, { payload: ids }: PayloadAction<string[]>) => {
      state.list = state.list.filter(({ id }) => !ids.includes(id));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(subscriptionLapsed, (state) => {
        for (const rule of state.list.filter(({ enabled }) => enabled).slice(FREE_RULES)) {
          rule.enabled = state.isLapseTold = false;
          state.lapsedIds.push(rule.id);
        }
      })
      .addCase(subscribed, ({ list, lapsedIds }) => {
        const room = Math.max(0, LIMITS.enabledRules - list.filter(({ enabled }) => enabled).length);
        for (const rule of list.filter(({ id }) => lapsedIds.includes(id)).slice(0, room)) rule.enabled = true;
        lapsedIds.length = 0;
      })
      .addCase(clockCorrected, ({ pause }, { payload: { today } }) => {
        if (pause && pause.madeOn > today) redate(pause, today);
      })
      .addCase(clockCaughtUp, ({ pause }, { payload: { today, behindSince } }) => {
        if (pause?.behindSince === behindSince) redate(pause, today);
      }),
});

export const { ruleSaved, pauseChanged, lapseAcknowledged, rulesDeleted } = rules.actions;

/*
The user's blocking rules, and the pause that can hold them.
*/
