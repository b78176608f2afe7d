import { useState } from "react";

import { useAppSelector } from "../../../Redux/hooks";
import { selectKhatmaPage } from "../../../Redux/selectors/khatma";
import { useWording } from "../hooks/appContext";
import Page from "../Shell/Page";
import PillTabs from "../Ui/PillTabs";
import Row from "../Ui/Row";
import JuzList from "./JuzList";
import Positions from "./Positions";
import SearchField from "./SearchField";
import SearchResults from "./SearchResults";
import SurahList from "./SurahList";
import type { Open } from "./useLeafing";

interface ContentsProps {
  onOpen: Open;
  onBack: () => void;
}

const VIEWS = ["bySurah", "byJuz", "places"] as const;

const Contents = ({ onOpen, onBack }: ContentsProps) => {
  const { t } = useWording();
  const page = useAppSelector(selectKhatmaPage);
  const [view, setView] = useState<(typeof VIEWS)[number]>("bySurah");
  const [typed, setTyped] = useState("");
  const shown = typed.trim() ? "search" : view;
  const options = VIEWS.map((value) => ({ value, label: t(`quran.${value}`) }));
  const khatma = (
    <Row
      star="book-open-page-variant-outline"
      title={t("quran.yourKhatma")}
      detail={t("quran.page", { page })}
      onPress={() => onOpen({})}
    />
  );

  return (
    <Page
      ownScroll
      title={t("quran.index")}
      onBack={onBack}
      header={<SearchField value={typed} onChange={setTyped} />}
      tabs={shown !== "search" && <PillTabs options={options} value={view} onChange={setView} />}
    >
      {shown === "search" && <SearchResults typed={typed} onOpen={onOpen} />}
      {shown === "bySurah" && <SurahList onOpen={onOpen} />}
      {shown === "byJuz" && <JuzList onOpen={onOpen} />}
      {shown === "places" && <Positions lead={khatma} onOpen={onOpen} />}
    </Page>
  );
};

export default Contents;

/*
The reader's way to any surah, juz, page or ayah.
*/
