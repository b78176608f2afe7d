import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** For each document that was put back: the value that storage holds, and the one that it refused. */
export type Unsaved = Record<string, { previous: unknown; attempted: unknown }>;

interface StorageState {
  status: "loading" | "ready" | "unreadable" | "newer";
  unsaved: Unsaved | null;
  isChangeLost: boolean;
}

const initialState: StorageState = {
  status: "loading", // nothing is written or published unless it is "ready"
  unsaved: null, // set while a failed write waits for Retry
  isChangeLost: false, // a later change has taken the place of one that was waiting
};

export const storage = createSlice({
  name: "storage",
  initialState,
  reducers: {
    storageRead: (state) => {
      state.status = "ready";
    },
    storageRefused: (state, { payload }: PayloadAction<"unreadable" | "newer">) => {
      state.status = payload;
    },
    writeFailed: (state, { payload }: PayloadAction<Unsaved>) => {
      state.isChangeLost ||= Object.keys(payload).some((name) => state.unsaved?.[name]);
      state.unsaved = { ...state.unsaved, ...payload };
    },
    /** With the names of the refused documents that were applied after all. */
    writeSettled: (state, { payload: applied }: PayloadAction<string[]>) => {
      state.isChangeLost ||= Object.keys(state.unsaved ?? {}).some((name) => !applied.includes(name));
      state.unsaved = null;
    },
    writeFailureDismissed: (state) => {
      state.unsaved = null;
      state.isChangeLost = false;
    },
  },
});

export const { storageRead, storageRefused, writeFailed, writeSettled, writeFailureDismissed } = storage.actions;

/*
Whether the stored data has loaded, and whether the last write held. Not stored.
*/
