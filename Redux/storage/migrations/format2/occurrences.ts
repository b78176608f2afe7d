import { isFields, withEach, withFields, type Fields, type Migration } from "../migration";
import { zoneInFormat1 } from "./zone";

const recordsIn = (value: unknown): Fields[] => (Array.isArray(value) ? value.filter(isFields) : []);

export const migrateOccurrences: Migration = (documents) => {
  const zone = zoneInFormat1(documents.settings);
  const rules = recordsIn(withFields(documents.rules, ({ list }) => list));
  const days: Record<string, Fields[]> = {};

  const migrated = ({ completedAt, plannedAt, handedAt, ...old }: Fields) => {
    const { id, ruleId, type, date, prayer, state, startsAt, dueAt, expiresAt, blocked } = old;
    const rule = rules.find((each) => each.id === ruleId && each.type === type);
    const marks = days[String(date)] ?? [];
    if (prayer && state === "completed" && !marks.some((mark) => mark.prayer === prayer)) {
      days[String(date)] = [...marks, { prayer, dueAt, at: completedAt }];
    }
    const blockedTo = Array.isArray(blocked) ? blocked.flat().at(-1) : undefined;
    // A prayer marked afterwards was stored as a completed block. The mark is now apart, and the block is as it ended.
    const wasMarkedAfter = state === "completed" && !!prayer && Number(completedAt) >= Number(expiresAt);
    const ending = wasMarkedAfter ? (blockedTo === expiresAt ? "expired" : "skipped") : state;
    return {
      ...old,
      blockKey: prayer ? `${date}_${prayer}` : id,
      name: typeof rule?.name === "string" ? rule.name : "",
      isQuranMode: rule?.scope === "allExcept",
      zone,
      state: ending,
      endedAt:
        ending === "active"
          ? null
          : ending === "expired"
            ? expiresAt
            : ending === "completed"
              ? completedAt
              : (blockedTo ?? startsAt),
      shieldedSince: state === "active" && handedAt ? Math.max(Number(handedAt), Number(startsAt)) : null,
      wasHeldToEnd: ending === "expired",
    };
  };
  const begun = (list: unknown) =>
    withEach(Array.isArray(list) ? list.filter((each) => each?.state !== "scheduled") : list, migrated);

  const months = Object.keys(documents).filter((name) => name.startsWith("occurrences:"));
  return {
    ...documents,
    ...Object.fromEntries(months.map((name) => [name, begun(documents[name])])),
    occurrences: withFields(documents.occurrences, ({ live }) => ({ live: begun(live) })),
    prayers: { days },
  };
};

/*
Occurrences, from format 1 to 2. Each gains its own title and zone, and the prayers that were confirmed become marks.
Those still to come are no longer stored.
*/
