import { Component, type ReactNode } from "react";

import { useAppDispatch } from "../../Redux/hooks";
import { offerClosed } from "../../Redux/slices/offer";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import RecoveryPage from "./RecoveryPage";

const Crashed = ({ onRetry }: { onRetry: () => void }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const retry = () => {
    dispatch(offerClosed());
    onRetry();
  };
  return (
    <RecoveryPage title={t("recovery.crashed")} text={t("recovery.crashedText")}>
      <Button label={t("common.tryAgain")} onPress={retry} />
    </RecoveryPage>
  );
};

class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    return this.state.hasCrashed ? (
      <Crashed onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

export default CrashGuard;

/*
Catches a screen that throws.
*/
