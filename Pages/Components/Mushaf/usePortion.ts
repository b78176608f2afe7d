import { useAppSelector } from "../../../Redux/hooks";
import { selectPortion } from "../../../Redux/selectors/quranPortion";
import { runsOf } from "../../../Worship/khatma";
import { useWording } from "../hooks/appContext";
import { listedPages } from "./listedPages";

export const usePortion = () => {
  const wording = useWording();
  const { t } = wording;
  const { isSet, read, left } = useAppSelector(selectPortion);
  const pages = [...new Set([...read, ...left])];
  const listed = listedPages(pages, wording);
  const which =
    runsOf(pages).length > 2
      ? t("summary.pageGoal", { count: pages.length })
      : t(pages.length > 1 ? "khatma.pagesListed" : "khatma.pageListed", { listed });

  return {
    read,
    left,
    title: pages.length ? t("khatma.portion", { which }) : t("khatma.noPortion"),
    note: left.length ? t("khatma.left", { count: left.length }) : isSet ? t("khatma.todayDone") : "",
  };
};

/*
Today's portion in words: which pages, and how many are left.
*/
