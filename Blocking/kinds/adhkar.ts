import { z } from "zod";

import { addDays, HOUR } from "../../Timekeeping/days";
import { instantOf } from "../../Timekeeping/zone";
import { clockEndOn } from "./clockEnd";
import { clockTime, commonRule, type Kind } from "./kind";

export const PERIOD_OF = { morningAdhkar: "morning", eveningAdhkar: "evening" } as const;

export type AdhkarType = keyof typeof PERIOD_OF;

const BOUNDS = {
  morningAdhkar: { from: "fajr", until: "dhuhr", after: "summary.afterFajr" },
  eveningAdhkar: { from: "asr", until: "isha", after: "summary.afterAsr" },
} as const;

const ownFields = commonRule.extend({
  /** Null to follow Fajr or Asr. */
  startTime: clockTime.nullable(),
  endTime: clockTime.nullable(),
  adhkarSet: z.enum(["short", "full"]),
});

export const adhkarRule = <Type extends AdhkarType>(type: Type) => ownFields.extend({ type: z.literal(type) });

export const adhkarSubject = <Type extends AdhkarType>(type: Type) => z.object({ type: z.literal(type) });

export type AdhkarRule<Type = AdhkarType> = z.infer<typeof ownFields> & { type: Type };

export const adhkarKind = <Type extends AdhkarType>(type: Type): Kind<AdhkarRule<Type>, { type: Type }> => {
  const name: AdhkarType = type;
  const { from, until, after } = BOUNDS[name];
  return {
    create: (common) => ({ ...common, type, startTime: null, endTime: null, adhkarSet: "short" }),
    needsPlace: ({ startTime, endTime }) => !(startTime && endTime),
    spansOn: (rule, date, { zone, timetable }) => {
      const times = timetable?.(date);
      const start = rule.startTime ? instantOf(zone, date, rule.startTime) : times?.[from];
      const end = clockEndOn(rule, date, zone) ?? times?.[until];
      if (start === undefined || end === undefined) return [];
      const startsAt = from === "fajr" ? Math.max(start, times?.fajr ?? start) : start;
      return [{ type, startsAt, dueAt: startsAt, expiresAt: end > startsAt ? end : startsAt + HOUR }];
    },
    partOf: () => null,
    problems: ({ startTime, endTime }, { zone, timetable }, today) => ({
      startNeedsPlace: !timetable && !startTime,
      endNeedsPlace: !timetable && !endTime,
      endEqualsStart: !!startTime && startTime === endTime,
      startPassesEnd:
        !!timetable &&
        !!startTime &&
        !endTime &&
        Array.from({ length: 74 }, (_, index) => addDays(today, index * 5)).some(
          (day) => instantOf(zone, day, startTime) >= timetable(day)[until],
        ),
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
