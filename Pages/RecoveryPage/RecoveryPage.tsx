import type { ReactNode } from "react";

import { useAppDispatch } from "../../Redux/hooks";
import { endCurrentBlocks } from "../../Redux/thunks/blocks";
import { useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import Notice from "../Components/Ui/Notice";
import Problem from "../Components/Ui/Problem";

interface RecoveryPageProps {
  title: string;
  text: string;
  /** The way forward, if there is one. */
  children?: ReactNode;
}

const RecoveryPage = ({ title, text, children }: RecoveryPageProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [status, attempt] = useAttempt();
  const footer = (
    <>
      {children}
      <Button
        kind="quiet"
        icon="lock-open-variant-outline"
        label={t("recovery.endBlocks")}
        busy={status === "busy"}
        onPress={() => attempt(() => dispatch(endCurrentBlocks()))}
      />
    </>
  );
  return (
    <Page title={t("common.appName")} footer={footer}>
      {status === "done" && <Notice icon="check-circle-outline" title={t("completion.nothing")} />}
      <Problem text={status === "failed" && t("recovery.endFailed")} />
      <Hero icon="lifebuoy" title={title} text={text} />
    </Page>
  );
};

export default RecoveryPage;

/*
Stands in for the app when it cannot run. A block can always be ended from here.
*/
