import { windowIdOf } from "../../Blocking/occurrence";
import { startOfPage } from "../../Content/Quran/divisions";
import { isSameAyah, type Reference } from "../../Content/Quran/pages";
import { selectSurahDay, selectSurahPagesLeft, selectTimedIds } from "../selectors/quran";
import type { Track } from "../selectors/quranPositions";
import { khatmaMoved } from "../slices/khatma";
import {
  bookmarkToggled,
  lastReadMoved,
  MAX_BOOKMARKS,
  surahMoved,
  surahPagesRead,
  surahPagesUnread,
  timeRead,
} from "../slices/reading";
import { positionAt } from "../slices/readingPosition";
import { reopenBlocks } from "./blocks";
import type { AppThunk } from "./thunk";

export const movePosition =
  (track: Track, to: Reference): AppThunk =>
  (dispatch, _, { clock }) => {
    const moved = track === "khatma" ? khatmaMoved : track === to.surah ? surahMoved : lastReadMoved;
    dispatch(moved(positionAt(to, clock.now())));
  };

export const unlogSurahPages =
  (surah: number, pages: number[]): AppThunk =>
  (dispatch) => {
    dispatch(surahPagesUnread({ surah, pages }));
    dispatch(movePosition(surah, startOfPage(Math.min(...pages), surah)));
    dispatch(reopenBlocks("quran"));
  };

/** For a rule's surah, which leaves the khatma alone. Answers with a function that undoes it. */
export const logSurahPages =
  (surah: number, pages: number[]): AppThunk<() => void> =>
  (dispatch, getState) => {
    const day = selectSurahDay(getState(), surah);
    dispatch(surahPagesRead({ surah, pages, day }));
    const [last, left] = [Math.max(...pages), selectSurahPagesLeft(getState(), surah, day)];
    dispatch(movePosition(surah, startOfPage(left.find((page) => page > last) ?? left[0] ?? last, surah)));
    return () => dispatch(unlogSurahPages(surah, pages));
  };

/** Answers false if there is no room for another. */
export const toggleBookmark =
  (ayah: Reference): AppThunk<boolean> =>
  (dispatch, getState, { clock }) => {
    const { bookmarks } = getState().reading;
    if (bookmarks.length >= MAX_BOOKMARKS && !bookmarks.some((each) => isSameAyah(each, ayah))) return false;
    dispatch(bookmarkToggled(positionAt(ayah, clock.now())));
    return true;
  };

/** Reports each stretch of time, as 0 if the app was not in front for it. Answers with a function that stops. */
export const followTimeInFront =
  (onPassed: (milliseconds: number) => void): AppThunk<() => void> =>
  (_, __, { clock, device }) => {
    let since = Infinity;
    const report = () => {
      const elapsed = Math.round(clock.elapsed());
      onPassed(Math.max(0, elapsed - since));
      since = device.presence() === "active" ? elapsed : Infinity;
    };

    report();
    const stops = [clock.everySecond(report), device.onPresenceChange(report)];
    return () => {
      stops.forEach((stop) => stop());
      report();
    };
  };

/** Credits every timed Quran block with the time for which the app is in front. Answers with a function that stops. */
export const runTimers = (): AppThunk<() => void> => (dispatch, getState) => {
  let ids: string[] = [];
  // Each stretch goes to the blocks that were running when it began.
  return dispatch(
    followTimeInFront((passed) => {
      const { occurrences, clock } = getState();
      const liveIds = occurrences.live.flatMap(({ id, expiresAt }) => (expiresAt > clock.now ? windowIdOf(id) : []));
      if (ids.length && passed) dispatch(timeRead({ ids, passed, liveIds }));
      ids = selectTimedIds(getState());
    }),
  );
};

/*
What a user does in the reader, apart from logging the khatma's pages.
*/
