import * as fc from "fast-check";

import { parseJsonStart } from "../../Redux/storage/json";
import { assemble, changedLayout, wholeLayout } from "../../Redux/storage/layout";
import { applyPatch, diff } from "../../Redux/storage/patch";

// Few keys and values, so that two documents have much in common.
const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, 0, 1, "", "ذ".repeat(400), false, { id: "shared" }, [1]),
    fc.array(tie("value"), { maxLength: 5 }),
    fc.dictionary(fc.constantFrom("id", "a", "b", "2", "10", "is", "items"), tie("value"), { noNullPrototype: true }),
  ),
}));

test("a stored patch gives exactly the new value, with its keys in order", () =>
  fc.assert(
    fc.property(value, value, (before, after) => {
      const { patch } = JSON.parse(JSON.stringify({ patch: diff(before, after) }));
      expect(JSON.stringify(applyPatch(before, patch))).toBe(JSON.stringify(after));
    }),
    { numRuns: 3000, seed: 1 },
  ));

test("a document reads back as it was last written, through any run of changes", () =>
  fc.assert(
    fc.property(fc.array(fc.record({ a: value, b: value })), (versions) => {
      const parts = {};
      let layout = wholeLayout({});
      for (const version of versions) {
        layout = changedLayout({ ...layout, unwritten: {} }, version);
        Object.assign(parts, layout.unwritten);
        expect(JSON.stringify(assemble(layout.head, (part) => parts[part]).value)).toBe(JSON.stringify(version));
      }
    }),
    { numRuns: 300, seed: 1 },
  ));

test.each([
  ['{"pages":{"1":10,"2":20},"removed":[]', { pages: { 1: 10, 2: 20 }, removed: [] }],
  ['{"pages":{"1":10,"2":2', { pages: { 1: 10 } }],
  ['[{"title":"a, \\"b\\"]"},{"title":"c,', [{ title: 'a, "b"]' }]],
  ["[1,2,\u0000,4]", [1, 2]],
  ["", undefined],
])("%j is read as far as it goes", (text, expected) => expect(parseJsonStart(text)).toEqual(expected));
