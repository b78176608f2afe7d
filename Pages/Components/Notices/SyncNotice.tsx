import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectSyncTrouble } from "../../../Redux/selectors/blocks";
import { planRequested } from "../../../Redux/slices/sync";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const SyncNotice = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const trouble = useAppSelector(selectSyncTrouble);
  if (!trouble) return null;

  return (
    <Notice icon="sync-alert" title={t(`access.${trouble}Failed`)} text={t(`access.${trouble}FailedText`)}>
      <Button kind="outline" compact label={t("common.tryAgain")} onPress={() => dispatch(planRequested())} />
    </Notice>
  );
};

export default SyncNotice;

/*
Says so when Screen Time has not taken the latest plan or lift.
*/
