import { useState } from "react";

import { useAppDispatch } from "../../Redux/hooks";
import { eraseData } from "../../Redux/thunks/data";
import { useBackUp } from "../Components/Backup/useBackUp";
import { useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import PatientButton from "../Components/Rules/PatientButton";
import Button from "../Components/Ui/Button";
import Dialog from "../Components/Ui/Dialog";
import Label from "../Components/Ui/Label";
import Problem from "../Components/Ui/Problem";
import Row from "../Components/Ui/Row";

const ResetRow = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [question, setQuestion] = useState<"reset" | "resetAgain" | null>(null);
  const [status, attempt] = useAttempt();
  const backUp = useBackUp();
  const close = () => setQuestion(null);

  // Both times, the main button is the one that loses nothing.
  return (
    <>
      <Row
        star="trash-can-outline"
        title={t("settings.reset")}
        detail={t("settings.resetDetail")}
        onPress={() => setQuestion("reset")}
      />
      {question && (
        <Dialog title={t(`settings.${question}Title`)} onClose={close}>
          <Label centered>{t(`settings.${question}Text`)}</Label>
          {question === "reset" ? (
            <>
              <Problem text={backUp.problem} />
              <Button label={t("backup.makeFirst")} busy={backUp.isBusy} onPress={backUp.start} />
              <Button kind="outline" label={t("common.continue")} onPress={() => setQuestion("resetAgain")} />
              <Button kind="quiet" label={t("common.cancel")} onPress={close} />
            </>
          ) : (
            <>
              <Problem text={status === "failed" && t("settings.resetFailed")} />
              <PatientButton
                kind="outline"
                label={t("settings.resetConfirm")}
                busy={status === "busy"}
                onPress={() => attempt(() => dispatch(eraseData()))}
              />
              <Button label={t("settings.keepData")} onPress={close} />
            </>
          )}
        </Dialog>
      )}
    </>
  );
};

export default ResetRow;

/*
Deletes everything, after offering a backup and asking twice.
*/
