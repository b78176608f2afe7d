import type { Block } from "../../Blocking/blocks";

export type PrayerStanding = "prayed" | "notConfirmed" | "skipped" | "active" | "noRecord";

const OF_PRAYER = {
  scheduled: "noRecord",
  active: "active",
  completed: "prayed",
  expired: "notConfirmed",
  skipped: "skipped",
} as const;

const OF_READING = { ...OF_PRAYER, completed: "completed", expired: "missed" } as const;

export const prayerStanding = (block: Block | undefined): PrayerStanding =>
  block ? OF_PRAYER[block.state] : "noRecord";

export const standingOf = ({ type, state }: Block) => (type === "prayer" ? OF_PRAYER : OF_READING)[state];

/*
The word for how a block stands. A prayer is never called missed, since the app cannot know that.
*/
