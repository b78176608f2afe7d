import { useState } from "react";

import { useAppDispatch } from "../../../Redux/hooks";
import { MAX_BACKUP_MB } from "../../../Redux/storage/backup/backupFile";
import { backUp } from "../../../Redux/thunks/backup";
import { noted } from "../../../Redux/thunks/errors";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";

export const useBackUp = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [status, attempt] = useAttempt();
  const [isWhole, setIsWhole] = useState(true);
  return {
    start: () => attempt(() => dispatch(noted("backUp", dispatch(backUp()))).then(setIsWhole)),
    isBusy: status === "busy",
    problem: status === "failed" ? t("backup.makeFailed") : !isWhole && t("backup.shortened", { limit: MAX_BACKUP_MB }),
  };
};

/*
Makes a backup and opens the share sheet. It claims no success, since only the sheet knows where the file went.
*/
