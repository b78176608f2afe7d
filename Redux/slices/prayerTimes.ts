import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { TIME_NAMES } from "../../Timekeeping/methods";

const at = z.number();

export const prayerTimesSchema = z.object({
  inputs: z.string(),
  days: z.record(
    z.iso.date(),
    z.object({
      fajr: at,
      sunrise: at,
      dhuhr: at,
      asr: at,
      maghrib: at,
      isha: at,
      estimated: z.array(z.enum(TIME_NAMES)),
      ramadanIsha: z.boolean(),
    }),
  ),
});

type PrayerTimesState = z.infer<typeof prayerTimesSchema>;

const initialState: PrayerTimesState = {
  inputs: "", // everything the days were computed from; they are ignored once it differs
  days: {},
};

export const prayerTimes = createSlice({
  name: "prayerTimes",
  initialState,
  reducers: { prayerTimesCached: (_, { payload }: PayloadAction<PrayerTimesState>) => payload },
});

export const { prayerTimesCached } = prayerTimes.actions;

/*
Seven days of prayer times.
*/
