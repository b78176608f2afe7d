import { useState } from "react";

import { useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import { useIsMounted } from "../Components/hooks/useIsMounted";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import type { IconName } from "../Components/Ui/Icon";
import Problem from "../Components/Ui/Problem";
import type { StepProps } from "./step";

interface PermissionStepProps extends StepProps {
  name: "access" | "reminders";
  icon: IconName;
  ask: () => Promise<unknown>;
}

const PermissionStep = ({ name, icon, ask, frame, onDone }: PermissionStepProps) => {
  const { t } = useWording();
  const [status, attempt] = useAttempt();
  const isMounted = useIsMounted();
  const [hasFailed, setHasFailed] = useState(false);
  if (status === "failed" && !hasFailed) setHasFailed(true);
  const proceed = () => attempt(() => ask().then(() => isMounted() && onDone()));
  const footer = (
    <>
      <Problem text={status === "failed" && t(`onboarding.${name}Failed`)} />
      <Button label={t(hasFailed ? "common.tryAgain" : "common.continue")} busy={status === "busy"} onPress={proceed} />
      {hasFailed && <Button kind="quiet" label={t("common.notNow")} onPress={onDone} />}
    </>
  );
  return (
    <Page {...frame} footer={footer}>
      <Hero icon={icon} title={t(`onboarding.${name}Title`)} text={t(`onboarding.${name}Text`)} />
    </Page>
  );
};

export default PermissionStep;

/*
Gives the reason for a permission before the system asks for it. Either answer moves on. App Review wants the refusal left
to the system's own sheet, so there is a way round it only once it has failed to come.
*/
