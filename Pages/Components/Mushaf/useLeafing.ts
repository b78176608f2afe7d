import { useState } from "react";

import { PAGE_COUNT } from "../../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { logPages, moveBookmark } from "../../../Redux/thunks/quran";
import { pageAfter } from "../../../Worship/khatma";
import { useTapGuard } from "../Gestures/doubleTap";
import { useServices } from "../hooks/appContext";

/** With a surah, the page opens at that surah's heading. */
export type OpenPage = (page: number, surah?: number) => void;

export const useLeafing = (opensAt: number) => {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const chosen = useAppSelector(({ reading: { bookmark } }) =>
    bookmark?.page === opensAt ? bookmark.surah : undefined,
  );
  const [{ page, surah }, show] = useState<{ page: number; surah?: number }>({ page: opensAt, surah: chosen });
  const [marked, setMarked] = useState<{ page: number; undo: () => void } | null>(null);
  const canUndo = useAppSelector(({ khatma }) => !!marked && marked.page in khatma.pages);
  const [guarded, guard] = useTapGuard();

  const turnTo: OpenPage = (to, atSurah) => {
    if (to < 1 || to > PAGE_COUNT) return;
    show({ page: to, surah: atSurah });
    dispatch(moveBookmark(to, atSurah));
  };

  // The bookmark stays: the user's place follows from the page logged, so this tap writes one key.
  const markRead = () => {
    guard();
    haptics.tap();
    setMarked({ page, undo: dispatch(logPages([page])) });
    show({ page: pageAfter(page) });
  };

  const undoMark = () => {
    if (!marked) return;
    marked.undo();
    show({ page: marked.page });
    setMarked(null);
  };

  return { page, surah, turnTo, markRead, undoMark, canUndo, guarded, guard };
};

export type Leafing = ReturnType<typeof useLeafing>;

/*
The page that the reader shows, and the ways of leaving it. Only marking logs anything.
*/
