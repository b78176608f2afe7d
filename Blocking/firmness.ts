import { MINUTE, SECOND } from "../Timekeeping/days";

export const FIRMNESSES = ["gentle", "standard", "firm"] as const;
export type Firmness = (typeof FIRMNESSES)[number];

interface Terms {
  /** How often "Later" can be used in one block. */
  laters: number;
  /** The wait before "I can't right now". */
  skipWait: number;
  /** The wait before a running rule is turned off, weakened or paused. */
  changeWait: number;
  /** How long after a prayer begins "I prayed" is taken. */
  prayedAfter: number;
}

export const FIRMNESS: Record<Firmness, Terms> = {
  gentle: { laters: Infinity, skipWait: 0, changeWait: 0, prayedAfter: 0 },
  standard: { laters: 2, skipWait: 10 * SECOND, changeWait: 0, prayedAfter: 0 },
  firm: { laters: 0, skipWait: MINUTE, changeWait: MINUTE, prayedAfter: 5 * MINUTE },
};

export const LATER_MINUTES = [5, 15, 30];

/** The end of a prayer's time, which "Later" never reaches into. */
export const LAST_CALL = 15 * MINUTE;

export const firmest = (all: (Firmness | undefined)[]): Firmness =>
  FIRMNESSES.findLast((firmness) => all.includes(firmness)) ?? "gentle";

/*
How easily a block gives way.
*/
