import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { unmarkPages } from "../../Redux/thunks/khatma";
import { useWording } from "../Components/hooks/appContext";
import RangeDialog from "../Components/Mushaf/RangeDialog";
import { toastOnceStored } from "../Components/Notices/toastOnceStored";

interface UnmarkDialogProps {
  onClose: () => void;
}

const UnmarkDialog = ({ onClose }: UnmarkDialogProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const read = useAppSelector(({ khatma }) => khatma.pages);
  const markedAmong = (pages: number[]) => pages.filter((page) => page in read).length;

  const unmark = (pages: number[]) => {
    const count = markedAmong(pages);
    if (!count) return;
    const action = { label: t("common.undo"), onPress: dispatch(unmarkPages(pages)) };
    void dispatch(toastOnceStored({ title: t("khatma.takenBack", { count }), action }));
  };

  return (
    <RangeDialog
      title={t("khatma.unmarkRange")}
      hint={t("khatma.unmarkHint")}
      describe={(pages) =>
        markedAmong(pages) ? t("summary.pageGoal", { count: markedAmong(pages) }) : t("khatma.noneMarked")
      }
      action={t("khatma.unmark")}
      onSubmit={unmark}
      onClose={onClose}
    />
  );
};

export default UnmarkDialog;

/*
Takes a range of pages out of the khatma.
*/
