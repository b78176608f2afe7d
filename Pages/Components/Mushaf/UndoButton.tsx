import { startOfPage } from "../../../Content/Quran/divisions";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectLastLogged } from "../../../Redux/selectors/khatma";
import { selectLastSurahPage } from "../../../Redux/selectors/quran";
import { undoLogging } from "../../../Redux/thunks/khatma";
import { unlogSurahPages } from "../../../Redux/thunks/quran";
import { useWording } from "../hooks/appContext";
import { toastOnceStored } from "../Notices/toastOnceStored";
import IconButton from "../Ui/IconButton";
import type { Leafing } from "./useLeafing";

const UndoButton = ({ track, surah, marked, open }: Leafing) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const logged = useAppSelector(selectLastLogged);
  const surahPage = useAppSelector((state) => surah && selectLastSurahPage(state, surah));
  const page = surah ? (marked?.[0] ?? surahPage) : logged?.pages[0];

  const undo = () => {
    if (!page) return;
    if (surah) dispatch(unlogSurahPages(surah, marked ?? [page]));
    else if (logged) dispatch(undoLogging(logged.at));
    if (surah || logged?.pages.length === 1) open({ at: startOfPage(page, surah), track });
    else if (logged) void dispatch(toastOnceStored({ title: t("khatma.takenBack", { count: logged.pages.length }) }));
  };

  return <IconButton icon="undo" label={t("quran.undoMark")} disabled={!page} onPress={undo} />;
};

export default UndoButton;

/*
Takes back what was logged last today, a page or a range, however long ago that was.
*/
