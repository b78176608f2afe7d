import { RAMADAN, type HijriDate } from "./hijri";

export type Observance = "ramadan" | "eidAlFitr" | "arafah" | "eidAlAdha" | "tashriq" | "ashura" | "whiteDays";

const MUHARRAM = 1;
const SHAWWAL = 10;
const DHUL_HIJJAH = 12;

export const observanceOn = ({ month, day }: HijriDate): Observance | undefined => {
  if (month === RAMADAN) return "ramadan";
  if (month === SHAWWAL && day === 1) return "eidAlFitr";
  if (month === MUHARRAM && day === 10) return "ashura";
  if (month === DHUL_HIJJAH && day === 9) return "arafah";
  if (month === DHUL_HIJJAH && day === 10) return "eidAlAdha";
  // Nobody fasts on the days of Tashriq, so this month's 13th is not a white day.
  if (month === DHUL_HIJJAH && day >= 11 && day <= 13) return "tashriq";
  return day >= 13 && day <= 15 ? "whiteDays" : undefined;
};

/*
The days of the Hijri year that the calendar marks.
*/
