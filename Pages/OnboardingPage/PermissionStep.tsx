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
  const allow = () => attempt(() => ask().then(() => isMounted() && onDone()));
  const footer = (
    <>
      <Button label={t(`onboarding.${name}Allow`)} busy={status === "busy"} onPress={allow} />
      <Button kind="quiet" label={t("common.notNow")} onPress={onDone} />
    </>
  );
  return (
    <Page {...frame} footer={footer}>
      <Hero icon={icon} title={t(`onboarding.${name}Title`)} text={t(`onboarding.${name}Text`)} />
      <Problem text={status === "failed" && t(name === "access" ? "access.failed" : "recovery.crashed")} />
    </Page>
  );
};

export default PermissionStep;

/*
Gives the reason for a permission before the system asks for it. Either answer moves on.
*/
