import { LANGUAGES } from "../../Language/wording";
import { useAppSelector } from "../../Redux/hooks";
import BackupRows from "../Components/Backup/BackupRows";
import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import ResetRow from "./ResetRow";
import SettingGroup from "./SettingGroup";
import SettingLink from "./SettingLink";

const SettingsPage = () => {
  const { t, joined } = useWording();
  const city = useAppSelector(({ settings }) => settings.place?.cityName ?? t("place.missing"));
  const method = useAppSelector(({ settings }) => t(`methods.${settings.method}`));
  const isSubscriber = useAppSelector(({ subscription }) => subscription.isSubscriber);

  return (
    <Page title={t("tabs.Settings")}>
      <SettingGroup>
        <SettingLink to="Location" star="map-marker-outline" title={t("place.title")} detail={city} />
        <SettingLink to="PrayerSettings" star="clock-outline" title={t("prayerTimes.title")} detail={method} />
        <SettingLink to="Mosque" star="mosque" title={t("iqama.title")} detail={t("iqama.detail")} />
        <SettingLink to="Alerts" star="bell-outline" title={t("settings.alerts")} />
      </SettingGroup>
      <SettingGroup>
        <SettingLink
          to="Appearance"
          star="palette-outline"
          title={t("settings.appearance")}
          detail={t("settings.appearanceDetail")}
        />
        <SettingLink
          to="Language"
          star="translate"
          title={t("settings.languageAndDate")}
          detail={joined(...LANGUAGES.map((name) => t(`settings.${name}`)), t("settings.hijri"))}
        />
      </SettingGroup>
      <SettingGroup>
        <SettingLink
          to="Subscription"
          star="star-four-points-outline"
          title={t("subscription.title")}
          detail={t(isSubscriber ? "settings.subscribed" : "settings.notSubscribed")}
        />
        <SettingLink to="BlockingStatus" star="shield-moon-outline" title={t("status.title")} />
        <SettingLink to="About" star="information-variant" title={t("about.title")} />
      </SettingGroup>
      <SettingGroup>
        <BackupRows />
        <ResetRow />
      </SettingGroup>
    </Page>
  );
};

export default SettingsPage;

/*
A short list, with the settings themselves a level down. A change applies at once.
*/
