import { useState } from "react";
import { View } from "react-native";

import type { Rule } from "../../Blocking/kinds/kinds";
import { hasVoidApps } from "../../Blocking/rule";
import { ruleTitle } from "../../Blocking/titles";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectRules } from "../../Redux/selectors/rules";
import { finishRestore } from "../../Redux/thunks/backup";
import { saveRule } from "../../Redux/thunks/rules";
import { useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import { useAppPicker } from "../Components/Rules/useAppPicker";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import Hint from "../Components/Ui/Hint";
import Problem from "../Components/Ui/Problem";
import Row from "../Components/Ui/Row";

const RestoredPage = () => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;
  const all = useAppSelector(selectRules);
  const revocations = useAppSelector(({ access }) => access.revocations);
  const needsApps = (rule: Rule) => hasVoidApps(rule, revocations);
  const [listedIds] = useState(() => all.filter(needsApps).map(({ id }) => id));
  const rules = all.filter(({ id }) => listedIds.includes(id));
  const next = rules.find(needsApps);
  const picker = useAppPicker();
  const [status, attempt] = useAttempt();

  const pick = (rule: Rule) =>
    picker.pick(rule, (apps) => {
      // Rules that shared a choice on the old phone share the new one.
      const sharing = rules.filter(({ scope, appsLike }) => scope === rule.scope && appsLike === rule.appsLike);
      if (apps.appCount || rule.scope === "allExcept")
        for (const each of needsApps(rule) ? sharing : [rule]) dispatch(saveRule({ ...each, ...apps }));
    });

  const footer = (
    <>
      <Problem text={picker.problem} />
      {next && (
        <Button
          label={t("backup.chooseFor", { rule: ruleTitle(next, wording) })}
          busy={picker.isBusy}
          onPress={() => pick(next)}
        />
      )}
      <Button
        kind={next ? "quiet" : "main"}
        label={t(next ? "backup.later" : "common.continue")}
        busy={status === "busy"}
        onPress={() => attempt(() => dispatch(finishRestore()))}
      />
    </>
  );

  if (!rules.length)
    return (
      <Page title={t("common.appName")} footer={footer}>
        <Hero icon="check" filled title={t("backup.restored")} text={t("backup.restoredText")} />
      </Page>
    );
  return (
    <Page title={t("backup.restored")} footer={footer}>
      <Hint centered>{t(next ? "backup.appsText" : "backup.restoredText")}</Hint>
      <View>
        {rules.map((rule) => (
          <Row
            key={rule.id}
            star={needsApps(rule) ? RULE_ICONS[rule.type] : "check"}
            filled={!needsApps(rule)}
            title={ruleTitle(rule, wording)}
            detail={t(needsApps(rule) ? `backup.${rule.scope}` : "backup.chosen")}
            onPress={() => pick(rule)}
          />
        ))}
      </View>
    </Page>
  );
};

export default RestoredPage;

/*
Follows a restore, and takes the user through each rule's apps. A rule left for later asks again on Home.
*/
