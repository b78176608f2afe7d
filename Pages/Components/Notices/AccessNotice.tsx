import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectHasAccess } from "../../../Redux/selectors/rules";
import { requestAccess } from "../../../Redux/thunks/permissions";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const AccessNotice = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [status, attempt] = useAttempt();
  if (useAppSelector(selectHasAccess)) return null;

  return (
    <Notice
      icon="shield-off-outline"
      title={t("access.needed")}
      text={t(status === "failed" ? "access.failed" : "access.why")}
    >
      <Button
        kind="outline"
        compact
        label={t("access.grant")}
        busy={status === "busy"}
        onPress={() => attempt(() => dispatch(requestAccess()))}
      />
    </Notice>
  );
};

export default AccessNotice;

/*
Asks for Screen Time access for as long as the app lacks it.
*/
