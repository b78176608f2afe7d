import { View } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import BackupRows from "../Components/Backup/BackupRows";
import { useWording } from "../Components/hooks/appContext";
import ReadingSize from "../Components/Mushaf/ReadingSize";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Icon from "../Components/Ui/Icon";
import Row from "../Components/Ui/Row";
import Section from "../Components/Ui/Section";
import ColorSetting from "./ColorSetting";
import HijriSetting from "./HijriSetting";
import LanguageSetting from "./LanguageSetting";
import ReminderSetting from "./ReminderSetting";
import ResetRow from "./ResetRow";
import SubscriptionSetting from "./SubscriptionSetting";

const onward = <Icon name="chevron-right" />;

const SettingsPage = ({ navigation: { navigate } }: PageProps<"Settings">) => {
  const { t, joined } = useWording();
  const city = useAppSelector(({ settings }) => settings.place?.cityName ?? t("place.missing"));
  const calculation = useAppSelector(({ settings }) =>
    joined(t(`methods.${settings.method}`), t(`prayerTimes.${settings.asrSchool}`)),
  );

  return (
    <Page title={t("tabs.Settings")}>
      <LanguageSetting />
      <Section icon="mosque" title={t("worship.prayer")}>
        <View>
          <Row
            star="map-marker-outline"
            title={t("place.title")}
            detail={city}
            end={onward}
            onPress={() => navigate("Location")}
          />
          <Row
            star="clock-outline"
            title={t("prayerTimes.title")}
            detail={calculation}
            end={onward}
            onPress={() => navigate("PrayerSettings")}
          />
        </View>
      </Section>
      <HijriSetting />
      <ReminderSetting />
      <ColorSetting />
      <Section icon="format-size" title={t("settings.readingSize")}>
        <ReadingSize />
      </Section>
      <SubscriptionSetting />
      <Section icon="cellphone" title={t("common.appName")}>
        <View>
          <Row
            star="shield-moon-outline"
            title={t("status.title")}
            detail={t("settings.statusDetail")}
            end={onward}
            onPress={() => navigate("BlockingStatus")}
          />
          <Row
            star="information-variant"
            title={t("about.title")}
            detail={t("settings.aboutDetail")}
            end={onward}
            onPress={() => navigate("About")}
          />
          <BackupRows />
          <ResetRow />
        </View>
      </Section>
    </Page>
  );
};

export default SettingsPage;

/*
Every setting, under icon-led pill headings. A change applies at once.
*/
