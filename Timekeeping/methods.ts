import { diyanetLimits } from "./diyanet";
import { londonTwilight, moonsightingTwilight, moscowLimits, tatarstanLimits, type TwilightRule } from "./twilight";

export const PRAYERS = ["fajr", "dhuhr", "asr", "maghrib", "isha"] as const;
export const TIME_NAMES = ["fajr", "sunrise", "dhuhr", "asr", "maghrib", "isha"] as const;
export const ASR_SCHOOLS = ["standard", "hanafi"] as const;
export const NIGHT_RULES = ["angle", "seventh", "half"] as const;
/** The user's own minutes and angles stay within these. */
export const MAX_ADJUSTMENT = 30;
export const ANGLES = { min: 9, max: 21 };

export type Prayer = (typeof PRAYERS)[number];
export type TimeName = (typeof TIME_NAMES)[number];
export type AsrSchool = (typeof ASR_SCHOOLS)[number];
export type NightRule = (typeof NIGHT_RULES)[number];

interface Convention {
  fajrAngle: number;
  /** 0 where Isha is an interval after Maghrib. */
  ishaAngle: number;
  ishaMinutes?: number;
  ramadanIshaMinutes?: number;
  /** Maghrib waits until the sun is this far below the horizon. */
  maghribAngle?: number;
  /** The degrees by which the horizon is lowered for a town at this height. */
  dip?: (metres: number) => number;
  /** Fajr and Isha where they are not given by an angle. */
  twilight?: TwilightRule;
  /** The publisher's own earliest Fajr and latest Isha for short nights. */
  limits?: TwilightRule;
  /** The publisher takes the sun's declination once a day, at 00:00 UTC. */
  holdsSun?: boolean;
  /** Minutes added after rounding. */
  margins?: Partial<Record<TimeName, number>>;
  /** "safe" rounds prayers up and sunrise down. The default is the nearest minute. */
  rounding?: "up" | "safe";
  /** No longer offered. It stays for those who tuned their times on it. */
  isRetired?: boolean;
}

const TURKISH_MARGINS = { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 };

// People's adjustments rest on these, so a released method never changes. A better one takes a new name.
const conventions = {
  MWL: { fajrAngle: 18, ishaAngle: 17, margins: { dhuhr: 1 } },
  ISNA: { fajrAngle: 15, ishaAngle: 15, margins: { dhuhr: 1 } },
  Egypt: { fajrAngle: 19.5, ishaAngle: 17.5 },
  UmmAlQura: { fajrAngle: 18.5, ishaAngle: 0, ishaMinutes: 90, ramadanIshaMinutes: 120, rounding: "safe" },
  Karachi: { fajrAngle: 18, ishaAngle: 18, margins: { dhuhr: 1 } },
  Moonsighting: { fajrAngle: 18, ishaAngle: 18, twilight: moonsightingTwilight, margins: { dhuhr: 5, maghrib: 3 } },
  Jafari: { fajrAngle: 16, ishaAngle: 14, maghribAngle: 4 },
  Turkey: { fajrAngle: 18, ishaAngle: 17, margins: TURKISH_MARGINS },
  DiyanetEurope: { fajrAngle: 18, ishaAngle: 16, margins: TURKISH_MARGINS, limits: diyanetLimits, holdsSun: true },
  Dubai: { fajrAngle: 18.2, ishaAngle: 18.2, margins: { sunrise: -3, dhuhr: 3, asr: 1, maghrib: 3 } },
  Singapore: { fajrAngle: 20, ishaAngle: 18, margins: { dhuhr: 1 }, rounding: "up" },
  JAKIM: { fajrAngle: 18, ishaAngle: 18, margins: { dhuhr: 1 }, rounding: "safe" },
  Kemenag: {
    fajrAngle: 20,
    ishaAngle: 18,
    margins: { fajr: 2, sunrise: -3, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 },
    rounding: "safe",
  },
  Kuwait: { fajrAngle: 18, ishaAngle: 17.5 },
  QatarCalendar: { fajrAngle: 18, ishaAngle: 0, ishaMinutes: 90, margins: { fajr: -1, maghrib: 2, isha: 2 } },
  Oman: { fajrAngle: 18, ishaAngle: 18, margins: { dhuhr: 5, asr: 5, maghrib: 5 }, rounding: "up" },
  Iraq: { fajrAngle: 18, ishaAngle: 17, margins: { dhuhr: 5, asr: 4, maghrib: 4 } },
  Syria: { fajrAngle: 18, ishaAngle: 17, margins: { maghrib: 2 } },
  Lebanon: { fajrAngle: 19.6, ishaAngle: 17.7, margins: { maghrib: 5 } },
  Palestine: { fajrAngle: 18, ishaAngle: 18, margins: { fajr: -1, sunrise: -3, maghrib: 6 } },
  JordanAwqaf: {
    fajrAngle: 18,
    ishaAngle: 18,
    dip: (metres) => 0.0347 * Math.sqrt(metres) + 0.28,
    margins: { fajr: -1 },
    rounding: "safe",
  },
  Libya: { fajrAngle: 18.5, ishaAngle: 18.3, margins: { dhuhr: 3, maghrib: 4 } },
  TunisiaMeteo: { fajrAngle: 18, ishaAngle: 18, margins: { fajr: -1, sunrise: -1, dhuhr: 7, maghrib: 3, isha: 1 } },
  Algeria: { fajrAngle: 18, ishaAngle: 17, margins: { maghrib: 3 } },
  // The ministry's horizon is that of the high ground around a town.
  MoroccoHabous: {
    fajrAngle: 19,
    ishaAngle: 17,
    dip: (metres) => 0.0293 * Math.sqrt(metres + 200),
    margins: { sunrise: -1, dhuhr: 5, maghrib: 2 },
  },
  London: { fajrAngle: 18, ishaAngle: 18, twilight: londonTwilight, margins: { sunrise: -3, dhuhr: 5, maghrib: 3 } },
  FranceMosques: { fajrAngle: 12, ishaAngle: 12, margins: { fajr: -4, dhuhr: 5, asr: 1, maghrib: 3, isha: 5 } },
  Bosnia: { fajrAngle: 18, ishaAngle: 16, margins: { sunrise: -6, dhuhr: 1, maghrib: 5 } },
  Kosovo: { fajrAngle: 19, ishaAngle: 18.5, margins: { sunrise: -6, dhuhr: 3, asr: 5, maghrib: 6 } },
  RussiaMuftiate: {
    fajrAngle: 18,
    ishaAngle: 15,
    limits: moscowLimits,
    margins: { sunrise: -5, dhuhr: 5, maghrib: 5 },
  },
  Tatarstan: { fajrAngle: 18, ishaAngle: 15, limits: tatarstanLimits, margins: { fajr: -1 }, rounding: "up" },
  Kazakhstan: { fajrAngle: 15, ishaAngle: 15, margins: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 } },
  KazakhstanNorth: { fajrAngle: 15, ishaAngle: 15, margins: { sunrise: -5, dhuhr: 5, asr: 5, maghrib: 5 } },
  Kyrgyzstan: { fajrAngle: 18, ishaAngle: 16, margins: { sunrise: -1, asr: 2, maghrib: 7 } },
  Uzbekistan: { fajrAngle: 15.5, ishaAngle: 15.5, margins: { maghrib: 4 } },
  Azerbaijan: { fajrAngle: 16, ishaAngle: 15, maghribAngle: 3.7, margins: { fajr: -1, sunrise: -1, isha: 1 } },
  Tehran: { fajrAngle: 17.7, ishaAngle: 14, maghribAngle: 4.5 },
  Bangladesh: { fajrAngle: 18, ishaAngle: 18, margins: { dhuhr: 1, maghrib: 3 } },
  Brunei: { fajrAngle: 20, ishaAngle: 18, margins: { dhuhr: 1 } },
  SouthAfrica: { fajrAngle: 18, ishaAngle: 18, margins: { dhuhr: 5, maghrib: 3 } },
  Qatar: { fajrAngle: 18, ishaAngle: 0, ishaMinutes: 90, isRetired: true },
  Jordan: { fajrAngle: 18, ishaAngle: 18, margins: { maghrib: 5 }, isRetired: true },
  Tunisia: { fajrAngle: 18, ishaAngle: 18, isRetired: true },
  Morocco: { fajrAngle: 19, ishaAngle: 17, isRetired: true },
  France: { fajrAngle: 12, ishaAngle: 12, isRetired: true },
  Russia: { fajrAngle: 16, ishaAngle: 15, isRetired: true },
  // Where the user's own angles start.
  Custom: { fajrAngle: 18, ishaAngle: 17 },
} satisfies Record<string, Convention>;

export type Method = keyof typeof conventions;
export const CONVENTIONS: Record<Method, Convention> = conventions;
export const METHODS = Object.keys(conventions) as Method[];

/*
The names of the prayers, and each calculation method's angles, margins and rounding.
*/
