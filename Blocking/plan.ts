import { HOUR } from "../Timekeeping/days";
import { isOpen, stop, type Occurrence } from "./occurrence";
import type { BlockWindow } from "./windows";

export const HORIZON = 48 * HOUR;

const planned = (window: BlockWindow, known: Occurrence | undefined, now: number): Occurrence => {
  const state = window.startsAt <= now ? "active" : "scheduled";
  if (!known) {
    const record = { final: false, completedAt: null, plannedAt: now, handedAt: null, lifting: false, blocked: [] };
    return { ...window, state, ...record };
  }
  const stands =
    isOpen(known) &&
    known.startsAt === window.startsAt &&
    known.dueAt === window.dueAt &&
    known.expiresAt === window.expiresAt &&
    // A record from the future was made under a wrong clock.
    (known.handedAt ?? known.plannedAt) <= now;
  if (stands) return known.state === state ? known : { ...known, state };
  return { ...stop(known, now), ...window, state, lifting: false, plannedAt: Math.min(known.plannedAt, now) };
};

/** What remains of an occurrence that is not to block any more. One that never blocked leaves no record. */
const retired = (known: Occurrence, now: number): Occurrence[] => {
  const isOver = known.expiresAt <= now;
  // It expired under a clock that has since gone back. Beyond the plan, that clock may be the wrong one.
  if (known.state === "expired" && !isOver && known.startsAt < now + HORIZON) return [];
  if (!isOpen(known)) return [known.lifting && isOver ? { ...known, lifting: false } : known];
  const stopped = stop(known, now);
  return stopped.blocked.length ? [{ ...stopped, state: isOver ? "expired" : "skipped", lifting: !isOver }] : [];
};

/**
 * Brings the occurrences in line with the windows that should block from `now` on. Whatever did not change keeps its
 * identity, the list included.
 */
export const replan = (occurrences: Occurrence[], windows: BlockWindow[], now: number): Occurrence[] => {
  const wanted = new Map(windows.map((window) => [window.id, window]));
  const next = occurrences.flatMap((known) => {
    const window = wanted.get(known.id);
    wanted.delete(known.id);
    return window && !known.final ? [planned(window, known, now)] : retired(known, now);
  });
  for (const window of wanted.values()) next.push(planned(window, undefined, now));

  const isSame = next.length === occurrences.length && next.every((each, index) => each === occurrences[index]);
  return isSame ? occurrences : next.sort((a, b) => a.startsAt - b.startsAt);
};

/*
The occurrence engine: the one place where an occurrence is created, becomes active, expires or is dropped.
*/
