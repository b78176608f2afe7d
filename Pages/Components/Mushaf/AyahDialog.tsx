import { StyleSheet } from "react-native";
import AyahWithMeaning from "./AyahWithMeaning";
import EditionChips from "./EditionChips";

import { textOf, type Reference } from "../../../Content/Quran/pages";
import { SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import { usePaper } from "../hooks/usePaper";
import Button from "../Ui/Button";
import Card from "../Ui/Card";
import Dialog from "../Ui/Dialog";

interface AyahDialogProps {
  ayah: Reference;
  onClose: () => void;
}

const AyahDialog = ({ ayah, onClose }: AyahDialogProps) => {
  const { t } = useWording();
  return (
    <Dialog title={t("quran.meaning")} onClose={onClose}>
      <Card style={[styles.paper, { backgroundColor: usePaper().paper }]}>
        <AyahWithMeaning ayah={{ ...ayah, text: textOf(ayah) }} />
      </Card>
      <EditionChips />
      <Button kind="quiet" label={t("common.close")} onPress={onClose} />
    </Dialog>
  );
};

const styles = StyleSheet.create({ paper: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs } });

export default AyahDialog;

/*
What pressing an ayah offers: its meaning, a bookmark and Copy.
*/
