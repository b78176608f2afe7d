import { useAppSelector } from "../../Redux/hooks";
import { requestAlarms } from "../../Redux/thunks/alarm";
import { useWording } from "../Components/hooks/appContext";
import Notice from "../Components/Ui/Notice";
import AllowButton from "./AllowButton";

const AlarmWarning = () => {
  const { t } = useWording();
  const { permission, failedAfter } = useAppSelector(({ alarmStatus }) => alarmStatus);
  const canNotify = useAppSelector(({ sync }) => sync.reminderPermission === "granted");

  if (!permission || permission === "granted") {
    if (failedAfter === null) return null;
    if (canNotify) return <Notice icon="volume-off" title={t("alarm.failedTitle")} text={t("alarm.failed")} />;
    return failedAfter === 0 && <Notice icon="alarm-off" title={t("alarm.cannotTitle")} text={t("alarm.failedAll")} />;
  }
  const reason = permission === "unavailable" ? permission : "refused";
  return (
    <Notice
      icon={canNotify ? "volume-off" : "alarm-off"}
      title={t(canNotify ? "alarm.mutedTitle" : "alarm.cannotTitle")}
      text={t(canNotify ? `alarm.${reason}` : "alarm.cannot")}
    >
      {reason === "refused" && (
        <AllowButton label={t("alarm.allow")} wasRefused={permission === "denied"} request={requestAlarms} />
      )}
    </Notice>
  );
};

export default AlarmWarning;

/*
Says when the alarm is only a notification, or cannot sound at all.
*/
