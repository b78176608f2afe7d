import { useState } from "react";

import { newRule } from "../../Blocking/rule";
import { useAppDispatch } from "../../Redux/hooks";
import { saveRule } from "../../Redux/thunks/rules";
import { useServices, useWording } from "../Components/hooks/appContext";
import ImmediateBlockHint from "../Components/Rules/ImmediateBlockHint";
import { useAppPicker } from "../Components/Rules/useAppPicker";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import Problem from "../Components/Ui/Problem";
import type { StepProps } from "./step";

const FirstRuleStep = ({ frame, onDone }: StepProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { device, clock } = useServices();
  const { pick, isBusy, problem } = useAppPicker();
  const [rule] = useState(() => newRule(device.newId(), "prayer", clock.now()));
  const [wasEmpty, setWasEmpty] = useState(false);

  const turnOn = () =>
    pick(rule, (apps) => {
      setWasEmpty(!apps.appCount);
      if (!apps.appCount) return;
      dispatch(saveRule({ ...rule, ...apps }));
      onDone();
    });

  const footer = (
    <>
      <Problem text={problem || (wasEmpty && t("editor.noApp"))} />
      <Button label={t("onboarding.turnOn")} busy={isBusy} onPress={turnOn} />
      <Button kind="quiet" label={t("common.notNow")} onPress={onDone} />
    </>
  );
  return (
    <Page {...frame} footer={footer}>
      <Hero icon="mosque" title={t("worship.allPrayers")} text={t("onboarding.ruleText")} />
      <ImmediateBlockHint rule={rule} text={t("onboarding.blocksAtOnce")} />
    </Page>
  );
};

export default FirstRuleStep;

/*
Offers a ready rule for all five prayers.
*/
