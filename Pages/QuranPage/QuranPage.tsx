import { useCallback, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "react-redux";
import PortionCard from "./PortionCard";
import KhatmaProgress from "./KhatmaProgress";
import PageGrid from "./PageGrid";
import UnmarkDialog from "./UnmarkDialog";
import FinishDateDialog from "./FinishDateDialog";
import PastKhatmasDialog from "./PastKhatmasDialog";

import { useAppDispatch } from "../../Redux/hooks";
import { selectTrackOf } from "../../Redux/selectors/quranPositions";
import type { RootState } from "../../Redux/state";
import { logPages } from "../../Redux/thunks/khatma";
import { movePosition } from "../../Redux/thunks/quran";
import { useWording } from "../Components/hooks/appContext";
import JuzList from "../Components/Mushaf/JuzList";
import LogRangeDialog from "../Components/Mushaf/LogRangeDialog";
import Positions from "../Components/Mushaf/Positions";
import SearchField from "../Components/Mushaf/SearchField";
import SearchResults from "../Components/Mushaf/SearchResults";
import SurahList from "../Components/Mushaf/SurahList";
import type { Open } from "../Components/Mushaf/useLeafing";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import IconButton from "../Components/Ui/IconButton";
import Line from "../Components/Ui/Line";
import ListHeading from "../Components/Ui/ListHeading";
import PillTabs from "../Components/Ui/PillTabs";
import { sheetStack } from "../Components/Ui/Sheet";

const VIEWS = ["today", "bySurah", "byJuz", "byPage"] as const;

const QuranPage = ({ navigation }: PageProps<"Quran">) => {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { t } = useWording();
  const [view, setView] = useState<(typeof VIEWS)[number]>("today");
  const [typed, setTyped] = useState("");
  const [dialog, setDialog] = useState<"unmark" | "finishDate" | "past" | null>(null);
  const [toLog, setToLog] = useState<number[] | null>(null);
  const shown = typed.trim() ? "search" : view;
  const close = () => setDialog(null);
  const logHeld = useCallback((page: number) => setToLog([page]), []);

  const open: Open = useCallback(
    (opening) => {
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      if (opening.at && selectTrackOf(store.getState(), opening) === "other")
        dispatch(movePosition("other", opening.at));
      navigation.navigate("Reader", opening);
    },
    [dispatch, navigation, store],
  );

  const today = (
    <View style={sheetStack}>
      <PortionCard onOpen={open} onLogRange={() => setToLog([])} />
      <KhatmaProgress onChooseDate={() => setDialog("finishDate")} />
      <ListHeading title={t("quran.places")} />
    </View>
  );

  const ranges = (
    <Line>
      <Button compact label={t("khatma.logRange")} onPress={() => setToLog([])} style={styles.wide} />
      <Button
        compact
        kind="outline"
        label={t("khatma.unmarkRange")}
        onPress={() => setDialog("unmark")}
        style={styles.wide}
      />
    </Line>
  );

  const options = VIEWS.map((value) => ({ value, label: t(`quran.${value}`) }));
  return (
    <Page
      ownScroll
      title={t("tabs.Quran")}
      action={<IconButton icon="history" label={t("khatma.past")} onPress={() => setDialog("past")} />}
      header={<SearchField value={typed} onChange={setTyped} />}
      tabs={shown !== "search" && <PillTabs options={options} value={view} onChange={setView} />}
      footer={shown === "byPage" && ranges}
    >
      {shown === "search" && <SearchResults typed={typed} onOpen={open} />}
      {shown === "today" && <Positions lead={today} onOpen={open} />}
      {shown === "bySurah" && <SurahList onOpen={open} />}
      {shown === "byJuz" && <JuzList onOpen={open} />}
      {shown === "byPage" && <PageGrid onHeld={logHeld} />}

      {toLog && (
        <LogRangeDialog
          title={t("khatma.logRange")}
          suggested={toLog}
          onLog={(pages) => dispatch(logPages(pages))}
          onClose={() => setToLog(null)}
        />
      )}
      {dialog === "unmark" && <UnmarkDialog onClose={close} />}
      {dialog === "finishDate" && <FinishDateDialog onClose={close} />}
      {dialog === "past" && <PastKhatmasDialog onClose={close} />}
    </Page>
  );
};

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });

export default QuranPage;

/*
Today's portion and the user's places, the mushaf by surah or juz, the khatma's grid, and search.
*/
