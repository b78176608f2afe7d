import { ruleTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectObstacle } from "../../Redux/selectors/rules";
import { useWording } from "../Components/hooks/appContext";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Notice from "../Components/Ui/Notice";

const VoidAppsNotice = () => {
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t } = wording;
  const rule = useAppSelector((state) =>
    state.rules.list.find((each) => each.enabled && selectObstacle(state, each) === "apps"),
  );
  if (!rule) return null;

  return (
    <Notice icon="apps" title={t("rules.voidApps")} text={t("rules.voidAppsText", { rule: ruleTitle(rule, wording) })}>
      <Button
        kind="outline"
        compact
        label={t("editor.editTitle")}
        onPress={() => navigate("RuleEditor", { ruleId: rule.id })}
      />
    </Notice>
  );
};

export default VoidAppsNotice;

/*
After access returns, leads to each rule whose apps must be picked again.
*/
