import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { DIGITS } from "../../Language/numbers";
import { LANGUAGES } from "../../Language/wording";
import { APP_COLORS, APPEARANCES, READING_SIZE } from "../../Theme";
import { ASR_SCHOOLS, METHODS, NIGHT_RULES, TIME_NAMES } from "../../Timekeeping/methods";

export const MAX_ADJUSTMENT = 30;
export const MAX_HIJRI_OFFSET = 2;
export const ANGLES = { min: 9, max: 21 };

const angle = z.number().min(ANGLES.min).max(ANGLES.max);
const coordinates = z.object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) });

export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  language: z.enum(LANGUAGES).nullable(),
  digits: z.enum(DIGITS).nullable(),
  color: z.enum(APP_COLORS),
  appearance: z.enum(APPEARANCES).default("phone"),
  appearanceBeforeSwitch: z.enum(APPEARANCES).optional(),
  readingSize: z.number().positive(),
  place: coordinates.extend({ cityName: z.string() }).nullable(),
  lastSeen: z.object({ zone: z.string(), fix: coordinates.nullable() }).nullable(),
  method: z.enum(METHODS),
  asrSchool: z.enum(ASR_SCHOOLS),
  nightRule: z.enum(NIGHT_RULES),
  customAngles: z.object({ fajrAngle: angle, ishaAngle: angle }),
  adjustments: z.partialRecord(z.enum(TIME_NAMES), z.int().min(-MAX_ADJUSTMENT).max(MAX_ADJUSTMENT)),
  hijriOffset: z.int().min(-MAX_HIJRI_OFFSET).max(MAX_HIJRI_OFFSET),
  isHijriPrimary: z.boolean(),
  reminders: z.object({ prayers: z.boolean(), blocks: z.boolean(), tasks: z.boolean(), coverage: z.boolean() }),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SavedPlace = NonNullable<Settings["place"]>;

const initialState: Settings = {
  isOnboarded: false,
  language: null, // until chosen, the one whose direction the app started in
  digits: null, // the language's own
  color: "teal",
  appearance: "phone",
  readingSize: READING_SIZE.initial,
  place: null,
  lastSeen: null, // where the phone was when the user last chose or kept the place
  method: "MWL",
  asrSchool: "standard",
  nightRule: "angle",
  customAngles: { fajrAngle: 18, ishaAngle: 17 },
  adjustments: {}, // minutes
  hijriOffset: 0,
  isHijriPrimary: false,
  reminders: { prayers: true, blocks: true, tasks: true, coverage: true },
};

export const settings = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { settingsChanged } = settings.actions;

/*
What the user chose in Onboarding and Settings.
*/
