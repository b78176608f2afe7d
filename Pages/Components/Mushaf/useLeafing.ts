import { useCallback, useState } from "react";
import { useStore } from "react-redux";

import { firstPageOfSurah, pageOf, pagesOfSurah, startOfPage } from "../../../Content/Quran/divisions";
import { PAGE_COUNT, type Reference } from "../../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectReaderView, selectTrackOf, type Opening, type Track } from "../../../Redux/selectors/quranPositions";
import type { RootState } from "../../../Redux/state";
import { logPages } from "../../../Redux/thunks/khatma";
import { logSurahPages, movePosition } from "../../../Redux/thunks/quran";

export type Open = (opening: Opening) => void;

interface Shown {
  track: Track;
  /** None while the reader is at the khatma's position, and so follows it. */
  at?: Reference;
  sought?: Reference;
  /** The page from which the user has been turning without marking. The khatma keeps its own. */
  since?: number;
  /** The pages of a rule's surah that were just marked together. */
  marked?: number[];
}

export const useLeafing = (opening: Opening) => {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const position = useAppSelector(({ khatma }) => khatma.position);
  const shownFor = (next: Opening, current?: Track): Shown => ({
    track: selectTrackOf(store.getState(), next, current),
    at: next.at,
    sought: next.isSought ? next.at : undefined,
    since: typeof next.track === "number" ? firstPageOfSurah(next.track) : next.at && pageOf(next.at),
  });
  const pickedFor = (next: Opening) =>
    next.needsMeaning && selectReaderView(store.getState()) !== "meaning" ? next.at : undefined;
  const [{ track, at = position, sought, since, marked }, show] = useState(() => shownFor(opening));
  const [picked, pick] = useState(() => pickedFor(opening));
  const [page, khatmaPage] = [pageOf(at), pageOf(position)];

  // Whatever moves the khatma, such as pages logged from paper or an Undo, brings its reader along.
  const [followed, setFollowed] = useState(khatmaPage);
  if (followed !== khatmaPage) {
    setFollowed(khatmaPage);
    if (track === "khatma" || (track === "other" && page === followed)) show({ track: "khatma" });
  }

  const surah = typeof track === "number" ? track : undefined;
  const isOfSurah = (each: number) => !!surah && pagesOfSurah(surah).includes(each);
  const isAtKhatma = track === "khatma" && page === khatmaPage;

  const open: Open = (next) => {
    const shown = shownFor(next, track);
    show(shown);
    pick(pickedFor(next));
    if (shown.at && shown.track === "other") dispatch(movePosition("other", shown.at));
  };

  // Looking back at a page already read leaves the khatma where it is.
  const turnTo = (to: number) => {
    const start = startOfPage(to, surah);
    const movesKhatma = isAtKhatma && (to > page || !(to in store.getState().khatma.pages));
    if (movesKhatma || track !== "khatma") dispatch(movePosition(track, start));
    show({ track, at: movesKhatma ? undefined : start, since });
  };

  const reach = useCallback(
    (ayah: Reference) => {
      if (isAtKhatma || track !== "khatma") dispatch(movePosition(track, ayah));
      show((shown) => ({ ...shown, at: isAtKhatma ? undefined : ayah }));
    },
    [dispatch, isAtKhatma, track],
  );

  /** Answers with a function that undoes it. */
  const log = (pages: number[]) => {
    const own = pages.filter(isOfSurah);
    if (surah && own.length === pages.length) {
      const undo = dispatch(logSurahPages(surah, own));
      const next = store.getState().reading.surahPositions[surah];
      show({ track, at: next, since: next && pageOf(next), marked: own });
      return undo;
    }
    const isLedByKhatma =
      pages.includes(khatmaPage) && (track === "khatma" || (track === "other" && page === khatmaPage));
    if (pages.includes(page) && !isLedByKhatma) turnTo(Math.min(PAGE_COUNT, Math.max(...pages) + 1));
    return dispatch(logPages(pages));
  };

  return { track, surah, page, at, sought, since, marked, picked, isAtKhatma, open, pick, turnTo, reach, log };
};

export type Leafing = ReturnType<typeof useLeafing>;

/*
The page that the reader shows, and whose position turning it moves. Turning alone logs nothing.
*/
