import { useState } from "react";

import { useAppDispatch } from "../../../Redux/hooks";
import { restorePurchases } from "../../../Redux/thunks/subscription";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";
import Button from "../Ui/Button";
import Problem from "../Ui/Problem";
import { showToast } from "../Ui/Toasts";

const RestoreButton = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [status, attempt] = useAttempt();
  const [wasFound, setWasFound] = useState(false);

  const restore = async () => {
    const isFound = await dispatch(restorePurchases());
    setWasFound(isFound);
    if (isFound) showToast({ title: t("subscription.thanks") });
  };

  return (
    <>
      <Button
        kind="quiet"
        label={t("subscription.restore")}
        busy={status === "busy"}
        onPress={() => attempt(restore)}
      />
      <Problem
        text={
          status === "failed"
            ? t("subscription.failed")
            : status === "done" && !wasFound && t("subscription.nothingToRestore")
        }
      />
    </>
  );
};

export default RestoreButton;

/*
Restores purchases, and says what came of it.
*/
