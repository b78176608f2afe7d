import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PAGE_COUNT } from "../../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { readerChanged } from "../../../Redux/slices/reading";
import { useWording } from "../hooks/appContext";
import IconButton from "../Ui/IconButton";
import MarkButton from "./MarkButton";
import UndoButton from "./UndoButton";
import type { Leafing } from "./useLeafing";
import { useRowFromRight } from "./useRowFromRight";

const MeaningSwitch = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const view = useAppSelector(({ reading }) => reading.view);
  const [before, setBefore] = useState<typeof view>(null);
  const isOn = view === "meaning";
  const flip = () => {
    setBefore(isOn ? null : view);
    dispatch(readerChanged({ view: isOn ? before : "meaning" }));
  };
  return (
    <IconButton
      icon={isOn ? "book-open-page-variant-outline" : "text-box-outline"}
      label={t(isOn ? "quran.hideMeaning" : "quran.showMeaning")}
      onPress={flip}
    />
  );
};

const ReaderControls = (leafing: Leafing) => {
  const { t } = useWording();
  const { page, turnTo } = leafing;
  return (
    <View style={styles.row}>
      <MeaningSwitch />
      <View style={[styles.row, styles.wide, useRowFromRight()]}>
        <IconButton
          icon="arrow-right"
          label={t("quran.previous")}
          disabled={page === 1}
          onPress={() => turnTo(page - 1)}
        />
        <MarkButton {...leafing} />
        <IconButton
          icon="arrow-left"
          label={t("quran.next")}
          disabled={page === PAGE_COUNT}
          onPress={() => turnTo(page + 1)}
        />
      </View>
      <UndoButton {...leafing} />
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" }, wide: { flex: 1 } });

export default ReaderControls;

/*
Turns and marks the page. As in print, the next page is to the left in either language.
*/
