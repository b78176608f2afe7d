import { ScrollView } from "react-native";

import Button from "../Components/Button";
import Hero from "../Components/Hero";
import { useWording } from "../Components/hooks";
import type { IconName } from "../Components/Icon";
import { useRoutes } from "../Components/routes";
import { sheetContent } from "../Components/Sheet";

interface NoUsageProps {
  icon: IconName;
  title: string;
  text: string;
}

const NoUsage = (message: NoUsageProps) => {
  const { navigate } = useRoutes();
  const { t } = useWording();
  return (
    <ScrollView contentContainerStyle={sheetContent}>
      <Hero {...message} />
      <Button kind="plain" label={t("home.seeRules")} onPress={() => navigate("Rules")} />
    </ScrollView>
  );
};

export default NoUsage;

/*
What either view shows before it has a record, with the way to the rules.
*/
