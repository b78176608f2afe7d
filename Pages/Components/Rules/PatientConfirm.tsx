import { useWording } from "../hooks/appContext";
import { useWait } from "../hooks/useWait";
import Confirm from "../Ui/Confirm";
import type { QuestionProps } from "../Ui/Question";

interface PatientConfirmProps extends QuestionProps {
  title: string;
  /** Milliseconds from its opening, on a clock that the user cannot set. */
  wait: number;
}

const PatientConfirm = ({ wait, action, disabled, ...rest }: PatientConfirmProps) => {
  const { t } = useWording();
  const seconds = useWait(wait);
  return (
    <Confirm
      {...rest}
      action={seconds ? t("completion.wait", { seconds }) : action}
      disabled={disabled || seconds > 0}
    />
  );
};

export default PatientConfirm;

/*
A confirmation that can be given only after the wait that a rule's firmness asks for.
*/
