import "intl-pluralrules";
import { format } from "date-fns/format";
import { ar } from "date-fns/locale/ar";
import { enUS } from "date-fns/locale/en-US";
import { parseISO } from "date-fns/parseISO";
import { createInstance } from "i18next";

import { inDigits, type Digits } from "./numbers";
import * as subjects from "./strings";

export const LANGUAGES = ["ar", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]["en"] } };
  }
}

interface WordingChoices {
  language: Language;
  digits: Digits;
  uses24Hour: boolean;
}

type HijriMonth = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

const DATE_PATTERNS = {
  weekday: "EEEE",
  weekdayShort: "EEE",
  weekdayLetter: "EEEEE",
  dayMonth: "d MMMM",
  weekdayDayMonth: "EEEE d MMMM",
  monthYear: "MMMM y",
  full: "d MMMM y",
};

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

const translatorFor = (language: Language, digits: Digits) => {
  const translation = Object.fromEntries(Object.entries(subjects).map(([name, both]) => [name, both[language]]));
  const instance = createInstance();
  void instance.init({ lng: language, resources: { [language]: { translation } }, initAsync: false });
  const lookUp = instance.t as (key: string, options: object) => string;

  // i18next finds each sentence once. Its own filling in is slow in a list, and would fill a "{{name}}" that the user typed.
  const sentences: Record<string, string> = {};
  return ((key: string, values?: Record<string, unknown>) => {
    const count = values?.count;
    const sentence = (sentences[count === undefined ? key : `${key} ${count}`] ??= lookUp(key, {
      count,
      skipInterpolation: true,
    }));
    if (!values) return sentence;
    return sentence.replace(PLACEHOLDER, (_, name: string) => {
      const value = values[name];
      return typeof value === "number" ? inDigits(value, digits) : String(value);
    });
  }) as typeof instance.t;
};

export const wordingFor = ({ language, digits, uses24Hour }: WordingChoices) => {
  const t = translatorFor(language, digits);
  const n = (value: number | string) => inDigits(value, digits);

  /** "HH:mm" on the phone's clock, without AM or PM. */
  const shortClock = (time: string) => n(uses24Hour ? time : `${+time.slice(0, 2) % 12 || 12}${time.slice(2)}`);
  const dates: Record<string, string> = {};
  const hijriMonth = (month: number) => t(`time.hijri${month as HijriMonth}`);

  return {
    language,
    isRtl: language === "ar",
    /** Numbers among the values take the user's digits; strings stay as they are. */
    t,
    n,
    shortClock,
    clock: (time: string) =>
      uses24Hour ? n(time) : `${shortClock(time)}\u00A0${t(time < "12:00" ? "time.am" : "time.pm")}`,
    date: (day: string, style: keyof typeof DATE_PATTERNS) =>
      (dates[day + style] ??= n(
        format(parseISO(`${day}T12:00`), DATE_PATTERNS[style], { locale: language === "ar" ? ar : enUS }),
      )),
    hijriMonth,
    hijri: ({ year, month, day }: { year: number; month: number; day: number }) =>
      `${n(day)} ${hijriMonth(month)} ${n(year)}`,
    /** "2 hours and 5 minutes". Arabic is in the form that follows a preposition. */
    duration: (minutes: number) => {
      const first = t("time.hours", { count: Math.floor(minutes / 60) });
      const last = t("time.minutes", { count: minutes % 60 });
      return minutes < 60 ? last : minutes % 60 ? t("common.pair", { first, last }) : first;
    },
    /** "Fajr, Asr and Isha". */
    list: (items: string[]) =>
      items.length < 2
        ? items.join("")
        : t("common.pair", { first: items.slice(0, -1).join(t("common.listComma")), last: items.at(-1) ?? "" }),
    /** Short facts on one line. */
    joined: (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(t("common.separator")),
  };
};

export type Wording = ReturnType<typeof wordingFor>;

/*
Words, digits, dates and times in one language. It leans on nothing in Intl that Hermes lacks.
*/
