import { useWording } from "../hooks/appContext";
import Confirm from "../Ui/Confirm";
import type { QuestionProps } from "../Ui/Question";

const DiscardConfirm = (answers: Pick<QuestionProps, "onConfirm" | "onCancel">) => {
  const { t } = useWording();
  return (
    <Confirm
      title={t("common.discardTitle")}
      text={t("common.discardText")}
      action={t("common.discard")}
      {...answers}
    />
  );
};

export default DiscardConfirm;

/*
Asks before a page is left with its draft unsaved.
*/
