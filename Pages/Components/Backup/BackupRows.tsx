import { ActivityIndicator } from "react-native";
import { useBackUp } from "./useBackUp";
import { useRestore } from "./useRestore";

import { usePalette, useWording } from "../hooks/appContext";
import Problem from "../Ui/Problem";
import Row from "../Ui/Row";

const BackupRows = () => {
  const { t } = useWording();
  const backUp = useBackUp();
  const restore = useRestore();
  const spinner = <ActivityIndicator aria-label={t("common.loading")} color={usePalette().text} />;
  return (
    <>
      <Row
        star="tray-arrow-up"
        title={t("backup.make")}
        detail={t("backup.makeDetail")}
        end={backUp.isBusy && spinner}
        onPress={backUp.start}
      />
      <Problem text={backUp.problem} />
      <Row
        star="backup-restore"
        title={t("backup.restore")}
        detail={t("backup.restoreDetail")}
        end={restore.isBusy && spinner}
        onPress={restore.start}
      />
      {restore.dialog}
    </>
  );
};

export default BackupRows;

/*
Back up and Restore, for Settings.
*/
