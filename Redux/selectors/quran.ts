import { createSelector } from "@reduxjs/toolkit";

import type { QuranRule } from "../../Blocking/kinds/quran";
import type { Occurrence } from "../../Blocking/occurrence";
import type { BlockWindow } from "../../Blocking/windows";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { MINUTE } from "../../Timekeeping/days";
import { countBetween, latestOf, nextUnread, pageAfter } from "../../Worship/khatma";
import { finishEstimate } from "../../Worship/khatmaPace";
import { isSameKhatma } from "../slices/pastKhatmas";
import type { RootState } from "../state";
import { selectRulesById } from "./rules";

const selectPages = ({ khatma }: RootState) => khatma.pages;

export const selectPagesRead = createSelector([selectPages], (pages) => Object.keys(pages).length);

export const selectPagesLeft = (state: RootState): number => PAGE_COUNT - selectPagesRead(state);

export const selectIsKhatmaComplete = (state: RootState): boolean => selectPagesLeft(state) === 0;

export const selectReadAmong = ({ khatma }: RootState, pages: number[]): number =>
  pages.filter((page) => page in khatma.pages).length;

export const selectNextUnread = createSelector([selectPages], nextUnread);

/** Newest first. */
export const selectPastKhatmas = createSelector(
  [
    ({ pastKhatmas }: RootState) => pastKhatmas.list,
    ({ khatma }: RootState) => khatma.number,
    ({ khatma }: RootState) => khatma.startedAt,
  ],
  (list, number, startedAt) => list.filter((each) => !isSameKhatma(each, { number, startedAt })),
);

/** The week's pace carries over from the khatma before. */
export const selectFinishEstimate = createSelector(
  [selectPages, selectPagesLeft, selectPastKhatmas, ({ clock }: RootState) => clock],
  (pages, left, [previous], { today, zone }) =>
    finishEstimate(left, Object.values(pages).concat(previous?.readAt ?? []), today, zone),
);

/** Where the pages logged lead: on from a page that was reread, and otherwise to the next unread one. */
const selectOnward = createSelector(
  [selectPages, ({ khatma }: RootState) => khatma.logged, selectNextUnread],
  (pages, logged, unread) => {
    const { page, at } = latestOf(logged) ?? { page: PAGE_COUNT, at: -Infinity };
    const wasReread = (pages[page] ?? at) < at;
    return { page: wasReread || !unread ? pageAfter(page) : unread, at };
  },
);

/** Where the user stopped, and when. */
export const selectReadingPosition = (state: RootState) => {
  const [{ bookmark }, onward] = [state.reading, selectOnward(state)];
  return bookmark && bookmark.at > onward.at ? bookmark : onward;
};

/** A block opens at the next unread page, or where the user stopped if they have already read during it. */
export const selectOpeningPage = (state: RootState, occurrence: Occurrence): number => {
  const { page, at } = selectReadingPosition(state);
  return at >= occurrence.startsAt ? page : (selectNextUnread(state) ?? page);
};

/** What a Quran occurrence asks for and how much of it is done, in milliseconds if it is timed and otherwise in pages. */
export const selectProgress = (
  state: RootState,
  occurrence: BlockWindow,
  found = selectRulesById(state).get(occurrence.ruleId),
) => {
  const rule = found?.type === "quran" ? found : undefined;
  if (rule?.durationMinutes) {
    return { isTimed: true, target: rule.durationMinutes * MINUTE, done: state.reading.timers[occurrence.id] ?? 0 };
  }
  const done = countBetween(Object.values(state.khatma.logged), occurrence.startsAt, occurrence.expiresAt);
  return { isTimed: false, target: rule?.pageTarget ?? Infinity, done };
};

const selectRunning = ({ occurrences }: RootState) =>
  occurrences.live.filter(({ type, state }) => type === "quran" && state === "active");

export const selectTimedIds = (state: RootState): string[] =>
  selectRunning(state).flatMap((each) => (selectProgress(state, each).isTimed ? [each.id] : []));

export const selectIsQuranRead = (state: RootState, window: BlockWindow, rule: QuranRule): boolean => {
  const { done, target } = selectProgress(state, window, rule);
  return done >= target;
};

/*
The khatma's figures, the user's position in the mushaf, and how far each Quran block has been read.
*/
