import type { Storage } from "../../Services/services";
import { schemaOf, type Migration } from "./format";

export const DAMAGED = Symbol("damaged");

const PREFIX = "mawqut:";
const KEY = /^mawqut:v(\d+):(.+)$/;

const keyOf = (name: string, format: number) => `${PREFIX}v${format}:${name}`;

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return DAMAGED;
  }
};

export const documentStoreOver = (storage: Storage, migrations: Migration[]) => {
  const current = migrations.length + 1;
  /** The newest format in which each document is stored. */
  const formats = new Map<string, number>();

  const readText = (name: string) => storage.getItem(keyOf(name, formats.get(name) ?? current));

  const remove = async (name: string) => {
    for (let format = 1; format <= current; format++) await storage.removeItem(keyOf(name, format));
    formats.delete(name);
  };

  return {
    /** Finds what is stored. False if a newer version wrote any of it. */
    open: async () => {
      formats.clear();
      for (const key of await storage.getAllKeys()) {
        const [, format, name] = KEY.exec(key) ?? [];
        if (name) formats.set(name, Math.max(Number(format), formats.get(name) ?? 0));
      }
      return [...formats.values()].every((format) => format <= current);
    },

    names: () => [...formats.keys()],

    /** The value in today's format, undefined if there is none, or DAMAGED. Rejects if a read or a migration fails. */
    read: async (name: string): Promise<unknown> => {
      const format = formats.get(name);
      if (!format) return undefined;
      const stored = parseJson((await readText(name)) ?? "");
      if (stored === DAMAGED) return DAMAGED;
      const migrated = migrations.slice(format - 1).reduce((value, step) => step(name, value), stored);
      const { success, data } = schemaOf(name).safeParse(migrated);
      return success ? data : DAMAGED;
    },

    write: async (name: string, value: unknown) => {
      await storage.setItem(keyOf(name, current), JSON.stringify(value));
      formats.set(name, current);
    },

    remove,

    setAside: async (name: string, at: number) => {
      const text = await readText(name);
      if (text) await storage.setItem(`${PREFIX}damaged:${at}:${name}`, text);
      await remove(name);
    },

    erase: async () => {
      for (const key of await storage.getAllKeys()) if (key.startsWith(PREFIX)) await storage.removeItem(key);
      formats.clear();
    },
  };
};

export type DocumentStore = ReturnType<typeof documentStoreOver>;

/*
Reads and writes one document at a time, as JSON under a versioned key.
*/
