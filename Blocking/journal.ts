import { z } from "zod";
import { groupedBy, occurrenceFor, windowIdOf, type Occurrence } from "./occurrence";
import type { BlockWindow } from "./windows";

import { subjectWith } from "./kinds/kinds";

const noteSchema = subjectWith({ name: z.string(), zone: z.string(), date: z.iso.date(), dueAt: z.number() });

type Told = Pick<Occurrence, "id" | "ruleId" | "startsAt" | "expiresAt">;
type Shielding = Pick<Occurrence, "blocked" | "shieldedSince" | "wasHeldToEnd">;
type Entry = Told & Shielding & { note: string };

/** What Screen Time must keep with a window, for it to become history whatever has changed since. */
export const noteOf = ({ id, ruleId, startsAt, expiresAt, ...rest }: BlockWindow): string => JSON.stringify(rest);

export const windowOf = ({
  blockKey,
  state,
  endedAt,
  final,
  lifting,
  blocked,
  shieldedSince,
  wasHeldToEnd,
  later,
  isDoubtful,
  ...window
}: Occurrence): BlockWindow => window;

const withShielding = (occurrence: Occurrence, entry: Entry | undefined): Occurrence => {
  const { shieldedSince: began } = occurrence;
  if (!entry && began === null) return occurrence;
  // Where it has lost the entry, the block still began.
  const told: Occurrence["blocked"] = entry?.blocked ?? (began === null ? [] : [[began, began]]);
  const shieldedSince = entry?.shieldedSince ?? null;
  // The journal may have lost its earlier stretches, as when the clock went back.
  const earlier = occurrence.blocked.filter(
    ([from]) => from !== shieldedSince && !told.some(([start]) => start === from),
  );
  const [blocked, wasHeldToEnd] = [[...earlier, ...told], entry?.wasHeldToEnd ?? occurrence.wasHeldToEnd];
  const isUnchanged =
    shieldedSince === began && wasHeldToEnd === occurrence.wasHeldToEnd && blocked.join() === occurrence.blocked.join();
  return isUnchanged ? occurrence : { ...occurrence, blocked, shieldedSince, wasHeldToEnd };
};

/** Without what it tells of the time before this. */
export const journalSince = (journal: Entry[], since: number): Entry[] =>
  journal
    .filter(({ expiresAt }) => expiresAt > since)
    .map((entry) => {
      const { startsAt, blocked, shieldedSince } = entry;
      if (startsAt >= since) return entry;
      return {
        ...entry,
        blocked: blocked.filter(([, to]) => to > since).map(([from, to]) => [Math.max(from, since), to]),
        shieldedSince: shieldedSince && Math.max(shieldedSince, since),
      };
    });

/** Takes in what really shielded, and adds the blocks that began while the app was closed. */
export const withJournal = (
  live: Occurrence[],
  journal: Entry[],
  isBelieved: (entry: Entry) => boolean,
): Occurrence[] => {
  const entries = new Map(journal.map((entry) => [entry.id, entry]));
  // After a journey, a window can begin under the id of one that ran and ended while the app was closed.
  const apart = live.map((each) => {
    if ((entries.get(each.id)?.expiresAt ?? Infinity) > each.startsAt) return each;
    const { id } = occurrenceFor({ ...each, id: windowIdOf(each.id) }, live);
    return { ...each, id, blockKey: `${each.blockKey}~` };
  });
  const next = apart.map((each) => withShielding(each, entries.get(each.id)));
  for (const { id } of next) entries.delete(id);

  const byDate = groupedBy(next, ({ date }) => date);
  for (const entry of [...entries.values()].filter(isBelieved)) {
    const { id, ruleId, startsAt, expiresAt } = entry;
    // The last release's plan has no notes.
    const { data } = noteSchema.safeParse(JSON.parse(entry.note || "null"));
    if (!data) continue;
    const sameDay = (byDate[data.date] ??= []);
    const begun = occurrenceFor({ ...data, id, ruleId, startsAt, expiresAt }, sameDay);
    const occurrence = withShielding({ ...begun, state: "active" }, entry);
    sameDay.push(occurrence);
    next.push(occurrence);
  }
  return next;
};

/*
Screen Time's journal is the only evidence that a block happened.
*/
