import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import ReminderSetting from "./ReminderSetting";

const AlertsPage = ({ navigation }: PageProps<"Alerts">) => {
  const { t } = useWording();
  return (
    <Page title={t("settings.alerts")} onBack={navigation.goBack}>
      <ReminderSetting />
    </Page>
  );
};

export default AlertsPage;

/*
Everything by which Mawqut calls for attention.
*/
