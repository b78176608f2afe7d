import type { Storage } from "../../Services/services";
import { schemaOf, type Documents } from "./format";
import { KEY_PREFIX, keyOf, parseKey } from "./keys";
import { latestFormat, migrate, type Migrations } from "./migrations/migrations";

export const DAMAGED = Symbol("damaged");

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return DAMAGED;
  }
};

/** Written after the last migrated document. Until it is there, the older format is the whole one. */
const MIGRATED = "migrated";

export const documentStoreOver = (storage: Storage, migrations: Migrations) => {
  const current = latestFormat(migrations);
  let names = new Set<string>();

  const listKeys = async () => (await storage.getAllKeys()).flatMap((key) => parseKey(key) ?? []);
  const readText = (name: string) => storage.getItem(keyOf(name, current));

  const remove = async (name: string) => {
    await storage.removeItem(keyOf(name, current));
    names.delete(name);
  };

  const migrateFrom = async (from: number) => {
    const [whole, texts]: [Documents, Record<string, string>] = [{}, {}];
    for (const { key, name, format } of await listKeys()) {
      if (format !== from || name === MIGRATED) continue;
      const text = (await storage.getItem(key)) ?? "";
      const value = parseJson(text);
      if (value === DAMAGED) texts[name] = text;
      else whole[name] = value;
    }
    for (const [name, value] of Object.entries(migrate(whole, from, migrations))) texts[name] ??= JSON.stringify(value);
    for (const [name, text] of Object.entries({ ...texts, [MIGRATED]: "true" }))
      await storage.setItem(keyOf(name, current), text);
  };

  return {
    /** Brings what is stored to today's format. False if a newer version wrote any of it. */
    open: async () => {
      const keys = await listKeys();
      if (keys.some(({ format }) => format > current)) return false;
      const oldest = Math.min(current, ...keys.map(({ format }) => format));
      const stored = Math.max(oldest, ...keys.filter(({ name }) => name === MIGRATED).map(({ format }) => format));
      if (stored < current) await migrateFrom(stored);
      for (const { key, format } of keys) if (format < current) await storage.removeItem(key);
      names = new Set(
        (stored < current ? await listKeys() : keys.filter(({ format }) => format === current)).map(({ name }) => name),
      );
      return true;
    },

    names: () => [...names],

    /** Undefined if there is none, or DAMAGED. Rejects if the read fails. */
    read: async (name: string): Promise<unknown> => {
      if (!names.has(name)) return undefined;
      const { success, data } = schemaOf(name).safeParse(parseJson((await readText(name)) ?? ""));
      return success ? data : DAMAGED;
    },

    write: async (name: string, value: unknown) => {
      await storage.setItem(keyOf(name, current), JSON.stringify(value));
      names.add(name);
    },

    remove,

    setAside: async (name: string, at: number) => {
      const text = await readText(name);
      if (text) await storage.setItem(`${KEY_PREFIX}damaged:${at}:${name}`, text);
      await remove(name);
    },

    erase: async () => {
      for (const key of await storage.getAllKeys()) if (key.startsWith(KEY_PREFIX)) await storage.removeItem(key);
      names.clear();
    },
  };
};

export type DocumentStore = ReturnType<typeof documentStoreOver>;

/*
Reads and writes one document at a time, as JSON under a versioned key.
*/
