import { HOUR } from "../Timekeeping/days";
import { isSamePrayer } from "../Worship/prayers";
import {
  cutShort,
  finish,
  groupedBy,
  isActive,
  occurrenceFor,
  ranOut,
  windowIdOf,
  type Occurrence,
} from "./occurrence";
import type { BlockWindow } from "./windows";

export const HORIZON = 48 * HOUR;

/** Whether an occurrence is of this window, though the window's times may since have moved. */
export const isOf = (occurrence: Occurrence, window: BlockWindow): boolean =>
  occurrence.ruleId === window.ruleId &&
  windowIdOf(occurrence.id) === window.id &&
  (occurrence.type === "prayer" && window.type === "prayer"
    ? isSamePrayer(occurrence, window)
    : occurrence.type === window.type);

/** A skip holds for the whole of a prayer's time. Any other window that has been moved to later blocks again. */
const settles = ({ state, final, endedAt }: Occurrence, { type, startsAt }: BlockWindow) =>
  state === "active" || state === "completed" || (final && (type === "prayer" || startsAt <= (endedAt ?? Infinity)));

/** The windows that still need an occurrence. */
export const unsettled = (windows: BlockWindow[], live: Occurrence[]): BlockWindow[] => {
  const known = groupedBy(live, ({ id }) => windowIdOf(id));
  return windows.filter((window) => !known[window.id]?.some((each) => isOf(each, window) && settles(each, window)));
};

interface Moment {
  now: number;
  /** Those that should block now. */
  windows: BlockWindow[];
  isDone: (occurrence: Occurrence) => boolean;
  /** The user has just edited or paused its rule. Only then is a block that this ends a skip. */
  isByUser: (occurrence: Occurrence) => boolean;
  /** A change of place, zone or times does not move it. */
  holdsFirm: (occurrence: Occurrence) => boolean;
  isClockDoubted: boolean;
}

const carriedOn = (active: Occurrence, { now, windows, isDone, isByUser, holdsFirm }: Moment): Occurrence => {
  if (active.expiresAt <= now) return { ...active, state: "expired", endedAt: active.expiresAt };
  if (isDone(active)) return finish(active, "completed", now);

  if (!isByUser(active) && active.startsAt <= now && holdsFirm(active)) return active;

  const window = windows.find((each) => isOf(active, each));
  if (!window) {
    const isReplaced =
      active.type !== "prayer" && windows.some(({ ruleId, type }) => ruleId === active.ruleId && type === active.type);
    return cutShort(active, isByUser(active) && !isReplaced ? "skipped" : "expired", now);
  }
  const moved = {
    ...active,
    ...window,
    id: active.id,
    zone: window.dueAt === active.dueAt ? active.zone : window.zone,
  };
  return JSON.stringify(moved) === JSON.stringify(active) ? active : moved;
};

/** Brings the begun occurrences up to this moment. Whatever did not change keeps its identity, the list included. */
export const advanceOccurrences = (live: Occurrence[], moment: Moment): Occurrence[] => {
  const next = live.map((each) => (isActive(each) ? carriedOn(each, moment) : each));
  for (const window of unsettled(moment.windows, next)) {
    next.push({ ...occurrenceFor(window, next), state: "active", ...(moment.isClockDoubted && { isDoubtful: true }) });
  }
  return next.every((each, index) => each === live[index]) ? live : next;
};

/** What is left of an occurrence once a clock that ran ahead is set back to `now`. */
export const takenBack = (occurrence: Occurrence, now: number): Occurrence[] => {
  const { startsAt, endedAt, final, blocked, later } = occurrence;
  if (startsAt > now) return [];
  if ((endedAt ?? Infinity) <= now) return [occurrence];
  return [
    {
      ...occurrence,
      ...(final ? { endedAt: now } : ranOut(occurrence) && { state: "active", endedAt: null }),
      blocked: blocked.filter(([from]) => from < now).map(([from, to]) => [from, Math.min(to, now)]),
      wasHeldToEnd: false,
      ...(later && { later: { ...later, until: now } }),
    },
  ];
};

/*
The occurrence engine: the one place where an occurrence begins, completes, expires or is cut short.
*/
