import type { Storage } from "../../Services/services";
import { isDocumentName, type Documents } from "./format";
import { checksum } from "./json";
import { copyKeyOf, damagedKeyOf, keyOf, partKeyOf } from "./keys";
import { keyStoreOver } from "./keyStore";
import { changedLayout, entriesFor, wholeLayout, type Layout } from "./layout";
import { latestFormat, migrate, type Migrations } from "./migrations/migrations";
import { readDocument, type StoredDocument } from "./readDocument";
import { initialDocuments, salvage, salvageAll, type Losses } from "./salvage";

/** The copy of a longer part would double a tap's writing, so it waits for `tidy`. */
const MAX_COPIED_AT_ONCE = 4000;
/** More than this are joined into one by `tidy`. */
const MAX_PARTS = 8;

export const documentStoreOver = (storage: Storage, migrations: Migrations) => {
  const current = latestFormat(migrations);
  const keyStore = keyStoreOver(storage, current);
  /** The documents that have been read or written in this run. */
  const known = new Map<string, StoredDocument>();

  const noteWritten = (name: string, value: unknown, layout: Layout) =>
    known.set(name, { value, layout: { ...layout, unwritten: {} } });

  const namesIn = (format: number) => [
    ...new Set(keyStore.documentKeys().flatMap((each) => (each.format === format && !each.part ? each.name : []))),
  ];

  const setAside = async (name: string, texts: string[]) => {
    const text = texts.join("\n");
    if (text) await keyStore.set(damagedKeyOf(`${checksum(text)}:${name}`), text);
  };

  const removePartsOf = async (name: string, kept: string[] = []) => {
    for (const each of keyStore.documentKeys())
      if (each.name === name && each.part && !kept.includes(each.part)) await keyStore.remove(each.key);
  };

  const write = async (name: string, value: unknown, isAfresh = false) => {
    const key = keyOf(name, current);
    const before: Partial<StoredDocument> = known.get(name) ?? { layout: wholeLayout(initialDocuments()[name] ?? []) };
    if (before.damage) await setAside(name, before.damage.texts);
    const layout = before.layout && !isAfresh ? changedLayout(before.layout, value) : wholeLayout(value);
    const parts = Object.entries(layout.unwritten).map(([part, text]) => [partKeyOf(key, part), text] as const);
    for (const [partKey, text] of parts) await keyStore.set(partKey, text);
    await keyStore.set(key, layout.head);
    noteWritten(name, value, layout);

    try {
      for (const [partKey, text] of parts)
        if (isAfresh || text.length <= MAX_COPIED_AT_ONCE) await keyStore.set(copyKeyOf(partKey), text);
      await keyStore.set(copyKeyOf(key), layout.head);
      await removePartsOf(name, layout.parts);
    } catch {
      // The change itself is stored, and `tidy` makes the copies that are missing.
    }
  };

  const replaceAll = async (documents: Documents, options: { keepsDamaged: boolean }) => {
    const laidOut = Object.entries(documents).map(([name, value]) => ({ name, value, layout: wholeLayout(value) }));
    await keyStore.replaceAll(
      laidOut.map(({ name, layout }) => entriesFor(keyOf(name, current), layout)),
      options,
    );
    known.clear();
    for (const { name, value, layout } of laidOut) noteWritten(name, value, layout);
  };

  const migrateFrom = async (from: number): Promise<Losses> => {
    const found: Record<string, StoredDocument> = {};
    for (const name of namesIn(from))
      found[name] = await readDocument(keyOf(name, from), keyStore.get, (value) => ({ value, lost: 0 }));
    // Null stands for a document of which nothing could be read.
    const values = Object.fromEntries(Object.entries(found).map(([name, { value }]) => [name, value ?? null]));
    const { documents, losses } = salvageAll(migrate(values, from, migrations));
    for (const [name, { value, damage }] of Object.entries(found)) {
      if (damage) losses[name] = 0;
      if (name in losses) await setAside(name, damage?.texts ?? [JSON.stringify(value)]);
    }
    await replaceAll(documents, { keepsDamaged: true });
    return losses;
  };

  return {
    /** Brings what is stored to today's format, and gives what was lost on the way. Null if a newer version wrote any of it. */
    open: async (): Promise<Losses | null> => {
      known.clear();
      if (!(await keyStore.open())) return null;
      const oldest = Math.min(current, ...keyStore.documentKeys().map(({ format }) => format));
      const losses = oldest < current ? await migrateFrom(oldest) : {};
      await keyStore.settle();
      return losses;
    },

    names: () => namesIn(current).filter(isDocumentName),

    /** Undefined if there is none. Rejects if the read fails. */
    read: async (name: string): Promise<StoredDocument | undefined> => {
      const key = keyOf(name, current);
      await keyStore.settle();
      if (!keyStore.has(key) && !keyStore.has(copyKeyOf(key))) return undefined;
      const document = await readDocument(key, keyStore.get, (value) => salvage(name, value));
      known.set(name, document);
      return document;
    },

    /** All or nothing. */
    write: (name: string, value: unknown) => write(name, value),

    remove: async (name: string) => {
      await keyStore.remove(copyKeyOf(keyOf(name, current)));
      await keyStore.remove(keyOf(name, current));
      known.delete(name);
      await removePartsOf(name);
    },

    /** The writing that is too much for a tap: mending what was damaged, joining parts, and copying large ones. */
    tidy: async () => {
      for (const [name, { value, layout }] of known) {
        const key = keyOf(name, current);
        if (!layout || layout.parts.length > MAX_PARTS) {
          await write(name, value, true);
          continue;
        }
        for (const each of [...layout.parts.map((part) => partKeyOf(key, part)), key])
          if (!keyStore.has(copyKeyOf(each))) await keyStore.set(copyKeyOf(each), (await keyStore.get(each)) ?? "");
      }
    },

    /** All or nothing, even if the app is killed. */
    replaceAll: (documents: Documents) => replaceAll(documents, { keepsDamaged: false }),
  };
};

export type DocumentStore = ReturnType<typeof documentStoreOver>;

/*
Reads and writes whole documents in today's format, whatever keys each lies in.
*/
