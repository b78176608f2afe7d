import type { ReactNode } from "react";

import Button from "./Button";
import Dialog from "./Dialog";
import { useWording } from "./hooks";
import Label from "./Label";

interface ConfirmProps {
  title: string;
  text: string;
  /** Names what will happen: "Delete", not "OK". */
  action: string;
  disabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

const Confirm = ({ title, text, action, disabled, onConfirm, onCancel, children }: ConfirmProps) => {
  const { t } = useWording();
  return (
    <Dialog title={title} onClose={onCancel}>
      <Label centered>{text}</Label>
      {children}
      <Button label={action} disabled={disabled} onPress={onConfirm} />
      <Button kind="quiet" label={t("common.cancel")} onPress={onCancel} />
    </Dialog>
  );
};

export default Confirm;

/*
Asks before something that is hard to take back.
*/
