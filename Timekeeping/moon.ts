import { daysBetween, type Day } from "./days";
import { hijriDateFor, MAX_HIJRI_OFFSET, RAMADAN } from "./hijri";

const SHAWWAL = RAMADAN + 1;
/** No two evenings that ask about the same month are further apart. */
const DAYS_OF_DOUBT = 5;

export interface MoonQuestion {
  month: number;
  /** The calendar already shows the first of the month. */
  isShownAsBegun: boolean;
  /** The Hijri adjustment if it begins tomorrow, and if it does not. */
  ifTomorrow: number;
  otherwise: number;
}

/** On the 29th and 30th before Ramadan and Shawwal, and on their first day for someone who has not yet said. */
export const moonQuestionOn = (
  today: Day,
  offset: number,
  answer: { on: Day; hasBegun: boolean } | null,
): MoonQuestion | null => {
  if (answer && Math.abs(daysBetween(answer.on, today)) <= (answer.hasBegun ? DAYS_OF_DOUBT : 0)) return null;
  const shown = hijriDateFor(today, offset);
  const isShownAsBegun = shown.day === 1;
  const month = isShownAsBegun ? shown.month : shown.month + 1;
  if ((month !== RAMADAN && month !== SHAWWAL) || !(isShownAsBegun || shown.day >= 29)) return null;

  const isShownTomorrow = hijriDateFor(today, offset + 1).day === 1;
  const ifTomorrow = offset + (isShownAsBegun ? -1 : isShownTomorrow ? 0 : 1);
  const otherwise = isShownTomorrow ? offset - 1 : offset;
  const isPossible = [ifTomorrow, otherwise].every((each) => Math.abs(each) <= MAX_HIJRI_OFFSET);
  return isPossible ? { month, isShownAsBegun, ifTomorrow, otherwise } : null;
};

/*
When to ask whether the new moon was seen, and what each answer does to the calendar.
*/
