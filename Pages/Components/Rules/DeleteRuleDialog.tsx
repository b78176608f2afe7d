import type { Rule } from "../../../Blocking/kinds/kinds";
import { ruleTitle } from "../../../Blocking/titles";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectActiveRuleIds } from "../../../Redux/selectors/blocks";
import { deleteRule } from "../../../Redux/thunks/rules";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import Label from "../Ui/Label";
import Question from "../Ui/Question";

interface DeleteRuleDialogProps {
  rule: Rule;
  onClose: () => void;
  onDeleted?: () => void;
}

const DeleteRuleDialog = ({ rule, onClose, onDeleted = onClose }: DeleteRuleDialogProps) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;

  const isRunning = useAppSelector((state) => selectActiveRuleIds(state).has(rule.id));

  return (
    <Dialog title={t(isRunning ? "rules.cannotDelete" : "rules.deleteTitle")} onClose={onClose}>
      {isRunning ? (
        <>
          <Label centered>{t("rules.cannotDeleteText")}</Label>
          <Button label={t("common.ok")} onPress={onClose} />
        </>
      ) : (
        <Question
          text={t("rules.deleteText", { rule: ruleTitle(rule, wording) })}
          action={t("common.delete")}
          onConfirm={() => dispatch(deleteRule(rule.id)) && onDeleted()}
          onCancel={onClose}
        />
      )}
    </Dialog>
  );
};

export default DeleteRuleDialog;

/*
Confirms a rule's deletion, or says why a running rule must stay.
*/
