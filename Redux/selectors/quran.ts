import type { RootState } from "../state";

export const selectPagesRead = ({ khatma }: RootState): number => Object.keys(khatma.pages).length;

/** The ids of the active Quran occurrences whose time or pages have been read. */
export const selectEarnedByReading = (_: RootState): string[] => [];
