import { useState } from "react";
import RestoreQuestion from "./RestoreQuestion";

import { useAppDispatch } from "../../../Redux/hooks";
import { MAX_BACKUP_MB, type Backup, type Refusal } from "../../../Redux/storage/backup/backupFile";
import { chooseBackup } from "../../../Redux/thunks/backup";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";
import Dialog from "../Ui/Dialog";
import Question from "../Ui/Question";

export const useRestore = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [chosen, setChosen] = useState<Backup | Refusal | null>(null);
  const [status, attempt] = useAttempt();
  const isBusy = status === "busy";
  const start = () => attempt(() => dispatch(chooseBackup()).then(setChosen));
  const close = () => setChosen(null);

  const dialog = chosen && (
    <Dialog title={t(typeof chosen === "string" ? "backup.refused" : "backup.confirmTitle")} onClose={close}>
      {typeof chosen === "string" ? (
        <Question
          text={`${t(`backup.${chosen}`, { limit: MAX_BACKUP_MB })} ${t("backup.unchanged")}`}
          action={t("backup.chooseAnother")}
          onConfirm={start}
          onCancel={close}
        />
      ) : (
        <RestoreQuestion backup={chosen} onCancel={close} />
      )}
    </Dialog>
  );
  return { start, isBusy, dialog };
};

/*
Has the user choose a file, then says why it cannot be restored or asks whether to.
*/
