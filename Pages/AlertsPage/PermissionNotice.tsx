import { useAppSelector } from "../../Redux/hooks";
import { requestReminders } from "../../Redux/thunks/permissions";
import { useWording } from "../Components/hooks/appContext";
import Notice from "../Components/Ui/Notice";
import AllowButton from "./AllowButton";

const PermissionNotice = () => {
  const { t } = useWording();
  const permission = useAppSelector(({ sync }) => sync.reminderPermission);
  if (!permission || permission === "granted") return null;
  return (
    <Notice icon="bell-off-outline" title={t("settings.notificationsOff")} text={t("onboarding.remindersText")}>
      <AllowButton
        label={t("onboarding.remindersAllow")}
        wasRefused={permission === "denied"}
        request={requestReminders}
      />
    </Notice>
  );
};

export default PermissionNotice;

/*
Shows while Mawqut may not send notifications.
*/
