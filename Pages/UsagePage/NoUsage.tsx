import { ScrollView } from "react-native";

import { useWording } from "../Components/hooks/appContext";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import type { IconName } from "../Components/Ui/Icon";
import { sheetContent } from "../Components/Ui/Sheet";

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
