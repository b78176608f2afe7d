import { z } from "zod";

import { ADHKAR_SETS } from "../../Content/Adhkar/adhkar";
import { anchorOn, endOn } from "./bounds";
import { clockTime, commonRule, type Kind } from "./kind";

export const PERIOD_OF = { morningAdhkar: "morning", eveningAdhkar: "evening" } as const;

export type AdhkarType = keyof typeof PERIOD_OF;

export const ADHKAR_BOUNDS = {
  morningAdhkar: { from: "fajr", until: "dhuhr", after: "summary.afterFajr" },
  eveningAdhkar: { from: "asr", until: "isha", after: "summary.afterAsr" },
} as const;

const ownFields = commonRule.extend({
  /** Null to follow Fajr or Asr. */
  startTime: clockTime.nullable(),
  endTime: clockTime.nullable(),
  adhkarSet: z.enum(ADHKAR_SETS),
});

export const adhkarRule = <Type extends AdhkarType>(type: Type) => ownFields.extend({ type: z.literal(type) });

export const adhkarSubject = <Type extends AdhkarType>(type: Type) => z.object({ type: z.literal(type) });

export type AdhkarRule<Type = AdhkarType> = z.infer<typeof ownFields> & { type: Type };

export const adhkarKind = <Type extends AdhkarType>(type: Type): Kind<AdhkarRule<Type>, { type: Type }> => {
  const name: AdhkarType = type;
  const { from, until, after } = ADHKAR_BOUNDS[name];
  return {
    worship: "adhkar",
    create: (common) => ({ ...common, type, startTime: null, endTime: null, adhkarSet: "short" }),
    needsPlace: ({ startTime, endTime }) => !(startTime && endTime),
    spansOn: ({ startTime, endTime }, date, context) => {
      const start = anchorOn(startTime ?? from, date, context);
      const expiresAt = endOn(startTime ?? from, endTime ?? until, date, context);
      if (start === undefined || expiresAt === undefined) return [];
      const startsAt = from === "fajr" ? Math.max(start, anchorOn(from, date, context) ?? start) : start;
      return [{ type, startsAt, dueAt: startsAt, expiresAt }];
    },
    partOf: () => null,
    owesNothing: () => false,
    asksLess: (edited, saved) => ADHKAR_SETS.indexOf(edited.adhkarSet) < ADHKAR_SETS.indexOf(saved.adhkarSet),
    problems: ({ startTime, endTime }, { timetable }) => ({
      startNeedsPlace: !timetable && !startTime,
      endNeedsPlace: !timetable && !endTime,
      endEqualsStart: !!startTime && startTime === endTime,
    }),
    title: (_, { t }) => t(`worship.${name}`),
    worshipTitle: (_, __, { t }) => t(`worship.${name}`),
    summary: ({ startTime }, words, { t, clock }) =>
      t("summary.untilRead", {
        ...words,
        start: startTime ? t("summary.at", { time: clock(startTime) }) : t(after),
        reading: t(`summary.${name}`),
      }),
    goal: ({ adhkarSet }, { t }) => t(`summary.${adhkarSet}`),
  };
};

/*
The two kinds of rule that block until a set of adhkar is read.
*/
