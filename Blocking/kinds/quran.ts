import { z } from "zod";

import { addDays, HOUR } from "../../Timekeeping/days";
import { instantOf, startOfDay } from "../../Timekeeping/zone";
import { endOn } from "./bounds";
import { clockTime, commonRule, LIMITS, type Kind } from "./kind";

export const quranRule = commonRule.extend({
  type: z.literal("quran"),
  startTime: clockTime,
  endTime: clockTime.nullable(),
  durationMinutes: z.int().min(1).max(LIMITS.durationMinutes).nullable(),
  pageTarget: z.int().min(1).max(LIMITS.pageTarget).nullable(),
});

export const quranSubject = z.object({ type: z.literal("quran"), isQuranMode: z.boolean().default(false) });

export type QuranRule = z.infer<typeof quranRule>;

export const FIRST_MINUTES = 10;

export const READY_QURAN_RULES: Partial<QuranRule>[] = [{ durationMinutes: null, pageTarget: 2 }];

export const quranKind: Kind<QuranRule, z.infer<typeof quranSubject>> = {
  worship: "quran",
  create: (common) => ({
    ...common,
    type: "quran",
    startTime: "20:30",
    endTime: null,
    durationMinutes: FIRST_MINUTES,
    pageTarget: null,
  }),
  needsPlace: () => false,
  spansOn: (rule, date, context) => {
    const { zone } = context;
    const startsAt = instantOf(zone, date, rule.startTime);
    const expiresAt =
      (rule.endTime ? endOn(rule.startTime, rule.endTime, date, context) : undefined) ??
      Math.max(startOfDay(zone, addDays(date, 1)), startsAt + 3 * HOUR);
    return [{ type: "quran", isQuranMode: rule.scope === "allExcept", startsAt, dueAt: startsAt, expiresAt }];
  },
  partOf: () => null,
  owesNothing: () => false,
  asksLess: (edited, saved) =>
    (["durationMinutes", "pageTarget"] as const).some((goal) => (edited[goal] ?? 0) < (saved[goal] ?? 0)),
  problems: ({ startTime, endTime }) => ({ endEqualsStart: startTime === endTime }),
  title: ({ scope }, { t }) => t(scope === "allExcept" ? "worship.quranMode" : "worship.quran"),
  worshipTitle: ({ isQuranMode }, _, { t }) => t(isQuranMode ? "worship.quranMode" : "worship.quran"),
  summary: (rule, words, { t, clock, duration }) =>
    t("summary.untilRead", {
      ...words,
      start: t("summary.at", { time: clock(rule.startTime) }),
      reading:
        rule.pageTarget === null
          ? t("summary.forTime", { time: duration(rule.durationMinutes || 1) })
          : t("summary.pages", { count: rule.pageTarget || 1 }),
    }),
  goal: (rule, { t }) =>
    rule.pageTarget
      ? t("summary.pageGoal", { count: rule.pageTarget })
      : t("summary.minuteGoal", { count: rule.durationMinutes ?? 0 }),
};

/*
A rule that blocks until so many minutes or pages of Quran are read.
*/
