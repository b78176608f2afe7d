import { z } from "zod";

import { pagesOfSurah, surahName, SURAHS } from "../../Content/Quran/divisions";
import type { Wording } from "../../Language/wording";
import { aDayOn, addDays, HOUR, type Day } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import { FRIDAY } from "../../Timekeeping/timetable";
import { instantOf, startOfDay } from "../../Timekeeping/zone";
import { iqamaAt } from "../../Worship/mosque";
import { afterIftar, endOn } from "./bounds";
import { clockTime, commonRule, LIMITS, type Kind, type RuleContext } from "./kind";

const surahNumber = z.int().min(1).max(SURAHS.length);

export const quranRule = commonRule.extend({
  type: z.literal("quran"),
  /** A sitting starts with each of these. With none, the day's one sitting starts at `startTime`. */
  afterPrayers: z.array(z.enum(PRAYERS)).default([]),
  startTime: clockTime,
  endTime: clockTime.nullable(),
  /** Of these three, which are for each sitting, one is set. */
  durationMinutes: z.int().min(1).max(LIMITS.durationMinutes).nullable(),
  pageTarget: z.int().min(1).max(LIMITS.pageTarget).nullable(),
  surah: surahNumber.nullable().default(null),
  /** Its pages follow the khatma's finish date, while there is one ahead. */
  isPlan: z.boolean().default(false),
});

export const quranSubject = z.object({
  type: z.literal("quran"),
  isQuranMode: z.boolean().default(false),
  surah: surahNumber.nullable().optional(),
  /** The prayer that it follows, where its rule has several sittings. */
  sitting: z.enum(PRAYERS).optional(),
});

export type QuranRule = z.infer<typeof quranRule>;

const NO_GOAL = { durationMinutes: null, pageTarget: null, surah: null, isPlan: false };
const [AL_KAHF, AL_MULK] = [18, 67];

/** What a rule starts with, by how its reading is measured. */
export const FIRST_GOALS = {
  time: { ...NO_GOAL, durationMinutes: 10 },
  pages: { ...NO_GOAL, pageTarget: 2 },
  surah: { ...NO_GOAL, surah: AL_MULK },
  plan: { ...NO_GOAL, pageTarget: 2, isPlan: true },
};

export type Measure = keyof typeof FIRST_GOALS;

export const measureOf = ({ isPlan, surah, durationMinutes }: QuranRule): Measure =>
  isPlan ? "plan" : surah ? "surah" : durationMinutes === null ? "pages" : "time";

export const READY_QURAN_RULES: Partial<QuranRule>[] = [
  FIRST_GOALS.pages,
  { ...NO_GOAL, surah: AL_KAHF, days: [FRIDAY], startTime: "09:00" },
  { ...NO_GOAL, surah: AL_MULK, afterPrayers: ["isha"] },
];

export const prayersInWords = ({ afterPrayers }: QuranRule, { t, list }: Wording): string =>
  afterPrayers.length === PRAYERS.length
    ? t("summary.eachPrayer")
    : list(afterPrayers.map((prayer) => t(`worship.${prayer}`)));

const titleOf = (surah: number | null | undefined, isQuranMode: boolean, { t, language }: Wording) =>
  surah
    ? t("quran.surah", { name: surahName(surah, language) })
    : t(isQuranMode ? "worship.quranMode" : "worship.quran");

const READING_IN_WORDS: Record<Measure, (rule: QuranRule, wording: Wording) => string> = {
  time: (rule, { t, duration }) => t("summary.forTime", { time: duration(rule.durationMinutes || 1) }),
  pages: (rule, { t }) => t("summary.pages", { count: rule.pageTarget || 1 }),
  surah: (rule, wording) => titleOf(rule.surah, false, wording),
  plan: (rule, { t }) => t(rule.afterPrayers.length > 1 ? "quranRules.sittingsPages" : "quranRules.daysPages"),
};

const GOAL_IN_WORDS: typeof READING_IN_WORDS = {
  time: (rule, { t }) => t("summary.minuteGoal", { count: rule.durationMinutes ?? 0 }),
  pages: (rule, { t }) => t("summary.pageGoal", { count: rule.pageTarget ?? 0 }),
  surah: (rule, { t }) => t("summary.pageGoal", { count: pagesOfSurah(rule.surah ?? 1).length }),
  plan: (_, { t }) => t("quranRules.planGoal"),
};

export const amountInWords = (rule: QuranRule, wording: Wording): string =>
  GOAL_IN_WORDS[measureOf(rule)](rule, wording);

/** A surah is known by when it is read: on Friday, or after Isha. */
const occasionInWords = (rule: QuranRule, wording: Wording) => [
  ...(rule.days.length === 1 ? rule.days.map((day) => wording.date(aDayOn(day), "weekday")) : []),
  rule.afterPrayers.length > 0 && wording.t("quranRules.startsAfter", { prayers: prayersInWords(rule, wording) }),
];

/** A sitting after a prayer waits for the user's congregation. */
const startsOn = ({ afterPrayers, startTime }: QuranRule, date: Day, { mosque, timetable, zone }: RuleContext) => {
  if (!afterPrayers.length) return [instantOf(zone, date, startTime)];
  return timetable
    ? afterPrayers.map((prayer) => iqamaAt(mosque, { date, prayer, dueAt: timetable(date)[prayer] }, zone))
    : [];
};

export const quranKind: Kind<QuranRule, z.infer<typeof quranSubject>> = {
  worship: "quran",
  create: (common) => ({
    ...common,
    type: "quran",
    afterPrayers: [],
    startTime: "20:30",
    endTime: null,
    ...FIRST_GOALS.time,
  }),
  needsPlace: ({ afterPrayers }) => afterPrayers.length > 0,
  spansOn: (rule, date, context) => {
    const { afterPrayers, startTime, endTime, surah } = rule;
    const starts = startsOn(rule, date, context);
    const end =
      (endTime && endOn(afterPrayers.at(-1) ?? startTime, endTime, date, context)) ||
      Math.max(startOfDay(context.zone, addDays(date, 1)), Math.max(...starts) + 3 * HOUR);
    // Each sitting gives way to the next.
    return starts.map((startsAt, index) => ({
      type: "quran",
      isQuranMode: rule.scope === "allExcept",
      surah,
      ...(starts.length > 1 && { sitting: afterPrayers[index] }),
      startsAt: afterIftar(afterPrayers[index], startsAt, date, context),
      dueAt: startsAt,
      expiresAt: Math.min(starts[index + 1] ?? end, end),
    }));
  },
  partOf: ({ sitting, surah }) => [sitting, surah].filter(Boolean).join("_"),
  owesNothing: () => false,
  asksLess: (edited, saved) =>
    measureOf(edited) !== measureOf(saved) ||
    edited.surah !== saved.surah ||
    (["durationMinutes", "pageTarget"] as const).some((goal) => (edited[goal] ?? 0) < (saved[goal] ?? 0)) ||
    (saved.isPlan &&
      (["afterPrayers", "days"] as const).some((spread) => edited[spread].length > saved[spread].length)),
  problems: ({ afterPrayers, startTime, endTime }, { timetable }) => ({
    startNeedsPlace: afterPrayers.length > 0 && !timetable,
    endEqualsStart: !afterPrayers.length && startTime === endTime,
  }),
  title: ({ isPlan, surah, scope }, wording) =>
    isPlan ? wording.t("quranRules.planTitle") : titleOf(surah, scope === "allExcept", wording),
  worshipTitle: ({ surah, isQuranMode }, _, wording) => titleOf(surah, isQuranMode, wording),
  summary: (rule, words, wording) =>
    wording.t("summary.untilRead", {
      ...words,
      start: rule.afterPrayers.length
        ? wording.t("quranRules.after", { prayers: prayersInWords(rule, wording) })
        : wording.t("summary.at", { time: wording.clock(rule.startTime) }),
      reading: READING_IN_WORDS[measureOf(rule)](rule, wording),
    }),
  goal: (rule, wording) =>
    wording.joined(...(rule.surah ? occasionInWords(rule, wording) : []), amountInWords(rule, wording)),
};

/*
A rule that blocks until Quran is read: for so many minutes or pages, one surah, or what the khatma's plan asks.
*/
