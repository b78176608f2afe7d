import { keysOf } from "./json";
import { isFields, type Fields } from "./migrations/migration";

type Primitive = string | number | boolean | null;

/** Neighbouring keys that take the same patch share an entry. */
type FieldsPatch = { set: [Patch, ...string[]][]; drop?: string[]; order?: string[] };

/** Each is a run of items kept as they were, one kept with a patch, or a new one. */
type ItemsPatch = { items: ({ from: number; count: number } | { from: number; patch: Patch } | [unknown])[] };

/** A primitive, or `is`, replaces the value. */
export type Patch = Primitive | { is: unknown } | FieldsPatch | ItemsPatch;

const replacement = (value: unknown): Patch =>
  typeof value === "object" && value ? { is: value } : (value as Primitive);

const diffFields = (before: Fields, after: Fields): Patch | undefined => {
  const [had, has] = [keysOf(before), keysOf(after)];
  const drop = had.filter((key) => after[key] === undefined);
  if (drop.length && !has.length) return replacement(after);

  const set: FieldsPatch["set"] = [];
  for (const key of has) {
    const patch = diff(before[key], after[key]);
    if (patch === undefined) continue;
    const last = set.at(-1);
    if (last && JSON.stringify(last[0]) === JSON.stringify(patch)) last.push(key);
    else set.push([patch, key]);
  }
  const usualOrder = keysOf(Object.fromEntries([...had, ...has].map((key) => [key, after[key]])));
  const isReordered = has.some((key, index) => key !== usualOrder[index]);
  if (!set.length && !drop.length && !isReordered) return undefined;
  return { set, ...(drop.length > 0 && { drop }), ...(isReordered && { order: has }) };
};

const idOf = (item: unknown) => (isFields(item) ? item.id : undefined);

const diffItems = (before: unknown[], after: unknown[]): Patch | undefined => {
  const indexes = new Map(before.map((item, index) => [item, index]));
  const kept = new Set(after);
  const changedIndexes = new Map(before.flatMap((item, index) => (kept.has(item) ? [] : [[idOf(item), index]])));

  /** Where an item came from: itself, the record with its id, or the one that stood next. */
  const sourceOf = (item: unknown, next: number) => {
    if (item === before[next]) return next;
    if (typeof item !== "object") return undefined;
    const isNextChanged = next < before.length && !kept.has(before[next]) && idOf(before[next]) === idOf(item);
    return indexes.get(item) ?? (isNextChanged ? next : changedIndexes.get(idOf(item)));
  };

  const items: ItemsPatch["items"] = [];
  let next = 0;
  for (const item of after) {
    const from = sourceOf(item, next);
    if (from === undefined) {
      items.push([item]);
      if (!kept.has(before[next])) next++;
      continue;
    }
    const [patch, last] = [diff(before[from], item), items.at(-1)];
    if (patch !== undefined) items.push({ from, patch });
    else if (last && "count" in last && last.from + last.count === from) last.count++;
    else items.push({ from, count: 1 });
    next = from + 1;
  }
  const isWholeRun = (run: (typeof items)[number]) => "count" in run && run.count === before.length;
  if (before.length === after.length && items.every(isWholeRun)) return undefined;
  return items.every(Array.isArray) ? replacement(after) : { items };
};

/** What turns one JSON value into another, or undefined if they are the same. Parts that they share are not visited. */
export const diff = (before: unknown, after: unknown): Patch | undefined => {
  if (before === after) return undefined;
  if (Array.isArray(before) && Array.isArray(after)) return diffItems(before, after);
  return isFields(before) && isFields(after) ? diffFields(before, after) : replacement(after);
};

/** `before` may be damaged, and the result then is too. */
export const applyPatch = (before: unknown, patch: Patch | undefined): unknown => {
  if (patch === undefined) return before;
  if (typeof patch !== "object" || !patch) return patch;
  if ("is" in patch) return patch.is;
  if ("items" in patch) {
    const items: unknown[] = Array.isArray(before) ? before : [];
    return patch.items.flatMap((run) => {
      if (Array.isArray(run)) return run;
      return "count" in run ? items.slice(run.from, run.from + run.count) : [applyPatch(items[run.from], run.patch)];
    });
  }
  const fields = new Map(Object.entries(isFields(before) ? before : {}));
  for (const key of patch.drop ?? []) fields.delete(key);
  for (const [each, ...keys] of patch.set) for (const key of keys) fields.set(key, applyPatch(fields.get(key), each));
  return Object.fromEntries(patch.order?.map((key) => [key, fields.get(key)]) ?? fields);
};

/*
The difference between two values of a document, so that a change to a large one is stored without the rest.
*/
