import { createSelector } from "@reduxjs/toolkit";

import { BUILT_IN_PHRASES, type DhikrPhrase } from "../../Content/Adhkar/phrases";
import { DHIKR_LIMITS } from "../../Worship/dhikr";
import type { RootState } from "../state";
import { selectLatestDay } from "./clock";

const totalOf = (counts: Record<string, number> = {}) => Object.values(counts).reduce((sum, count) => sum + count, 0);

const selectOwn = ({ phrases }: RootState) => phrases.own;

/** Deleted phrases included. */
export const selectPhrasesById = createSelector(
  [selectOwn, ({ phrases }: RootState) => phrases.targets],
  (own, targets) => {
    const { target } = BUILT_IN_PHRASES[0];
    const added = own.map(({ id, text }): DhikrPhrase => ({ id, textAr: text, textEn: text, target, builtIn: false }));
    return new Map(
      [...BUILT_IN_PHRASES, ...added].map((each) => [each.id, { ...each, target: targets[each.id] ?? each.target }]),
    );
  },
);

export const selectPhrases = createSelector([selectPhrasesById, selectOwn], (byId, own) => {
  const deleted = new Set(own.filter(({ isDeleted }) => isDeleted).map(({ id }) => id));
  return [...byId.values()].filter(({ id }) => !deleted.has(id));
});

export const selectHasMostPhrases = (state: RootState): boolean =>
  selectPhrases(state).length - BUILT_IN_PHRASES.length >= DHIKR_LIMITS.phrases;

export const selectChosenPhrase = createSelector(
  [selectPhrases, ({ phrases }: RootState) => phrases.chosenId],
  (list, chosenId) => list.reduce((chosen, phrase) => (phrase.id === chosenId ? phrase : chosen)),
);

export const selectCountsToday = (state: RootState) => state.dhikr.days[selectLatestDay(state)];

export const selectPhraseCount = (state: RootState, id: string): number => selectCountsToday(state)?.[id] ?? 0;

export const selectDhikrToday = (state: RootState): number => totalOf(selectCountsToday(state));

/** Newest first. */
export const selectDhikrHistory = createSelector([({ dhikr }: RootState) => dhikr.days], (days) =>
  Object.entries(days)
    .map(([day, counts]) => ({ day, counts, total: totalOf(counts) }))
    .sort((a, b) => (a.day < b.day ? 1 : -1))
    .slice(0, DHIKR_LIMITS.days),
);

/*
The phrases with their targets, today's counts, and the days before.
*/
