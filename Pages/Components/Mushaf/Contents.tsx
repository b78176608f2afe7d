import { useState } from "react";

import { useWording } from "../hooks/appContext";
import Page from "../Shell/Page";
import PillTabs from "../Ui/PillTabs";
import JuzList from "./JuzList";
import PageJump from "./PageJump";
import SurahList from "./SurahList";
import type { OpenPage } from "./useLeafing";

interface ContentsProps {
  onOpen: OpenPage;
  onBack: () => void;
}

const VIEWS = ["bySurah", "byJuz", "byPage"] as const;

const Contents = ({ onOpen, onBack }: ContentsProps) => {
  const { t } = useWording();
  const [view, setView] = useState<(typeof VIEWS)[number]>("bySurah");
  const Chooser = { bySurah: SurahList, byJuz: JuzList, byPage: PageJump }[view];
  const options = VIEWS.map((value) => ({ value, label: t(`quran.${value}`) }));
  return (
    <Page
      ownScroll={view !== "byPage"}
      title={t("quran.index")}
      onBack={onBack}
      tabs={<PillTabs options={options} value={view} onChange={setView} />}
    >
      <Chooser onOpen={onOpen} />
    </Page>
  );
};

export default Contents;

/*
The reader's way to any surah, juz or page.
*/
