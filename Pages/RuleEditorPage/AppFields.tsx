import type { Scope } from "../../Blocking/rule";
import Chips from "../Components/Forms/Chips";
import { useWording } from "../Components/hooks/appContext";
import { useAppPicker } from "../Components/Rules/useAppPicker";
import Hint from "../Components/Ui/Hint";
import Icon from "../Components/Ui/Icon";
import Problem from "../Components/Ui/Problem";
import Row from "../Components/Ui/Row";
import Section from "../Components/Ui/Section";
import type { DraftProps } from "./useDraft";

interface AppFieldsProps extends DraftProps {
  changeScope: (scope: Scope) => void;
}

const AppFields = ({ rule, change, problem, changeScope }: AppFieldsProps) => {
  const { t } = useWording();
  const picker = useAppPicker();
  return (
    <Section title={t("editor.apps")}>
      <Chips
        columns={2}
        label={t("editor.apps")}
        options={(["selected", "allExcept"] as const).map((value) => ({ value, label: t(`editor.${value}`) }))}
        chosen={rule.scope}
        onPress={changeScope}
      />
      <Row
        star="apps"
        title={t(`editor.${rule.scope}Pick`)}
        detail={rule.appCount ? t("picker.count", { number: rule.appCount }) : undefined}
        end={<Icon name="chevron-right" />}
        onPress={() => picker.pick(rule, change)}
      />
      <Problem text={picker.problem || problem("noApp")} />
      {rule.scope === "allExcept" && <Hint>{t("editor.alwaysOpen")}</Hint>}
    </Section>
  );
};

export default AppFields;

/*
Which apps a rule blocks: those chosen, or all but those chosen.
*/
