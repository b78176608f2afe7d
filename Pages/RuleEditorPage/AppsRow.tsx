import type { Scope } from "../../Blocking/rule";
import Chips from "../Components/Forms/Chips";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import type { useAppPicker } from "../Components/Rules/useAppPicker";
import Hint from "../Components/Ui/Hint";
import Icon from "../Components/Ui/Icon";
import Row from "../Components/Ui/Row";
import EditorRow from "./EditorRow";
import type { DraftProps } from "./useDraft";

interface AppsRowProps extends DraftProps {
  picker: ReturnType<typeof useAppPicker>;
  changeScope: (scope: Scope) => void;
}

const AppsRow = ({ rule, change, problem, picker, changeScope }: AppsRowProps) => {
  const { t } = useWording();
  const number = problem("voidApps") ? 0 : rule.appCount;
  return (
    <EditorRow
      label={t("editor.apps")}
      value={number ? t(`editor.${rule.scope}Count`, { number }) : t(`editor.${rule.scope}None`)}
      problem={picker.problem || problem("voidApps", "noApp")}
    >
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
        detail={number ? t("picker.count", { number }) : undefined}
        end={<Icon name="chevron-right" />}
        onPress={() => picker.pick(rule, change)}
      />
      {rule.scope === "allExcept" && (
        <>
          <ToggleRow
            label={t("editor.websites")}
            value={rule.blocksWebsites}
            onChange={(blocksWebsites) => change({ blocksWebsites })}
          />
          <Hint>{t("editor.alwaysOpen")}</Hint>
        </>
      )}
    </EditorRow>
  );
};

export default AppsRow;

/*
Which apps a rule blocks: those chosen, or all but those chosen.
*/
