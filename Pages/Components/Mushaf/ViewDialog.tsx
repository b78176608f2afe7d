import { StyleSheet } from "react-native";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectReaderView } from "../../../Redux/selectors/quranPositions";
import { READER_VIEWS, readerChanged } from "../../../Redux/slices/reading";
import Chips from "../Forms/Chips";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import Hint from "../Ui/Hint";
import Line from "../Ui/Line";
import EditionChips from "./EditionChips";
import ReadingSize from "./ReadingSize";

interface ViewDialogProps {
  onHideControls: () => void;
  onClose: () => void;
}

const ViewDialog = ({ onHideControls, onClose }: ViewDialogProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const view = useAppSelector(selectReaderView);
  return (
    <Dialog title={t("quran.view")} onClose={onClose}>
      <Chips
        label={t("quran.view")}
        options={READER_VIEWS.map((value) => ({ value, label: t(`quran.${value}`) }))}
        chosen={view}
        onPress={(chosen) => dispatch(readerChanged({ view: chosen }))}
      />
      <Hint>{t(`quran.${view}Hint`)}</Hint>
      {view === "meaning" && <EditionChips />}
      {view !== "printed" && <ReadingSize />}
      <Line>
        <Button kind="outline" label={t("quran.hideControls")} onPress={onHideControls} style={styles.wide} />
        <Button label={t("common.done")} onPress={onClose} style={styles.wide} />
      </Line>
    </Dialog>
  );
};

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });

export default ViewDialog;

/*
How the reader shows a page.
*/
