import { useState } from "react";

import { span } from "../../../Content/Quran/divisions";
import { tidyTyped } from "../../../Language/numbers";
import { useAppDispatch } from "../../../Redux/hooks";
import { logPages } from "../../../Redux/thunks/quran";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import Hint from "../Ui/Hint";
import { showToast } from "../Ui/Toasts";
import PageField, { parsePage } from "./PageField";

interface LogRangeDialogProps {
  title: string;
  onClose: () => void;
}

const LogRangeDialog = ({ title, onClose }: LogRangeDialogProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [from, setFrom] = useState("");
  const [to, setTo] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const first = parsePage(from);
  const last = tidyTyped(to) ? parsePage(to) : undefined;

  const submit = () => {
    if (first === null || last === null) return setWasSubmitted(true);
    const pages = span(first, last ?? first);
    const undo = dispatch(logPages(pages));
    onClose();
    showToast({
      title: t("khatma.logged", { count: pages.length }),
      action: { label: t("common.undo"), onPress: undo },
    });
  };

  return (
    <Dialog title={title} holdsInput={!!(from || to)} onClose={onClose}>
      <Hint>{t("khatma.logHint")}</Hint>
      <PageField
        label={t("khatma.from")}
        value={from}
        isRefused={wasSubmitted && first === null}
        onChangeText={setFrom}
      />
      <PageField
        label={t("khatma.to")}
        value={to}
        isRefused={wasSubmitted && last === null}
        onChangeText={setTo}
        onSubmitEditing={submit}
      />
      <Button label={t("khatma.log")} onPress={submit} />
      <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
};

export default LogRangeDialog;

/*
Logs the pages between two numbers, given in either order.
*/
