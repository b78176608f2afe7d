import { Component, useEffect, type ReactNode } from "react";

import { useAppDispatch } from "../../Redux/hooks";
import { offerClosed } from "../../Redux/slices/offer";
import { noteError } from "../../Redux/thunks/errors";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import RecoveryPage from "./RecoveryPage";

const Crashed = ({ error, onRetry }: { error: unknown; onRetry: () => void }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  useEffect(() => dispatch(noteError("screen", error)), [dispatch, error]);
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
  override state = { hasCrashed: false, error: undefined as unknown };

  static getDerivedStateFromError = (error: unknown) => ({ hasCrashed: true, error });

  override render() {
    return this.state.hasCrashed ? (
      <Crashed error={this.state.error} onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

export default CrashGuard;

/*
Catches a screen that throws.
*/
