import { useStore } from "react-redux";
import { useDraft } from "./useDraft";
import { useState } from "react";
import Outlook from "./Outlook";
import Group from "./Group";
import AppsRow from "./AppsRow";
import KindRows from "./KindRows";
import FirmnessRow from "./FirmnessRow";
import OtherRows from "./OtherRows";

import { FIRMNESS } from "../../Blocking/firmness";
import { LIMITS } from "../../Blocking/kinds/kind";
import type { Rule } from "../../Blocking/kinds/kinds";
import { hasLongName } from "../../Blocking/problems";
import { summaryOf } from "../../Blocking/summary";
import { ruleTitle } from "../../Blocking/titles";
import { trimTyped } from "../../Language/characters";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectIsFull } from "../../Redux/selectors/rules";
import { selectEffectOnRunning } from "../../Redux/selectors/ruleStatus";
import type { RootState } from "../../Redux/state";
import { saveRule } from "../../Redux/thunks/rules";
import DiscardConfirm from "../Components/Forms/DiscardConfirm";
import { useServices, useWording } from "../Components/hooks/appContext";
import DeleteRuleDialog from "../Components/Rules/DeleteRuleDialog";
import PatientConfirm from "../Components/Rules/PatientConfirm";
import { useAppPicker } from "../Components/Rules/useAppPicker";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import IconButton from "../Components/Ui/IconButton";
import Problem from "../Components/Ui/Problem";

const RuleEditorPage = ({ navigation, route }: PageProps<"RuleEditor">) => {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { clock } = useServices();
  const wording = useWording();
  const { t } = wording;
  const picker = useAppPicker();
  const { fields, saved, isChanged, isRefused, submit, changeType, changeScope } = useDraft(route.params);
  const { rule, change } = fields;
  const isFull = useAppSelector((state) => rule.enabled && selectIsFull(state, rule.id));
  const [question, setQuestion] = useState<"discard" | "delete" | "ends" | "weakens" | null>(null);
  const dismiss = () => setQuestion(null);

  const leave = () => navigation.isFocused() && navigation.goBack();
  const commit = (draft: Rule) => {
    leave();
    dispatch(saveRule({ ...draft, name: trimTyped(draft.name) }));
  };
  const save = (draft: Rule, mayPick: boolean) => {
    const problems = submit(draft);
    const effect = selectEffectOnRunning(store.getState(), draft, clock.now());
    if (!problems.length) return effect ? setQuestion(effect) : commit(draft);
    if (!mayPick || !problems.every((name) => name === "noApp" || name === "voidApps")) return;
    void picker.pick(draft, (apps) => {
      change(apps);
      save({ ...draft, ...apps }, false);
    });
  };

  const footer = (
    <>
      {isFull || isRefused ? (
        <Problem text={isFull ? t("rules.full", { limit: LIMITS.enabledRules }) : t("editor.check")} />
      ) : (
        <Outlook rule={rule} />
      )}
      <Button
        label={t(isFull ? "editor.saveOff" : "common.save")}
        busy={picker.isBusy}
        onPress={() => save(rule, true)}
      />
    </>
  );

  return (
    <Page
      title={ruleTitle(hasLongName(rule) ? { ...rule, name: "" } : rule, wording)}
      subtitle={summaryOf(rule, wording)}
      onBack={isChanged ? () => setQuestion("discard") : leave}
      action={
        saved && <IconButton icon="trash-can-outline" label={t("rules.delete")} onPress={() => setQuestion("delete")} />
      }
      footer={footer}
    >
      <Group>
        <AppsRow {...fields} picker={picker} changeScope={changeScope} />
      </Group>
      <Group>
        <KindRows {...fields} type={rule.type} />
        <FirmnessRow {...fields} />
      </Group>
      <Group>
        <OtherRows {...fields} changeType={changeType} />
      </Group>

      {saved && question === "delete" && <DeleteRuleDialog rule={saved} onClose={dismiss} onDeleted={leave} />}
      {saved && (question === "ends" || question === "weakens") && (
        <PatientConfirm
          title={t("editor.runningTitle")}
          text={t(`editor.${question}Running`)}
          action={t("editor.saveAnyway")}
          wait={FIRMNESS[saved.firmness].changeWait}
          onConfirm={() => commit(rule)}
          onCancel={dismiss}
        />
      )}
      {question === "discard" && <DiscardConfirm onConfirm={leave} onCancel={dismiss} />}
    </Page>
  );
};

export default RuleEditorPage;

/*
Creates or edits a rule, and sums it up in one sentence as it changes. Save asks for the apps if only they are missing.
*/
