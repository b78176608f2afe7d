import { checksum, parseJson, parseJsonStart } from "./json";
import { copyKeyOf, partKeyOf } from "./keys";
import { isFields } from "./migrations/migration";
import { applyPatch, diff, type Patch } from "./patch";

// In characters. With copies, a tap that changes three documents stays under 16 kB.
const MAX_WHOLE = 1500;
const MAX_CHANGE = 600;

export interface Layout {
  /** The text under the document's own key. Writing it is what makes a change count. */
  head: string;
  /** The checksums that name its parts: a whole value, then patches. A small document has none. */
  parts: string[];
  /** What the parts add up to, or what a head without parts holds. */
  base: unknown;
  /** The texts of the parts that are not stored yet. */
  unwritten: Record<string, string>;
}

const headOf = (parts: string[], change?: Patch) =>
  JSON.stringify({ $parts: parts, $change: change, $check: checksum(JSON.stringify([parts, change])) });

const withPart = (layout: Layout, text: string, base: unknown): Layout => {
  const part = checksum(text);
  const parts = [...layout.parts, part];
  return { head: headOf(parts), parts, base, unwritten: { ...layout.unwritten, [part]: text } };
};

export const wholeLayout = (value: unknown): Layout => {
  const small = { head: JSON.stringify(value), parts: [], base: value, unwritten: {} };
  return small.head.length <= MAX_WHOLE ? small : withPart(small, small.head, value);
};

/** Leaves the stored parts alone. The head carries what has changed since, until that is enough for a part of its own. */
export const changedLayout = (before: Layout, value: unknown): Layout => {
  if (!before.parts.length) {
    const whole = wholeLayout(value);
    return whole.parts.length ? changedLayout(withPart(before, before.head, before.base), value) : whole;
  }
  const change = diff(before.base, value);
  const text = JSON.stringify(change) ?? "";
  return text.length <= MAX_CHANGE ? { ...before, head: headOf(before.parts, change) } : withPart(before, text, value);
};

const withCopy = (key: string, text: string): [string, string][] => [
  [key, text],
  [copyKeyOf(key), text],
];

/** The keys and texts that store a whole layout. */
export const entriesFor = (key: string, { head, unwritten }: Layout) => ({
  parts: Object.entries(unwritten).flatMap(([part, text]) => withCopy(partKeyOf(key, part), text)),
  heads: withCopy(key, head),
});

export type Entries = ReturnType<typeof entriesFor>;

/** The parts that a head names, even a damaged one. */
export const partsOf = (head: string): string[] => {
  const fields = head.includes('"$parts"') && (parseJson(head) ?? parseJsonStart(head));
  return isFields(fields) && Array.isArray(fields.$parts) ? fields.$parts.map(String) : [];
};

/** The document that these texts hold, as far as it can be read. It has a layout only if none of them is damaged. */
export const assemble = (head: string, textOf: (part: string) => string): { value: unknown; layout?: Layout } => {
  const [fields, parts] = [parseJson(head), partsOf(head)];
  if (!parts.length && !(isFields(fields) && "$check" in fields)) {
    if (fields === undefined) return { value: parseJsonStart(head) };
    return { value: fields, layout: { head, parts, base: fields, unwritten: {} } };
  }

  const [first = "", ...later] = parts;
  let base = parseJson(textOf(first)) ?? parseJsonStart(textOf(first));
  for (const part of later) {
    if (checksum(textOf(part)) !== part) return { value: base };
    base = applyPatch(base, parseJson(textOf(part)) as Patch);
  }
  const change = isFields(fields) ? (fields.$change as Patch | undefined) : undefined;
  if (head !== headOf(parts, change)) return { value: base };
  const value = applyPatch(base, change);
  return checksum(textOf(first)) === first ? { value, layout: { head, parts, base, unwritten: {} } } : { value };
};

/*
How a document lies in keys. A small one is plain JSON; a large one is parts that never change, named by its head.
*/
