import type { RootState } from "../state";

export const selectIsReady = (state: RootState): boolean => state.storage.status === "ready";

/*
Whether the stored data has loaded.
*/
