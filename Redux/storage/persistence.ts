import type { Store } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";

import { errorNoted } from "../slices/errors";
import { damageFound } from "../slices/recovery";
import {
  storageRead,
  storageRefused,
  writeFailed,
  writeFailureDismissed,
  writeSettled,
  type Unsaved,
} from "../slices/storage";
import { dataErased, documentsOf, documentsReplaced, rootReducer, type RootState } from "../state";
import type { DocumentStore } from "./documentStore";
import { isMonth, SLICE_NAMES, sliceOf, type Documents } from "./format";
import { initialDocuments, type Losses } from "./salvage";

export const persistenceFor = (documentStore: DocumentStore, getStore: () => Store<RootState>) => {
  const getState = () => getStore().getState();
  const dispatch: Store["dispatch"] = (action) => getStore().dispatch(action);
  const noteError = (where: string, error: unknown) => dispatch(errorNoted({ at: getState().clock.now, where, error }));

  /** Why loading last failed. It is noted once there is somewhere to keep it. */
  let loadError: unknown;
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
      } catch (error) {
        // Only the first, since noting it calls for another write.
        if (!getState().storage.unsaved) noteError("write", error);
        rollBack();
        return false;
      }
      if (getState().storage.unsaved && !Object.keys(retriable()).length) dispatch(writeSettled([]));
      return rollBacks === rollBacksBefore;
    });
  };

  /** Nothing is lost if it fails, and the next one carries on. */
  const tidy = async () => {
    if (await save()) await inTurn(documentStore.tidy).catch((error) => noteError("tidy", error));
  };

  /** Gives those that exist, and what damage has cost. Rejects if a read fails. */
  const read = async (names: string[]) => {
    const [documents, losses]: [Documents, Losses] = [{}, {}];
    const readOne = async (name: string) => {
      const found = await documentStore.read(name);
      if (found) documents[name] = found.value;
      if (found?.damage) losses[name] = found.damage.lost;
    };
    await Promise.all(names.map(readOne));
    return { documents, losses };
  };

  const replaceAll = async (documents: Documents) => {
    await documentStore.replaceAll(documents);
    doubtful.clear();
    dispatch(writeFailureDismissed());
  };

  /** All or nothing. Rejects if storage refuses. */
  const erase = () =>
    inTurn(async () => {
      await replaceAll({});
      saved = initialDocuments();
      dispatch(dataErased());
    });

  // redux-persist takes any failure to read for a fresh install, so it is started only after a good read.
  const config = {
    key: "mawqut",
    whitelist: [...SLICE_NAMES, "history"],
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: { getItem: async () => saved, setItem: save, removeItem: erase },
  };

  return {
    reducer: persistReducer(config, rootReducer) as unknown as typeof rootReducer,
    save,
    tidy,
    erase,
    storedNames: documentStore.names,

    load: () =>
      inTurn(async () => {
        if (getState().storage.status === "ready") return;
        try {
          const migrationLosses = await documentStore.open();
          if (!migrationLosses) return void dispatch(storageRefused("newer"));
          const { documents, losses } = await read(SLICE_NAMES);
          saved = { ...documentsOf(getState()), ...documents };
          await new Promise<void>((rehydrated) => persistStore(getStore(), null, rehydrated));
          dispatch(damageFound({ ...migrationLosses, ...losses }));
          if (loadError) noteError("read", loadError);
          dispatch(storageRead());
          void tidy();
        } catch (error) {
          loadError = error;
          dispatch(storageRefused("unreadable"));
        }
      }),

    /** Brings a month of history into the state. Rejects if it cannot be read. */
    loadMonth: async (name: string) => {
      if (name in saved) return;
      await inTurn(async () => {
        if (name in saved) return;
        const { documents, losses } = await read([name]);
        saved[name] = documents[name] ?? [];
        dispatch(documentsReplaced({ [name]: saved[name] }));
        if (!(name in losses)) return;
        dispatch(damageFound(losses));
        void tidy();
      });
    },

    /** The months that the state does not hold. Rejects if one cannot be read. */
    readUnloaded: () =>
      inTurn(async () => {
        const { documents, losses } = await read(documentStore.names().filter((name) => !(name in saved)));
        dispatch(damageFound(losses));
        return documents;
      }),

    /** Puts these in place of everything. All or nothing; rejects if storage refuses. */
    restore: (documents: Documents) =>
      inTurn(async () => {
        await replaceAll(documents);
        saved = Object.fromEntries(Object.keys(documentsOf(getState())).map((name) => [name, documents[name] ?? []]));
        dispatch(documentsReplaced({ ...saved }));
      }),

    retry: () => {
      const refused = retriable();
      dispatch(documentsReplaced(refused));
      dispatch(writeSettled(Object.keys(refused)));
      return save();
    },
  };
};

export type Persistence = ReturnType<typeof persistenceFor>;

/*
Keeps state and storage equal: nothing is written over data that did not load, and a failed write puts the previous
value back on screen.
*/
