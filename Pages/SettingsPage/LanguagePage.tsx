import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import HijriSetting from "./HijriSetting";
import LanguageSetting from "./LanguageSetting";

const LanguagePage = ({ navigation }: PageProps<"Language">) => {
  const { t } = useWording();
  return (
    <Page title={t("settings.languageAndDate")} onBack={navigation.goBack}>
      <LanguageSetting />
      <HijriSetting />
    </Page>
  );
};

export default LanguagePage;

/*
The language, the digits and the Hijri date.
*/
