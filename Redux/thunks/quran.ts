import { selectIsKhatmaComplete, selectTimedIds } from "../selectors/quran";
import { loggingUndone, pagesLogged, pageToggled, recordOf } from "../slices/khatma";
import { khatmaClosed } from "../slices/pastKhatmas";
import { bookmarkMoved, timeRead } from "../slices/reading";
import type { AppThunk } from "./thunk";

/** Answers with a function that puts these pages back as they were, dates included. */
export const logPages =
  (pages: number[]): AppThunk<() => void> =>
  (dispatch, getState, { clock }) => {
    const { khatma } = getState();
    const undo = loggingUndone({ number: khatma.number, records: pages.map((page) => recordOf(khatma, page)) });
    dispatch(pagesLogged({ pages, at: clock.now() }));
    return () => void dispatch(undo);
  };

export const togglePage =
  (page: number): AppThunk =>
  (dispatch, _, { clock }) =>
    void dispatch(pageToggled({ page, at: clock.now() }));

export const moveBookmark =
  (page: number, surah?: number): AppThunk =>
  (dispatch, _, { clock }) =>
    void dispatch(bookmarkMoved({ page, surah, at: clock.now() }));

export const startNewKhatma =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    if (!selectIsKhatmaComplete(getState())) return;
    const { khatma, pastKhatmas } = getState();
    const readAt = Object.values(khatma.pages);
    const startedAt = khatma.startedAt ?? Math.min(...readAt);
    const highest = Math.max(khatma.number, ...pastKhatmas.list.map(({ number }) => number));
    dispatch(
      khatmaClosed({
        finished: { number: khatma.number, startedAt, finishedAt: Math.max(...readAt), readAt },
        next: { number: highest + 1, startedAt: clock.now() },
      }),
    );
  };

/** Credits every timed Quran block with the time for which the app is in front. Answers with a function that stops. */
export const runTimers =
  (): AppThunk<() => void> =>
  (dispatch, getState, { clock, device }) => {
    let ids: string[] = [];
    let since = 0;

    // Each stretch goes to the blocks that were running when it began.
    const credit = () => {
      const elapsed = Math.round(clock.elapsed());
      if (ids.length && elapsed > since) {
        dispatch(timeRead({ ids, passed: elapsed - since, liveIds: getState().occurrences.live.map(({ id }) => id) }));
      }
      ids = device.presence() === "active" ? selectTimedIds(getState()) : [];
      since = elapsed;
    };

    credit();
    const stops = [clock.everySecond(credit), device.onPresenceChange(credit)];
    return () => {
      stops.forEach((stop) => stop());
      credit();
    };
  };

/*
What a user does with the Quran. None of it ends a block: Redux/sync/earned.ts derives that.
*/
