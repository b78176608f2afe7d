import { z } from "zod";
import { commonRule, LIMITS, type Kind } from "./kind";
import { PRAYERS } from "../../Timekeeping/methods";
import { nameOnDay } from "../../Timekeeping/timetable";
import { addDays, MINUTE } from "../../Timekeeping/days";

const leadMinutes = z.int().min(0).max(LIMITS.leadMinutes);

export const prayerRule = commonRule.extend({
  type: z.literal("prayer"),
  prayers: z.array(z.enum(PRAYERS)),
  leadMinutes,
  jumuahLeadMinutes: leadMinutes.nullable(),
});

export const prayerSubject = z.object({ type: z.literal("prayer"), prayer: z.enum(PRAYERS) });

export type PrayerRule = z.infer<typeof prayerRule>;

const ENDS_AT = { fajr: "sunrise", dhuhr: "asr", asr: "maghrib", maghrib: "isha" } as const;

export const prayerKind: Kind<PrayerRule, z.infer<typeof prayerSubject>> = {
  create: (common) => ({ ...common, type: "prayer", prayers: [...PRAYERS], leadMinutes: 0, jumuahLeadMinutes: null }),
  needsPlace: () => true,
  spansOn: (rule, date, { timetable }) =>
    timetable
      ? rule.prayers.map((prayer) => {
          const dueAt = timetable(date)[prayer];
          const lead = (nameOnDay(prayer, date) === "jumuah" ? rule.jumuahLeadMinutes : null) ?? rule.leadMinutes;
          const expiresAt = prayer === "isha" ? timetable(addDays(date, 1)).fajr : timetable(date)[ENDS_AT[prayer]];
          return { type: "prayer", prayer, startsAt: dueAt - lead * MINUTE, dueAt, expiresAt };
        })
      : [],
  partOf: ({ prayer }) => prayer,
  problems: ({ prayers }, { timetable }) => ({ noPlace: !timetable, noPrayer: !prayers.length }),
  title: ({ prayers }, { t, list }) =>
    prayers.length === PRAYERS.length ? t("worship.allPrayers") : list(prayers.map((prayer) => t(`worship.${prayer}`))),
  worshipTitle: ({ prayer }, date, { t }) => t(`worship.${nameOnDay(prayer, date)}`),
  summary: (rule, { apps }, wording) => {
    const { t, duration } = wording;
    const prayers = rule.prayers.length % PRAYERS.length ? prayerKind.title(rule, wording) : t("summary.eachPrayer");
    return rule.leadMinutes
      ? t("summary.beforePrayer", { apps, prayers, lead: duration(rule.leadMinutes) })
      : t("summary.atPrayer", { apps, prayers });
  },
  goal: ({ leadMinutes: count }, { t }) => (count ? t("summary.lead", { count }) : t("summary.onTime")),
};

/*
A rule that blocks around chosen prayers until they are prayed.
*/
