import type { Rule } from "../../../Blocking/kinds/kinds";
import { ruleTitle } from "../../../Blocking/titles";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectActiveRuleIds } from "../../../Redux/selectors/blocks";
import { deleteRule } from "../../../Redux/thunks/rules";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Confirm from "../Ui/Confirm";
import Dialog from "../Ui/Dialog";
import Label from "../Ui/Label";

interface DeleteRuleDialogProps {
  rule: Rule;
  onClose: () => void;
  onDeleted?: () => void;
}

const DeleteRuleDialog = ({ rule, onClose, onDeleted = onClose }: DeleteRuleDialogProps) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;

  return useAppSelector((state) => selectActiveRuleIds(state).has(rule.id)) ? (
    <Dialog title={t("rules.cannotDelete")} onClose={onClose}>
      <Label centered>{t("rules.cannotDeleteText")}</Label>
      <Button label={t("common.ok")} onPress={onClose} />
    </Dialog>
  ) : (
    <Confirm
      title={t("rules.deleteTitle")}
      text={t("rules.deleteText", { rule: ruleTitle(rule, wording) })}
      action={t("common.delete")}
      onConfirm={() => dispatch(deleteRule(rule.id)) && onDeleted()}
      onCancel={onClose}
    />
  );
};

export default DeleteRuleDialog;

/*
Confirms a rule's deletion, or says why a running rule must stay.
*/
