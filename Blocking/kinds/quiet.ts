import { z } from "zod";
import { anchorOn, anchorSchema, endOn, isTimeName, nameOfAnchor } from "./bounds";
import { commonRule, LIMITS, type Kind } from "./kind";
import type { Wording } from "../../Language/wording";
import { MINUTE } from "../../Timekeeping/days";

/** So many minutes after a time of day or a prayer. */
const moment = z.object({ anchor: anchorSchema, minutes: z.int().min(0).max(LIMITS.quietMinutes) });

export const quietRule = commonRule.extend({ type: z.literal("quiet"), from: moment, until: moment });

export const quietSubject = z.object({ type: z.literal("quiet"), purpose: z.enum(["quiet", "sleep", "tarawih"]) });

export type QuietRule = z.infer<typeof quietRule>;
export type QuietMoment = z.infer<typeof moment>;

export const momentInWords = ({ anchor, minutes }: QuietMoment, wording: Wording): string => {
  const name = nameOfAnchor(anchor, wording);
  return minutes ? wording.t("summary.after", { name, duration: wording.duration(minutes) }) : name;
};

/** Its name comes from its times, so that it follows the language. */
const purposeOf = ({ from, until, ramadanOf }: QuietRule) => {
  if (ramadanOf && from.anchor === "isha") return "tarawih";
  return until.anchor === "fajr" ? "sleep" : "quiet";
};

export const quietKind: Kind<QuietRule, z.infer<typeof quietSubject>> = {
  worship: "quiet",
  create: (common) => ({
    ...common,
    type: "quiet",
    from: { anchor: "23:00", minutes: 0 },
    until: { anchor: "fajr", minutes: 0 },
  }),
  needsPlace: ({ from, until }) => isTimeName(from.anchor) || isTimeName(until.anchor),
  spansOn: (rule, date, context) => {
    const { from, until } = rule;
    const [start, end] = [anchorOn(from.anchor, date, context), endOn(from.anchor, until.anchor, date, context)];
    if (start === undefined || end === undefined) return [];
    const startsAt = start + from.minutes * MINUTE;
    return [
      { type: "quiet", purpose: purposeOf(rule), startsAt, dueAt: startsAt, expiresAt: end + until.minutes * MINUTE },
    ];
  },
  partOf: () => null,
  owesNothing: () => true,
  asksLess: () => false,
  problems: ({ from, until }, { timetable }) => ({
    startNeedsPlace: !timetable && isTimeName(from.anchor),
    endNeedsPlace: !timetable && isTimeName(until.anchor),
    endEqualsStart: from.anchor === until.anchor && from.minutes === until.minutes,
  }),
  title: (rule, { t }) => t(`worship.${purposeOf(rule)}`),
  worshipTitle: ({ purpose }, _, { t }) => t(`worship.${purpose}`),
  summary: ({ from, until }, words, wording) =>
    wording.t("summary.quiet", { ...words, from: momentInWords(from, wording), until: momentInWords(until, wording) }),
  goal: ({ until }, wording) => wording.t("summary.quietGoal", { until: momentInWords(until, wording) }),
};

/*
A rule with nothing to complete: it blocks between two times.
*/
