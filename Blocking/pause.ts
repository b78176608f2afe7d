import { z } from "zod";

import type { Day } from "../Timekeeping/days";
import type { LocalTimes } from "../Timekeeping/timetable";
import { startOfDay } from "../Timekeeping/zone";

const WORSHIPS = ["prayer", "quran", "adhkar", "quiet"] as const;
export type Worship = (typeof WORSHIPS)[number];

export const PAUSABLE = [...WORSHIPS, "alerts"] as const;
export type Pausable = (typeof PAUSABLE)[number];

export const pauseSchema = z.object({
  holds: z.array(z.enum(PAUSABLE)),
  /** The day on which it was asked for. */
  madeOn: z.iso.date(),
  /** Which spell of a clock that seemed behind it was asked for in, if any. */
  behindSince: z.number().nullable().default(null),
  /** Its last morning. Null until resumed. */
  endsOn: z.iso.date().nullable(),
  /** A pause from format 1 keeps the hour that it was promised to end at. */
  endsAt: z.number().optional(),
});

export type Pause = z.infer<typeof pauseSchema>;

export const endOfPause = ({ endsOn, endsAt }: Pause, { zone, timetable }: LocalTimes): number =>
  endsOn ? (endsAt ?? timetable?.(endsOn).fajr ?? startOfDay(zone, endsOn)) : Infinity;

/** Whether the pause holds this on the whole of a day, its night included. */
export const isPausedOn = (pause: Pause | null, what: Pausable, date: Day): boolean =>
  !!pause && pause.holds.includes(what) && (!pause.endsOn || date < pause.endsOn);

/** When the pause lets go of this: -Infinity if it does not hold it. */
export const pausedUntil = (pause: Pause | null, what: Pausable, local: LocalTimes): number =>
  pause?.holds.includes(what) ? endOfPause(pause, local) : -Infinity;

/*
A pause: the kinds of worship that it holds, until Fajr of its last morning.
*/
