import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import AlarmSetting from "./AlarmSetting";
import OtherAlerts from "./OtherAlerts";
import PermissionNotice from "./PermissionNotice";
import PrayerAlerts from "./PrayerAlerts";

const AlertsPage = ({ navigation }: PageProps<"Alerts">) => {
  const { t } = useWording();
  return (
    <Page title={t("settings.alerts")} onBack={navigation.goBack}>
      <PermissionNotice />
      <AlarmSetting />
      <PrayerAlerts />
      <OtherAlerts />
    </Page>
  );
};

export default AlertsPage;

/*
Everything by which Mawqut calls for attention.
*/
