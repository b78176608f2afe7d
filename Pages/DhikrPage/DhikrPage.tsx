import { useState } from "react";

import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import IconButton from "../Components/Ui/IconButton";
import PillTabs from "../Components/Ui/PillTabs";
import Counter from "./Counter";
import History from "./History";
import PhraseDialog from "./PhraseDialog";

const VIEWS = ["counter", "history"] as const;

const DhikrPage = () => {
  const { t } = useWording();
  const [view, setView] = useState<(typeof VIEWS)[number]>("counter");
  const [isAdding, setIsAdding] = useState(false);
  const views = VIEWS.map((value) => ({ value, label: t(`dhikr.${value}`) }));

  return (
    <Page
      title={t("dhikr.title")}
      action={view === "counter" && <IconButton icon="plus" label={t("dhikr.add")} onPress={() => setIsAdding(true)} />}
      tabs={<PillTabs options={views} value={view} onChange={setView} />}
      ownScroll={view === "history"}
    >
      {view === "counter" ? <Counter /> : <History onStart={() => setView("counter")} />}
      {isAdding && <PhraseDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
};

export default DhikrPage;

/*
The Dhikr tab: the counter and its history.
*/
