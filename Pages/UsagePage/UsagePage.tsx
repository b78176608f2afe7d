import { useState } from "react";

import { CHART_DAYS, GRID_DAYS } from "../../Redux/selectors/usage";
import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import PillTabs from "../Components/Ui/PillTabs";
import PrayerGrid from "./PrayerGrid";
import Week from "./Week";

const VIEWS = {
  week: { Content: Week, count: CHART_DAYS },
  prayers: { Content: PrayerGrid, count: GRID_DAYS },
};

const UsagePage = ({ navigation }: PageProps<"Usage">) => {
  const { t } = useWording();
  const [view, setView] = useState<keyof typeof VIEWS>("week");
  const { Content, count } = VIEWS[view];
  const options = (["week", "prayers"] as const).map((value) => ({ value, label: t(`usage.${value}`) }));

  return (
    <Page
      ownScroll
      title={t("usage.title")}
      subtitle={t("usage.lastDays", { count })}
      onBack={navigation.goBack}
      tabs={<PillTabs options={options} value={view} onChange={setView} />}
    >
      <Content />
    </Page>
  );
};

export default UsagePage;

/*
The record of blocks and of prayers. Each view loads only the months that it shows.
*/
