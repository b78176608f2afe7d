import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectLoggingWait } from "../../../Redux/selectors/quran";
import { useWording } from "../hooks/appContext";
import { useWait } from "../hooks/useWait";
import { toastOnceStored } from "../Notices/toastOnceStored";
import RangeDialog from "./RangeDialog";

interface LogRangeDialogProps {
  title: string;
  suggested?: number[];
  /** Answers with a function that undoes it. */
  onLog: (pages: number[]) => () => void;
  onClose: () => void;
}

const LogRangeDialog = ({ onLog, ...rest }: LogRangeDialogProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const wait = useAppSelector(selectLoggingWait);
  const seconds = useWait(wait);

  const log = (pages: number[]) => {
    const action = { label: t("common.undo"), onPress: onLog(pages) };
    void dispatch(toastOnceStored({ title: t("khatma.logged", { count: pages.length }), action }));
  };

  return (
    <RangeDialog
      hint={t(wait ? "khatma.firmHint" : "khatma.logHint")}
      describe={(pages) => t("summary.pageGoal", { count: pages.length })}
      action={seconds ? t("completion.wait", { seconds }) : t("khatma.log")}
      isWaiting={seconds > 0}
      onSubmit={log}
      {...rest}
    />
  );
};

export default LogRangeDialog;

/*
Logs pages that were read outside the app.
*/
