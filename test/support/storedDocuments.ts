import { keyOf, parseKey, partKeyOf } from "../../Redux/storage/keys";
import { assemble } from "../../Redux/storage/layout";

/** What a Map of storage's entries holds under this name, or null. */
export const documentIn = (entries, name) =>
  assemble(entries.get(keyOf(name)) ?? "null", (part) => entries.get(partKeyOf(keyOf(name), part)) ?? "").value;

export const documentNamesIn = (entries) => [
  ...new Set([...entries.keys()].map(parseKey).flatMap((key) => (key && !key.part ? key.name : []))),
];

// The simulation asks after every step.
const monthsByHead = new Map();

/** The records of every stored month of this kind. */
export const historyIn = (entries, kind) =>
  documentNamesIn(entries).flatMap((name) => {
    if (!name.startsWith(`${kind}:`)) return [];
    const head = entries.get(keyOf(name));
    if (monthsByHead.get(name)?.head !== head) monthsByHead.set(name, { head, records: documentIn(entries, name) });
    return monthsByHead.get(name).records;
  });
