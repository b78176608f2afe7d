import { LIMITS } from "../../Blocking/kinds/kind";
import { RULE_TYPES, type RuleType } from "../../Blocking/kinds/kinds";
import { hasLongName } from "../../Blocking/problems";
import { RETURN_APPS, type ReturnApp } from "../../Blocking/returnApps";
import { trimTyped } from "../../Language/characters";
import Chips from "../Components/Forms/Chips";
import Input from "../Components/Forms/Input";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import EditorRow from "./EditorRow";
import type { DraftProps } from "./useDraft";

const OtherRows = ({ rule, change, changeType }: DraftProps & { changeType: (type: RuleType) => void }) => {
  const { t } = useWording();
  const isLong = hasLongName(rule);
  return (
    <>
      <EditorRow label={t("editor.returnApp")} value={t(rule.returnApp ? `apps.${rule.returnApp}` : "editor.none")}>
        <Hint>{t("editor.returnHint")}</Hint>
        <Chips<ReturnApp | "none">
          label={t("editor.returnApp")}
          options={[
            { value: "none", label: t("editor.none") },
            ...RETURN_APPS.map((value) => ({ value, label: t(`apps.${value}`) })),
          ]}
          chosen={rule.returnApp ?? "none"}
          onPress={(app) => change({ returnApp: app === "none" ? null : app })}
        />
      </EditorRow>
      <EditorRow
        label={t("editor.name")}
        value={isLong ? "" : trimTyped(rule.name) || t("editor.none")}
        problem={isLong && t("editor.longName", { limit: LIMITS.name })}
      >
        <Input
          autoFocus
          label={t("editor.name")}
          value={rule.name}
          isRefused={isLong}
          onChangeText={(name) => change({ name })}
        />
      </EditorRow>
      <EditorRow label={t("editor.type")} value={t(`worship.${rule.type}`)}>
        <Chips
          columns={2}
          label={t("editor.type")}
          options={RULE_TYPES.map((value) => ({ value, label: t(`worship.${value}`) }))}
          chosen={rule.type}
          onPress={changeType}
        />
      </EditorRow>
    </>
  );
};

export default OtherRows;

/*
What few rules need changed: the app to go back to, the name and the kind.
*/
