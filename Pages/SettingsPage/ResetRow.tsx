import { useState } from "react";

import { useAppDispatch } from "../../Redux/hooks";
import { eraseData } from "../../Redux/thunks/data";
import { useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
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
  const close = () => setQuestion(null);

  // The second time the main button keeps the data, so a double tap cannot answer both questions.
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
              <Button label={t("common.continue")} onPress={() => setQuestion("resetAgain")} />
              <Button kind="quiet" label={t("common.cancel")} onPress={close} />
            </>
          ) : (
            <>
              <Button label={t("settings.keepData")} onPress={close} />
              <Button
                kind="dark"
                label={t("settings.resetConfirm")}
                busy={status === "busy"}
                onPress={() => attempt(() => dispatch(eraseData()))}
              />
              <Problem text={status === "failed" && t("settings.resetFailed")} />
            </>
          )}
        </Dialog>
      )}
    </>
  );
};

export default ResetRow;

/*
Deletes everything, after asking twice.
*/
