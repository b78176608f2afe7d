import { useState } from "react";
import { View } from "react-native";

import notice from "../../Content/Quran/notice.json";
import product from "../../product.json";
import { useWording } from "../Components/hooks/appContext";
import { useLink } from "../Components/hooks/useLink";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import Hint from "../Components/Ui/Hint";
import Icon from "../Components/Ui/Icon";
import Label from "../Components/Ui/Label";
import Row from "../Components/Ui/Row";
import Section from "../Components/Ui/Section";

const CREDITS = [
  ["quran", "https://tanzil.net"],
  ["qul", "https://qul.tarteel.ai"],
  ["itani", "https://www.clearquran.com"],
  ["meanings", null],
  ["lines", "https://github.com/tarekeldeeb/quran-madina-html"],
  ["adhkar", null],
  ["cities", "https://www.geonames.org"],
  ["fonts", "https://openfontlicense.org"],
  ["design", "https://github.com/Quran-Summer-of-Code/Learn-Quran-App"],
] as const;

const AboutPage = ({ navigation }: PageProps<"About">) => {
  const { t } = useWording();
  const link = useLink();
  const [showsNotice, setShowsNotice] = useState(false);
  // In Arabic-Indic digits, whose zero is a dot, a version cannot be read.
  const { version } = product;

  return (
    <Page title={t("about.title")} subtitle={t("about.version", { version })} onBack={navigation.goBack}>
      <Hero icon="mosque" filled size={88} title={t("common.appName")} text={t("about.name", { ayah: 103 })} />
      <Section icon="lock-outline" title={t("subscription.privacy")}>
        <Label>{t("about.privacyText")}</Label>
      </Section>
      <Section icon="heart-outline" title={t("about.credits")}>
        <View>
          {CREDITS.map(([name, url]) => (
            <Row
              key={name}
              title={t(`about.${name}`)}
              detail={t(`about.${name}Text`, { year: 1405 })}
              end={url && <Icon name="open-in-new" />}
              onPress={url ? link(url) : undefined}
            />
          ))}
        </View>
        <Button
          kind="quiet"
          aria-expanded={showsNotice}
          label={t("about.notice")}
          onPress={() => setShowsNotice(!showsNotice)}
        />
        {showsNotice && (
          <Hint typed centered kind="caption" accessibilityLanguage="en">
            {notice.replace(/^#[= ]*/gm, "").trim()}
          </Hint>
        )}
      </Section>
    </Page>
  );
};

export default AboutPage;

/*
The app's name, its privacy statement, and credit for what it carries.
*/
