import type { ScreenTimeReport } from "../../Services/screenTime";
import { addDays, HOUR, MINUTE } from "../../Timekeeping/days";
import { clockTimeAt, dayAt, instantOf } from "../../Timekeeping/zone";
import type { Coverage, ScreenTimeState } from "./state";

export const latestGap = ({ endsAt, earlierGap }: Coverage, now: number): ScreenTimeReport["gap"] =>
  endsAt !== null && now - endsAt >= MINUTE ? { from: endsAt, to: now } : earlierGap;

/** The moment itself by day. By night, the evening before it and the morning after it. */
const wakingAround = (moment: number, zone: string): number[] => {
  const time = clockTimeAt(zone, moment);
  if (time >= "08:00" && time < "21:00") return [moment];
  const evening = addDays(dayAt(zone, moment), time < "08:00" ? -1 : 0);
  return [instantOf(zone, evening, "21:00"), instantOf(zone, addDays(evening, 1), "08:00")];
};

export const coverageAfterTopUp = (
  { coverage: previous, reserve, activities }: ScreenTimeState,
  now: number,
  { zone, firstWaiting, wasRefused }: { zone: string; firstWaiting: number | undefined; wasRefused: boolean },
): Coverage => {
  const earlierGap = latestGap(previous, now);
  const end = Math.min(firstWaiting ?? Infinity, reserve?.endsAt ?? Infinity);
  if (end === Infinity) return { endsAt: null, earlierGap, warnsAt: null };

  const nextWake = Math.min(...activities.flat().filter((edge) => edge > now));
  const isUncovered = end <= now || (wasRefused && nextWake === Infinity);
  const endsAt =
    isUncovered && previous.endsAt !== null && previous.endsAt <= now ? previous.endsAt : Math.max(end, now);
  if (endsAt === previous.endsAt && previous.warnsAt !== null && (wasRefused || previous.warnsAt <= now))
    return { ...previous, earlierGap };

  const earliest = wasRefused || end === reserve?.endsAt || nextWake === Infinity ? now : nextWake;
  const firstOf = (choices: number[]) => choices.find((moment) => moment > earliest);
  const warnsAt = firstOf(wakingAround(end - 2 * HOUR, zone).slice(0, 1)) ?? firstOf(wakingAround(end, zone));
  return { endsAt, earlierGap, warnsAt: warnsAt ?? null };
};

/*
How far the pretend phone's blocking reaches: its gaps, and when it warns.
*/
