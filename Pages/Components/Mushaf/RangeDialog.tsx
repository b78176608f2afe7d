import { useState } from "react";

import { span } from "../../../Content/Quran/divisions";
import { tidyTyped } from "../../../Language/numbers";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import Hint from "../Ui/Hint";
import Label from "../Ui/Label";
import PageField, { parsePage } from "./PageField";

interface RangeDialogProps {
  title: string;
  hint: string;
  /** What the fields start with. */
  suggested?: number[];
  /** Says what the action will do to these pages. */
  describe: (pages: number[]) => string;
  action: string;
  isWaiting?: boolean;
  onSubmit: (pages: number[]) => void;
  onClose: () => void;
}

const RangeDialog = ({
  title,
  hint,
  suggested = [],
  describe,
  action,
  isWaiting,
  onSubmit,
  onClose,
}: RangeDialogProps) => {
  const { t, n } = useWording();
  const [from, setFrom] = useState(n(suggested[0] ?? ""));
  const [to, setTo] = useState(n(suggested.slice(1).at(-1) ?? ""));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const first = parsePage(from);
  const last = tidyTyped(to) ? parsePage(to) : undefined;
  const pages = first === null || last === null ? null : span(first, last ?? first);

  const submit = () => {
    if (!pages) return setWasSubmitted(true);
    if (isWaiting) return;
    onClose();
    onSubmit(pages);
  };

  return (
    <Dialog title={title} holdsInput={!!(from || to)} onClose={onClose}>
      <Hint>{hint}</Hint>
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
      <Label role="status" kind="strong" centered>
        {pages ? describe(pages) : " "}
      </Label>
      <Button label={action} disabled={isWaiting} onPress={submit} />
      <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
};

export default RangeDialog;

/*
Asks for the pages between two numbers, given in either order, and counts them before anything is done.
*/
