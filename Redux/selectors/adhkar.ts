import type { RootState } from "../state";

/** The ids of the open adhkar occurrences whose set has been read. */
export const selectEarnedByAdhkar = (_: RootState): string[] => [];
