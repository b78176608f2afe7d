import { useState } from "react";

import { useAppSelector } from "../../Redux/hooks";
import { selectHasMostPhrases } from "../../Redux/selectors/dhikr";
import { DHIKR_LIMITS } from "../../Worship/dhikr";
import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import IconButton from "../Components/Ui/IconButton";
import PillTabs from "../Components/Ui/PillTabs";
import { showToast } from "../Components/Ui/Toasts";
import Counter from "./Counter";
import History from "./History";
import PhraseDialog from "./PhraseDialog";
import PhraseRing from "./PhraseRing";

const VIEWS = ["counter", "history"] as const;

const DhikrPage = () => {
  const { t } = useWording();
  const [view, setView] = useState<(typeof VIEWS)[number]>("counter");
  const [isAdding, setIsAdding] = useState(false);
  const views = VIEWS.map((value) => ({ value, label: t(`dhikr.${value}`) }));
  const isFull = useAppSelector(selectHasMostPhrases);
  const add = () =>
    isFull
      ? showToast({
          icon: "alert-circle-outline",
          title: t("dhikr.full", { max: DHIKR_LIMITS.phrases }),
          text: t("dhikr.fullText"),
        })
      : setIsAdding(true);

  return (
    <Page
      title={t("dhikr.title")}
      action={view === "counter" && <IconButton icon="plus" label={t("dhikr.add")} onPress={add} />}
      tabs={<PillTabs options={views} value={view} onChange={setView} />}
      footer={view === "counter" && <PhraseRing />}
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
