import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PAGE_COUNT } from "../../../Content/Quran/pages";
import { SPACE } from "../../../Theme";
import { useServices, useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import IconButton from "../Ui/IconButton";
import ReadingSize from "./ReadingSize";
import type { Leafing } from "./useLeafing";

const ReaderControls = ({ page, turnTo, markRead, undoMark, canUndo, guarded }: Leafing) => {
  const { t } = useWording();
  const { layout } = useServices();
  const [isSizing, setIsSizing] = useState(false);

  return (
    <View style={styles.row}>
      <IconButton icon="format-size" label={t("quran.size")} onPress={() => setIsSizing(true)} />
      <View style={[styles.row, styles.wide, !layout.isRtl && styles.fromRight]}>
        <IconButton
          icon="arrow-right"
          label={t("quran.previous")}
          disabled={page === 1}
          onPress={() => turnTo(page - 1)}
        />
        <Button
          compact
          label={t("quran.markRead")}

          onPress={markRead}
          style={[styles.wide, styles.mark, guarded]}
        />
        <IconButton
          icon="arrow-left"
          label={t("quran.next")}
          disabled={page === PAGE_COUNT}
          onPress={() => turnTo(page + 1)}
        />
      </View>
      <IconButton icon="undo" label={t("quran.undoMark")} disabled={!canUndo} onPress={undoMark} />
      {isSizing && (
        <Dialog title={t("quran.size")} onClose={() => setIsSizing(false)}>
          <ReadingSize />
          <Button label={t("common.done")} onPress={() => setIsSizing(false)} />
        </Dialog>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fromRight: { flexDirection: "row-reverse" },
  wide: { flex: 1 },
  mark: { paddingHorizontal: SPACE.xs, paddingVertical: 0 },
});

export default ReaderControls;

/*
Turns, marks and sizes the page. As in print, the next page is to the left in either language.
*/
