import { useState } from "react";
import { View } from "react-native";

import notice from "../../Content/Quran/notice.json";
import product from "../../product.json";
import Button from "../Components/Button";
import Hero from "../Components/Hero";
import Hint from "../Components/Hint";
import { useWording } from "../Components/hooks";
import Icon from "../Components/Icon";
import Label from "../Components/Label";
import Page from "../Components/Page";
import type { PageProps } from "../Components/routes";
import Row from "../Components/Row";
import Section from "../Components/Section";
import { useLink } from "../Components/useLink";

const CREDITS = [
  ["quran", "https://tanzil.net"],
  ["qul", "https://qul.tarteel.ai"],
  ["adhkar", null],
  ["cities", "https://www.geonames.org"],
  ["fonts", "https://openfontlicense.org"],
  ["design", "https://github.com/Quran-Summer-of-Code/Learn-Quran-App"],
] as const;

const AboutPage = ({ navigation }: PageProps<"About">) => {
  const { t, n } = useWording();
  const link = useLink();
  const [showsNotice, setShowsNotice] = useState(false);
  const version = product.version.split(".").map(n).join(".");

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
