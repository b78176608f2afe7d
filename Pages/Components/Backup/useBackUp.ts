import { useAppDispatch } from "../../../Redux/hooks";
import { backUp } from "../../../Redux/thunks/backup";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";

export const useBackUp = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [status, attempt] = useAttempt();
  return {
    start: () => attempt(() => dispatch(backUp())),
    isBusy: status === "busy",
    problem: status === "failed" && t("backup.makeFailed"),
  };
};

/*
Makes a backup and opens the share sheet. It claims no success, since only the sheet knows where the file went.
*/
