import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { DIGITS } from "../../Language/numbers";
import { LANGUAGES } from "../../Language/wording";
import { APP_COLORS, APPEARANCES, READING_SIZE } from "../../Theme";
import { MAX_HIJRI_OFFSET } from "../../Timekeeping/hijri";
import { ANGLES, ASR_SCHOOLS, MAX_ADJUSTMENT, METHODS, NIGHT_RULES, TIME_NAMES } from "../../Timekeeping/methods";

const angle = z.number().min(ANGLES.min).max(ANGLES.max);
const coordinates = z.object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) });

const savedPlace = coordinates.extend({
  cityName: z.string(),
  /** Absent where the user typed the name. */
  names: z.object({ ar: z.string(), en: z.string() }).optional(),
  country: z.string().optional(),
  state: z.string().optional(),
  neighbours: z.array(z.string()).optional(),
  height: z.number().min(0).max(9000).optional(),
  zone: z.string().optional(),
  /** The user has said that these are their mosque's times. */
  isCompared: z.boolean().optional(),
  /** When onboarding invited that comparison. */
  invitedAt: z.number().optional(),
});
const tuning = z.object({
  method: z.enum(METHODS),
  isMethodLocal: z.boolean().default(false),
  asrSchool: z.enum(ASR_SCHOOLS),
  nightRule: z.enum(NIGHT_RULES),
  customAngles: z.object({ fajrAngle: angle, ishaAngle: angle }),
  adjustments: z.partialRecord(z.enum(TIME_NAMES), z.int().min(-MAX_ADJUSTMENT).max(MAX_ADJUSTMENT)),
});

export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  language: z.enum(LANGUAGES).nullable(),
  digits: z.enum(DIGITS).nullable(),
  color: z.enum(APP_COLORS),
  appearance: z.enum(APPEARANCES).default("phone"),
  nightSwitch: z.object({ isNight: z.boolean(), at: z.number() }).optional(),
  readingSize: z.number().positive(),
  place: savedPlace.nullable(),
  lastSeen: z.object({ zone: z.string(), fix: coordinates.nullable(), on: z.iso.date().optional() }).nullable(),
  ...tuning.shape,
  tunedPlaces: z.array(coordinates.extend({ country: z.string(), tuning })).default([]),
  hasFirstDefaults: z.boolean().default(false),
  replacedDefault: tuning.pick({ method: true, asrSchool: true }).nullable().default(null),
  moonAnswer: z.object({ on: z.iso.date(), hasBegun: z.boolean() }).nullable().default(null),
  hijriOffset: z.int().min(-MAX_HIJRI_OFFSET).max(MAX_HIJRI_OFFSET),
  isHijriPrimary: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SavedPlace = NonNullable<Settings["place"]>;
export type Tuning = z.infer<typeof tuning>;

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
  isMethodLocal: false, // it was matched to a mosque here, so it does not travel with the user
  asrSchool: "standard",
  nightRule: "angle",
  customAngles: { fajrAngle: 18, ishaAngle: 17 },
  adjustments: {}, // minutes
  tunedPlaces: [], // what the user had set in the places that they left, latest first
  hasFirstDefaults: false, // stored in format 1, and not yet compared with today's defaults
  replacedDefault: null, // until the user has been told of it
  moonAnswer: null,
  hijriOffset: 0,
  isHijriPrimary: false,
};

export const settings = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, payload);
      const [{ place }, { language }] = [state, payload];
      if (language && place?.names) state.place = { ...place, cityName: place.names[language] };
    },
  },
});

export const { settingsChanged } = settings.actions;

/*
What the user chose in Onboarding and Settings.
*/
