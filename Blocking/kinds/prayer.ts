import { z } from "zod";
import { commonRule, LIMITS, type Kind, type RuleContext, type Span } from "./kind";
import { PRAYERS, type Prayer } from "../../Timekeeping/methods";
import { MINUTE, type Day } from "../../Timekeeping/days";
import { FRIDAY, nameOnDay, type Timetable } from "../../Timekeeping/timetable";
import { endOfPrayer } from "../../Worship/prayers";
import { iqamaAt } from "../../Worship/mosque";
import type { Wording } from "../../Language/wording";
import { afterIftar } from "./bounds";

const leadMinutes = z.int().min(0).max(LIMITS.leadMinutes);

export const prayerRule = commonRule.extend({
  type: z.literal("prayer"),
  prayers: z.array(z.enum(PRAYERS)),
  leadMinutes,
  jumuahLeadMinutes: leadMinutes.nullable(),
  /** What the lead is counted back from. */
  startsFrom: z.enum(["adhan", "iqama"]).default("adhan"),
  /** The block ends by itself this long after the iqama. Null to wait for "I prayed". */
  congregationMinutes: z.int().min(1).max(LIMITS.congregationMinutes).nullable().default(null),
});

export const prayerSubject = z.object({
  type: z.literal("prayer"),
  prayer: z.enum(PRAYERS),
  endsByItself: z.boolean().default(false),
});

export type PrayerRule = z.infer<typeof prayerRule>;
type PrayerSubject = z.infer<typeof prayerSubject>;

/** What Jumu'ah's congregation lasts beyond the others. */
export const KHUTBA_MINUTES = 30;

const spanOf = (
  rule: PrayerRule,
  prayer: Prayer,
  date: Day,
  context: RuleContext,
  timetable: Timetable,
): PrayerSubject & Span => {
  const { mosque, zone } = context;
  const [dueAt, end] = [timetable(date)[prayer], endOfPrayer(timetable, date, prayer)];
  const isJumuah = nameOnDay(prayer, date) === "jumuah";
  // An iqama that the season has pushed out of the prayer's time must not cost the block.
  const stated = iqamaAt(mosque, { date, prayer, dueAt }, zone);
  const iqama = stated < end ? stated : dueAt;

  const lead = (isJumuah ? rule.jumuahLeadMinutes : null) ?? rule.leadMinutes;
  const start = (rule.startsFrom === "iqama" ? iqama : dueAt) - lead * MINUTE;
  // The congregation does not wait for anyone to finish eating.
  const startsAt = Math.min(afterIftar(prayer, start, date, context), followsMosque(rule) ? iqama : Infinity);

  const span = { type: "prayer", prayer, endsByItself: false, startsAt, dueAt, expiresAt: end } as const;
  if (rule.congregationMinutes === null) return span;
  const length = (rule.congregationMinutes + (isJumuah ? KHUTBA_MINUTES : 0)) * MINUTE;
  return { ...span, endsByItself: true, expiresAt: Math.min(end, iqama + length) };
};

const startOf = ({ startsFrom }: PrayerRule, lead: number, prayers: string, { t, duration }: Wording) =>
  lead
    ? t(`summary.${startsFrom}Before`, { prayers, lead: duration(lead) })
    : t(`summary.${startsFrom}At`, { prayers });

export const prayerKind: Kind<PrayerRule, PrayerSubject> = {
  worship: "prayer",
  create: (common) => ({
    ...common,
    type: "prayer",
    prayers: [...PRAYERS],
    leadMinutes: 0,
    jumuahLeadMinutes: null,
    startsFrom: "adhan",
    congregationMinutes: null,
  }),
  needsPlace: () => true,
  spansOn: (rule, date, context) => {
    const { timetable } = context;
    return timetable ? rule.prayers.map((prayer) => spanOf(rule, prayer, date, context, timetable)) : [];
  },
  partOf: ({ prayer }) => prayer,
  owesNothing: ({ endsByItself }) => !!endsByItself,
  asksLess: () => false,
  problems: (rule, { timetable, mosque }) => ({
    noPlace: !timetable,
    noPrayer: !rule.prayers.length,
    noIqama: followsMosque(rule) && !mosque.jumuahTime && !Object.keys(mosque.iqama).length,
  }),
  title: ({ prayers }, { t, list }) =>
    prayers.length === PRAYERS.length
      ? t("worship.allPrayers")
      : list(prayers.map((prayer) => t(`worship.${prayer}`))) || t("worship.prayer"),
  worshipTitle: ({ prayer }, date, { t }) => t(`worship.${nameOnDay(prayer, date)}`),
  summary: (rule, { apps, days }, wording) => {
    const { t } = wording;
    const prayers = rule.prayers.length % PRAYERS.length ? prayerKind.title(rule, wording) : t("summary.eachPrayer");
    const start = [startOf(rule, rule.leadMinutes, prayers, wording), rule.days.length % 7 && days]
      .filter(Boolean)
      .join(" ");
    const sentence = t(rule.congregationMinutes === null ? "summary.untilPrayed" : "summary.untilCongregation", {
      apps,
      start,
    });
    return hasJumuah(rule) && rule.jumuahLeadMinutes !== null
      ? `${sentence} ${t("summary.onFriday", { start: startOf(rule, rule.jumuahLeadMinutes, t("worship.jumuah"), wording) })}`
      : sentence;
  },
  goal: (rule, wording) => leadInWords(rule, rule.leadMinutes, wording),
};

const followsMosque = (rule: PrayerRule): boolean => rule.startsFrom === "iqama" || rule.congregationMinutes !== null;

export const hasJumuah = ({ prayers, days }: PrayerRule): boolean => prayers.includes("dhuhr") && days.includes(FRIDAY);

/** "15 min before the adhan". */
export const leadInWords = ({ startsFrom }: PrayerRule, count: number, { t }: Wording): string =>
  count
    ? t("summary.lead", { count, call: t(`summary.${startsFrom}`) })
    : t("summary.onTime", { call: t(`summary.${startsFrom}`) });

/*
A rule that blocks around chosen prayers, until they are prayed or the congregation ends.
*/
