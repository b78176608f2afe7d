import { useState } from "react";

import { RULE_TYPES } from "../../Blocking/kinds/kinds";
import { summaryOf } from "../../Blocking/summary";
import { useAppDispatch } from "../../Redux/hooks";
import { saveRule } from "../../Redux/thunks/rules";
import Chips from "../Components/Forms/Chips";
import { useWording } from "../Components/hooks/appContext";
import DeleteRuleDialog from "../Components/Rules/DeleteRuleDialog";
import ImmediateBlockHint from "../Components/Rules/ImmediateBlockHint";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Confirm from "../Components/Ui/Confirm";
import Problem from "../Components/Ui/Problem";
import Section from "../Components/Ui/Section";
import AppFields from "./AppFields";
import GoalFields from "./GoalFields";
import MoreFields from "./MoreFields";
import PrayerFields from "./PrayerFields";
import TimeFields from "./TimeFields";
import { useDraft } from "./useDraft";

const RuleEditorPage = ({ navigation, route }: PageProps<"RuleEditor">) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;
  const { fields, saved, isChanged, isRefused, submit, changeType, changeScope } = useDraft(route.params);
  const { rule } = fields;
  const [question, setQuestion] = useState<"discard" | "delete" | null>(null);

  const leave = () => navigation.isFocused() && navigation.goBack();
  const save = () => {
    if (!submit()) return;
    leave();
    dispatch(saveRule({ ...rule, name: rule.name.trim() }));
  };

  const footer = (
    <>
      {isRefused ? (
        <Problem text={t("editor.check")} />
      ) : (
        <ImmediateBlockHint rule={rule} text={t("editor.blocksAtOnce")} />
      )}
      <Button label={t("common.save")} onPress={save} />
    </>
  );

  return (
    <Page
      title={t(saved ? "editor.editTitle" : "editor.newTitle")}
      subtitle={summaryOf(rule, wording)}
      onBack={isChanged ? () => setQuestion("discard") : leave}
      footer={footer}
    >
      <Section title={t("editor.type")}>
        <Chips
          columns={2}
          label={t("editor.type")}
          options={RULE_TYPES.map((value) => ({ value, label: t(`worship.${value}`) }))}
          chosen={rule.type}
          onPress={changeType}
        />
      </Section>
      {rule.type === "prayer" ? (
        <PrayerFields {...fields} rule={rule} />
      ) : (
        <>
          <GoalFields {...fields} rule={rule} />
          <TimeFields {...fields} rule={rule} />
        </>
      )}
      <AppFields {...fields} changeScope={changeScope} />
      <MoreFields {...fields} />
      {saved && (
        <Button kind="quiet" icon="trash-can-outline" label={t("rules.delete")} onPress={() => setQuestion("delete")} />
      )}

      {saved && question === "delete" && (
        <DeleteRuleDialog rule={saved} onClose={() => setQuestion(null)} onDeleted={leave} />
      )}
      {question === "discard" && (
        <Confirm
          title={t("common.discardTitle")}
          text={t("common.discardText")}
          action={t("common.discard")}
          onConfirm={leave}
          onCancel={() => setQuestion(null)}
        />
      )}
    </Page>
  );
};

export default RuleEditorPage;

/*
Creates or edits a rule, and sums it up in one sentence as it changes.
*/
