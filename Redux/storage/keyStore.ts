import { z } from "zod";

import type { Storage } from "../../Services/services";
import { parseJson } from "./json";
import { damagedKeyOf, KEY_PREFIX, keyOf, parseKey } from "./keys";
import type { Entries } from "./layout";

/** While this key exists, everything is being replaced. It holds the new heads, and names the other keys that stay. */
const PENDING = "pending";

const pendingSchema = z.object({ heads: z.array(z.tuple([z.string(), z.string()])), kept: z.array(z.string()) });

export const keyStoreOver = (storage: Storage, current: number) => {
  let keys = new Set<string>();
  /** What a replacement still has to do before anything else may be read or written. */
  let unfinished: (() => Promise<void>) | undefined;

  const documentKeys = () => [...keys].flatMap((key) => parseKey(key) ?? []);

  const set = async (key: string, text: string) => {
    if (parseKey(key)?.isCopy) keys.delete(key); // so that one left stale by a failure counts as missing
    await storage.setItem(key, text);
    keys.add(key);
  };

  const remove = async (key: string) => {
    await storage.removeItem(key);
    keys.delete(key);
  };

  const list = async () => {
    keys = new Set((await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)));
  };

  const finish = async (pendingKey: string, { heads, kept }: z.infer<typeof pendingSchema>) => {
    await list();
    const staying = new Set([pendingKey, ...kept, ...heads.map(([key]) => key)]);
    for (const key of [...keys]) if (!staying.has(key)) await remove(key);
    for (const [key, text] of heads) await set(key, text);
    await remove(pendingKey);
  };

  const settle = async () => {
    await unfinished?.();
    unfinished = undefined;
  };

  return {
    /** Finishes a replacement that was interrupted. False, with nothing touched, if a later format is stored. */
    open: async () => {
      await list();
      if (documentKeys().some(({ format }) => format > current)) return false;
      const key = documentKeys().find(({ name }) => name === PENDING)?.key;
      const { data } = pendingSchema.safeParse(key && parseJson(await storage.getItem(key)));
      unfinished = key ? () => (data ? finish(key, data) : remove(key)) : undefined;
      await settle();
      return true;
    },

    settle,
    documentKeys,
    has: (key: string) => keys.has(key),
    get: (key: string) => storage.getItem(key),
    set: (key: string, text: string) => settle().then(() => set(key, text)),
    remove: (key: string) => settle().then(() => remove(key)),

    /** Parts go first, beside the old ones, and then one write decides. It rejects only if nothing has changed. */
    replaceAll: async (entries: Entries[], { keepsDamaged }: { keepsDamaged: boolean }) => {
      await settle();
      const key = keyOf(PENDING, current);
      const parts = entries.flatMap((each) => each.parts);
      const partKeys = parts.map(([partKey]) => partKey);
      const damagedKeys = [...keys].filter((each) => keepsDamaged && each.startsWith(damagedKeyOf("")));
      const pending = { heads: entries.flatMap((each) => each.heads), kept: [...partKeys, ...damagedKeys] };

      // A write that fails may still read back, so a refused decision is removed, with the space that it took.
      const added = [key, ...partKeys.filter((each) => !keys.has(each))];
      unfinished = async () => {
        for (const each of added) await remove(each);
      };
      try {
        for (const [partKey, text] of parts) await set(partKey, text);
        await set(key, JSON.stringify(pending));
        unfinished = () => finish(key, pending);
      } finally {
        await Promise.allSettled([settle()]);
      }
    },
  };
};

/*
The app's keys, and the one way to replace them all: migration, restore and reset.
*/
