import { useAppDispatch } from "../../Redux/hooks";
import { wake } from "../../Redux/thunks/wake";
import { useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import Button from "../Components/Ui/Button";
import RecoveryPage from "./RecoveryPage";

interface StoragePageProps {
  status: "unreadable" | "newer";
}

const StoragePage = ({ status }: StoragePageProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [progress, attempt] = useAttempt();

  return (
    <RecoveryPage title={t(`recovery.${status}`)} text={t(`recovery.${status}Text`)}>
      {status !== "newer" && (
        <Button label={t("common.retry")} busy={progress === "busy"} onPress={() => attempt(() => dispatch(wake()))} />
      )}
    </RecoveryPage>
  );
};

export default StoragePage;

/*
Says why the stored data did not open.
*/
