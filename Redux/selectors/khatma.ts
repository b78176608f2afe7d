import { createSelector } from "@reduxjs/toolkit";

import { pageOf } from "../../Content/Quran/divisions";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import type { Day } from "../../Timekeeping/days";
import { dayAt } from "../../Timekeeping/zone";
import { finishEstimate } from "../../Worship/khatmaPace";
import { isSameKhatma } from "../slices/pastKhatmas";
import type { RootState } from "../state";

const selectPages = ({ khatma }: RootState) => khatma.pages;

export const selectPagesRead = createSelector([selectPages], (pages) => Object.keys(pages).length);

export const selectPagesLeft = (state: RootState): number => PAGE_COUNT - selectPagesRead(state);

export const selectIsKhatmaComplete = (state: RootState): boolean => selectPagesLeft(state) === 0;

export const selectReadAmong = ({ khatma }: RootState, pages: number[]): number =>
  pages.filter((page) => page in khatma.pages).length;

export const selectKhatmaPage = ({ khatma }: RootState): number => pageOf(khatma.position);

/** The pages that the khatma was turned past, and that are still to be marked. */
export const selectTurnedPages = createSelector(
  [({ khatma }: RootState) => khatma.turned, selectPages, selectKhatmaPage],
  (turned, pages, position) => turned.filter((page) => page < position && !(page in pages)),
);

/** Newest first. */
export const selectPastKhatmas = createSelector(
  [
    ({ pastKhatmas }: RootState) => pastKhatmas.list,
    ({ khatma }: RootState) => khatma.number,
    ({ khatma }: RootState) => khatma.startedAt,
  ],
  (list, number, startedAt) => list.filter((each) => !isSameKhatma(each, { number, startedAt })),
);

/** When this khatma was completed, or else the one before. */
export const selectLastFinish = createSelector(
  [selectPages, selectIsKhatmaComplete, selectPastKhatmas],
  (pages, isComplete, [previous]) => (isComplete ? Math.max(...Object.values(pages)) : previous?.finishedAt),
);

export const selectFinishEstimate = createSelector(
  [selectPages, selectPagesLeft, ({ clock }: RootState) => clock.today, ({ clock }: RootState) => clock.zone],
  (pages, left, today, zone) => finishEstimate(left, Object.values(pages), today, zone),
);

/** Each logging of a page that is still marked, oldest first, with the day that it counts for. */
export const selectLoggings = createSelector(
  [({ khatma }: RootState) => khatma.log, selectPages, ({ clock }: RootState) => clock.zone],
  (log, pages, zone) =>
    log.flatMap(({ at, forDay: day = dayAt(zone, at), added, reread }) =>
      [...added, ...reread].flatMap((page) => (page in pages ? { page, at, day, isFirst: pages[page] === at } : [])),
    ),
);

/** When each distinct page of a day was first logged in it. */
export const selectLoggedOn = createSelector([selectLoggings, (_: RootState, day: Day) => day], (loggings, day) => {
  const logged = new Map<number, number>();
  for (const each of loggings) if (each.day === day && !logged.has(each.page)) logged.set(each.page, each.at);
  return logged;
});

/** What Undo would take back: the last pages logged, if that was today. */
export const selectLastLogged = createSelector(
  [selectLoggings, ({ clock }: RootState) => clock.today, ({ clock }: RootState) => clock.zone],
  (loggings, today, zone) => {
    const at = loggings.at(-1)?.at;
    if (at === undefined || dayAt(zone, at) !== today) return null;
    return { at, pages: [...new Set(loggings.flatMap((each) => (each.at === at ? each.page : [])))] };
  },
);

/*
The khatma's figures, and what was logged on each day.
*/
