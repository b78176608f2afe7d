import phrases from "./phrases.json";

export interface DhikrPhrase {
  id: string;
  textAr: string;
  /** Its name in Latin letters. The user's own phrase reads the same in both languages. */
  textEn: string;
  translationEn?: string;
  target: number;
  builtIn: boolean;
}

export const BUILT_IN_PHRASES = phrases.map((phrase): DhikrPhrase => ({ ...phrase, builtIn: true })) as [
  DhikrPhrase,
  ...DhikrPhrase[],
];

/*
The phrases that the dhikr counter starts with.
*/
