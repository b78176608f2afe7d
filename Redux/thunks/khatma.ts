import type { UnknownAction } from "@reduxjs/toolkit";

import { selectIsKhatmaComplete } from "../selectors/khatma";
import { selectArePagesFirm, selectReadingDay } from "../selectors/quran";
import { selectPlanRule } from "../selectors/quranPortion";
import { loggingUndone, pagesLogged, pagesRestored, pagesUnmarked, planEndNoted, SLIP } from "../slices/khatma";
import { khatmaClosed } from "../slices/pastKhatmas";
import { reopenBlocks } from "./blocks";
import { saveRule } from "./rules";
import type { AppThunk } from "./thunk";

/** Every change of the pages goes through here, so that the plan's rule ends with the khatma, and returns with an Undo. */
const changePages =
  (change: UnknownAction): AppThunk =>
  (dispatch, getState) => {
    dispatch(change);
    const [plan, isComplete] = [selectPlanRule(getState()), selectIsKhatmaComplete(getState())];
    if (!plan || !(isComplete ? plan.enabled : getState().khatma.hasEndedPlan)) return;
    dispatch(planEndNoted(isComplete));
    dispatch(saveRule({ ...plan, enabled: !isComplete }));
  };

const takeBack =
  (change: UnknownAction): AppThunk =>
  (dispatch) => {
    dispatch(changePages(change));
    dispatch(reopenBlocks("quran"));
  };

/** Takes back the pages that were logged at this moment. */
export const undoLogging = (at: number): AppThunk => takeBack(loggingUndone(at));

/** Answers with a function that undoes it. */
export const logPages =
  (pages: number[]): AppThunk<() => void> =>
  (dispatch, getState, { clock }) => {
    const [at, day] = [clock.now(), selectReadingDay(getState(), pages)];
    dispatch(changePages(pagesLogged({ pages, at, ...(day < getState().clock.today && { forDay: day }) })));
    return () => dispatch(undoLogging(at));
  };

/** Answers with a function that marks them again, with their dates. */
export const unmarkPages =
  (among: number[]): AppThunk<() => void> =>
  (dispatch, getState, { clock }) => {
    const marked = Object.entries(getState().khatma.pages).filter(([page]) => among.includes(Number(page)));
    dispatch(takeBack(pagesUnmarked({ pages: marked.map(([page]) => Number(page)), at: clock.now() })));
    return () => dispatch(changePages(pagesRestored({ times: Object.fromEntries(marked), at: clock.now() })));
  };

/** Answers false, and changes nothing, if the page can be logged only after a Firm block's wait. */
export const togglePage =
  (page: number): AppThunk<boolean> =>
  (dispatch, getState, { clock }) => {
    const [{ pages, removed }, at] = [getState().khatma, clock.now()];
    const slip = removed.find((each) => each.page === page && each.at <= at && at < each.at + SLIP);
    if (page in pages) dispatch(unmarkPages([page]));
    else if (slip) dispatch(changePages(pagesRestored({ times: { [page]: slip.readAt }, at })));
    else if (selectArePagesFirm(getState())) return false;
    else dispatch(logPages([page]));
    return true;
  };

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

/*
Logs pages and takes them back. None of it ends a block: that is derived from what has been read.
*/
