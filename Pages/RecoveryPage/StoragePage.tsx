import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { sliceOf } from "../../Redux/storage/format";
import { continueWithoutDamaged } from "../../Redux/thunks/data";
import { wake } from "../../Redux/thunks/wake";
import { useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import Button from "../Components/Ui/Button";
import Problem from "../Components/Ui/Problem";
import RecoveryPage from "./RecoveryPage";

interface StoragePageProps {
  status: "unreadable" | "newer" | "damaged";
}

const StoragePage = ({ status }: StoragePageProps) => {
  const dispatch = useAppDispatch();
  const { t, list } = useWording();
  const damaged = useAppSelector(({ storage }) => storage.damaged);
  const [progress, attempt] = useAttempt();
  const subjects = list([...new Set(damaged.map((name) => t(`recovery.${sliceOf(name).subject ?? "settings"}`)))]);
  const isDamaged = status === "damaged";

  return (
    <RecoveryPage title={t(`recovery.${status}`)} text={t(`recovery.${status}Text`, { subjects })}>
      <Problem text={progress === "failed" && t("recovery.unsaved")} />
      {status !== "newer" && (
        <Button
          label={t(isDamaged ? "common.continue" : "common.retry")}
          busy={progress === "busy"}
          onPress={() => attempt(() => dispatch(isDamaged ? continueWithoutDamaged() : wake()))}
        />
      )}
    </RecoveryPage>
  );
};

export default StoragePage;

/*
Says why the stored data did not open whole.
*/
