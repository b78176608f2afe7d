import { memo, useState } from "react";
import { useStore } from "react-redux";

import { FIRMNESS } from "../../Blocking/firmness";
import { LIMITS } from "../../Blocking/kinds/kind";
import type { Rule } from "../../Blocking/kinds/kinds";
import { goalOf } from "../../Blocking/summary";
import { ruleTitle } from "../../Blocking/titles";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectActiveRuleIds } from "../../Redux/selectors/blocks";
import { selectIsFull } from "../../Redux/selectors/rules";
import { selectRuleStatus } from "../../Redux/selectors/ruleStatus";
import type { RootState } from "../../Redux/state";
import { saveRule } from "../../Redux/thunks/rules";
import Toggle from "../Components/Forms/Toggle";
import SwipeToDelete from "../Components/Gestures/SwipeToDelete";
import { useWording } from "../Components/hooks/appContext";
import PatientConfirm from "../Components/Rules/PatientConfirm";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import { useRoutes } from "../Components/Shell/routes";
import Row from "../Components/Ui/Row";
import { showToast } from "../Components/Ui/Toasts";

interface RuleRowProps {
  rule: Rule;
  onDelete: (rule: Rule) => void;
}

const WARNINGS: ReturnType<typeof selectRuleStatus>[] = ["access", "apps", "place", "unscheduled", "stillBlocking"];

/** Apart from the gesture, so that a change of status does not set that up again. */
const RuleFace = ({ rule }: Pick<RuleRowProps, "rule">) => {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t, joined, moment } = wording;
  const status = useAppSelector((state) => selectRuleStatus(state, rule));
  const isRunning = useAppSelector((state) => selectActiveRuleIds(state).has(rule.id));
  const [isConfirming, setIsConfirming] = useState(false);

  const title = ruleTitle(rule, wording);
  const warns = WARNINGS.includes(status);
  const standing = typeof status === "number" ? t("rules.next", { moment: moment(status) }) : t(`rules.${status}`);
  const turn = (enabled: boolean) => {
    setIsConfirming(false);
    if (enabled && selectIsFull(store.getState(), rule.id))
      showToast({ icon: "alert-circle-outline", title: t("rules.full", { limit: LIMITS.enabledRules }) });
    else dispatch(saveRule({ ...rule, enabled }));
  };

  return (
    <>
      <Row
        star={RULE_ICONS[rule.type]}
        title={title}
        detail={joined(!warns && status !== "off" && goalOf(rule, wording), standing)}
        warns={warns}
        onPress={() => navigate("RuleEditor", { ruleId: rule.id })}
        control={
          <Toggle label={title} value={rule.enabled} onChange={isRunning ? () => setIsConfirming(true) : turn} />
        }
      />
      {isConfirming && (
        <PatientConfirm
          wait={FIRMNESS[rule.firmness].changeWait}
          title={t("rules.disableTitle")}
          text={t("rules.disableText", { rule: title })}
          action={t("rules.disable")}
          onConfirm={() => turn(false)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

const RuleRow = ({ rule, onDelete }: RuleRowProps) => (
  <SwipeToDelete onSwiped={() => onDelete(rule)}>
    <RuleFace rule={rule} />
  </SwipeToDelete>
);

export default memo(RuleRow);

/*
One rule: what it asks, when it next blocks, and its switch.
*/
