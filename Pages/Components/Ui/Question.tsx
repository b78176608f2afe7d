import type { ReactNode } from "react";

import { useWording } from "../hooks/appContext";
import Button from "./Button";
import Label from "./Label";

export interface QuestionProps {
  text: string;
  /** Names what will happen: "Delete", not "OK". */
  action: string;
  disabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

const Question = ({ text, action, disabled, onConfirm, onCancel, children }: QuestionProps) => {
  const { t } = useWording();
  return (
    <>
      <Label centered>{text}</Label>
      {children}
      <Button label={action} disabled={disabled} onPress={onConfirm} />
      <Button kind="quiet" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
};

export default Question;

/*
A question with its two answers. An open dialog shows it in place, since iOS cannot swap one dialog for another.
*/
