import { useMemo } from "react";

import { pagesOfJuz } from "../../../Content/Quran/divisions";
import { useAppSelector } from "../../../Redux/hooks";
import { selectReadAmong } from "../../../Redux/selectors/khatma";
import { useWording } from "../hooks/appContext";

export const useJuzProgress = (juz: number) => {
  const { t } = useWording();
  const pages = useMemo(() => pagesOfJuz(juz), [juz]);
  const read = useAppSelector((state) => selectReadAmong(state, pages));
  const isRead = read === pages.length;
  const share = read
    ? t("khatma.share", { read, total: pages.length })
    : t("summary.pageGoal", { count: pages.length });
  return { isRead, words: isRead ? t("quran.complete") : share };
};

/*
How much of a juz the khatma holds.
*/
