import { useState } from "react";

import { useAppSelector } from "../../Redux/hooks";
import { CHART_DAYS, GRID_DAYS, selectChartSourceDays } from "../../Redux/selectors/usage";
import { useWording } from "../Components/hooks/appContext";
import { useMonths } from "../Components/hooks/useMonths";
import MonthsNotice from "../Components/Notices/MonthsNotice";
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
  const history = useMonths("occurrences", useAppSelector(selectChartSourceDays));
  const isReady = view === "prayers" || history.status === "ready";
  const options = (["week", "prayers"] as const).map((value) => ({ value, label: t(`usage.${value}`) }));

  return (
    <Page
      ownScroll={isReady}
      title={t("usage.title")}
      subtitle={t("usage.lastDays", { count })}
      onBack={navigation.goBack}
      tabs={<PillTabs options={options} value={view} onChange={setView} />}
    >
      {isReady ? <Content /> : <MonthsNotice {...history} failure={t("usage.unread")} />}
    </Page>
  );
};

export default UsagePage;

/*
The record of blocks and of prayers. Each view loads only the months that it shows.
*/
