import { finish, type Occurrence } from "./occurrence";

/** A prayer whose time has passed without "I prayed". */
export const canBeMarked = ({ type, state, expiresAt }: Occurrence, now: number): boolean =>
  type === "prayer" && (state === "expired" || state === "skipped") && expiresAt <= now;

/** Only a mark completes a prayer after its window. */
export const isMarked = ({ type, completedAt, expiresAt }: Occurrence): boolean =>
  type === "prayer" && completedAt !== null && completedAt >= expiresAt;

export const marked = (occurrence: Occurrence, now: number): Occurrence => finish(occurrence, "completed", now);

/** As it was before the mark: expired if it blocked to the end of its window, and skipped if not. */
export const unmarked = (occurrence: Occurrence): Occurrence => {
  const ranOut = occurrence.blocked.some(([, to]) => to >= occurrence.expiresAt);
  return { ...occurrence, state: ranOut ? "expired" : "skipped", final: !ranOut, completedAt: null };
};

/*
Marking a prayer as prayed after its block has ended, and taking the mark back. Neither changes the minutes blocked.
*/
