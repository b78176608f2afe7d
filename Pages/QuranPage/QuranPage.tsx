import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { moveBookmark } from "../../Redux/thunks/quran";
import { useTapGuard } from "../Components/Gestures/doubleTap";
import { useWording } from "../Components/hooks/appContext";
import JuzList from "../Components/Mushaf/JuzList";
import LogRangeDialog from "../Components/Mushaf/LogRangeDialog";
import SurahList from "../Components/Mushaf/SurahList";
import type { OpenPage } from "../Components/Mushaf/useLeafing";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import IconButton from "../Components/Ui/IconButton";
import Line from "../Components/Ui/Line";
import PillTabs from "../Components/Ui/PillTabs";
import FinishDateDialog from "./FinishDateDialog";
import KhatmaProgress from "./KhatmaProgress";
import PageGrid from "./PageGrid";
import PastKhatmasDialog from "./PastKhatmasDialog";
import ReadOnButton from "./ReadOnButton";

const QuranPage = ({ navigation }: PageProps<"Quran">) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const number = useAppSelector(({ khatma }) => khatma.number);
  const [view, setView] = useState<"pages" | "surah" | "juz">("pages");
  const [dialog, setDialog] = useState<"range" | "finishDate" | "past" | null>(null);
  const [guarded, guard] = useTapGuard();
  const close = () => {
    guard();
    setDialog(null);
  };

  const open: OpenPage = useCallback(
    (page, surah) => {
      if (!navigation.isFocused()) return;
      dispatch(moveBookmark(page, surah));
      navigation.navigate("Reader", { page });
    },
    [dispatch, navigation],
  );

  const tabs = (
    <PillTabs
      options={[
        { value: "pages", label: t("khatma.pages") },
        { value: "surah", label: t("quran.bySurah") },
        { value: "juz", label: t("quran.byJuz") },
      ]}
      value={view}
      onChange={setView}
    />
  );

  const footer = (
    <Line>
      <Button kind="plain" label={t("khatma.logRange")} onPress={() => setDialog("range")} style={styles.side} />
      <ReadOnButton onOpen={open} />
    </Line>
  );

  return (
    <Page
      ownScroll
      title={t("khatma.title", { number })}
      action={<IconButton icon="history" label={t("khatma.past")} onPress={() => setDialog("past")} />}
      header={<KhatmaProgress onChooseDate={() => setDialog("finishDate")} />}
      tabs={tabs}
      footer={footer}
    >
      <View style={[styles.list, guarded]}>
        {view === "pages" && <PageGrid key={number} />}
        {view === "surah" && <SurahList onOpen={open} />}
        {view === "juz" && <JuzList onOpen={open} />}
      </View>
      {dialog === "range" && <LogRangeDialog title={t("khatma.logRange")} onClose={close} />}
      {dialog === "finishDate" && <FinishDateDialog onClose={close} />}
      {dialog === "past" && <PastKhatmasDialog onClose={close} />}
    </Page>
  );
};

const styles = StyleSheet.create({ list: { flex: 1 }, side: { flexGrow: 1 } });

export default QuranPage;

/*
The khatma, by page, surah or juz. Its parts subscribe for themselves, so toggling a page does not redraw it.
*/
