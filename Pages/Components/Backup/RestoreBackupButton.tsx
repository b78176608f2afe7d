import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import { useRestore } from "./useRestore";

const RestoreBackupButton = () => {
  const { t } = useWording();
  const { start, isBusy, dialog } = useRestore();
  return (
    <>
      <Button kind="quiet" icon="backup-restore" label={t("backup.restore")} busy={isBusy} onPress={start} />
      {dialog}
    </>
  );
};

export default RestoreBackupButton;

/*
Restore, for the first screen.
*/
