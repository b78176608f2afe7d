import { clear, createStore, del, get, keys, set, setMany } from "idb-keyval";

import type { Storage } from "../../Services/services";
import { phone } from "./state";

const store = createStore("mawqut", "keyval");

const unless = async <Result>(fault: "readsFail" | "writesFail", work: () => Promise<Result>) => {
  if (phone().storage === fault) throw new Error(`Pretend storage: ${fault}`);
  return work();
};

export const storage: Storage = {
  getAllKeys: () => unless("readsFail", () => keys<string>(store)),
  getItem: (key) => unless("readsFail", async () => (await get<string>(key, store)) ?? null),
  setItem: (key, value) => unless("writesFail", () => set(key, value, store)),
  removeItem: (key) => unless("writesFail", () => del(key, store)),
};

export const replaceStorage = async (entries: Record<string, string>) => {
  await clear(store);
  await setMany(Object.entries(entries), store);
};

/*
The app's storage, in IndexedDB, with failures to order.
*/
