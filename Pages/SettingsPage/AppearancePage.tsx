import { useWording } from "../Components/hooks/appContext";
import ReadingSize from "../Components/Mushaf/ReadingSize";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Section from "../Components/Ui/Section";
import ColorSetting from "./ColorSetting";
import NightSetting from "./NightSetting";

const AppearancePage = ({ navigation }: PageProps<"Appearance">) => {
  const { t } = useWording();
  return (
    <Page title={t("settings.appearance")} onBack={navigation.goBack}>
      <NightSetting />
      <ColorSetting />
      <Section icon="format-size" title={t("settings.readingSize")}>
        <ReadingSize />
      </Section>
    </Page>
  );
};

export default AppearancePage;

/*
Night, the app colour and the size of scripture.
*/
