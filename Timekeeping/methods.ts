export const PRAYERS = ["fajr", "dhuhr", "asr", "maghrib", "isha"] as const;
export const TIME_NAMES = ["fajr", "sunrise", "dhuhr", "asr", "maghrib", "isha"] as const;
export const ASR_SCHOOLS = ["standard", "hanafi"] as const;
export const NIGHT_RULES = ["angle", "seventh", "half"] as const;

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
  /** Minutes added after rounding. */
  margins?: Partial<Record<TimeName, number>>;
  /** "safe" rounds prayers up and sunrise down. The default is the nearest minute. */
  rounding?: "up" | "safe";
}

const conventions = {
  MWL: { fajrAngle: 18, ishaAngle: 17, margins: { dhuhr: 1 } },
  ISNA: { fajrAngle: 15, ishaAngle: 15, margins: { dhuhr: 1 } },
  Egypt: { fajrAngle: 19.5, ishaAngle: 17.5 },
  UmmAlQura: { fajrAngle: 18.5, ishaAngle: 0, ishaMinutes: 90, ramadanIshaMinutes: 120, rounding: "safe" },
  Karachi: { fajrAngle: 18, ishaAngle: 18, margins: { dhuhr: 1 } },
  Turkey: { fajrAngle: 18, ishaAngle: 17, margins: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 } },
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
  Qatar: { fajrAngle: 18, ishaAngle: 0, ishaMinutes: 90 },
  Jordan: { fajrAngle: 18, ishaAngle: 18, margins: { maghrib: 5 } },
  Tunisia: { fajrAngle: 18, ishaAngle: 18 },
  Algeria: { fajrAngle: 18, ishaAngle: 17, margins: { maghrib: 3 } },
  Morocco: { fajrAngle: 19, ishaAngle: 17 },
  France: { fajrAngle: 12, ishaAngle: 12 },
  Russia: { fajrAngle: 16, ishaAngle: 15 },
  // Where the user's own angles start.
  Custom: { fajrAngle: 18, ishaAngle: 17 },
} satisfies Record<string, Convention>;

export type Method = keyof typeof conventions;
export const CONVENTIONS: Record<Method, Convention> = conventions;
export const METHODS = Object.keys(conventions) as Method[];

/*
The names of the prayers, and each calculation method's angles, margins and rounding.
*/
