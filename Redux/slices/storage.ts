import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** For each document that was put back: the value that storage holds, and the one that it refused. */
export type Unsaved = Record<string, { previous: unknown; attempted: unknown }>;

interface StorageState {
  status: "loading" | "ready" | "unreadable" | "newer" | "damaged";
  damaged: string[];
  unsaved: Unsaved | null;
}

const initialState: StorageState = {
  status: "loading", // nothing is written or published unless it is "ready"
  damaged: [], // the documents that did not parse
  unsaved: null, // set while a failed write waits for Retry
};

export const storage = createSlice({
  name: "storage",
  initialState,
  reducers: {
    storageRead: (state, { payload: damaged }: PayloadAction<string[]>) => {
      state.status = damaged.length ? "damaged" : "ready";
      state.damaged = damaged;
    },
    storageRefused: (state, { payload }: PayloadAction<"unreadable" | "newer">) => {
      state.status = payload;
    },
    writeFailed: (state, { payload }: PayloadAction<Unsaved>) => {
      state.unsaved = { ...state.unsaved, ...payload };
    },
    writeSettled: (state) => {
      state.unsaved = null;
    },
  },
});

export const { storageRead, storageRefused, writeFailed, writeSettled } = storage.actions;

/*
Whether the stored data has loaded, and whether the last write held. Not stored.
*/
