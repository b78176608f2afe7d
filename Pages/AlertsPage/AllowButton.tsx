import { useAppDispatch } from "../../Redux/hooks";
import type { AppThunk } from "../../Redux/thunks/thunk";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import Button from "../Components/Ui/Button";

interface AllowButtonProps {
  label: string;
  /** iOS asks only once. After a refusal, only its Settings can allow it. */
  wasRefused: boolean;
  request: () => AppThunk<Promise<void>>;
}

const AllowButton = ({ label, wasRefused, request }: AllowButtonProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { device } = useServices();
  const [, attempt] = useAttempt();
  return (
    <Button
      compact
      kind="outline"
      label={wasRefused ? t("common.openSettings") : label}
      onPress={() => (wasRefused ? device.openSettings() : attempt(() => dispatch(request())))}
    />
  );
};

export default AllowButton;

/*
Asks for a permission.
*/
