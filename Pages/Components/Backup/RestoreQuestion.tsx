import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { FREE_RULES } from "../../../Blocking/rule";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectBackupContents } from "../../../Redux/selectors/backup";
import type { Backup } from "../../../Redux/storage/backup/backupFile";
import { restoreBackup } from "../../../Redux/thunks/backup";
import { SPACE } from "../../../Theme";
import { dayAt } from "../../../Timekeeping/zone";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";
import { lossesInWords } from "../Notices/lossesInWords";
import PatientButton from "../Rules/PatientButton";
import Button from "../Ui/Button";
import Card from "../Ui/Card";
import Hint from "../Ui/Hint";
import Label from "../Ui/Label";
import Problem from "../Ui/Problem";

interface RestoreQuestionProps {
  backup: Backup;
  onCancel: () => void;
}

const RestoreQuestion = ({ backup, onCancel }: RestoreQuestionProps) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t, n, date, time } = wording;
  const [status, attempt] = useAttempt();
  const day = useAppSelector(({ clock }) => dayAt(clock.zone, backup.madeAt));
  const hasOwnData = useAppSelector(({ settings }) => settings.isOnboarded);
  // Counted once: a backup can hold tens of thousands of records.
  const { counts, isOverFreeLimit } = useMemo(
    () => dispatch((_, getState) => selectBackupContents(getState(), backup)),
    [backup, dispatch],
  );
  const subjects = lossesInWords(backup.losses, wording);
  const isBusy = status === "busy";

  return (
    <>
      <Label centered>{t("backup.madeOn", { date: date(day, "full"), time: time(backup.madeAt) })}</Label>
      <Card>
        {(Object.keys(counts) as (keyof typeof counts)[]).map((kind) => (
          <View accessible key={kind} style={styles.count}>
            <Hint style={styles.kind}>{t(`backup.${kind}`)}</Hint>
            <Label kind="strong">{n(counts[kind])}</Label>
          </View>
        ))}
      </Card>
      <Problem text={subjects && t("backup.partlyDamaged", { subjects })} />
      {isOverFreeLimit && <Hint centered>{t("backup.freeLimit", { limit: FREE_RULES })}</Hint>}
      {hasOwnData && <Hint centered>{t("backup.replaces")}</Hint>}
      <Problem text={status === "failed" && t("backup.restoreFailed")} />
      <PatientButton
        label={t("backup.confirm")}
        busy={isBusy}
        onPress={() => attempt(() => dispatch(restoreBackup(backup)))}
      />
      <Button kind="quiet" label={t("common.cancel")} disabled={isBusy} onPress={onCancel} />
    </>
  );
};

const styles = StyleSheet.create({
  count: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  kind: { flex: 1 },
});

export default RestoreQuestion;

/*
Shows what a backup holds, and restores it once the user agrees.
*/
