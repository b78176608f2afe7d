import type { Store } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";

import {
  storageRead,
  storageRefused,
  writeFailed,
  writeFailureDismissed,
  writeSettled,
  type Unsaved,
} from "../slices/storage";
import { dataErased, documentsOf, documentsReplaced, rootReducer, type RootState } from "../state";
import { DAMAGED, type DocumentStore } from "./documentStore";
import { isMonth, SLICE_NAMES, sliceOf, type Documents } from "./format";

export const persistenceFor = (documentStore: DocumentStore, getStore: () => Store<RootState>) => {
  const getState = () => getStore().getState();
  const dispatch: Store["dispatch"] = (action) => getStore().dispatch(action);

  /** What storage holds. */
  let saved: Documents = {};
  /** Documents whose last write failed. Storage may read back either value until they are written again. */
  const doubtful = new Set<string>();

  let queue: Promise<unknown> = Promise.resolve();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => (queue = queue.then(work, work)) as Promise<T>;

  /** The refused values that nothing has replaced since. */
  const retriable = (): Documents => {
    const documents = documentsOf(getState());
    const unsaved = Object.entries(getState().storage.unsaved ?? {});
    const standing = unsaved.filter(([name, { previous }]) => documents[name] === previous);
    return Object.fromEntries(standing.map(([name, { attempted }]) => [name, attempted]));
  };

  let rollBacks = 0;
  const rollBack = () => {
    rollBacks++;
    const unsaved: Unsaved = {};
    for (const [name, attempted] of Object.entries(documentsOf(getState()))) {
      if (attempted !== saved[name] && !sliceOf(name).isFact) unsaved[name] = { previous: saved[name], attempted };
    }
    dispatch(writeFailed(unsaved));
    dispatch(documentsReplaced(Object.fromEntries(Object.keys(unsaved).map((name) => [name, saved[name]]))));
  };

  /** Writes whatever has changed, and answers whether it held. An earlier write that fails meanwhile takes it back too. */
  const save = () => {
    const rollBacksBefore = rollBacks;
    return inTurn(async () => {
      if (getState().storage.status !== "ready") return false;
      try {
        for (const [name, value] of Object.entries(documentsOf(getState()))) {
          if (value === saved[name] && !doubtful.has(name)) continue;
          doubtful.add(name);
          await (isMonth(name) && !(value as unknown[]).length
            ? documentStore.remove(name)
            : documentStore.write(name, value));
          doubtful.delete(name);
          saved[name] = value;
        }
      } catch {
        rollBack();
        return false;
      }
      if (getState().storage.unsaved && !Object.keys(retriable()).length) dispatch(writeSettled([]));
      return rollBacks === rollBacksBefore;
    });
  };

  // redux-persist takes any failure to read for a fresh install, so it is started only after a good read.
  const config = {
    key: "mawqut",
    whitelist: [...SLICE_NAMES, "history"],
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: { getItem: async () => saved, setItem: save, removeItem: documentStore.erase },
  };

  return {
    reducer: persistReducer(config, rootReducer) as unknown as typeof rootReducer,
    save,
    storedNames: documentStore.names,

    load: () =>
      inTurn(async () => {
        if (["ready", "damaged"].includes(getState().storage.status)) return;
        try {
          if (!(await documentStore.open())) return void dispatch(storageRefused("newer"));
          const read = await Promise.all(
            SLICE_NAMES.map(async (name) => [name, await documentStore.read(name)] as const),
          );
          const whole = read.filter(([, value]) => value !== undefined && value !== DAMAGED);
          saved = { ...documentsOf(getState()), ...Object.fromEntries(whole) };
          await new Promise<void>((rehydrated) => persistStore(getStore(), null, rehydrated));
          dispatch(storageRead(read.filter(([, value]) => value === DAMAGED).map(([name]) => name)));
        } catch {
          dispatch(storageRefused("unreadable"));
        }
      }),

    /** Brings a month of history into the state. Rejects if it cannot be read. */
    loadMonth: async (name: string) => {
      const value = saved[name] ?? (await documentStore.read(name)) ?? [];
      if (value === DAMAGED) {
        dispatch(storageRead([...new Set([...getState().storage.damaged, name])]));
        throw new Error(`${name} is damaged`);
      }
      if (name in saved) return;
      saved[name] = value;
      dispatch(documentsReplaced({ [name]: value }));
    },

    /** Moves the damaged documents to keys of their own, and goes on without them. Rejects if storage refuses. */
    setAsideDamaged: (at: number) =>
      inTurn(async () => {
        for (const name of getState().storage.damaged) await documentStore.setAside(name, at);
        dispatch(storageRead([]));
      }),

    retry: () => {
      const refused = retriable();
      dispatch(documentsReplaced(refused));
      dispatch(writeSettled(Object.keys(refused)));
      return save();
    },

    /** Rejects if storage refuses; what the state holds is then written back. */
    erase: () =>
      inTurn(async () => {
        for (const name of Object.keys(saved)) doubtful.add(name);
        void save();
        await documentStore.erase();
        doubtful.clear();
        saved = documentsOf(rootReducer(undefined, dataErased()));
        dispatch(writeFailureDismissed());
        dispatch(dataErased());
      }),
  };
};

export type Persistence = ReturnType<typeof persistenceFor>;

/*
Keeps state and storage equal: nothing is written over data that did not load, and a failed write puts the previous
value back on screen.
*/
