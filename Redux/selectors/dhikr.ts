import type { RootState } from "../state";

export const selectDhikrToday = (_: RootState): number => 0;
